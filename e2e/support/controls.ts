import type { Locator, Page } from "@playwright/test";

type Name = string | RegExp;

export const button = (within: Page | Locator, name: Name) =>
  within.getByRole("button", { name, exact: true });

export async function press(within: Page | Locator, ...names: Name[]) {
  for (const name of names) await button(within, name).click();
}

export const heading = (page: Page, name: Name) =>
  page.getByRole("heading", { name, exact: true });

/** Screens further down the stack stay in the page, hidden. */
export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });
