import { authRoutes } from "@gym/contract/members/accounts/auth";
import { memberRoutes } from "@gym/contract/members/accounts/member";
import { MINUTE, SECOND } from "@gym/contract/platform/durations";
import { gateAdminRoutes } from "@gym/contract/office/gates";
import { staffSignInRoutes } from "@gym/contract/office/signIn";
import { expect, test } from "vitest";
import { useTestServer } from "#test/server";

const { client, db, wait } = await useTestServer();
const refresh = (refreshToken) =>
  client.send(authRoutes.refresh, { body: { refreshToken } });
const statusOfMe = async (as) =>
  (await client.send(memberRoutes.me, { as })).status;

test("an access token lives 15 minutes", async () => {
  const member = await client.makeMember();
  await wait(14 * MINUTE);
  expect(await statusOfMe(member)).toBe(200);
  await wait(MINUTE);
  expect(await statusOfMe(member)).toBe(401);
});

test("a lost reply or parallel refreshes sign nobody out", async () => {
  const member = await client.makeMember();
  await refresh(member.refreshToken);
  await wait(60 * MINUTE);
  const answers = await Promise.all([
    refresh(member.refreshToken),
    refresh(member.refreshToken),
  ]);
  for (const { body } of answers)
    expect((await refresh(body.refreshToken)).status).toBe(200);
});

test("reuse more than a minute after the successor's first use ends that sign-in alone", async () => {
  const member = await client.makeMember();
  const otherDevice = await client.call(authRoutes.logIn, { body: member });
  const second = (await refresh(member.refreshToken)).body;
  const third = (await refresh(second.refreshToken)).body;
  await wait(30 * SECOND);
  expect((await refresh(member.refreshToken)).status).toBe(200);
  await wait(31 * SECOND);
  expect((await refresh(member.refreshToken)).status).toBe(401);
  expect((await refresh(third.refreshToken)).status).toBe(401);
  expect(await statusOfMe(third)).toBe(401);
  expect(await statusOfMe(otherDevice)).toBe(200);
});

test("signing out kills both tokens, and neither is stored", async () => {
  const member = await client.makeMember();
  expect(
    JSON.stringify(await db.selectFrom("refreshToken").selectAll().execute()),
  ).not.toContain(member.refreshToken);
  await client.call(authRoutes.logOut, { body: member });
  expect(await statusOfMe(member)).toBe(401);
  expect((await refresh(member.refreshToken)).status).toBe(401);
});

test("one kind's token is refused on another's routes", async () => {
  const member = await client.makeMember();
  const gate = await client.makeGate((await client.makeGym()).id);
  expect(await statusOfMe(await client.admin())).toBe(401);
  expect(await statusOfMe(gate)).toBe(401);
  expect(
    (await client.send(gateAdminRoutes.createGate, { as: member })).status,
  ).toBe(401);
  expect(
    (await client.send(staffSignInRoutes.refresh, { body: member })).status,
  ).toBe(401);
});

test("ten wrong passwords lock an account for 15 minutes, and right ones are not counted", async () => {
  const member = await client.makeMember();
  const logIn = async (password) =>
    (
      await client.send(authRoutes.logIn, {
        body: { email: member.email, password },
      })
    ).status;
  for (let tries = 0; tries < 12; tries++)
    expect(await logIn(member.password)).toBe(200);
  for (let tries = 0; tries < 10; tries++)
    expect(await logIn("wrong")).toBe(401);
  expect(await logIn(member.password)).toBe(429);
  await wait(15 * MINUTE);
  expect(await logIn(member.password)).toBe(200);
});
