const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Text as search compares it: without case or accents. */
export function fold(text: string): string {
  return text.toLowerCase().normalize('NFD').replace(COMBINING_ACCENTS, '');
}

/** Two tags or series are the same when their keys are. Accents count: "papa" is not "papá". */
export function nameKey(name: string): string {
  return name.trim().toLowerCase().normalize('NFC');
}
