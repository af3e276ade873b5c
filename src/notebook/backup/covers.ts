import type { Base64, Photo } from '../../types/files';
import type { Id } from '../../types/model';
import { BadField, id, record, string } from './fieldReaders';

/** A cover travels under its book's id, so that a file names no path. */
export interface BackupCover {
  bookId: Id;
  content: Base64;
}

// How the first bytes of each kind of image read in base64.
const PNG = 'iVBORw0KGg';
const IMAGE_OPENINGS = [PNG, '/9j/', 'UklGR', 'R0lGOD'];

export const isImage = (content: Base64) =>
  IMAGE_OPENINGS.some(opening => content.startsWith(opening));

export const photoOf = ({ content }: BackupCover): Photo => ({
  content,
  extension: content.startsWith(PNG) ? 'png' : 'jpg',
});

/** The phone's decoder takes no line breaks and needs the padding. */
function plainBase64(written: string): Base64 {
  try {
    const bytes = atob(written);
    const isPlain = written.length === Math.ceil(bytes.length / 3) * 4;
    return isPlain ? written : btoa(bytes);
  } catch {
    throw new BadField();
  }
}

export const readCover = record<BackupCover>({
  bookId: id,
  content(value) {
    const content = plainBase64(string(value));
    if (!isImage(content)) {
      throw new BadField();
    }
    return content;
  },
});
