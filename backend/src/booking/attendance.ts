import { ARRIVAL_GRACE } from "@gym/contract/booking/limits";
import { LONGEST_VISIT } from "@gym/contract/door/entry/visit";

/** One of the member's visits to the booking's gym. */
export interface Stay {
  entry: number;
  exit: number | null;
}

/** A visit with no exit scan is over after `LONGEST_VISIT`, even if no sweep has closed it yet. */
const endOf = ({ entry, exit }: Stay) =>
  Math.min(exit ?? Infinity, entry + LONGEST_VISIT);

/** A member attends by being inside at any moment from the start to `ARRIVAL_GRACE` after it. Otherwise they are a no-show. */
export function attendanceOf(start: number, stays: Stay[], now: number) {
  if (now < start) return "booked";
  const deadline = start + ARRIVAL_GRACE;
  if (stays.some((stay) => stay.entry <= deadline && endOf(stay) > start))
    return "attended";
  return now > deadline ? "no_show" : "booked";
}
