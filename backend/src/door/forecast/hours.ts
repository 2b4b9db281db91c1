import { HOUR } from "@gym/contract/platform/durations";
import { openSpansOn, type Schedule } from "#gyms";
import { localDayAt } from "#platform/time/localDay";

export const startOfHour = (at: Date | number): number =>
  Math.floor(Number(at) / HOUR) * HOUR;

export const hoursFrom = (start: number, count: number): number[] =>
  Array.from({ length: count }, (_, index) => start + index * HOUR);

/** How much of the hour from `start` the gym is open, from 0 to 1. */
export function openShare(schedule: Schedule, start: number): number {
  const end = start + HOUR;
  const dates = new Set(
    [start, end - 1].map((at) => localDayAt(schedule.timeZone, at).date),
  );
  let open = 0;
  for (const date of dates)
    for (const span of openSpansOn(schedule, date))
      open += Math.max(
        0,
        Math.min(span.end, end) - Math.max(span.start, start),
      );
  return open / HOUR;
}
