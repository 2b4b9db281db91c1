import { WEEKDAYS } from "@gym/contract/gyms/openHours";
import fc from "fast-check";
import { expect, test } from "vitest";
import { openSpansOn } from "@gym/contract/gyms/openingHours";
import { parseDateList } from "#platform/files/dates";
import { formatHours, parseHours } from "./hoursNotation";

test.each([
  ["24/7", "Mo-Su 00:00-24:00", 0],
  ["24/7 || closed", "Mo-Su 00:00-24:00", 0],
  ['24/7 || "ring the bell"', "Mo-Su 00:00-24:00", 1],
  [
    "Mo-Fr 08:00-20:00 || 10:00-21:00",
    "Mo-Fr 08:00-21:00; Sa-Su 10:00-21:00",
    0,
  ],
  ["Open 24 hours", "Mo-Su 00:00-24:00", 0],
  ["２４時間営業", "Mo-Su 00:00-24:00", 0],
  ["Mo-Sa 24 hours, Su 08:00-20:00", "Mo-Sa 00:00-24:00; Su 08:00-20:00", 0],
  ["6:00 – 22:00", "Mo-Su 06:00-22:00", 0],
  [
    "Mo-Su 08:00-20:00; We off",
    "Mo-Tu 08:00-20:00; We off; Th-Su 08:00-20:00",
    0,
  ],
  ["Fr-Mo 18:00-26:00", "Mo 18:00-02:00; Tu-Th off; Fr-Su 18:00-02:00", 0],
  [
    "Mo-Fr 08:00-12:00, 14:00-18:00, Sa, Su 10:00-12:00",
    "Mo-Fr 08:00-12:00,14:00-18:00; Sa-Su 10:00-12:00",
    0,
  ],
  [
    "Mo-Fr 16:00-20:00, Tu 09:00-11:00+",
    "Mo 16:00-20:00; Tu 09:00-11:00,16:00-20:00; We-Fr 16:00-20:00; Sa-Su off",
    1,
  ],
  ["月-金 ７:００〜２３:００", "Mo-Fr 07:00-23:00; Sa-Su off", 0],
  [
    "Do 10:00-11:00; Do 17:00-19:00",
    "Mo-We off; Th 10:00-11:00,17:00-19:00; Fr-Su off",
    1,
  ],
  ["Mo-Su,PH 07:00-21:00; Dec 25 off", "Mo-Su 07:00-21:00", 2],
  [
    'Mo-Sa 07:00-21:00 "ring; then wait"; Su "on request"; PH off',
    "Mo-Sa 07:00-21:00; Su off",
    3,
  ],
])("%s reads as %s", (text, understood, noteCount) => {
  const { openHours, notes } = parseHours(text);
  expect([formatHours(openHours), notes.length]).toEqual([
    understood,
    noteCount,
  ]);
});

test.each([
  "",
  "24-Jul",
  "Jul 24",
  "Mo-Fr 25:00-26:00",
  "Mo-Fr 9-17",
  "Mo-Xy 09:00-17:00",
  "Mo 09:60-17:00",
])("“%s” is refused", (text) => {
  expect(() => parseHours(text)).toThrow("not readable as hours");
});

test("any week survives being written and read", () => {
  const time = fc
    .integer({ min: 0, max: 47 })
    .map(
      (half) => `${String(half >> 1).padStart(2, "0")}:${half % 2 ? 30 : "00"}`,
    );
  const span = fc.record({
    open: time,
    close: fc.oneof(time, fc.constant("24:00")),
  });
  const day = fc.oneof(
    fc.constantFrom("24h", "closed"),
    span,
    fc.array(span, { minLength: 1, maxLength: 3 }),
  );
  const openTimes = (openHours) =>
    WEEKDAYS.map((_, offset) =>
      openSpansOn(
        { timeZone: "UTC", openHours, closedDates: [] },
        `2030-01-0${offset + 1}`,
      ),
    );
  fc.assert(
    fc.property(
      fc.record(Object.fromEntries(WEEKDAYS.map((name) => [name, day]))),
      (week) => {
        const { openHours, notes } = parseHours(formatHours(week));
        expect([openTimes(openHours), notes]).toEqual([openTimes(week), []]);
      },
    ),
    { seed: 8, numRuns: 300 },
  );
});

test("dates read in the spellings that have one meaning", () => {
  expect(
    parseDateList(
      "2030/1/2 02.01.2030, 2 Jan 2030; ２０３０年１月２日 January 2, 2030 2030-01-02 00:00:00",
    ),
  ).toEqual(["2030-01-02"]);
  expect(parseDateList("31/12/2030 12/30/2030 1/1/2030")).toEqual([
    "2030-01-01",
    "2030-12-30",
    "2030-12-31",
  ]);
  expect(() => parseDateList("01/02/2030")).toThrow("day-first or month-first");
  for (const text of ["2030-02-30", "47484", "1/1/30"])
    expect(() => parseDateList(text)).toThrow("not a date");
});
