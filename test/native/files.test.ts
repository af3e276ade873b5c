import fc from 'fast-check';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { createMemoryFiles } from '../../dev/standIns/memoryFiles';
import { createPhoneFiles } from '../../src/services/native/files';
import { DiskFullError } from '../../src/types/files';
import * as model from './models/fs';
import { PHONES, Platform } from './models/reactNative';

jest.mock('@dr.pogodin/react-native-fs', () => require('./models/fs'));

function open(where) {
  if (where === 'the stand-in') {
    return createMemoryFiles();
  }
  Platform.OS = where;
  model.wipe();
  return {
    ...createPhoneFiles(model.DocumentDirectoryPath),
    setDiskFull: full => (model.disk.full = full),
  };
}

const server = createServer(({ url }, response) => {
  if (url === '/cut') {
    response.writeHead(200, { 'content-length': 100 });
    response.write('a start', () => response.destroy());
  } else {
    const status = { '/cover': 200, '/moved': 302 }[url] ?? 404;
    response.writeHead(status, { location: '/cover' }).end('a picture');
  }
});
const address = path => `http://127.0.0.1:${server.address().port}${path}`;

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterEach(() => jest.useRealTimers());
afterAll(() => {
  server.close().closeAllConnections();
  model.discard();
});

describe.each(['the stand-in', ...PHONES])('files on %s', where => {
  let files;
  const textOf = async (path, range?) => atob(await files.read(path, range));
  beforeEach(() => {
    files = open(where);
  });

  test('keep every byte value, written and appended', async () => {
    const bytes = String.fromCharCode(...Array(256).keys());
    await files.makeFolder('a/b');
    await files.write('a/b/file', btoa(bytes));
    await files.append('a/b/file', btoa(bytes));
    await files.makeFolder('a/b');
    expect(await textOf('a/b/file')).toBe(bytes + bytes);
    expect(await files.list('a/b')).toEqual([{ name: 'file', size: 512 }]);
  });

  test.each([
    [1, 3, 'uot'],
    [3, 99, 'te'],
    [5, 3, ''],
    [9, 3, ''],
    [1, 0, ''],
  ])('read from %i for %i bytes', async (start, length, text) => {
    await files.write('file', btoa('quote'));
    expect(await textOf('file', { start, length })).toBe(text);
  });

  test('reject what is missing, except to remove it', async () => {
    await expect(files.list('none')).rejects.toThrow();
    await expect(files.read('none')).rejects.toThrow();
    await expect(files.move('none', 'other')).rejects.toThrow();
    await expect(files.write('none/file', '')).rejects.not.toBeInstanceOf(
      DiskFullError,
    );
    await expect(files.remove('none/file')).resolves.toBeUndefined();
  });

  test('never move onto a file, even when two moves race', async () => {
    await files.write('first', btoa('1'));
    await files.write('second', btoa('2'));
    const moves = await Promise.allSettled([
      files.move('first', 'target'),
      files.move('second', 'target'),
    ]);
    expect(moves.map(move => move.status)).toEqual(['fulfilled', 'rejected']);
    expect([await textOf('target'), await textOf('second')]).toEqual([
      '1',
      '2',
    ]);
  });

  test('name a full disk, and still read and remove on it', async () => {
    await files.write('kept', btoa('kept'));
    files.setDiskFull(true);
    await expect(files.write('new', btoa('x'))).rejects.toThrow(DiskFullError);
    await expect(files.append('kept', btoa('x'))).rejects.toThrow(
      DiskFullError,
    );
    expect(await textOf('kept')).toBe('kept');
    await files.remove('kept');
    await expect(files.read('kept')).rejects.toThrow();
  });

  test('download through a redirect', async () => {
    await files.download(address('/moved'), 'cover.jpg');
    expect(await textOf('cover.jpg')).toBe('a picture');
  });

  test.each(['/missing', '/cut'])(
    'leave no file of a download that is %s',
    async path => {
      await expect(
        files.download(address(path), 'cover.jpg'),
      ).rejects.toThrow();
      expect(await files.list('')).toEqual([]);
    },
  );
});

test.each(PHONES)('the stand-in answers any calls as %s does', phone => {
  const folder = fc.constantFrom('a', 'a/b');
  const file = fc.constantFrom('x', 'y', 'a/x', 'a/b/x');
  const content = fc.string({ maxLength: 6 }).map(btoa);
  const range = fc.record({ start: fc.nat(8), length: fc.nat(8) });
  const call = (name, ...args) => fc.tuple(fc.constant(name), ...args);
  const anyCall = fc.oneof(
    call('makeFolder', folder),
    call('list', fc.oneof(folder, fc.constant(''))),
    call('write', file, content),
    call('append', file, content),
    call('read', file, fc.option(range, { nil: undefined })),
    call('move', file, file),
    call('remove', fc.oneof(file, folder)),
  );

  async function answers(files, calls) {
    const results = await Promise.allSettled(
      calls.map(([name, ...args]) => files[name](...args)),
    );
    return results.map(({ status, value }) =>
      Array.isArray(value)
        ? value.map(({ name }) => name).sort()
        : value ?? status,
    );
  }

  return fc.assert(
    fc.asyncProperty(fc.array(anyCall, { minLength: 30 }), async calls => {
      expect(await answers(open('the stand-in'), calls)).toEqual(
        await answers(open(phone), calls),
      );
    }),
    { seed: 11, numRuns: 40 },
  );
});

describe('only on a phone', () => {
  test('the folder is out of iCloud from its first write', async () => {
    await open('ios').write('file', '');
    expect(model.disk.outOfBackups).toContain(model.DocumentDirectoryPath);
  });

  test('a file that iOS cannot open is not taken for an empty one', async () => {
    const files = open('ios');
    await files.write('file', btoa('quote'));
    model.disk.locked = true;
    await expect(files.read('file')).rejects.toThrow('Could not read');
  });

  test("a file's address opens it, whatever its name", async () => {
    const files = open('ios');
    await files.write('Citações #1 100%?.md', btoa('quote'));
    const path = fileURLToPath(files.uri('Citações #1 100%?.md'));
    expect(readFileSync(path, 'utf8')).toBe('quote');
  });

  test('a download that hangs is stopped', async () => {
    jest.useFakeTimers();
    model.downloadFile.mockImplementationOnce(({ toFile }) => ({
      jobId: 7,
      promise: model
        .writeFile(toFile, 'a start')
        .then(() => new Promise(() => {})),
    }));
    const failure = open('android')
      .download(address('/cover'), 'cover.jpg')
      .catch(error => error);
    await jest.advanceTimersByTimeAsync(60000);
    expect((await failure).message).toMatch('too long');
    expect(model.stopDownload).toHaveBeenCalledWith(7);
    expect(readdirSync(model.CachesDirectoryPath)).toEqual([]);
  });
});
