import type { Direction } from "@gym/contract/door/entry/scan";
import { sql, type Insertable } from "kysely";
import type { Db, Tables } from "#platform/db/tables";
import type { Ending } from "./endings";

/** Every scan of a member goes through this row, so holding it keeps their visits still. */
export async function lockCode(tx: Db, memberId: string): Promise<void> {
  await tx
    .selectFrom("entryToken")
    .select("memberId")
    .where("memberId", "=", memberId)
    .forNoKeyUpdate()
    .execute();
}

export const memberExists = async (db: Db, id: string) =>
  Boolean(
    await db
      .selectFrom("member")
      .select("id")
      .where("id", "=", id)
      .executeTakeFirst(),
  );

export async function spendLate(
  tx: Db,
  memberId: string,
  scan: { codeId: string; at: Date; direction: Direction },
): Promise<void> {
  const { codeId, at, direction } = scan;
  await sql`update entry_token set
      used = used or nonce = ${codeId},
      kept_nonce = case when ${codeId} not in (nonce, kept_nonce) then kept_nonce end,
      last_direction = case when last_scan_at > ${at} then last_direction else ${direction} end,
      last_scan_at = greatest(last_scan_at, ${at})
    where member_id = ${memberId}`.execute(tx);
}

export const lockVisitsSince = (tx: Db, memberId: string, since: Date) =>
  tx
    .selectFrom("visit")
    .selectAll()
    .where("memberId", "=", memberId)
    .where((eb) =>
      eb.or([eb("entryAt", ">=", since), eb("exitAt", "is", null)]),
    )
    .orderBy("entryAt")
    .forNoKeyUpdate()
    .execute();

export const exitScansSince = (db: Db, memberId: string, since: Date) =>
  db
    .selectFrom("exitScan")
    .select(["scannedAt", "locationId", "gateId", "codeId"])
    .where("memberId", "=", memberId)
    .where("scannedAt", ">=", since)
    .execute();

export async function insertExitScan(
  tx: Db,
  scan: Insertable<Tables["exitScan"]>,
): Promise<void> {
  await tx.insertInto("exitScan").values(scan).execute();
}

export async function insertVisit(
  tx: Db,
  visit: Insertable<Tables["visit"]>,
): Promise<void> {
  await tx.insertInto("visit").values(visit).execute();
}

export async function saveEnding(tx: Db, id: string, ending: Ending) {
  await tx.updateTable("visit").set(ending).where("id", "=", id).execute();
}

export async function deleteExitScans(db: Db, memberId: string) {
  await db.deleteFrom("exitScan").where("memberId", "=", memberId).execute();
}
