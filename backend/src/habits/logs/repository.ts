import { sql, type Insertable, type Kysely, type Selectable } from "kysely";
import type { Db, Tables } from "#platform/db/tables";
import type { LogColumns, LogKey } from "./tables";

export type LogTable = {
  [Name in keyof Tables]: Tables[Name] extends LogColumns ? Name : never;
}[keyof Tables];

export type LogRow<Table extends LogTable> = Selectable<Tables[Table]> &
  Selectable<LogColumns>;
export type OwnColumns<Table extends LogTable> = Omit<
  Insertable<Tables[Table]>,
  keyof LogColumns
>;

interface Slice {
  from?: string;
  to?: string;
  after?: [date: string, arrival: number];
  limit?: number;
}

// Kysely cannot type a query on a table that is a parameter, so these see only the shared columns.
const logs = (db: Db) => db as unknown as Kysely<Record<string, LogColumns>>;

export class LogRepository<Table extends LogTable> {
  private readonly table: string;

  constructor(table: Table) {
    this.table = table;
  }

  /** False when the member has, or once had, a log with this id. */
  async insert(
    db: Db,
    row: LogKey & { date: string; receivedAt: Date },
  ): Promise<boolean> {
    const result = await logs(db)
      .insertInto(this.table)
      .values(row)
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirstOrThrow();
    return Boolean(result.numInsertedOrUpdatedRows);
  }

  /** A deleted log is found too. */
  async find(db: Db, { memberId, id }: LogKey) {
    const row = await this.rowsOf(db, memberId)
      .where("id", "=", id)
      .executeTakeFirst();
    return row as LogRow<Table> | undefined;
  }

  /** Changes a log that is not deleted. */
  async update(
    db: Db,
    { memberId, id }: LogKey,
    columns: { date?: string; deletedAt?: Date },
  ) {
    const row = await logs(db)
      .updateTable(this.table)
      .set(columns)
      .where("memberId", "=", memberId)
      .where("id", "=", id)
      .where("deletedAt", "is", null)
      .returningAll()
      .executeTakeFirst();
    return row as LogRow<Table> | undefined;
  }

  async list(db: Db, memberId: string, { from, to, after, limit }: Slice = {}) {
    let query = this.rowsOf(db, memberId)
      .where("deletedAt", "is", null)
      .orderBy("date", "desc")
      .orderBy("arrival", "desc");
    if (from) query = query.where("date", ">=", from);
    if (to) query = query.where("date", "<=", to);
    if (after)
      query = query.where(
        sql<boolean>`(date, arrival) < (${after[0]}, ${after[1]})`,
      );
    if (limit) query = query.limit(limit);
    return (await query.execute()) as LogRow<Table>[];
  }

  async erase(db: Db, memberId: string): Promise<void> {
    await logs(db)
      .deleteFrom(this.table)
      .where("memberId", "=", memberId)
      .execute();
  }

  private rowsOf(db: Db, memberId: string) {
    return logs(db)
      .selectFrom(this.table)
      .selectAll()
      .where("memberId", "=", memberId);
  }
}
