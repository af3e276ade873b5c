import { pageSpan, type PageSpan } from '../../pages';

export type ClippingType = 'highlight' | 'note' | 'bookmark';

export interface Place {
  page?: string;
  locations?: PageSpan;
}

const BOOKMARK =
  /bookmark|marcador|signet|lesezeichen|segnalibro|bladwijzer|закладка|书签|書籤|ブックマーク/i;
const NOTE = /\bnot(?:[ae]|iz|itie)\b|заметка|笔记|筆記|备注|メモ/i;

const SPACE = '[^\\S\\r\\n]';
const THOUSANDS = `(?:[.,]|${SPACE})\\d\\d\\d(?!\\d)`;
const UP_TO = `${SPACE}?(?:[-–—à]|a\\u0300?|bis|to|t/m)${SPACE}?`;
const NUMBER = `\\d+(?:${THOUSANDS})*`;
/** It takes all that it can or nothing, so a row of them has only one way to match. */
export const RANGE = `(${NUMBER})(?:${UP_TO}(${NUMBER})|(?!${UP_TO}\\d))(?!\\d|${THOUSANDS})`;
const ROMAN_RANGE = '([ivxlcdm]+)(?:[-–]([ivxlcdm]+))?\\b';

const PAGE = new RegExp(
  `(?:p[aá]g(?:e|ina|\\.)|seite|страниц[аеы]|ページ) ?(?:${RANGE}|${ROMAN_RANGE})`,
  'i',
);
const PAGE_WORD_LAST = new RegExp(
  `(?:${RANGE}|${ROMAN_RANGE}) ?(?:[页頁]|ページ)`,
  'i',
);
const LOCATION = new RegExp(
  `(?:loc(?:ation|atie|\\.)|pos(?:ici[oó]n|ição|ition|itie|izione|\\.)|emplacement|мест[ое]|позиция|位置)(?: ?no\\.)?[ #:]*${RANGE}`,
  'i',
);

/** Any other type, or one in an unknown language, is worth keeping as a highlight. */
export function readType(details: string): ClippingType {
  if (BOOKMARK.test(details)) {
    return 'bookmark';
  }
  return NOTE.test(details) ? 'note' : 'highlight';
}

/** Only a number of five characters or more can have a separator, as 1.881 does. */
const digitsOf = (number: string) =>
  number.length < 5 ? number : number.replace(/\D/g, '');

export function toSpan(start = '', end = start): PageSpan | undefined {
  const span = { first: Number(digitsOf(start)), last: Number(digitsOf(end)) };
  if (!start || !Number.isSafeInteger(span.first)) {
    return undefined;
  }
  // A range may be shortened, as in 1201-2.
  return span.first <= span.last
    ? span
    : pageSpan(`${span.first}-${digitsOf(end)}`);
}

export const toPage = (first?: string, last = first) =>
  first === last ? first : `${first}-${last}`;

export function readPlace(details: string): Place {
  const page = PAGE.exec(details) ?? PAGE_WORD_LAST.exec(details) ?? [];
  const locations = LOCATION.exec(details) ?? [];
  return {
    page: toPage(page[1] ?? page[3], page[2] ?? page[4]),
    locations: toSpan(locations[1], locations[2]),
  };
}
