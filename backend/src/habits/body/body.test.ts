import { bodyMetricRoutes as routes } from "@gym/contract/habits/body/bodyMetric";
import {
  shownSteps,
  STEP_SOURCES,
  stepRoutes,
  type StepDay,
} from "@gym/contract/habits/body/steps";
import { MINUTE } from "@gym/contract/platform/durations";
import fc from "fast-check";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import type { Bearer } from "#test/client";
import { useTestServer } from "#test/server";
import { transact } from "#platform/db/transaction";
import { addDays, localDay, localDayAt } from "#platform/time/localDay";

const { client, server, db } = await useTestServer();

const reading = (time = "07:00:00", changes = {}) => ({
  id: randomUUID(),
  takenAt: `2030-03-01T${time}.000Z`,
  weightKg: 68.4,
  bodyFatPct: 22.3,
  source: "scale" as const,
  ...changes,
});
const readings = async (as: Bearer) =>
  (await client.call(routes.list, { as })).items;
const stepDays = async (as: Bearer) =>
  (await client.call(stepRoutes.list, { as })).items;

test("a reading takes the phone's day, or the chain's when it names none", async () => {
  const as = await client.makeMember();
  const undated = reading("20:00:00");
  const dated = reading("21:00:00", { date: "2030-03-01" });
  for (const body of [undated, dated])
    await client.call(routes.create, { as, body });
  expect(await readings(as)).toEqual([
    { ...undated, date: "2030-03-02" },
    dated,
  ]);
});

test("a reading within a minute of one from its source is ignored, and other sources stand beside it", async () => {
  const as = await client.makeMember();
  const first = reading();
  const statuses = [];
  for (const body of [
    first,
    reading("07:01:00", { weightKg: 70 }),
    reading("06:59:30"),
    reading("07:00:10", { source: "manual" }),
    reading("07:01:01"),
  ])
    statuses.push((await client.send(routes.create, { as, body })).status);
  expect(statuses).toEqual([201, 200, 200, 201, 201]);
  expect(await readings(as)).toHaveLength(3);
  expect(
    await client.call(routes.create, { as, body: reading("06:59:59") }),
  ).toMatchObject(first);
});

test("ten readings of one weighing sent at once are stored once, and a replay revives none", async () => {
  const as = await client.makeMember();
  const bodies = Array.from({ length: 10 }, (_, n) => reading(`07:00:0${n}`));
  const sendAll = () =>
    Promise.all(bodies.map((body) => client.call(routes.create, { as, body })));
  await sendAll();
  const stored = await readings(as);
  expect(stored).toHaveLength(1);
  await client.call(routes.remove, { as, params: stored[0] });
  await sendAll();
  expect(await readings(as)).toEqual([]);
});

test("only its owner corrects a reading", async () => {
  const [as, other] = await client.makeMembers(2);
  const body = reading();
  const change = { params: body, body: { ...body, weightKg: 67 } };
  await client.call(routes.create, { as, body });
  expect(
    (await client.send(routes.correct, { as: other, ...change })).status,
  ).toBe(404);
  await client.call(routes.correct, { as, ...change });
  expect(await readings(as!)).toMatchObject([{ weightKg: 67 }]);
});

test.each([
  ["weightKg", [20, 300], [19.9, 300.1, null, "68"]],
  ["bodyFatPct", [2, 70, null], [1.9, 70.1]],
  ["takenAt", ["2030-03-01T07:00:00+09:00"], ["2030-03-01", "soon"]],
])("%s keeps to its bounds", async (field, good, bad) => {
  const as = await client.makeMember();
  const send = (value: unknown) =>
    client.send(routes.create, {
      as,
      body: reading(undefined, { [field]: value }),
    });
  for (const value of good)
    expect((await send(value)).status).toBeLessThan(300);
  for (const value of bad)
    expect((await send(value)).body.fields).toHaveProperty(field);
});

test("a day shows the health store's steps, else the watch's, else the typed ones", async () => {
  const as = await client.makeMember();
  const shown = [];
  for (const [source, steps] of [
    ["health_store", 0],
    ["manual", 1000],
    ["watch", 5200],
    ["manual", 9000],
    ["health_store", 5000],
    ["health_store", 5300],
    ["watch", 7000],
    ["health_store", 0],
  ] as const) {
    const body = { date: "2030-03-01", source, steps };
    await client.call(stepRoutes.create, { as, body });
    shown.push((await stepDays(as)).map((day) => day.steps));
  }
  expect(shown).toEqual([
    [],
    [1000],
    [5200],
    [5200],
    [5000],
    [5300],
    [5300],
    [7000],
  ]);
});

test("page by page, the server shows the same steps as the phone works out", async () => {
  const day = fc.record<StepDay>({
    date: fc.integer({ min: 1, max: 5 }).map((n) => `2030-03-0${n}`),
    source: fc.constantFrom(...STEP_SOURCES),
    steps: fc.nat(2),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(day, { minLength: 6 }), async (days) => {
      const as = await client.makeMember();
      for (const body of days)
        await client.call(stepRoutes.create, { as, body });
      const listed = [];
      let cursor;
      do {
        const query = { limit: 2, cursor };
        const page = await client.call(stepRoutes.list, { as, query });
        listed.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);
      expect(listed).toEqual(shownSteps(days));
    }),
    { seed: 17, numRuns: 10 },
  );
});

test("steps that arrive after the end of the next day are shown, and the timely value is kept", async () => {
  const as = await client.makeMember();
  const { date } = localDayAt("Asia/Tokyo", await client.now());
  const { end } = localDay("Asia/Tokyo", addDays(date, 1));
  const send = (steps: number) =>
    client.call(stepRoutes.create, {
      as,
      body: { date, source: "health_store", steps },
    });
  await client.moveClock(new Date(end - 10 * MINUTE), as);
  await send(6000);
  await client.moveClock(new Date(end), as);
  await send(9000);
  expect(
    await db
      .selectFrom("stepDay")
      .select(["steps", "timelySteps"])
      .where("memberId", "=", as.id)
      .execute(),
  ).toEqual([{ steps: 9000, timelySteps: 6000 }]);
});

test("readings and steps are exported with the account and erased with it", async () => {
  const as = await client.makeMember();
  const day = { date: "2030-03-01", source: "watch", steps: 10 } as const;
  const stored = await client.call(routes.create, { as, body: reading() });
  await client.call(stepRoutes.create, { as, body: day });
  const { memberExporting, memberErasing } = server.platform.events;
  expect(await memberExporting.emit(as.id, "en")).toEqual(
    expect.arrayContaining([{ bodyMetrics: [stored] }, { steps: [day] }]),
  );
  const now = await client.now();
  await transact(db, (tx) => memberErasing.emit(tx, as.id, now));
  expect(await memberExporting.emit(as.id, "en")).toEqual(
    expect.arrayContaining([{ bodyMetrics: [] }, { steps: [] }]),
  );
});

test("a day's typed steps can be deleted, any number of times, and its other sources stay", async () => {
  const as = await client.makeMember();
  const days = [
    { date: "2030-03-02", steps: 900, source: "manual" },
    { date: "2030-03-01", steps: 800, source: "watch" },
  ];
  for (const body of days) await client.call(stepRoutes.create, { as, body });
  for (const params of [...days, ...days])
    await client.call(stepRoutes.remove, { as, params });
  expect((await client.call(stepRoutes.list, { as })).items).toEqual([days[1]]);
});
