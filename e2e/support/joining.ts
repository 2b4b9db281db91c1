import type { Page } from "@playwright/test";
import { freshEmail } from "../../backend/test/accounts";
import { field } from "./controls";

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
