import { authRoutes } from "@gym/contract/members/accounts/auth";
import { credentialRoutes as routes } from "@gym/contract/members/accounts/credentials";
import { memberRoutes } from "@gym/contract/members/accounts/member";
import { MINUTE } from "@gym/contract/platform/durations";
import { expect, test } from "vitest";
import {
  codeSentTo,
  freshEmail,
  freshPhone,
  messagesTo,
  signUpByEmail,
  signUpByPhone,
} from "#test/accounts";
import { useTestServer } from "#test/server";
import { after } from "#platform/time/clock";

const { client, server } = await useTestServer();
const passMinute = () => server.clock.moveTo(after(server.clock.now(), MINUTE));
const statusOfMe = async (as) =>
  (await client.send(memberRoutes.me, { as })).status;
const logIn = ({ email, password }, userAgent = "test") =>
  client.send(authRoutes.logIn, {
    body: { email, password },
    headers: { "user-agent": userAgent },
  });

async function confirm(as, contact) {
  const code = await codeSentTo(client, contact.email ?? contact.phone);
  return client.send(routes.confirmContact, { as, body: { ...contact, code } });
}

test("a member verifies their own e-mail address without a password", async () => {
  const member = await signUpByEmail(client);
  const body = { email: member.email };
  await client.call(routes.sendContactCode, { as: member, body });
  expect((await confirm(member, body)).body.emailVerified).toBe(true);
  expect(await messagesTo(client, member.email)).toHaveLength(1);
});

test("a new e-mail address needs the password and its own code, and the old one is told", async () => {
  const member = await signUpByEmail(client);
  const email = freshEmail();
  const ask = (password) =>
    client.send(routes.sendContactCode, {
      as: member,
      body: { email, password },
    });
  expect((await ask(undefined)).body.code).toBe("proof_needed");
  expect(await ask("wrong")).toMatchObject({
    status: 422,
    body: { code: "wrong_password" },
  });
  expect((await ask(member.password)).status).toBe(202);
  expect((await logIn({ ...member, email })).status).toBe(401);
  expect((await confirm(await signUpByEmail(client), { email })).status).toBe(
    422,
  );

  expect((await confirm(member, { email })).body).toMatchObject({
    email,
    emailVerified: true,
  });
  expect((await logIn({ ...member, email })).status).toBe(200);
  expect((await logIn(member)).status).toBe(401);
  expect(await messagesTo(client, member.email)).toEqual([
    expect.stringContaining("was changed"),
  ]);
});

test("a member with no password proves who they are by code, once", async () => {
  const member = await signUpByPhone(client);
  await passMinute();
  const { sentTo } = await client.call(routes.sendIdentityCode, { as: member });
  expect(sentTo).toBe(member.phone);
  const code = await codeSentTo(client, sentTo);
  const phone = freshPhone();
  await client.call(routes.sendContactCode, {
    as: member,
    body: { phone, code },
  });
  expect((await confirm(member, { phone })).body.phone).toBe(phone);
  expect(
    (
      await client.send(routes.sendContactCode, {
        as: member,
        body: { phone: freshPhone(), code },
      })
    ).status,
  ).toBe(422);
});

test("a sign-in code is no proof of identity", async () => {
  const member = await signUpByPhone(client);
  await passMinute();
  await client.call(authRoutes.sendPhoneCode, {
    body: { phone: member.phone },
  });
  const body = {
    newPassword: "a new password",
    code: await codeSentTo(client, member.phone),
  };
  expect(
    (await client.send(routes.changePassword, { as: member, body })).body.code,
  ).toBe("wrong_code");
});

test("another account's number can't be taken", async () => {
  const { phone } = await signUpByPhone(client);
  const member = await signUpByEmail(client);
  await passMinute();
  await client.call(routes.sendContactCode, {
    as: member,
    body: { phone, password: member.password },
  });
  expect(await confirm(member, { phone })).toMatchObject({
    status: 409,
    body: { code: "contact_taken" },
  });
});

test("changing the password keeps this device and signs the others out", async () => {
  const member = await signUpByEmail(client);
  const other = (await logIn(member)).body;
  const newPassword = "a new password";
  await client.call(routes.changePassword, {
    as: member,
    body: { password: member.password, newPassword },
  });
  expect([await statusOfMe(member), await statusOfMe(other)]).toEqual([
    200, 401,
  ]);
  expect((await logIn(member)).status).toBe(401);
  expect((await logIn({ ...member, password: newPassword })).status).toBe(200);
});

test("guessing the password from a signed-in device is limited", async () => {
  const member = await signUpByEmail(client);
  const change = (password) =>
    client.send(routes.changePassword, {
      as: member,
      body: { password, newPassword: "a new password" },
    });
  await Promise.all(Array.from({ length: 10 }, () => change("wrong")));
  expect((await change(member.password)).status).toBe(429);
});

test("devices are named, and only their owner signs them out", async () => {
  const member = await signUpByEmail(client);
  const android = (await logIn(member, "okhttp/4.12.0")).body;
  const laptop = (
    await logIn(
      member,
      "Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:128.0) Gecko/20100101 Firefox/128.0",
    )
  ).body;
  const { items } = await client.call(routes.devices, { as: member });
  expect(items).toMatchObject([
    { system: "Windows", browser: "Firefox", current: false },
    { system: "Android", browser: null, current: false },
    { system: null, current: true },
  ]);
  const params = { id: items[0].id };
  expect(
    (
      await client.send(routes.signOutDevice, {
        as: await signUpByEmail(client),
        params,
      })
    ).status,
  ).toBe(404);
  await client.call(routes.signOutDevice, { as: member, params });
  expect([await statusOfMe(laptop), await statusOfMe(android)]).toEqual([
    401, 200,
  ]);
  await client.call(routes.signOutOtherDevices, { as: member });
  expect([await statusOfMe(member), await statusOfMe(android)]).toEqual([
    200, 401,
  ]);
});

test("a reset unlinks a number that was added while the e-mail address was unverified", async () => {
  const member = await signUpByEmail(client);
  const { email, password } = member;
  async function addPhoneThenReset(as) {
    const phone = freshPhone();
    await client.call(routes.sendContactCode, {
      as,
      body: { phone, password },
    });
    await confirm(as, { phone });
    await passMinute();
    await client.call(authRoutes.sendResetCode, { body: { email } });
    return client.call(authRoutes.resetPassword, {
      body: { email, password, code: await codeSentTo(client, email) },
    });
  }
  const unverified = await addPhoneThenReset(member);
  expect(unverified.member.phone).toBeNull();
  expect((await addPhoneThenReset(unverified)).member.phone).not.toBeNull();
});
