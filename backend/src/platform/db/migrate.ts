// Kysely's Migrator cannot run inside restore's transaction, nor apply only the migrations that a backup names.
import { sql } from "kysely";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import type { Mode } from "../config/settings";
import { StartupError } from "../config/startupError";
import { packagePath } from "../paths";
import { stateOrInitial } from "./serverState";
import type { Db } from "./tables";
import { transact } from "./transaction";

const filesIn = (folder: string) =>
  new Map(
    readdirSync(packagePath(folder))
      .filter((name) => name.endsWith(".sql"))
      .sort()
      .map((name) => [name, join(packagePath(folder), name)]),
  );

const COMMON = filesIn("backend/db/migration");
const ALL = new Map([...COMMON, ...filesIn("backend/src/sandbox/migration")]);

export const knownMigrations = (): string[] => [...ALL.keys()];

export function refuseNewer(what: "database" | "backup", names: string[]) {
  const unknown = names.find((name) => !ALL.has(name));
  if (unknown)
    throw new StartupError(
      `This ${what} is newer than this server: it has ${unknown}. Upgrade the server.`,
    );
}

/** In the order in which they ran. Before V162 there is no position, and that order is by name. */
export async function appliedMigrations(db: Db): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    select name from migration m order by to_jsonb(m) -> 'position', name`.execute(
    db,
  );
  return rows.map((row) => row.name);
}

/** Holds off every other process's migration until `tx` ends. */
export async function lockMigrations(tx: Db): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('migrate'))`.execute(tx);
}

/** Runs those of `names` that have not run yet, in the order given. */
export async function applyMigrations(tx: Db, names: Iterable<string>) {
  await sql`create table if not exists migration (name text primary key)`.execute(
    tx,
  );
  const applied = await appliedMigrations(tx);
  refuseNewer("database", applied);
  for (const name of names) {
    if (applied.includes(name)) continue;
    await sql.raw(readFileSync(ALL.get(name)!, "utf8")).execute(tx);
    await sql`insert into migration values (${name})`.execute(tx);
  }
}

/** Brings a database up to date for its own mode, which it returns. Processes that start together take turns. */
export const migrate = (db: Db, modeIfNew: Mode): Promise<string> =>
  transact(db, async (tx) => {
    await lockMigrations(tx);
    await applyMigrations(tx, COMMON.keys());
    const mode = await stateOrInitial(tx, "mode", modeIfNew);
    if (mode === "sandbox") await applyMigrations(tx, ALL.keys());
    return mode;
  });
