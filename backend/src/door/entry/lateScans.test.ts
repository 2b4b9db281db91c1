import type { Direction } from "@gym/contract/door/entry/scan";
import { entryRoutes } from "@gym/contract/door/entry/visit";
import { doorProgramRoutes } from "@gym/contract/door/program";
import { HOUR, MINUTE, SECOND } from "@gym/contract/platform/durations";
import fc from "fast-check";
import { expect, test } from "vitest";
import { codeOf, makeDoor, makeGymWithDoor, misread } from "#test/door";
import { useTestServer } from "#test/server";
import { signCode, signingKeyOf } from "./codeKeys";

const FORMER_SECRETS = "a-secret-that-has-since-been-changed";
const { client, server, db, wait } = await useTestServer({ FORMER_SECRETS });
const { entry, visits } = server.services;

const scannedNow = (token: string, direction: Direction = "in") => ({
  token,
  direction,
  at: server.clock.now().toISOString(),
});
const sendLate = (as, body) =>
  client.call(doorProgramRoutes.lateScan, { as, body });
const historyOf = async ({ id }) =>
  (await visits.list(id, { limit: 100 })).items;

test("whichever scans come late, in whatever order and however often, the visits are those of a member whose doors were online", async () => {
  const doors = [await makeGymWithDoor(client), await makeGymWithDoor(client)];
  const scan = fc.record({
    after: fc.constantFrom(10 * MINUTE, 50 * MINUTE, 250 * MINUTE),
    door: fc.constantFrom(doors[0], doors[0], doors[1]),
    direction: fc.constantFrom("in", "out"),
    sentInTurn: fc.option(fc.nat(99), { freq: 3 }),
  });
  const days = fc.array(scan, { minLength: 3, maxLength: 7 });
  const endings = new Set();

  for (const scans of fc.sample(days, {
    seed: 16,
    numRuns: 25,
    unbiased: true,
  })) {
    const [online, offline] = await client.makeMembers(2);
    const start = server.clock.now().getTime();
    const waiting = [];
    for (const { after, door, direction, sentInTurn } of scans) {
      await wait(after);
      await server.sweeper.drain(visits.sweeps);
      const gate = { gateId: door.id, locationId: door.locationId };
      const [a, b] = [
        await entry.issue(online.id),
        await entry.issue(offline.id),
      ];
      await entry.scan(gate, { token: a.token, direction });
      if (sentInTurn === null)
        await entry.scan(gate, { token: b.token, direction });
      else
        waiting.push({
          door,
          sentInTurn,
          body: scannedNow(b.token, direction),
        });
    }
    waiting.sort((a, b) => a.sentInTurn - b.sentInTurn);
    for (const { door, body } of [...waiting, ...waiting])
      await sendLate(door, body);

    const step = (at) =>
      at && Math.floor((Date.parse(at) - start + 5 * MINUTE) / (10 * MINUTE));
    const outline = async (member) =>
      (await historyOf(member)).map((visit) => [
        visit.locationId,
        visit.closedBy,
        ...[visit.entryAt, visit.exitAt, visit.lateExitAt].map(step),
      ]);
    const truth = await outline(online);
    expect(await outline(offline)).toEqual(truth);
    for (const [, closedBy, , , late] of truth)
      endings.add(late ? "late" : closedBy);
  }
  expect(endings).toEqual(
    new Set([null, "gate", "elsewhere", "reentry", "timeout", "late"]),
  );
});

test("a late entry is counted, and spends its code", async () => {
  const door = await makeGymWithDoor(client);
  const code = await codeOf(client, await client.makeMember());
  await sendLate(door, scannedNow(code));
  expect(await door.count()).toBe(1);
  expect((await door.scan(code)).reason).toBe("code_used");
});

test("a scan whose answer was lost is one visit, but a code that opened two doors alerts staff", async () => {
  const door = await makeGymWithDoor(client);
  const member = await client.makeMember();
  const code = await codeOf(client, member);
  const alerts = () =>
    db
      .selectFrom("alert")
      .select("kind")
      .where("memberId", "=", member.id)
      .execute();
  await door.scan(code);
  await sendLate(door, scannedNow(code));
  expect([(await historyOf(member)).length, await alerts()]).toEqual([1, []]);

  await sendLate(await makeDoor(client, door.locationId), scannedNow(code));
  expect(await alerts()).toEqual([{ kind: "code_used_twice" }]);
  expect(await door.count()).toBe(1);
});

test("a late scan must be of our own code, and is dated within that code's life", async () => {
  const door = await makeGymWithDoor(client);
  const member = await client.makeMember();
  const body = scannedNow(misread(await codeOf(client, member), 5));
  expect(
    await client.send(doorProgramRoutes.lateScan, { as: door, body }),
  ).toMatchObject({ status: 422, body: { code: "code_not_ours" } });

  const expiresAt = server.clock.now().getTime() - HOUR;
  const claims = { memberId: member.id, expiresAt, membershipVersion: 1 };
  await sendLate(
    door,
    scannedNow(signCode(signingKeyOf(FORMER_SECRETS), claims)),
  );
  expect(await historyOf(member)).toMatchObject([
    { entryAt: new Date(expiresAt).toISOString() },
  ]);
});

test("an exit that races its own late entry closes the visit", async () => {
  const door = await makeGymWithDoor(client);
  const members = await client.makeMembers(20);
  const entries = await Promise.all(
    members.map(async (member) => scannedNow(await codeOf(client, member))),
  );
  await wait(10 * SECOND);
  await Promise.all([
    door.exit(...members),
    ...entries.map((body) => sendLate(door, body)),
  ]);
  expect(await door.count()).toBe(0);
  for (const as of members)
    expect((await client.call(entryRoutes.visits, { as })).items).toMatchObject(
      [{ closedBy: "gate" }],
    );
});
