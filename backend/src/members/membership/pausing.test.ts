import { entryRoutes } from "@gym/contract/door/entry/visit";
import { inboxRoutes } from "@gym/contract/members/inbox";
import { membershipRoutes } from "@gym/contract/members/membership/membership";
import { priceRoutes } from "@gym/contract/office/billing";
import { DAY, MINUTE } from "@gym/contract/platform/durations";
import { serviceRoutes } from "@gym/contract/platform/service";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { signUpByEmail } from "#test/accounts";
import { bookingGym } from "#test/booking";
import { membershipOf, testCardToken } from "#test/membership";
import { useTestServer } from "#test/server";
import { addDays, localDayAt } from "#platform/time/localDay";

const { client, db, server } = await useTestServer();

async function newPayer() {
  const member = await client.makeMember();
  return { member, ...membershipOf(client, member) };
}
const moveTo = (at, by, ...members) =>
  client.moveClock(new Date(Date.parse(at) + by), ...members);
const inboxOf = async (as) =>
  (await client.call(inboxRoutes.notices, { as })).items;
const codeStatus = async (as) =>
  (await client.send(entryRoutes.issueCode, { as })).status;
const inDays = async (days) =>
  addDays(localDayAt("Asia/Tokyo", await client.now()).date, days);

test("a pause is free, is announced, and ends with a renewal on the anchor day", async () => {
  await client.moveClock("2029-01-31T08:00+09:00");
  const { member, ...payer } = await newPayer();
  const offer = await client.call(membershipRoutes.pauseOffer, { as: member });
  const { state, pause, nextCharge, endsAt } = (await payer.pause(1)).body;
  expect([state, endsAt]).toEqual(["active", null]);
  expect(pause.from).toMatch(/^2029-02-27T23:00/);
  expect(pause.until).toMatch(/^2029-03-30T23:00/);
  expect(nextCharge).toEqual(offer.choices[0].nextCharge);
  expect(await codeStatus(member)).toBe(200);

  await moveTo(pause.until, -6 * DAY, member);
  expect((await payer.membership()).state).toBe("paused");
  expect(await codeStatus(member)).toBe(403);
  expect(await payer.charges()).toHaveLength(1);
  expect((await inboxOf(member))[0].body).toMatch(/31 Mar 2029.*¥3,278/);

  await moveTo(pause.until, MINUTE, member);
  expect(await payer.membership()).toMatchObject({
    state: "active",
    pause: null,
    currentPeriodEnd: expect.stringMatching(/^2029-04-29T23:00/),
  });
  expect(await payer.charges()).toHaveLength(2);
});

test("a pause starts and ends on time even when the sweep is late", async () => {
  const { member, ...payer } = await newPayer();
  const { pause } = (await payer.pause(1)).body;
  const stall = () =>
    db
      .updateTable("membership")
      .set({ dueAt: null })
      .where("memberId", "=", member.id)
      .execute();
  await stall();
  await moveTo(pause.from, MINUTE, member);
  expect((await payer.membership()).state).toBe("paused");
  expect(await codeStatus(member)).toBe(403);

  await payer.pause(1);
  await server.services.memberships.resume(member.id);
  await stall();
  await moveTo(pause.until, MINUTE, member);
  expect((await payer.membership()).state).toBe("active");
  const code = await client.call(entryRoutes.issueCode, { as: member });
  expect(Date.parse(code.expiresAt)).toBeGreaterThan(+(await client.now()));
});

