import { TEST_CARDS } from "@gym/contract/membership/card";
import type { Page } from "@playwright/test";
import { freshEmail } from "../../backend/test/accounts";

export const press = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true }).click();

/** Screens further down the stack stay in the page, hidden. */
export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

export const heading = (page: Page, name: string | RegExp) =>
  page.getByRole("heading", { name, exact: true });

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

/** Step 3 of sign-up. */
export async function payWithTestCard(page: Page) {
  await field(page, "Card number").fill(TEST_CARDS.good);
  await field(page, "Expiry").fill(
    `12/${(new Date().getFullYear() + 3) % 100}`,
  );
  await field(page, "Security code").fill("123");
  await press(page, /^Pay .* and join$/);
}
