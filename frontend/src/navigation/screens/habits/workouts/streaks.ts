import type { Streaks } from "@gym/contract/habits/workout";
import { addDays } from "@/utils/dates";

/**
 * Carries the server's streaks, as they stood on the eve of `from`, on to today, so that unsent
 * workouts count. Today breaks no streak until it is over.
 */
export function streaksUntil(
  today: string,
  from: string,
  earlier: Streaks,
  days: ReadonlySet<string>,
): Streaks {
  let { current, best } = earlier;
  for (let day = from; day <= today; day = addDays(day, 1)) {
    if (days.has(day)) current += 1;
    else if (day !== today) current = 0;
    best = Math.max(best, current);
  }
  return { current, best };
}
