import { memberRoutes } from "@gym/contract/members/accounts/member";
import { privacyRoutes } from "@gym/contract/members/accounts/privacy";
import { DAY, HOUR } from "@gym/contract/platform/durations";
import { referralRoutes } from "@gym/contract/members/referral";
import { describe, expect, test } from "vitest";
import { signUpByEmail } from "#test/accounts";
import { membershipOf, testCardToken } from "#test/membership";
import { postgresUrl } from "#test/database";
import { useTestServer } from "#test/server";
import { after } from "#platform/time/clock";

const { client, db } = await useTestServer();
const give = (as, referredByCode) =>
  client.send(memberRoutes.changeMe, { as, body: { referredByCode } });
const check = (as, code) =>
  client.send(referralRoutes.checkCode, { as, query: { code } });
const pay = async (member, card = "good") =>
  membershipOf(client, member).join(await testCardToken(client, card));
const creditOf = async (member) =>
  (await membershipOf(client, member).membership()).credit;
const statesOf = async (as) =>
  (await client.call(referralRoutes.referrals, { as })).items.map(
    ({ state }) => state,
  );
const remove = (as) =>
  client.call(privacyRoutes.deleteAccount, {
    as,
    body: { password: as.password },
  });

async function makeReferrer() {
  const member = await client.makeMember();
  return {
    ...member,
    ...(await client.call(referralRoutes.invitation, { as: member })),
  };
}

async function invitedBy(referrer, email?) {
  const friend = await signUpByEmail(client, email);
  expect((await give(friend, referrer.code)).status).toBe(200);
  return friend;
}

test("a code is read without case, spaces or character width", async () => {
  const referrer = await makeReferrer();
  const friend = await signUpByEmail(client);
  const fullWidth = referrer.code.replace(/./g, (c) =>
    String.fromCharCode(c.charCodeAt(0) + 0xfee0),
  );
  for (const typed of [` ${referrer.code.toLowerCase()} `, fullWidth]) {
    expect((await check(friend, typed)).body).toEqual({
      credit: 500,
      currency: "JPY",
    });
    expect((await give(friend, typed)).body.referredBy).toBe(referrer.id);
  }
  expect(await statesOf(referrer)).toEqual(["pending"]);
  expect(referrer.link).toBe(
    `${client.url}/app/join?referralCode=${referrer.code}`,
  );
});

test("an unknown, own or circular code is refused and changes nothing", async () => {
  const first = await signUpByEmail(client);
  const second = await invitedBy({ code: first.referralCode });
  expect((await give(second, "NOSUCHONE")).body.code).toBe(
    "unknown_referral_code",
  );
  expect((await give(second, second.referralCode)).body.code).toBe(
    "own_referral_code",
  );
  expect((await give(first, second.referralCode)).body.code).toBe(
    "own_referral_code",
  );
  expect(await statesOf(first)).toEqual(["pending"]);
});

test("a code can be swapped or taken back until the first payment, and not after", async () => {
  const [first, second] = [await makeReferrer(), await makeReferrer()];
  const friend = await invitedBy(first);
  await give(friend, second.code);
  expect([await statesOf(first), await statesOf(second)]).toEqual([
    [],
    ["pending"],
  ]);
  expect((await give(friend, "")).body.referredBy).toBeNull();
  await pay(friend);
  expect(await give(friend, first.code)).toMatchObject({
    status: 422,
    body: { code: "referral_too_late" },
  });
  expect([await statesOf(first), await statesOf(second)]).toEqual([[], []]);
});

test("both sides earn a credit at the first successful payment, which comes off the next bill", async () => {
  const referrer = await makeReferrer();
  const friend = await invitedBy(referrer);
  expect((await pay(friend, "declined")).status).toBe(402);
  expect(await statesOf(referrer)).toEqual(["pending"]);
  await pay(friend);
  expect(await statesOf(referrer)).toEqual(["rewarded"]);
  await membershipOf(client, friend).passPeriodEnd();
  await client.refresh(referrer);
  for (const member of [friend, referrer]) {
    const payments = await membershipOf(client, member).payments();
    expect(
      payments
        .filter(({ state }) => state === "paid")
        .map(({ amount }) => amount),
    ).toEqual([2778, 3278]);
  }
});

