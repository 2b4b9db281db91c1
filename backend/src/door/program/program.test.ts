import { CODE_LENGTH } from "@gym/contract/door/entry/code";
import { gateRoutes } from "@gym/contract/door/entry/scan";
import { entryRoutes } from "@gym/contract/door/entry/visit";
import { doorProgramRoutes } from "@gym/contract/door/program";
import { everyDay } from "@gym/contract/gyms/openHours";
import { auditRoutes } from "@gym/contract/office/audit";
import { gateAdminRoutes } from "@gym/contract/office/gates";
import { locationAdminRoutes } from "@gym/contract/office/locations";
import { unlockRoutes } from "@gym/contract/office/unlock";
import { HOUR, SECOND } from "@gym/contract/platform/durations";
import fc from "fast-check";
import { once } from "node:events";
import { readFile, rm, writeFile } from "node:fs/promises";
import { createServer } from "node:net";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { expect, onTestFinished, test } from "vitest";
import { codeOf, makeGymWithDoor, misread } from "#test/door";
import { installDoorProgram } from "#test/doorProgram";
import { useTestServer } from "#test/server";
import { spawnServer } from "#test/serverProcess";
import { signCode, signingKeyOf } from "../entry/codeKeys";

const NEXT_SECRET = "the secret that comes after this one";
const { client, server, db, wait } = await useTestServer({ NEXT_SECRET });
const now = () => server.clock.now().getTime();

async function installed(settings = {}) {
  const gate = await makeGymWithDoor(client);
  const door = await installDoorProgram(client.url, gate.key);
  onTestFinished(door.remove);
  const program = await door.start(settings);
  await expect.poll(door.health).toMatchObject({ linked: true });
  return { gate, door, program };
}

const signed = (memberId, expiresAt, secret = server.platform.secret) =>
  signCode(signingKeyOf(secret), { memberId, expiresAt, membershipVersion: 1 });

const standingAlerts = (subject) =>
  db
    .selectFrom("alert")
    .select("kind")
    .where("subject", "=", subject)
    .where("clearedAt", "is", null)
    .execute();

const unlock = ({ id }) =>
  client.send(unlockRoutes.unlock, {
    params: { id },
    body: { reason: "Their phone is flat" },
  });

const step = fc.record({
  link: fc.constantFrom("mend", "mend", "cut", "cut", "cut", "hang"),
  member: fc.nat(2),
  direction: fc.constantFrom("in", "in", "out"),
  killAfter: fc.option(fc.nat(15), { freq: 2 }),
  misreadAt: fc.nat(CODE_LENGTH - 1),
});

test("through cuts, hangs and kills, each good code opens once, no other does, and the visits read as if online", async () => {
  const { gate, door } = await installed();
  const members = await client.makeMembers(3);
  const expected = members.map(() => []);
  const spent = [];
  const steps = fc.sample(step, { seed: 16, numRuns: 24, unbiased: true });
  expect(new Set(steps.map(({ link }) => link)).size).toBe(3);

  for (const [turn, { link, member, direction, ...luck }] of steps.entries()) {
    door.link[link]();
    const { id } = members[member];
    const from = now();
    const code = await codeOf(client, members[member]);
    const before = door.relay.pulses.length;
    const scan = () => door.scan(code, direction, `scan ${turn}`);
    let cutShort = false;
    if (luck.killAfter !== null) {
      const first = scan().catch(() => (cutShort = true));
      await sleep(luck.killAfter);
      await door.kill();
      await first;
      await door.start();
    }
    expect(await scan()).toMatchObject({ open: true });
    // A door that is killed before it has noted the relay's answer asks the relay again, rather than leave someone out.
    const pulses = door.relay.pulses.length - before;
    const allowed = direction === "out" ? [0] : cutShort ? [1, 2] : [1];
    expect(allowed).toContain(pulses);

    const when = expect.toSatisfy(
      (
        (to) => (at) =>
          from <= Date.parse(at) && Date.parse(at) <= to
      )(now() + 5),
    );
    const [last] = expected[member];
    if (last?.closedBy === null)
      Object.assign(last, {
        exitAt: when,
        closedBy: direction === "in" ? "reentry" : "gate",
      });
    if (direction === "in")
      expected[member].unshift({ entryAt: when, exitAt: null, closedBy: null });

    spent.push(code);
    const bad = [
      ...spent,
      misread(await codeOf(client, members[member]), luck.misreadAt),
      signed(id, now() - 30 * SECOND),
      signed(id, now() + HOUR, "somebody else's secret"),
    ];
    const verdicts = await Promise.all(bad.map((token) => door.scan(token)));
    expect(verdicts.filter(({ open }) => open)).toEqual([]);
    expect(door.relay.pulses).toHaveLength(before + pulses);
  }

  door.link.mend();
  await expect
    .poll(door.health)
    .toMatchObject({ linked: true, unsentScans: 0 });
  for (const [index, as] of members.entries())
    expect((await client.call(entryRoutes.visits, { as })).items).toMatchObject(
      expected[index],
    );
  expect(await gate.count()).toBe(
    expected.filter(([last]) => last?.closedBy === null).length,
  );
  expect(
    await db.selectFrom("alert").select("kind").execute(),
  ).not.toContainEqual({ kind: "code_used_twice" });
});

