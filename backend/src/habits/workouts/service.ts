import type { Streaks, Workout } from "@gym/contract/habits/workout";
import type { Platform } from "#platform/platform";
import { LogService } from "../logs/service";
import { readStreaks } from "./repository";

export class WorkoutService extends LogService<"workout", Workout> {
  constructor(platform: Platform) {
    super(platform, {
      table: "workout",
      exportAs: "workouts",
      toColumns: ({ programId, entries }) => ({
        programId,
        entries: JSON.stringify(entries),
      }),
      present: ({ id, date, programId, entries }) => ({
        id,
        date,
        programId,
        entries,
      }),
      emptied: { programId: null, entries: "[]" },
    });
  }

  streaks(memberId: string, to: string): Promise<Streaks> {
    return readStreaks(this.platform.db, memberId, to);
  }
}
