import { sql, type RawBuilder } from "kysely";
import type { Db } from "../db/tables";
import type { EntryOf } from "./archive";

const ROWS_AN_ENTRY = 2000;
const OUR_SCHEMA = sql`(select oid from pg_namespace where nspname = current_schema())`;

const rowsOf = async <Row>(db: Db, query: RawBuilder<Row>) =>
  (await query.execute(db)).rows;

/** Every table but those that an extension brought along. */
export async function tableNames(db: Db): Promise<string[]> {
  const tables = await rowsOf(
    db,
    sql<{ name: string }>`
      select relname as name from pg_class c
      where relnamespace = ${OUR_SCHEMA} and relkind = 'r'
        and not exists (select from pg_depend where objid = c.oid and deptype = 'e')
      order by relname`,
  );
  return tables.map(({ name }) => name);
}

/** Makes values read the same whatever a server's defaults are, and lifts limits meant for requests. */
export async function prepareSession(tx: Db): Promise<void> {
  await sql`
    set local datestyle = 'ISO'; set local intervalstyle = 'postgres'; set local extra_float_digits = 3;
    set local statement_timeout = 0; set local idle_in_transaction_session_timeout = 0`.execute(
    tx,
  );
}

/** Lets reads and writes go on, and holds off only a change of the tables' shape. */
export async function holdTables(tx: Db, tables: string[]): Promise<void> {
  const names = sql.join(tables.map((table) => sql.id(table)));
  await sql`lock table ${names} in access share mode`.execute(tx);
}

export async function* rowEntries(
  tx: Db,
  table: string,
): AsyncGenerator<EntryOf<"rows">> {
  await sql`declare backup no scroll cursor for select (t.*)::text as row from ${sql.id(table)} t`.execute(
    tx,
  );
  const fetch = sql<{
    row: string;
  }>`fetch ${sql.lit(ROWS_AN_ENTRY)} from backup`;
  for (let rows; (rows = await rowsOf(tx, fetch)).length > 0;)
    yield { kind: "rows", table, rows: rows.map(({ row }) => row) };
  await sql`close backup`.execute(tx);
}

export const sequenceEntries = (tx: Db) =>
  rowsOf(
    tx,
    sql<EntryOf<"sequence">>`
      select 'sequence' as kind, sequencename as name, last_value::text as value from pg_sequences
      where schemaname = current_schema() and last_value is not null order by name`,
  );

export async function setSequence(
  tx: Db,
  { name, value }: EntryOf<"sequence">,
): Promise<void> {
  await sql`select setval(quote_ident(${name})::regclass, ${value}::bigint)`.execute(
    tx,
  );
}

/** A migration may have put in rows that the backup holds too. */
export async function emptyTables(tx: Db, tables: string[]): Promise<void> {
  await sql`truncate ${sql.join(tables.map((table) => sql.id(table)))}`.execute(
    tx,
  );
}

export async function insertRows(
  tx: Db,
  { table, rows }: EntryOf<"rows">,
): Promise<void> {
  const stored = await rowsOf(
    tx,
    sql<{ name: string }>`
      select attname as name from pg_attribute
      where attrelid = quote_ident(${table})::regclass and attnum > 0 and not attisdropped and attgenerated = ''`,
  );
  const columns = sql.join(stored.map(({ name }) => sql.id(name)));
  await sql`
    insert into ${sql.id(table)} (${columns}) overriding system value
    select ${columns} from unnest(${rows}::text[]::${sql.id(table)}[])`.execute(
    tx,
  );
}

/**
 * Drops the references, so that rows can go in in any order, and the indexes, which are far quicker built at the end.
 * Returns the way to put them back, which checks every row.
 */
export async function liftConstraints(tx: Db): Promise<() => Promise<void>> {
  const lifted = await rowsOf(
    tx,
    sql<{ remove: string; add: string }>`
      select 1 as turn, format('alter table %s drop constraint %I', conrelid::regclass, conname) as remove,
        format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
      from pg_constraint where connamespace = ${OUR_SCHEMA} and contype in ('f', 'x')
      union all
      select 2, format('drop index %s', oid::regclass), pg_get_indexdef(oid)
      from pg_class c where relnamespace = ${OUR_SCHEMA} and relkind = 'i'
        and not exists (select from pg_constraint where conindid = c.oid)
      order by turn`,
  );
  for (const { remove } of lifted) await sql.raw(remove).execute(tx);
  return async () => {
    for (const { add } of lifted.reverse()) await sql.raw(add).execute(tx);
  };
}

export async function gatherStatistics(tx: Db): Promise<void> {
  const tables = (await tableNames(tx)).map((table) => sql.id(table));
  await sql`analyze ${sql.join(tables)}`.execute(tx);
}
