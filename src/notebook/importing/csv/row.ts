import { MAX_RATING } from '../../books';
import { cleanLine, cleanText } from '../clean';
import type { SkipReason } from '../content';
import { readDate, readTimestamp } from '../dates';
import type { Shelf } from '../shelf';
import { readCell, readList } from './cells';
import { keyword, type Column } from './columns';
import type { Header } from './header';

export type SheetRow = ReturnType<typeof createRow>;

const NO_VALUE = /^(?:[-–—?]|#?n\/[ad]|nan|null|#[\w/¡¿]+[!?])$/i;
const NO = /^(?:|no?|nao|f|false|falso|0+|[-–—☐])$/;

const DAYS_FROM_1900_TO_1970 = 25569;
const SECONDS_A_DAY = 86400;

/** Only Frasario writes this column. Its texts are the reader's own, and are not tidied. */
export const isOwnExport = (header: Header) =>
  header.columns.bookDate !== undefined;

function readNumber(cell: string): number | undefined {
  const number = Number(
    cell.normalize('NFKC').replace(/^#/, '').replace(',', '.'),
  );
  return Number.isFinite(number) && number >= 0 ? number : undefined;
}

function readRating(cell: string): number | undefined {
  const rating =
    cell.match(/[★⭐]/g)?.length ?? readNumber(cell.replace(/ ?\/ ?5$/, ''));
  return rating !== undefined && rating <= MAX_RATING
    ? Math.round(rating)
    : undefined;
}

/** A spreadsheet may show 1881 as "1,881", "1881.0" or "1.881E+03". */
function plainDigits(cell: string): string {
  const digits = cell.replace(/[０-９]/g, digit => digit.normalize('NFKC'));
  if (/^[1-9]\d{0,2}(?:[., ]\d{3})+$/.test(digits)) {
    return digits.replace(/\D/g, '');
  }
  return /^\d+(?:[.,]00?|(?:[.,]\d+)?e\+?\d\d?)$/i.test(digits)
    ? String(readNumber(digits))
    : digits;
}

/** A date cell that lost its format shows the days since 1900. */
function readDateCell(cell: string, dayFirst: boolean) {
  if (/^\d{5}(?:[.,]\d+)?$/.test(cell)) {
    const days = readNumber(cell)! - DAYS_FROM_1900_TO_1970;
    return readTimestamp(days * SECONDS_A_DAY)?.slice(0, 10);
  }
  return /^\d{10,13}$/.test(cell)
    ? readTimestamp(Number(cell))
    : readDate(cell.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3'), dayFirst);
}

/** One row's cells as values. A value that can't be read is listed as skipped, and its row still comes in. */
export function createRow(
  cells: string[],
  header: Header,
  dayFirst: boolean,
  shelf: Shelf,
) {
  const verbatim = isOwnExport(header);

  function cell(column: Column, clean: (text: string) => string) {
    const written = cells[header.columns[column] ?? cells.length];
    const text = written ? readCell(written) : '';
    return verbatim || !text ? text : clean(text);
  }

  const line = (column: Column) => cell(column, cleanLine);

  function value<T>(
    column: Column,
    reason: SkipReason,
    read: (text: string) => T | undefined,
  ) {
    const text = line(column).replace(NO_VALUE, '');
    const result = text ? read(text) : undefined;
    if (text && result === undefined) {
      shelf.skip(reason, line('title'), text);
    }
    return result;
  }

  return {
    verbatim,
    line,
    value,
    text: (column: Column) => cell(column, cleanText),
    list: (column: Column) => readList(cell(column, cleanText)),
    flag: (column: Column) =>
      (line(column) !== '' && !NO.test(keyword(line(column)))) || undefined,
    page: (column: Column) =>
      cell(column, text =>
        plainDigits(cleanLine(text).replace(NO_VALUE, '')),
      ) || undefined,
    number: (column: Column) => value(column, 'badNumber', readNumber),
    location: () =>
      value('location', 'badNumber', text =>
        readNumber(plainDigits(text.replace(/[-–]\d+$/, ''))),
      ),
    rating: () => value('rating', 'badRating', readRating),
    date: (column: Column) =>
      value(column, 'badDate', text => readDateCell(text, dayFirst)),
    skip: (
      reason: SkipReason,
      text = cells.filter(Boolean).join(' · ').trim(),
    ) => shelf.skip(reason, line('title'), text),
  };
}
