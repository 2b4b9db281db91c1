import { DAY, HOUR, MINUTE } from "@gym/contract/platform/durations";
import { membershipRoutes } from "@gym/contract/members/membership/membership";
import { paymentRoutes } from "@gym/contract/members/membership/payments";
import { sandboxBillingRoutes } from "@gym/contract/sandbox/gateway";
import { describe, expect, test } from "vitest";
import { signUpByEmail } from "#test/accounts";
import { membershipOf, testCardToken } from "#test/membership";
import { useTestServer } from "#test/server";
import { periodEnd } from "./schedule";

const { client, server, db } = await useTestServer();
const { memberships, payments } = server.services;
const later = (from, by) => new Date(new Date(from).getTime() + by);
const card = (kind, expiry) => testCardToken(client, kind, expiry);

const firstPayments = [];
server.platform.events.firstPaymentMade.listen(
  "members/referrals/service",
  (_, memberId) => void firstPayments.push(memberId),
);
const changes = [];
server.platform.events.membershipChanged.listen(
  "booking/releaseService",
  (_, batch) => void changes.push(...batch),
);

const withMembership = (member) => ({
  member,
  ...membershipOf(client, member),
});
const prospect = async () => withMembership(await signUpByEmail(client));
const activeMember = async () => withMembership(await client.makeMember());

const noticesOf = ({ member }) =>
  db
    .selectFrom("notice")
    .selectAll()
    .where("memberId", "=", member.id)
    .orderBy("id")
    .execute();
const noticeKinds = async (payer) =>
  (await noticesOf(payer)).map((notice) => notice.kind);

describe("periods", () => {
  test("keep the day and time of joining in the chain's zone", () => {
    const joined = new Date("2027-01-31T08:00+09:00");
    expect([1, 2, 3, 4].map((n) => periodEnd(joined, n, "Asia/Tokyo"))).toEqual(
      ["02-28", "03-31", "04-30", "05-31"].map(
        (day) => new Date(`2027-${day}T08:00+09:00`),
      ),
    );
  });

  test("renew on the anchor day through a short month", async () => {
    const year = (await client.now()).getUTCFullYear() + 2;
    await client.moveClock(`${year}-01-31T08:00:00+09:00`);
    const payer = await activeMember();
    await client.moveClock(`${year}-05-01T00:00:00+09:00`, payer.member);
    const ends = (await payer.payments()).map(({ periodEnd }) =>
      later(periodEnd, 9 * HOUR)
        .toISOString()
        .slice(5, 13),
    );
    expect(ends).toEqual([
      "05-31T08",
      "04-30T08",
      "03-31T08",
      expect.stringMatching(/^02-2[89]T08$/),
    ]);
    expect(await payer.charges()).toHaveLength(4);
  });
});

