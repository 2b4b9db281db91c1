import type { Program } from "@gym/contract/habits/catalogue";
import type { Workout } from "@gym/contract/habits/workout";
import { useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useToday } from "@/hooks/useToday";
import { useExercises } from "./useExercises";
import {
  asTyped,
  followedProgramId,
  keepDraft,
  screenOf,
  workoutDrafts,
  type WorkoutDraft,
} from "./workoutDrafts";

/** The ways into the editor. Each takes up an unfinished draft of the same thing, if there is one. */
export function useOpenEditor() {
  const navigation = useNavigation();
  const today = useToday();
  const { latestEntryOf } = useExercises();

  function open(
    fresh: WorkoutDraft,
    isSame: (draft: WorkoutDraft) => boolean = () => false,
  ) {
    const draft =
      workoutDrafts.get().find((saved) => saved.isBegun && isSame(saved)) ??
      fresh;
    void keepDraft(draft);
    navigation.navigate(screenOf(draft), { id: draft.id });
  }

  return {
    blank: (date = today) => open(blankDraft(date)),

    /** Filled in from the program, with the weight that the member last used. */
    session({ id: programId, items }: Program) {
      void followedProgramId.set(programId);
      const entries = items.map((item) =>
        asTyped({
          ...item,
          weightKg: (latestEntryOf(item.exercise, item.names) ?? item).weightKg,
        }),
      );
      open(
        { ...blankDraft(today), programId, entries, doneCount: 0 },
        (draft) =>
          !draft.isCorrection &&
          draft.programId === programId &&
          draft.date === today,
      );
    },

    correction: ({ id, date, programId, entries }: Workout) =>
      open(
        {
          id,
          date,
          programId,
          entries: entries.map(asTyped),
          isCorrection: true,
          isBegun: false,
        },
        (draft) => draft.id === id,
      ),
  };
}

export const blankDraft = (date: string): WorkoutDraft => ({
  id: randomUUID(),
  date,
  programId: null,
  entries: [],
  isCorrection: false,
  isBegun: false,
});
