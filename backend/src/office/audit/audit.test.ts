import { privacyRoutes } from "@gym/contract/members/accounts/privacy";
import { staffAccountRoutes } from "@gym/contract/office/accounts";
import { auditRoutes, type AuditQuery } from "@gym/contract/office/audit";
import { gateAdminRoutes } from "@gym/contract/office/gates";
import { locationAdminRoutes } from "@gym/contract/office/locations";
import { memberAdminRoutes } from "@gym/contract/office/members";
import { expect, test } from "vitest";
import { useTestServer } from "#test/server";
import { makeStaff } from "#test/staff";

const { client, db } = await useTestServer();

const entries = async (query: Partial<AuditQuery>) =>
  (await client.call(auditRoutes.list, { query })).items;

test("a change is logged with who made it, and a refused one is not", async () => {
  const operator = await makeStaff(client, "operator");
  const gym = await client.makeGym({ name: "Audited" });
  const edit = (capacity: number) =>
    client.send(locationAdminRoutes.changeLocation, {
      as: operator,
      params: { id: gym.id },
      body: { capacity, version: gym.version },
    });
  expect([(await edit(50)).status, (await edit(60)).status]).toEqual([
    200, 409,
  ]);
  const logged = await entries({ staffId: operator.id });
  expect(logged).toMatchObject([
    {
      staffName: "Test operator",
      action: "PATCH /admin/locations/:id",
      recordId: gym.id,
      recordName: "Audited",
    },
  ]);
  expect(logged[0]!.change).toEqual({ capacity: 50 });
});

test("a gym's log holds its facilities, gates and corrections, page by page", async () => {
  const { id: locationId } = await client.makeGym();
  await client.makeBooth(locationId);
  await client.makeGate(locationId);
  await client.call(gateAdminRoutes.emptyGym, { params: { locationId } });
  const first = await client.call(auditRoutes.list, {
    query: { locationId, limit: 3 },
  });
  const rest = await client.call(auditRoutes.list, {
    query: { locationId, limit: 3, cursor: first.nextCursor! },
  });
  expect([...first.items, ...rest.items]).toMatchObject([
    {
      action: "POST /admin/occupancy/:locationId/empty",
      change: { closed: 0 },
    },
    {
      action: "POST /admin/gates",
      recordName: "Front door",
      locationName: "Test Gym",
    },
    { action: "POST /admin/facilities", change: { slotMinutes: 30 } },
    { action: "POST /admin/locations" },
  ]);
  expect(rest.nextCursor).toBeNull();
});

test("no password, key or token is logged", async () => {
  const staff = await makeStaff(client, "operator");
  const newPassword = "a secret of my own";
  await client.call(staffAccountRoutes.changePassword, {
    as: staff,
    body: { password: staff.password, newPassword },
  });
  const gate = await client.makeGate((await client.makeGym()).id);
  const member = await client.makeMember();
  expect(await entries({ staffId: staff.id })).toMatchObject([
    { change: { newPassword: "(hidden)" } },
  ]);
  const log = JSON.stringify(
    await db.selectFrom("auditEntry").selectAll().execute(),
  );
  for (const secret of [
    staff.password,
    newPassword,
    gate.key,
    member.password,
    member.accessToken,
  ])
    expect(log).not.toContain(secret);
});

test("what staff wrote about a member goes when the account is deleted", async () => {
  const member = await client.makeMember();
  const note = "Rang to say they are unwell";
  await client.call(memberAdminRoutes.cancel, {
    params: { id: member.id },
    body: { note },
  });
  expect((await entries({ recordId: member.id }))[0]!.change).toEqual({ note });
  await client.call(privacyRoutes.deleteAccount, {
    as: member,
    body: { password: member.password },
  });
  expect((await entries({ recordId: member.id }))[0]!.change).toEqual({});
});
