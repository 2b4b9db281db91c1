import type { Locator, Page } from "@playwright/test";
import { ADMIN } from "../../backend/test/client";
import { press } from "./controls";

/** Signs in to the back office through its form, and opens `path`. */
export async function openOffice(page: Page, path = "/", staff = ADMIN) {
  await page.goto("/staff/");
  await fillIn(page, { "E-mail": staff.email, Password: staff.password });
  await press(page, "Sign in");
  await page.getByRole("heading", { name: "Overview" }).waitFor();
  await page.goto(`/staff/#${path}`);
}

export async function fillIn(
  within: Page | Locator,
  fields: Record<string, string>,
) {
  for (const [label, value] of Object.entries(fields))
    await within.getByLabel(label, { exact: true }).fill(value);
}

export async function choose(page: Page, label: string, option: string) {
  await page.getByRole("combobox", { name: label }).click();
  await page.getByRole("option", { name: option }).click();
  await page.getByRole("listbox").waitFor({ state: "hidden" });
}

export const panel = (page: Page, name: string | RegExp) =>
  page.getByRole("region", { name, exact: true });
