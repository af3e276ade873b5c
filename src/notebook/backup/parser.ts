import type { ByteRange } from '../../types/files';
import type { Id } from '../../types/model';
import { Refusal } from '../../utils/refusal';
import type { Work } from '../../utils/work';
import {
  BACKUP_LIMITS,
  BACKUP_VERSION,
  inMegabytes,
  SECTIONS,
  type Backup,
  type BackupRows,
  type Section,
} from './backup';
import { checkIds } from './checkIds';
import { readCover } from './covers';
import {
  BadField,
  instant,
  isRecord,
  optional,
  record,
  withDefault,
} from './fieldReaders';
import {
  createJsonSplitter,
  parseBytes,
  type Bytes,
  type Item,
} from './jsonSplitter';
import { readSettings, ROW_READERS } from './rowReaders';

export interface ParsedBackup extends Backup {
  /** Where each book's cover lies in the file. The images are too large to hold. */
  coverRanges: Map<Id, ByteRange>;
}

const readHeading = record<Omit<Backup, 'rows'>>({
  exportedAt: optional(instant),
  settings: withDefault(readSettings, {}),
});

/** Spaces take the place of a byte order mark, so that positions in the file hold. */
function checkedOpening(part: Bytes): Bytes {
  if (/^(\xff\xfe\{|\xfe\xff.\{)/.test(part)) {
    throw new Refusal('backup.errors.encoding');
  }
  const bytes = part.replace(/^\xef\xbb\xbf/, '   ');
  if (!/^\s*\{/.test(bytes)) {
    throw new Refusal('backup.errors.notABackup');
  }
  return bytes;
}

function checkedHeading(outline: unknown) {
  const file = isRecord(outline) ? outline : {};
  if (typeof file.version === 'number' && file.version > BACKUP_VERSION) {
    throw new Refusal('backup.errors.newerVersion');
  }
  if (
    file.version !== BACKUP_VERSION ||
    !('books' in file && 'quotes' in file)
  ) {
    throw new Refusal('backup.errors.notABackup');
  }
  const noList = [...SECTIONS, 'covers'].find(
    key => !Array.isArray(file[key] ?? []),
  );
  if (noList) {
    throw new Refusal('backup.errors.badPart', { field: noList });
  }
  try {
    return readHeading(file);
  } catch (error) {
    throw error instanceof BadField
      ? new Refusal('backup.errors.badPart', { field: error.field! })
      : error;
  }
}

/** Reads a backup part by part. Both steps throw a `Refusal` that names what is wrong. */
export function createBackupParser() {
  const rows = new Map<string, unknown[]>(SECTIONS.map(name => [name, []]));
  const coverRanges = new Map<Id, ByteRange>();
  let started = false;
  let textBytes = 0;
  /** Told only at the end: the version, which would explain it, may come last. */
  let badRow: Refusal | undefined;

  function take({ section, bytes, start }: Item) {
    if (section === 'covers') {
      const { bookId } = readCover(parseBytes(bytes));
      coverRanges.set(bookId, { start, length: bytes.length });
    } else {
      rows
        .get(section)
        ?.push(ROW_READERS[section as Section](parseBytes(bytes)));
    }
  }

  const splitter = createJsonSplitter(item => {
    const { section, bytes } = item;
    textBytes += section === 'covers' ? 0 : bytes.length;
    if (textBytes > BACKUP_LIMITS.text) {
      const limit = inMegabytes(BACKUP_LIMITS.text);
      throw new Refusal('backup.errors.tooMuchText', { limit });
    }
    try {
      if (!badRow) {
        take(item);
      }
    } catch (error) {
      if (!(error instanceof BadField)) {
        throw error;
      }
      badRow = new Refusal('backup.errors.badField', {
        section,
        position: (rows.get(section)?.length ?? coverRanges.size) + 1,
        field: error.field ?? 'id',
      });
    }
  });

  return {
    push(part: Bytes) {
      splitter.push(started ? part : checkedOpening(part));
      started = true;
    },
    *finish(): Work<ParsedBackup> {
      const heading = checkedHeading(started && splitter.end());
      if (badRow) {
        throw badRow;
      }
      const read = Object.fromEntries(rows) as unknown as BackupRows;
      yield* checkIds(read);
      return { ...heading, rows: read, coverRanges };
    },
  };
}
