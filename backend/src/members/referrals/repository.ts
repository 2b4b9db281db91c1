import { sql, type Selectable } from "kysely";
import type { Db, Tables } from "#platform/db/tables";

export type ReferralRow = Selectable<Tables["referral"]>;

export function findCodeOwner(db: Db, code: string) {
  return db
    .selectFrom("member")
    .select(["id", "referredBy"])
    .where("referralCode", "=", code)
    .where("deletedAt", "is", null)
    .executeTakeFirst();
}

/** In a transaction this also holds off a first payment, which then sees what the transaction wrote. */
export async function hasEverPaid(db: Db, memberId: string): Promise<boolean> {
  const row = await db
    .selectFrom("membership")
    .select("startedAt")
    .where("memberId", "=", memberId)
    .$if(db.isTransaction, (query) => query.forNoKeyUpdate())
    .executeTakeFirst();
  return Boolean(row?.startedAt);
}

export async function insertPending(
  db: Db,
  referral: { referrerId: string; referredId: string; createdAt: Date },
): Promise<void> {
  await db
    .insertInto("referral")
    .values({ ...referral, state: "pending" })
    .execute();
}

export async function deletePending(db: Db, referredId: string): Promise<void> {
  await db
    .deleteFrom("referral")
    .where("referredId", "=", referredId)
    .where("state", "=", "pending")
    .execute();
}

export function findPending(db: Db, referredId: string) {
  return db
    .selectFrom("referral")
    .innerJoin("member as referrer", "referrer.id", "referral.referrerId")
    .innerJoin("member as referred", "referred.id", "referral.referredId")
    .select([
      "referral.id",
      "referrerId",
      "referrer.deletedAt as referrerDeletedAt",
      "referred.email",
      "referred.phone",
    ])
    .where("referredId", "=", referredId)
    .where("state", "=", "pending")
    .executeTakeFirst();
}

export async function markRewarded(
  db: Db,
  id: string,
  credit: number,
  rewardedAt: Date,
): Promise<void> {
  await db
    .updateTable("referral")
    .set({ state: "rewarded", credit, rewardedAt })
    .where("id", "=", id)
    .execute();
}

/** Returns the referral only to the caller that changed it. */
export function markWithdrawn(db: Db, referredId: string) {
  return db
    .updateTable("referral")
    .set({ state: "withdrawn" })
    .where("referredId", "=", referredId)
    .where("state", "=", "rewarded")
    .returningAll()
    .executeTakeFirst();
}

export function referralsBy(
  db: Db,
  referrerId: string,
  page?: { limit: number; before?: [createdAt: string, id: string] },
): Promise<ReferralRow[]> {
  let query = db
    .selectFrom("referral")
    .selectAll()
    .where("referrerId", "=", referrerId)
    .orderBy("createdAt", "desc")
    .orderBy("id", "desc");
  if (page) query = query.limit(page.limit);
  if (page?.before)
    query = query.where(
      sql<boolean>`(created_at, id) < (${page.before[0]}::timestamptz, ${page.before[1]}::uuid)`,
    );
  return query.execute();
}

export async function rememberFormerMember(
  db: Db,
  keys: string[],
  expiresAt: Date,
): Promise<void> {
  await db
    .insertInto("formerMember")
    .values(keys.map((key) => ({ key, expiresAt })))
    .onConflict((conflict) => conflict.column("key").doUpdateSet({ expiresAt }))
    .execute();
}

export async function isFormerMember(
  db: Db,
  keys: string[],
  now: Date,
): Promise<boolean> {
  const row = await db
    .selectFrom("formerMember")
    .select("key")
    .where("key", "in", keys)
    .where("expiresAt", ">", now)
    .executeTakeFirst();
  return row !== undefined;
}