test("a coming pause can be undone or dropped, and a running one paid off or cancelled", async () => {
  const payers = await Promise.all([1, 2, 3, 4].map(newPayer));
  const [undoes, drops, pays, leaves] = payers;
  for (const payer of payers) await payer.pause(3);
  expect((await undoes.resume()).body).toMatchObject({ pause: null });
  expect((await drops.cancel()).body).toMatchObject({
    state: "cancel_scheduled",
    pause: null,
  });
  expect((await drops.pause(1)).body.code).toBe("not_pausable");
  expect((await undoes.pause(4)).status).toBe(422);

  const { pause } = await leaves.membership();
  await moveTo(pause.from, DAY, ...payers.map(({ member }) => member));
  expect((await leaves.cancel()).body.state).toBe("ended");
  for (let press = 0; press < 2; press++)
    expect((await pays.resume()).body).toMatchObject({
      state: "active",
      pause: null,
    });
  const charges = await Promise.all(payers.map((payer) => payer.charges()));
  expect(charges.map(({ length }) => length)).toEqual([2, 1, 2, 1]);
});

test("a pause releases later bookings, and a suspension warns of it once", async () => {
  const [pausing, failing] = [await newPayer(), await newPayer()];
  const members = [pausing.member, failing.member];
  await moveTo(
    (await pausing.membership()).currentPeriodEnd,
    -2 * DAY,
    ...members,
  );
  const gym = await bookingGym(client);
  await gym.book(pausing.member, gym.at(1, "10:00"));
  await gym.book(pausing.member, gym.at(5, "10:00"));
  await gym.book(failing.member, gym.at(9, "10:00"));
  await pausing.pause(1);
  expect(await gym.stateAt(gym.at(1, "10:00"))).toBe("taken");
  expect(await gym.stateAt(gym.at(5, "10:00"))).toBe("free");
  expect((await gym.book(pausing.member, gym.at(5, "10:00"))).status).toBe(422);

  await failing.suspend();
  await server.services.staffMemberships.credit(failing.member.id, 1, {});
  const warnings = (await inboxOf(failing.member)).filter(
    ({ kind }) => kind === "booking_at_risk",
  );
  expect(warnings).toHaveLength(1);
  expect(warnings[0].body).toContain("will be released");
});

test("a new price needs 30 days, is shown before it is charged, and spares those on the old terms", async () => {
  const [follows, keeps] = [await newPayer(), await newPayer()];
  await db
    .updateTable("membership")
    .set({ termsVersion: "1" })
    .where("memberId", "=", keeps.member.id)
    .execute();
  const change = async (price, days) =>
    client.send(priceRoutes.create, {
      body: { price, from: await inDays(days) },
    });
  expect((await change(3500, 29)).status).toBe(422);
  const typo = (await change(35_000, 45)).body;
  await client.call(priceRoutes.withdraw, { params: { id: typo.id } });
  for (let press = 0; press < 2; press++)
    expect((await change(3500, 40)).status).toBe(201);
  const told = (await inboxOf(follows.member)).filter(({ body }) =>
    body.includes("¥3,500"),
  );
  expect(told).toHaveLength(1);
  const offer = await client.call(membershipRoutes.offer, {
    as: await signUpByEmail(client),
  });
  expect(offer).toMatchObject({ price: 3278, priceChange: { price: 3500 } });
  expect((await keeps.membership()).priceChange).toBeNull();

  for (const amount of [3278, 3500]) {
    expect((await follows.membership()).nextCharge.amount).toBe(amount);
    await follows.passPeriodEnd();
    await client.refresh(keeps.member);
    expect((await follows.charges()).at(-1).amount).toBe(amount);
    expect((await keeps.charges()).at(-1).amount).toBe(3278);
  }
  expect((await client.call(serviceRoutes.config)).price).toBe(3500);
  const joiner = membershipOf(client, await signUpByEmail(client));
  await joiner.join(await testCardToken(client));
  expect((await joiner.charges())[0].amount).toBe(3500);
});

test("a 1.0.0 process, which knows no pause or bar, cannot record a charge", async () => {
  await expect(
    sql`insert into payment (id, member_id, membership_id, attempt, kind, state, period, price, credit_used, amount, currency, unwanted, created_at)
      select gen_random_uuid(), member_id, id, 99, 'renewal', 'pending', 99, 1, 0, 1, 'JPY', false, started_at from membership
      where started_at is not null limit 1`.execute(db),
  ).rejects.toThrow("tax_percent");
});
