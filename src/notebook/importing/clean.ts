const SEPARATE_ACCENT = /[\u0300-\u036f\u1160-\u11ff\u3099\u309a]/;

/** Normalizing is a call to native code on Android, so it is made only when needed. */
export const composed = (text: string) =>
  SEPARATE_ACCENT.test(text) ? text.normalize('NFC') : text;

export const LINE_BREAK = /\r\n?|\n/;

/** A title or a name, without the traces that editors and other programs leave. */
export const cleanLine = (text = ''): string =>
  composed(text)
    .replace(/[\s\0\u200b]+/g, ' ')
    .trim();

/** A passage or a note, which keeps its lines. */
export const cleanText = (text = ''): string =>
  composed(text)
    .split(LINE_BREAK)
    .map(line => line.trimEnd())
    .join('\n')
    .trim();
