import { sql } from "kysely";
import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { packagePath } from "../paths";
import { StartupError } from "../config/startupError";
import type { Db } from "./tables";
import { transact } from "./transaction";

const MIGRATIONS = packagePath("backend/db/migration");

export const knownMigrations = async (): Promise<string[]> =>
  (await readdir(MIGRATIONS)).filter((name) => name.endsWith(".sql")).sort();

export async function appliedMigrations(db: Db): Promise<string[]> {
  const { rows } = await sql<{
    name: string;
  }>`select name from migration order by name`.execute(db);
  return rows.map((row) => row.name);
}

/** Holds off every other process's migration until `tx` ends. */
export async function lockMigrations(tx: Db): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('migrate'))`.execute(tx);
}

/** Applies what is missing, or what is missing of `only`, all or nothing. Processes that start together take turns. */
export async function migrate(db: Db, only?: string[]): Promise<void> {
  const known = await knownMigrations();
  await transact(db, async (tx) => {
    await lockMigrations(tx);
    await sql`create table if not exists migration (name text primary key)`.execute(
      tx,
    );
    const applied = await appliedMigrations(tx);
    const unknown = applied.find((name) => !known.includes(name));
    if (unknown)
      throw new StartupError(
        `This database is newer than this server: it has ${unknown}. Upgrade the server.`,
      );
    for (const name of known) {
      if (applied.includes(name) || (only && !only.includes(name))) continue;
      await sql.raw(await readFile(join(MIGRATIONS, name), "utf8")).execute(tx);
      await sql`insert into migration values (${name})`.execute(tx);
    }
  });
}
