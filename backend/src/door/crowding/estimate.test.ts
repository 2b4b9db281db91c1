import { HOUR, MINUTE } from "@gym/contract/platform/durations";
import { expect, test } from "vitest";
import { makeGymWithDoor } from "#test/door";
import { useTestServer } from "#test/server";
import { simulateGyms } from "#test/simulatedGyms";
import { startOfHour } from "../forecast/hours";
import {
  chainPattern,
  chanceInside,
  emptyTally,
  patternOf,
  STEP,
  tallyOf,
} from "./stayPattern";

const started = await useTestServer();
const { client, server, db, wait } = started;

test("by their second day, simulated gyms read right although exits are missed", async () => {
  const [forgetful, careful] = await simulateGyms(
    started,
    [
      { stayMinutes: 60, missedShare: 0.4 },
      { stayMinutes: 90, missedShare: 0 },
    ],
    { days: 2, scoredFromDay: 2 },
  );
  expect(forgetful.openVisitsRight).toBeLessThan(0.5);
  expect(forgetful.right).toBeGreaterThanOrEqual(0.87);
  expect(careful.right).toBeGreaterThanOrEqual(0.97);
}, 240_000);

test("a new gym starts from the chain's figures, which its history follows too", async () => {
  const door = await makeGymWithDoor(client);
  const hour = startOfHour(server.clock.now()) + HOUR;
  await server.clock.moveTo(new Date(hour));
  await door.enter(...(await client.makeMembers(30)));
  expect(await door.occupancy()).toMatchObject({ count: 30, level: "high" });

  await wait(3.5 * HOUR);
  await door.heartbeat();
  expect(await door.occupancy()).toMatchObject({ count: null, level: "low" });
  const forStaff = await door.exactOccupancy();
  expect(forStaff).toMatchObject({ count: 30, level: "low" });
  expect(forStaff.missedExitShare).toBeGreaterThan(0.15);

  // As the release before stored them, and as its migration leaves them.
  const { crowdHistory } = server.services;
  const { locationId } = door;
  const hours = [hour, hour + 3 * HOUR].map((at) => new Date(at));
  await crowdHistory.store(hours.map((at) => ({ locationId, at, count: 30 })));
  await db
    .insertInto("crowdRework")
    .values(hours.map((at) => ({ hour: at, dueAt: at })))
    .execute();
  await client.moveClock(new Date(hour + 5 * HOUR));
  const [first, last, ...others] = await crowdHistory.read(
    locationId,
    6 * HOUR,
  );
  expect(first.count).toBeGreaterThan(27);
  expect(last.count).toBeLessThan(4);
  expect(others).toEqual([]);
});

test("where habits hold, those who always scan out count for longer than those who never do", async () => {
  const doors = [await makeGymWithDoor(client), await makeGymWithDoor(client)];
  const tally = tallyOf(
    Array.from({ length: 400 }, (_, n) => ({
      stay: (n % 4 === 0 ? 30 : 90) * MINUTE,
      scansOut: n % 2 === 0,
    })),
  );
  tally.pairs = { all: 40_000, later: 20_000, earlier: 20_000, both: 19_000 };
  await server.services.stays.assume(
    new Map(doors.map(({ locationId }) => [locationId, tally])),
  );
  for (const [index, door] of doors.entries()) {
    const members = await client.makeMembers(10);
    for (let visits = 0; visits < 3; visits++) {
      await door.enter(...members);
      if (index === 0) await door.exit(...members);
    }
    await door.enter(...members);
  }
  await wait(HOUR);
  const estimates = () =>
    Promise.all(
      doors.map(async (door) => (await door.exactOccupancy()).estimate),
    );
  await expect.poll(estimates, { timeout: 20_000 }).toEqual([10, 5]);
});

/** Half of the visits are scanned out, after 30 or 60 minutes. The other half end as given. */
function patternWith(unscannedMinutes, pairs = {}) {
  const tally = emptyTally();
  tally.scanned[(30 * MINUTE) / STEP] = tally.scanned[HOUR / STEP] = 100;
  tally.unscanned[(unscannedMinutes * MINUTE) / STEP] = 200;
  Object.assign(tally.pairs, pairs);
  return patternOf(tally, chainPattern([tally]));
}

test("an open visit counts by S / (S + p (1 - S)), and by more where leavers soon say so", () => {
  expect(chanceInside(patternWith(238), 0)).toBe(1);
  expect(chanceInside(patternWith(238), 50 * MINUTE)).toBeCloseTo(2 / 3);
  expect(chanceInside(patternWith(238), 70 * MINUTE)).toBe(0);
  expect(chanceInside(patternWith(40), 50 * MINUTE)).toBe(1);
});

test("a member's own record counts only as far as habits have proved to hold", () => {
  const pairs = { all: 4000, later: 2000, earlier: 2000 };
  const chance = (both, missed) =>
    chanceInside(patternWith(238, { ...pairs, both }), 50 * MINUTE, {
      visits: 10,
      missed,
    });
  expect(chance(1000, 0)).toBe(chance(1000, 10));
  expect(chance(1800, 0)).toBeGreaterThan(0.95);
  expect(chance(1800, 10)).toBeLessThan(0.55);
});
