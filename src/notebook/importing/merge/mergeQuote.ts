import type { Book, Quote } from '../../../types/model';
import { unique } from '../../../utils/arrays';
import { guessKind } from '../../capture/guessKind';
import { textProblem } from '../../fields';
import type { FileQuote } from '../content';
import type { Draft } from './draft';
import type { Memory } from './memory';

/** Where a file's quotes are going. */
export interface Target {
  draft: Draft;
  memory: Memory;
  book?: Book;
}

const BETWEEN_NOTES = '\n\n';
const FILLED_ONCE = ['page', 'favorite', 'neverShare', 'skipDaily'] as const;

/** A note takes the place of its own earlier draft, and otherwise follows what is there. */
function withNote(
  comment: string,
  note: string,
  drafts: string[] = [],
): string {
  const framed = (text: string) => BETWEEN_NOTES + text + BETWEEN_NOTES;
  const replaced = [note, ...drafts].find(text =>
    framed(comment).includes(framed(text)),
  );
  return replaced
    ? framed(comment)
        .replace(framed(replaced), () => framed(note))
        .trim()
    : (comment + BETWEEN_NOTES + note).trim();
}

function mergedComment(
  quote: Quote,
  from: FileQuote,
  { draft, memory, book }: Target,
) {
  const { notes = [], earlierNotes = [] } = from;
  let comment = quote.comment ?? '';
  for (const note of notes.filter(text =>
    memory.learn(quote.id, 'note', text),
  )) {
    // Only a Kindle lists its drafts. Elsewhere a note that grew shows by how it begins.
    const grown =
      quote.comment && note.startsWith(quote.comment) ? [quote.comment] : [];
    const drafts = quote.comment
      ? [...earlierNotes, ...grown].filter(text => !notes.includes(text))
      : [];
    const longer = withNote(comment, note, drafts);
    if (textProblem('comment', longer)) {
      draft.skipped.push({
        reason: 'tooLong',
        bookTitle: book?.title,
        text: note,
      });
    } else {
      comment = longer;
    }
  }
  earlierNotes.forEach(text => memory.learn(quote.id, 'note', text));
  return comment || undefined;
}

/** What the file adds to a quote. Each thing is offered once, so what the reader took away stays away. */
function additions(
  quote: Quote,
  from: FileQuote,
  target: Target,
): Partial<Quote> {
  const { draft, memory, book } = target;
  const added: Partial<Quote> = {};
  for (const field of FILLED_ONCE) {
    if (from[field] && memory.learn(quote.id, field) && !quote[field]) {
      Object.assign(added, { [field]: from[field] });
    }
  }
  const comment = mergedComment(quote, from, target);
  if (comment !== quote.comment) {
    added.comment = comment;
  }
  const offered = {
    tagIds: from.tags
      ?.filter(name => memory.learn(quote.id, 'tag', name.toLowerCase()))
      .map(name => draft.tags.idOf(name)),
    // A quote that the reader moved to another book can't take this one's characters.
    characterIds: from.characters
      ?.filter(
        ({ name }) =>
          quote.bookId === book?.id &&
          memory.learn(quote.id, 'character', name),
      )
      .map(character => draft.characters.idOf(character, book)),
  };
  for (const field of ['tagIds', 'characterIds'] as const) {
    if (offered[field]?.some(id => !quote[field].includes(id))) {
      added[field] = unique([...quote[field], ...offered[field]]);
    }
  }
  return added;
}

/** A highlight that was extended on the e-reader grows here too, unless the reader has edited it. */
function extension(
  quote: Quote,
  from: FileQuote,
  memory: Memory,
): Partial<Quote> {
  if (!from.earlierTexts || !memory.learn(quote.id, 'text', from.text)) {
    return {};
  }
  if (quote.text === from.text || !from.earlierTexts.includes(quote.text)) {
    return {};
  }
  const wasGuessed = quote.kind === guessKind(quote.text);
  return {
    text: from.text,
    kind: wasGuessed ? guessKind(from.text) : quote.kind,
    location: from.location,
  };
}

/** The fields of a quote that the file changes. */
export const news = (
  quote: Quote,
  from: FileQuote,
  target: Target,
): Partial<Quote> =>
  Object.assign(
    extension(quote, from, target.memory),
    additions(quote, from, target),
  );

export function newQuote(
  from: FileQuote,
  rowsAfter: number,
  target: Target,
): Quote {
  const { draft, book } = target;
  const quote: Quote = {
    id: draft.context.newId(),
    text: from.text,
    bookId: book?.id,
    kind: from.kind ?? guessKind(from.text),
    location: from.location,
    tagIds: [],
    characterIds: [],
    favorite: false,
    createdAt: draft.createdAt(from.date, rowsAfter),
    updatedAt: draft.context.now,
  };
  return Object.assign(quote, news(quote, from, target));
}
