export const isoOrNull = (at: Date | null | undefined): string | null =>
  at?.toISOString() ?? null;

export { utcDate } from "@gym/contract/platform/localDay";
