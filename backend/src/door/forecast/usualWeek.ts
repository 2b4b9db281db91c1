import { DAY } from "@gym/contract/platform/durations";
import { median } from "./averages";
import type { Calendar } from "./calendar";
import type { Reading } from "./repository";

export const USUAL_SPAN = 8 * 7 * DAY;
/** One week could be a fluke. */
const FEWEST_WEEKS = 2;

/** The usual count in each hour of the week from Monday 00:00, where it is known. */
export type UsualWeek = (number | undefined)[];

/** Null until most of the hours on record have been seen often enough. */
export function usualWeek(
  readings: Reading[],
  calendar: Calendar,
): UsualWeek | null {
  const seen = Array.from({ length: 7 * 24 }, (): number[] => []);
  for (const { at, count } of readings) {
    const { weekday, hour, holiday } = calendar(at);
    if (!holiday) seen[weekday * 24 + hour]?.push(count);
  }
  const hoursSeen = (times: number) =>
    seen.filter(({ length }) => length >= times).length;
  if (hoursSeen(FEWEST_WEEKS) <= hoursSeen(1) / 2) return null;
  return seen.map((counts) =>
    counts.length >= FEWEST_WEEKS ? median(counts) : undefined,
  );
}
