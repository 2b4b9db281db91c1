import { commonErrors } from "@gym/contract/platform/errors";
import {
  catalogueErrors,
  MOST_CATALOGUE_ROWS,
} from "@gym/contract/office/catalogue";
import { sql, type Generated } from "kysely";
import { ApiError, found } from "#platform/http/apiError";
import type { Db } from "#platform/db/tables";
import { transact } from "#platform/db/transaction";

/** The short lists that staff keep. */
export type EditedTable = "machine" | "program" | "challenge" | "prize";

export interface EditedColumns {
  id: Generated<string>;
  position: Generated<number>;
  version: Generated<number>;
}

export type Changes<Fields> = Partial<Fields> & { version?: number };

export async function assertRoom(db: Db, table: EditedTable): Promise<void> {
  const { count } = await db
    .selectFrom(table)
    .select(db.fn.countAll<number>().as("count"))
    .executeTakeFirstOrThrow();
  if (count >= MOST_CATALOGUE_ROWS)
    throw new ApiError(catalogueErrors.catalogue_full);
}

/** Runs `write` with the row locked, unless it has changed since the editor saw version `seen`. */
export function changeRow<Result>(
  db: Db,
  table: EditedTable,
  id: string,
  seen: number | undefined,
  write: (tx: Db) => Promise<Result>,
): Promise<Result> {
  return transact(db, async (tx) => {
    const { version } = found(
      await tx
        .updateTable(table)
        .set({ version: sql`version + 1` })
        .where("id", "=", id)
        .returning("version")
        .executeTakeFirst(),
    );
    if (seen !== undefined && seen !== version - 1)
      throw new ApiError(commonErrors.edit_conflict);
    return write(tx);
  });
}

export async function removeRow(
  db: Db,
  table: EditedTable,
  id: string,
): Promise<void> {
  found(
    await db
      .deleteFrom(table)
      .where("id", "=", id)
      .returning("id")
      .executeTakeFirst(),
  );
}
