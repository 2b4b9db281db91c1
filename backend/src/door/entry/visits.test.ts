import { HOUR, MINUTE } from "@gym/contract/platform/durations";
import { entryRoutes } from "@gym/contract/door/entry/visit";
import { gateAdminRoutes } from "@gym/contract/office/gates";
import { expect, test } from "vitest";
import { makeGymWithDoor } from "#test/door";
import { useTestServer } from "#test/server";
import { transact } from "#platform/db/transaction";
import { after } from "#platform/time/clock";

const { client, server, db } = await useTestServer();

async function inside() {
  const door = await makeGymWithDoor(client, { name: "Near Gym" });
  const as = await client.makeMember();
  await door.enter(as);
  const presence = () => client.call(entryRoutes.presence, { as });
  const history = async () =>
    (await client.call(entryRoutes.visits, { as })).items;
  return { door, as, presence, history, visit: (await presence()).visit! };
}

test("the current visit follows the scans", async () => {
  const { door, as, presence, visit } = await inside();
  expect(visit).toMatchObject({
    locationName: "Near Gym",
    exitAt: null,
    utcOffsetMinutes: 540,
  });
  expect((await presence()).lastScan).toEqual({
    at: visit.entryAt,
    direction: "in",
  });
  await door.exit(as);
  expect(await presence()).toMatchObject({
    visit: null,
    lastScan: { direction: "out" },
  });
});

test("entering again, here or elsewhere, closes the earlier visit", async () => {
  const { door, as, history } = await inside();
  const far = await makeGymWithDoor(client, { name: "Far Gym" });
  await door.enter(as);
  await far.enter(as);
  expect([await door.count(), await far.count()]).toEqual([0, 1]);
  expect(await history()).toMatchObject([
    { locationName: "Far Gym", closedBy: null },
    { locationName: "Near Gym", closedBy: "reentry" },
    { locationName: "Near Gym", closedBy: "reentry" },
  ]);
});

test("“I've left” closes that visit alone, and only for its member", async () => {
  const { door, as, visit } = await inside();
  const params = { id: visit.id };
  const stranger = await client.makeMember();
  const refused = await client.send(entryRoutes.leave, {
    as: stranger,
    params,
  });
  expect([refused.status, await door.count()]).toEqual([404, 1]);

  const left = await client.call(entryRoutes.leave, { as, params });
  expect([left.closedBy, await door.count()]).toEqual(["member", 0]);
  await door.enter(as);
  expect(await client.call(entryRoutes.leave, { as, params })).toEqual(left);
  expect(await door.count()).toBe(1);
});

test.each([
  [10, 10],
  [-30, 0],
  [500, 60],
])(
  "a leaving time %i minutes after entry, sent at 60, is kept as %i",
  async (given, kept) => {
    const { as, visit } = await inside();
    const entryAt = new Date(visit.entryAt);
    await client.moveClock(after(entryAt, HOUR), as);
    const { exitAt } = await client.call(entryRoutes.leave, {
      as,
      params: { id: visit.id },
      body: { leftAt: after(entryAt, given * MINUTE).toISOString() },
    });
    expect(Math.floor((Date.parse(exitAt!) - Number(entryAt)) / MINUTE)).toBe(
      kept,
    );
  },
);

test.each([["before"], ["after"]])(
  "an exit scan after four hours, %s the job has run, is shown but does not stretch the visit",
  async (order) => {
    const { door, as, presence, history, visit } = await inside();
    await server.clock.moveTo(after(server.clock.now(), 250 * MINUTE));
    if (order === "after")
      await server.sweeper.drain(server.services.visits.sweeps);
    await client.refresh(as);
    expect((await presence()).visit).toBeNull();
    await door.exit(as);
    const exitAt = after(new Date(visit.entryAt), 4 * HOUR).toISOString();
    const lateExitAt = (await presence()).lastScan!.at;
    await door.exit(as);
    expect(await history()).toMatchObject([
      { exitAt, closedBy: "timeout", lateExitAt },
    ]);
  },
);

test("an exit scan at another gym closes the visit without saying how long it was", async () => {
  const { door, as, history } = await inside();
  await (await makeGymWithDoor(client)).exit(as);
  expect(await history()).toMatchObject([{ closedBy: "elsewhere" }]);
  expect(await door.count()).toBe(0);
});

test("history comes a page at a time, newest first", async () => {
  const { door, as, history } = await inside();
  for (let n = 0; n < 4; n++) await door.enter(as);
  const first = await client.call(entryRoutes.visits, {
    as,
    query: { limit: 3 },
  });
  const rest = await client.call(entryRoutes.visits, {
    as,
    query: { limit: 3, cursor: first.nextCursor! },
  });
  expect([...first.items, ...rest.items]).toEqual(await history());
  expect([rest.items.length, rest.nextCursor]).toEqual([2, null]);
});

test("staff correct a count by saying that the gym is empty", async () => {
  const { door, history } = await inside();
  const other = await inside();
  const params = { locationId: door.locationId };
  expect(await client.call(gateAdminRoutes.emptyGym, { params })).toEqual({
    closed: 1,
  });
  expect([await door.count(), await other.door.count()]).toEqual([0, 1]);
  expect(await history()).toMatchObject([{ closedBy: "staff" }]);
});

test("visits are exported, and deleting the account closes the open one", async () => {
  const { door, as, visit } = await inside();
  const { memberExporting, memberErasing } = server.platform.events;
  expect(await memberExporting.emit(as.id, "en")).toContainEqual({
    visits: [visit],
  });
  await transact(db, (tx) => memberErasing.emit(tx, as.id, server.clock.now()));
  expect(await door.count()).toBe(0);
});
