import { common as en } from '../../../i18n/en/common';
import { common as es } from '../../../i18n/es/common';
import { common as pt } from '../../../i18n/pt/common';
import { readableAuthors } from '../../capture/authors';
import { LONE_NOTE, type BookDetails, type FileQuote } from '../content';
import { keyword } from './columns';
import type { SheetRow } from './row';

/** Finds a value by its name in any of the app's languages. */
function byAnyName<Value extends string>(
  translations: Record<Value, string>[],
) {
  const values = new Map<string, Value>();
  for (const names of translations) {
    for (const value in names) {
      values.set(keyword(names[value]), value).set(names[value], value);
    }
  }
  return (name = '') => values.get(name) ?? values.get(keyword(name));
}

const kindNamed = byAnyName([en.kinds, es.kinds, pt.kinds]);
const roleNamed = byAnyName([en.roles, es.roles, pt.roles]);

export const bookOfRow = (row: SheetRow): BookDetails => ({
  title: row.line('title'),
  author: row.verbatim
    ? row.line('author')
    : readableAuthors(row.line('author')),
  seriesName: row.line('seriesName'),
  seriesNumber: row.number('seriesNumber'),
  genre: row.line('genre'),
  rating: row.rating(),
  review: row.text('review'),
  synopsis: row.text('synopsis'),
  lists: row.list('lists'),
  skipDaily: row.flag('bookSkipDaily'),
  date: row.date('bookDate'),
});

export function quoteOfRow(
  row: SheetRow,
  pageColumn: 'page' | 'location' = 'page',
): FileQuote | undefined {
  const passage = row.text('text');
  const [text, ...notes] = [
    passage,
    row.text('comment'),
    row.text('note'),
  ].filter(Boolean);
  if (!text) {
    return undefined;
  }
  // Only a book has an author, so with no book the name goes in the comment.
  if (!row.line('title') && row.line('author')) {
    notes.push(`— ${row.line('author')}`);
  }
  const roles = row.list('roles');
  return {
    text,
    notes,
    kind: row.value('kind', 'badKind', kindNamed),
    page: row.page(pageColumn),
    location: pageColumn === 'location' ? undefined : row.location(),
    tags: row.list('tags'),
    characters: row.list('characters').map((name, index) => ({
      name,
      role: roleNamed(roles[index]) ?? 'other',
    })),
    favorite: row.flag('favorite'),
    neverShare: row.flag('neverShare'),
    skipDaily: row.flag('skipDaily'),
    date: row.date('date'),
    ...(!passage && LONE_NOTE),
  };
}
