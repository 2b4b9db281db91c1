import { memberRoutes } from "@gym/contract/members/accounts/member";
import { TEST_CARDS } from "@gym/contract/members/membership/card";
import { membershipRoutes } from "@gym/contract/members/membership/membership";
import type { Page } from "@playwright/test";
import { signUpByEmail } from "../../backend/test/accounts";
import type { TestClient } from "../../backend/test/client";
import { membershipOf, testCardToken } from "../../backend/test/membership";
import { expect, expectAccessible, signIn, snap, test } from "../support";
import {
  giveCard,
  leaveBy,
  openCardPage,
  payButton,
} from "../support/cardPage";
import { button, field, press } from "../support/controls";

const link = (page: Page, name: string) => page.getByRole("link", { name });
const newCardButton = (page: Page) => button(page, "Enter a new card");

async function openPaymentStep(
  page: Page,
  api: TestClient,
  referredByCode?: string,
) {
  const member = await signUpByEmail(api);
  const gym = await api.makeGym({ name: `Paying Gym ${member.id}` });
  await api.call(memberRoutes.changeMe, {
    as: member,
    body: { homeLocationId: gym.id, referredByCode },
  });
  await signIn(page, member);
  await expect(payButton(page)).toBeVisible();
  return { member, ...membershipOf(api, member) };
}

async function reopen(page: Page) {
  const again = await page.context().newPage();
  await again.goto("/app/");
  return again;
}

test("step 3 says what is charged, and stays put through backing out, a refusal and a decline", async ({
  page,
  api,
}) => {
  const { referralCode } = await api.call(memberRoutes.me, {
    as: await api.makeMember(),
  });
  const payer = await openPaymentStep(page, api, referralCode);
  await expect(page.getByRole("listitem")).toHaveText([
    /Today: ¥3,278/,
    /\w+ \d+, \d{4}: ¥2,778/,
    /Cancel any time/,
  ]);
  await expectAccessible(page);
  await snap(page, "payment-step");
  await press(page, "Read the terms");
  await expect(page.getByRole("dialog")).toContainText("no notice period");
  await press(page, "Close", new RegExp(payer.member.email));
  await expect(page).toHaveURL(/account\/email/);
  await press(page, "Back");

  const waiting = page.getByText("we'll carry on here");
  let sheet = await openCardPage(page);
  await expect(waiting).toBeVisible();
  await snap(page, "payment-waiting");
  await expectAccessible(sheet);
  await snap(sheet, "card-page");
  await sheet.close();
  await expect(waiting).toBeHidden();

  sheet = await openCardPage(page);
  await link(sheet, "3-D Secure").click();
  await expect(field(sheet, "Card number")).toHaveValue("4000 0000 0000 3220");
  await payButton(sheet).click();
  await expect(sheet.getByText("¥3,278")).toBeVisible();
  await snap(sheet, "test-bank");
  await link(sheet, "Refuse").click();
  await expect(sheet.getByRole("alert")).toContainText("couldn't confirm");
  await snap(sheet, "card-page-refused");
  await leaveBy(link(sheet, "Back to the app"));
  expect(await payer.payments()).toEqual([]);

  await giveCard(await openCardPage(page), "declined");
  await expect(page.getByRole("alert")).toContainText("was declined");
  await snap(page, "payment-declined");
  await page.reload();
  await giveCard(await openCardPage(page));
  await expect(button(page, "Entry QR")).toBeVisible();
  expect(await payer.payments()).toMatchObject([
    { state: "paid" },
    { state: "failed" },
  ]);
});

test("a payment whose reply is lost opens Home and is charged once", async ({
  page,
  api,
}) => {
  const payer = await openPaymentStep(page, api);
  await page.route("**/membership", async (route) => {
    if (route.request().method() === "POST") await route.fetch();
    await route.abort();
  });
  await giveCard(await openCardPage(page));
  await expect(button(page, "Retry")).toBeVisible();
  await page.unrouteAll({ behavior: "wait" });
  await page.reload();
  await expect(button(page, "Entry QR")).toBeVisible();
  expect(await payer.charges()).toHaveLength(1);
});

test("a card approved with the app closed is used when it opens", async ({
  page,
  api,
}) => {
  const payer = await openPaymentStep(page, api);
  let sheet = await openCardPage(page);
  await page.close();
  await giveCard(sheet, "verifying");
  const again = await reopen(page);
  await expect(button(again, "Entry QR")).toBeVisible();

  await again.goto("/app/membership/card");
  sheet = await openCardPage(again, newCardButton(again));
  await again.close();
  await giveCard(sheet);
  await expect(
    (await reopen(page)).getByText("Card saved").first(),
  ).toBeVisible();
  expect((await payer.membership()).card?.last4).toBe("4242");
  expect(await payer.charges()).toHaveLength(1);
});

test("where windows are blocked, the page takes the tab and comes back", async ({
  page,
  api,
}) => {
  await page.addInitScript("window.open = () => null");
  const payer = await openPaymentStep(page, api);
  await payButton(page).click();
  await expect(field(page, "Card number")).toBeVisible();
  await payButton(page).click();
  await expect(
    page.getByRole("heading", { name: "Nearly there" }),
  ).toBeVisible();
  await link(page, "Back to the app").click();
  await expect(button(page, "Entry QR")).toBeVisible();
  expect(await payer.charges()).toHaveLength(1);
});

