import {
  staffAccountRoutes as routes,
  type StaffChanges,
} from "@gym/contract/office/accounts";
import { staffSignInRoutes } from "@gym/contract/office/signIn";
import { expect, test } from "vitest";
import type { Bearer } from "#test/client";
import { useTestServer } from "#test/server";
import { makeStaff } from "#test/staff";

const { client, db } = await useTestServer();

const change = (id: string, body: StaffChanges, as?: Bearer) =>
  client.send(routes.change, { params: { id }, body, as });
const signInStatus = async (email: string, password: string) =>
  (await client.send(staffSignInRoutes.logIn, { body: { email, password } }))
    .status;
const meStatus = async (as: Bearer) =>
  (await client.send(routes.me, { as })).status;

test("a change of role applies to tokens already given out", async () => {
  const staff = await makeStaff(client, "admin");
  expect((await client.send(routes.list, { as: staff })).status).toBe(200);
  await change(staff.id, { role: "operator" });
  expect((await client.send(routes.list, { as: staff })).status).toBe(403);
});

test("a deactivated account is shut out, and its old sign-ins stay dead when it returns", async () => {
  const staff = await makeStaff(client, "operator");
  await change(staff.id, { active: false });
  expect(await signInStatus(staff.email, staff.password)).toBe(401);
  await change(staff.id, { active: true });
  expect(await meStatus(staff)).toBe(401);
  expect(await signInStatus(staff.email, staff.password)).toBe(200);
});

test("a reset replaces the password, signs the account out and lifts a lockout", async () => {
  const staff = await makeStaff(client, "operator");
  for (let tries = 0; tries < 10; tries++)
    await signInStatus(staff.email, "wrong");
  expect(await signInStatus(staff.email, staff.password)).toBe(429);
  await change(staff.id, { password: "a fresh password" });
  expect(await meStatus(staff)).toBe(401);
  expect(await signInStatus(staff.email, staff.password)).toBe(401);
  expect(await signInStatus(staff.email, "a fresh password")).toBe(200);
});

test("changing one's own password needs the old one, and keeps only this device signed in", async () => {
  const staff = await makeStaff(client, "operator");
  const elsewhere = await client.call(staffSignInRoutes.logIn, {
    body: { email: staff.email, password: staff.password },
  });
  const attempt = (password: string) =>
    client.send(routes.changePassword, {
      as: staff,
      body: { password, newPassword: "my new password" },
    });
  expect((await attempt("not it")).body.fields).toHaveProperty("password");
  expect((await attempt(staff.password)).status).toBe(204);
  expect([await meStatus(staff), await meStatus(elsewhere)]).toEqual([
    200, 401,
  ]);
  expect(await signInStatus(staff.email, "my new password")).toBe(200);
});

test("an edit from an older reading and a taken address are refused", async () => {
  const [staff, other] = [
    await makeStaff(client, "operator"),
    await makeStaff(client, "operator"),
  ];
  expect((await change(staff.id, { name: "First", version: 1 })).status).toBe(
    200,
  );
  expect(
    (await change(staff.id, { name: "Second", version: 1 })).body.code,
  ).toBe("edit_conflict");
  expect((await change(staff.id, { email: other.email })).body.code).toBe(
    "contact_taken",
  );
  expect((await client.send(routes.create, { body: other })).body.code).toBe(
    "contact_taken",
  );
});

test("the last admin stays, even when two step down at once", async () => {
  const first = {
    ...(await client.call(routes.me)),
    accessToken: await client.admin(),
  };
  for (const body of [{ role: "operator" }, { active: false }] as const)
    expect((await change(first.id, body)).body.code).toBe("last_admin");

  const second = await makeStaff(client, "admin");
  const answers = await Promise.all(
    [first, second].map((admin) =>
      change(admin.id, { role: "operator" }, admin),
    ),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  const admins = await db
    .selectFrom("staffUser")
    .select("id")
    .where("role", "=", "admin")
    .execute();
  expect(admins).toHaveLength(1);
});
