import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { cleanLine } from './clean';
import type { FileDate } from './content';

/** How each month begins in English, Spanish, Portuguese, French, German, Italian, Dutch and Russian. */
const MONTH_STARTS = new Map(
  [
    'jan ene gen jän янв',
    'feb fev fév фев',
    'mar mär maa mrt mrz мар',
    'apr abr avr апр',
    'may mai mag mei мая май',
    'jun juin giu июн',
    'jul juil lug июл',
    'aug ago aoû aou авг',
    'sep set сен',
    'oct out okt ott окт',
    'nov ноя',
    'dec dic dez déc дек',
  ].flatMap((starts, index) =>
    starts.split(' ').map(start => [start, String(index + 1)] as const),
  ),
);

const MONTH = '([a-zà-ÿа-я]{3,10})';
const YEAR = '(\\d{4}|\\d\\d)(?![\\d:])';
const YEAR_FIRST = /(\d{4}) ?[-/.年년] ?(\d\d?) ?[-/.月월] ?(\d\d?)/;
const DAY_THEN_MONTH = new RegExp(
  `\\b(\\d\\d?)(?:[.º°]|er|st|nd|rd|th)?[ /-](?:de |of )?${MONTH}\\.?,?[ /-](?:del? )?${YEAR}`,
);
const MONTH_THEN_DAY = new RegExp(
  `(?:^| )${MONTH}\\.? (\\d\\d?)(?:st|nd|rd|th)?,? ${YEAR}`,
);
const YEAR_LAST = new RegExp(`^(\\d\\d?)[-/.](\\d\\d?)[-/.]${YEAR}`);
const TIME =
  /(\d\d?)[:hH]([0-5]\d(?::[0-5]\d(?:\.\d{3})?)?)[.\d]*\s?(?:([apAP])\.?\s?[mM]|(Z\b|UTC$)|([+-](?:0\d|1[0-4])(?::?[0-5]\d)?$))?/;
/** Chinese, Japanese and Korean put these before the time. */
const AFTERNOON = /下午|晚上|午後|오후/;
const MORNING = /上午|凌晨|午前|오전/;

const twoDigits = (number: number) => (number < 10 ? '0' : '') + number;

const HOURS = Array.from({ length: 24 }, (_, hour) => `T${twoDigits(hour)}:`);

const monthNumber = (name = '') =>
  MONTH_STARTS.get(name.slice(0, 3)) ?? MONTH_STARTS.get(name.slice(0, 4));

function yearMonthDay(text: string, dayFirst: boolean) {
  let parts;
  if ((parts = YEAR_FIRST.exec(text))) {
    return [parts[1], parts[2], parts[3]];
  }
  if ((parts = DAY_THEN_MONTH.exec(text))) {
    return [parts[3], monthNumber(parts[2]), parts[1]];
  }
  if ((parts = MONTH_THEN_DAY.exec(text))) {
    return [parts[3], monthNumber(parts[1]), parts[2]];
  }
  const [, first, second, year] = YEAR_LAST.exec(text) ?? [];
  return dayFirst ? [year, second, first] : [year, first, second];
}

function readDay(written: string, dayFirst: boolean) {
  const [shortYear = NaN, month = NaN, day = NaN] = yearMonthDay(
    cleanLine(written).toLowerCase(),
    dayFirst,
  ).map(Number);
  const century = shortYear < 70 ? 2000 : 1900;
  const year = shortYear < 100 ? century + shortYear : shortYear;
  const exists =
    year >= 1000 &&
    month >= 1 &&
    month <= 12 &&
    day >= 1 &&
    (day <= 28 || day <= getDaysInMonth(new Date(year, month - 1)));
  return {
    written,
    dayFirst,
    day: exists ? `${year}-${twoDigits(month)}-${twoDigits(day)}` : undefined,
    half: (AFTERNOON.test(written) && 'p') || (MORNING.test(written) && 'a'),
  };
}

/** Records come in order, so most share their day with the one before. */
let latest = readDay('', true);

/** Finds the date in a text. `dayFirst` says how to read 01/02/2024. */
export function readDate(text: string, dayFirst = true): FileDate | undefined {
  const time = TIME.exec(text);
  const written = time ? text.slice(0, time.index) : text;
  if (written !== latest.written || dayFirst !== latest.dayFirst) {
    latest = readDay(written, dayFirst);
  }
  if (!latest.day || !time) {
    return latest.day;
  }
  const {
    1: hours,
    2: minutes = '',
    3: half = latest.half,
    4: utc,
    5: offset = '',
  } = time;
  const hour =
    HOURS[
      half
        ? (Number(hours) % 12) + (half === 'p' || half === 'P' ? 12 : 0)
        : Number(hours)
    ];
  const withSeconds = minutes.length > 2 ? minutes : `${minutes}:00`;
  return hour
    ? latest.day + hour + withSeconds + (utc ? 'Z' : offset)
    : latest.day;
}

/** What a date such as 25/02/2024 shows about the order of its column. */
export function dateOrder(written: string) {
  const [, first, second] = (YEAR_LAST.exec(written) ?? []).map(Number);
  if (!first || !second || first === second) {
    return undefined;
  }
  if (second > 12) {
    return 'monthFirst';
  }
  return first > 12 || /^\d+\./.test(written) ? 'dayFirst' : 'unclear';
}

/** Unix time, in seconds or milliseconds. */
export function readTimestamp(time: number): FileDate | undefined {
  const milliseconds = time < 1e11 ? time * 1000 : time;
  return milliseconds > 0 && milliseconds < 1e13
    ? new Date(milliseconds).toISOString()
    : undefined;
}
