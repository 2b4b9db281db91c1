import type { Booking } from "@gym/contract/booking/bookings";
import type { BookableType } from "@gym/contract/gyms/location";
import type { CancelReason } from "@gym/contract/members/membership/membership";
import { stateAsOf } from "#booking";
import { prepared } from "#platform/db/prepared";

/** Each gym's bookings within the span given for its zone. */
export const countBookings = prepared<
  [now: Date, zones: string[], starts: Date[], ends: Date[]],
  { type: BookableType; state: Booking["state"]; count: number }
>(
  "count_bookings_of_day",
  `select f.type, b.state, count(*)
   from unnest($2::text[], $3::timestamptz[], $4::timestamptz[]) as day (zone, start_at, end_at)
   join location l on l.time_zone = day.zone
   join facility f on f.location_id = l.id and f.type <> 'machines',
   lateral (
     select ${stateAsOf("$1::timestamptz")} as state from booking b
     where b.facility_id = f.id and b.state <> 'cancelled' and b.start_at >= day.start_at and b.start_at < day.end_at
     -- Keeps this one index probe a facility, however many bookings the table holds.
     offset 0
   ) b
   group by f.type, b.state`,
);

export interface DayCount {
  /** Counts from 0. */
  day: number;
  kind: "joins" | "cancellations" | "failedPayments";
  reason: CancelReason | null;
  count: number;
}

/** Deleting a running membership's account is a cancellation too. The demo chain's visitors are left out. */
export const countByDay = prepared<[dayStarts: Date[], since: Date], DayCount>(
  "count_membership_news",
  `select width_bucket(at, $1::timestamptz[]) - 1 as day, kind, reason, count(*)
   from (
     select member_id, at, 'joins' as kind, null as reason from membership_event
     where event in ('joined', 'rejoined') and at >= $2
     union all
     select member_id, at, 'cancellations', reason from membership_event
     where event in ('cancelled', 'erased') and from_state in ('active', 'suspended') and at >= $2
     union all
     select member_id, created_at, 'failedPayments', null from payment
     where state = 'failed' and failure <> 'cancelled' and created_at >= $2
   ) news
   where not exists (select from member where id = news.member_id and simulated)
   group by 1, 2, 3`,
);
