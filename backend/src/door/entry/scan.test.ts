import { DAY, HOUR, SECOND } from "@gym/contract/platform/durations";
import { gateRoutes } from "@gym/contract/door/entry/scan";
import { entryRoutes } from "@gym/contract/door/entry/visit";
import { everyDay } from "@gym/contract/gyms/openHours";
import { demoDoorRoutes } from "@gym/contract/sandbox/demoDoor";
import { gateAdminRoutes } from "@gym/contract/office/gates";
import { locationAdminRoutes } from "@gym/contract/office/locations";
import { sql } from "kysely";
import { DateTime } from "luxon";
import { describe, expect, test } from "vitest";
import { codeOf, makeDoor, makeGymWithDoor, misread } from "#test/door";
import { useTestServer } from "#test/server";
import { after } from "#platform/time/clock";

const { client, server, db, wait } = await useTestServer();

const refused = (reason: string) => ({
  open: false,
  message: "Code expired, refresh",
  reason,
});

async function atTheDoor(fields = {}) {
  const door = await makeGymWithDoor(client, fields);
  const member = await client.makeMember();
  return { door, member, code: await codeOf(client, member) };
}

const setMembership = (memberId: string, state: string, endsAt: Date | null) =>
  sql`update membership set state = ${state}, ends_at = ${endsAt}, version = version + 1
      where member_id = ${memberId}`.execute(db);

const setHours = (id: string, hours: "24h" | "closed") =>
  client.call(locationAdminRoutes.changeLocation, {
    params: { id },
    body: { openHours: everyDay(hours) },
  });

describe("an entry code", () => {
  test("is letters that no keyboard layout moves, lives 60 s, and opens the door once", async () => {
    const { door, member } = await atTheDoor();
    const code = await client.call(entryRoutes.issueCode, { as: member });
    expect(code.token).toMatch(/^[B-LNOPR-VX]+$/);
    expect(Date.parse(code.expiresAt) - Date.parse(code.issuedAt)).toBe(60_000);
    expect(await door.scan(code.token)).toMatchObject({ open: true });
    expect(await door.scan(code.token)).toEqual(refused("code_used"));
    expect(await door.scan(code.token, "out")).toEqual(refused("code_used"));
    expect(await door.count()).toBe(1);
  });

  test("is read as a scanner with Caps Lock and a line ending types it", async () => {
    const { door, code } = await atTheDoor();
    expect((await door.scan(`${code.toLowerCase()}\r\n`)).open).toBe(true);
  });

  test("dies when the next is issued, and after its minute", async () => {
    const { door, member, code } = await atTheDoor();
    const next = await codeOf(client, member);
    expect(await door.scan(code)).toEqual(refused("code_replaced"));
    await wait(60 * SECOND);
    expect(await door.scan(next)).toEqual(refused("code_expired"));
  });

  test("goes on working while the replies to its refresh are lost, and dies once a new one has arrived", async () => {
    const { door, member: as, code: showing } = await atTheDoor();
    const refresh = (showing: string) =>
      client.call(entryRoutes.issueCode, { as, body: { showing } });
    const codesFrom = async () =>
      (await client.call(entryRoutes.presence, { as })).codesFrom;
    const before = await codesFrom();
    const lost = await refresh(showing);
    await refresh(showing);
    expect(await codesFrom()).toBe(before);
    expect(await door.scan(lost.token)).toEqual(refused("code_replaced"));
    expect((await door.scan(showing)).open).toBe(true);
    await refresh(showing);
    expect((await door.scan(showing)).open).toBe(false);

    const old = await codeOf(client, as);
    const { token, issuedAt } = await refresh(old);
    await client.call(entryRoutes.confirmCode, { as, body: { token } });
    expect(await codesFrom()).toBe(issuedAt);
    await refresh(old);
    expect(await door.scan(old)).toEqual(refused("code_replaced"));
  });

  test("is refused when misread, and the true one still works", async () => {
    const { door, code } = await atTheDoor();
    const changed = [...code].map((_, at) => misread(code, at));
    const others = ["https://example.com", "é".repeat(192), "\0", code + code];
    for (const text of [...changed, ...others])
      expect(await door.scan(text)).toEqual(refused("code_invalid"));
    expect((await door.scan(code)).open).toBe(true);
  });

  test("opens for one of ten gates that read it at once", async () => {
    const { door, code } = await atTheDoor();
    const verdicts = await Promise.all(
      Array.from({ length: 10 }, (_, n) => door.scan(code, "in", `scan ${n}`)),
    );
    expect(verdicts.filter(({ open }) => open)).toHaveLength(1);
    expect(await door.count()).toBe(1);
  });
});

describe("the membership is checked at the scan", () => {
  test("a member suspended since the code was issued is refused", async () => {
    const { door, member, code } = await atTheDoor();
    await setMembership(member.id, "suspended", after(server.clock.now(), DAY));
    expect(await door.scan(code)).toEqual(refused("membership_inactive"));
    expect(
      await client.send(entryRoutes.issueCode, { as: member }),
    ).toMatchObject({ status: 403, body: { code: "membership_inactive" } });
  });

  test("a member who has cancelled gets in until the end, though no job has run", async () => {
    const { door, member, code } = await atTheDoor();
    const end = after(server.clock.now(), 40 * SECOND);
    await setMembership(member.id, "cancel_scheduled", end);
    expect((await door.scan(code)).open).toBe(true);
    const last = await codeOf(client, member);
    await server.clock.moveTo(end);
    expect(await door.scan(last)).toEqual(refused("membership_inactive"));
  });
});

