import type { Db } from "../db/tables";

export async function insertPending(
  db: Db,
  memberIds: string[],
): Promise<void> {
  await db
    .insertInto("membership")
    .values(
      memberIds.map((memberId) => ({ memberId, state: "pending_payment" })),
    )
    .execute();
}

export function findMembership(db: Db, memberId: string) {
  return db
    .selectFrom("membership")
    .selectAll()
    .where("memberId", "=", memberId)
    .executeTakeFirst();
}

export async function startPeriods(
  db: Db,
  memberIds: string[],
  startedAt: Date,
  currentPeriodEnd: Date,
): Promise<void> {
  await db
    .updateTable("membership")
    .set({ state: "active", startedAt, currentPeriodEnd })
    .where("memberId", "in", memberIds)
    .execute();
}
