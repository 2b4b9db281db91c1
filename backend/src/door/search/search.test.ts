import { MINUTE } from "@gym/contract/platform/durations";
import { everyDay } from "@gym/contract/gyms/openHours";
import { outlineRoutes } from "@gym/contract/door/outline";
import { locationRoutes } from "@gym/contract/door/search";
import { locationAdminRoutes } from "@gym/contract/office/locations";
import fc from "fast-check";
import { distance } from "geokdbush";
import { randomUUID } from "node:crypto";
import { beforeAll, describe, expect, test } from "vitest";
import { makeDoor } from "#test/door";
import { useTestServer } from "#test/server";
import { GymIndex } from "./gymIndex";

const { client, server } = await useTestServer();

const search = (query) => client.call(locationRoutes.search, { query });
const names = async (query) =>
  (await search(query)).items.map((gym) => gym.name);
const detail = ({ id }) => client.call(locationRoutes.get, { params: { id } });

test("a chain with no gyms answers with an empty list", async () => {
  expect(await search({ lat: 35, lng: 139 })).toEqual({
    items: [],
    nextCursor: null,
  });
});

describe("order and paging", () => {
  test("oldest first without a position, nearest first with one", async () => {
    await client.makeGym({
      name: "Osaka",
      area: "Order",
      lat: 34.7025,
      lng: 135.4959,
    });
    await client.makeGym({
      name: "Tokyo",
      area: "Order",
      lat: 35.6812,
      lng: 139.7671,
    });
    await client.makeGym({
      name: "Nagoya",
      area: "Order",
      lat: 35.1709,
      lng: 136.8815,
    });

    expect(await names({ q: "order" })).toEqual(["Osaka", "Tokyo", "Nagoya"]);
    const { items } = await search({ q: "order", lat: 35.6812, lng: 139.7671 });
    expect(
      items.map(({ name, distanceKm }) => [name, Math.round(distanceKm)]),
    ).toEqual([
      ["Tokyo", 0],
      ["Nagoya", 268],
      ["Osaka", 403],
    ]);
  });

  test("blank parameters are left out, not read as zero", async () => {
    const { items } = await search({
      q: "",
      lat: "",
      lng: "",
      facility: "",
      openNow: "",
    });
    expect(items[0]).toMatchObject({ name: "Osaka", distanceKm: null });
  });

  test.each([{}, { lat: 35, lng: 139 }])(
    "pages hold each gym once, even at one spot (%o)",
    async (position) => {
      const area = randomUUID();
      const ids = [];
      for (let made = 0; made < 5; made++)
        ids.push((await client.makeGym({ area })).id);
      const seen = [];
      let cursor;
      do {
        const page = await search({ q: area, limit: 2, cursor, ...position });
        seen.push(...page.items.map(({ id }) => id));
        cursor = page.nextCursor;
      } while (cursor);
      expect(seen.sort()).toEqual(ids.sort());
    },
  );

  test("a gym that moves or is renamed is found as it now is", async () => {
    const { id } = await client.makeGym({ name: "Before" });
    await search({ q: "before", lat: 0, lng: 0 });
    await client.call(locationAdminRoutes.changeLocation, {
      params: { id },
      body: { name: "After", lat: 0, lng: 0 },
    });
    expect(await names({ lat: 0, lng: 0, limit: 1 })).toEqual(["After"]);
    expect(await names({ q: "before" })).toEqual([]);
  });

  test("the index agrees with measuring every gym, across the date line too", () => {
    const degrees = (most) =>
      fc.integer({ min: -most * 100, max: most * 100 }).map((n) => n / 100);
    const place = fc.record({ lat: degrees(90), lng: degrees(180) });
    fc.assert(
      fc.property(
        fc.array(place, { maxLength: 200, size: "max" }),
        place,
        (gyms, from) => {
          const measured = gyms
            .map(({ lng, lat }) => distance(from.lng, from.lat, lng, lat))
            .sort((a, b) => a - b);
          expect(
            new GymIndex(gyms)
              .nearest(from, { limit: 10 })
              .map((gym) => gym.distanceKm),
          ).toEqual(measured.slice(0, 10).map((km) => expect.closeTo(km, 2)));
        },
      ),
      { seed: 5, numRuns: 50 },
    );
  });
});

