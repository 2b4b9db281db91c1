import { typedNumber } from "@gym/contract/habits/logs/typedNumber";
import {
  MOST_ENTRIES,
  workoutEntrySchema,
  type WorkoutEntry,
} from "@gym/contract/habits/workout";
import { z } from "zod";
import { savedValue } from "@/store/savedValue";

const { exercise, sets, reps, weightKg, minutes } = workoutEntrySchema.shape;

export const typedEntrySchema = z.object({
  exercise,
  sets: typedNumber(sets),
  reps: typedNumber(reps),
  weightKg: typedNumber(weightKg),
  minutes: typedNumber(minutes),
});

export const workoutFormSchema = z.object({
  date: z.string(),
  entries: z.array(typedEntrySchema).min(1).max(MOST_ENTRIES),
});
export type WorkoutForm = z.input<typeof workoutFormSchema>;

/** What is typed in the editor, valid or not. */
export interface WorkoutDraft extends WorkoutForm {
  id: string;
  programId: string | null;
  isCorrection: boolean;
  /** False while there is nothing in it to lose. */
  isBegun: boolean;
  /** How far a program's session has got. A workout in the plain editor has none. */
  doneCount?: number;
}

export const screenOf = ({ doneCount }: WorkoutDraft) =>
  doneCount === undefined ? "WorkoutEditor" : "Session";

export const workoutDrafts = savedValue<WorkoutDraft[]>({
  key: "workoutDrafts",
  version: 1,
  initial: [],
  scope: "member",
});

/** The program that the member last chose or started. */
export const followedProgramId = savedValue<string | null>({
  key: "followedProgram",
  version: 1,
  initial: null,
  scope: "member",
});

export const keepDraft = (draft: WorkoutDraft) =>
  workoutDrafts.update((drafts) => [
    draft,
    ...drafts.filter(({ id, isBegun }) => isBegun && id !== draft.id),
  ]);

export const dropDraft = (id: string) =>
  workoutDrafts.update((drafts) => drafts.filter((draft) => draft.id !== id));

export const asTyped = (
  entry: WorkoutEntry,
): WorkoutForm["entries"][number] => ({
  exercise: entry.exercise,
  sets: String(entry.sets),
  reps: String(entry.reps),
  weightKg: String(entry.weightKg),
  minutes: String(entry.minutes),
});
