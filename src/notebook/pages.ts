const NUMBER = '(\\d{1,3}(?:[.,]\\d{3})+|\\d+)';
const PAGE_OR_RANGE = new RegExp(
  `^(?:(?:pp?|pgs?|p[aá]gs?|pages?|p[aá]ginas?)\\.?\\s*)?${NUMBER}(?:\\s*(?:[-–—]|to|a)\\s*${NUMBER})?$`,
  'i',
);

export interface PageSpan {
  first: number;
  last: number;
}

/** Reads "12", "p. 12", "12–13" and "1201-2". "Ch. 3" or "45%" is no page, and is never guessed at. */
export function pageSpan(page: string | undefined): PageSpan | undefined {
  const match = page && PAGE_OR_RANGE.exec(page);
  if (!match) {
    return undefined;
  }
  const first = match[1]!.replace(/\D/g, '');
  const end = match[2]?.replace(/\D/g, '') ?? first;
  // A shortened end gives only the last digits: "198-02" runs to 202.
  const last = Number(first.slice(0, -end.length) + end);
  return {
    first: Number(first),
    last: last < Number(first) ? last + 10 ** end.length : last,
  };
}
