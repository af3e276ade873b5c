/** The text with dictated words at the cursor, spaced from their neighbours. */
export function insertSpoken(
  text: string,
  cursor: number,
  spoken: string,
): string {
  const before = text.slice(0, cursor);
  const after = text.slice(cursor);
  const lead = /[^\s“«‘([¿¡—]$/.test(before) ? ' ' : '';
  const trail = /^[^\s.,;:!?…”»’)\]]/.test(after) ? ' ' : '';
  return spoken ? before + lead + spoken + trail + after : text;
}
