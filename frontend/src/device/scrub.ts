const PERSONAL = [
  /"[^"]*"|“[^”]*”/g,
  /\S+@\S+/g,
  // Ids, tokens and codes mix letters with digits; phone numbers, dates and positions are runs of digits.
  /(?=[\w.-]*\d)[\w.-]{8,}|\+?\d[\d\s.-]{2,}\d/g,
  /[^ -~]+/g,
];

/** Takes out of a message whatever could have come from a member's data. */
export const scrub = (message: string) =>
  PERSONAL.reduce((text, pattern) => text.replace(pattern, "_"), message);

/** The error's kind and place in the code, with its message scrubbed. Anything else thrown gives only its type. */
export function scrubbedError(thrown: unknown): Error {
  if (!(thrown instanceof Error)) return new Error(`Thrown: ${typeof thrown}`);
  const error = new Error(scrub(thrown.message));
  error.name = thrown.name;
  error.stack = thrown.stack?.replace(thrown.message, () => error.message);
  return error;
}
