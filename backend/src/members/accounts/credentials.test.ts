import { authRoutes } from "@gym/contract/members/accounts/auth";
import { credentialRoutes as routes } from "@gym/contract/members/accounts/credentials";
import { memberRoutes } from "@gym/contract/members/accounts/member";
import { privacyRoutes } from "@gym/contract/members/accounts/privacy";
import { MINUTE } from "@gym/contract/platform/durations";
import { expect, test } from "vitest";
import {
  codeSentTo,
  freshEmail,
  freshPhone,
  messagesTo,
  PERSON,
  signUpByEmail,
  signUpByPhone,
} from "#test/accounts";
import { membershipOf, testCardToken } from "#test/membership";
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

const AFTER_RESET = "set by a reset";

/** Answers with the way to use the code. */
async function askForReset(email) {
  await passMinute();
  await client.call(authRoutes.sendResetCode, { body: { email } });
  const code = await codeSentTo(client, email);
  return (birthDate) =>
    client.send(authRoutes.resetPassword, {
      body: { email, code, password: AFTER_RESET, birthDate },
    });
}

/** Has joined and added a phone, but never confirmed the e-mail address. */
async function unverifiedPayer() {
  const member = await signUpByEmail(client);
  const phone = freshPhone();
  await client.call(routes.sendContactCode, {
    as: member,
    body: { phone, password: member.password },
  });
  await confirm(member, { phone });
  await membershipOf(client, member).join(await testCardToken(client));
  return { ...member, phone };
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

test("guessing the password from a signed-in device is limited, until a reset", async () => {
  const member = await signUpByEmail(client);
  const change = (password) =>
    client.send(routes.changePassword, {
      as: member,
      body: { password, newPassword: "a new password" },
    });
  await Promise.all(Array.from({ length: 10 }, () => change("wrong")));
  expect((await change(member.password)).status).toBe(429);
  const { body: as } = await (await askForReset(member.email))();
  await client.call(routes.changePassword, {
    as,
    body: { password: AFTER_RESET, newPassword: "a new password" },
  });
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

test("the owner of a mistyped address learns nothing of the payer and cannot get in", async () => {
  const payer = await unverifiedPayer();
  const mail = (await messagesTo(client, payer.email)).join();
  expect(mail).toContain("You're a member");
  expect(mail.replace(client.url, "")).not.toMatch(/\d|Member A/);

  const reset = await askForReset(payer.email);
  expect(await reset()).toMatchObject({
    status: 422,
    body: { code: "birth_date_needed" },
  });
  const guesses = await Promise.all(
    [1, 2, 3, 4, 5, 6, 7].map((day) => reset(`1991-01-0${day}`)),
  );
  expect(
    guesses.filter(({ body }) => body.code === "wrong_birth_date"),
  ).toHaveLength(5);
  const withNewCode = await askForReset(payer.email);
  expect((await withNewCode(PERSON.birthDate)).body.code).toBe(
    "reset_needs_staff",
  );
  expect((await logIn(payer)).body.member.phone).toBe(payer.phone);
});

test("a payer resets through an unverified address with their date of birth, keeps their phone and is told on it", async () => {
  const payer = await unverifiedPayer();
  const reset = await askForReset(payer.email);
  expect((await reset("1991-01-01")).body.code).toBe("wrong_birth_date");
  expect((await reset(PERSON.birthDate)).body.member).toMatchObject({
    emailVerified: true,
    phone: payer.phone,
  });
  expect((await messagesTo(client, payer.phone))[0]).toContain("was reset");
  expect((await (await askForReset(payer.email))()).status).toBe(200);
});

test("codes asked for before a password change no longer work", async () => {
  const member = await signUpByEmail(client);
  await client.call(routes.sendIdentityCode, { as: member });
  const code = await codeSentTo(client, member.email);
  const reset = await askForReset(member.email);
  const change = (proof) =>
    client.send(routes.changePassword, {
      as: member,
      body: { ...proof, newPassword: "a new password" },
    });
  expect((await change({ password: member.password })).status).toBe(200);
  expect((await reset()).body.code).toBe("wrong_code");
  expect((await change({ code })).body.code).toBe("wrong_code");
});

test("a device learns whether it was signed out or its account was deleted", async () => {
  const member = await signUpByEmail(client);
  const other = (await logIn(member)).body;
  const refusalOf = async ({ refreshToken }) =>
    (await client.send(authRoutes.refresh, { body: { refreshToken } })).body
      .code;
  await client.call(routes.signOutOtherDevices, { as: member });
  expect(await refusalOf(other)).toBe("unauthenticated");
  await client.call(privacyRoutes.deleteAccount, {
    as: member,
    body: { password: member.password },
  });
  expect(await refusalOf(member)).toBe("account_deleted");
});

test("an address may be typed in full width, and a name must be visible", async () => {
  const signUp = (name) =>
    client.send(authRoutes.signUp, {
      body: {
        ...PERSON,
        name,
        email: "\u200BＴａｒｏー１＠ｇｙｍ。ｅｘａｍｐｌｅ　",
        password: "a long password",
      },
    });
  for (const name of ["\u200B\u2060", "\u3164", "\u2800 \uFE0F"])
    expect((await signUp(name)).body.fields).toEqual({
      name: "This is required.",
    });
  expect((await signUp("葛\u{E0100}城")).body.member).toMatchObject({
    name: "葛\u{E0100}城",
    email: "taro-1@gym.example",
  });
});
