import { z } from "zod";
import { MINUTE } from "../../platform/durations";
import { calendarDate, id, instant } from "../../platform/fields";
import { defineLogRoutes } from "../logs/logRoutes";

export const weightKg = z.number().min(20).max(300);
export const bodyFatPct = z.number().min(2).max(70);

/** A reading this close to another from the same source is a duplicate. */
export const DUPLICATE_WITHIN = MINUTE;

const fields = {
  takenAt: instant,
  date: calendarDate.optional(),
  weightKg,
  bodyFatPct: bodyFatPct.nullable().default(null),
  source: z.enum(["manual", "scale", "watch"]).default("manual"),
};

const bodyMetricSchema = z.object({ id, ...fields, date: calendarDate });
export type BodyMetric = z.infer<typeof bodyMetricSchema>;
export type SentBodyMetric = Omit<BodyMetric, "date"> & { date?: string };

export const bodyMetricRoutes = defineLogRoutes(
  "/body-metrics",
  "body reading",
  fields,
  bodyMetricSchema,
);
