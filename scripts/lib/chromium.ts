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

/** Chromium that can look up no name, so that tests and benchmarks stay on loopback. */
export const chromiumOptions = (...args: string[]) => ({
  executablePath: findChromium(),
  args: ["--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1", ...args],
});

export const phoneInTokyo = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: "en-US",
  timezoneId: "Asia/Tokyo",
  // A worker would fetch the whole app again for each page, and hide requests from `page.route`.
  serviceWorkers: "block" as const,
};
