export const isoOrNull = (at: Date | null | undefined): string | null =>
  at?.toISOString() ?? null;

/** The calendar date in UTC, `YYYY-MM-DD`. */
export const utcDate = (at: Date | number): string =>
  new Date(at).toISOString().slice(0, 10);
