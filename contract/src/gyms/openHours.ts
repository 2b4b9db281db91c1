import { z } from "zod";
import { says } from "../platform/fieldMessages";

export const WEEKDAYS = [
  "mon",
  "tue",
  "wed",
  "thu",
  "fri",
  "sat",
  "sun",
] as const;
export type Weekday = (typeof WEEKDAYS)[number];

const TIME_MESSAGE = says({
  en: "Write the time as HH:MM.",
  ja: "時刻は HH:MM の形式で入力してください。",
});

const spanSchema = z.object({
  open: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, TIME_MESSAGE),
  close: z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, TIME_MESSAGE),
});
export type HoursSpan = z.infer<typeof spanSchema>;

const dayHoursSchema = z.union(
  [z.enum(["24h", "closed"]), spanSchema, z.array(spanSchema).min(1).max(6)],
  says({
    en: 'Give "24h", "closed", or open and close times as HH:MM.',
    ja: '"24h"、"closed"、または開店・閉店時刻 (HH:MM) を指定してください。',
  }),
);
export type DayHours = z.infer<typeof dayHoursSchema>;

export const openHoursSchema = z.record(z.enum(WEEKDAYS), dayHoursSchema);
export type OpenHours = z.infer<typeof openHoursSchema>;

export const everyDay = (hours: DayHours): OpenHours =>
  Object.fromEntries(WEEKDAYS.map((day) => [day, hours])) as OpenHours;

/** A day's hours as a list of spans, whichever way they were written. */
export function spansOf(hours: DayHours): HoursSpan[] {
  if (hours === "closed") return [];
  if (hours === "24h") return [{ open: "00:00", close: "24:00" }];
  return [hours].flat();
}
