import { memberRoutes } from "@gym/contract/members/accounts/member";
import { TEST_CARDS } from "@gym/contract/members/membership/card";
import { cardPageRoutes } from "@gym/contract/members/membership/cardPage";
import { membershipRoutes } from "@gym/contract/members/membership/membership";
import { DAY, HOUR } from "@gym/contract/platform/durations";
import { afterAll, describe, expect, test, vi } from "vitest";
import { signUpByEmail } from "#test/accounts";
import { startGatewayServer } from "#test/gatewayServer";
import { membershipOf, testCardToken } from "#test/membership";
import { useTestServer } from "#test/server";
import { HttpGateway } from "#platform/providers/httpGateway";
import { MOST_ANSWER_BYTES } from "#platform/providers/outside";
import { SignedEndpoint } from "#platform/providers/signedEndpoint";
import { after } from "#platform/time/clock";

const { client, server } = await useTestServer();
const gateway = await startGatewayServer();
afterAll(gateway.stop);
const overHttp = new HttpGateway(
  new SignedEndpoint(
    gateway.settings.PAYMENT_GATEWAY_URL,
    gateway.settings.PAYMENT_GATEWAY_SECRET,
  ),
);

const pass = async (time, ...who) =>
  client.moveClock(after(await client.now(), time), ...who);
const changeCard = (as, cardToken) =>
  client.send(membershipRoutes.changeCard, { as, body: { cardToken } });

async function openPage(as, body = {}) {
  const { id, url } = await client.call(cardPageRoutes.open, { as, body });
  return {
    id,
    url,
    result: (who = as) =>
      client.send(cardPageRoutes.result, { as: who, query: { id } }),
    comeBack: (query = "") =>
      fetch(`${client.url}${cardPageRoutes.comeBack.path}?id=${id}${query}`, {
        redirect: "manual",
      }),
    async submit(typed) {
      const card = { number: TEST_CARDS.good, expiry: "12/60", cvc: "123" };
      const body = new URLSearchParams({ ...card, ...typed });
      return (await fetch(url, { method: "POST", body })).text();
    },
  };
}

describe("the card page", () => {
  test("names the amount, and keeps its token for its own member to pay with", async () => {
    const member = await signUpByEmail(client);
    const page = await openPage(member);
    expect(await (await fetch(page.url)).text()).toContain("Pay ¥3,278");
    expect((await page.result()).body).toEqual({
      isOpen: true,
      cardToken: null,
    });
    await page.submit({ number: "４２４２ 4242 4242 4242", expiry: "1/2060" });
    await page.comeBack();
    await page.comeBack("&cardToken=another");
    expect((await page.result(await client.makeMember())).status).toBe(404);
    const { cardToken } = (await page.result()).body;
    expect(
      (await membershipOf(client, member).join(cardToken)).body,
    ).toMatchObject({
      state: "active",
      card: { last4: "4242", expMonth: 1, expYear: 2060 },
    });
    const change = await openPage(member);
    expect(await (await fetch(change.url)).text()).toContain("Save card");
  });

  test("says what is wrong with a card, and keeps what was typed as text", async () => {
    const page = await openPage(await signUpByEmail(client));
    expect(await page.submit({ number: '"><b>' })).toMatch(
      /value="&#34;&#62;&#60;b&#62;"[^]*only test cards/,
    );
    expect(await page.submit({ expiry: "13/60" })).toContain("month and year");
    expect(await page.submit({ expiry: "01/20" })).toContain("has expired");
    expect(await page.submit({ cvc: "1" })).toContain("3 or 4 digits");
    expect(await page.submit({ number: TEST_CARDS.verifying })).toContain(
      "Test bank",
    );
    expect((await page.result()).body.cardToken).toBeNull();
  });

  test("returns to the phone's app with no token in the address, for a day", async () => {
    const member = await signUpByEmail(client);
    const page = await openPage(member, { appScheme: "gym-dev" });
    const { headers } = await page.comeBack("&cardToken=secret");
    expect(headers.get("location")).toBe("gym-dev://card-return");
    await pass(DAY, member);
    expect(await (await page.comeBack()).text()).toContain("has expired");
    expect((await page.result()).status).toBe(404);
  });

  test("opens 30 times an hour, and says when the gateway is down", async () => {
    const as = await signUpByEmail(client);
    const open = () => client.send(cardPageRoutes.open, { as, body: {} });
    for (let pages = 0; pages < 30; pages++) await openPage(as);
    expect((await open()).status).toBe(429);
    await pass(HOUR, as);
    vi.spyOn(server.gateway, "cardPage").mockImplementationOnce((request) =>
      overHttp.cardPage(request),
    );
    gateway.fail("card-page");
    expect((await open()).body.code).toBe("gateway_unavailable");
    expect((await open()).status).toBe(200);
  });
});

