import type { Db } from "./tables";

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
  const row = await db
    .selectFrom("serverState")
    .select("value")
    .where("name", "=", name)
    .executeTakeFirstOrThrow();
  return row.value;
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
