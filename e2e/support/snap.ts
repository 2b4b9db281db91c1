import { mkdir } from "node:fs/promises";
import { dirname, join } from "node:path";
import { setTimeout } from "node:timers/promises";
import type { Page } from "@playwright/test";
import sharp from "sharp";

// Animations driven from JavaScript give no sign of having ended.
const SETTLE_MS = 500;

/** With SCREENSHOTS=<folder>, saves <name>.png: the page in light and in dark, side by side. */
export async function snap(page: Page, name: string) {
  const folder = process.env.SCREENSHOTS;
  if (!folder) return;

  const wasDark = await page.evaluate(
    () => matchMedia("(prefers-color-scheme: dark)").matches,
  );
  const shots: Buffer[] = [];
  for (const colorScheme of ["light", "dark"] as const) {
    await page.emulateMedia({ colorScheme });
    await setTimeout(SETTLE_MS);
    shots.push(await page.screenshot({ animations: "disabled" }));
  }
  await page.emulateMedia({ colorScheme: wasDark ? "dark" : "light" });

  const file = join(folder, `${name}.png`);
  await mkdir(dirname(file), { recursive: true });
  await sharp(shots, {
    join: { across: 2, shim: 24, background: "#808080" },
  }).toFile(file);
}