test("offline, the door keeps to the latest hours, to the server's refusals and to the next key", async () => {
  const { gate, door } = await installed();
  const member = await client.makeMember();
  const replaced = await codeOf(client, member);
  await codeOf(client, member);
  expect((await door.scan(replaced)).reason).toBe("code_replaced");
  await client.call(locationAdminRoutes.changeLocation, {
    params: { id: gate.locationId },
    body: { openHours: everyDay("closed") },
  });
  await expect
    .poll(() => readFile(join(door.dataDir, "door.json"), "utf8"))
    .toContain('"mon":"closed"');

  door.link.cut();
  await door.start();
  expect((await door.scan(replaced, "out")).reason).toBe("code_replaced");
  const code = await codeOf(client, member);
  expect((await door.scan(code)).reason).toBe("gym_closed");
  expect((await door.scan(code, "out")).reason).toBe("left");
  const next = signed(member.id, now() + 60 * SECOND, NEXT_SECRET);
  expect((await door.scan(next, "out")).reason).toBe("left");
  expect(door.relay.pulses).toEqual([]);
});

test("after a power cut that loses the clock, a newer code moves it on, and the scan gets its true time", async () => {
  const { door } = await installed();
  const [early, late] = await client.makeMembers(2);
  const stale = await codeOf(client, early);
  door.link.cut();
  await door.kill();
  const file = join(door.dataDir, "door.json");
  const saved = JSON.parse(await readFile(file, "utf8"));
  // The computer comes up in another boot, with its clock years before the one that it last saw.
  Object.assign(saved.clock, { boot: "earlier", wall: now() + 50_000 * HOUR });
  await writeFile(file, JSON.stringify(saved));
  await wait(5 * 60 * SECOND);

  await door.start();
  const code = await client.call(entryRoutes.issueCode, { as: late });
  expect((await door.scan(code.token)).reason).toBe("entered");
  const answeredAt = now();
  await door.start();
  expect((await door.scan(stale)).reason).toBe("code_expired");

  await wait(5 * 60 * SECOND);
  door.link.mend();
  await expect.poll(door.health).toMatchObject({ unsentScans: 0 });
  const { visit } = await client.call(entryRoutes.presence, { as: late });
  expect(Date.parse(visit.entryAt)).toBeGreaterThan(Date.parse(code.issuedAt));
  expect(Date.parse(visit.entryAt)).toBeLessThanOrEqual(answeredAt);
});

