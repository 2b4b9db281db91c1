import { authRoutes } from "@gym/contract/members/accounts/auth";
import { memberRoutes } from "@gym/contract/members/accounts/member";
import { alertRoutes } from "@gym/contract/office/alerts";
import { DAY, HOUR, MINUTE } from "@gym/contract/platform/durations";
import { expect, onTestFinished, test, vi } from "vitest";
import {
  codeSentTo,
  freshEmail,
  freshPhone,
  messagesTo,
  PERSON,
  signUpByEmail,
  signUpByPhone,
} from "#test/accounts";
import { useTestServer } from "#test/server";
import { after } from "#platform/time/clock";

const { client, server, db, wait } = await useTestServer({
  CODES_PER_DAY: "500",
  TRUST_PROXY: "loopback",
  LOG_LEVEL: "silent",
});
const from = (address) => (address ? { "x-forwarded-for": address } : {});
const ask = (phone, address) =>
  client.send(authRoutes.sendPhoneCode, {
    body: { phone },
    headers: from(address),
  });
const logIn = (phone, code, address) =>
  client.send(authRoutes.logIn, {
    body: { phone, code },
    headers: from(address),
  });
const otherThan = (code) => (code === "000000" ? "000001" : "000000");

async function memberWithCode() {
  const { phone } = await signUpByPhone(client);
  await wait(MINUTE);
  await ask(phone);
  return { phone, code: await codeSentTo(client, phone) };
}

test("national, international and full-width spellings are one number", async () => {
  const { id, phone } = await signUpByPhone(client, "+819012345678");
  for (const spelling of [
    "090-1234-5678",
    "+81 90 1234 5678",
    "０９０ー１２３４−５６７８",
    "\u202A090\u200B-1234\uFE0F-5678\u3164\u202C",
    "＋８１　９０　１２３４　５６７８",
  ]) {
    await wait(MINUTE);
    expect((await ask(spelling)).status).toBe(202);
    const { body } = await logIn(spelling, await codeSentTo(client, phone));
    expect(body.member).toMatchObject({
      id,
      phone,
      email: null,
      hasPassword: false,
    });
  }
});

test("a code works once, even when sent in parallel, and is not stored", async () => {
  const { phone, code } = await memberWithCode();
  const stored = JSON.stringify(
    await db.selectFrom("oneTimeCode").selectAll().execute(),
  );
  expect(stored).not.toMatch(new RegExp(`${code}|${phone.slice(1)}`));
  const answers = await Promise.all([1, 2, 3, 4].map(() => logIn(phone, code)));
  expect(answers.map(({ status }) => status).sort()).toEqual([
    200, 401, 401, 401,
  ]);
});

test.each([
  [4, 200],
  [5, 401],
])("after %i wrong tries the right code gets %i", async (tries, status) => {
  const { phone, code } = await memberWithCode();
  await Promise.all(
    Array.from({ length: tries }, () => logIn(phone, otherThan(code))),
  );
  expect((await logIn(phone, code)).status).toBe(status);
});

test.each([
  [9, 200],
  [10, 401],
])("after %i minutes a code gets %i", async (minutes, status) => {
  const { phone, code } = await memberWithCode();
  await wait(minutes * MINUTE);
  expect((await logIn(phone, code)).status).toBe(status);
});

test("a code refused at the wrong door still opens the right one", async () => {
  const known = await memberWithCode();
  expect(
    (await client.send(authRoutes.signUp, { body: { ...PERSON, ...known } }))
      .body.code,
  ).toBe("account_exists");
  expect((await logIn(known.phone, known.code)).status).toBe(200);

  const phone = freshPhone();
  await ask(phone);
  const code = await codeSentTo(client, phone);
  expect(await logIn(phone, code)).toMatchObject({
    status: 401,
    body: { code: "no_account" },
  });
  expect(
    (await client.send(authRoutes.signUp, { body: { ...PERSON, phone, code } }))
      .status,
  ).toBe(201);
});

