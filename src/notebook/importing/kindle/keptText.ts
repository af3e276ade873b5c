import { cleanText } from '../clean';
import type { BookDetails } from '../content';
import { isGarbled } from '../garbled';
import type { Shelf } from '../shelf';
import type { ClippingType } from './details';

/** Most highlights have nothing to tidy or to doubt, which this tells in one pass. */
const NOT_PLAIN = /[^ -~à-îñ-ÿÁÉÍÓÚ¿¡«»‘’“”–—…](?<![^ ]\n)/;

/** In any language, the publisher's limit is a sentence in angle brackets. A tag of code is not. */
const LIMIT_NOTICE = /^[<＜](?=.*(?: .+ |[\u3040-\u9fff]))[^<>="]{8,200}[>＞]$/;
/** The highlight that reaches the limit is cut short, and the notice follows it. */
const TRAILING_LIMIT_NOTICE =
  /[<＜](?=[^<>]{0,150}(?:l[ií]mie?t|grenze|maxim|лимит|предел|огранич|上限))[^<>]{8,200}[>＞]$/i;

function withoutLimitNotice(text: string): string {
  if (!text.endsWith('>') && !text.endsWith('＞')) {
    return text;
  }
  return LIMIT_NOTICE.test(text.slice(0, 300))
    ? ''
    : text.replace(TRAILING_LIMIT_NOTICE, '').trim();
}

export type KindleBook = ReturnType<typeof kindleBook>;

export const kindleBook = ({ title, author }: BookDetails) => ({
  title,
  author,
  hasGarbledName: isGarbled(`${title} ${author}`),
});

/** The part of a record's trimmed text that is worth keeping, if any. The rest is listed as skipped. */
export function keptText(
  { type, text: written }: { type: ClippingType; text: string },
  { title, hasGarbledName }: KindleBook,
  shelf: Shelf,
): string {
  const isPlain = !NOT_PLAIN.test(written);
  const text = isPlain ? written : cleanText(written);
  if (type === 'bookmark' || (!isPlain && isGarbled(text)) || hasGarbledName) {
    shelf.skip(type === 'bookmark' ? 'bookmark' : 'garbled', title, text);
    return '';
  }
  const kept = type === 'highlight' ? withoutLimitNotice(text) : text;
  if (!text || kept !== text) {
    shelf.skip(text ? 'clippingLimit' : 'empty', title);
  }
  return kept;
}
