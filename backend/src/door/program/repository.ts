import type { Db } from "#platform/db/tables";
import type { UnlockState } from "./tables";

export async function insertUnlock(db: Db, gateId: string, expiresAt: Date) {
  const { id } = await db
    .insertInto("gateUnlock")
    .values({ gateId, expiresAt, state: "asked" })
    .returning("id")
    .executeTakeFirstOrThrow();
  return id;
}

export async function takeUnlocks(db: Db, gateId: string, now: Date) {
  const taken = await db
    .updateTable("gateUnlock")
    .set({ state: "taken" })
    .where("gateId", "=", gateId)
    .where("state", "=", "asked")
    .where("expiresAt", ">", now)
    .returning("id")
    .execute();
  return taken.map(({ id }) => id);
}

export async function settleUnlocks(
  db: Db,
  gateId: string,
  ids: string[],
  state: UnlockState,
): Promise<void> {
  await db
    .updateTable("gateUnlock")
    .set({ state })
    .where("gateId", "=", gateId)
    .where("id", "in", ids)
    .execute();
}

export async function stateOfUnlock(db: Db, id: string) {
  const row = await db
    .selectFrom("gateUnlock")
    .select("state")
    .where("id", "=", id)
    .executeTakeFirst();
  return row?.state;
}

/** Given a state, only while it is still in it. Returns whether it was deleted. */
export async function deleteUnlock(db: Db, id: string, state?: UnlockState) {
  const deleted = await db
    .deleteFrom("gateUnlock")
    .where("id", "=", id)
    .$if(Boolean(state), (query) => query.where("state", "=", state!))
    .returning("id")
    .executeTakeFirst();
  return Boolean(deleted);
}
