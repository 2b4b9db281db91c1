import { isAdultOn } from "@gym/contract/members/accounts/age";
import { authRoutes } from "@gym/contract/members/accounts/auth";
import { membershipRoutes } from "@gym/contract/members/membership/membership";
import { expect, test } from "vitest";
import {
  codeSentTo,
  freshEmail,
  freshPhone,
  PERSON,
  signUpByEmail,
} from "#test/accounts";
import { useTestServer } from "#test/server";

const { client, db } = await useTestServer();
const password = "a long password";
const signUp = (fields, headers?) =>
  client.send(authRoutes.signUp, { body: { ...PERSON, ...fields }, headers });

test("a new account waits for its first payment, and its password is kept as Argon2id", async () => {
  const member = await signUpByEmail(client);
  expect(member).toMatchObject({
    ...PERSON,
    emailVerified: false,
    hasPassword: true,
  });
  expect(
    await client.call(membershipRoutes.membership, { as: member }),
  ).toMatchObject({ state: "pending_payment" });
  const row = await db
    .selectFrom("member")
    .selectAll()
    .where("id", "=", member.id)
    .executeTakeFirstOrThrow();
  expect(row.passwordHash).toMatch(/^\$argon2id\$/);
});

test("e-mail addresses are trimmed and compared without case", async () => {
  const { email } = await signUpByEmail(client);
  const shouted = ` ${email.toUpperCase()} `;
  expect(await signUp({ email: shouted, password })).toMatchObject({
    status: 409,
    body: { code: "account_exists" },
  });
  expect(
    (
      await client.send(authRoutes.logIn, {
        body: { email: shouted, password },
      })
    ).status,
  ).toBe(200);
});

test("parallel sign-ups with one address make one account", async () => {
  const email = freshEmail();
  const answers = await Promise.all(
    Array.from({ length: 6 }, () => signUp({ email, password })),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([
    201, 409, 409, 409, 409, 409,
  ]);
});

test.each([
  [{ email: "nobody", password: "short" }, ["email", "password"]],
  [{ email: freshEmail() }, ["password"]],
  [{ phone: "12" }, ["code", "phone"]],
  [{ phone: "+81 1234 567", code: "123456" }, ["phone"]],
  [
    { email: freshEmail(), password, name: " ", birthDate: "1990-02-30" },
    ["birthDate", "name"],
  ],
])("bad input is named field by field: %j", async (fields, named) => {
  const { status, body } = await signUp(fields);
  expect(status).toBe(422);
  expect(Object.keys(body.fields).sort()).toEqual(named);
});

test("someone born on 29 February comes of age on 1 March", () => {
  expect(isAdultOn("2008-02-29", "2026-02-28")).toBe(false);
  expect(isAdultOn("2008-02-29", "2026-03-01")).toBe(true);
});

test("a member is 18 from midnight in the chain's zone, and a refusal costs no code", async () => {
  await client.moveClock("2045-02-10T23:55:00+09:00");
  const phone = freshPhone();
  await client.call(authRoutes.sendPhoneCode, { body: { phone } });
  const fields = {
    birthDate: "2027-02-11",
    phone,
    code: await codeSentTo(client, phone),
  };
  const refused = await signUp(fields, { "accept-language": "ja" });
  expect(refused).toMatchObject({ status: 422, body: { code: "under_age" } });
  expect(refused.body.fields.birthDate).toContain("18歳");
  await client.moveClock("2045-02-11T00:00:00+09:00");
  expect((await signUp(fields)).status).toBe(201);
});

test("200 sign-ins at once from one address are all answered", async () => {
  const members = await client.makeMembers(200);
  const answers = await Promise.all(
    members.map(({ email, password }) =>
      client.send(authRoutes.logIn, { body: { email, password } }),
    ),
  );
  expect(new Set(answers.map(({ status }) => status))).toEqual(new Set([200]));
}, 120_000);
