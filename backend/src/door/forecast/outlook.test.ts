import { bookingRoutes } from "@gym/contract/booking/bookings";
import { DAY, HOUR, MINUTE } from "@gym/contract/platform/durations";
import { outlookRoutes } from "@gym/contract/door/crowding/outlook";
import { everyDay } from "@gym/contract/gyms/openHours";
import { locationAdminRoutes } from "@gym/contract/office/locations";
import { describe, expect, test } from "vitest";
import { makeGymWithDoor } from "#test/door";
import { useTestServer } from "#test/server";
import { hoursFrom } from "./hours";

const { client, server, db } = await useTestServer();
const { crowdHistory, forecast } = server.services;

/** A Wednesday, weeks from any holiday. */
const at = (time, day = "2040-07-04") => Date.parse(`${day}T${time}+09:00`);
const outlookOf = ({ id }) =>
  client.call(outlookRoutes.get, { params: { id } });
const eveningPeak = (hour) =>
  ({ 17: 20, 18: 35, 19: 35, 20: 20, 21: 10 })[hour] ?? 5;

async function gymWithHistory(days, countAt, fields = {}) {
  const gym = await client.makeGym(fields);
  await crowdHistory.store(
    hoursFrom(at("15:00") - days * DAY, days * 24).map((start, index) => ({
      locationId: gym.id,
      at: new Date(start),
      count: countAt((15 + index) % 24, index),
    })),
  );
  return gym;
}

describe("the outlook", () => {
  test("shows the usual week, today so far, a day ahead and the quietest hours", async () => {
    await client.moveClock(new Date(at("15:20")));
    const gym = await gymWithHistory(28, eveningPeak);
    const outlook = await outlookOf(gym);

    expect(outlook.usual.tue.slice(16, 19)).toEqual([
      { level: "low", fill: 3 },
      { level: "medium", fill: 11 },
      { level: "high", fill: 18 },
    ]);
    expect(outlook.soFar.map(({ hour }) => hour)).toEqual([
      ...Array(15).keys(),
    ]);
    expect(outlook.forecast).toHaveLength(25);
    expect(outlook.forecast[3]).toMatchObject({
      startAt: new Date(at("18:00")).toISOString(),
      date: "2040-07-04",
      hour: 18,
      utcOffsetMinutes: 540,
      level: "high",
    });
    expect(outlook.quietest.map(({ hour }) => hour)).toEqual([16, 21]);
    expect(
      await forecast.expectedLevel(gym.id, at("17:30", "2040-07-12")),
    ).toBe("medium");
  });

  test("of a gym that opened this morning has the chain's shape at its own size", async () => {
    const gym = await client.makeGym();
    const storeFrom = (time, hours) =>
      crowdHistory.store(
        hoursFrom(at(time), hours).map((start) => ({
          locationId: gym.id,
          at: new Date(start),
          count: 4,
        })),
      );
    await storeFrom("12:00", 3);
    expect(await outlookOf(gym)).toEqual({
      usual: null,
      soFar: [],
      forecast: [],
      quietest: [],
    });

    await storeFrom("06:00", 6);
    const { usual, forecast: ahead } = await outlookOf(gym);
    expect([1, 3, 8].map((hours) => ahead[hours].level)).toEqual([
      "low",
      "high",
      "low",
    ]);
    expect([usual.mon[10].level, usual.mon[18].level]).toEqual(["low", "high"]);
    // Staff's warning that a gate counts nobody must not rest on a borrowed crowd.
    expect(await forecast.expectedLevel(gym.id, at("18:00"))).toBeNull();
  });

  test("rises with the bookings ahead", async () => {
    const [plain, booked] = [
      await gymWithHistory(3, eveningPeak, { capacity: 12 }),
      await gymWithHistory(3, eveningPeak, { capacity: 12 }),
    ];
    for (const [index, member] of (await client.makeMembers(6)).entries()) {
      const booth = await client.makeBooth(booked.id, "golf", {
        name: `${index}`,
      });
      await client.call(bookingRoutes.book, {
        as: member,
        body: {
          facilityId: booth.id,
          startAt: new Date(at("23:00")).toISOString(),
        },
      });
    }
    // A forecast knows the bookings that were made before its own hour began.
    await db
      .updateTable("booking")
      .set({ createdAt: new Date(at("14:30")) })
      .execute();
    const fillAt23 = async (gym) =>
      (await outlookOf(gym)).forecast.find(({ hour }) => hour === 23).fill;
    expect(await fillAt23(booked)).toBeGreaterThan((await fillAt23(plain)) + 3);
  });

  test("follows new hours and closed dates, and suggests no hour that is partly closed", async () => {
    const gym = await gymWithHistory(28, eveningPeak);
    await outlookOf(gym);
    await client.call(locationAdminRoutes.changeLocation, {
      params: { id: gym.id },
      body: {
        openHours: everyDay({ open: "10:00", close: "21:30" }),
        closedDates: ["2040-07-05"],
      },
    });
    const outlook = await outlookOf(gym);
    expect(outlook.forecast.map(({ hour }) => hour)).toEqual([
      15, 16, 17, 18, 19, 20, 21,
    ]);
    expect(outlook.quietest.map(({ hour }) => hour)).toEqual([16]);
    expect(outlook.usual.thu.filter(Boolean)).toHaveLength(12);
  });

  test.each([
    [4, ["Asia/Yakutsk", "Asia/Chita"]],
    [40, ["Asia/Dili", "Asia/Jayapura"]],
  ])(
    "is the same whatever happened below four people, at a capacity of %d",
    async (capacity, zones) => {
      const withNights = (count, timeZone) =>
        gymWithHistory(
          28,
          (hour, index) => (hour < 15 ? count(index) : eveningPeak(hour)),
          { capacity, timeZone },
        );
      // Each is the only gym of its zone, so that the chain which it borrows from is held to this too.
      const empty = await outlookOf(await withNights(() => 0, zones[0]));
      expect(
        await outlookOf(
          await withNights((index) => (index % 5) * 0.99, zones[1]),
        ),
      ).toEqual(empty);
      expect(empty.soFar[3].level).toBe("low");
    },
  );
});

