import { issueMessage } from "@gym/contract/platform/fieldMessages";
import type { Wording, WordingValues } from "@gym/contract/platform/language";
import type { z } from "zod";

/** Why one cell cannot be read. The caller adds its row and column. */
export class CellError extends Error {
  constructor(
    readonly wording: Wording,
    readonly values: WordingValues = {},
  ) {
    super(wording.en);
  }
}

/** Holds a cell to the rule that a form holds the same field to. */
export function checked<Value>(rule: z.ZodType<Value>, value: unknown): Value {
  const result = rule.safeParse(value);
  if (result.success) return result.data;
  const issue = result.error.issues[0]!;
  throw new CellError({
    en: issueMessage(issue, "en"),
    ja: issueMessage(issue, "ja"),
  });
}
