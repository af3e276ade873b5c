import Papa from 'papaparse';
import { GARBLED } from '../garbled';

const FORMULA = /^(?='*[=+\-@＝＋－＠])/;
const DISARMED_FORMULA = /^'(?='*[=+\-@＝＋－＠])/;

/** What UTF-8, a spreadsheet or an import would lose is written as spreadsheets write it: NUL is `_x0000_`. */
const UNWRITABLE = new RegExp(
  `[\\0\\r\\ufeff\\p{Cs}]|(?=${GARBLED.source}).|_(?=x[\\dA-F]{4})`,
  'gu',
);
const ESCAPED = /_x([\dA-F]{4})_/g;

const LIST_SEPARATOR = ', ';

/** A cell that no spreadsheet runs as a formula, and that `readCell` gives back whole. */
export const writeCell = (text: string) =>
  text
    .replace(
      UNWRITABLE,
      unit =>
        `_x${unit.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
    )
    .replace(FORMULA, "'");

export const readCell = (cell: string) =>
  cell
    .trim()
    .replace(DISARMED_FORMULA, '')
    .replace(ESCAPED, (_, code) => String.fromCharCode(parseInt(code, 16)))
    .trim();

/** Names in one cell. One that holds a comma goes in quotation marks. */
export const writeList = (names: string[]) =>
  names.length === 0
    ? ''
    : Papa.unparse([names], {
        delimiter: LIST_SEPARATOR,
        quotes: name => /[,;|]/.test(name),
      });

export function readList(cell: string): string[] {
  const quoted = cell.includes('"')
    ? Papa.parse<string[]>(cell, { delimiter: LIST_SEPARATOR, newline: '\n' })
    : undefined;
  const names =
    quoted?.errors.length === 0 ? quoted.data.flat() : cell.split(/[,;|\n]/);
  return names.map(name => name.trim()).filter(Boolean);
}
