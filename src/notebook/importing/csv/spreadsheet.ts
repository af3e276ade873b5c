import { Refusal } from '../../../utils/refusal';
import type { Reader } from '../shelf';
import { bookOfRow, quoteOfRow } from './rowContent';
import { eachRow, type Sheet } from './sheet';

/** A reader's own sheet, or Frasario's export. */
export const readSpreadsheet: Reader<Sheet> = (sheet, shelf) => {
  const { labels, columns } = sheet.header;
  const used = Object.values(columns);
  const names = labels
    .map(label => label.trim())
    .filter((label, index) => label && !used.includes(index))
    .join(', ');
  if (names && columns.text === undefined) {
    throw new Refusal('importing.errors.noQuoteColumn', { names });
  }
  if (names) {
    shelf.notices.push({
      key: 'importing.notices.unknownColumns',
      values: { names },
    });
  }
  return eachRow(sheet, shelf, row => {
    const quote = quoteOfRow(row);
    const details = bookOfRow(row);
    const isBook =
      details.title &&
      (row.verbatim ||
        columns.text === undefined ||
        details.review ||
        details.rating);
    if (!quote && !isBook) {
      return row.skip('empty');
    }
    const book = shelf.book(details, details.date);
    if (quote) {
      book.quotes.push(quote);
    }
  });
};
