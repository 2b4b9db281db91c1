import type { Direction, ScanReason } from "@gym/contract/door/entry/scan";
import type { VisitEnding } from "@gym/contract/door/entry/visit";
import type { Standing } from "@gym/contract/members/membership/state";
import { batched } from "#platform/db/batched";
import { prepared } from "#platform/db/prepared";
import type { Db } from "#platform/db/tables";
import { closing } from "./visitRepository";

const ANSWERS_KEPT_FOR = "interval '24 hours'";

const ENDING_BY_SCAN = `case when direction = 'in' then 'reentry' when location_id = "locationId" then 'gate' else 'elsewhere' end`;

type VersionedStanding = Standing & { version: number };

export const readStanding = prepared<[memberId: string], VersionedStanding>(
  "read_entry_standing",
  "select state, ends_at, version from membership where member_id = $1",
);

/** Kills the member's codes, but for the one whose id is `spared`, if that still works. */
export const replaceCode = prepared<
  [memberId: string, codeId: string, now: Date, spared: string | null],
  never
>(
  "replace_entry_code",
  `insert into entry_token as t (member_id, nonce, issued_at, used) values ($1, $2, $3, false)
   on conflict (member_id) do update set nonce = $2, issued_at = $3, used = false,
     kept_nonce = case when (t.nonce = $4 and not t.used) or t.kept_nonce = $4 then $4 end,
     kept_issued_at = case when t.nonce = $4 then t.issued_at else t.kept_issued_at end`,
);

export const dropSparedCode = prepared<
  [memberId: string, newestCodeId: string],
  never
>(
  "drop_spared_code",
  "update entry_token set kept_nonce = null where member_id = $1 and nonce = $2 and kept_nonce is not null",
);

export interface Passage {
  openedId: string | null;
  closedId: string | null;
  closedLocationId: string | null;
  closedBy: VisitEnding | null;
}

/**
 * A whole scan in one statement: spends the code, closes any open visit, opens one on the way in, and keeps the answer.
 * No row comes back, and nothing changes, if the code is not a live one or the membership's version has moved.
 * It fails on `gate_scan_pkey` if this same scan was refused before, and on `uq_visit_open` if a late entry has just come.
 *
 * `closed` looks up one member at a time: on statistics taken at night, a join would walk every open visit.
 * `opened` reads `closed` so that the old visit is shut before the unique index sees the new one.
 */
export const spendCode = batched<
  {
    memberId: string;
    codeId: string;
    gateId: string;
    membershipVersion: number;
    at: string;
    direction: Direction;
    locationId: string;
    fingerprint: string | null;
    reason: ScanReason;
  },
  Passage
>(
  "spend_entry_code",
  {
    memberId: "uuid",
    codeId: "text",
    gateId: "uuid",
    membershipVersion: "integer",
    at: "timestamptz",
    direction: "text",
    locationId: "uuid",
    fingerprint: "text",
    reason: "text",
  },
  `, spent as (
     update entry_token t set used = nonce = "codeId", kept_nonce = null, last_scan_at = at, last_direction = direction
     from given where member_id = "memberId" and "codeId" in (nonce, kept_nonce) and not used
       and (select version from membership where member_id = "memberId") = "membershipVersion"
     returning given.*
   ), closed as (
     update visit set ${closing("at", ENDING_BY_SCAN)}
     from spent
     where id = (select id from visit where member_id = "memberId" and exit_at is null) and closed_by is null
     returning n, id, location_id, closed_by
   ), opened as (
     insert into visit (member_id, location_id, entry_at, gate_id, code_id)
     select "memberId", "locationId", at, "gateId", "codeId" from spent where direction = 'in' and (select count(*) from closed) >= 0
     returning id, member_id
   ), exited as (
     insert into exit_scan (member_id, location_id, scanned_at, gate_id, code_id)
     select "memberId", "locationId", at, "gateId", "codeId" from spent where direction = 'out'
   ), answered as (
     insert into gate_scan (key, reason, expires_at)
     select fingerprint, reason, at + ${ANSWERS_KEPT_FOR} from spent where fingerprint is not null
   )
   select n, opened.id as opened_id, closed.id as closed_id, closed.location_id as closed_location_id, closed.closed_by
   from spent left join closed using (n) left join opened on opened.member_id = "memberId"`,
);

export interface ScanFacts extends VersionedStanding {
  nonce: string | null;
  keptNonce: string | null;
  used: boolean | null;
  earlierReason: ScanReason | null;
}

export const readScanFacts = prepared<
  [memberId: string, fingerprint: string | null],
  ScanFacts
>(
  "read_scan_facts",
  `select m.state, m.ends_at, m.version, t.nonce, t.kept_nonce, t.used,
     (select reason from gate_scan where key = $2) as earlier_reason
   from membership m left join entry_token t using (member_id)
   where m.member_id = $1`,
);

/** Returns the answer that stands, which is an earlier one if a copy of the scan got there first. */
export const keepRefusal = prepared<
  [fingerprint: string, reason: ScanReason, now: Date],
  { reason: ScanReason }
>(
  "keep_scan_refusal",
  `insert into gate_scan (key, reason, expires_at) values ($1, $2, $3::timestamptz + ${ANSWERS_KEPT_FOR})
   on conflict (key) do update set reason = gate_scan.reason
   returning reason`,
);

export async function deleteCode(db: Db, memberId: string): Promise<void> {
  await db.deleteFrom("entryToken").where("memberId", "=", memberId).execute();
}
