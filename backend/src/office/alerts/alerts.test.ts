import { reportRoutes } from "@gym/contract/door/reports";
import { alertRoutes as routes } from "@gym/contract/office/alerts";
import { gateAdminRoutes } from "@gym/contract/office/gates";
import { HOUR, MINUTE } from "@gym/contract/platform/durations";
import { sandboxRoutes } from "@gym/contract/sandbox/controls";
import { expect, test, vi } from "vitest";
import { reportFailingWork } from "#platform/alerts/failingWork";
import { Sweeper } from "#platform/jobs/sweeper";
import { ADMIN } from "#test/client";
import { makeGymWithDoor } from "#test/door";
import { useTestServer } from "#test/server";
import { makeStaff } from "#test/staff";

const { client, server, db, wait } = await useTestServer();

const pass = async (time, ...members) =>
  client.moveClock(new Date(Number(await client.now()) + time), ...members);
const openAt = async (locationId) =>
  (await client.call(routes.list)).items.filter(
    (alert) => alert.locationId === locationId,
  );
const sentTo = async (to, about) =>
  (await client.call(sandboxRoutes.outbox, { query: { to } })).items.filter(
    ({ text }) => text.includes(about),
  );
const report = (as, body) => client.call(reportRoutes.create, { as, body });

test("a silent gate is raised once, mailed to the admin, and clears when it is heard", async () => {
  const door = await makeGymWithDoor(client, { name: "Quiet door" });
  await pass(HOUR);
  expect(await openAt(door.locationId)).toEqual([]);

  await door.heartbeat();
  await pass(9 * MINUTE);
  expect(await openAt(door.locationId)).toEqual([]);
  await pass(5 * HOUR);
  expect(await openAt(door.locationId)).toMatchObject([
    { kind: "gate_silent" },
  ]);
  expect(await sentTo(ADMIN.email, "Quiet door")).toHaveLength(1);

  await door.heartbeat();
  expect(await openAt(door.locationId)).toEqual([]);
  // No sweep has run, and the list still knows.
  await wait(11 * MINUTE);
  expect(await openAt(door.locationId)).toHaveLength(1);
  await client.call(gateAdminRoutes.revokeGate, { params: { id: door.id } });
  expect(await openAt(door.locationId)).toEqual([]);
});

test("a closed alert stays closed while its cause lasts", async () => {
  const door = await makeGymWithDoor(client);
  await door.heartbeat();
  await pass(11 * MINUTE);
  const [{ id }] = await openAt(door.locationId);
  await client.call(routes.close, { params: { id } });
  await pass(HOUR);
  expect(await openAt(door.locationId)).toEqual([]);
});

test("a report is listed once, emergencies first, and only one person takes it", async () => {
  const gym = await client.makeGym();
  const booth = await client.makeBooth(gym.id);
  const member = await client.makeMember(gym.id);
  await report(member, { locationId: gym.id, kind: "emergency" });
  const body = {
    locationId: gym.id,
    kind: "broken",
    facilityId: booth.id,
    note: "<b>No power</b>",
  };
  const made = await report(member, body);
  expect(await report(member, body)).toEqual(made);
  expect(await openAt(gym.id)).toMatchObject([
    { kind: "emergency" },
    { ...body, id: made.id, memberId: member.id, takenBy: null },
  ]);

  const params = { id: made.id };
  const staff = [
    await makeStaff(client, "operator"),
    await makeStaff(client, "operator"),
  ];
  const answers = await Promise.all(
    staff.map((as) => client.send(routes.take, { as, params })),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([204, 409]);
  expect((await openAt(gym.id))[1].takenBy).toBe("Test operator");

  const elsewhere = { ...body, locationId: (await client.makeGym()).id };
  expect(
    (await client.send(reportRoutes.create, { as: member, body: elsewhere }))
      .status,
  ).toBe(404);

  const { memberErasing } = server.platform.events;
  await db
    .transaction()
    .execute((tx) => memberErasing.emit(tx, member.id, server.clock.now()));
  expect((await openAt(gym.id))[1]).toMatchObject({
    memberId: null,
    note: null,
  });
});

test("once someone has switched alerts on, they get them in place of the admins, also after a failure to send", async () => {
  const gym = await client.makeGym({ name: "Night shift" });
  const member = await client.makeMember(gym.id);
  const as = await makeStaff(client, "operator");
  const choose = (body) => client.send(routes.setChannels, { as, body });
  expect((await choose({ byEmail: true, phone: "12" })).status).toBe(422);
  const { body } = await choose({ byEmail: true, phone: "090-1234-5678" });
  expect(body.phone).toBe("+819012345678");

  await pass(1);
  const send = vi
    .spyOn(server.outbox, "send")
    .mockRejectedValueOnce(new Error("down"));
  await report(member, { locationId: gym.id, kind: "door", note: "private" });
  await pass(2 * MINUTE);
  expect(send).toHaveBeenCalledTimes(3);
  expect(await sentTo(as.email, "Night shift")).toHaveLength(1);
  expect(await sentTo(body.phone, "Night shift")).toHaveLength(1);
  expect(await sentTo(as.email, "private")).toEqual([]);
  expect(await sentTo(ADMIN.email, "Night shift")).toEqual([]);
});

test("background work that fails is an alert until it works again", async () => {
  const { platform } = server;
  const sweep = {
    name: "testing",
    setAside: 1,
    nextDue: async () => null,
    run: async () => 0,
  };
  const sweeper = new Sweeper(
    [sweep],
    platform.clock,
    platform.log,
    undefined,
    reportFailingWork(platform),
  );
  const kinds = async () => (await openAt(null)).map(({ kind }) => kind);
  sweeper.start();
  await expect.poll(kinds).toEqual(["work_failing"]);
  sweep.setAside = 0;
  await expect.poll(kinds).toEqual([]);
  await sweeper.stop();
});

test("staff see who is inside, until the visit's four hours are up", async () => {
  const door = await makeGymWithDoor(client);
  const [stays, leaves] = await client.makeMembers(2);
  await door.enter(stays, leaves);
  await door.exit(leaves);
  const inside = async () =>
    (await client.call(routes.inside, { params: { id: door.locationId } }))
      .items;
  expect(await inside()).toMatchObject([{ id: stays.id }]);
  await wait(4 * HOUR);
  expect(await inside()).toEqual([]);
});
