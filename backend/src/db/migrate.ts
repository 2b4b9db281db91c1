import { sql } from "kysely";
import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { packagePath } from "../config/paths";
import { StartupError } from "../config/startupError";
import type { Db } from "./tables";
import { transact } from "./transaction";

const MIGRATIONS = packagePath("backend/db/migration");

/** Applies what is missing, all or nothing. Processes that start together take turns. */
export async function migrate(db: Db): Promise<void> {
  const known = (await readdir(MIGRATIONS))
    .filter((name) => name.endsWith(".sql"))
    .sort();
  await transact(db, async (tx) => {
    await sql`select pg_advisory_xact_lock(hashtext('migrate'))`.execute(tx);
    await sql`create table if not exists migration (name text primary key)`.execute(
      tx,
    );
    const { rows } = await sql<{
      name: string;
    }>`select name from migration`.execute(tx);
    const applied = rows.map((row) => row.name);
    const unknown = applied.find((name) => !known.includes(name));
    if (unknown)
      throw new StartupError(
        `This database is newer than this server: it has ${unknown}. Upgrade the server.`,
      );
    for (const name of known.filter((name) => !applied.includes(name))) {
      await sql.raw(await readFile(join(MIGRATIONS, name), "utf8")).execute(tx);
      await sql`insert into migration values (${name})`.execute(tx);
    }
  });
}
