import { DAY, HOUR } from "@gym/contract/platform/durations";
import { everyDay } from "@gym/contract/gyms/openHours";
import { locationAdminRoutes } from "@gym/contract/office/locations";
import {
  overviewRoutes as routes,
  type GymQuery,
} from "@gym/contract/office/overview";
import { membershipRoutes } from "@gym/contract/members/membership/membership";
import { expect, test } from "vitest";
import { signUpByEmail } from "#test/accounts";
import { membershipOf, testCardToken } from "#test/membership";
import { bookingGym } from "#test/booking";
import { makeDoor, makeGymWithDoor } from "#test/door";
import { useTestServer } from "#test/server";
import { hoursFrom } from "#door/forecast/hours";

const { client, server, db } = await useTestServer();
const inTokyo = (time: string) => new Date(`2041-06-${time}+09:00`);
await client.moveClock(inTokyo("10T09:00"));

const namesOf = async (query: Partial<GymQuery>) =>
  (await client.call(routes.gyms, { query })).items.map((gym) => gym.name);
const healthAt = async (id: string) =>
  (await client.call(routes.gym, { params: { id } })).gates[0]!.health;

test("gyms are searched, sorted and counted by how crowded they are", async () => {
  const full = await makeGymWithDoor(client, { name: "Café 10", capacity: 2 });
  const roomy = await makeGymWithDoor(client, { name: "Café 9", code: "K-9" });
  await client.makeGym({ name: "No gate" });
  await client.makeGym({ name: "Shut", openHours: everyDay("closed") });
  await full.enter(...(await client.makeMembers(2)));
  await roomy.enter(...(await client.makeMembers(3)));
  expect(await namesOf({ q: "cafe" })).toEqual(["Café 9", "Café 10"]);
  expect(await namesOf({ q: "k-9" })).toEqual(["Café 9"]);
  expect(
    await client.call(routes.gyms, {
      query: { sort: "crowding", order: "desc", limit: 1 },
    }),
  ).toMatchObject({
    items: [{ name: "Café 10", occupancy: { count: 2, level: "high" } }],
    total: 4,
  });
  expect(await client.call(routes.overview)).toMatchObject({
    peopleInside: 5,
    gyms: { low: 1, medium: 0, high: 1, unavailable: 1, closed: 1 },
  });
});

test("today's bookings show no-shows before any sweep has run", async () => {
  const gym = await bookingGym(client, ["golf", "nail"]);
  const [came, absent, later, tomorrow] = await client.makeMembers(4);
  await gym.book(came!, gym.at(0, "10:00"));
  await gym.book(absent!, gym.at(0, "10:00"), "nail");
  await gym.book(later!, gym.at(0, "23:30"));
  await gym.book(tomorrow!, gym.at(1, "00:00"));
  await (await makeDoor(client, gym.id)).enter(came!);
  await server.clock.moveTo(inTokyo("10T10:20"));
  expect((await client.call(routes.overview)).bookingsToday).toEqual(
    expect.arrayContaining([
      { type: "golf", booked: 1, attended: 1, noShows: 0 },
      { type: "nail", booked: 0, attended: 0, noShows: 1 },
    ]),
  );
});

test("trends count by the chain's day, without simulated visitors", async () => {
  await client.moveClock(inTokyo("11T00:30"));
  const [mover, quiet, simulated] = await client.makeMembers(3);
  await membershipOf(client, mover!).cancel("moving");
  await membershipOf(client, quiet!).cancel("health");
  await client.call(membershipRoutes.resume, { as: quiet });
  await membershipOf(client, quiet!).cancel();
  await membershipOf(client, simulated!).cancel("health");
  await db
    .updateTable("member")
    .set({ simulated: true })
    .where("id", "=", simulated!.id)
    .execute();
  await membershipOf(client, await signUpByEmail(client)).join(
    await testCardToken(client, "declined"),
  );
  const { days, cancellationReasons } = await client.call(routes.trends);
  expect(days.slice(-2)).toEqual([
    { date: "2041-06-10", joins: 9, cancellations: 0, failedPayments: 0 },
    { date: "2041-06-11", joins: 2, cancellations: 2, failedPayments: 1 },
  ]);
  expect(cancellationReasons).toMatchObject({
    moving: 1,
    not_given: 1,
    health: 0,
  });
});

test("a gate is unused until heard, and silent ten minutes after", async () => {
  const door = await makeGymWithDoor(client, { name: "Falls silent" });
  expect(await healthAt(door.locationId)).toBe("unused");
  await door.heartbeat();
  expect(await healthAt(door.locationId)).toBe("working");
  expect(await namesOf({ q: "falls", gateTrouble: true })).toEqual([]);
  await client.moveClock(inTokyo("11T00:45"));
  expect(await healthAt(door.locationId)).toBe("silent");
  expect(await namesOf({ q: "falls", gateTrouble: true })).toEqual([
    "Falls silent",
  ]);
});

test("a gate whose heartbeat goes on but which counts nobody through a busy evening is flagged", async () => {
  const broken = await makeGymWithDoor(client, { name: "Evening broken" });
  const shut = await makeGymWithDoor(client, { name: "Evening shut" });
  await client.call(locationAdminRoutes.changeLocation, {
    params: { id: shut.locationId },
    body: { closedDates: ["2041-06-11"] },
  });
  const history = hoursFrom(Number(inTokyo("11T00:00")) - 28 * DAY, 28 * 24);
  const isEvening = (at: number) => [18, 19, 20].includes((at / HOUR + 9) % 24);
  await server.services.crowdHistory.store(
    [broken, shut].flatMap(({ locationId }) =>
      history.map((at) => ({
        locationId,
        at: new Date(at),
        count: isEvening(at) ? 25 : 2,
      })),
    ),
  );
  async function flaggedAt(time: string) {
    await server.clock.moveTo(inTokyo(time));
    await Promise.all([broken.heartbeat(), shut.heartbeat()]);
    return namesOf({ q: "evening", gateTrouble: true });
  }
  expect(await flaggedAt("11T17:30")).toEqual([]);
  expect(await flaggedAt("11T19:05")).toEqual(["Evening broken"]);
  expect(await flaggedAt("11T23:30")).toEqual(["Evening broken"]);
  expect(await healthAt(broken.locationId)).toBe("not_counting");
  await broken.enter(await client.makeMember());
  expect(await healthAt(broken.locationId)).toBe("working");
});
