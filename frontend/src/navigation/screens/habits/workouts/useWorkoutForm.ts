import { useEffect, useState } from "react";
import { useFieldArray } from "react-hook-form";
import { workoutLog } from "@/api/workoutService";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useToday } from "@/hooks/useToday";
import { blankDraft } from "./useOpenEditor";
import { useWorkouts } from "./useWorkouts";
import {
  asTyped,
  dropDraft,
  keepDraft,
  latestEntryOf,
  workoutDrafts,
  workoutFormSchema,
} from "./workoutDrafts";

const FIRST_TRY = { sets: 1, reps: 10, weightKg: 0, minutes: 2 };

/** The editor's form, which keeps every keystroke in a draft until the workout is saved or thrown away. */
export function useWorkoutForm(
  draftId: string | undefined,
  onFinished: (outcome: "saved" | "dropped") => void,
) {
  const today = useToday();
  const { workouts } = useWorkouts();
  const [draft] = useState(
    () =>
      workoutDrafts.get().find(({ id }) => id === draftId) ?? blankDraft(today),
  );
  const { id, programId, isCorrection } = draft;
  const { control, subscribe, getValues, handleSubmit } = useSchemaForm(
    workoutFormSchema,
    { date: draft.date, entries: draft.entries },
  );
  const { fields, append, remove } = useFieldArray({
    control,
    name: "entries",
  });
  const [isFinished, setIsFinished] = useState(false);

  useEffect(() => {
    if (isFinished) return;
    let kept = JSON.stringify(getValues());
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        const typed = JSON.stringify(values);
        if (typed === kept) return;
        kept = typed;
        // A copy, since the store freezes what it holds and the form goes on changing its own.
        void keepDraft({
          ...draft,
          ...(JSON.parse(typed) as typeof values),
          isBegun: values.entries.length > 0,
        });
      },
    });
  }, [draft, subscribe, getValues, isFinished]);

  async function finish(outcome: "saved" | "dropped", queued?: Promise<void>) {
    setIsFinished(true);
    await Promise.all([queued, dropDraft(id)]);
    onFinished(outcome);
  }

  return {
    control,
    isCorrection,
    isFinished,
    entries: fields,
    remove,
    /** Starts from the member's last figures for that exercise. */
    add: (exercise: string) =>
      append(
        asTyped(
          latestEntryOf(exercise, workouts) ?? { ...FIRST_TRY, exercise },
        ),
        { shouldFocus: false },
      ),
    save: handleSubmit((values) =>
      finish(
        "saved",
        workoutLog[isCorrection ? "correct" : "create"]({
          id,
          programId,
          ...values,
        }),
      ),
    ),
    drop: () => finish("dropped"),
    deleteWorkout() {
      const logged = workouts.find((workout) => workout.id === id);
      return finish(
        "dropped",
        workoutLog.remove(
          logged ?? { id, programId, date: draft.date, entries: [] },
        ),
      );
    },
  };
}
