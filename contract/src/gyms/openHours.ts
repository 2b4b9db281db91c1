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

const minutesOf = (time: string) =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export function hasOverlap(hours: DayHours): boolean {
  const spans = spansOf(hours)
    .filter(({ open, close }) => open && close)
    .map(({ open, close }) => ({
      start: minutesOf(open),
      end: minutesOf(close) + (close <= open ? 24 * 60 : 0),
    }))
    .sort((a, b) => a.start - b.start);
  return spans.slice(1).some(({ start }, before) => start < spans[before]!.end);
}

export const OVERLAPPING_HOURS = {
  en: "These spans overlap. Join them into one, or correct their times.",
  ja: "時間帯が重なっています。1つにまとめるか、時刻を修正してください。",
};

/** Hours as staff may give them. Stored ones can overlap, and count as their union. */
export const newHoursSchema = z.record(
  z.enum(WEEKDAYS),
  dayHoursSchema.refine((hours) => !hasOverlap(hours), says(OVERLAPPING_HOURS)),
);

export const everyDay = (hours: DayHours): OpenHours =>
  Object.fromEntries(WEEKDAYS.map((day) => [day, hours])) as OpenHours;

/** A day's hours as a list of spans, whichever way they were written. */
export function spansOf(hours: DayHours): HoursSpan[] {
  if (hours === "closed") return [];
  if (hours === "24h") return [{ open: "00:00", close: "24:00" }];
  return [hours].flat();
}
