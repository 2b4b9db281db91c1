import { HOUR } from "@gym/contract/platform/durations";
import {
  LEVEL_STARTS,
  publicCrowd,
  SMALLEST_PUBLIC_COUNT,
} from "@gym/contract/door/crowding/occupancy";
import {
  FILL_STEPS,
  type CrowdHour,
  type CrowdOutlook,
  type CrowdPoint,
} from "@gym/contract/door/crowding/outlook";
import type { GymLocation } from "@gym/contract/gyms/location";
import { WEEKDAYS, type Weekday } from "@gym/contract/gyms/openHours";
import { setImmediate as letOthersRun } from "node:timers/promises";
import { localDayAt, utcOffsetMinutes } from "#platform/time/localDay";
import type { Calendar } from "./calendar";
import type { CrowdRecord } from "./crowdRecord";
import { Forecaster, type Bookings } from "./forecaster";
import { hoursFrom, openShare } from "./hours";
import type { Reading } from "./repository";
import type { UsualWeek } from "./usualWeek";

const HOURS_AHEAD = 24;
const HOURS_COMPARED = 6;
const HOURS_SUGGESTED = 3;
const READINGS_PER_TURN = 500;

/** Every count in the hidden band becomes the same one, so that nothing worked out from it can tell them apart. */
export const banded = (count: number): number =>
  count < SMALLEST_PUBLIC_COUNT ? SMALLEST_PUBLIC_COUNT / 2 : count;

export function crowdPoint(count: number, capacity: number): CrowdPoint {
  const { level } = publicCrowd(count, capacity);
  const steps = Math.floor((banded(count) * FILL_STEPS) / capacity) + 1;
  // In a tiny gym the hidden band is low however much of the room it is.
  const most = FILL_STEPS * (level === "low" ? LEVEL_STARTS.medium : 1);
  return { level, fill: Math.min(most, steps) };
}

interface Sources {
  gym: GymLocation;
  calendar: Calendar;
  readings: Reading[];
  record: CrowdRecord;
  bookings: Bookings;
  /** Null while the gym is too new to have its own. */
  usual: UsualWeek | null;
  thisHour: number;
}

/** Pauses often: learning half a year in one go would hold up the gates. */
export async function learn(record: CrowdRecord, readings: Reading[]) {
  for (const [index, { at, count }] of readings.entries()) {
    if (index % READINGS_PER_TURN === 0) await letOthersRun();
    record.observe(at, count);
  }
  return record;
}

async function forecastHours({ gym, record, bookings, thisHour }: Sources) {
  const forecaster = new Forecaster(record, bookings);
  const hours: Reading[] = [];
  for (const at of hoursFrom(thisHour, HOURS_AHEAD + 1)) {
    await letOthersRun();
    if (openShare(gym, at) > 0)
      hours.push({ at, count: banded(forecaster.predict(at)) });
  }
  return hours;
}

/** Hours that the gym no longer keeps are left out. */
function usualByWeekday({ gym, calendar, record, usual, thisHour }: Sources) {
  const weekly = { ...gym, closedDates: [] };
  const days = Object.fromEntries(
    WEEKDAYS.map((day) => [day, new Array(24).fill(null)]),
  ) as Record<Weekday, (CrowdPoint | null)[]>;
  // Two weeks, so that an hour which the clocks skip in one is met in the other.
  for (const at of hoursFrom(thisHour, 14 * 24)) {
    const { weekday, hour, holiday } = calendar(at);
    if (holiday && !usual) continue;
    const count = usual ? usual[weekday * 24 + hour] : record.expect(at).usual;
    if (count !== undefined && openShare(weekly, at) > 0)
      days[WEEKDAYS[weekday]!][hour] = crowdPoint(count, gym.capacity);
  }
  return days;
}

/** In order of time, and none at a higher level than the best. */
function quietestOf(hours: CrowdHour[]): CrowdHour[] {
  const best = [...hours]
    .sort((a, b) => a.fill - b.fill)
    .slice(0, HOURS_SUGGESTED);
  return hours.filter(
    (hour) => best.includes(hour) && hour.level === best[0]?.level,
  );
}

export async function outlookFrom(sources: Sources): Promise<CrowdOutlook> {
  const { gym, calendar, readings, thisHour } = sources;
  const present = ({ at, count }: Reading): CrowdHour => {
    const { date, hour } = calendar(at);
    return {
      ...crowdPoint(count, gym.capacity),
      startAt: new Date(at).toISOString(),
      utcOffsetMinutes: utcOffsetMinutes(gym.timeZone, at),
      date,
      hour,
    };
  };
  const today = localDayAt(gym.timeZone, thisHour + HOUR / 2);
  const forecast = await forecastHours(sources);
  return {
    usual: usualByWeekday(sources),
    soFar: readings.filter(({ at }) => at >= today.start).map(present),
    forecast: forecast.map(present),
    quietest: quietestOf(
      forecast
        // An hour that is partly closed only looks quiet.
        .filter(({ at }) => at > thisHour && openShare(gym, at) === 1)
        .slice(0, HOURS_COMPARED)
        .map(present),
    ),
  };
}
