import type { Direction } from "@gym/contract/door/entry/scan";
import {
  LONGEST_VISIT,
  type VisitEnding,
} from "@gym/contract/door/entry/visit";
import { sql, type Selectable } from "kysely";
import { prepared } from "#platform/db/prepared";
import type { Db, Tables } from "#platform/db/tables";

export type VisitRow = Selectable<Tables["visit"]>;
export type ShownVisit = Omit<VisitRow, "gateId" | "codeId">;
type ClosedVisit = Pick<VisitRow, "id" | "locationId">;

const TIMEOUT = `entry_at + interval '${LONGEST_VISIT} milliseconds'`;

/** The assignments that close a visit at the SQL value `at`, or at its timeout if that came first. */
export const closing = (at: string, by: string) => `
  exit_at = least(greatest(${at}, entry_at), ${TIMEOUT}),
  closed_by = case when ${TIMEOUT} <= ${at} then 'timeout' else ${by} end`;

const closeWhere = <Key>(name: string, condition: string) =>
  prepared<[key: Key, at: Date, by: VisitEnding], ClosedVisit>(
    name,
    `update visit set ${closing("$2::timestamptz", "$3::text")}
     where exit_at is null and ${condition}
     returning id, location_id`,
  );

export const closeById = closeWhere<string>("close_visit", "id = $1");
export const closeOfMember = closeWhere<string>(
  "close_member_visit",
  "member_id = $1",
);
export const closeAtGym = closeWhere<string>(
  "close_gym_visits",
  "location_id = $1",
);
export const closeEach = closeWhere<string[]>("close_visits", "id = any($1)");

export const IS_OPEN = sql`exit_at is null`;

const visitsOf = (db: Db, memberId: string) =>
  db.selectFrom("visit").selectAll().where("memberId", "=", memberId);

export const findVisit = (db: Db, memberId: string, id: string) =>
  visitsOf(db, memberId).where("id", "=", id).executeTakeFirst();

/** Newest first; all of them without a `limit`. */
export function listVisits(
  db: Db,
  memberId: string,
  limit?: number,
  before?: [entryAt: Date, id: string],
): Promise<VisitRow[]> {
  let visits = visitsOf(db, memberId)
    .orderBy("entryAt", "desc")
    .orderBy("id", "desc");
  if (before)
    visits = visits.where((eb) =>
      eb(eb.refTuple("entryAt", "id"), "<", eb.tuple(...before)),
    );
  return (limit ? visits.limit(limit) : visits).execute();
}

/** Asked every second or so while a member's code is on screen. */
export const readPresence = prepared<
  [memberId: string],
  (ShownVisit | { id: null }) & {
    codesFrom: Date | null;
    lastScanAt: Date | null;
    lastDirection: Direction | null;
  }
>(
  "read_presence",
  `select v.id, v.member_id, v.location_id, v.entry_at, v.exit_at, v.closed_by, v.late_exit_at,
     t.last_scan_at, t.last_direction, case when t.kept_nonce is null then t.issued_at else t.kept_issued_at end as codes_from
   from (select $1::uuid as member_id) me
   left join visit v on v.member_id = me.member_id and v.exit_at is null
   left join entry_token t on t.member_id = me.member_id`,
);
