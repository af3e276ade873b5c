import { bstr as crc32 } from 'crc-32';
import type { Base64, Photo } from '../../types/files';

/** One character a byte, as `atob` gives them: cutting and searching these is native work. */
type Bytes = string;

const JPEG_START = '\xff\xd8';
const JPEG_SCAN = '\xff\xda';
const JPEG_END = '\xff\xd9';
const JPEG_EXIF = '\xff\xe1';
const JPEG_METADATA = /^\xff[\xe0-\xef\xfe]/;
/** Inside a scan, FF is followed by a zero or a restart number. */
const JPEG_NEXT_SEGMENT = /\xff[\xc0-\xcf\xd8-\xfe]/;
const JPEG_COLOR_LABELS = ['JFIF\0', 'ICC_PROFILE\0', 'Adobe'];
const EXIF_LABEL = 'Exif\0\0';
const ORIENTATION_TAG = 0x0112;
const PNG_START = '\x89PNG\r\n\x1a\n';
const PNG_PICTURE_CHUNKS = /IHDR|PLTE|IDAT|IEND|tRNS|gAMA|cHRM|sRGB|iCCP|cICP/;

/**
 * Keeps only the pixels, their colours and which way is up, since a cover can
 * end up on a shared page. Undefined for anything but a whole JPEG or PNG.
 */
export function withoutMetadata(content: Base64): Photo | undefined {
  const bytes = atob(content);
  const isPng = bytes.startsWith(PNG_START);
  const clean = isPng ? cleanPng(bytes) : cleanJpeg(bytes);
  return clean
    ? { content: btoa(clean), extension: isPng ? 'png' : 'jpg' }
    : undefined;
}

/** Stops at the picture's end: cameras append previews and clips with metadata of their own. */
function cleanJpeg(bytes: Bytes): Bytes | undefined {
  if (!bytes.startsWith(JPEG_START)) {
    return undefined;
  }
  const finder = new RegExp(JPEG_NEXT_SEGMENT, 'g');
  const nextSegment = (from: number) => {
    finder.lastIndex = from;
    return finder.exec(bytes)?.index ?? bytes.length;
  };

  let clean = JPEG_START;
  for (let at = nextSegment(2); at < bytes.length; ) {
    if (bytes.startsWith(JPEG_END, at)) {
      return clean + JPEG_END;
    }
    const end = at + 2 + toNumber(bytes.slice(at + 2, at + 4));
    const next = nextSegment(end);
    clean += bytes.startsWith(JPEG_SCAN, at)
      ? bytes.slice(at, next)
      : cleanSegment(bytes.slice(at, end));
    at = next;
  }
  return undefined;
}

function cleanSegment(segment: Bytes): Bytes {
  if (!JPEG_METADATA.test(segment)) {
    return segment;
  }
  const body = segment.slice(4);
  if (body.startsWith(EXIF_LABEL)) {
    const exif = EXIF_LABEL + onlyOrientation(body.slice(EXIF_LABEL.length));
    return JPEG_EXIF + toBytes(exif.length + 2, 2) + exif;
  }
  return JPEG_COLOR_LABELS.some(label => body.startsWith(label)) ? segment : '';
}

function cleanPng(bytes: Bytes): Bytes | undefined {
  let clean = PNG_START;
  for (let at = PNG_START.length; at < bytes.length; ) {
    const type = bytes.slice(at + 4, at + 8);
    const end = at + 12 + toNumber(bytes.slice(at, at + 4));
    if (PNG_PICTURE_CHUNKS.test(type)) {
      clean += bytes.slice(at, end);
    } else if (type === 'eXIf') {
      const exif = onlyOrientation(bytes.slice(at + 8, end - 4));
      const checksum = toBytes(crc32(type + exif), 4);
      clean += toBytes(exif.length, 4) + type + exif + checksum;
    }
    if (type === 'IEND' && end <= bytes.length) {
      return clean;
    }
    at = end;
  }
  return undefined;
}

/** An Exif block with a single field. Phones store pixels sideways and rely on it. */
function onlyOrientation(exif: Bytes): Bytes {
  const read = (at: number, size: number) =>
    toNumber(exif.slice(at, at + size), exif.startsWith('II'));
  const directory = read(4, 4);
  const end = Math.min(exif.length, directory + 2 + read(directory, 2) * 12);
  let orientation = 1;
  for (let field = directory + 2; field < end; field += 12) {
    if (read(field, 2) === ORIENTATION_TAG) {
      orientation = read(field + 8, 2);
    }
  }
  const header = [0x4d4d, 42, 0, 8];
  const oneShortField = [1, ORIENTATION_TAG, 3, 0, 1, orientation, 0];
  const noNextDirectory = [0, 0];
  return [...header, ...oneShortField, ...noNextDirectory]
    .map(word => toBytes(word, 2))
    .join('');
}

function toNumber(bytes: Bytes, littleEndian = false): number {
  const digits = Array.from(bytes, byte => byte.charCodeAt(0));
  return (littleEndian ? digits.reverse() : digits).reduce(
    (value, digit) => value * 256 + digit,
    0,
  );
}

function toBytes(value: number, size: 2 | 4): Bytes {
  const bytes = new Uint8Array(4);
  new DataView(bytes.buffer).setInt32(0, value);
  return String.fromCharCode(...bytes.slice(-size));
}
