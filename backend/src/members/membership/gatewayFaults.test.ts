import { DAY, HOUR } from "@gym/contract/platform/durations";
import { afterAll, afterEach, describe, expect, test } from "vitest";
import { signUpByEmail } from "#test/accounts";
import { membershipOf } from "#test/membership";
import { startGatewayServer } from "#test/gatewayServer";
import { useTestServer } from "#test/server";
import { HttpGateway } from "#platform/providers/httpGateway";
import { SignedEndpoint } from "#platform/providers/signedEndpoint";
import { after } from "#platform/time/clock";

const gateway = await startGatewayServer();
afterAll(gateway.stop);
const { client, server } = await useTestServer();
const { memberships, payments, privacy, charges } = server.services;

const { PAYMENT_GATEWAY_URL: url, PAYMENT_GATEWAY_SECRET: secret } =
  gateway.settings;
const overHttp = (...how) => new HttpGateway(new SignedEndpoint(url, ...how));
const usual = overHttp(secret, 60_000);

// The sandbox, for its movable clock, with production's gateway client.
for (const call of ["saveCard", "charge", "lookUp", "cancel", "refund"])
  server.gateway[call] = (...args) => usual[call](...args);

// One member at a time is billed, so that a fault meets the request that it was meant for.
let current;
afterEach(() => current && memberships.cancel(current.id).catch(() => null));

async function prospect() {
  const member = (current = await signUpByEmail(client));
  return {
    member,
    ...membershipOf(client, member),
    taken: () => gateway.taken(member.id),
    kept: () => gateway.taken(member.id).filter(({ refunded }) => !refunded),
    pass: async (time) =>
      client.moveClock(after(await client.now(), time), member),
  };
}

async function member() {
  const payer = await prospect();
  await payer.join(gateway.tokenFor());
  return payer;
}

async function reach(payer, time) {
  await server.clock.moveTo(new Date(time));
  await client.refresh(payer.member);
}

/** Starts the renewal or retry, and stops it at the gateway. */
async function chargeInFlight(payer, when) {
  await reach(payer, (await payer.membership()).nextCharge.at);
  const held = gateway.hold("charge", when);
  const job = charges.sweeps[0].run(server.clock.now());
  await held.arrived;
  return async function land() {
    held.release();
    await job;
  };
}

async function suspendedMember() {
  const payer = await member();
  gateway.declining.add(payer.member.id);
  await payer.passPeriodEnd();
  expect((await payer.membership()).state).toBe("suspended");
  gateway.declining.clear();
  return payer;
}

describe("joining", () => {
  test("a decline and a refused card are told apart", async () => {
    const payer = await prospect();
    gateway.declining.add(payer.member.id);
    expect((await payer.join(gateway.tokenFor())).status).toBe(402);
    expect((await payer.join("unknown")).body.code).toBe("card_refused");
    gateway.fail("save-card");
    expect((await payer.join(gateway.tokenFor())).status).toBe(503);
    expect(payer.taken()).toEqual([]);
  });

  test("a wrongly signed request gets nowhere", async () => {
    await expect(overHttp("another secret").lookUp("key")).rejects.toThrow();
  });

  test("a gateway that hangs is given up on", async () => {
    const held = gateway.hold("look-up", "before");
    const impatient = overHttp(secret, 1000).lookUp("key");
    await expect(impatient).rejects.toThrow("No usable answer");
    await held.arrived;
    held.release();
  });

  test("paying again while the first reply hangs charges once", async () => {
    const payer = await prospect();
    const held = gateway.hold("charge", "after");
    const first = payer.join(gateway.tokenFor());
    await held.arrived;
    expect((await payer.join(gateway.tokenFor())).body.state).toBe("active");
    held.release();
    expect((await first).body.state).toBe("active");
    expect(payer.taken()).toHaveLength(1);
  });

  test("a charge that never arrived is sent again under its own key", async () => {
    const payer = await prospect();
    gateway.fail("charge");
    expect((await payer.join(gateway.tokenFor())).body.code).toBe(
      "payment_pending",
    );
    const [{ id }] = await payer.payments();
    await payer.pass(HOUR);
    expect((await payer.membership()).state).toBe("active");
    expect(payer.taken()).toMatchObject([{ key: id }]);
  });

  test.each([
    ["a repeat of another charge's answer", { key: "x", status: "succeeded" }],
    ["an answer that makes no sense", { status: "maybe" }],
  ])("%s is not believed", async (_, wrong) => {
    const payer = await prospect();
    gateway.declining.add(payer.member.id);
    gateway.misbehave("charge", (act) => (act(), wrong));
    expect((await payer.join(gateway.tokenFor())).status).toBe(402);
    expect((await payer.membership()).state).toBe("pending_payment");
  });

  test("a 3-D Secure address must be a web page", async () => {
    const verifyingAt = (verificationUrl) => {
      gateway.misbehave("look-up", () => ({
        key: "key",
        status: "verifying",
        verificationUrl,
      }));
      return usual.lookUp("key");
    };
    expect(await verifyingAt("https://bank.example/a")).toEqual({
      status: "verifying",
      verificationUrl: "https://bank.example/a",
    });
    await expect(verifyingAt("javascript:void 0")).rejects.toThrow();
  });
});

