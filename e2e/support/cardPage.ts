import { TEST_CARDS } from "@gym/contract/members/membership/card";
import { expect, type Locator, type Page } from "@playwright/test";
import { field } from "./controls";

export const payButton = (page: Page) =>
  page.getByRole("button", { name: /^Pay ¥/ });

/** The gateway's page, in the window that the app opens for it. */
export async function openCardPage(
  page: Page,
  opener: Locator = payButton(page),
) {
  const opened = page.waitForEvent("popup");
  await opener.click();
  const sheet = await opened;
  await expect(field(sheet, "Card number")).toBeVisible();
  return sheet;
}

/** Presses what ends the gateway's page, whose window then closes itself. */
export async function leaveBy(control: Locator) {
  const sheet = control.page();
  await control.click({ noWaitAfter: true }).catch((error: unknown) => {
    if (!sheet.isClosed()) throw error;
  });
  await expect.poll(() => sheet.isClosed()).toBe(true);
}

/** Types a test card on the sandbox's or the example gateway's page, and approves it at the bank if it asks. */
export async function giveCard(
  sheet: Page,
  kind: keyof typeof TEST_CARDS = "good",
) {
  await field(sheet, "Card number").fill(TEST_CARDS[kind]);
  const submit = sheet.getByRole("button", { name: /^(Pay|Save card)/ });
  if (kind !== "verifying") return leaveBy(submit);
  await submit.click();
  await leaveBy(sheet.getByText("Approve"));
}
