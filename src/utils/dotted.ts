/** The details that are present, on one line: "Emma · p. 12". */
export const dotted = (...details: (string | false | undefined)[]) =>
  details.filter(Boolean).join(' · ');