describe("3-D Secure approved with the app closed", () => {
  async function approved() {
    const payer = membershipOf(client, await signUpByEmail(client));
    const { body } = await payer.join(await testCardToken(client, "verifying"));
    await fetch(`${client.url}${body.verificationUrl}?answer=approve`);
    return payer;
  }

  test("is active on the next read", async () => {
    expect((await (await approved()).membership()).state).toBe("active");
  });

  test.each(["before", "after"])(
    "a second card given %s that read goes on file, uncharged",
    async (when) => {
      const payer = await approved();
      if (when === "after") await payer.membership();
      const { body } = await payer.join(await testCardToken(client));
      expect(body).toMatchObject({ state: "active", card: { last4: "4242" } });
      expect((await payer.join("nonsense")).body).toEqual(body);
      expect(await payer.charges()).toHaveLength(1);
    },
  );
});

test("the offer's next bill counts the referral credit", async () => {
  const { referralCode } = await client.call(memberRoutes.me, {
    as: await client.makeMember(),
  });
  const as = await signUpByEmail(client);
  await client.call(memberRoutes.changeMe, {
    as,
    body: { referredByCode: referralCode },
  });
  const { today, next } = await client.call(membershipRoutes.offer, { as });
  expect([today.amount, next.amount, next.creditUsed]).toEqual([
    3278, 2778, 500,
  ]);
  const { body } = await membershipOf(client, as).join(
    await testCardToken(client),
  );
  expect(body.nextCharge.amount).toBe(2778);
});

test("a card saved after the last retry is charged", async () => {
  const member = await client.makeMember();
  const payer = membershipOf(client, member);
  await payer.setOutcome("decline");
  await payer.passPeriodEnd();
  await pass(15 * DAY, member);
  await payer.setOutcome("succeed");
  const declined = await testCardToken(client, "declined");
  expect((await changeCard(member, declined)).status).toBe(402);
  const { body } = await changeCard(member, await testCardToken(client));
  expect(body.state).toBe("active");
  expect(await payer.charges()).toHaveLength(2);
});

test("the test gateway declines a card that has expired", async () => {
  const member = await client.makeMember();
  const payer = membershipOf(client, member);
  const now = await client.now();
  const thisMonth = {
    expMonth: now.getUTCMonth() + 1,
    expYear: now.getUTCFullYear(),
  };
  await changeCard(member, await testCardToken(client, "good", thisMonth));
  await pass(32 * DAY, member);
  expect(await payer.membership()).toMatchObject({
    state: "suspended",
    declineReason: "expired_card",
  });
});

test("the gateway is asked to forget a deleted member's card until it has", async () => {
  vi.spyOn(server.gateway, "forget").mockImplementation((...args) =>
    overHttp.forget(...args),
  );
  const member = await client.makeMember();
  const cardToken = await testCardToken(client);
  await changeCard(member, cardToken);
  gateway.fail("forget");
  await server.services.privacy.deleteAccount(member.id, {
    password: member.password,
  });
  await pass(0);
  expect(gateway.forgotten).toEqual([]);
  await pass(DAY);
  expect(gateway.forgotten).toEqual([{ customer: member.id, card: cardToken }]);
});

test("an overlong answer from an endpoint is dropped", async () => {
  gateway.misbehave("look-up", (act) => ({
    ...act(),
    padding: "x".repeat(MOST_ANSWER_BYTES),
  }));
  await expect(overHttp.lookUp("a key")).rejects.toThrow(/exceeded max size/);
  expect(await overHttp.lookUp("a key")).toBeNull();
});