describe("a repeat with the same scanId", () => {
  test("gets the same answer at once, in parallel and much later, and counts once", async () => {
    const { door, member, code } = await atTheDoor();
    const copies = await Promise.all(
      Array.from({ length: 8 }, () => door.scan(code, "in", "1")),
    );
    expect(copies.map(({ reason }) => reason)).toEqual(
      Array(8).fill("entered"),
    );
    await door.exit(member);
    await wait(HOUR);
    expect(await door.scan(code, "in", "1")).toEqual(copies[0]);
    expect(await door.count()).toBe(0);
  });

  test("is still refused once the gym has opened", async () => {
    const { door, code } = await atTheDoor({ openHours: everyDay("closed") });
    expect((await door.scan(code, "in", "1")).reason).toBe("gym_closed");
    await setHours(door.locationId, "24h");
    expect((await door.scan(code, "in", "1")).reason).toBe("gym_closed");
    expect((await door.scan(code, "in", "2")).reason).toBe("entered");
  });

  test("opens nothing for another code or at another gate", async () => {
    const { door, member, code } = await atTheDoor();
    await door.scan(code, "in", "1");
    const side = await makeDoor(client, door.locationId);
    expect(await side.scan(code, "in", "1")).toEqual(refused("code_used"));
    const old = await codeOf(client, member);
    await codeOf(client, member);
    expect(await door.scan(old, "in", "1")).toEqual(refused("code_replaced"));
  });
});

describe("the way out", () => {
  test("ignores opening hours", async () => {
    const { door, member } = await atTheDoor();
    await door.enter(member);
    await setHours(door.locationId, "closed");
    expect(await door.exit(member)).toMatchObject([{ open: true }]);
    expect(await door.count()).toBe(0);
  });

  test("opens with no visit, and changes no count", async () => {
    const { door, code } = await atTheDoor();
    expect((await door.scan(code, "out")).open).toBe(true);
    expect(await door.count()).toBe(0);
  });
});

describe("a gate", () => {
  test("speaks the language that it asks for", async () => {
    const { door, code } = await atTheDoor();
    const verdict = await client.call(gateRoutes.scan, {
      as: door,
      body: { token: code, direction: "in" },
      headers: { "accept-language": "ja" },
    });
    expect(verdict.message).toBe("ようこそ");
  });

  test("is refused once revoked, as is a member's token", async () => {
    const { door, member } = await atTheDoor();
    await client.call(gateAdminRoutes.revokeGate, { params: { id: door.id } });
    for (const as of [door, member])
      expect((await client.send(gateRoutes.heartbeat, { as })).status).toBe(
        401,
      );
  });

  test("with a broken reader shows staff that it is heard but counts nobody", async () => {
    const { door, code } = await atTheDoor();
    await door.scan(code);
    await wait(5 * HOUR);
    await door.heartbeat();
    await door.scan("garbled");
    const { items } = await client.call(gateAdminRoutes.gates, {
      query: { locationId: door.locationId },
    });
    const { lastHeardAt, lastCountedAt } = items[0]!;
    expect(
      Date.parse(lastHeardAt!) - Date.parse(lastCountedAt!),
    ).toBeGreaterThanOrEqual(5 * HOUR);
  });
});

test("the demo door needs a simulated gym, and prefers the member's own", async () => {
  const tryDoor = async (homeLocationId?: string) => {
    const as = await client.makeMember(homeLocationId);
    const body = { token: await codeOf(client, as), direction: "in" as const };
    return client.send(demoDoorRoutes.scan, { as, body });
  };
  expect((await tryDoor()).body.code).toBe("no_demo_door");

  const { id, ...fields } = await client.makeGym();
  const simulate = async () => {
    const { name, area, lat, lng, timeZone, capacity, openHours } = fields;
    const gym = await server.services.locations.create(
      { name, area, lat, lng, timeZone, capacity, openHours, closedDates: [] },
      { simulated: true },
    );
    return makeDoor(client, gym.id);
  };
  const [first, second] = [await simulate(), await simulate()];
  await tryDoor(id);
  await tryDoor(second.locationId);
  expect([await first.count(), await second.count()]).toEqual([1, 1]);
});

test("hours that run past midnight hold at the gate", async () => {
  const door = await makeGymWithDoor(client, {
    openHours: {
      ...everyDay("closed"),
      fri: { open: "18:00", close: "02:00" },
      sat: { open: "10:00", close: "20:00" },
    },
  });
  const saturday = DateTime.now()
    .setZone("Asia/Tokyo")
    .plus({ weeks: 2 })
    .set({ weekday: 6 })
    .toISODate();
  const reasons = [];
  for (const time of ["01:30", "02:00", "10:00"]) {
    await client.moveClock(`${saturday}T${time}:00+09:00`);
    const [verdict] = await door.enter(await client.makeMember());
    reasons.push(verdict!.reason);
  }
  expect(reasons).toEqual(["entered", "gym_closed", "entered"]);
  // The days in between have also cleared the answers kept for repeats.
  expect(await db.selectFrom("gateScan").selectAll().execute()).toEqual([]);
});
