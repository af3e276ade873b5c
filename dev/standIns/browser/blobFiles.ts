import { createStore, entries, promisifyRequest } from 'idb-keyval';
import { v4 as newId } from 'uuid';
import { createFileTree, type Entry, type Medium } from '../fileTree';
import { readBlob, toBlob } from './blobs';

/** The browser keeps a Blob's bytes outside the JavaScript heap. */
interface Part {
  id: string;
  blob: Blob;
}

type Persist = NonNullable<Medium<Part>['persist']>;

const join = (parts: Part[]) => new Blob(parts.map(part => part.blob));
const partsOf = (files: Entry<Part>[]) =>
  new Set(files.flatMap(file => file.parts ?? []));

function createBlobFiles(stored?: Entry<Part>[], persist?: Persist) {
  const addresses = new Map<string, string>();
  const medium: Medium<Part> = {
    toPart: async content => ({
      id: newId(),
      blob:
        typeof content === 'string'
          ? await toBlob(content)
          : new Blob([content]),
    }),
    read: (parts, range) => readBlob(join(parts), range),
    sizeOf: part => part.blob.size,
    uri({ path, parts }) {
      if (parts && !addresses.has(path)) {
        addresses.set(path, URL.createObjectURL(join(parts)));
      }
      // An image fails to load from the empty address, as from a missing file.
      return addresses.get(path) ?? 'data:,';
    },
    async persist(removed, added) {
      await persist?.(removed, added);
      for (const { path } of removed) {
        URL.revokeObjectURL(addresses.get(path) ?? '');
        addresses.delete(path);
      }
    },
  };
  return createFileTree(medium, stored);
}

/** Empty after a reload, as a phone may empty its caches at any time. */
export const createBrowserCaches = () => createBlobFiles();

/** In IndexedDB, each part under its own key, so that an append or a move copies no bytes. */
export async function openBrowserDocuments() {
  const database = createStore('frasario', 'documents');
  const records = new Map(await entries<string>(database));

  const stored = [...records]
    .filter(([key]) => key.startsWith('/'))
    .map(([key, ids]: [string, string[] | undefined]) => ({
      path: key.slice(1),
      parts: ids?.map(id => ({ id, blob: records.get(id) })),
    }));

  return createBlobFiles(stored, (removed, added) =>
    database('readwrite', store => {
      const [before, after] = [partsOf(removed), partsOf(added)];
      before.forEach(part => after.has(part) || store.delete(part.id));
      after.forEach(part => before.has(part) || store.put(part.blob, part.id));
      removed.forEach(({ path }) => store.delete(`/${path}`));
      for (const { path, parts } of added) {
        const ids = parts?.map(part => part.id);
        store.put(ids, `/${path}`);
      }
      return promisifyRequest(store.transaction);
    }),
  );
}
