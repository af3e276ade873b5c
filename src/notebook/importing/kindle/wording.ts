import { cleanText } from '../clean';
import { RANGE, readPlace, readType, type ClippingType } from './details';

/** A way to read all the records whose details differ only in their numbers and date. */
export interface Wording {
  /** Its groups are the title line, the two ends of each range, and last the date. */
  head: RegExp;
  type: ClippingType;
  pageGroup?: number;
  locationGroup?: number;
  /** A page such as "xiv" has no digits, so it is part of the wording. */
  romanPage?: string;
}

const LONGEST_DETAILS = 400;

/** A title may look like details, but then the real ones follow it. */
const END_OF_DETAILS = /(?!.)(?!\r?\n[-–—].*\|)/.source;
/** A dash, and a number further on. */
export const DETAILS_LINE = `[-–—](?=.*\\d).+${END_OF_DETAILS}`;
/** The last section, if it has a time of day. */
const DATE_SECTION = /\|([^|:\r\n]*:[^|\r\n]*)(?!.)/;
/** Without one, the last section is part of the wording, and is read for a date as well. */
const DATE_AMONG_WORDS = /(?<=([^|\r\n]*))/.source;
const EACH_RANGE = new RegExp(RANGE, 'g');

/** The title comes just before the details. It may be missing, or an editor may have put lines above it. */
const headWith = (details: string) =>
  new RegExp(`^(?:(?!${DETAILS_LINE})(\\S.*)[\\r\\n]\\s*){0,4}?${details}\\s*`);
const ANY_HEAD = headWith(`(${DETAILS_LINE})`);

export function learnWording(record: string): Wording | undefined {
  const details = ANY_HEAD.exec(record)?.[2];
  if (!details || details.length > LONGEST_DETAILS) {
    return undefined;
  }
  // Each range gives way to the number of its group: "page 81 | Location 1201-2"
  // becomes "page 2 | Location 4", whose place says which groups to read.
  let group = 0;
  const numbered = details
    .replace(DATE_SECTION, '')
    .replace(EACH_RANGE, () => String((group += 2)));
  const { page, locations } = readPlace(cleanText(numbered));
  const pageGroup = parseInt(page ?? '', 10) || undefined;
  const words = numbered.replace(/\W/g, '\\$&').replace(/\d+/g, RANGE);
  const date = DATE_SECTION.test(details)
    ? DATE_SECTION.source
    : DATE_AMONG_WORDS;
  return {
    head: headWith(words + date + END_OF_DETAILS),
    type: readType(cleanText(numbered)),
    pageGroup,
    locationGroup: locations?.first,
    romanPage: pageGroup ? undefined : page,
  };
}
