import type { Machine } from "@gym/contract/habits/catalogue";
import type { WorkoutEntry } from "@gym/contract/habits/workout";
import { useI18n } from "@/i18n";

const SEPARATOR = " · ";

export const totalMinutes = (entries: WorkoutEntry[]) =>
  entries.reduce((sum, { minutes }) => sum + minutes, 0);

export function useWorkoutWords() {
  const { t, format } = useI18n();
  const minutes = (count: number) => t("workouts.minutes", { count });
  return {
    minutes,
    muscles: ({ muscles }: Machine) =>
      muscles.map((muscle) => t(`workouts.muscles.${muscle}`)).join(SEPARATOR),
    exercises: (entries: { exercise: string }[]) =>
      entries.map(({ exercise }) => exercise).join(SEPARATOR),
    length: (entries: WorkoutEntry[]) =>
      [
        t("workouts.exercises", { count: entries.length }),
        minutes(totalMinutes(entries)),
      ].join(SEPARATOR),
    /** One set of one repetition, such as a walk, is shown by its time alone. */
    effort: (entry: WorkoutEntry, machine?: Machine) =>
      [
        !machine?.isTimed &&
          entry.sets * entry.reps > 1 &&
          `${t("workouts.sets", { count: entry.sets })} × ${t("workouts.reps", { count: entry.reps })}`,
        entry.weightKg > 0 && `${format.number(entry.weightKg, 2)} kg`,
        minutes(entry.minutes),
      ]
        .filter(Boolean)
        .join(SEPARATOR),
  };
}
