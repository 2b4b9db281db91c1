import { DAY, MINUTE } from "./durations";
import { WEEKDAYS, type Weekday } from "../gyms/openHours";
import { LRUCache } from "lru-cache";
import { DateTime } from "luxon";

/** One calendar day in one zone. Instants here are milliseconds since 1970. */
export interface LocalDay {
  zone: string;
  date: string;
  weekday: Weekday;
  start: number;
  end: number;
  /** The offset from UTC in minutes, or null when the clocks change on this day. */
  steadyOffset: number | null;
}

// Zone arithmetic costs tens of microseconds, and every scan, slot and search needs it.
const days = new LRUCache<string, LocalDay>({ max: 20_000 });
const latestDays = new Map<string, LocalDay>();

/** The calendar date in UTC, `YYYY-MM-DD`. */
export const utcDate = (at: Date | number): string =>
  new Date(at).toISOString().slice(0, 10);

export const addDays = (date: string, count: number): string =>
  utcDate(Date.parse(date) + count * DAY);

export function localDay(zone: string, date: string): LocalDay {
  const key = `${zone} ${date}`;
  const known = days.get(key);
  if (known) return known;
  const start = DateTime.fromISO(date, { zone });
  const end = DateTime.fromISO(addDays(date, 1), { zone });
  const steady = start.hour === 0 && end.toMillis() - start.toMillis() === DAY;
  const day: LocalDay = {
    zone,
    date,
    weekday: WEEKDAYS[start.weekday - 1] as Weekday,
    start: start.toMillis(),
    end: end.toMillis(),
    steadyOffset: steady ? start.offset : null,
  };
  days.set(key, day);
  return day;
}

export function localDayAt(zone: string, at: Date | number): LocalDay {
  const instant = Number(at);
  const latest = latestDays.get(zone);
  if (latest && latest.start <= instant && instant < latest.end) return latest;
  let day = localDay(zone, utcDate(instant));
  while (instant < day.start) day = localDay(zone, addDays(day.date, -1));
  while (instant >= day.end) day = localDay(zone, addDays(day.date, 1));
  latestDays.set(zone, day);
  return day;
}

/** The instant at which the day's clocks read `HH:MM`; `24:00` is its end. */
export function wallClockInstant(day: LocalDay, time: string): number {
  if (time === "00:00") return day.start;
  if (time === "24:00") return day.end;
  if (day.steadyOffset === null)
    return DateTime.fromISO(`${day.date}T${time}`, {
      zone: day.zone,
    }).toMillis();
  return (
    day.start + (Number(time.slice(0, 2)) * 60 + Number(time.slice(3))) * MINUTE
  );
}

export function utcOffsetMinutes(zone: string, at: Date | number): number {
  return (
    localDayAt(zone, at).steadyOffset ??
    DateTime.fromMillis(Number(at), { zone }).offset
  );
}
