import { applyChange } from '../../src/notebook/change';
import { createNotebook } from '../../src/notebook/notebook';
import { createSearch } from '../../src/services/search';
import { createObservable } from '../../src/utils/observable';
import { aQuote } from '../support/rows';

const opened = [];
afterEach(() => opened.splice(0).forEach(search => search.stop()));

/** The first is the newest, so results keep this order. */
export const quotesOf = (...quotes) =>
  quotes.map((fields, at) =>
    aQuote({
      createdAt: new Date(Date.UTC(2026, 0, 1) - at * 1000).toISOString(),
      ...(typeof fields === 'string' ? { text: fields } : fields),
    }),
  );

export function openSearch(rows) {
  const store = createObservable(createNotebook(rows));
  const search = createSearch(store);
  opened.push(search);
  return {
    store,
    search,
    save: change => store.set(applyChange(store.get(), change)),
    textsFor: async (text, filters) =>
      (await search.find({ text, ...filters })).quotes.rows.map(
        quote => quote.text,
      ),
  };
}
