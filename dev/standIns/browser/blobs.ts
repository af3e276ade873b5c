import type { Base64, ByteRange } from '../../../src/types/files';
import { runInSlices, type Work } from '../../../src/utils/work';

// Three bytes are four characters, so slices of these sizes convert on their own.
const SLICE_BYTES = 3 * 2 ** 18;
const SLICE_CHARACTERS = 4 * 2 ** 15;

function* decode(content: Base64): Work<Blob> {
  const slices: Blob[] = [];
  for (let at = 0; at < content.length; at += SLICE_CHARACTERS) {
    const characters = atob(content.slice(at, at + SLICE_CHARACTERS));
    const bytes = new Uint8Array(characters.length);
    for (let index = 0; index < bytes.length; index++) {
      bytes[index] = characters.charCodeAt(index);
    }
    slices.push(new Blob([bytes]));
    yield;
  }
  return new Blob(slices);
}

function encode(slice: Blob) {
  return new Promise<Base64>((resolve, reject) => {
    const reader = new FileReader();
    reader.onerror = () => reject(reader.error);
    reader.onload = () => {
      const address = String(reader.result);
      resolve(address.slice(address.indexOf(',') + 1));
    };
    reader.readAsDataURL(slice);
  });
}

export const toBlob = (content: Base64) => runInSlices(decode(content));

export async function readBlob(whole: Blob, range?: ByteRange) {
  const blob = whole.slice(range?.start, range && range.start + range.length);
  let content: Base64 = '';
  for (let at = 0; at < blob.size; at += SLICE_BYTES) {
    content += await encode(blob.slice(at, at + SLICE_BYTES));
  }
  return content;
}
