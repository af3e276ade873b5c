import { Parser } from 'htmlparser2';
import type { Work } from '../../../utils/work';
import { readableAuthors } from '../../capture/authors';
import { cleanLine } from '../clean';
import { LONE_NOTE, type FileQuote } from '../content';
import type { Reader } from '../shelf';
import { readPlace, readType } from './details';
import { keptText, kindleBook } from './keptText';

const ROLES = [
  'bookTitle',
  'authors',
  'sectionHeading',
  'noteHeading',
  'noteText',
] as const;
const PART_LENGTH = 16 * 1024;
const FEWEST_LETTERS_A_LOCATION = 25;
const SPARE_LOCATIONS = 50;

interface Block {
  role: (typeof ROLES)[number];
  text: string;
}

export const isKindleNotebook = (head: string) =>
  head.startsWith('<') &&
  /class ?= ?["']?[\w ]{0,40}(?:bookTitle|noteHeading)/i.test(head);

/** Some Kindle apps close their tags wrongly, so a block also ends where the next one starts. */
function* readBlocks(html: string): Work<Block[]> {
  const blocks: Block[] = [];
  let open: { block: Block; depth: number } | undefined;
  let depth = 0;
  const parser = new Parser({
    onopentag(tag, attributes) {
      depth++;
      const classes = attributes.class?.split(/\s+/);
      const role = ROLES.find(name => classes?.includes(name));
      if (role) {
        open = { block: { role, text: '' }, depth };
        blocks.push(open.block);
      } else if (open && (tag === 'br' || tag === 'p')) {
        open.block.text += '\n';
      }
    },
    ontext(text) {
      if (open) {
        open.block.text += text.replace(/[\t\r\n]/g, ' ');
      }
    },
    onclosetag() {
      if (open?.depth === depth--) {
        open = undefined;
      }
    },
  });
  for (let start = 0; start < html.length; start += PART_LENGTH) {
    parser.write(html.slice(start, start + PART_LENGTH));
    yield start / html.length;
  }
  parser.end();
  return blocks;
}

/** "Highlight (yellow) - A chapter > Page 8 · Location 101". The chapter's name may hold any word. */
function readHeading(written: string) {
  const heading = cleanLine(written);
  const { page, locations } = readPlace(
    heading.slice(heading.lastIndexOf('>') + 1).slice(-200),
  );
  return {
    type: readType(heading.split(/[-–>]/, 1)[0]!),
    page,
    location: locations?.first,
  };
}

/** A heading gives only where a highlight starts, so its length must tell how far it can reach. */
function canHold(highlight: FileQuote, noteLocation: number | undefined) {
  const distance = Math.abs(
    (noteLocation ?? NaN) - (highlight.location ?? NaN),
  );
  return (
    Number.isNaN(distance) ||
    distance <=
      SPARE_LOCATIONS + highlight.text.length / FEWEST_LETTERS_A_LOCATION
  );
}

export const readKindleNotebook: Reader<string> = function* (html, shelf) {
  const blocks = yield* readBlocks(html);
  const lineOf = (role: Block['role']) =>
    cleanLine(blocks.find(block => block.role === role)?.text);
  const book = kindleBook({
    title: lineOf('bookTitle'),
    author: readableAuthors(lineOf('authors')),
  });
  let highlight: FileQuote | undefined;

  function readEntry(heading: string, written: string) {
    const { type, ...place } = readHeading(heading);
    const whole = written.replace(/ +/g, ' ').replace(/\n /g, '\n').trim();
    const text = keptText({ type, text: whole }, book, shelf);
    highlight = type === 'highlight' ? undefined : highlight;
    if (!text) {
      return;
    }
    if (type === 'highlight') {
      highlight = { text, ...place };
      shelf.book(book).quotes.push(highlight);
    } else if (highlight && canHold(highlight, place.location)) {
      (highlight.notes ??= []).push(text);
    } else {
      shelf.book(book).quotes.push({ ...LONE_NOTE, text, ...place });
    }
  }

  for (const [index, { role, text }] of blocks.entries()) {
    const next = blocks[index + 1];
    if (role === 'noteHeading') {
      readEntry(text, next?.role === 'noteText' ? next.text : '');
    } else if (
      role === 'noteText' &&
      blocks[index - 1]?.role !== 'noteHeading'
    ) {
      readEntry('', text);
    }
    yield;
  }
};
