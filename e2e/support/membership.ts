import { expect, type Page } from "@playwright/test";
import { giveCard, openCardPage } from "./cardPage";
import { press } from "./controls";

/** Pays on any paying screen, such as step 3 of sign-up. */
export async function payWithTestCard(page: Page) {
  await giveCard(await openCardPage(page));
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