test("staff unlock a door at once or not at all, and the audit log has their reason", async () => {
  const { gate, door } = await installed();
  expect((await unlock(gate)).status).toBe(200);
  expect(door.relay.pulses).toHaveLength(1);
  const { items } = await client.call(auditRoutes.list, {
    query: { locationId: gate.locationId },
  });
  expect(items[0]).toMatchObject({
    action: "POST /admin/gates/:id/unlock",
    change: { reason: "Their phone is flat" },
  });

  door.link.hang();
  expect(await unlock(gate)).toMatchObject({
    status: 409,
    body: { code: "gate_offline" },
  });
  const tries = await client.call(auditRoutes.list, {
    query: { locationId: gate.locationId },
  });
  expect(
    tries.items.filter(({ action }) => action.endsWith("/unlock")),
  ).toHaveLength(2);
  door.link.mend();
  expect(
    await client.call(doorProgramRoutes.takeUnlocks, { as: gate }),
  ).toEqual({
    unlockIds: [],
  });
  await expect.poll(async () => (await unlock(gate)).status).toBe(200);
  expect(door.relay.pulses).toHaveLength(2);
});

test("a lock that fails says so and alerts staff, and the same code opens once it works", async () => {
  const { gate, door } = await installed();
  const code = await codeOf(client, await client.makeMember());
  door.relay.broken = true;
  expect(await door.scan(code)).toMatchObject({
    open: false,
    reason: "lock_failed",
  });
  await expect
    .poll(() => standingAlerts(gate.id))
    .toEqual([{ kind: "lock_failed" }]);
  expect((await unlock(gate)).body.code).toBe("lock_failed");

  door.relay.broken = false;
  expect((await door.scan(code)).reason).toBe("entered");
  expect((await door.scan(code)).reason).toBe("code_used");
  await expect.poll(() => standingAlerts(gate.id)).toEqual([]);
  expect([door.relay.pulses.length, await gate.count()]).toEqual([1, 1]);
});

test("a command can be the lock, and a scan that cannot be stored opens only while the server knows of it", async () => {
  const { door } = await installed();
  const log = join(door.dataDir, "opened");
  await door.start({ UNLOCK_URL: "", UNLOCK_COMMAND: `echo open >> ${log}` });
  await rm(join(door.dataDir, "scans"), { recursive: true });
  const member = await client.makeMember();
  expect((await door.scan(await codeOf(client, member))).open).toBe(true);
  door.link.cut();
  await expect(door.scan(await codeOf(client, member))).rejects.toThrow("503");
  expect(await readFile(log, "utf8")).toBe("open\n");
});

test("the door answers only its own key, and once that is revoked it opens for nobody, even offline", async () => {
  const { gate, door, program } = await installed();
  const member = await client.makeMember();
  const statusOf = async (route, as, body?) =>
    (await program.client.send(route, { as, body })).status;
  expect([
    await statusOf(gateRoutes.heartbeat, gate),
    await statusOf(gateRoutes.heartbeat, "another key"),
    await statusOf(gateRoutes.scan, gate, { direction: "up" }),
  ]).toEqual([204, 401, 422]);

  await client.call(gateAdminRoutes.revokeGate, { params: { id: gate.id } });
  await expect.poll(door.health).toMatchObject({ worksOffline: false });
  await expect(door.scan(await codeOf(client, member))).rejects.toThrow("401");
  door.link.cut();
  await door.start();
  await expect(door.scan(await codeOf(client, member))).rejects.toThrow("503");
  expect(door.relay.pulses).toEqual([]);
});

test("the door names the settings that it lacks", async () => {
  await expect(
    spawnServer({}, { command: "door", built: true }),
  ).rejects.toThrow(
    /SERVER_URL: Not set\s+GATE_KEY: Not set\s+UNLOCK_URL or UNLOCK_COMMAND/,
  );
});

test("a door starts, and lets members in, while the other end of its link hangs up on it", async () => {
  const { door } = await installed();
  const code = await codeOf(client, await client.makeMember());
  const rude = createServer((caller) => caller.on("error", () => {}).end());
  await once(rude.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void rude.close());
  await door.start({ SERVER_URL: `http://127.0.0.1:${rude.address().port}` });
  expect(await door.scan(code)).toMatchObject({ open: true });
});
