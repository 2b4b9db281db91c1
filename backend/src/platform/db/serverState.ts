import type { Db } from "./tables";
import { transact } from "./transaction";

/** The stored value, which the first caller's `initial` becomes. */
export async function stateOrInitial(
  db: Db,
  name: string,
  initial: string,
): Promise<string> {
  await db
    .insertInto("serverState")
    .values({ name, value: initial })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return (await readState(db, name)) ?? initial;
}

export async function readState(
  db: Db,
  name: string,
): Promise<string | undefined> {
  const row = await db
    .selectFrom("serverState")
    .select("value")
    .where("name", "=", name)
    .executeTakeFirst();
  return row?.value;
}

export async function saveState(
  db: Db,
  name: string,
  value: string,
): Promise<void> {
  await db
    .insertInto("serverState")
    .values({ name, value })
    .onConflict((conflict) => conflict.column("name").doUpdateSet({ value }))
    .execute();
}

/** Loads shipped content once in a database's life, so that what staff change or remove stays so. */
export function seedOnce(
  db: Db,
  name: string,
  seed: (tx: Db) => Promise<void>,
): Promise<void> {
  return transact(db, async (tx) => {
    const claimed = await tx
      .insertInto("serverState")
      .values({ name, value: "loaded" })
      .onConflict((conflict) => conflict.doNothing())
      .returning("name")
      .executeTakeFirst();
    if (claimed) await seed(tx);
  });
}
