import type {
  ChallengeFields,
  PrizeFields,
} from "@gym/contract/office/rewards";
import { sql } from "kysely";
import type { Db } from "#platform/db/tables";

const CHALLENGE = [
  "id",
  "version",
  "kind",
  "title",
  "target",
  "active",
] as const;
const PRIZE = [
  "id",
  "version",
  "name",
  "claim",
  "isPrize",
  "stock",
  "weight",
] as const;

export const listChallenges = (db: Db) =>
  db.selectFrom("challenge").select(CHALLENGE).orderBy("position").execute();

/** Keeps the challenges as they stand for every day through `lastDate`. Until the first member joins, no day needs keeping. */
export async function keepLineup(tx: Db, lastDate: string): Promise<void> {
  const anyone = await tx.selectFrom("member").select("id").limit(1).execute();
  if (anyone.length === 0) return;
  await tx
    .insertInto("challengeLineup")
    .values({ lastDate, challenges: JSON.stringify(await listChallenges(tx)) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export const lineupsSince = (db: Db, date: string) =>
  db
    .selectFrom("challengeLineup")
    .select(["lastDate", "challenges"])
    .where("lastDate", ">=", date)
    .orderBy("lastDate")
    .execute();

export const insertChallenge = (db: Db, fields: ChallengeFields) =>
  db
    .insertInto("challenge")
    .values(fields)
    .returning(CHALLENGE)
    .executeTakeFirstOrThrow();

export const updateChallenge = (
  db: Db,
  id: string,
  changes: Partial<ChallengeFields>,
) =>
  db
    .updateTable("challenge")
    .set({ ...changes, id })
    .where("id", "=", id)
    .returning(CHALLENGE)
    .executeTakeFirstOrThrow();

export const listPrizes = (db: Db) =>
  db.selectFrom("prize").select(PRIZE).orderBy("position").execute();

export const insertPrize = (db: Db, fields: PrizeFields) =>
  db
    .insertInto("prize")
    .values(fields)
    .returning(PRIZE)
    .executeTakeFirstOrThrow();

export const lockPrize = (tx: Db, id: string) =>
  tx
    .selectFrom("prize")
    .select(["version", "winsSinceEdit"])
    .where("id", "=", id)
    .forNoKeyUpdate()
    .executeTakeFirst();

export const updatePrize = (
  db: Db,
  id: string,
  changes: Partial<PrizeFields>,
) =>
  db
    .updateTable("prize")
    .set({ ...changes, winsSinceEdit: 0 })
    .where("id", "=", id)
    .returning(PRIZE)
    .executeTakeFirstOrThrow();

/** False when someone else took the last one. */
export async function takeFromStock(db: Db, id: string): Promise<boolean> {
  const taken = await db
    .updateTable("prize")
    .set({
      stock: sql`stock - 1`,
      version: sql`version + 1`,
      winsSinceEdit: sql`wins_since_edit + 1`,
    })
    .where("id", "=", id)
    .where("stock", ">", 0)
    .returning("id")
    .executeTakeFirst();
  return taken !== undefined;
}
