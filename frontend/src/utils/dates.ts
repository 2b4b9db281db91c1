import moment from "moment";

export const DAY_FORMAT = "YYYY-MM-DD";
export const CLOCK_FORMAT = "HH:mm";

export type Instant = string | number | Date;

// moment reads ISO text by trying one pattern after another, so the engine reads it instead.

/** An instant on the clock of a place; with no offset, on the phone's own. */
export const momentAt = (instant: Instant, utcOffsetMinutes?: number) =>
  utcOffsetMinutes === undefined
    ? moment(new Date(instant))
    : moment(new Date(instant)).utcOffset(utcOffsetMinutes);

/** The calendar day, `YYYY-MM-DD`, on which an instant falls. */
export const dayOf = (instant: Instant, utcOffsetMinutes?: number) =>
  momentAt(instant, utcOffsetMinutes).format(DAY_FORMAT);

export const momentOn = (day: string) => moment.utc(new Date(day));

export const addDays = (day: string, days: number) =>
  momentOn(day).add(days, "days").format(DAY_FORMAT);

export const daysBetween = (from: string, to: string) =>
  momentOn(to).diff(momentOn(from), "days");

/** 0 is Sunday. */
export const weekdayOf = (day: string) => momentOn(day).day();
