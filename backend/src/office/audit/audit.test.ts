import { privacyRoutes } from "@gym/contract/members/accounts/privacy";
import { staffAccountRoutes } from "@gym/contract/office/accounts";
import { auditRoutes, type AuditQuery } from "@gym/contract/office/audit";
import { priceRoutes } from "@gym/contract/office/billing";
import { chainAdminRoutes } from "@gym/contract/office/chain";
import { rosterRoutes } from "@gym/contract/office/roster";
import { gateAdminRoutes } from "@gym/contract/office/gates";
import { locationAdminRoutes } from "@gym/contract/office/locations";
import { memberAdminRoutes } from "@gym/contract/office/members";
import { membershipRoutes } from "@gym/contract/members/membership/membership";
import { sql } from "kysely";
import sharp from "sharp";
import { expect, test, vi } from "vitest";
import { useTestServer } from "#test/server";
import { makeStaff } from "#test/staff";

const { client, server, db } = await useTestServer();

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

test("an entry says which record and member changed, from what to what", async () => {
  const gym = await client.makeGym({ name: "Before", capacity: 40 });
  await client.call(locationAdminRoutes.changeLocation, {
    params: gym,
    body: { capacity: 55, area: gym.area },
  });
  expect((await entries({ locationId: gym.id }))[0]!.edits).toEqual([
    {
      kind: "location",
      name: "Before",
      memberId: null,
      memberName: null,
      fields: [{ field: "capacity", from: 40, to: 55 }],
    },
  ]);

  const member = await client.makeMember();
  await client.call(memberAdminRoutes.cancel, { params: member, body: {} });
  const [entry] = await entries({ recordId: member.id });
  expect(entry!.memberName).toMatch(/^Test Member/);
  expect(
    entry!.edits.find(({ kind }) => kind === "membership")!.fields,
  ).toContainEqual({ field: "state", from: "active", to: "cancel_scheduled" });
  await client.call(privacyRoutes.deleteAccount, {
    as: member,
    body: { password: member.password },
  });
  expect(await entries({ recordId: member.id })).toMatchObject([{ edits: [] }]);
});

test("an entry leaves out card references, pictures and the server's own planning", async () => {
  const gym = await client.makeGym({ code: "AUDIT" });
  const year = new Date().getFullYear();
  await client.call(rosterRoutes.importMembers, {
    body: Buffer.from(
      `name,birth_date,email,phone,home_gym,paid_until,card_ref\nMoved,1990-04-01,moved@gym.example,,${gym.code},${year + 2}-01-31,card_moved`,
    ),
    headers: { "content-type": "text/csv" },
  });
  for (const background of ["teal", "navy"])
    await client.call(chainAdminRoutes.setLogo, {
      body: await sharp({
        create: { width: 8, height: 8, channels: 3, background },
      })
        .png()
        .toBuffer(),
      headers: { "content-type": "image/png" },
    });
  await client.call(priceRoutes.create, {
    body: { price: 3500, from: `${year + 2}-01-01` },
  });

  const [price, logo, , imported] = await entries({});
  expect(price).toMatchObject({ change: { price: 3500 }, edits: [] });
  expect(logo!.edits[0]!.fields).toEqual([
    { field: "value", from: "(hidden)", to: "(hidden)" },
  ]);
  const moved = JSON.stringify(imported!.edits);
  expect(moved).toContain('"field":"card"');
  expect(moved).not.toMatch(/card_moved|dueAt/);
});

test("a change and its entry commit together or not at all", async () => {
  const gym = await client.makeGym({ capacity: 40 });
  const edit = (capacity) =>
    client.send(locationAdminRoutes.changeLocation, {
      params: gym,
      body: { capacity },
    });
  await sql`alter table audit_entry add constraint no_more check (false) not valid`.execute(
    db,
  );
  expect((await edit(41)).status).toBe(500);
  await sql`alter table audit_entry drop constraint no_more`.execute(db);

  // As if the process died between the commit and the answer.
  vi.spyOn(server.services.audit, "complete").mockResolvedValueOnce();
  await edit(42);
  expect(await entries({ locationId: gym.id })).toMatchObject([
    { edits: [{ fields: [{ field: "capacity", from: 40, to: 42 }] }] },
    { action: "POST /admin/locations" },
  ]);
});

test("what members do meanwhile is not put down to staff", async () => {
  const gym = await client.makeGym();
  const members = await client.makeMembers(15);
  await Promise.all(
    members.flatMap((as, index) => [
      client.call(locationAdminRoutes.changeLocation, {
        params: gym,
        body: { capacity: 100 + index },
      }),
      client.call(membershipRoutes.cancel, { as, body: {} }),
    ]),
  );
  const kinds = (await entries({ locationId: gym.id })).flatMap(({ edits }) =>
    edits.map(({ kind }) => kind),
  );
  expect(kinds).toEqual(Array(15).fill("location"));
});

test("a request repeated under one Idempotency-Key is done once, even while the first is under way", async () => {
  const { id, code, facilities, ...fields } = await client.makeGym();
  const create = (name) =>
    client.send(locationAdminRoutes.createLocation, {
      body: { ...fields, name },
      headers: { "idempotency-key": "one press" },
    });
  expect((await create("")).status).toBe(422);
  const answers = await Promise.all([1, 2, 3].map(() => create("Once")));
  answers.push(await create("Once"));
  expect(
    answers
      .map(({ status, body }) => (status === 201 ? "made" : body.code))
      .sort(),
  ).toEqual([...Array(3).fill("already_saved"), "made"]);
  expect(
    await db
      .selectFrom("location")
      .select("id")
      .where("name", "=", "Once")
      .execute(),
  ).toHaveLength(1);
});
