import type { Change } from '../../notebook/change';
import type { FileSystem } from '../../types/files';
import { asciiJson } from '../../utils/asciiJson';
import { createPace, type Pace } from '../../utils/pace';
import { throwIfCancelled, type WorkOptions } from '../../utils/work';
import {
  countEntries,
  createChangeBuilder,
  entriesOf,
  type Entry,
} from './entries';
import {
  createPartWriter,
  rangesOf,
  removeQuietly,
  type ReadableFile,
} from './fileParts';

export const FORMAT_VERSION = 1;
export const UNFINISHED = '.tmp';

const LAST_LINE = '"end"]';
const READ_BYTES = 512 * 1024;

/** A file's first line. It can be read without the rest. */
export interface Header {
  version: number;
  entries: number;
  /** The cover files that its books point at. */
  covers?: string[];
  /** Whatever the writer wants to know of the file later. */
  about?: unknown;
}

export interface ChangeFile {
  state: 'whole' | 'damaged' | 'newer';
  /** Of a damaged file, the lines that could still be read. */
  change: Change;
}

function coversOf({ books, trash }: Change): string[] | undefined {
  const paths = (trash?.put ?? [])
    .flatMap(entry => entry.book ?? [])
    .concat(books?.put ?? [])
    .flatMap(book => book.coverLocalPath ?? []);
  return paths.length > 0 ? paths : undefined;
}

/** All or nothing: the file gets its name only once it is whole. Resolves to its size. */
export async function writeChangeFile(
  files: FileSystem,
  path: string,
  change: Change,
  options: WorkOptions & Pick<Header, 'about'> = {},
): Promise<number> {
  const header: Header = {
    version: FORMAT_VERSION,
    entries: countEntries(change),
    covers: coversOf(change),
    about: options.about,
  };
  let written = 0;
  function* lines() {
    yield `[${asciiJson(header)},\n`;
    for (const entry of entriesOf(change)) {
      yield `${asciiJson(entry)},\n`;
      written++;
    }
    yield LAST_LINE;
  }

  const draft = path + UNFINISHED;
  const pace = createPace(options);
  const writer = createPartWriter(files, draft, () =>
    pace(written / header.entries),
  );
  try {
    await writer.write(lines());
    const size = await writer.close();
    throwIfCancelled(options.signal);
    await files.move(draft, path);
    return size;
  } catch (error) {
    await removeQuietly(files, draft);
    throw error;
  }
}

/** Parses lines that each end in ",\n". */
function parseTogether<Value>(lines: string): Value[] | undefined {
  try {
    return JSON.parse(`[${lines.slice(0, -2)}]`);
  } catch {
    return undefined;
  }
}

/** A line that is no JSON gives null. */
function parseEntries(lines: string): (Entry | null)[] {
  return (
    parseTogether<Entry>(lines) ??
    lines
      .split('\n')
      .map(line => parseTogether<Entry>(`${line}\n`)?.[0] ?? null)
  );
}

const parseHeader = (firstLine: string) =>
  parseTogether<Header | null>(firstLine.slice(1))?.[0] ?? undefined;

/** Undefined when the first line is damaged. */
export async function readHeader(
  file: ReadableFile,
): Promise<Header | undefined> {
  let text = '';
  for (const range of rangesOf(file.size)) {
    const part = atob(await file.read(range));
    text += part;
    if (part.includes('\n')) {
      break;
    }
  }
  return parseHeader(text.slice(0, text.indexOf('\n') + 1));
}

/** Rejects only when the bytes can't be read, or `pace` does. */
export async function readChangeFile(
  file: ReadableFile,
  pace?: Pace,
): Promise<ChangeFile> {
  const { add, change } = createChangeBuilder();
  let firstLine = '';
  let header: Header | undefined;
  let understood = 0;
  let rest = '';
  for (const range of rangesOf(file.size, READ_BYTES)) {
    const part = atob(await file.read(range));
    const linesEnd = part.lastIndexOf('\n') + 1;
    if (linesEnd === 0) {
      rest += part;
      continue;
    }
    let lines = rest + part.slice(0, linesEnd);
    rest = part.slice(linesEnd);
    if (!firstLine) {
      firstLine = lines.slice(0, lines.indexOf('\n') + 1);
      lines = lines.slice(firstLine.length);
      header = parseHeader(firstLine);
      if (header && header.version > FORMAT_VERSION) {
        return { state: 'newer', change: {} };
      }
    }
    understood += parseEntries(lines).filter(add).length;
    await pace?.((range.start + range.length) / file.size);
  }
  const whole =
    header?.version === FORMAT_VERSION &&
    header.entries === understood &&
    rest === LAST_LINE;
  return { state: whole ? 'whole' : 'damaged', change };
}
