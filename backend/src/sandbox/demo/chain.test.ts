import { authRoutes } from "@gym/contract/members/accounts/auth";
import { slotRoutes } from "@gym/contract/booking/slots";
import { DAY } from "@gym/contract/platform/durations";
import { BOOKABLE_TYPES } from "@gym/contract/gyms/location";
import { locationRoutes } from "@gym/contract/door/search";
import { gateRoutes } from "@gym/contract/door/entry/scan";
import { overviewRoutes } from "@gym/contract/office/overview";
import { expect, onTestFinished, test } from "vitest";
import { codeOf } from "#test/door";
import { spawnServer } from "#test/serverProcess";
import { scratchStorage } from "#test/storage";
import { after } from "#platform/time/clock";
import { addDays, localDayAt } from "#platform/time/localDay";

async function expectSomeBookings(client, gym) {
  const today = localDayAt("Asia/Tokyo", await client.now()).date;
  const states = [];
  for (const type of BOOKABLE_TYPES) {
    const { items } = await client.call(slotRoutes.gymSlots, {
      params: { id: gym.id },
      query: { type, date: addDays(today, 1) },
    });
    states.push(...items.map(({ state }) => state));
  }
  const taken = states.filter((state) => state === "taken").length;
  expect(taken).toBeGreaterThan(0);
  expect(taken).toBeLessThan(states.length / 3);

  const { bookingsToday } = await client.call(overviewRoutes.overview);
  expect(bookingsToday).toHaveLength(BOOKABLE_TYPES.length);
  for (const { booked, attended } of bookingsToday)
    expect(booked + attended).toBeGreaterThan(0);
}

async function expectAlive(client) {
  const { items } = await client.call(locationRoutes.search);
  expect(items).toHaveLength(30);
  expect(items.filter((gym) => gym.occupancy.level === null)).toEqual([]);
  expect(items[0]).toMatchObject({ openNow: true, simulated: true });
  expect(items[0].occupancy.count).toBeGreaterThanOrEqual(4);
  await expectSomeBookings(client, items[0]);
}

test("the demo chain is alive at the first start, after a clock jump and after a kill", async () => {
  const storage = await scratchStorage();
  const environment = { ...storage.environment, DEMO_DATA: "on" };
  let server = await spawnServer(environment);
  onTestFinished(async () => {
    await server.stop();
    await storage.remove();
  });
  await expectAlive(server.client);
  await expect.poll(server.output).toContain("Test card");
  const key = /#key=([\w-]+)/.exec(server.output())[1];
  const [, email, password] = /Demo member\s+(\S+)\s+(\S+)/.exec(
    server.output(),
  );

  await server.client.moveClock(after(await server.client.now(), 400 * DAY));
  await expectAlive(server.client);

  await server.stop("SIGKILL");
  server = await spawnServer(environment);
  await expectAlive(server.client);
  const member = await server.client.call(authRoutes.logIn, {
    body: { email, password },
  });
  const body = { token: await codeOf(server.client, member), direction: "in" };
  expect(
    await server.client.call(gateRoutes.scan, { as: key, body }),
  ).toMatchObject({ open: true });
});
