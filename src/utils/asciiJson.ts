const BEYOND_ASCII = /[\u0080-\uffff]/g;
const escapes: Record<string, string> = {};

const escapeUnit = (unit: string) =>
  (escapes[unit] ??= `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);

/** JSON whose characters are its bytes, so that `btoa` takes it with no UTF-8 conversion. */
export const asciiJson = (value: unknown): string =>
  JSON.stringify(value).replace(BEYOND_ASCII, escapeUnit);
