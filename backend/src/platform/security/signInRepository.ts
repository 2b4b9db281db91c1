import type { Db } from "../db/tables";
import type { SignInKind } from "./tables";

// Older tokens are simply unknown, which keeps a long-lived sign-in small.
const GENERATIONS_KEPT = 100;

export async function insertSignIn(
  db: Db,
  signIn: { kind: SignInKind; ownerId: string; device: string },
  now: Date,
): Promise<string> {
  const row = await db
    .insertInto("signIn")
    .values({ ...signIn, createdAt: now, lastUsedAt: now })
    .returning("id")
    .executeTakeFirstOrThrow();
  return row.id;
}

export async function insertRefreshToken(
  db: Db,
  token: { hash: string; signInId: string; generation: number },
): Promise<void> {
  await db.insertInto("refreshToken").values(token).execute();
}

export function findRefreshToken(db: Db, kind: SignInKind, hash: string) {
  return db
    .selectFrom("refreshToken as token")
    .innerJoin("signIn", "signIn.id", "token.signInId")
    .select([
      "token.hash",
      "token.signInId",
      "token.generation",
      "signIn.ownerId",
      "signIn.lastUsedAt",
    ])
    .select((query) =>
      query
        .selectFrom("refreshToken as later")
        .select((later) => later.fn.min("later.firstUsedAt").as("at"))
        .whereRef("later.signInId", "=", "token.signInId")
        .whereRef("later.generation", ">", "token.generation")
        .as("successorUsedAt"),
    )
    .where("token.hash", "=", hash)
    .where("signIn.kind", "=", kind)
    .where("signIn.revokedAt", "is", null)
    .executeTakeFirst();
}

export async function recordUse(
  db: Db,
  token: { hash: string; signInId: string; generation: number },
  now: Date,
): Promise<void> {
  await db
    .updateTable("signIn")
    .set({ lastUsedAt: now })
    .where("id", "=", token.signInId)
    .execute();
  await db
    .updateTable("refreshToken")
    .set({ firstUsedAt: now })
    .where("hash", "=", token.hash)
    .where("firstUsedAt", "is", null)
    .execute();
  await db
    .deleteFrom("refreshToken")
    .where("signInId", "=", token.signInId)
    .where("generation", "<", token.generation - GENERATIONS_KEPT)
    .execute();
}

export function liveSignIns(db: Db, ownerId: string) {
  return db
    .selectFrom("signIn")
    .select(["id", "device", "createdAt", "lastUsedAt"])
    .where("ownerId", "=", ownerId)
    .where("revokedAt", "is", null)
    .orderBy("lastUsedAt", "desc")
    .execute();
}

export interface SignInChoice {
  only?: string;
  except?: string;
}

export async function revokeSignIns(
  db: Db,
  ownerId: string,
  { only, except }: SignInChoice,
  now: Date,
): Promise<string[]> {
  let query = db
    .updateTable("signIn")
    .set({ revokedAt: now, device: "" })
    .where("ownerId", "=", ownerId)
    .where("revokedAt", "is", null);
  if (only) query = query.where("id", "=", only);
  if (except) query = query.where("id", "!=", except);
  return (await query.returning("id").execute()).map((row) => row.id);
}

export async function revokedSince(db: Db, since: Date): Promise<string[]> {
  return (
    await db
      .selectFrom("signIn")
      .select("id")
      .where("revokedAt", ">", since)
      .execute()
  ).map((row) => row.id);
}
