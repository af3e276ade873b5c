import { Parser } from 'htmlparser2';
import { cleanText } from '../clean';
import type { Reader } from '../shelf';
import type { Header } from './header';
import { eachRow, type Sheet } from './sheet';

/** "(Discworld, #2)", also "#2.5", "#1-3" and "(Discworld, #8; City Watch, #1)". */
const SERIES =
  / \(((?:[^()#]|\([^()]*\)){1,200}?),? #(\d{1,4}(?:\.\d+)?)[^()]*\)$/;
const MARKUP =
  /^(?:a|b|i|u|s|p|br|em|strong|strike|del|pre|img|blockquote|spoiler|div|span|[ou]l|li)$/i;

export const isGoodreads = ({ names, columns }: Header) =>
  columns.text === undefined &&
  ['exclusiveshelf', 'bookshelves', 'myrating'].some(name =>
    names.includes(name),
  );

function splitSeries(title: string) {
  const series = SERIES.exec(title);
  return series
    ? {
        title: title.slice(0, series.index),
        seriesName: series[1]!.trim(),
        seriesNumber: Number(series[2]),
      }
    : { title };
}

/** A review is text with a few tags in it, so any other "<" is the reader's own. */
function plainReview(review: string): string {
  let text = '';
  new Parser({
    ontext: part => (text += part),
    onclosetag: tag =>
      (text += /^(?:br|p|blockquote|li)$/.test(tag) ? '\n' : ''),
  }).end(
    review.replace(/<(?=\/?(\w*))/g, (bracket, tag) =>
      MARKUP.test(tag) ? bracket : '&lt;',
    ),
  );
  return cleanText(text);
}

export const readGoodreads: Reader<Sheet> = (sheet, shelf) =>
  eachRow(sheet, shelf, row => {
    if (!row.line('title')) {
      return row.skip('noTitle');
    }
    const review = row.text('review');
    shelf.book({
      ...splitSeries(row.line('title')),
      author: row.line('author'),
      rating: row.rating() || undefined,
      review: review && plainReview(review),
      lists: [...row.list('lists'), ...row.list('exclusiveShelf')],
      date: row.date('date'),
    });
    // A book has no private field, and a review may be shown on a link.
    if (row.text('privateNotes')) {
      row.skip('privateNote', row.text('privateNotes'));
    }
  });
