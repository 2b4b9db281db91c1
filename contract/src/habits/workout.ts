import { z } from "zod";
import { calendarDate, id, text } from "../platform/fields";
import { defineRoute } from "../platform/route";
import { defineLogRoutes } from "./logs/logRoutes";
import { wholeNumber } from "./logs/typedNumber";

export const MOST_ENTRIES = 50;

export const workoutEntrySchema = z.object({
  exercise: text(80),
  sets: wholeNumber(1, 100),
  reps: wholeNumber(1, 200),
  weightKg: z.number().min(0).max(300),
  minutes: wholeNumber(1, 300),
});
export type WorkoutEntry = z.infer<typeof workoutEntrySchema>;

const workoutFields = {
  date: calendarDate,
  programId: id.nullable().default(null),
  entries: z.array(workoutEntrySchema).min(1).max(MOST_ENTRIES),
};

const workoutSchema = z.object({ id, ...workoutFields });
export type Workout = z.infer<typeof workoutSchema>;

const streaksSchema = z.object({ current: z.int(), best: z.int() });
/** Runs of days with a workout. */
export type Streaks = z.infer<typeof streaksSchema>;

export const workoutRoutes = {
  ...defineLogRoutes("/workouts", "workout", workoutFields, workoutSchema),
  streaks: defineRoute({
    method: "GET",
    path: "/workouts/streaks",
    access: "member",
    summary:
      "The run of workout days that ends on `to`, and the longest until then",
    query: z.object({ to: calendarDate }),
    response: streaksSchema,
  }),
};
