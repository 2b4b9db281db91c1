import type { Streaks, Workout } from "@gym/contract/training/workout";
import type { MemberService } from "../accounts/memberService";
import type { Platform } from "../app/platform";
import { LogService } from "../memberLogs/service";
import { readStreaks } from "./repository";

export class WorkoutService extends LogService<"workout", Workout> {
  constructor(platform: Platform, members: MemberService) {
    super(platform, members, {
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
