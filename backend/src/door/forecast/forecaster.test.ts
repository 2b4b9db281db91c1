import { DAY, HOUR } from "@gym/contract/platform/durations";
import fc from "fast-check";
import { execFile } from "node:child_process";
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { expect, onTestFinished, test } from "vitest";
import { calendarOf } from "./calendar";
import { CrowdRecord } from "./crowdRecord";
import { Forecaster } from "./forecaster";
import { hoursFrom } from "./hours";
import { misses, replay } from "./replay";

const tokyo = await calendarOf("Asia/Tokyo");
const berlin = await calendarOf("Europe/Berlin");
const START = Date.parse("2030-02-04T00:00Z");

function weeklyCrowd(calendar, at) {
  const { weekday, hour, holiday } = calendar(at);
  const peak = weekday >= 5 || holiday ? 11 : 19;
  return 2 + 30 * Math.exp(-((hour - peak) ** 2) / 12);
}

const series = (weeks, countAt) =>
  new Map(hoursFrom(START, weeks * 168).map((at) => [at, countAt(at)]));

function trained(counts, calendar, until = Infinity) {
  const record = new CrowdRecord(calendar);
  for (const [at, count] of counts) if (at < until) record.observe(at, count);
  return new Forecaster(record);
}

const alone = (counts) => replay([{ counts }], berlin)[0];

test("a steady week is followed across a change of the clocks", () => {
  const counts = series(9, (at) => weeklyCrowd(berlin, at));
  const monday = Date.parse("2030-04-01T19:00+02:00");
  expect(
    trained(counts, berlin, monday - 23 * HOUR).predict(monday),
  ).toBeCloseTo(32, 0);
});

test("a public holiday is forecast like a Sunday", () => {
  const counts = series(13, (at) => weeklyCrowd(tokyo, at));
  const showaDay = Date.parse("2030-04-29T11:00+09:00");
  expect(tokyo(showaDay)).toEqual({
    date: "2030-04-29",
    weekday: 0,
    hour: 11,
    holiday: true,
  });
  expect(
    trained(counts, tokyo, showaDay - 23 * HOUR).predict(showaDay),
  ).toBeCloseTo(32, 0);
});

test("a zone with no country has no holidays", async () => {
  expect(
    (await calendarOf("UTC"))(Date.parse("2030-01-01T05:00Z")),
  ).toMatchObject({ hour: 5, holiday: false });
});

test.each([0.1, 1, 10])(
  "busy and slack days are picked up, at %d times the size",
  (size) => {
    const turnout = fc.sample(fc.noBias(fc.integer({ min: 60, max: 140 })), {
      seed: 3,
      numRuns: 200,
    });
    const counts = series(
      12,
      (at) =>
        (size *
          weeklyCrowd(berlin, at) *
          turnout[Math.floor((at - START) / DAY)]) /
        100,
    );
    const nextHour = misses(counts, berlin, alone(counts)).filter(
      ({ horizon }) => horizon === 1,
    );
    const total = (field) =>
      nextHour.reduce((sum, miss) => sum + miss[field], 0);
    expect(total("error") / total("usualError")).toBeLessThan(0.4);
  },
);

const raggedHistory = fc
  .array(
    fc.tuple(
      fc.oneof(
        { weight: 20, arbitrary: fc.constant(1) },
        fc.integer({ min: 2, max: 400 }),
      ),
      fc.oneof(
        fc.constant(0),
        fc.integer({ min: 0, max: 3 }),
        fc.integer({ min: 0, max: 500 }),
      ),
    ),
    { minLength: 1, maxLength: 300, size: "max" },
  )
  .map((steps) => {
    let at = START;
    return new Map(steps.map(([gap, count]) => [(at += gap * HOUR), count]));
  });

test("any history gives forecasts that are plausible and never look ahead", () => {
  fc.assert(
    fc.property(
      raggedHistory,
      raggedHistory,
      fc.nat(),
      (counts, others, pick) => {
        const cut = [...counts.keys()][pick % counts.size];
        const altered = (gym) =>
          new Map(
            [...gym].map(([at, count]) => [at, at > cut ? count + 50 : count]),
          );
        const first = (gyms) =>
          replay(
            gyms.map((counts) => ({ counts })),
            berlin,
          )[0];
        const madeByCut = (all) =>
          all.filter(({ at, horizon }) => at - horizon * HOUR <= cut);
        const predictions = first([counts, others]);
        const most = Math.max(1, ...counts.values());
        expect(
          predictions.filter(
            ({ predicted }) => !(predicted >= 0 && predicted <= most + 1e-9),
          ),
        ).toEqual([]);
        expect(madeByCut(first([counts, others].map(altered)))).toEqual(
          madeByCut(predictions),
        );
      },
    ),
    { seed: 11, numRuns: 25 },
  );
});

async function backtest(input, zone) {
  const folder = await mkdtemp(join(tmpdir(), "backtest-"));
  onTestFinished(() => rm(folder, { recursive: true }));
  const [file, out] = [join(folder, "in.csv"), join(folder, "out.csv")];
  await writeFile(file, input);
  const script = join(import.meta.dirname, "backtest.ts");
  await promisify(execFile)(process.execPath, [
    "--import=tsx",
    script,
    file,
    "--zone",
    zone,
    "--out",
    out,
  ]);
  return (await readFile(out, "utf8")).split("\n");
}

test("the backtest writes each horizon for each gym, whatever the rows' order", async () => {
  const rows = hoursFrom(START, 48).map(
    (at) => `"Gym, North",${new Date(at).toISOString()},10`,
  );
  const lines = await backtest(
    ["gym,timestamp_utc,count", ...rows.reverse()].join("\r\n"),
    "Asia/Tokyo",
  );
  expect(lines[0]).toBe("gym,timestamp_utc,horizon_h,predicted");
  for (const horizon of [1, 3, 24])
    expect(lines).toContainEqual(
      expect.stringMatching(
        `^"Gym, North",2030-02-05T23:00:00Z,${horizon},(9|10)\\.`,
      ),
    );
}, 60_000);

test("the backtest names a row that it cannot read", async () => {
  await expect(
    backtest("gym,timestamp_utc,count\nA,yesterday,3", "UTC"),
  ).rejects.toThrow("Row 1 needs");
}, 60_000);
