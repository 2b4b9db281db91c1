import moment from "moment";

export const DAY_FORMAT = "YYYY-MM-DD";
export const CLOCK_FORMAT = "HH:mm";

export type Instant = string | number | Date;

/** An instant on the clock of a place; with no offset, on the phone's own. */
export const momentAt = (instant: Instant, utcOffsetMinutes?: number) =>
  utcOffsetMinutes === undefined
    ? moment(instant)
    : moment(instant).utcOffset(utcOffsetMinutes);

/** The calendar day, `YYYY-MM-DD`, on which an instant falls. */
export const dayOf = (instant: Instant, utcOffsetMinutes?: number) =>
  momentAt(instant, utcOffsetMinutes).format(DAY_FORMAT);

export const addDays = (day: string, days: number) =>
  moment.utc(day).add(days, "days").format(DAY_FORMAT);

export const daysBetween = (from: string, to: string) =>
  moment.utc(to).diff(moment.utc(from), "days");

/** 0 is Sunday. */
export const weekdayOf = (day: string) => moment.utc(day).day();