describe("joining", () => {
  test("charges what was offered, once, and stores the terms", async () => {
    const payer = await prospect();
    const offer = await client.call(membershipRoutes.offer, {
      as: payer.member,
    });
    const { body } = await payer.join(await card());
    expect(body).toMatchObject({
      state: "active",
      card: { brand: "Visa", last4: "4242", expiresSoon: false },
      nextCharge: { at: body.currentPeriodEnd, amount: offer.next.amount },
      termsVersion: offer.terms.version,
      termsAcceptedAt: expect.any(String),
    });
    expect((await payer.join(await card())).body).toEqual(body);
    expect(await payer.charges()).toMatchObject([{ amount: 3278 }]);
    expect(offer.today.amount).toBe(3278);
    expect((await noticesOf(payer))[0].texts.en.body).toContain("¥3,278");
  });

  test("a decline takes nothing, and another card works", async () => {
    const payer = await prospect();
    expect(await payer.join(await card("declined"))).toMatchObject({
      status: 402,
      body: { code: "card_declined" },
    });
    expect(await payer.membership()).toMatchObject({
      state: "pending_payment",
      card: null,
    });
    await payer.join(await card());
    expect(await payer.payments()).toMatchObject([
      { state: "paid" },
      { state: "failed" },
    ]);
    expect(await payer.charges()).toHaveLength(1);
  });

  test("a lost reply and a second try make one charge and one first payment", async () => {
    const payer = await prospect();
    await payer.setOutcome("timeout");
    await payer.join(await card());
    expect((await payer.join(await card())).body.state).toBe("active");
    expect(await payer.charges()).toHaveLength(1);
    await payer.cancel();
    await payer.passPeriodEnd();
    expect((await payer.join()).body.state).toBe("active");
    expect(firstPayments.filter((id) => id === payer.member.id)).toHaveLength(
      1,
    );
  });

  test("bad input is refused and charges nothing", async () => {
    const payer = await prospect();
    for (const token of [undefined, "nonsense", "4242 4242 4242 4242"])
      expect(await payer.join(token)).toMatchObject({
        status: 422,
        body: { fields: { cardToken: expect.any(String) } },
      });
    const stale = await client.send(membershipRoutes.join, {
      as: payer.member,
      body: { cardToken: await card(), shown: { price: 1, termsVersion: "1" } },
    });
    expect(stale.body.code).toBe("offer_changed");
    for (const answer of [payer.cancel, payer.resume, payer.recover])
      expect((await answer()).body.code).toBe("not_joined");
    expect(await payer.payments()).toEqual([]);
  });

  test("the sandbox refuses real and expired cards", async () => {
    const usual = { number: "4242 4242 4242 4242", expMonth: 1, cvc: "123" };
    const codeFor = async (body) =>
      (await client.send(sandboxBillingRoutes.cardTokens, { body })).body.code;
    expect(
      await codeFor({ ...usual, expYear: 2099, number: "4111111111111111" }),
    ).toBe("not_a_test_card");
    expect(await codeFor({ ...usual, expYear: 2020 })).toBe("card_expired");
  });

  test("ten declines in an hour stop further cards", async () => {
    const payer = await prospect();
    for (let tries = 0; tries < 10; tries++)
      await payer.join(await card("declined"));
    expect((await payer.join(await card())).status).toBe(429);
    await client.moveClock(later(await client.now(), HOUR), payer.member);
    expect((await payer.join(await card())).status).toBe(200);
  });
});

describe("3-D Secure", () => {
  async function atTheBank() {
    const payer = await prospect();
    const { status, body } = await payer.join(await card("verifying"));
    expect([status, body.code]).toEqual([402, "verification_needed"]);
    const answer = (choice) =>
      fetch(`${client.url}${body.verificationUrl}?answer=${choice}`);
    return { ...payer, answer, paymentId: body.paymentId };
  }

  test("waits for the bank, and renews without it", async () => {
    const payer = await atTheBank();
    expect((await payer.confirm(payer.paymentId)).body.code).toBe(
      "verification_needed",
    );
    await payer.answer("approve");
    expect((await payer.confirm(payer.paymentId)).body.state).toBe("active");
    await payer.passPeriodEnd();
    expect(await payer.charges()).toHaveLength(2);
  });

  test("a refusal is a decline", async () => {
    const payer = await atTheBank();
    await payer.answer("refuse");
    expect((await payer.confirm(payer.paymentId)).body.code).toBe(
      "card_declined",
    );
  });

  test("an approval counts even if the app never comes back", async () => {
    const payer = await atTheBank();
    await payer.answer("approve");
    await client.moveClock(later(await client.now(), MINUTE));
    expect((await payer.membership()).state).toBe("active");
  });

  test("a page left open cannot charge after another card has paid", async () => {
    const payer = await atTheBank();
    expect((await payer.join(await card())).body.state).toBe("active");
    await payer.answer("approve");
    expect(await payer.charges()).toHaveLength(1);
  });

  test("a page left for an hour has expired", async () => {
    const payer = await atTheBank();
    await client.moveClock(later(await client.now(), HOUR), payer.member);
    await payer.answer("approve");
    expect(await payer.payments()).toMatchObject([{ state: "failed" }]);
    expect(await payer.charges()).toEqual([]);
  });
});

