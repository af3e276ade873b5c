/** The details that are present, on one line: "Emma · p. 12". */
export const dotted = (...details: (string | false | undefined)[]) =>
  details.filter(Boolean).join(' · ');

/** The same for a screen reader, which pauses at a comma. */
export const spoken = (...details: (string | false | undefined)[]) =>
  details.filter(Boolean).join(', ');
