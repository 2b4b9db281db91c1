import type { CancelReason } from "@gym/contract/members/membership/membership";
import { sqlStatesWith } from "@gym/contract/members/membership/state";
import { prepared } from "#platform/db/prepared";

export interface DayCount {
  /** Counts from 0. */
  day: number;
  kind: "joins" | "cancellations" | "failedPayments";
  reason: CancelReason | null;
  count: number;
}

/** Deleting a running membership's account is a cancellation too, and one that was undone is none. The demo chain's visitors are left out. */
export const countByDay = prepared<[dayStarts: Date[], since: Date], DayCount>(
  "count_membership_news",
  `select width_bucket(at, $1::timestamptz[]) - 1 as day, kind, reason, count(*)
   from (
     select member_id, at, 'joins' as kind, null as reason from membership_event
     where event in ('joined', 'rejoined') and at >= $2
     union all
     select member_id, at, 'cancellations', reason from membership_event cancelled
     where event in ('cancelled', 'erased') and from_state in (${sqlStatesWith("cancels")}) and at >= $2
       and 'resumed' is distinct from (
         select event from membership_event where member_id = cancelled.member_id and id > cancelled.id order by id limit 1)
     union all
     select member_id, created_at, 'failedPayments', null from payment
     where state = 'failed' and failure <> 'cancelled' and created_at >= $2
   ) news
   where not exists (select from member where id = news.member_id and simulated)
   group by 1, 2, 3`,
);
