import { createMemoryShareBackend } from '../support/memoryShareBackend';
import { aQuote, NOW } from '../support/rows';
import { pass, startPhone } from './phone';
import { textsOn } from './rows';

jest.useFakeTimers();

test.each([
  ['left alone', () => {}],
  ['saved', (phone, link) => phone.actions.saveLink(link)],
])(
  'a link that is %s while the clock is past its date catches up once the clock is set back',
  async (_, meanwhile) => {
    const quote = aQuote();
    const shareBackend = createMemoryShareBackend(() => new Date(NOW));
    const phone = await startPhone({ quotes: [quote] }, { shareBackend });
    const link = await phone.publish({ expiresOn: '2026-04-01' });
    await pass();

    phone.clock.moveTo('2027-03-10T09:00Z');
    await phone.actions.saveQuote({ ...quote, text: 'Edited' });
    await meanwhile(phone, link);
    await pass();
    phone.clock.moveTo(NOW);
    phone.lifecycle.foreground();
    await pass();

    expect(textsOn(shareBackend.page(link.slug))).toEqual(['Edited']);
    expect(phone.link(link.id).status).toBe('published');
    phone.stop();
  },
);
