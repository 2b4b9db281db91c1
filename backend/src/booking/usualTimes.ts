import type { UsualTimes } from "@gym/contract/booking/bookings";
import { timeOfDay } from "@gym/contract/booking/slotTimes";
import type { BookableType } from "@gym/contract/gyms/location";
import { MINUTE } from "@gym/contract/platform/durations";
import { prepared } from "#platform/db/prepared";
import type { Db } from "#platform/db/tables";
import { utcOffsetMinutes } from "#platform/time/localDay";

const STEP = 30 * MINUTE;
/** One visit says little about when someone likes to come; one booking is a choice. */
const LEAST_VISITS = 3;

interface Occasion {
  /** Null for a visit. */
  type: BookableType | null;
  at: Date;
  timeZone: string;
}

const readOccasions = prepared<[memberId: string], Occasion>(
  "recent bookings and visits",
  `(select f.type, b.start_at as at, l.time_zone
    from booking b join facility f on f.id = b.facility_id join location l on l.id = f.location_id
    where b.member_id = $1 and b.state in ('booked', 'attended') order by b.start_at desc limit 20)
  union all
  (select null, v.entry_at, l.time_zone from visit v join location l on l.id = v.location_id
    where v.member_id = $1 order by v.entry_at desc limit 20)
  order by at desc`,
);

/** The half hour of the gym's clock that comes up most. Among equals, the latest occasion's wins. */
function commonest(latestFirst: Occasion[]): string | null {
  const counts = new Map<string, number>();
  for (const { at, timeZone } of latestFirst) {
    const time = timeOfDay({
      startAt: at.toISOString(),
      utcOffsetMinutes: utcOffsetMinutes(timeZone, at),
    });
    const clock = new Date(time - (time % STEP)).toISOString().slice(11, 16);
    counts.set(clock, (counts.get(clock) ?? 0) + 1);
  }
  return [...counts].sort((a, b) => b[1] - a[1])[0]?.[0] ?? null;
}

export async function usualTimesOf(
  db: Db,
  memberId: string,
): Promise<UsualTimes> {
  const occasions = await readOccasions(db, memberId);
  const ofType = (wanted: Occasion["type"]) =>
    occasions.filter(({ type }) => type === wanted);
  const bookings = occasions.filter(({ type }) => type !== null);
  const visits = ofType(null);
  return {
    byType: Object.fromEntries(
      bookings.map(({ type }) => [type, commonest(ofType(type))]),
    ) as UsualTimes["byType"],
    overall:
      commonest(bookings) ??
      (visits.length >= LEAST_VISITS ? commonest(visits) : null),
  };
}
