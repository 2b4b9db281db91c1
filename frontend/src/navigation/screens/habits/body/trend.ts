import moment from "moment";
import { addDays, DAY_FORMAT, daysBetween } from "@/utils/dates";

export const MEASURES = ["weight", "fat", "steps"] as const;
export type Measure = (typeof MEASURES)[number];

export const SPANS = ["week", "month", "year"] as const;
export type Span = (typeof SPANS)[number];

export const DECIMALS = { weight: 1, fat: 1, steps: 0 };

/** A day, or for a year the first of a month. */
export type TrendPoint = { date: string; value: number | null };

const monthStart = (day: string, monthsBack = 0) =>
  moment
    .utc(day)
    .startOf("month")
    .subtract(monthsBack, "months")
    .format(DAY_FORMAT);

export const rangeOf = (span: Span, today: string) => ({
  from:
    span === "year"
      ? monthStart(today, 11)
      : addDays(today, span === "week" ? -6 : -29),
  to: today,
});

/** `values` come latest first. A day takes its latest value, and a month the mean of its days that have one. */
export function trendOf(
  values: TrendPoint[],
  span: Span,
  today: string,
): TrendPoint[] {
  const byDay = new Map<string, number>();
  for (const { date, value } of values)
    if (value !== null && !byDay.has(date)) byDay.set(date, value);

  if (span !== "year") {
    const { from } = rangeOf(span, today);
    return Array.from({ length: daysBetween(from, today) + 1 }, (_, index) => {
      const date = addDays(from, index);
      return { date, value: byDay.get(date) ?? null };
    });
  }
  return Array.from({ length: 12 }, (_, index) => {
    const date = monthStart(today, 11 - index);
    const days = [...byDay].filter(([day]) => day.startsWith(date.slice(0, 7)));
    const sum = days.reduce((total, [, value]) => total + value, 0);
    return { date, value: days.length > 0 ? sum / days.length : null };
  });
}
