import { cutBlock, setBlock, type Block, type Column } from './block';
import { readParagraphs, type Paragraph } from './paragraphs';
import { wrap, wrapEvenly } from './wrap';

/** A card holds about 1,000 characters of this size. */
export const SMALLEST_SIZE = 11;
/** Once a quote takes several cards, there is no reason to crowd them. */
const SMALLEST_CONTINUED_SIZE = 12.5;
const SMALLEST_CREDIT_SIZE = 7;
const SIZE_STEP = 0.5;

/** The largest size that suits, or else the smallest. */
function largestSize(
  smallest: number,
  largest: number,
  suits: (size: number) => boolean,
): number {
  let low = smallest / SIZE_STEP;
  let high = Math.floor(largest / SIZE_STEP);
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (suits(middle * SIZE_STEP)) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low * SIZE_STEP;
}

/** Leaves air around the text: about 56 points for a word, 25 for a sentence and 18 for a paragraph. */
function handsomeSize(paragraphs: Paragraph[], cards: number): number {
  const ems = paragraphs.reduce((sum, { width }) => sum + width, 0);
  return 86 / Math.max(ems / cards, 3.5) ** 0.3;
}

/** The largest size that keeps whole every word, and every line of a verse, that can be kept whole at all. */
function unbrokenSize(paragraphs: Paragraph[], column: Column): number {
  return paragraphs
    .flatMap(line => (column.verse ? [line, ...line.words] : line.words))
    .map(({ width }) => column.width / width)
    .filter(size => size >= SMALLEST_SIZE)
    .reduce((least, size) => Math.min(least, size), Infinity);
}

/** Sets a quote on as few cards as it can be read on, all in one size of type. */
export function fitQuote(text: string, place: Column, room: number): Block[] {
  const paragraphs = readParagraphs(text, place);
  const column = { ...place, verse: place.verse && paragraphs.length > 1 };
  const partsAt = (size: number, breakLines = wrap) =>
    cutBlock(setBlock(paragraphs, column, size, breakLines), room);

  const unbroken = unbrokenSize(paragraphs, column);
  const smallest =
    partsAt(SMALLEST_SIZE).length > 1 && unbroken >= SMALLEST_CONTINUED_SIZE
      ? SMALLEST_CONTINUED_SIZE
      : SMALLEST_SIZE;
  const cards = partsAt(smallest).length;
  const largest = Math.min(unbroken, handsomeSize(paragraphs, cards));
  return partsAt(
    largestSize(smallest, largest, size => partsAt(size).length <= cards),
    wrapEvenly,
  );
}

/** Sets a title or an author on two lines, or on as many as it takes in the smallest type. */
export function fitCredit(
  text: string,
  column: Column & { size: number },
): Block {
  const paragraphs = readParagraphs(text.replace(/[\s\u0085]+/g, ' '), column);
  const blockAt = (size: number) =>
    setBlock(paragraphs, column, size, wrapEvenly);
  return blockAt(
    largestSize(
      SMALLEST_CREDIT_SIZE,
      column.size,
      size => blockAt(size).lines.length <= 2,
    ),
  );
}
