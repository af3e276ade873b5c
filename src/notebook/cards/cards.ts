import type { Book, Quote } from '../../types/model';
import { excerpt } from '../../utils/excerpt';
import type { Block, Column } from './block';
import { fitCredit, fitQuote } from './fit';

export const CARD_POINTS = { width: 360, height: 450 };
export const CARD_PIXELS = { width: 1080, height: 1350 };

export const CARD_STYLES = ['page', 'gilt', 'poster'] as const;
export type CardStyle = (typeof CARD_STYLES)[number];

export interface Card {
  style: CardStyle;
  quote: Block;
  title: Block;
  author: Block;
  /** "2 / 3", when the quote takes several cards. */
  folio?: string;
}

interface Grid {
  /** The height that the quote, the title and the author share. */
  room: number;
  quote: Column;
  title: Column & { size: number };
  author: Column & { size: number };
}

const CAPITALS = { face: 'medium', tracking: 0.14, size: 8.5 } as const;

export const GRIDS: Record<CardStyle, Grid> = {
  page: {
    room: 338,
    quote: { face: 'serif', width: 288 },
    title: { face: 'serifItalic', width: 288, size: 14 },
    author: { ...CAPITALS, width: 288 },
  },
  gilt: {
    room: 320,
    quote: { face: 'serifItalic', width: 280, centered: true },
    title: { face: 'serifBold', width: 260, size: 13, centered: true },
    author: { ...CAPITALS, width: 260, centered: true },
  },
  poster: {
    room: 322,
    quote: { face: 'serifBold', width: 304 },
    title: { face: 'serifBold', width: 248, size: 15 },
    author: { ...CAPITALS, width: 248 },
  },
};

/** An anthology's list of authors would otherwise crowd out the quote. */
const LONGEST_AUTHOR = 100;

export function layOutCards(
  { text, kind }: Pick<Quote, 'text' | 'kind'>,
  book: Pick<Book, 'title' | 'author'> | undefined,
  style: CardStyle,
): Card[] {
  const grid = GRIDS[style];
  const title = fitCredit(book?.title ?? '', grid.title);
  const author = fitCredit(
    excerpt(book?.author?.toUpperCase() ?? '', LONGEST_AUTHOR),
    grid.author,
  );
  const parts = fitQuote(
    text,
    { ...grid.quote, verse: kind === 'verse' },
    grid.room - title.height - author.height,
  );
  return parts.map((quote, at) => ({
    style,
    quote,
    title,
    author,
    folio: parts.length > 1 ? `${at + 1} / ${parts.length}` : undefined,
  }));
}
