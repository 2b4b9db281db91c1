import { HOUR } from "../platform/durations";
import { everyDay } from "./openHours";
import { expect, test } from "vitest";
import { openSpansOn, openStateAt } from "./openingHours";

const gym = (hours, more = {}) => ({
  timeZone: "Asia/Tokyo",
  closedDates: [],
  openHours: { ...everyDay("closed"), ...hours },
  ...more,
});
const tokyo = (time) => Date.parse(`${time}+09:00`);
const lateFriday = {
  fri: { open: "18:00", close: "02:00" },
  sat: { open: "10:00", close: "20:00" },
};

test("a span past midnight belongs to the day it opens; open is inclusive and close exclusive", () => {
  const schedule = gym(lateFriday);
  expect(openStateAt(schedule, tokyo("2030-01-05T01:30"))).toEqual({
    open: true,
    changesAt: tokyo("2030-01-05T02:00"),
  });
  expect(openStateAt(schedule, tokyo("2030-01-05T02:00"))).toEqual({
    open: false,
    changesAt: tokyo("2030-01-05T10:00"),
  });
  expect(openStateAt(schedule, tokyo("2030-01-05T10:00")).open).toBe(true);
});

test("a closed date shuts the calendar day and drops the span that would open on it", () => {
  const closedSaturday = gym(lateFriday, { closedDates: ["2030-01-05"] });
  expect(openStateAt(closedSaturday, tokyo("2030-01-04T23:00"))).toEqual({
    open: true,
    changesAt: tokyo("2030-01-05T00:00"),
  });
  expect(
    openStateAt(
      gym(lateFriday, { closedDates: ["2030-01-04"] }),
      tokyo("2030-01-05T01:00"),
    ).open,
  ).toBe(false);
});

test.each(["24:00", "00:00"])("a close of %s is midnight", (close) => {
  expect(
    openStateAt(
      gym({ fri: { open: "10:00", close } }),
      tokyo("2030-01-04T12:00"),
    ).changesAt,
  ).toBe(tokyo("2030-01-05T00:00"));
});

test("a lunch break closes the gym, and a 24-hour gym never closes", () => {
  const withBreak = gym({
    fri: [
      { open: "14:00", close: "20:00" },
      { open: "08:00", close: "12:00" },
    ],
  });
  expect(openStateAt(withBreak, tokyo("2030-01-04T12:30"))).toEqual({
    open: false,
    changesAt: tokyo("2030-01-04T14:00"),
  });
  expect(openStateAt(gym(everyDay("24h")), tokyo("2030-01-04T12:30"))).toEqual({
    open: true,
    changesAt: null,
  });
});

test.each([
  ["Europe/Berlin", "2027-03-28", 23],
  ["Europe/Berlin", "2027-10-31", 25],
  ["America/Santiago", "2027-09-05", 23],
])("in %s, %s is open for %i hours", (timeZone, date, hours) => {
  const spans = openSpansOn(gym(everyDay("24h"), { timeZone }), date);
  expect(spans.map(({ start, end }) => (end - start) / HOUR)).toEqual([hours]);
});
