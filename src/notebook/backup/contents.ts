import { asciiJson } from '../../utils/asciiJson';
import type { Notebook } from '../notebook';
import {
  BACKUP_VERSION,
  SECTIONS,
  type Backup,
  type BackupRows,
} from './backup';
import { ROW_READERS } from './rowReaders';

/** What a backup holds of a notebook. */
export function backupRowsOf(notebook: Notebook): BackupRows {
  return {
    books: notebook.books.all(),
    quotes: notebook.quotes.all(),
    characters: notebook.characters.all(),
    tags: notebook.tags.all(),
    lists: notebook.lists.all(),
    shareLinks: notebook.shareLinks
      .all()
      .filter(link => link.status !== 'deleting')
      .map(link => ({ ...ROW_READERS.shareLinks(link), status: link.status })),
    imports: notebook.imports.all(),
  };
}

/** A backup's JSON, one row to a piece. The object is left open, for the covers to follow. */
export function* textBeforeCovers({
  exportedAt,
  settings,
  rows,
}: Backup): Generator<string> {
  const portable = {
    ...rows,
    books: rows.books.map(book => ({ ...book, coverLocalPath: undefined })),
  };
  yield asciiJson({ version: BACKUP_VERSION, exportedAt, settings }).slice(
    0,
    -1,
  );
  for (const section of SECTIONS) {
    yield `,\n"${section}":[`;
    let separator = '\n';
    for (const row of portable[section]) {
      yield separator + asciiJson(row);
      separator = ',\n';
    }
    yield ']';
  }
}
