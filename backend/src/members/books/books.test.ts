import { memberRoutes } from "@gym/contract/members/accounts/member";
import { privacyRoutes } from "@gym/contract/members/accounts/privacy";
import { inboxRoutes } from "@gym/contract/members/inbox";
import { gatewayEventRoutes } from "@gym/contract/members/membership/gatewayEvents";
import { paymentRoutes } from "@gym/contract/members/membership/payments";
import { referralRoutes } from "@gym/contract/members/referral";
import { alertRoutes } from "@gym/contract/office/alerts";
import {
  bookRoutes,
  membershipAdminRoutes as staff,
} from "@gym/contract/office/billing";
import { memberAdminRoutes } from "@gym/contract/office/members";
import { DAY, HOUR } from "@gym/contract/platform/durations";
import { sandboxRoutes } from "@gym/contract/sandbox/controls";
import { sandboxBillingRoutes } from "@gym/contract/sandbox/gateway";
import { parse } from "csv-parse/sync";
import { randomUUID } from "node:crypto";
import { describe, expect, test, vi } from "vitest";
import { signUpByEmail } from "#test/accounts";
import { membershipOf, testCardToken } from "#test/membership";
import { useTestServer } from "#test/server";
import { holdBilling } from "#platform/backup/billingHold";
import { signatureOf } from "#platform/providers/signedEndpoint";
import { addDays, localDayAt } from "#platform/time/localDay";

const SECRET = "the gateway's secret, of at least 32 characters";
const { client, db, server } = await useTestServer({
  PAYMENT_GATEWAY_SECRET: SECRET,
});

function payerFor(member) {
  const payer = membershipOf(client, member);
  return {
    ...payer,
    member,
    id: member.id,
    state: async () => (await payer.membership()).state,
    latest: async () => (await payer.payments())[0],
    pay: async () => payer.join(await testCardToken(client)),
    inbox: async () =>
      (await client.call(inboxRoutes.notices, { as: member })).items,
    act: (route, body?) =>
      client.send(route, { params: { id: member.id }, body }),
  };
}
const newPayer = async () => payerFor(await client.makeMember());
const wait = async (time, ...payers) =>
  client.moveClock(
    new Date(+(await client.now()) + time),
    ...payers.map(({ member }) => member),
  );
const alertsOf = async (kind) =>
  (await client.call(alertRoutes.list)).items.filter(
    (one) => one.kind === kind,
  );
const refund = (id) =>
  client.send(memberAdminRoutes.refund, { params: { id } });

async function report(body, { secret = SECRET, age = 0 } = {}) {
  const timestamp = String(Math.floor((Date.now() - age) / 1000));
  const headers = {
    "x-timestamp": timestamp,
    "x-signature": signatureOf(
      secret,
      timestamp,
      "events",
      JSON.stringify(body),
    ),
  };
  return (await client.send(gatewayEventRoutes.report, { body, headers }))
    .status;
}

describe("the gateway's events", () => {
  test("count only when freshly signed, and a repeat changes nothing", async () => {
    const payer = await newPayer();
    const event = { key: (await payer.latest()).id, type: "refunded" };
    expect(await report(event, { secret: "another" })).toBe(401);
    expect(await report(event, { age: HOUR })).toBe(401);
    expect(await report({ ...event, key: randomUUID() })).toBe(404);
    expect((await payer.latest()).state).toBe("paid");
    expect([await report(event), await report(event)]).toEqual([204, 204]);
    expect((await payer.latest()).state).toBe("refunded");
    expect((await payer.inbox()).map(({ kind }) => kind)).toEqual(["refunded"]);
  });

  test("a win that overtakes its dispute suspends nobody", async () => {
    const payer = await newPayer();
    const key = (await payer.latest()).id;
    for (const type of ["dispute_won", "disputed"]) await report({ key, type });
    expect([await payer.state(), (await payer.latest()).state]).toEqual([
      "active",
      "paid",
    ]);
    expect(await alertsOf("dispute")).toEqual([]);
  });

  test("a pause ends the membership if its card has been disputed meanwhile", async () => {
    const payer = await newPayer();
    await payer.pause(1);
    await wait(35 * DAY, payer);
    await payer.dispute("won");
    await wait(35 * DAY, payer);
    expect((await payer.inbox())[0].kind).toBe("ended");
    expect(await payer.charges()).toHaveLength(1);
  });

  test("a won dispute gives the period back, but its card is not charged again", async () => {
    const [stays, leaves] = [await newPayer(), await newPayer()];
    await leaves.cancel();
    for (const payer of [stays, leaves]) await payer.dispute();
    expect([await stays.state(), await leaves.state()]).toEqual([
      "suspended",
      "ended",
    ]);
    expect(await alertsOf("dispute")).toHaveLength(2);
    expect((await refund((await stays.latest()).id)).body.code).toBe(
      "payment_disputed",
    );

    await wait(15 * DAY, stays, leaves);
    for (const payer of [stays, leaves]) await payer.dispute("won");
    expect(await stays.membership()).toMatchObject({
      state: "active",
      needsCard: true,
      nextCharge: null,
    });
    expect(await leaves.state()).toBe("cancel_scheduled");
    expect(await alertsOf("dispute")).toEqual([]);
    await stays.passPeriodEnd();
    expect(await stays.state()).toBe("ended");
    expect(await stays.charges()).toHaveLength(1);
  });

  test("days that were paid for again come back as credit when the dispute is won", async () => {
    const payer = await newPayer();
    const key = (await payer.latest()).id;
    await payer.dispute();
    expect((await payer.recover()).body.state).toBe("active");
    await wait(15 * DAY, payer);
    await report({ key, type: "dispute_won" });
    const { credit } = await payer.membership();
    expect(credit / 3278).toBeCloseTo(0.5, 1);
  });
});

