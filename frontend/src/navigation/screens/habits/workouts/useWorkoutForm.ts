import { useEffect, useState } from "react";
import { useFieldArray, type FieldErrors } from "react-hook-form";
import { workoutLog } from "@/api/workoutService";
import { showToast } from "@/components";
import { haptics } from "@/device/haptics";
import { useGoBack } from "@/hooks/useGoBack";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useToday } from "@/hooks/useToday";
import { useI18n } from "@/i18n";
import { useExercises } from "./useExercises";
import { blankDraft } from "./useOpenEditor";
import { useWorkouts } from "./useWorkouts";
import {
  asTyped,
  dropDraft,
  keepDraft,
  workoutDrafts,
  workoutFormSchema,
  type WorkoutDraft,
  type WorkoutForm,
} from "./workoutDrafts";

const FIRST_TRY = { sets: 1, reps: 10, weightKg: 0, minutes: 2 };
const BY_TIME_ALONE = { sets: 1, reps: 1, weightKg: 0 };

function amendDraft(draft: WorkoutDraft, changes: Partial<WorkoutDraft>) {
  const kept = workoutDrafts.get().find(({ id }) => id === draft.id);
  void keepDraft({ ...(kept ?? draft), ...changes });
}

/** The editor's form, which keeps every keystroke in a draft until the workout is saved or thrown away. */
export function useWorkoutForm(draftId: string | undefined) {
  const { t } = useI18n();
  const goBack = useGoBack();
  const { machineOf, latestEntryOf } = useExercises();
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
  const [doneCount, setDoneCount] = useState(draft.doneCount ?? 0);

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
        amendDraft(draft, {
          ...(JSON.parse(typed) as typeof values),
          isBegun: values.entries.length > 0,
        });
      },
    });
  }, [draft, subscribe, getValues, isFinished]);

  async function finish(outcome: "saved" | "dropped", queued?: Promise<void>) {
    setIsFinished(true);
    await Promise.all([queued, dropDraft(id)]);
    if (outcome === "saved") {
      haptics.success();
      showToast(t("workouts.editor.saved"));
    }
    goBack();
  }

  const showFirstError = ({ entries }: FieldErrors<WorkoutForm>) =>
    setDoneCount(
      Math.max(
        0,
        fields.findIndex((_, index) => entries?.[index]),
      ),
    );

  return {
    control,
    isCorrection,
    isFinished,
    entries: fields,
    remove,
    /** Starts from the member's last figures for that exercise. */
    add: (exercise: string) =>
      append(
        asTyped({
          ...(latestEntryOf(exercise) ?? FIRST_TRY),
          ...(machineOf(exercise)?.isTimed && BY_TIME_ALONE),
          exercise,
        }),
        { shouldFocus: false },
      ),
    doneCount,
    /** Moves a session on, unless a figure is wrong. */
    advanceTo: (next: number) =>
      handleSubmit(() => {
        setDoneCount(next);
        amendDraft(draft, { doneCount: next, isBegun: true });
      }, showFirstError)(),
    save: handleSubmit(
      (values) =>
        finish(
          "saved",
          workoutLog[isCorrection ? "correct" : "create"]({
            id,
            programId,
            ...values,
          }),
        ),
      showFirstError,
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
