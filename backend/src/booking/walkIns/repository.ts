import { LONGEST_VISIT } from "@gym/contract/door/entry/visit";
import { prepared } from "#platform/db/prepared";
import { interval } from "../repository";

const openVisitsBy = (column: string) =>
  prepared<[id: string, now: Date], { memberId: string; locationId: string }>(
    `open visits by ${column}`,
    `select member_id, location_id from visit
    where ${column} = $1 and exit_at is null and entry_at > $2::timestamptz - ${interval(LONGEST_VISIT)}`,
  );

export const openVisitOf = openVisitsBy("member_id");
export const openVisitsAt = openVisitsBy("location_id");

export const cutShort = prepared<[id: string, now: Date]>(
  "cut a no-show short",
  "update booking set planned_end_at = end_at, end_at = $2 where id = $1",
);

/** It is stored as `booked`, which the overlap constraint covers, and reads as `attended` since its member is inside. A lost race breaks a constraint. */
export const insertWalkIn = prepared<
  [memberId: string, facilityId: string, now: Date, end: Date],
  { id: string }
>(
  "insert walk-in",
  `insert into booking (member_id, facility_id, start_at, end_at, state, created_at)
  values ($1, $2, $3, $4, 'booked', $3) returning id`,
);