test.describe("as time passes", () => {
  test.use({ ownServer: {} });

  for (const kind of ["good", "verifying"] as const)
    test(`no request from the app carries a ${kind} card's number, through joining, recovering, changing and rejoining`, async ({
      page,
      api,
    }) => {
      const sent = { app: "", gateway: "" };
      page.context().on("request", (request) => {
        const isGateway =
          new URL(request.url()).pathname === "/sandbox/card-page";
        const isApp = !isGateway || request.frame() === page.mainFrame();
        sent[isApp ? "app" : "gateway"] += JSON.stringify([
          request.url(),
          request.headers(),
          request.postData(),
        ]);
      });
      const payer = await openPaymentStep(page, api);
      async function payAndGetIn() {
        await giveCard(await openCardPage(page), kind);
        await expect
          .poll(async () => (await payer.membership()).state)
          .toBe("active");
        await expect(button(page, "Entry QR")).toBeVisible();
      }
      await payAndGetIn();

      await payer.suspend();
      await page.reload();
      await press(page, "Update card");
      await payAndGetIn();

      await press(page, "Account", /^Card/);
      await snap(page, "change-card");
      const sheet = await openCardPage(page, newCardButton(page));
      await field(sheet, "Expiry").fill("03/60");
      await giveCard(sheet, kind);
      await expect(button(page, /03\/60/)).toBeVisible();

      await payer.cancel();
      await payer.passPeriodEnd();
      await page.goto("/app/");
      await press(page, "Rejoin");
      await page.getByText("New card").click();
      await snap(page, "rejoin-new-card");
      await payAndGetIn();

      expect(await payer.charges()).toHaveLength(3);
      expect(sent.gateway.split(TEST_CARDS[kind])).toHaveLength(5);
      const stored = await page.evaluate(() => JSON.stringify(localStorage));
      expect(sent.app).toContain("cardToken");
      expect((sent.app + stored).replace(/[\s+-]|%20/g, "")).not.toContain(
        TEST_CARDS[kind],
      );
    });

  test("a card is not lost when its screen has gone, and a paused member pays only when they mean to", async ({
    page,
    api,
  }) => {
    const member = await api.makeMember();
    const payer = membershipOf(api, member);
    const last4 = async () => (await payer.membership()).card?.last4;
    await payer.suspend();
    await signIn(page, member, "/app/membership/card");
    let sheet = await openCardPage(page);
    await payer.recover();
    await page.goto("/app/");
    await giveCard(sheet, "verifying");
    await page.reload();
    await expect.poll(last4).toBe("3220");

    await payer.suspend();
    await page.goto("/app/membership/card");
    sheet = await openCardPage(page);
    await page.close();
    await giveCard(sheet);
    const again = await reopen(page);
    await expect(again.getByText("Paid. You're back in").first()).toBeVisible();
    expect(await payer.charges()).toHaveLength(3);

    await api.call(membershipRoutes.pause, { as: member, body: { months: 2 } });
    await payer.passPeriodEnd();
    await again.goto("/app/membership/card");
    sheet = await openCardPage(again, newCardButton(again));
    await expect(button(sheet, "Save card")).toBeVisible();
    await giveCard(sheet, "verifying");
    await expect.poll(last4).toBe("3220");
    expect((await payer.membership()).state).toBe("paused");
    await again.goto("/app/membership/resume");
    await again.getByText("New card").click();
    await snap(again, "end-pause");
    await giveCard(await openCardPage(again));
    await expect(button(again, "Entry QR")).toBeVisible();
    expect([await last4(), (await payer.charges()).length]).toEqual([
      "4242",
      4,
    ]);
  });

  test("a bank that also confirms the charge: a refusal stays, and an approval counts with the app closed", async ({
    page,
    api,
  }) => {
    const member = await api.makeMember();
    const payer = membershipOf(api, member);
    await payer.suspend();
    await payer
      .recover(await testCardToken(api, "verifying"))
      .then(({ body }) =>
        fetch(`${api.url}${body.verificationUrl}?answer=approve`),
      );
    await payer.membership();
    await payer.cancel();
    await payer.passPeriodEnd();
    await signIn(page, member, "/app/membership/card");
    async function goToBank() {
      await payButton(page).click();
      await expect(page.getByText("One more check")).toBeVisible();
      const opened = page.waitForEvent("popup");
      await press(page, "Confirm with your bank");
      return opened;
    }
    await leaveBy(link(await goToBank(), "Refuse"));
    await expect(page.getByRole("alert")).toContainText("couldn't confirm");
    const bank = await goToBank();
    await page.close();
    await leaveBy(link(bank, "Approve"));
    const again = await reopen(page);
    await expect(button(again, "Entry QR")).toBeVisible();
    await expect(button(again, "Rejoin")).toBeHidden();
    expect(await payer.payments()).toMatchObject([
      { state: "paid" },
      { state: "failed" },
      { state: "paid" },
      { state: "failed" },
      { state: "paid" },
    ]);
  });
});
