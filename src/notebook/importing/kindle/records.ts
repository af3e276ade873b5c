import { cleanLine, cleanText, LINE_BREAK } from '../clean';
import type { FileDate } from '../content';
import { readDate } from '../dates';
import { readPlace, readType, type ClippingType, type Place } from './details';

export interface KindleRecord {
  titleLine: string;
  type: ClippingType;
  place: Place;
  date?: FileDate;
  text: string;
}

export const SEPARATOR = '==========';
export const DETAILS_LINE = /^[ \t]*[-–—].{0,300}\d.{0,100}$/m;

/** The text between separators. Signs within a line of a highlight separate nothing. */
export function* splitRecords(file: string): Generator<string> {
  const separator = /[\r\n][ \t\ufeff]*={10,}[ \t]*(?=[\r\n\ufeff]|$)/g;
  let start = 0;
  for (let found; (found = separator.exec(file)); start = separator.lastIndex) {
    yield file.slice(start, found.index);
  }
  yield file.slice(start);
}

export function readRecord(record: string): KindleRecord | undefined {
  const lines = record.split(LINE_BREAK);
  // The details are the second line, unless the title is missing or an editor added lines.
  const at = [1, 0, 2, 3, 4].find(index =>
    DETAILS_LINE.test(lines[index] ?? ''),
  );
  if (at === undefined) {
    return undefined;
  }
  const details = cleanLine(lines[at]);
  const lastBar = details.lastIndexOf('|');
  const date = readDate(details.slice(lastBar + 1));
  const beforeDate = date && lastBar > 0 ? details.slice(0, lastBar) : details;
  return {
    titleLine: lines[at - 1]?.trim() || (lines[at - 2] ?? ''),
    type: readType(beforeDate),
    place: readPlace(beforeDate),
    date,
    text: cleanText(lines.slice(at + 1).join('\n')),
  };
}
