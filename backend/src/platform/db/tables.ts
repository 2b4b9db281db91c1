import type { ColumnType, Kysely } from "kysely";

/** Each feature adds its own tables to this interface, in its `tables.ts`. Names are camelCase here and snake_case in SQL. */
export interface Tables {
  serverState: { name: string; value: string };
}

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

/** A jsonb column: read as a value, written as `JSON.stringify(value)`. */
export type Json<Value> = ColumnType<Value, string, string>;
