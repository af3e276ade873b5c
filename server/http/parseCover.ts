import { disableTypes, imageSize, types } from 'image-size';
import { hashOfBytes } from '../../contract/hash';
import { invalid } from '../refusal';
import type { Cover } from '../store/covers';

const MEDIA_TYPES: Record<string, string> = {
  jpg: 'image/jpeg',
  png: 'image/png',
  webp: 'image/webp',
};

// Strangers' bytes never reach the readers of other formats.
disableTypes(types.filter(type => !MEDIA_TYPES[type]));

function mediaTypeOf(image: Buffer): string | undefined {
  try {
    const { type, width, height } = imageSize(image);
    return width > 0 && height > 0 ? MEDIA_TYPES[type!] : undefined;
  } catch {
    return undefined;
  }
}

/** The type comes from the bytes, whatever the request called them. */
export function parseCover(hash: string, image: Buffer): Cover {
  const mediaType = mediaTypeOf(image);
  if (!mediaType) {
    throw invalid('cover', 'must be a JPEG, PNG or WebP image');
  }
  if (hashOfBytes(image) !== hash) {
    throw invalid('cover', 'must match the SHA-256 in its address');
  }
  return { hash, mediaType, image };
}
