const ACCENTS = '\\u0300-\\u036f\\u1160-\\u11ff\\u3099\\u309a';
const SEPARATE_ACCENT = new RegExp(`[${ACCENTS}]`);
const UNTIDY_LINE = new RegExp(`[^\\S ]| {2}|[\\0\\u200b${ACCENTS}]`);
const UNTIDY_TEXT = new RegExp(`[\\r\\u00a0${ACCENTS}]|\\n(?<=[^\\S\\n]\\n)`);

/** Normalizing is a call to native code on Android, so it is made only when needed. */
export const composed = (text: string) =>
  SEPARATE_ACCENT.test(text) ? text.normalize('NFC') : text;

/** A title or a name, without the traces that editors and other programs leave. */
export const cleanLine = (text = ''): string =>
  UNTIDY_LINE.test(text)
    ? composed(text)
        .replace(/[\s\0\u200b]+/g, ' ')
        .trim()
    : text.trim();

/** A passage or a note, which keeps its lines. */
export function cleanText(text: string): string {
  if (!UNTIDY_TEXT.test(text)) {
    return text.trim();
  }
  return composed(text)
    .replace(/\u00a0/g, ' ')
    .split(/\r\n?|\n/)
    .map(line => line.trimEnd())
    .join('\n')
    .trim();
}
