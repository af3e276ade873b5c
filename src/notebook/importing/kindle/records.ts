import { cleanText } from '../clean';
import type { FileDate } from '../content';
import { readDate } from '../dates';
import { readPlace, readType, type ClippingType, type Place } from './details';

export interface KindleRecord extends Place {
  titleLine: string;
  type: ClippingType;
  date?: FileDate;
  text: string;
}

const LONGEST_DETAILS = 400;

export const SEPARATOR = '==========';

/** A dash, and a number further on. A title may look so too, but then the real one follows it. */
export const DETAILS_LINE = /[-–—](?=.*\d).+(?!.)(?!\r?\n[-–—].*\|)/.source;
/** The title comes just before the details. It may be missing, or an editor may have put lines above it. */
const RECORD_HEAD = new RegExp(
  `^(?:(\\S.*)[\\r\\n]\\s*){0,4}?(${DETAILS_LINE})\\s*`,
);
const ON_ITS_OWN_LINE = /(?<=[\r\n][ \t\ufeff]*)={10}[ \t]*(?:[\r\n\ufeff]|$)/y;

/** Where the record that starts here ends. Signs within a line of a highlight separate nothing. */
export function recordEnd(file: string, start: number): number {
  let at = start - 1;
  do {
    at = ON_ITS_OWN_LINE.lastIndex = file.indexOf(SEPARATOR[0]!, at + 1);
  } while (at >= 0 && !ON_ITS_OWN_LINE.test(file));
  return at < 0 ? file.length : at;
}

export function readRecord(record: string): KindleRecord | undefined {
  const head = RECORD_HEAD.exec(record);
  if (!head || head[2]!.length > LONGEST_DETAILS) {
    return undefined;
  }
  const details = cleanText(head[2]!);
  const lastBar = details.lastIndexOf('|');
  const date = readDate(details.slice(lastBar + 1));
  const beforeDate = date && lastBar > 0 ? details.slice(0, lastBar) : details;
  const { page, locations } = readPlace(beforeDate);
  const text = cleanText(record.slice(head[0].length));
  return {
    titleLine: head[1] ?? '',
    type: readType(beforeDate),
    page,
    locations,
    date,
    text,
  };
}
