import { workoutRoutes, type Workout } from "@gym/contract/habits/workout";
import { defineLogKind } from "@/store/logQueue/logKind";
import { defineService } from "./defineService";

const workoutService = defineService((endpoint) => ({
  workouts: endpoint.wholeList(workoutRoutes.list, { provides: ["Workouts"] }),
  workoutStreaks: endpoint.query(workoutRoutes.streaks, {
    provides: ["Workouts"],
  }),
}));

export const { useWorkoutsQuery, useWorkoutStreaksQuery } = workoutService;

export const workoutLog = defineLogKind<Workout>({
  name: "workout",
  label: "logs.kinds.workout",
  describe: ({ entries }) =>
    entries.map(({ exercise }) => exercise).join(" · "),
  routes: workoutRoutes,
  invalidates: ["Workouts"],
});
