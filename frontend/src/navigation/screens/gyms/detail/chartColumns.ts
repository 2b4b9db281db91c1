import { HOUR } from "@gym/contract/platform/durations";
import type { CrowdLevel } from "@gym/contract/door/crowding/occupancy";
import type {
  CrowdOutlook,
  CrowdPoint,
} from "@gym/contract/door/crowding/outlook";
import type { GymLocation } from "@gym/contract/gyms/location";
import { WEEKDAYS, type Weekday } from "@gym/contract/gyms/openHours";
import { weekdayOf } from "@/utils/dates";

export interface ChartColumn {
  hour: number;
  usual?: CrowdPoint;
  counted?: CrowdPoint;
  forecast?: CrowdPoint;
}

export const weekdayKeyOf = (date: string) =>
  WEEKDAYS[(weekdayOf(date) + 6) % 7] as Weekday;

/** On a closed date or a weekly closing day. The night before may still run into the latter. */
export const isClosedOn = (
  { closedDates, openHours }: Pick<GymLocation, "closedDates" | "openHours">,
  date: string,
) => closedDates.includes(date) || openHours[weekdayKeyOf(date)] === "closed";

/** One day's 24 hours. A forecast for an hour that is over, as in a saved answer, is left out. */
export function chartColumns(
  { usual, soFar, forecast }: CrowdOutlook,
  date: string,
  now: number,
): ChartColumn[] {
  const ahead = forecast.filter(
    ({ startAt }) => Date.parse(startAt) + HOUR > now,
  );
  return Array.from({ length: 24 }, (_, hour) => {
    const isThisHour = (point: { date: string; hour: number }) =>
      point.date === date && point.hour === hour;
    return {
      hour,
      usual: usual?.[weekdayKeyOf(date)][hour] ?? undefined,
      counted: soFar.find(isThisHour),
      forecast: ahead.find(isThisHour),
    };
  });
}

export interface LevelRun {
  from: number;
  to: number;
  level: CrowdLevel;
}

/** The chart in words: stretches of hours at one level, from the best that is known of each. */
export function levelRuns(columns: ChartColumn[]): LevelRun[] {
  const runs: LevelRun[] = [];
  for (const { hour, counted, forecast, usual } of columns) {
    const level = (counted ?? forecast ?? usual)?.level;
    if (!level) continue;
    const last = runs.at(-1);
    if (last?.level === level && last.to === hour) last.to = hour + 1;
    else runs.push({ from: hour, to: hour + 1, level });
  }
  return runs;
}
