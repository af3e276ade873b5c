import type { TFunction } from 'i18next';
import { pageLabel } from '../../i18n/pageLabel';
import type { Book, Quote } from '../../types/model';
import { dayOf } from '../../utils/days';
import { MAX_RATING } from '../books';
import { quotesOfBook } from '../lookups';
import type { Notebook } from '../notebook';
import { inPageOrder } from '../order';

type Part = string | false | undefined;

/** The reader's words stay words: no tag, link, heading or list comes of them. */
const escaped = (line: string) =>
  line
    .trim()
    .replace(/[\\`*_[\]<>#|~$]|&(?=#?\w+;)|^[-+=]/g, '\\$&')
    .replace(/^(\d+)([.)])/, '$1\\$2');

const oneLine = (parts: Part[]) =>
  escaped(parts.filter(Boolean).join(' · ').replace(/\s+/g, ' '));

/** Two spaces at the end of a line keep its break. */
const withLines = (text = '', prefix = '') =>
  text &&
  text
    .split(/\r\n?|\n/)
    .map(line => prefix + escaped(line))
    .join('  \n');

const blocks = (parts: Part[]) => `${parts.filter(Boolean).join('\n\n')}\n\n`;

const namesOf = (rows: { name: string }[]) =>
  rows.map(row => row.name).join(', ');

/** With a `title`, the books are sections under it. */
export function markdownWriter(
  notebook: Notebook,
  t: TFunction,
  title?: string,
) {
  const kinds = t('common.kinds', { returnObjects: true });
  const level = title ? '##' : '#';
  const labelled = (label: string, text?: string) =>
    text && `**${label}:** ${withLines(text)}`;

  function heading(book: Book): string {
    const { seriesName, seriesNumber = '', rating = 0 } = book;
    return blocks([
      `${level} ${oneLine([book.title])}`,
      oneLine([
        book.author,
        seriesName && `${seriesName} ${seriesNumber}`,
        book.genre,
        rating > 0 && '★'.repeat(rating).padEnd(MAX_RATING, '☆'),
      ]),
      labelled(t('exporting.columns.synopsis'), book.synopsis),
      labelled(t('exporting.columns.review'), book.review),
    ]);
  }

  const passage = (quote: Quote) =>
    blocks([
      withLines(quote.text, '> '),
      oneLine([
        quote.favorite && '♥',
        kinds[quote.kind],
        pageLabel(t, quote.page),
        namesOf(notebook.characters.getMany(quote.characterIds)),
        namesOf(notebook.tags.getMany(quote.tagIds)),
        dayOf(new Date(quote.createdAt)),
      ]),
      quote.comment && labelled(t('exporting.columns.comment'), quote.comment),
    ]);

  return {
    opening: title ? blocks([`# ${oneLine([title])}`]) : '',

    *book(book: Book | undefined): Generator<string> {
      yield book ? heading(book) : blocks([`${level} ${t('common.noBook')}`]);
      for (const quote of inPageOrder(quotesOfBook(notebook, book?.id))) {
        yield passage(quote);
      }
    },
  };
}
