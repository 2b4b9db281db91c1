import { z } from "zod";
import { calendarDate, idParams, instant } from "../../platform/fields";
import { defineRoute } from "../../platform/route";
import { WEEKDAYS } from "../../gyms/openHours";
import { CROWD_LEVELS } from "./occupancy";

/** A gym at its capacity fills this many steps. */
export const FILL_STEPS = 20;

const crowdPointSchema = z.object({
  level: z.enum(CROWD_LEVELS),
  fill: z
    .int()
    .min(1)
    .max(FILL_STEPS)
    .describe("Twentieths of the capacity; one value for all counts below 4"),
});
export type CrowdPoint = z.infer<typeof crowdPointSchema>;

const crowdHourSchema = crowdPointSchema.extend({
  startAt: instant,
  utcOffsetMinutes: z.int(),
  date: calendarDate.describe("At the gym"),
  hour: z.int().describe("At the gym, 0 to 23"),
});
export type CrowdHour = z.infer<typeof crowdHourSchema>;

const outlookSchema = z.object({
  usual: z
    .record(z.enum(WEEKDAYS), z.array(crowdPointSchema.nullable()))
    .nullable()
    .describe(
      "24 hours for each weekday, null where closed or unknown. Null with too little history, and then the lists are empty",
    ),
  soFar: z.array(crowdHourSchema).describe("Today's finished hours"),
  forecast: z
    .array(crowdHourSchema)
    .describe("The open ones of this hour and the next 24"),
  quietest: z
    .array(crowdHourSchema)
    .describe("The quietest of the next six open hours, three at most"),
});
export type CrowdOutlook = z.infer<typeof outlookSchema>;

export const outlookRoutes = {
  get: defineRoute({
    method: "GET",
    path: "/locations/:id/forecast",
    access: "public",
    summary: "A gym's usual crowd, today so far and the next 24 hours",
    params: idParams,
    response: outlookSchema,
  }),
};
