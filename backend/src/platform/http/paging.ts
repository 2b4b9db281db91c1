import type { Page } from "@gym/contract/platform/paging";
import type { z } from "zod";
import { invalidField } from "./apiError";

const BAD_CURSOR = {
  en: "This cursor is not one that the server gave.",
  ja: "カーソルが正しくありません。",
};

/** Makes a page from a query that asked for `limit + 1` rows. `keyOf` gives a row's place in the sort order. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => unknown,
  present: (row: Row) => Item,
): Page<Item> {
  const kept = rows.slice(0, limit);
  const last = rows.length > limit ? kept.at(-1) : undefined;
  return {
    items: kept.map(present),
    nextCursor:
      last === undefined
        ? null
        : Buffer.from(JSON.stringify(keyOf(last))).toString("base64url"),
  };
}

/** The key that `toPage` put in a cursor. */
export function readCursor<Key>(
  cursor: string | undefined,
  keySchema: z.ZodType<Key>,
): Key | undefined {
  if (cursor === undefined) return undefined;
  try {
    return keySchema.parse(
      JSON.parse(Buffer.from(cursor, "base64url").toString()),
    );
  } catch {
    throw invalidField("cursor", BAD_CURSOR);
  }
}
