import type { Work } from '../../../utils/work';
import { dateOrder } from '../dates';
import { isGarbled } from '../garbled';
import type { Shelf } from '../shelf';
import type { Header } from './header';
import { createRow, isOwnExport, type SheetRow } from './row';
import { parseRows } from './rows';

export interface Sheet {
  text: string;
  header: Header;
  /** The reader's own order of day and month. */
  dayFirst: boolean;
}

const BLANK = /^[\s-]*$/;

/** One clear date settles its column. With none, the reader is told how it was read. */
function* isDayFirst(
  rows: string[][],
  { header, dayFirst }: Sheet,
  shelf: Shelf,
): Work<boolean> {
  const column = header.columns.date;
  if (column === undefined) {
    return dayFirst;
  }
  let example: string | undefined;
  for (const cells of rows) {
    const date = cells[column]?.trim() ?? '';
    const order = dateOrder(date);
    if (order === 'unclear') {
      example ??= date;
    } else if (order) {
      return order === 'dayFirst';
    }
    yield;
  }
  const assumed =
    dayFirst ||
    header.delimiter === ';' ||
    /^(?:fecha|data)$/.test(header.names[column]!);
  if (example) {
    shelf.notices.push({
      key: assumed
        ? 'importing.notices.dayFirst'
        : 'importing.notices.monthFirst',
      values: { example },
    });
  }
  return assumed;
}

function isTotal(cells: string[] = []): boolean {
  const [label = '', ...sums] = cells.filter(cell => cell.trim());
  return (
    /^total(?:s|es)?:?$/i.test(label.trim()) &&
    sums.length > 0 &&
    sums.every(sum => /^[\d\s.,]+$/.test(sum))
  );
}

/** Hands each sound row of a sheet to a format's reader. */
export function* eachRow(
  sheet: Sheet,
  shelf: Shelf,
  read: (row: SheetRow) => void,
): Work<void> {
  const { header } = sheet;
  const rows = yield* parseRows(sheet.text, header);
  if (!isOwnExport(header) && isTotal(rows[rows.length - 1])) {
    rows.pop();
  }
  const dayFirst = yield* isDayFirst(rows, sheet, shelf);
  const width = header.labels.length;
  const used = Object.values(header.columns);
  for (const [index, parsed] of rows.entries()) {
    const cells = width === 1 ? [parsed.join(header.delimiter)] : parsed;
    const row = createRow(cells, header, dayFirst, shelf);
    if (cells.slice(width).some(cell => cell.trim())) {
      row.skip('extraCells');
    } else if (used.some(column => isGarbled(cells[column] ?? ''))) {
      row.skip('garbled');
    } else if (
      row.verbatim ||
      used.some(column => !BLANK.test(cells[column] ?? ''))
    ) {
      read(row);
    }
    yield (1 + index / rows.length) / 2;
  }
}
