import { without } from '../../../utils/arrays';
import type { Work } from '../../../utils/work';
import type { FileDate } from '../content';
import { readDate } from '../dates';
import type { Shelf } from '../shelf';
import { toPage, toSpan, type ClippingType, type Place } from './details';
import { DETAILS_LINE, learnWording, type Wording } from './wording';

export interface KindleRecord extends Place {
  titleLine: string;
  type: ClippingType;
  date?: FileDate;
  text: string;
}

const SEPARATOR = '==========';
const CHARACTERS_A_STEP = 16 * 1024;
const MOST_LINES_TRIED = 30;
const MOST_WORDINGS = 12;

const ON_ITS_OWN_LINE = /(?<=[\r\n][ \t\ufeff]*)={10}[ \t]*(?:[\r\n\ufeff]|$)/y;

/** Where the record that starts here ends. Signs within a line of a highlight separate nothing. */
function recordEnd(file: string, start: number): number {
  let at = start - 1;
  do {
    at = ON_ITS_OWN_LINE.lastIndex = file.indexOf(SEPARATOR[0]!, at + 1);
  } while (at >= 0 && !ON_ITS_OWN_LINE.test(file));
  return at < 0 ? file.length : at;
}

function readAs(
  { head, type, pageGroup, locationGroup, romanPage }: Wording,
  record: string,
): KindleRecord | undefined {
  const groups = head.exec(record);
  if (!groups) {
    return undefined;
  }
  return {
    titleLine: groups[1] ?? '',
    type,
    page: pageGroup
      ? toPage(groups[pageGroup], groups[pageGroup + 1])
      : romanPage,
    locations: locationGroup
      ? toSpan(groups[locationGroup], groups[locationGroup + 1])
      : undefined,
    date: readDate(groups[groups.length - 1]!),
    text: record.slice(groups[0].length),
  };
}

/** A file has thousands of records in a handful of wordings, so each is worked out once. */
function createRecordReader() {
  let latestFirst: Wording[] = [];

  function tryWording(wording: Wording | undefined, written: string) {
    const record = wording && readAs(wording, written);
    if (record && wording !== latestFirst[0]) {
      latestFirst = [wording, ...without(latestFirst, wording)].slice(
        0,
        MOST_WORDINGS,
      );
    }
    return record;
  }

  return function readRecord(written: string): KindleRecord | undefined {
    for (const wording of latestFirst) {
      const record = tryWording(wording, written);
      if (record) {
        return record;
      }
    }
    return tryWording(learnWording(written), written);
  };
}

/** A list in a Markdown file also has dashes and digits, so it takes more than such a line. */
export function isClippings(head: string): boolean {
  const readRecord = createRecordReader();
  const hasSeparator = head.includes(SEPARATOR);
  const lines = head.match(new RegExp(`^${DETAILS_LINE}`, 'gm')) ?? [];
  return lines.slice(0, MOST_LINES_TRIED).some(line => {
    const { date, page, locations } = readRecord(line) ?? {};
    const hasPlace = page ?? locations;
    return hasSeparator ? hasPlace || line.includes('|') : hasPlace && date;
  });
}

export function* eachRecord(
  file: string,
  shelf: Shelf,
  visit: (record: KindleRecord, order: number) => void,
): Work<void> {
  const readRecord = createRecordReader();
  let start = 0;
  let order = 0;

  function readUpTo(limit: number) {
    while (start < limit) {
      const end = recordEnd(file, start);
      const written = file.slice(start, end).trim();
      const record = readRecord(written);
      if (record) {
        visit(record, order++);
      } else if (written) {
        shelf.skip('unreadable', undefined, written);
      }
      start = end + SEPARATOR.length;
    }
  }

  while (start < file.length) {
    yield start / file.length;
    readUpTo(Math.min(start + CHARACTERS_A_STEP, file.length));
  }
}
