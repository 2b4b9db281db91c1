import type { Insertable } from "kysely";
import type { Db, Tables } from "../db/tables";

// PostgreSQL takes 65,535 parameters in one statement.
const ROWS_PER_INSERT = 2000;

export async function insertNotices(
  db: Db,
  notices: Insertable<Tables["notice"]>[],
): Promise<void> {
  for (let from = 0; from < notices.length; from += ROWS_PER_INSERT) {
    await db
      .insertInto("notice")
      .values(notices.slice(from, from + ROWS_PER_INSERT))
      .execute();
  }
}
