import { pageSpan, type PageSpan } from '../../pages';

export type ClippingType = 'highlight' | 'note' | 'bookmark';

export interface Place {
  page?: string;
  locations?: PageSpan;
}

const BOOKMARK =
  /bookmark|marcador|signet|lesezeichen|segnalibro|bladwijzer|закладка|书签|書籤|ブックマーク/i;
const NOTE = /\bnot(?:[ae]|iz|itie)\b|заметка|笔记|筆記|备注|メモ/i;

const NUMBER = '(?:\\d{1,3}(?:[., ]\\d{3}){1,2}(?!\\d)|\\d{1,9})';
const RANGE = `(${NUMBER})(?: ?(?:[-–—]|a|à|bis|to|t/m) ?(${NUMBER}))?`;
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

export function readPlace(details: string): Place {
  const page = PAGE.exec(details) ?? PAGE_WORD_LAST.exec(details);
  const firstPage = page?.[1] ?? page?.[3];
  const lastPage = page?.[2] ?? page?.[4] ?? firstPage;
  const [, first, last = first] = LOCATION.exec(details) ?? [];
  return {
    page: firstPage === lastPage ? firstPage : `${firstPage}-${lastPage}`,
    locations: first
      ? pageSpan(`${first}-${last}`.replace(/ /g, ''))
      : undefined,
  };
}