test("a recipient gets one code a minute and five unused ones a day", async () => {
  const phone = freshPhone();
  for (let sent = 0; sent < 5; sent++) {
    const caller = `192.0.2.${sent}`;
    const answers = await Promise.all([ask(phone, caller), ask(phone, caller)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([202, 429]);
    await wait(MINUTE);
  }
  expect((await ask(phone)).body.code).toBe("too_many_codes");
  expect(await messagesTo(client, phone)).toHaveLength(5);
  await wait(DAY);
  expect((await ask(phone)).status).toBe(202);
});

test("a stranger who asks and guesses without end does not keep a member from signing in again and again", async () => {
  const { phone } = await signUpByPhone(client);
  const stranger = (n) => `2001:db8:0:1::${n}`;
  const statuses = [];
  for (let n = 1; n <= 6; n++) {
    await wait(MINUTE);
    statuses.push((await ask(phone, stranger(n))).status);
  }
  expect(statuses).toEqual([202, 202, 202, 202, 429, 429]);
  for (let times = 0; times < 7; times++) {
    await wait(MINUTE);
    expect((await ask(phone)).status).toBe(202);
    const code = await codeSentTo(client, phone);
    await Promise.all(
      [1, 2, 3, 4, 5, 6].map((n) => logIn(phone, otherThan(code), stranger(n))),
    );
    expect((await logIn(phone, code)).status).toBe(200);
  }
});

test("guesses from many networks together still kill a code", async () => {
  const { phone, code } = await memberWithCode();
  for (const n of [1, 2, 3, 4, 5])
    await logIn(phone, otherThan(code), `192.0.2.${n}`);
  expect((await logIn(phone, code)).status).toBe(401);
});

test.each(["03-1234-5678", "0120-123-456", "050-1234-5678"])(
  "%s takes no texts, and is refused",
  async (phone) => {
    expect((await ask(phone)).body.fields.phone).toContain("mobile number");
  },
);

test("numbers of other countries get no text", async () => {
  expect(await ask("+44 7400 123456")).toMatchObject({
    status: 422,
    body: { code: "country_not_served" },
  });
  expect(await messagesTo(client, "+447400123456")).toEqual([]);
});

test("a code that could not be sent uses up no allowance", async () => {
  const phone = freshPhone();
  vi.spyOn(server.outbox, "send").mockRejectedValueOnce(new Error("down"));
  expect(await ask(phone)).toMatchObject({
    status: 503,
    body: { code: "code_not_sent" },
  });
  expect((await ask(phone)).status).toBe(202);
});

test("with no text sender set up, the caller is told so", async () => {
  const { providers } = server.platform;
  providers.texts = null;
  onTestFinished(() => void (providers.texts = server.outbox));
  expect((await ask(freshPhone())).body.code).toBe("channel_not_set_up");
});

test("asking for a reset answers alike for members and strangers", async () => {
  const answersFor = async (email) => {
    const reset = () =>
      client.send(authRoutes.sendResetCode, { body: { email } });
    const answers = [
      await reset(),
      await reset(),
      await client.send(authRoutes.resetPassword, {
        body: {
          email,
          code: otherThan(await codeSentTo(client, email)),
          password: "a new password",
        },
      }),
    ];
    return JSON.stringify(
      answers.map(({ status, body }) => [status, body]),
    ).replaceAll(email, "");
  };
  const stranger = freshEmail();
  expect(await answersFor(stranger)).toBe(
    await answersFor((await signUpByEmail(client)).email),
  );
  expect(await codeSentTo(client, stranger)).toBe("");
});

test("a reset replaces the password, lifts a lock and signs other devices out", async () => {
  const member = await signUpByEmail(client);
  const { email } = member;
  const statusWith = async (password) =>
    (await client.send(authRoutes.logIn, { body: { email, password } })).status;
  await Promise.all(Array.from({ length: 10 }, () => statusWith("wrong")));
  await client.call(authRoutes.sendResetCode, { body: { email } });
  const body = {
    email,
    code: await codeSentTo(client, email),
    password: "a new password",
  };
  const signedIn = await client.call(authRoutes.resetPassword, { body });
  expect(await client.call(memberRoutes.me, { as: signedIn })).toMatchObject({
    id: member.id,
    emailVerified: true,
  });
  expect((await client.send(memberRoutes.me, { as: member })).status).toBe(401);
  expect(await statusWith(member.password)).toBe(401);
  expect(await statusWith(body.password)).toBe(200);
  expect((await client.send(authRoutes.resetPassword, { body })).status).toBe(
    422,
  );
});

test("one caller gets a whole gym's codes, is stopped short of the day's total, and staff are warned", async () => {
  await wait(DAY);
  let asked = 0;
  const granted = async (count, addressOf) =>
    (
      await Promise.all(
        Array.from({ length: count }, (_, n) =>
          ask(`+8180${10_000_000 + asked++}`, addressOf(n)),
        ),
      )
    ).filter(({ status }) => status === 202).length;
  const warnings = async () =>
    (await client.call(alertRoutes.list)).items
      .filter(({ kind }) => kind === "codes_abused")
      .map(({ text }) => text);
  const oneNetwork = (n) => `2001:db8:0:2:${n % 20}::1`;

  expect(await granted(200, oneNetwork)).toBe(200);
  expect(await warnings()).toEqual([]);
  expect(await granted(60, oneNetwork)).toBe(50);
  expect(await warnings()).toEqual([
    expect.stringContaining("2001:db8:0:2::/64"),
  ]);
  expect(await granted(260, (n) => `2001:db8:1:${n}::1`)).toBe(250);
  expect(await warnings()).toHaveLength(2);
  await client.moveClock(after(await client.now(), DAY + MINUTE));
  expect(await warnings()).toEqual([]);
}, 60_000);

test("dead codes and counters are cleared away", async () => {
  await client.moveClock(after(await client.now(), DAY + 2 * HOUR));
  expect(await db.selectFrom("oneTimeCode").selectAll().execute()).toEqual([]);
  expect(await db.selectFrom("tryCounter").selectAll().execute()).toEqual([]);
});
