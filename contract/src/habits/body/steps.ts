import { z } from "zod";
import { calendarDate } from "../../platform/fields";
import { pageOf } from "../../platform/paging";
import { defineRoute } from "../../platform/route";
import { logRangeQuery } from "../logs/logRoutes";
import { wholeNumber } from "../logs/typedNumber";

/** A day shows the first of these that has a value. */
export const STEP_SOURCES = ["health_store", "watch", "manual"] as const;

export const stepCount = wholeNumber(0, 200_000);

const stepDaySchema = z.object({
  date: calendarDate,
  steps: stepCount,
  source: z.enum(STEP_SOURCES),
});
export type StepDay = z.infer<typeof stepDaySchema>;

/** One value a day, latest day first. Of two values from one source, the later in `values` stands. */
export function shownSteps<Day extends StepDay>(values: Day[]): Day[] {
  const standing = new Map(values.map((v) => [`${v.date}/${v.source}`, v]));
  const dates = [...new Set(values.map(({ date }) => date))].sort().reverse();
  return dates.flatMap(
    (date) =>
      STEP_SOURCES.map((source) => standing.get(`${date}/${source}`)).find(
        (day) => day && (day.steps > 0 || day.source !== "health_store"),
      ) ?? [],
  );
}

export const stepRoutes = {
  list: defineRoute({
    method: "GET",
    path: "/steps",
    access: "member",
    summary:
      "List each day's steps: the health store's value, else the watch's, else the typed one",
    query: logRangeQuery,
    response: pageOf(stepDaySchema),
  }),
  create: defineRoute({
    method: "POST",
    path: "/steps",
    access: "member",
    summary: "Set a day's steps from one source, replacing its earlier value",
    body: stepDaySchema,
    response: stepDaySchema,
  }),
  remove: defineRoute({
    method: "DELETE",
    path: "/steps/:date",
    access: "member",
    summary: "Delete a day's typed steps, if it has any",
    params: z.object({ date: calendarDate }),
    status: 204,
  }),
};
