import type { BookInput } from '../../notebook/books';
import type { Book, Id } from '../../types/model';
import type { Message } from '../../utils/refusal';

export type BookFields = ReturnType<typeof bookFields>;

export const bookFields = (book: Partial<Book>) => ({
  title: book.title ?? '',
  author: book.author ?? '',
  seriesName: book.seriesName ?? '',
  seriesNumber: String(book.seriesNumber ?? ''),
  genre: book.genre ?? '',
  rating: book.rating ?? 0,
  review: book.review ?? '',
  synopsis: book.synopsis ?? '',
  coverUrl: book.coverUrl ?? '',
  coverLocalPath: book.coverLocalPath ?? '',
  externalId: book.externalId ?? '',
});

export const bookInput = (id: Id, fields: BookFields): BookInput => ({
  ...fields,
  id,
  seriesNumber: fields.seriesNumber.trim()
    ? Number(fields.seriesNumber.replace(',', '.'))
    : undefined,
  rating: fields.rating || undefined,
  coverUrl: fields.coverUrl || undefined,
  coverLocalPath: fields.coverLocalPath || undefined,
  externalId: fields.externalId || undefined,
});

/** A keypad in Spanish or Portuguese types a comma for the decimal point. */
export const seriesNumberProblem = (typed: string): Message | undefined =>
  /^(\d+([.,]\d+)?)?$/.test(typed.trim())
    ? undefined
    : { key: 'common.errors.badNumber' };