test("paying again after a lost reply is one charge and one reward", async () => {
  const referrer = await makeReferrer();
  const friend = await invitedBy(referrer);
  const payer = membershipOf(client, friend);
  await payer.setOutcome("timeout");
  await pay(friend);
  await Promise.all([pay(friend), pay(friend)]);
  await client.moveClock(after(await client.now(), HOUR), friend, referrer);
  expect(await payer.charges()).toHaveLength(1);
  expect([await creditOf(friend), await creditOf(referrer)]).toEqual([
    500, 500,
  ]);
});

test("rejoining earns nothing more", async () => {
  const referrer = await signUpByEmail(client);
  const friend = await invitedBy({ code: referrer.referralCode });
  const payer = membershipOf(client, friend);
  await pay(friend);
  await payer.cancel();
  await payer.passPeriodEnd();
  expect((await pay(friend)).body.state).toBe("active");
  await client.refresh(referrer);
  expect(await creditOf(referrer)).toBe(500);
});

test("deleting the account and signing up again earns nothing for 12 months", async () => {
  const referrer = await makeReferrer();
  const friend = await invitedBy(referrer);
  await pay(friend);
  await remove(friend);
  await client.moveClock(after(await client.now(), 364 * DAY), referrer);

  const again = await invitedBy(referrer, friend.email);
  expect((await check(again, referrer.code)).body.credit).toBe(0);
  await pay(again);
  expect([await creditOf(again), await statesOf(referrer)]).toEqual([
    0,
    ["rewarded"],
  ]);
  await remove(again);

  await client.moveClock(after(await client.now(), 367 * DAY), referrer);
  expect(await db.selectFrom("formerMember").selectAll().execute()).toEqual([]);
  await pay(await invitedBy(referrer, friend.email));
  expect(await statesOf(referrer)).toEqual(["rewarded", "rewarded"]);
}, 60_000);

test("a deleted member's code stops working, but a friend who gave it is still rewarded", async () => {
  const referrer = await makeReferrer();
  const friend = await invitedBy(referrer);
  await remove(referrer);
  expect((await check(await signUpByEmail(client), referrer.code)).status).toBe(
    422,
  );
  await pay(friend);
  expect(await creditOf(friend)).toBe(500);
});

test("the list is paged, and drops a friend who left before paying", async () => {
  const as = await makeReferrer();
  const friends = await Promise.all([1, 2, 3, 4].map(() => invitedBy(as)));
  await remove(friends[0]);
  const first = await client.call(referralRoutes.referrals, {
    as,
    query: { limit: 2 },
  });
  const second = await client.call(referralRoutes.referrals, {
    as,
    query: { limit: 2, cursor: first.nextCursor },
  });
  expect(
    new Set([...first.items, ...second.items].map(({ id }) => id)).size,
  ).toBe(3);
  expect(second.nextCursor).toBeNull();
});

describe.runIf(postgresUrl)("races", () => {
  test("a code given during the first payment is rewarded or refused, never left pending", async () => {
    const referrer = await makeReferrer();
    const given = await Promise.all(
      Array.from({ length: 16 }, async (_, index) => {
        const friend = await signUpByEmail(client);
        const paying = membershipOf(client, friend).join(
          await testCardToken(client),
        );
        for (let waits = 0; waits < index; waits++) await client.now();
        const { status } = await give(friend, referrer.code);
        expect((await paying).status).toBe(200);
        return status;
      }),
    );
    const accepted = given.filter((status) => status !== 422);
    expect(await statesOf(referrer)).toEqual(accepted.map(() => "rewarded"));
    expect(await creditOf(referrer)).toBe(500 * accepted.length);
  });
});
