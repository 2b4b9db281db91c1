// Photographs five screens of the app on the demo chain, for the README: docs/images/app.webp.
// Usage: npm run screens
import { locationRoutes } from "@gym/contract/door/search";
import { chromium, type Page } from "@playwright/test";
import sharp from "sharp";
import { signIn } from "../e2e/support/signIn";
import { startSandboxServer } from "../e2e/support/sandboxServer";
import { buildStale } from "./build/buildStale";
import { chromiumOptions, phoneInTokyo } from "./lib/chromium";
import { inProject } from "./lib/project";

const SHARPNESS = 1.5;
const CORNER = 32 * SHARPNESS;
const GAP = 24 * SHARPNESS;
const SETTLE_MS = 1500;

const press = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true }).first().click();

/** Rounds the corners and draws an edge that shows on a light page and on a dark one. */
async function framed(shot: Buffer) {
  const { width, height } = await sharp(shot).metadata();
  const outline = (paint: string) =>
    Buffer.from(
      `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${CORNER}" ${paint}/></svg>`,
    );
  return sharp(shot)
    .composite([
      { input: outline('fill="none" stroke="gray" stroke-width="3"') },
      { input: outline(""), blend: "dest-in" },
    ])
    .toBuffer();
}

async function photograph(page: Page) {
  const shots: Buffer[] = [];
  async function shoot(colorScheme: "light" | "dark") {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_MS);
    shots.push(await framed(await page.screenshot()));
  }

  await shoot("light");
  await press(page, "Entry QR");
  await shoot("dark");
  await press(page, "Close");

  await press(page, /^Home gym/i);
  await page.getByRole("button", { name: "Today", exact: true }).waitFor();
  await page
    .getByRole("heading", { name: "When to go" })
    .evaluate((heading) => {
      heading.style.scrollMarginTop = "86px";
      heading.scrollIntoView();
    });
  await shoot("light");

  await press(page, /^Book Massage chair/);
  await shoot("dark");

  await page.goto("/app/membership/cancel");
  await press(page, "Continue");
  await shoot("light");
  return shots;
}

await buildStale();
const server = await startSandboxServer({ DEMO_DATA: "on" });
const browser = await chromium.launch(chromiumOptions());
try {
  const page = await browser.newPage({
    ...phoneInTokyo,
    baseURL: server.url,
    deviceScaleFactor: SHARPNESS,
  });
  const { items } = await server.client.call(locationRoutes.search, {
    query: {},
  });
  await signIn(page, await server.client.makeMember(items[0]?.id));
  await page.getByRole("button", { name: /^Home gym/i }).waitFor();
  const shots = await photograph(page);
  await sharp(shots, {
    join: { across: shots.length, shim: GAP, background: "transparent" },
  })
    .webp({ quality: 88 })
    .toFile(inProject("docs/images/app.webp"));
} finally {
  await browser.close();
  await server.remove();
}
