import {
  CHARACTER_ROLES,
  LANGUAGES,
  QUOTE_KINDS,
  type Book,
  type BookList,
  type Character,
  type ImportRecord,
  type Quote,
  type Tag,
} from '../../types/model';
import { BOOK_ORDERS, THEME_CHOICES } from '../../types/settings';
import {
  LINK_SCOPES,
  type BackupLink,
  type StopGuard,
} from '../../types/shareLink';
import { MAX_RATING } from '../books';
import type { BackupRows, BackupSettings, Section } from './backup';
import {
  day,
  flag,
  id,
  instant,
  listOf,
  matching,
  numberWhere,
  oneOf,
  optional,
  record,
  string,
  text,
  textOrNone,
  withDefault,
  type Reader,
} from './fieldReaders';

const ids = withDefault(listOf(id), []);
const offUnlessSet = withDefault(flag, false);
const amount = numberWhere(value => value >= 0);
const wholeUpTo = (most: number) =>
  numberWhere(value => Number.isInteger(value) && value >= 0 && value <= most);

/** Any other address could point at a file on this phone. */
const webAddress: Reader<string | undefined> = value =>
  /^https?:\/\//i.test(string(value)) ? string(value) : undefined;

export const ROW_READERS: {
  [Name in Section]: Reader<BackupRows[Name][number]>;
} = {
  books: record<Omit<Book, 'coverLocalPath'>>({
    id,
    title: text('bookTitle'),
    author: textOrNone('author'),
    seriesName: textOrNone('seriesName'),
    seriesNumber: optional(amount),
    genre: textOrNone('genre'),
    review: textOrNone('review'),
    rating: optional(wholeUpTo(MAX_RATING)),
    synopsis: textOrNone('synopsis'),
    coverUrl: optional(webAddress),
    externalId: optional(string),
    skipDaily: optional(flag),
    createdAt: instant,
    updatedAt: instant,
  }),
  quotes: record<Quote>({
    id,
    text: text('quoteText'),
    bookId: optional(id),
    kind: oneOf(QUOTE_KINDS),
    page: textOrNone('page'),
    location: optional(amount),
    comment: textOrNone('comment'),
    tagIds: ids,
    characterIds: ids,
    favorite: offUnlessSet,
    neverShare: optional(flag),
    skipDaily: optional(flag),
    lastShownAt: optional(instant),
    createdAt: instant,
    updatedAt: instant,
  }),
  characters: record<Character>({
    id,
    name: text('characterName'),
    otherNames: optional(listOf(text('characterName'))),
    role: oneOf(CHARACTER_ROLES),
    notes: textOrNone('characterNotes'),
    bookIds: ids,
    createdAt: instant,
    updatedAt: instant,
  }),
  tags: record<Tag>({ id, name: text('tagName') }),
  lists: record<BookList>({
    id,
    name: text('listName'),
    bookIds: ids,
    createdAt: instant,
  }),
  shareLinks: record<BackupLink>({
    id,
    recipientLabel: text('recipientLabel'),
    slug: optional(string),
    secret: optional(string),
    scope: oneOf(LINK_SCOPES),
    scopeIds: ids,
    showComments: offUnlessSet,
    showReviews: offUnlessSet,
    showCharacters: offUnlessSet,
    stopAt: optional(
      record<NonNullable<BackupLink['stopAt']>>({ bookId: id, page: amount }),
    ),
    stopGuard: optional(
      record<StopGuard>({
        titleKey: string,
        seriesKeys: listOf(string),
        volume: optional(amount),
        volumeIds: ids,
        laterIds: ids,
      }),
    ),
    favoritesOnly: optional(flag),
    tagIds: optional(listOf(id)),
    expiresOn: optional(day),
    revision: optional(wholeUpTo(Number.MAX_SAFE_INTEGER)),
    lastPublishedAt: optional(instant),
    createdAt: instant,
  }),
  imports: record<ImportRecord>({
    id: string,
    bookId: optional(id),
    quoteFingerprints: withDefault(listOf(string), []),
  }),
};

export const readSettings = record<BackupSettings>({
  theme: optional(oneOf(THEME_CHOICES)),
  language: optional(oneOf(LANGUAGES)),
  reminderOn: optional(flag),
  reminderTime: optional(matching(/^([01]\d|2[0-3]):[0-5]\d$/)),
  bookOrder: optional(oneOf(BOOK_ORDERS)),
  libraryName: textOrNone('libraryName'),
});
