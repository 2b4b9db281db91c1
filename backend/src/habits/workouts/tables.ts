import type { WorkoutEntry } from "@gym/contract/habits/workout";
import type { Json } from "#platform/db/tables";
import type { LogColumns } from "../logs/tables";

declare module "#platform/db/tables" {
  interface Tables {
    workout: LogColumns & {
      programId: string | null;
      entries: Json<WorkoutEntry[]>;
    };
  }
}
