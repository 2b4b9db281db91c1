import type { Wording, WordingValues } from "@gym/contract/platform/language";

/** Why one cell cannot be read. The caller adds its row and column. */
export class CellError extends Error {
  constructor(
    readonly wording: Wording,
    readonly values: WordingValues = {},
  ) {
    super(wording.en);
  }
}
