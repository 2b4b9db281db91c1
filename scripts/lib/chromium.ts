import { existsSync } from "node:fs";
import { chromium } from "@playwright/test";
import which from "which";

const COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

/** CHROMIUM_PATH, else a browser on PATH, else Playwright's own download. */
export function findChromium(): string | undefined {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  return [
    ...COMMANDS.map((command) => which.sync(command, { nothrow: true })),
    chromium.executablePath(),
  ].find((path): path is string => path !== null && existsSync(path));
}

export const phoneScreen = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
};
