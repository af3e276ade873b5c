import { ensureString } from 'ensure-string';
import { Refusal } from '../../utils/refusal';
import { refuseIfGarbled } from './garbled';

export const MAX_IMPORT_MEGABYTES = 64;

/** How a ZIP archive (such as .xlsx) and an old .xls begin. */
const WORKBOOKS = ['PK\x03\x04', 'ÐÏ\x11à'];
const BINARY = /^(?:%PDF|‰PNG|ÿØÿ|[^]{0,200}\0{4})/;

export function refuseIfTooLarge(bytes: number): void {
  if (bytes > MAX_IMPORT_MEGABYTES * 1024 * 1024) {
    throw new Refusal('importing.errors.tooLarge', {
      max: MAX_IMPORT_MEGABYTES,
    });
  }
}

/** The text of a file in UTF-8, UTF-16 or Windows-1252. Anything else is refused. */
export function decode(bytes: Uint8Array): string {
  refuseIfTooLarge(bytes.length);
  const text = ensureString(bytes);
  if (WORKBOOKS.some(signature => text.startsWith(signature))) {
    throw new Refusal('importing.errors.workbook');
  }
  if (BINARY.test(text)) {
    throw new Refusal('importing.errors.unknownKind');
  }
  refuseIfGarbled(text);
  return text;
}
