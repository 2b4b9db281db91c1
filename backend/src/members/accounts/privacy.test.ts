import { authRoutes } from "@gym/contract/members/accounts/auth";
import { credentialRoutes } from "@gym/contract/members/accounts/credentials";
import { memberRoutes } from "@gym/contract/members/accounts/member";
import { privacyRoutes } from "@gym/contract/members/accounts/privacy";
import { DAY, HOUR, MINUTE } from "@gym/contract/platform/durations";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { codeSentTo, signUpByEmail, signUpByPhone } from "#test/accounts";
import { membershipOf } from "#test/membership";
import { memberWithEverything } from "#test/memberWithEverything";
import { useTestServer } from "#test/server";
import { after } from "#platform/time/clock";

const { client, db } = await useTestServer();
const remove = (as, body) =>
  client.send(privacyRoutes.deleteAccount, { as, body });
const paidDays = async (as) =>
  (await client.call(privacyRoutes.deletionPreview, { as })).paidDaysGivenUp;

/** The sandbox's own tables stand for the outside world, so they are left out. */
async function tablesHolding(text) {
  const { rows } =
    await sql`select tablename from pg_tables where schemaname = current_schema() and tablename not like 'sandbox%' order by 1`.execute(
      db,
    );
  const holding = [];
  for (const { tablename } of rows) {
    const found =
      await sql`select 1 from ${sql.table(tablename)} t where strpos(t::text, ${text}) > 0`.execute(
        db,
      );
    if (found.rows.length > 0) holding.push(tablename);
  }
  return holding;
}

test("an export holds the member's own records, and no secret of ours", async () => {
  const [member, other] = [
    await memberWithEverything(client),
    await memberWithEverything(client),
  ];
  const data = await client.call(privacyRoutes.exportData, { as: member });
  expect(data).toMatchObject({
    member: { email: member.email },
    membership: { state: "active" },
    payments: [{ amount: 3278 }],
    visits: [{ exitAt: null }],
    devices: [{ current: true }],
  });
  const text = JSON.stringify(data);
  for (const [kind, id] of Object.entries(member.records))
    expect(text, kind).toContain(id);
  const empty = Object.keys(data).filter((part) => data[part]?.length === 0);
  // The member was invited, and has invited nobody.
  expect(empty).toEqual(["referrals"]);
  expect(text).toContain(`"exercise":"${member.secret}"`);
  for (const hidden of [other.secret, other.id, "argon2", member.refreshToken])
    expect(text).not.toContain(hidden);
});

test("deletion needs the password", async () => {
  const member = await signUpByEmail(client);
  expect((await remove(member, {})).body.code).toBe("proof_needed");
  expect((await remove(member, { password: "wrong" })).body.code).toBe(
    "wrong_password",
  );
  expect((await client.send(memberRoutes.me, { as: member })).status).toBe(200);
});

test("deletion leaves nothing personal in any table, keeps payments and visits, and stops the billing", async () => {
  const member = await memberWithEverything(client);
  expect(await tablesHolding(member.secret)).toEqual([
    "alert",
    "meal",
    "member",
    "membership_event",
    "workout",
  ]);
  expect((await remove(member, { password: member.password })).status).toBe(
    204,
  );

  for (const personal of [member.secret, member.email, member.referralCode])
    expect(await tablesHolding(personal)).toEqual([]);
  await client.moveClock(after(await client.now(), MINUTE));
  // These hold the blanked member's id, and nothing that names or describes a person.
  expect(await tablesHolding(member.id)).toEqual([
    "booking_guard",
    "member",
    "membership",
    "membership_event",
    "payment",
    "referral",
    "sign_in",
    "visit",
  ]);
  expect((await client.send(memberRoutes.me, { as: member })).status).toBe(401);
  expect((await client.send(authRoutes.refresh, { body: member })).status).toBe(
    401,
  );
  expect(
    (
      await client.send(authRoutes.logIn, {
        body: { email: member.email, password: member.password },
      })
    ).status,
  ).toBe(401);

  await client.moveClock(after(await client.now(), 40 * DAY));
  expect(await membershipOf(client, member).charges()).toHaveLength(1);
  expect((await signUpByEmail(client, member.email)).id).not.toBe(member.id);
});

test("a member with no password deletes by code", async () => {
  const member = await signUpByPhone(client);
  await client.moveClock(after(await client.now(), MINUTE));
  await client.call(credentialRoutes.sendIdentityCode, { as: member });
  expect(
    (await remove(member, { code: await codeSentTo(client, member.phone) }))
      .status,
  ).toBe(204);
  expect(await tablesHolding(member.phone)).toEqual([]);
});

test("the paid days given up count the day that has begun", async () => {
  expect(await paidDays(await signUpByEmail(client))).toBe(0);
  const member = await client.makeMember();
  const payer = membershipOf(client, member);
  const { currentPeriodEnd } = (await payer.cancel()).body;
  await client.moveClock(
    after(new Date(currentPeriodEnd), -2 * DAY - HOUR),
    member,
  );
  expect(await paidDays(member)).toBe(3);
  await payer.passPeriodEnd();
  expect(await paidDays(member)).toBe(0);
});
