import { Refusal } from '../../utils/refusal';
import { SECTIONS } from './backup';
import { createJsonSplitter, type Bytes } from './jsonSplitter';

const BACKUP_KEYS = [
  'version',
  'exportedAt',
  'settings',
  'covers',
  ...SECTIONS,
];
const OPENS_AN_OBJECT = /^(\xef\xbb\xbf|\xff\xfe|\xfe\xff)?\s*\{/;

/** Whether a file that starts like this is meant as a backup, be it a valid one or not. */
export function opensLikeBackup(opening: Bytes): boolean {
  // Without its zeros, UTF-16 shows its keys too, and so gets a message of its own later.
  const bytes = opening.split('\0').join('');
  if (!OPENS_AN_OBJECT.test(bytes)) {
    return false;
  }
  const { push, keys } = createJsonSplitter(() => {});
  try {
    push(bytes);
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error;
    }
  }
  // Other apps' exports share a key or two, such as "version".
  const known = keys.filter(key => BACKUP_KEYS.includes(key)).length;
  return known > Math.min(2, keys.length / 2);
}
