import { translator } from '../../i18n';
import type { Language } from '../../types/model';
import { Refusal } from '../../utils/refusal';
import { quotesOfBook } from '../lookups';
import type { Notebook } from '../notebook';
import { csvWriter } from './csv';
import { markdownWriter } from './markdown';
import { select, type ExportScope } from './selection';

export type { ExportScope } from './selection';

const FILE_TYPES = {
  markdown: { extension: 'md', mimeType: 'text/markdown' },
  csv: { extension: 'csv', mimeType: 'text/csv' },
};
export type ExportFormat = keyof typeof FILE_TYPES;

export interface ExportRequest {
  scope: ExportScope;
  format: ExportFormat;
  language: Language;
  delimiter: ',' | ';';
}

export interface ExportFile {
  name: string;
  mimeType: string;
  /** The text, made as it is asked for, in about `pieceCount` pieces. */
  pieces: Iterable<string>;
  pieceCount: number;
}

const LONGEST_NAME = 50;

/** Letters and digits only, which every file system and share target accepts. */
const fileName = (name = '') =>
  Array.from(name.replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ').trim())
    .slice(0, LONGEST_NAME)
    .join('')
    .trim();

export function exportFile(
  notebook: Notebook,
  { scope, format, language, delimiter }: ExportRequest,
): ExportFile {
  const t = translator(language);
  const { name = t('exporting.everything'), books } = select(
    notebook,
    scope,
    language,
  );
  if (books.length === 0) {
    throw new Refusal('exporting.errors.nothing');
  }
  const writer =
    format === 'csv'
      ? csvWriter(notebook, t, delimiter)
      : markdownWriter(notebook, t, scope.of === 'book' ? undefined : name);

  function* pieces() {
    yield writer.opening;
    for (const book of books) {
      yield* writer.book(book);
    }
  }

  const { extension, mimeType } = FILE_TYPES[format];
  return {
    name: `${fileName(name) || t('common.appName')}.${extension}`,
    mimeType,
    pieces: pieces(),
    pieceCount: books.reduce(
      (count, book) => count + 1 + quotesOfBook(notebook, book?.id).length,
      1,
    ),
  };
}
