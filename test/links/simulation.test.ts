import { createChance } from '../../dev/generated/chance';
import { adoptLinks } from '../../src/notebook/links/restore';
import { publishLink, saveLink } from '../../src/notebook/links/save';
import { listedLinks } from '../../src/notebook/links/state';
import { removeLink } from '../../src/notebook/links/takeDown';
import { Refusal } from '../../src/utils/refusal';
import { aBook, aQuote } from '../support/rows';
import { pass, startPhone } from './phone';
import { anImage, shownBy } from './rows';

const RUNS = 30;
const STORMS_PER_RUN = 20;
const STEPS_PER_STORM = 4;

const books = ['A', 'B', 'C'].map(title =>
  aBook({ id: `book ${title}`, title }),
);
const quotes = [...books, ...books, {}].map(({ id }, index) =>
  aQuote({ id: `quote ${index}`, bookId: id, comment: 'mine' }),
);

function randomSteps(phone, chance) {
  const links = () => listedLinks(phone.store.get());
  const withLink = act => () => links().length > 0 && act(chance.pick(links()));
  // Few texts, so that edits often return to what was published before.
  const edit = () =>
    phone.actions.saveQuote({
      ...chance.pick(quotes.slice(-2)),
      text: chance.pick(['one', 'two']),
    });
  const publish = () => phone.publish({ id: chance.id() });
  let backup = [];
  return [
    ...Array(10).fill(edit),
    publish,
    () =>
      phone.actions.markQuotes({
        ids: [chance.pick(quotes).id],
        neverShare: chance.happens(0.5),
      }),
    () => phone.setCover(chance.pick(books), anImage(chance.pick(['x', 'y']))),
    () => phone.settings.update({ libraryName: chance.pick(['Mine', 'Ours']) }),
    () => phone.network.setOnline(chance.happens(0.7)),
    () => phone.clock.moveBy(chance.below(2e9) - 1e9),
    () => phone.restart(),
    withLink(link =>
      phone.run(saveLink, { ...link, showComments: chance.happens(0.5) }),
    ),
    withLink(link => phone.run(publishLink, link.id)),
    withLink(link => chance.happens(0.5) && phone.run(removeLink, link.id)),
    () => {
      const [file, mode] = [backup, chance.happens(0.2) ? 'replace' : 'merge'];
      backup = links();
      return phone.run(notebook =>
        adoptLinks(notebook, file, mode, { newId: chance.id }),
      );
    },
  ];
}

/** A few steps among faults, then calm. Later steps would heal what went wrong, so each storm is checked. */
async function weatherStorm(phone, steps, chance, seed) {
  const { backend } = phone;
  const slugsOf = calls => new Set(calls.map(call => call.slug));
  const faults = [];
  phone.beforeSave = () =>
    new Promise(resolve => setTimeout(resolve, chance.below(300)));
  backend.setFate(() => ({
    delayMs: chance.below(3000),
    ...chance.pick([
      {},
      {},
      {},
      {},
      { lose: 'request' },
      { lose: 'answer' },
      { lateMs: 1 + chance.below(60_000) },
      { refuse: { error: 'unavailable' } },
    ]),
  }));

  for (let step = 0; step < STEPS_PER_STORM; step++) {
    Promise.resolve(chance.pick(steps)()).catch(
      error => error instanceof Refusal || faults.push(error),
    );
    await pass(chance.below(2500));
  }
  backend.setFate();
  phone.beforeSave = () => {};
  phone.network.setOnline(true);
  await pass(600_000);

  const notebook = phone.store.get();
  const links = notebook.shareLinks.all();
  const live = links.filter(link => link.status !== 'draft');
  for (const link of live) {
    const { books: shown, quotes: loose } = shownBy(notebook, link.id);
    const coverOf = ({ title }) =>
      notebook.books.get(`book ${title}`).coverLocalPath && expect.any(String);
    expect({ seed, status: link.status, ...backend.page(link.slug) }).toEqual({
      seed,
      status: 'published',
      libraryName: phone.settings.get().libraryName ?? '',
      language: 'en',
      books: shown.map(book => ({ ...book, cover: coverOf(book) })),
      quotes: loose,
    });
  }
  const gone = [...slugsOf(backend.calls)].filter(
    slug => !slugsOf(links).has(slug),
  );
  expect({ seed, faults, back: gone.filter(backend.page) }).toEqual({
    seed,
    faults: [],
    back: [],
  });
  return { live: slugsOf(live), gone };
}

test('whatever befalls the calls and the app, each page ends equal to the notebook and no deleted page is back', async () => {
  jest.useFakeTimers();
  const seen = { live: new Set(), gone: new Set() };
  for (let seed = 1; seed <= RUNS; seed++) {
    const chance = createChance(seed);
    const phone = await startPhone({ books, quotes });
    const steps = randomSteps(phone, chance);
    await phone.publish({ id: chance.id() });
    for (let storm = 0; storm < STORMS_PER_RUN; storm++) {
      const { live, gone } = await weatherStorm(phone, steps, chance, seed);
      live.forEach(slug => seen.live.add(slug));
      gone.forEach(slug => seen.gone.add(slug));
    }
    phone.stop();
  }
  expect(Math.min(seen.live.size, seen.gone.size)).toBeGreaterThan(RUNS);
});
