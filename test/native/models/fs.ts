// @dr.pogodin/react-native-fs on a temporary folder, with the quirks of its native code.
import { Buffer } from 'node:buffer';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { Platform } from './reactNative';

const home = fs.mkdtempSync(`${tmpdir()}/a phone-`);
export const DocumentDirectoryPath = `${home}/Documents`;
export const CachesDirectoryPath = `${home}/Caches`;

export const disk = { full: false, locked: false, outOfBackups: new Set() };
export const stopDownload = jest.fn();

export function wipe() {
  discard();
  fs.mkdirSync(DocumentDirectoryPath, { recursive: true });
  fs.mkdirSync(CachesDirectoryPath);
  Object.assign(disk, { full: false, locked: false, outOfBackups: new Set() });
}

export function discard() {
  fs.rmSync(home, { recursive: true, force: true });
}

const onIos = () => Platform.OS === 'ios';
const plain = path => path.replace(/^file:\/\//, '');

function put(path, content, encoding, flag) {
  if (disk.full && onIos()) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
  fs.writeFileSync(path, Buffer.from(disk.full ? '' : content, encoding), {
    flag,
  });
  if (disk.full) {
    throw new Error('write failed: ENOSPC (No space left on device)');
  }
}

export const writeFile = async (path, content, encoding) =>
  put(path, content, encoding, 'w');
export const appendFile = async (path, content, encoding) =>
  put(path, content, encoding, 'a');
export const exists = async path => fs.existsSync(plain(path));
export const stat = async path => fs.statSync(path);
export const unlink = async path => fs.rmSync(plain(path), { recursive: true });

// Android counts the blocks that only the system may use as free.
export const getFSInfo = async () => ({
  freeSpace: disk.full && onIos() ? 4096 : 2 ** 30,
});

export const readDir = async folder =>
  fs.readdirSync(folder).map(name => ({
    name,
    path: `${folder}/${name}`,
    size: fs.statSync(`${folder}/${name}`).size,
  }));

export async function mkdir(path, options) {
  fs.mkdirSync(path, { recursive: true });
  if (options?.NSURLIsExcludedFromBackupKey) {
    disk.outOfBackups.add(path);
  }
}

export async function readFile(path, encoding = 'utf8') {
  const content = fs.readFileSync(path, encoding);
  return disk.locked && onIos() ? undefined : content;
}

export async function read(path, length, position, encoding) {
  const bytes = fs.readFileSync(path);
  if (!onIos() && length > 0 && position >= bytes.length) {
    throw new Error('Encoding -1 bytes');
  }
  const end = onIos() && length === 0 ? undefined : position + length;
  return bytes.toString(encoding, position, end);
}

export async function moveFile(from, to) {
  if (onIos() && fs.existsSync(to)) {
    throw new Error('An item with the same name already exists.');
  }
  fs.renameSync(from, to);
}

async function fetchInto(fromUrl, toFile) {
  const response = await fetch(fromUrl);
  if (response.ok && !onIos()) {
    fs.writeFileSync(toFile, 'the first bytes');
  }
  const bytes = Buffer.from(await response.arrayBuffer());
  if (response.ok) {
    fs.writeFileSync(toFile, bytes);
  }
  return { statusCode: response.status };
}

export const downloadFile = jest.fn(({ fromUrl, toFile }) => ({
  jobId: 1,
  promise: fetchInto(fromUrl, toFile),
}));
