import { HOUR } from "@gym/contract/platform/durations";
import { sql, type RawBuilder, type Selectable } from "kysely";
import type { Db, Tables } from "../db/tables";
import { transact } from "../db/transaction";
import type { Platform } from "../platform";
import { after } from "../time/clock";
import type { Sweep } from "./sweeper";

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
export type Column<Table extends keyof Tables> = keyof Row<Table> & string;

export interface DueRows<Table extends keyof Tables, Key> {
  table: Table;
  /** A column that identifies a row. */
  key: Key;
  /** A row falls due `delay` after this indexed instant, if it has one and meets `where`. */
  dueAt: Column<Table>;
  delay?: number;
  where?: RawBuilder<unknown>;
}

interface Work<Id, Item> {
  name: string;
  batch: number;
  /** The batch while many requests are coming. */
  gentleBatch?: number;
  /** Set when `work` must lock something else before these rows. Two processes may then be given the same row. */
  locksItself?: boolean;
  /** Runs in a transaction that holds the rows, and must end or move the due time of each. */
  work(tx: Db, keys: Id[], now: Date): Promise<Item[] | void>;
  /** Gets what `work` returned, once that has committed, for calls to the outside. It may get an item twice. */
  afterwards?(items: Item[]): Promise<unknown>;
}

/**
 * Works through a table's due rows in batches. A batch that throws is done again a row at a time, and a row that
 * still throws is set aside: for a minute, then twice as long each time, up to about an hour.
 */
export function rowSweep<
  Table extends keyof Tables,
  Key extends Column<Table>,
  Item extends Record<Key, Row<Table>[Key]>,
>(
  { db, clock, log }: Platform,
  spec: DueRows<Table, Key> & Work<Row<Table>[Key], Item>,
): Sweep {
  type Id = Row<Table>[Key];
  type Due = { id: Id; at: Date };
  const { name, delay = 0, where = sql`true` } = spec;
  const [key, dueAt] = [sql.ref(spec.key), sql.ref(spec.dueAt)];
  const waiting = sql`from ${sql.table(spec.table)} where ${where} and ${dueAt} is not null`;
  const dueBy = (time: Date) =>
    sql`${waiting} and ${dueAt} <= ${after(time, -delay)}`;
  const records = sql`from set_aside where sweep = ${name}`;
  const notSetAside = (now: Date) =>
    sql`${key}::text not in (select key ${records} and retry_at > ${now})`;
  const lock = sql.raw(spec.locksItself ? "" : "for no key update skip locked");
  const idOf = (item: Record<Key, Id>): Id => item[spec.key];
  const sweep = { name, setAside: 0, nextDue, run };

  async function nextDue(): Promise<Date | null> {
    const now = clock.now();
    // A record also ends when something else has dealt with its row.
    if (sweep.setAside > 0)
      await sql`delete ${records} and key not in (select ${key}::text ${dueBy(after(now, HOUR))})`.execute(
        db,
      );
    const { rows } = await sql<{ first: Date | null; count: number }>`
      select (select ${dueAt} ${waiting} and ${notSetAside(now)} order by ${dueAt} limit 1) as first, count(*) ${records}`.execute(
      db,
    );
    const { first, count } = rows[0]!;
    sweep.setAside = count;
    return first && after(first, delay);
  }

  async function run(now: Date, gently?: boolean): Promise<number> {
    const limit = (gently && spec.gentleBatch) || spec.batch;
    const take = async (tx: Db, ids?: Id[]) => {
      const chosen = ids ? sql`${key} = any(${ids})` : notSetAside(now);
      const { rows } = await sql<Due>`
        select ${key} as id, ${dueAt} as at ${dueBy(now)} and ${chosen} order by ${dueAt} limit ${limit} ${lock}`.execute(
        tx,
      );
      return rows;
    };
    const workOn = async (tx: Db, due: Due[]): Promise<Item[]> => {
      if (due.length === 0) return [];
      const before = new Map(due.map(({ id, at }) => [id, Number(at)]));
      const items = await spec.work(tx, [...before.keys()], now);
      const left = await take(tx, [...before.keys()]);
      if (left.some(({ id, at }) => before.get(id) === Number(at)))
        throw new Error("The work left its row due");
      return items ?? [];
    };

    let due: Due[] = [];
    const items: Item[] = [];
    const failed = new Set<Id>();
    const fail = (id: Id) => (error: unknown) => {
      failed.add(id);
      return setAside(id, error);
    };
    try {
      items.push(
        ...(await transact(db, async (tx) =>
          workOn(tx, (due = await take(tx))),
        )),
      );
    } catch (error) {
      if (due.length === 0) throw error;
      for (const { id } of due)
        await transact(db, async (tx) => workOn(tx, await take(tx, [id]))).then(
          (some) => items.push(...some),
          fail(id),
        );
    }
    await spec.afterwards?.(items).catch(async () => {
      for (const item of items)
        await spec.afterwards?.([item]).catch(fail(idOf(item)));
    });
    const done = due.map(({ id }) => id).filter((id) => !failed.has(id));
    if (sweep.setAside > 0)
      await sql`delete ${records} and key = any(${done})`.execute(db);
    return due.length;
  }

  /** If the database itself has failed, so does this, and with it the whole sweep. */
  async function setAside(id: Id, err: unknown): Promise<void> {
    const now = sql`${clock.now()}::timestamptz`;
    await sql`
      insert into set_aside as old (sweep, key, failures, since, retry_at)
      values (${name}, ${id}, 1, ${now}, ${now} + interval '1 minute')
      on conflict (sweep, key) do update set
        failures = old.failures + 1, retry_at = ${now} + interval '1 minute' * 2 ^ least(old.failures, 6)`.execute(
      db,
    );
    log.error({ err, sweep: name, key: id }, "A row was set aside");
  }

  return sweep;
}
