import { workoutRoutes as routes } from "@gym/contract/habits/workout";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { useTestServer } from "#test/server";
import { transact } from "#platform/db/transaction";
import type { Bearer } from "#test/client";

const { client, server, db } = await useTestServer();

const entry = {
  exercise: "Leg press",
  sets: 2,
  reps: 10,
  weightKg: 22.5,
  minutes: 3,
};
const workout = (date = "2030-03-01", changes = {}) => ({
  id: randomUUID(),
  date,
  programId: null,
  entries: [{ ...entry, ...changes }],
});
const history = async (as: Bearer) =>
  (await client.call(routes.list, { as })).items;

test("ten copies sent at once are stored once", async () => {
  const as = await client.makeMember();
  const body = workout();
  const answers = await Promise.all(
    Array.from({ length: 10 }, () => client.send(routes.create, { as, body })),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([
    ...Array(9).fill(200),
    201,
  ]);
  expect(await history(as)).toEqual([body]);
});

test("a replay undoes neither a correction nor a deletion", async () => {
  const as = await client.makeMember();
  const body = workout();
  const params = { id: body.id };
  const corrected = { ...workout("2030-03-02", { reps: 12 }), ...params };
  await client.call(routes.create, { as, body });
  await client.call(routes.correct, { as, params, body: corrected });
  expect(await client.send(routes.create, { as, body })).toMatchObject({
    status: 200,
    body: corrected,
  });

  expect((await client.send(routes.remove, { as, params })).status).toBe(204);
  expect((await client.send(routes.remove, { as, params })).status).toBe(204);
  expect((await client.send(routes.create, { as, body })).status).toBe(200);
  expect((await client.send(routes.correct, { as, params, body })).status).toBe(
    404,
  );
  expect(await history(as)).toEqual([]);
  expect(
    await db
      .selectFrom("workout")
      .select("entries")
      .where("id", "=", body.id)
      .execute(),
  ).toEqual([{ entries: [] }]);
});

test("another member can neither see, change nor block a workout", async () => {
  const [owner, other] = await client.makeMembers(2);
  const body = workout();
  const params = { id: body.id };
  await client.call(routes.create, { as: owner, body });
  expect(
    (await client.send(routes.correct, { as: other, params, body })).status,
  ).toBe(404);
  expect((await client.send(routes.remove, { as: other, params })).status).toBe(
    404,
  );
  const own = { ...workout("2030-04-01"), ...params };
  expect(
    await client.send(routes.create, { as: other, body: own }),
  ).toMatchObject({ status: 201, body: own });
  expect(await history(owner!)).toEqual([body]);
});

test.each([
  ["reps", [1, 200], [0, 201, 1.5]],
  ["weightKg", [0, 300], [-0.1, 300.1]],
  ["minutes", [1, 300], [0, 301]],
  ["sets", [1, 100], [0, 101]],
  ["exercise", ["'; <b>腹筋"], ["", "a\0", "x".repeat(81)]],
])("%s keeps to its bounds", async (field, good, bad) => {
  const as = await client.makeMember();
  const send = (value: unknown) =>
    client.send(routes.create, {
      as,
      body: workout(undefined, { [field]: value }),
    });
  for (const value of good) expect((await send(value)).status).toBe(201);
  for (const value of bad)
    expect((await send(value)).body.fields).toHaveProperty([
      `entries.0.${field}`,
    ]);
});

test("a range is paged latest first, with nothing lost inside a day", async () => {
  const as = await client.makeMember();
  const logs = ["01", "02", "02", "02", "03", "04"].map((day) =>
    workout(`2030-03-${day}`),
  );
  for (const body of logs) await client.call(routes.create, { as, body });
  const query = { from: "2030-03-02", to: "2030-03-03", limit: 2 };
  const first = await client.call(routes.list, { as, query });
  const second = await client.call(routes.list, {
    as,
    query: { ...query, cursor: first.nextCursor! },
  });
  expect([...first.items, ...second.items]).toEqual(logs.slice(1, 5).reverse());
  expect(second.nextCursor).toBeNull();
});

test("streaks count days, across a month's end, and leave out deleted workouts", async () => {
  const as = await client.makeMember();
  const logs = [
    "02-27",
    "02-28",
    "02-28",
    "03-01",
    "03-02",
    "03-03",
    "03-04",
  ].map((day) => workout(`2030-${day}`));
  for (const body of logs) await client.call(routes.create, { as, body });
  await client.call(routes.remove, { as, params: logs[4] });
  const streaks = (to: string) =>
    client.call(routes.streaks, { as, query: { to } });
  expect(await streaks("2030-03-04")).toEqual({ current: 2, best: 3 });
  expect(await streaks("2030-03-05")).toEqual({ current: 0, best: 3 });
  expect(await streaks("2030-01-01")).toEqual({ current: 0, best: 0 });
});

test("workouts are exported with the account and erased with it", async () => {
  const as = await client.makeMember();
  const body = workout();
  await client.call(routes.create, { as, body });
  const { memberExporting, memberErasing } = server.platform.events;
  expect(await memberExporting.emit(as.id, "en")).toContainEqual({
    workouts: [body],
  });
  const now = await client.now();
  await transact(db, (tx) => memberErasing.emit(tx, as.id, now));
  expect(
    await db
      .selectFrom("workout")
      .selectAll()
      .where("memberId", "=", as.id)
      .execute(),
  ).toEqual([]);
});