describe("a declined renewal", () => {
  test("is retried six times, and the membership ends after 30 days", async () => {
    const payer = await activeMember();
    const due = (await payer.membership()).currentPeriodEnd;
    await payer.setOutcome("decline");
    await client.moveClock(later(due, 29 * DAY), payer.member);
    expect((await payer.membership()).state).toBe("suspended");
    const days = (await payer.payments())
      .filter(({ state }) => state === "failed")
      .map(({ createdAt }) => (Date.parse(createdAt) - Date.parse(due)) / DAY);
    expect(days).toEqual([14, 10, 7, 5, 3, 1, 0]);
    await client.moveClock(later(due, 30 * DAY), payer.member);
    expect((await payer.recover()).body.code).toBe("membership_ended");
    expect(await noticeKinds(payer)).toEqual(["failed", "failed", "ended"]);
    expect(
      changes
        .filter(({ memberId }) => memberId === payer.member.id)
        .map(({ state }) => state),
    ).toEqual(["suspended", "ended"]);
  });

  test("recovers on a new period with the card that worked", async () => {
    const payer = await activeMember();
    await payer.suspend();
    await client.moveClock(later(await client.now(), 5 * HOUR), payer.member);
    expect((await payer.recover(await card("declined"))).status).toBe(402);
    expect((await payer.membership()).card.last4).toBe("4242");
    const asked = await client.now();
    const { body } = await payer.recover(
      await card("good", { expMonth: 3, expYear: 2098 }),
    );
    expect(body).toMatchObject({ state: "active", card: { expYear: 2098 } });
    const [{ periodStart }] = await payer.payments();
    expect(new Date(periodStart) >= asked).toBe(true);
  });

  test("can be cancelled at once, with nothing owed", async () => {
    const payer = await activeMember();
    await payer.suspend();
    expect((await payer.cancel()).body.state).toBe("ended");
    await client.moveClock(later(await client.now(), 40 * DAY));
    expect(await payer.charges()).toHaveLength(1);
  });
});

describe("when the renewal job is late", () => {
  async function pastPeriodEnd(prepare) {
    const payer = await activeMember();
    await prepare?.(payer);
    const end = (await payer.membership()).currentPeriodEnd;
    await server.clock.moveTo(later(end, 2 * DAY));
    await client.refresh(payer.member);
    return payer;
  }

  test("nobody is locked out, and a cancellation is not charged", async () => {
    const payer = await pastPeriodEnd();
    expect((await payer.membership()).state).toBe("active");
    expect((await payer.cancel()).body.state).toBe("ended");
    await client.moveClock(await client.now());
    expect(await payer.charges()).toHaveLength(1);
  });

  test("a cancelled membership has ended all the same", async () => {
    const payer = await pastPeriodEnd((payer) => payer.cancel());
    expect((await payer.membership()).state).toBe("ended");
    expect((await payer.resume()).body.code).toBe("membership_ended");
    expect((await payer.join()).body.state).toBe("active");
    expect(await noticeKinds(payer)).toEqual(["cancelled", "ended", "joined"]);
  });
});

test("cancelling stores its reason, and can be undone", async () => {
  const payer = await activeMember();
  const { body } = await payer.cancel("moving");
  expect(body).toMatchObject({
    state: "cancel_scheduled",
    endsAt: body.currentPeriodEnd,
    nextCharge: null,
  });
  expect((await payer.cancel()).body).toEqual(body);
  expect((await payer.resume()).body.state).toBe("active");
  await payer.passPeriodEnd();
  await payer.cancel("In my own words");
  await payer.passPeriodEnd();
  expect(await payer.charges()).toHaveLength(2);
  expect(await memberships.history(payer.member.id)).toMatchObject([
    { event: "joined" },
    { event: "cancelled", reason: "moving", note: null },
    { event: "resumed" },
    { event: "cancelled", reason: "other", note: "In my own words" },
    { event: "ended" },
  ]);
});

