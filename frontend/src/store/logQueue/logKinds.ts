import { readingLog, stepLog } from "@/api/bodyService";
import { mealLog } from "@/api/mealService";
import { workoutLog } from "@/api/workoutService";
import type { LogChange } from "./changes";
import type { LogKind } from "./logKind";

const LOG_KINDS: LogKind[] = [workoutLog, readingLog, stepLog, mealLog];

export function kindOf({ kind }: LogChange): LogKind {
  const known = LOG_KINDS.find(({ name }) => name === kind);
  if (!known) throw new Error(`No kind of log is named ${kind}`);
  return known;
}