describe("the history", () => {
  const recorded = async ({ locationId }) =>
    (await crowdHistory.read(locationId, DAY)).map((hour) => [
      hour.at,
      Number(hour.count.toFixed(1)),
    ]);

  test("holds the mean count of each open hour in which the gates were live", async () => {
    await client.moveClock(new Date(at("15:55")));
    const [steady, broken, closed] = await Promise.all([
      makeGymWithDoor(client),
      makeGymWithDoor(client),
      makeGymWithDoor(client, {
        openHours: everyDay({ open: "06:00", close: "17:00" }),
      }),
    ]);
    const [stays, leaves] = await client.makeMembers(2);

    for (let now = at("15:55"); now <= at("18:00"); now += 5 * MINUTE) {
      await client.moveClock(new Date(now), stays, leaves);
      await steady.heartbeat();
      await closed.heartbeat();
      if (now < at("16:20") || now > at("16:40")) await broken.heartbeat();
      if (now === at("15:55")) await steady.enter(stays, leaves);
      if (now === at("16:30")) await steady.exit(leaves);
      await server.sweeper.catchUp(server.clock.now());
    }

    expect(await recorded(steady)).toEqual([
      [at("16:00"), 1.5],
      [at("17:00"), 1],
    ]);
    expect(await recorded(broken)).toEqual([[at("17:00"), 0]]);
    expect(await recorded(closed)).toEqual([[at("16:00"), 0]]);
  });

  test("skips an hour that the server was not there to watch, and years in which no gate spoke", async () => {
    const door = await makeGymWithDoor(client);
    await door.heartbeat();
    await server.sweeper.catchUp(server.clock.now());
    await server.clock.moveTo(new Date(at("18:00") + 2 * HOUR));
    await door.heartbeat();
    await client.moveClock("2042-08-01T00:00Z");

    const days = await db
      .selectFrom("crowdDay")
      .selectAll()
      .where("locationId", "=", door.locationId)
      .execute();
    expect(days).toEqual([]);
    expect(await crowdHistory.sweeps[0].nextDue()).toBeNull();
  });
});
