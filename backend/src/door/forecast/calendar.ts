import { HOUR, MINUTE } from "@gym/contract/platform/durations";
import { WEEKDAYS } from "@gym/contract/gyms/openHours";
import { getCountryForTimezone } from "countries-and-timezones";
import { localDayAt, utcOffsetMinutes } from "#platform/time/localDay";

/** Where an instant falls in a gym's week. */
export interface LocalHour {
  date: string;
  /** 0 is Monday. */
  weekday: number;
  hour: number;
  holiday: boolean;
}

export type Calendar = (at: number) => LocalHour;

export const SATURDAY = 5;
const SUNDAY = 6;
/** Few people work on these days, although they are not public holidays. */
const NEW_YEAR_BREAK = /-(12-31|01-02|01-03)$/;

/** People come on a public holiday much as they do on a Sunday. */
export const weekdayLike = ({ weekday, holiday }: LocalHour): number =>
  holiday ? SUNDAY : weekday;

async function loadCalendar(zone: string): Promise<Calendar> {
  // Its data is large, and only a server with gyms needs it.
  const { default: Holidays } = await import("date-holidays");
  const country = getCountryForTimezone(zone)?.id;
  const holidays = new Holidays(country ?? "", { types: ["public"] });
  const datesByYear = new Map<string, Set<string>>();

  function isHoliday(date: string): boolean {
    const year = date.slice(0, 4);
    const dates =
      datesByYear.get(year) ??
      new Set(holidays.getHolidays(year).map((day) => day.date.slice(0, 10)));
    datesByYear.set(year, dates);
    return dates.has(date) || (Boolean(country) && NEW_YEAR_BREAK.test(date));
  }

  return (at) => {
    const { date, weekday } = localDayAt(zone, at);
    const onTheWall = at + utcOffsetMinutes(zone, at) * MINUTE;
    return {
      date,
      weekday: WEEKDAYS.indexOf(weekday),
      hour: Math.floor(onTheWall / HOUR) % 24,
      holiday: isHoliday(date),
    };
  };
}

const calendars = new Map<string, Promise<Calendar>>();

/** With the nationwide public holidays of the zone's country. */
export function calendarOf(zone: string): Promise<Calendar> {
  const calendar = calendars.get(zone) ?? loadCalendar(zone);
  calendars.set(zone, calendar);
  return calendar;
}