describe("a refund", () => {
  test("brings back the credit that the bill used", async () => {
    const payer = await newPayer();
    await payer.act(staff.credit, { amount: 500 });
    await payer.passPeriodEnd();
    const { id, amount } = await payer.latest();
    expect(amount).toBe(2778);
    await refund(id).then(() => refund(id));
    expect((await payer.membership()).credit).toBe(500);
  });

  test("of a friend's first payment takes the unspent rewards, and no other credit", async () => {
    for (const hasSpent of [false, true]) {
      const referrer = await newPayer();
      const { code } = await client.call(referralRoutes.invitation, {
        as: referrer.member,
      });
      await wait(DAY, referrer);
      const friend = payerFor(await signUpByEmail(client));
      await client.call(memberRoutes.changeMe, {
        as: friend.member,
        body: { referredByCode: code },
      });
      await friend.pay();
      if (hasSpent) await referrer.passPeriodEnd();
      await client.refresh(friend.member);
      await referrer.act(staff.credit, { amount: 300 });
      await refund((await friend.latest()).id);
      expect((await referrer.membership()).credit).toBe(300);
      expect((await friend.membership()).credit).toBe(0);
    }
  });
});

describe("staff", () => {
  test("a bar ends the membership, and outlives the account until it is lifted", async () => {
    const email = "barred@example.com";
    const first = payerFor(await signUpByEmail(client, email));
    await db
      .updateTable("member")
      .set({ emailVerified: true })
      .where("id", "=", first.id)
      .execute();
    await first.pay();
    expect(
      (await first.act(staff.bar, { reason: "Shared a code" })).body.state,
    ).toBe("ended");
    expect((await first.pay()).body.code).toBe("barred");
    const as = first.member;
    await client.call(privacyRoutes.deleteAccount, {
      as,
      body: { password: as.password },
    });

    const second = payerFor(await signUpByEmail(client, email));
    expect((await second.pay()).status).toBe(403);
    expect((await second.act(staff.complimentary, {})).status).toBe(409);
    expect((await second.act(memberAdminRoutes.get)).body.barred).toBe(true);
    await second.act(staff.unbar);
    expect((await second.pay()).body.state).toBe("active");
    expect(await first.charges()).toHaveLength(1);
  });

  test("undo a cancellation, make a membership free, and end it", async () => {
    const payer = await newPayer();
    await payer.cancel();
    expect((await payer.act(staff.resume)).body.state).toBe("active");
    await payer.act(staff.complimentary, {});
    await wait(70 * DAY, payer);
    expect(await payer.membership()).toMatchObject({
      state: "active",
      complimentary: true,
      nextCharge: null,
    });
    expect((await payer.act(staff.end, {})).body.state).toBe("ended");
    expect(await payer.charges()).toHaveLength(1);
    expect((await payer.pay()).body).toMatchObject({
      complimentary: false,
      nextCharge: { amount: 3278 },
    });
  });

  test("an imported member is not charged early, and ends with no card", async () => {
    const payers = [];
    while (payers.length < 3)
      payers.push(payerFor(await signUpByEmail(client)));
    const [moved, adds, lacks] = payers;
    const paidUntil = addDays(
      localDayAt("Asia/Tokyo", await client.now()).date,
      10,
    );
    await server.services.memberships.startImported(
      db,
      payers.map(({ id }) => ({
        memberId: id,
        paidUntil,
        cardRef: id === moved.id ? "moved" : null,
      })),
    );
    expect(await lacks.membership()).toMatchObject({
      state: "active",
      needsCard: true,
    });
    expect((await lacks.inbox())[0].kind).toBe("card_needed");
    await adds.pay();
    const standings = async () =>
      Promise.all(
        payers.map(
          async (one) => `${await one.state()} ${(await one.charges()).length}`,
        ),
      );
    await client.moveClock(
      `${paidUntil}T23:59+09:00`,
      ...payers.map(({ member }) => member),
    );
    expect(await standings()).toEqual(["active 0", "active 0", "active 0"]);
    await wait(HOUR, ...payers);
    expect(await standings()).toEqual(["active 1", "active 1", "ended 0"]);
  });

  test("hear of a gateway that stays silent, until it answers", async () => {
    const payer = await newPayer();
    const down = vi
      .spyOn(server.gateway, "refund")
      .mockRejectedValue(new Error("Down"));
    await refund((await payer.latest()).id);
    await wait(HOUR);
    expect(await alertsOf("payments_stuck")).toHaveLength(1);
    down.mockRestore();
    await wait(2 * HOUR);
    expect(await alertsOf("payments_stuck")).toEqual([]);
  });
});

