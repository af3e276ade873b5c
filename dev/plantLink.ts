import { newAddress } from '../src/notebook/links/address';
import { createJsonRepository } from '../src/services/storage/jsonRepository';
import { createStore } from '../src/services/store';
import type { FileSystem } from '../src/types/files';
import type { ShareLink } from '../src/types/shareLink';
import type { Phone } from './phone';

const LONG_AGO = '2025-03-01T12:00:00.000Z';
const LINK_ID = '00000000-0000-4000-8000-000000000001';

/** The documents folder of the app in the browser, as seen from Node. */
const documentsOf = ({ page }: Phone) =>
  new Proxy({} as FileSystem, {
    get:
      (_, method: keyof FileSystem) =>
      (...args: unknown[]) =>
        page.evaluate(
          call => Reflect.apply(device.documents[call.method], null, call.args),
          { method, args },
        ),
  });

/** Restarts the app with a link in a state that takes days, a backup or a refusal to reach. It replaces the last one planted. */
export async function plantLink(phone: Phone, fields: Partial<ShareLink>) {
  const link: ShareLink = {
    id: LINK_ID,
    ...newAddress(),
    recipientLabel: 'The Thursday evening book club',
    scope: 'all',
    scopeIds: [],
    showComments: false,
    showReviews: false,
    showCharacters: false,
    status: 'published',
    revision: 1,
    createdAt: LONG_AGO,
    lastPublishedAt: LONG_AGO,
    ...fields,
  };
  const repository = createJsonRepository(documentsOf(phone));
  const { notebook } = await repository.open();
  const store = createStore(notebook, repository, { now: () => new Date() });
  await store.commit(() => ({ shareLinks: { put: [link] } }));
  // Unlike a reload, this restart leaves the connection as it is.
  await phone.page.evaluate(() => device.read());
  await phone.ready();
  return link;
}