describe("words", () => {
  beforeAll(async () => {
    await client.makeGym({ name: "Café Straße", area: "Neukölln" });
    await client.makeGym({ name: "ｼﾌﾞﾔ２４", area: "渋谷区" });
    await client.makeGym({ name: "100% Joe's_Place", area: "Łódź" });
    await client.makeGym({
      name: "市ヶ谷店",
      address: "東京都千代田区五番町2",
    });
    await client.makeGym({ name: "中目黒 駅前店", area: "Meguro" });
    await client.makeGym({ name: "Kita-Senju Avenue North", area: "Adachi" });
  });

  test.each([
    ["CAFE strasse", ["Café Straße"]],
    ["neukolln　ｃａｆé", ["Café Straße"]],
    ["シブヤ24", ["ｼﾌﾞﾔ２４"]],
    ["しぶや", ["ｼﾌﾞﾔ２４"]],
    ["渋谷", ["ｼﾌﾞﾔ２４"]],
    ["シフヤ", []],
    ["%", ["100% Joe's_Place"]],
    ["_", ["100% Joe's_Place"]],
    ["joe’s lodz", ["100% Joe's_Place"]],
    ["c.fe", []],
    ["市ケ谷", ["市ヶ谷店"]],
    ["市が谷駅", ["市ヶ谷店"]],
    ["五番町", ["市ヶ谷店"]],
    ["千代田区", ["市ヶ谷店"]],
    ["中目黒駅前", ["中目黒 駅前店"]],
    ["駅前中目黒", ["中目黒 駅前店"]],
    ["東京都目黒区", ["中目黒 駅前店"]],
    ["Meguro-ku", ["中目黒 駅前店"]],
    ["meguroku", ["中目黒 駅前店"]],
    ["Meguro, Tokyo", ["中目黒 駅前店"]],
    ["kitasenju", ["Kita-Senju Avenue North"]],
    ["northkitasenjuu station", ["Kita-Senju Avenue North"]],
    ["ueno", []],
    ["Meguro Senju", []],
  ])("%s finds %j", async (q, found) => {
    expect(await names({ q })).toEqual(found);
  });
});

test("filters apply to the list and to the pins", async () => {
  const golf = await client.makeGym({ name: "Golf", area: "Filters" });
  await client.makeBooth(golf.id, "golf");
  await client.makeGym({
    name: "Shut",
    area: "Filters",
    openHours: everyDay("closed"),
  });

  for (const route of [locationRoutes.search, locationRoutes.pins]) {
    const found = async (query) =>
      (
        await client.call(route, { query: { q: "filters", ...query } })
      ).items.map(({ name }) => name);
    expect(await found({ facility: "golf" })).toEqual(["Golf"]);
    expect(await found({ facility: "nail" })).toEqual([]);
    expect(await found({ facility: "machines" })).toEqual(["Golf", "Shut"]);
    expect(await found({ openNow: true })).toEqual(["Golf"]);
    expect(await found({ openNow: false })).toEqual(["Golf", "Shut"]);
  }
});

test.each([
  [{ lat: 35 }, "lat"],
  [{ lat: 91, lng: 0 }, "lat"],
  [{ lat: 0, lng: "east" }, "lng"],
  [{ facility: "sauna" }, "facility"],
  [{ q: "x".repeat(121) }, "q"],
  [{ cursor: "nonsense" }, "cursor"],
])("%j is refused", async (query, field) => {
  const { status, body } = await client.send(locationRoutes.search, { query });
  expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
});