test("credit comes off the next bills, and the rest carries over", async () => {
  const payer = await activeMember();
  await memberships.addCredit(db, payer.member.id, 4000);
  expect((await payer.membership()).nextCharge).toMatchObject({
    amount: 0,
    creditUsed: 3278,
  });
  for (let month = 0; month < 3; month++) await payer.passPeriodEnd();
  expect((await payer.charges()).map(({ amount }) => amount)).toEqual([
    3278, 2556, 3278,
  ]);
  expect((await noticesOf(payer))[1].texts.en.body).toContain("credit of ¥722");
});

test("a membership keeps its price until it ends", async () => {
  const payer = await activeMember();
  await db
    .updateTable("membership")
    .set({ price: 2980 })
    .where("memberId", "=", payer.member.id)
    .execute();
  await payer.suspend();
  await payer.recover();
  await payer.cancel();
  await payer.passPeriodEnd();
  await payer.join();
  expect((await payer.charges()).map(({ amount }) => amount)).toEqual([
    3278, 2980, 3278,
  ]);
});

test("a card about to expire is flagged once, until it is replaced", async () => {
  const payer = await prospect();
  const expYear = (await client.now()).getUTCFullYear() + 1;
  await payer.join(await card("good", { expMonth: 3, expYear }));
  await client.moveClock(`${expYear}-03-20T00:00:00Z`, payer.member);
  expect((await payer.membership()).card.expiresSoon).toBe(true);
  const kinds = await noticeKinds(payer);
  expect(kinds.filter((kind) => kind === "card_expiring")).toHaveLength(1);
  const charges = await payer.charges();
  const changed = await client.call(membershipRoutes.changeCard, {
    as: payer.member,
    body: { cardToken: await card() },
  });
  expect(changed.card).toMatchObject({ expYear: 2099, expiresSoon: false });
  expect(await payer.charges()).toEqual(charges);
});

test("a refund is made once, and a receipt is its owner's alone", async () => {
  const [payer, stranger] = [await activeMember(), await activeMember()];
  const [{ id }] = await payer.payments();
  await Promise.all([payments.refund(id), payments.refund(id)]);
  const receiptAs = ({ member }) =>
    client.send(paymentRoutes.payment, { as: member, params: { id } });
  expect((await receiptAs(payer)).body.state).toBe("refunded");
  expect((await payer.charges())[0].refundedAt).not.toBeNull();
  expect(await noticeKinds(payer)).toEqual(["refunded"]);
  expect((await receiptAs(stranger)).status).toBe(404);
  expect((await stranger.confirm(id)).status).toBe(404);
});

test("deleting an account ends its billing and keeps its payments, anonymised", async () => {
  const payer = await activeMember();
  const { id, password } = payer.member;
  await payer.cancel("A private note");
  await payer.resume();
  await server.services.privacy.deleteAccount(id, { password });
  await client.moveClock(later(await client.now(), 40 * DAY));
  expect(await memberships.get(id)).toMatchObject({
    state: "ended",
    card: null,
  });
  expect((await payments.list(id, { limit: 9 })).items).toMatchObject([
    { state: "paid", card: null },
  ]);
  expect(JSON.stringify(await memberships.history(id))).not.toMatch(/private/);
  expect(await noticesOf(payer)).toEqual([]);
});

test("an unbilled visitor stays active with no charge or notice", async () => {
  const payer = await prospect();
  await memberships.startUnbilled(db, [payer.member.id]);
  await client.moveClock(later(await client.now(), 70 * DAY), payer.member);
  expect((await payer.membership()).state).toBe("active");
  expect([await payer.charges(), await noticesOf(payer)]).toEqual([[], []]);
});
