import { crc32 } from 'node:zlib';
import { Resvg } from '@resvg/resvg-js';
import fc from 'fast-check';
import { decode } from 'jpeg-js';
import { drawCover } from '../../dev/catalogue/drawCover';
import { withoutMetadata } from '../../src/services/covers/photoMetadata';
import { startShelf } from './shelf';

const PLACE = 'GPS 40.4168N 3.7038W';
const hex = text => Buffer.from(text.replaceAll(' ', ''), 'hex');
const join = (...parts) => Buffer.concat(parts.map(part => Buffer.from(part)));
const number = (value, size) => hex(value.toString(16).padStart(size * 2, '0'));
const segment = (marker, body) =>
  join(hex(marker), number(body.length + 2, 2), body);
const chunk = (type, body) =>
  join(number(body.length, 4), type, body, number(crc32(join(type, body)), 4));

// Little-endian, with orientation 6 (a quarter turn) and a pointer to the position.
const EXIF = join(
  hex('49492a00 08000000 0200 1201 0300 01000000 06000000'),
  hex('2588 0400 01000000 26000000 00000000'),
  PLACE,
);
const QUARTER_TURN = hex(
  '4d4d002a 00000008 0001 0112 0003 00000001 00060000 00000000',
);

const plainJpeg = drawCover({ title: 'Emma', artwork: ['sprig', 'rose'] }, 60);
const jpeg = join(
  plainJpeg.subarray(0, 2),
  segment('ffe1', join('Exif\0\0', EXIF, plainJpeg)),
  segment('ffe1', `http://ns.adobe.com/xap/1.0/\0${PLACE}`),
  segment('ffed', `Photoshop 3.0\0${PLACE}`),
  plainJpeg.subarray(2, -2),
  segment('fffe', PLACE),
  hex('ffd9 ffd8'),
  segment('ffe1', join('Exif\0\0', EXIF)),
  hex('ffd9'),
);
const plainPng = new Resvg(
  '<svg xmlns="http://www.w3.org/2000/svg" width="4" height="6"/>',
)
  .render()
  .asPng();
const pngWith = (...chunks) =>
  join(plainPng.subarray(0, 33), ...chunks, plainPng.subarray(33));
const png = pngWith(chunk('eXIf', EXIF), chunk('tEXt', `Comment\0${PLACE}`));

async function pick(bytes) {
  const photo = bytes && {
    content: bytes.toString('base64'),
    extension: 'jpg',
  };
  const { covers, documents } = await startShelf({ photo });
  const { status, coverLocalPath: path } = await covers.pickPhoto();
  return {
    status,
    path,
    saved: path && Buffer.from(await documents.read(path), 'base64'),
  };
}

test('a JPEG loses its position, and keeps its pixels and which way is up', async () => {
  const { saved } = await pick(jpeg);
  expect(saved.includes(PLACE)).toBe(false);
  expect(saved.indexOf(segment('ffe1', join('Exif\0\0', QUARTER_TURN)))).toBe(
    2,
  );
  expect(decode(saved).data.equals(decode(plainJpeg).data)).toBe(true);
});

test('so does a PNG, whatever the picker calls it', async () => {
  const { path, saved } = await pick(png);
  expect(path).toMatch(/\.png$/);
  expect(saved).toEqual(pngWith(chunk('eXIf', QUARTER_TURN)));
});

test('a photo that can’t be cleaned is not kept', async () => {
  expect(await pick(join('\0\0\0\x18ftypheic', PLACE))).toEqual({
    status: 'unreadable',
  });
  expect(await pick(plainJpeg.subarray(0, 900))).toEqual({
    status: 'unreadable',
  });
  expect(await pick(undefined)).toEqual({ status: 'cancelled' });
});

test('a damaged photo never throws or hangs', () => {
  const damage = fc.array(fc.tuple(fc.nat(150), fc.nat(255)));
  const property = fc.property(
    fc.constantFrom(jpeg, png),
    damage,
    (photo, edits) => {
      const bytes = Buffer.from(photo);
      edits.forEach(([at, value]) => (bytes[at] = value));
      expect(() => withoutMetadata(bytes.toString('base64'))).not.toThrow();
    },
  );
  fc.assert(property, { seed: 3, numRuns: 300 });
});
