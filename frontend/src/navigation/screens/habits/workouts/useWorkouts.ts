import { useMemo } from "react";
import {
  useWorkoutsQuery,
  useWorkoutStreaksQuery,
  workoutLog,
} from "@/api/workoutService";
import { useLogs } from "@/hooks/useLogs";
import { useToday } from "@/hooks/useToday";
import { addDays } from "@/utils/dates";
import { streaksUntil } from "./streaks";

export const monthOf = (day: string) => day.slice(0, 7);
const firstOfMonth = (day: string) => `${monthOf(day)}-01`;
const startOfLastMonth = (today: string) =>
  firstOfMonth(addDays(firstOfMonth(today), -1));

/** This month and the last are one request, shared by every screen. An earlier month has its own. */
export function useWorkouts(month?: string) {
  const recent = startOfLastMonth(useToday());
  const from = `${month}-01`;
  const range =
    month && from < recent
      ? { from, to: addDays(firstOfMonth(addDays(from, 31)), -1) }
      : { from: recent };
  const query = useWorkoutsQuery({
    query: range,
    keptAs: range.to ? undefined : "recent",
  });
  return { query, workouts: useLogs(workoutLog, query, range) };
}

/** Undefined until both of the server's answers are at hand. */
export function useStreaks() {
  const today = useToday();
  const from = startOfLastMonth(today);
  const { query, workouts } = useWorkouts();
  const { currentData: earlier } = useWorkoutStreaksQuery({
    query: { to: addDays(from, -1) },
  });
  const isListed = query.currentData !== undefined;
  return useMemo(
    () =>
      earlier && isListed
        ? streaksUntil(
            today,
            from,
            earlier,
            new Set(workouts.map(({ date }) => date)),
          )
        : undefined,
    [earlier, isListed, today, from, workouts],
  );
}