test("the outline covers each country that has a gym", async () => {
  const westernmost = async () => {
    const { path } = await client.call(outlineRoutes.get);
    const x = Math.min(...path.match(/[\d.]+(?=,)/g).map(Number));
    return Math.round((x / 65_536) * 360 - 180);
  };
  expect(await westernmost()).toBe(123);
  await client.makeGym({ timeZone: "Europe/Berlin" });
  expect(await westernmost()).toBe(6);
});

test("a row follows each heartbeat and scan at once, and goes stale with time", async () => {
  const { id } = await client.makeGym({ name: "Followed", capacity: 10 });
  const door = await makeDoor(client, id);
  const [last, ...others] = await client.makeMembers(5);
  const crowd = async () =>
    (await search({ q: "followed" })).items[0].occupancy;

  expect(await crowd()).toMatchObject({ level: null });
  await door.heartbeat();
  expect(await crowd()).toMatchObject({ level: "low", count: null });
  await door.enter(...others);
  expect(await crowd()).toMatchObject({ level: "medium", count: 4 });
  await door.enter(last);
  expect(await crowd()).toMatchObject({ count: 5 });
  await client.moveClock(new Date(Number(await client.now()) + 11 * MINUTE));
  expect(await crowd()).toMatchObject({ level: null, count: null });
});

test("an unknown gym is 404", async () => {
  const { status } = await client.send(locationRoutes.get, {
    params: { id: randomUUID() },
  });
  expect(status).toBe(404);
});

test("Friday 18:00–02:00 and Saturday 10:00–20:00 are open, closed and open on Saturday", async () => {
  const gym = await client.makeGym({
    name: "Late Friday",
    openHours: {
      ...everyDay("closed"),
      fri: { open: "18:00", close: "02:00" },
      sat: { open: "10:00", close: "20:00" },
    },
  });
  const saturday = (time) => new Date(`2040-01-07T${time}+09:00`).toISOString();
  for (const [time, openNow, changes] of [
    ["01:30", true, "02:00"],
    ["02:00", false, "10:00"],
    ["10:00", true, "20:00"],
  ]) {
    await client.moveClock(saturday(time));
    expect(await detail(gym)).toMatchObject({
      openNow,
      nextChange: { at: saturday(changes), utcOffsetMinutes: 540 },
    });
    expect(await names({ q: "late friday", openNow: true })).toHaveLength(
      Number(openNow),
    );
  }
});

test("a busy or closed gym points to the nearest quieter open one", async () => {
  async function gymWith(name, km, inside, fields = {}) {
    const gym = await client.makeGym({
      name,
      lat: -30 + km / 111,
      lng: 20,
      capacity: 5,
      ...fields,
    });
    if (inside === null) return gym;
    const door = await makeDoor(client, gym.id);
    await door.heartbeat();
    if (inside > 0) await door.enter(...(await client.makeMembers(inside)));
    return gym;
  }
  const instead = async ({ id }) =>
    (await client.call(locationRoutes.quieter, { params: { id } })).gym?.name;

  const busy = await gymWith("Busy", 0, 4);
  const closed = await gymWith("Closed", 1, 0, {
    openHours: everyDay("closed"),
  });
  await gymWith("Too far", 30, 0);
  await gymWith("Busy too", 2, 4);
  expect(await instead(busy)).toBeUndefined();

  await gymWith("Unknown", 3, null);
  const now = await client.now();
  const inTokyo = (minutes) =>
    new Date(+now + (540 + minutes) * MINUTE).toISOString().slice(11, 16);
  await gymWith("Closing", 3.6, 0, {
    openHours: everyDay({ open: inTokyo(-60), close: inTokyo(40) }),
  });
  const filling = await gymWith("Usually full", 3.8, 0);
  await server.services.crowdHistory.store(
    Array.from({ length: 21 * 24 }, (_, hours) => ({
      locationId: filling.id,
      at: new Date(now - (hours + 1) * 60 * MINUTE),
      count: 5,
    })),
  );
  const quiet = await gymWith("Quiet", 4, 0);
  expect(await instead(busy)).toBe("Quiet");
  expect(await instead(closed)).toBe("Quiet");
  expect(await instead(quiet)).toBeUndefined();
});
