import type { Machine } from "@gym/contract/habits/catalogue";
import type { WorkoutEntry } from "@gym/contract/habits/workout";
import { useMachines } from "@/api/catalogueService";
import { useWorkouts } from "./useWorkouts";

/** A log holds an exercise's name as it was shown, so these look it up under its name in every language. */
export function useExercises() {
  const machines = useMachines().data?.items ?? [];
  const { workouts } = useWorkouts();
  const machineOf = (exercise: string): Machine | undefined =>
    machines.find(({ names }) => names.includes(exercise));

  function latestEntryOf(
    exercise: string,
    otherNames: string[] = [],
  ): WorkoutEntry | undefined {
    const names = [
      exercise,
      ...otherNames,
      ...(machineOf(exercise)?.names ?? []),
    ];
    return workouts
      .flatMap(({ entries }) => entries)
      .find((entry) => names.includes(entry.exercise));
  }
  return { machines, machineOf, latestEntryOf };
}
