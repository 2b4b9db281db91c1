import type { NewReport } from "@gym/contract/door/reports";
import { sql } from "kysely";
import type { Db } from "#platform/db/tables";

const openAlerts = (db: Db) =>
  db
    .selectFrom("alert")
    .where("clearedAt", "is", null)
    .where("closedAt", "is", null);

export const listOpen = (db: Db, skipped: number, limit: number) =>
  openAlerts(db)
    .leftJoin("member", "member.id", "alert.memberId")
    .leftJoin("staffUser", "staffUser.id", "alert.takenBy")
    .select([
      "alert.id",
      "alert.kind",
      "alert.texts",
      "alert.locationId",
      "alert.facilityId",
      "alert.memberId",
      "alert.note",
      "alert.createdAt",
      "member.name as memberName",
      "staffUser.name as takenBy",
      sql<number>`count(*) over ()`.as("total"),
    ])
    .orderBy(sql`alert.kind = 'emergency'`, "desc")
    .orderBy("alert.createdAt", "desc")
    .orderBy("alert.id")
    .offset(skipped)
    .limit(limit)
    .execute();

/** The first to take it keeps it. */
export const take = (db: Db, id: string, staffId: string) =>
  db
    .updateTable("alert")
    .set({ takenBy: sql`coalesce(taken_by, ${staffId})` })
    .where("id", "=", id)
    .returning("takenBy")
    .executeTakeFirst();

export const close = (db: Db, id: string, at: Date) =>
  db
    .updateTable("alert")
    .set({ closedAt: sql`coalesce(closed_at, ${at})` })
    .where("id", "=", id)
    .returning("id")
    .executeTakeFirst();

const REPORT = [
  "id",
  "kind",
  "locationId",
  "facilityId",
  "note",
  "createdAt",
] as const;

export const sameReportSince = (
  db: Db,
  memberId: string,
  { kind, locationId, facilityId, note }: NewReport,
  since: Date,
) =>
  openAlerts(db)
    .select(REPORT)
    .where((alert) => alert.and({ memberId, kind, locationId }))
    .where("facilityId", "is not distinct from", facilityId ?? null)
    .where("note", "is not distinct from", note || null)
    .where("createdAt", ">=", since)
    .executeTakeFirst();

export const reportsOf = (db: Db, memberId: string, kinds: readonly string[]) =>
  db
    .selectFrom("alert")
    .select(REPORT)
    .where("memberId", "=", memberId)
    .where(sql<boolean>`kind = any(${kinds})`)
    .orderBy("createdAt")
    .execute();

export async function forgetMember(tx: Db, memberId: string): Promise<void> {
  await tx
    .updateTable("alert")
    .set({ memberId: null, note: null })
    .where("memberId", "=", memberId)
    .execute();
}

export const channelsOf = (db: Db, staffId: string) =>
  db
    .selectFrom("staffUser")
    .select(["alertsByEmail", "alertPhone"])
    .where("id", "=", staffId)
    .executeTakeFirstOrThrow();

export async function saveChannels(
  db: Db,
  staffId: string,
  channels: { alertsByEmail: boolean; alertPhone: string | null },
): Promise<void> {
  await db
    .updateTable("staffUser")
    .set(channels)
    .where("id", "=", staffId)
    .execute();
}

export const visitorsSince = (db: Db, locationId: string, since: Date) =>
  db
    .selectFrom("visit")
    .innerJoin("member", "member.id", "visit.memberId")
    .select(["member.id", "member.name", "member.phone", "visit.entryAt"])
    .where("visit.locationId", "=", locationId)
    .where("visit.exitAt", "is", null)
    .where("visit.entryAt", ">", since)
    .orderBy("visit.entryAt", "desc")
    .execute();