test("under a hold nobody is charged or suspended, and lifting it charges those listed", async () => {
  const payers = [await newPayer(), await newPayer(), await newPayer()];
  const [stays, left, declines] = payers;
  await declines.setOutcome("decline");
  await holdBilling(db, await client.now());
  await wait(33 * DAY, ...payers);
  expect(await alertsOf("billing_held")).toHaveLength(1);
  expect(await declines.state()).toBe("active");
  expect(await stays.charges()).toHaveLength(1);

  await left.act(memberAdminRoutes.cancel, {});
  const { items } = await client.call(bookRoutes.heldCharges, {
    query: { limit: 100 },
  });
  expect(payers.map(({ id }) => items.some((one) => one.id === id))).toEqual([
    true,
    false,
    true,
  ]);
  expect((await client.call(bookRoutes.hold)).dueCount).toBe(items.length);
  await client.call(bookRoutes.liftHold);
  await wait(HOUR, ...payers);
  expect(
    [await stays.charges(), await left.charges()].map(({ length }) => length),
  ).toEqual([2, 1]);
  expect(await declines.state()).toBe("suspended");
  expect(await alertsOf("billing_held")).toEqual([]);
});

test("a month that credit pays for says so, and the inbox shows no address", async () => {
  const payer = await newPayer();
  await db
    .updateTable("member")
    .set({ emailVerified: true })
    .where("id", "=", payer.id)
    .execute();
  await payer.act(staff.credit, { amount: 4000 });
  await payer.passPeriodEnd();
  const [{ body }] = await payer.inbox();
  expect(body).toContain("Your card was not charged");
  expect(body).not.toMatch(/¥0|http/);
  const query = { to: payer.member.email };
  const [mail] = (await client.call(sandboxRoutes.outbox, { query })).items;
  expect(mail.text).toContain("/app/membership/cancel");
});

test("a receipt states its issuer, number, date and tax, and is its member's alone", async () => {
  const { chain } = server.platform;
  await chain.save(db, {
    ...chain.profile,
    companyName: "A&B <Gyms>",
    taxRegistrationNumber: "T1234567890123",
  });
  const [payer, other] = [await newPayer(), await newPayer()];
  const params = { id: (await payer.latest()).id };
  const print = ({ member: as }) =>
    client.send(paymentRoutes.receiptPage, {
      as,
      params,
      headers: { "accept-language": "ja" },
    });
  const { html } = (await print(payer)).body;
  for (const part of [
    "A&#38;B &#60;Gyms&#62;",
    "登録番号 T1234567890123",
    "取引年月日",
  ])
    expect(html).toContain(part);
  expect(html).toMatch(/うち消費税（10%）<\/th><td>.298</);
  expect((await print(other)).status).toBe(404);
});

test("the export and the totals add up to what the gateway took and kept", async () => {
  for (const count of [1000, 1000]) await client.makeMembers(count);
  const query = { from: "2020-01-01", to: "2100-01-01" };
  const rows = parse(await client.call(bookRoutes.export, { query }), {
    columns: true,
    bom: true,
  });
  const sum = (list, field) =>
    list.reduce((total, row) => total + Number(row[field]), 0);
  const { items } = await client.call(sandboxBillingRoutes.charges, {
    query: { limit: 5000 },
  });
  // One refund was made at the gateway by an event alone, which the test gateway never saw.
  const kept =
    sum(
      items.filter(({ refundedAt }) => !refundedAt),
      "amount",
    ) - 3278;
  expect(sum(rows, "amount")).toBe(kept);
  expect(rows).toContainEqual(
    expect.objectContaining({ type: "refund", amount: "-2778", tax: "-252" }),
  );
  expect((await client.call(bookRoutes.totals, { query })).net).toEqual({
    amount: kept,
    tax: sum(rows, "tax"),
  });

  const { date } = rows[0];
  const day = await client.call(bookRoutes.totals, {
    query: { from: date, to: date },
  });
  expect(day.net.amount).toBe(
    sum(
      rows.filter((row) => row.date === date),
      "amount",
    ),
  );
  const refunded = await client.call(bookRoutes.payments, {
    query: { state: "refunded" },
  });
  expect(refunded.items).toHaveLength(
    rows.filter(({ type }) => type === "refund").length,
  );
});
