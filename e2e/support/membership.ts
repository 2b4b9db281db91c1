import { expect, type Page } from "@playwright/test";
import { press } from "./controls";

export const payButton = (page: Page) =>
  page.getByRole("button", { name: /^Pay ¥/ });

/** Pays on any card form, such as step 3 of sign-up. */
export async function payWithTestCard(page: Page) {
  await page.getByRole("button", { name: "Use the test card" }).click();
  await payButton(page).click();
}

/** From Home to the page that says the membership is cancelled. */
export async function cancelMembership(page: Page) {
  await press(
    page,
    "Account",
    "Cancel membership",
    "Continue",
    "Confirm cancellation",
  );
  await expect(
    page.getByRole("heading", { name: "Your membership is cancelled" }),
  ).toBeVisible();
}
