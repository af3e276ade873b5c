import '../src/services/textDecoder';
import { translateMessage, translator } from '../src/i18n';
import { applyChange } from '../src/notebook/change';
import { skipMessage } from '../src/notebook/importing/content';
import { importChange, planImport } from '../src/notebook/importing/plan';
import { readFile } from '../src/notebook/importing/readFile';
import { EMPTY_NOTEBOOK, type RuleContext } from '../src/notebook/notebook';
import { runAtOnce } from '../src/utils/work';

/** Imports a file into an empty notebook, and describes what that notebook then holds. */
export function describeImport(bytes: Uint8Array) {
  let made = 0;
  const context: RuleContext = {
    now: '2000-01-01T00:00:00.000Z',
    today: '2000-01-01',
    newId: () => `row-${made++}`,
    random: () => 0,
  };
  const plan = runAtOnce(
    planImport(EMPTY_NOTEBOOK, runAtOnce(readFile(bytes)), context),
  );
  const change = runAtOnce(importChange(EMPTY_NOTEBOOK, { plan }, context));
  const { books, tags, imports } = applyChange(EMPTY_NOTEBOOK, change);
  // In an empty notebook each quote of the file makes one row, in the same order.
  const rows = (change.quotes?.put ?? []).values();
  const t = translator('en');

  return {
    format: plan.format,
    books: plan.source.map(({ key, quotes }) => {
      const { title, author, seriesName, seriesNumber, rating, review } =
        books.get(imports.get(key)?.bookId) ?? {};
      return {
        title,
        author,
        seriesName,
        seriesNumber,
        rating,
        review,
        quotes: quotes.map(({ date }) => {
          const { text, kind, page, comment, tagIds, favorite } =
            rows.next().value!;
          const names = tags.getMany(tagIds).map(tag => tag.name);
          return {
            text,
            kind,
            page,
            comment,
            tags: names.length > 0 ? names.sort() : undefined,
            favorite: favorite || undefined,
            date: date?.slice(0, 10),
          };
        }),
      };
    }),
    skipped: plan.skipped.map(({ reason }) => ({
      reason: translateMessage(t, skipMessage(reason)),
    })),
    notices: plan.notices.map(notice => translateMessage(t, notice)),
  };
}
