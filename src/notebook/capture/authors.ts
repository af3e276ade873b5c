import { fold } from '../../utils/fold';

const NAME_SUFFIX = /^(?:[js]r|i{2,3}|iv|ph\.? ?d|m\.? ?d|inc|llc|ltd)\.?$/i;
const NO_AUTHOR =
  /^(?:unknown(?: author)?|n\/a|(?:autor )?descon(?:oc|hec)ido|inconnu|unbekannt|sconosciuto|onbekend)$/i;
const PARTICLE_OR_INITIAL = /^(?:\p{Ll}+|(?:\p{Lu}\.?-?){1,3})$/u;
const CONJUNCTION = / (?:and|&) /;

const countNames = (part: string) =>
  part.split(' ').filter(word => !PARTICLE_OR_INITIAL.test(word)).length;

function inReadingOrder(name: string): string {
  const parts = name.split(',').map(part => part.trim());
  const [last, first, ...more] = parts.filter(part => !NAME_SUFFIX.test(part));
  // "Neil Gaiman, Terry Pratchett" is two people, and "García Márquez, Gabriel" is one.
  return !last ||
    !first ||
    more.length > 0 ||
    CONJUNCTION.test(name) ||
    (countNames(last) > 1 && countNames(first) > 1)
    ? name
    : [first, last, ...parts.filter(part => NAME_SUFFIX.test(part))].join(' ');
}

/** Turns an e-reader's "Last, First;Last, First" into "First Last, First Last". */
export function readableAuthors(listed = ''): string | undefined {
  return (
    listed
      .split(/[;\n]/)
      .map(name => name.trim())
      .filter(name => name !== '' && !NO_AUTHOR.test(name))
      .map(inReadingOrder)
      .join(', ') || undefined
  );
}

const WORD = /[\p{L}\p{M}\p{N}+#]+/gu;

/** Without case, accents or punctuation. A text of signs alone is its own word. */
export const plainWords = (text: string): string[] =>
  fold(text).match(WORD) ?? (text.trim() ? [text.trim()] : []);

/** Whether one spelling holds all the names of the other, in any order. */
export function isSameAuthor(one: string, other: string): boolean {
  const [fewer, more] = [plainWords(one), plainWords(other)].sort(
    (a, b) => a.length - b.length,
  ) as [string[], string[]];
  const names = new Set(more);
  const initials = new Set(more.map(name => name[0]));
  return (
    fewer.some(name => name.length > 1 && names.has(name)) &&
    fewer.every(
      name => names.has(name) || initials.has(name) || names.has(name[0]!),
    )
  );
}
