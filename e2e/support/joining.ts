import { TEST_CARDS } from "@gym/contract/members/membership/card";
import type { Page } from "@playwright/test";
import { freshEmail } from "../../backend/test/accounts";
import { field, press } from "./controls";

export async function fillPerson(page: Page, birthDate = "1990-04-01") {
  await field(page, "Name").fill("Member A");
  await field(page, "Date of birth").fill(birthDate);
}

/** Step 1 of sign-up, by e-mail, filled in but not sent. */
export async function fillDetails(page: Page, birthDate?: string) {
  const account = { email: freshEmail(), password: "a long password" };
  await fillPerson(page, birthDate);
  await field(page, "E-mail address").fill(account.email);
  await field(page, "Password").fill(account.password);
  return account;
}

/** Step 2 of sign-up, filled in but not sent. */
export async function chooseGym(page: Page, name: string) {
  await page.getByRole("searchbox").fill(name);
  await page.getByRole("radio", { name }).click();
}

/** Step 3 of sign-up, with the card typed as a member would. */
export async function typeCardAndJoin(page: Page) {
  await field(page, "Card number").fill(TEST_CARDS.good);
  await field(page, "Expiry").fill(
    `12/${(new Date().getFullYear() + 3) % 100}`,
  );
  await field(page, "Security code").fill("123");
  await press(page, /^Pay .* and join$/);
}
