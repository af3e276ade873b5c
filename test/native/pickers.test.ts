import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { readdirSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { launchImageLibrary } from 'react-native-image-picker';
import { phoneFilePicker } from '../../src/services/native/filePicker';
import { phonePhotoPicker } from '../../src/services/native/photoPicker';
import * as fs from './models/fs';

jest.mock('@dr.pogodin/react-native-fs', () => require('./models/fs'));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: { allFiles: '*/*' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));

beforeEach(() => fs.wipe());
afterAll(() => fs.discard());

describe('the file picker', () => {
  beforeEach(() => {
    // A provider may give any name, and no size.
    pick.mockResolvedValue([
      { uri: 'content://1', name: '../My Clippings.txt', size: null },
    ]);
    keepLocalCopy.mockImplementation(async ({ files: [{ fileName }] }) => {
      const folder = `${fs.CachesDirectoryPath}/4F2A`;
      await fs.mkdir(folder);
      await fs.writeFile(`${folder}/${fileName}`, 'All is well');
      return [
        {
          status: 'success',
          localUri: pathToFileURL(`${folder}/${fileName}`).href,
        },
      ];
    });
  });

  test('hands over a private copy of a file of any type', async () => {
    const file = await phoneFilePicker.pick();
    expect(pick).toHaveBeenCalledWith({ type: ['*/*'] });
    expect(file).toMatchObject({ name: '../My Clippings.txt', size: 11 });
    expect(atob(await file.read())).toBe('All is well');
    expect(atob(await file.read({ start: 7, length: 99 }))).toBe('well');
    await file.discard();
    expect(readdirSync(fs.CachesDirectoryPath)).toEqual([]);
  });

  test('gives nothing when the reader cancels', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await phoneFilePicker.pick()).toBeUndefined();
  });

  test('rejects when the copy fails, though the library resolves', async () => {
    keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'Not downloaded' },
    ]);
    await expect(phoneFilePicker.pick()).rejects.toThrow('Not downloaded');
  });
});

describe('the photo picker', () => {
  test.each([
    ['image/heic', '\xff\xd8\xff\xe0', 'jpg'],
    ['image/png', '\x89PNG\r\n\x1a\n\0', 'png'],
  ])(
    'names an %s by its bytes and leaves no copy',
    async (type, bytes, extension) => {
      const path = `${fs.CachesDirectoryPath}/photo`;
      await fs.writeFile(path, bytes);
      launchImageLibrary.mockImplementation(async ({ includeBase64 }) => ({
        assets: [
          {
            type,
            uri: pathToFileURL(path).href,
            base64: includeBase64 && btoa(bytes),
          },
        ],
      }));
      expect(await phonePhotoPicker.pick()).toEqual({
        content: btoa(bytes),
        extension,
      });
      expect(readdirSync(fs.CachesDirectoryPath)).toEqual([]);
    },
  );

  test('gives nothing when the reader cancels', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });
    expect(await phonePhotoPicker.pick()).toBeUndefined();
  });

  test('rejects on an error, though the library resolves', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'others' });
    await expect(phonePhotoPicker.pick()).rejects.toThrow('others');
  });
});
