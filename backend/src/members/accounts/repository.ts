import type { Insertable, Selectable, Updateable } from "kysely";
import type { Db, Tables } from "#platform/db/tables";

export type MemberRow = Selectable<Tables["member"]>;
export type NewMemberRow = Insertable<Tables["member"]>;
export type MemberUpdate = Updateable<Tables["member"]>;

type MemberKey = "id" | "email" | "phone";

const liveMember = (db: Db, by: MemberKey, value: string) =>
  db
    .selectFrom("member")
    .selectAll()
    .where(by, "=", value)
    .where("deletedAt", "is", null);

export function findMember(
  db: Db,
  by: MemberKey,
  value: string,
): Promise<MemberRow | undefined> {
  return liveMember(db, by, value).executeTakeFirst();
}

/** Holds off other changes to the member until the transaction ends, but not rows that only refer to them. */
export function lockMember(
  tx: Db,
  by: MemberKey,
  value: string,
): Promise<MemberRow | undefined> {
  return liveMember(tx, by, value).forNoKeyUpdate().executeTakeFirst();
}

/** Counts a first payment that is still on its way, since it may land at any moment. */
export async function hasHadMembership(db: Db, id: string): Promise<boolean> {
  const row = await db
    .selectFrom("membership")
    .select(["startedAt", "pendingPaymentId"])
    .where("memberId", "=", id)
    .executeTakeFirst();
  return Boolean(row?.startedAt ?? row?.pendingPaymentId);
}

/** Whether the token's account has been deleted, for the day that an ended sign-in is kept. */
export async function isTokenOfDeleted(db: Db, hash: string): Promise<boolean> {
  const row = await db
    .selectFrom("refreshToken")
    .innerJoin("signIn", "signIn.id", "refreshToken.signInId")
    .innerJoin("member", "member.id", "signIn.ownerId")
    .select("member.deletedAt")
    .where("refreshToken.hash", "=", hash)
    .executeTakeFirst();
  return Boolean(row?.deletedAt);
}

export function insertMembers(
  db: Db,
  members: NewMemberRow[],
): Promise<MemberRow[]> {
  return db.insertInto("member").values(members).returningAll().execute();
}

export function updateMember(
  db: Db,
  id: string,
  changes: MemberUpdate,
): Promise<MemberRow | undefined> {
  return db
    .updateTable("member")
    .set({ ...changes, id })
    .where("id", "=", id)
    .where("deletedAt", "is", null)
    .returningAll()
    .executeTakeFirst();
}

/** Leaves a row that says nothing about the person, for their payments and visits to refer to. */
export async function blankMember(
  tx: Db,
  id: string,
  now: Date,
): Promise<void> {
  await tx
    .updateTable("member")
    .set({
      email: null,
      emailVerified: false,
      phone: null,
      passwordHash: null,
      name: "",
      birthDate: "1900-01-01",
      homeLocationId: null,
      referralCode: id,
      referredBy: null,
      dailyKcalTarget: 0,
      deletedAt: now,
    })
    .where("id", "=", id)
    .execute();
}
