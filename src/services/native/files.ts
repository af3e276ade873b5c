import * as fs from '@dr.pogodin/react-native-fs';
import { v4 as newId } from 'uuid';
import {
  DiskFullError,
  type Base64,
  type ByteRange,
  type FileSystem,
} from '../../types/files';
import { createQueue } from '../../utils/queue';

const DOWNLOAD_TIMEOUT_MS = 20000;
/** A phone refuses writes a little before its last byte is used. */
const RESERVED_BYTES = 16 * 2 ** 20;

/** iOS reports every failed write as a missing file, so the free space has to tell. */
async function explain(error: Error, bytesNeeded: number): Promise<never> {
  const disk = await fs.getFSInfo().catch(() => undefined);
  const full = disk && disk.freeSpace < bytesNeeded + RESERVED_BYTES;
  throw full || /ENOSPC/.test(error.message)
    ? new DiskFullError(error.message)
    : error;
}

async function readWhole(file: string): Promise<Base64> {
  const content: unknown = await fs.readFile(file, 'base64');
  // iOS resolves with nothing for a file that exists but can't be opened.
  if (typeof content !== 'string') {
    throw new Error(`Could not read ${file}`);
  }
  return content;
}

async function readRange(file: string, { start, length }: ByteRange) {
  // iOS takes a length of 0 for "all", and Android mishandles a read past the end.
  const available = Math.min(length, (await fs.stat(file)).size - start);
  return available > 0 ? fs.read(file, available, start, 'base64') : '';
}

async function move(from: string, to: string) {
  // Android would replace the target.
  if (await fs.exists(to)) {
    throw new Error(`${to} exists`);
  }
  await fs.moveFile(from, to);
}

export async function removeIfPresent(path: string) {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

/** Goes by way of the caches, since a download that is given up may still write later. */
async function download(fromUrl: string, file: string) {
  const toFile = `${fs.CachesDirectoryPath}/download-${newId()}`;
  const { jobId, promise } = fs.downloadFile({ fromUrl, toFile });
  let timer: ReturnType<typeof setTimeout> | undefined;
  // The library's own timeouts can leave its promise pending for good.
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(() => {
      reject(new Error('The download took too long'));
      fs.stopDownload(jobId);
    }, DOWNLOAD_TIMEOUT_MS);
  });
  try {
    const { statusCode } = await Promise.race([promise, timeout]);
    if (statusCode !== 200) {
      throw new Error(`The download answered ${statusCode}`);
    }
    await removeIfPresent(file);
    await fs.moveFile(toFile, file);
  } finally {
    clearTimeout(timer);
    await removeIfPresent(toFile);
  }
}

/** The files under `root`, a folder that exists. */
export function createPhoneFiles(root: string): FileSystem {
  const at = (path: string) => `${root}/${path}`;
  const inTurn = createQueue();
  let keptOutOfICloud = false;

  async function writing(job: () => Promise<void>, content: Base64 = '') {
    try {
      if (!keptOutOfICloud) {
        await fs.mkdir(root, { NSURLIsExcludedFromBackupKey: true });
        keptOutOfICloud = true;
      }
      await job();
    } catch (error) {
      await explain(error as Error, content.length);
    }
  }

  const writeInTurn: typeof writing = (job, content) =>
    inTurn(() => writing(job, content));

  return {
    makeFolder: path => writeInTurn(() => fs.mkdir(at(path))),
    async list(folder) {
      const entries = await inTurn(() => fs.readDir(at(folder)));
      return entries.map(({ name, size }) => ({ name, size }));
    },
    read: (path, range) =>
      inTurn(() => (range ? readRange(at(path), range) : readWhole(at(path)))),
    write: (path, content) =>
      writeInTurn(() => fs.writeFile(at(path), content, 'base64'), content),
    append: (path, content) =>
      writeInTurn(() => fs.appendFile(at(path), content, 'base64'), content),
    move: (from, to) => writeInTurn(() => move(at(from), at(to))),
    remove: path => inTurn(() => removeIfPresent(at(path))),
    download: (url, path) => writing(() => download(url, at(path))),
    uri: path =>
      `file://${at(path).split('/').map(encodeURIComponent).join('/')}`,
  };
}
