import type { WorkoutEntry } from "@gym/contract/training/workout";
import type { Json } from "../db/tables";
import type { LogColumns } from "../memberLogs/tables";

declare module "../db/tables" {
  interface Tables {
    workout: LogColumns & {
      programId: string | null;
      entries: Json<WorkoutEntry[]>;
    };
  }
}