describe("cancelling while the renewal is in flight", () => {
  test("stops a charge that has not arrived", async () => {
    const payer = await member();
    const land = await chargeInFlight(payer, "before");
    expect((await payer.cancel()).body.state).toBe("ended");
    await land();
    expect((await payer.membership()).state).toBe("ended");
    expect(payer.taken()).toHaveLength(1);
  });

  test("keeps the month of a charge that went through", async () => {
    const payer = await member();
    const land = await chargeInFlight(payer, "after");
    const { body } = await payer.cancel();
    await land();
    const [renewal] = await payer.payments();
    expect(body).toMatchObject({
      state: "cancel_scheduled",
      endsAt: renewal.periodEnd,
    });
    expect(await payer.membership()).toEqual(body);
    expect(payer.kept()).toHaveLength(2);
  });

  test("works with the gateway down, and what lands is refunded", async () => {
    const payer = await member();
    const land = await chargeInFlight(payer, "before");
    gateway.fail("cancel");
    expect((await payer.cancel()).body.state).toBe("ended");
    await land();
    gateway.fail("refund");
    await payer.pass(HOUR);
    expect([payer.taken().length, payer.kept().length]).toEqual([2, 1]);
    expect((await payer.payments())[0].state).toBe("refunded");
    expect((await payer.membership()).state).toBe("ended");
  });
});

describe("renewing", () => {
  test("a gateway that is down suspends nobody", async () => {
    const payer = await member();
    const before = await payer.membership();
    for (const action of ["charge", "look-up", "look-up"]) gateway.fail(action);
    await payer.passPeriodEnd();
    expect((await payer.membership()).state).toBe("active");
    await payer.pass(HOUR);
    expect(await payer.payments()).toMatchObject([
      { state: "paid", periodStart: before.currentPeriodEnd },
      { state: "paid" },
    ]);
  });

  test("a bank that wants the member present suspends", async () => {
    const payer = await member();
    gateway.misbehave("charge", (_act, { key }) => ({
      key,
      status: "verifying",
      verificationUrl: "https://bank.example/a",
    }));
    await payer.passPeriodEnd();
    expect(await payer.membership()).toMatchObject({
      state: "suspended",
      declineReason: "not_verified",
    });
  });

  test("an old decline that arrives after a recovery changes nothing", async () => {
    const payer = await suspendedMember();
    gateway.declining.add(payer.member.id);
    const land = await chargeInFlight(payer, "after");
    gateway.declining.clear();
    const { body } = await payer.recover(gateway.tokenFor());
    await land();
    expect(body.state).toBe("active");
    expect(await payer.membership()).toEqual(body);
  });

  test("a retry that lands after a suspended member left is refunded", async () => {
    const payer = await suspendedMember();
    const land = await chargeInFlight(payer, "before");
    expect((await payer.cancel()).body.state).toBe("ended");
    await land();
    expect((await payer.join()).body.state).toBe("active");
    await payer.pass(DAY);
    expect([payer.taken().length, payer.kept().length]).toEqual([3, 2]);
  });

  test("a renewal that lands after a deletion is refunded", async () => {
    const payer = await member();
    const { id, password } = payer.member;
    const land = await chargeInFlight(payer, "after");
    await privacy.deleteAccount(id, { password });
    await land();
    await client.moveClock(after(await client.now(), HOUR));
    expect((await payments.list(id, { limit: 9 })).items).toMatchObject([
      { state: "refunded", card: null },
      { state: "paid", card: null },
    ]);
    expect(payer.kept()).toHaveLength(1);
  });
});
