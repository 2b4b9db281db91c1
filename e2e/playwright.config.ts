import { defineConfig } from "@playwright/test";
import { chromiumOptions, phoneInTokyo } from "../scripts/lib/chromium";
import { inProject, workersPerSuite } from "../scripts/lib/project";

// The timeouts only stop a hung test; they leave room for a slow, busy machine.
export default defineConfig({
  testMatch: "**/*.spec.ts",
  globalSetup: inProject("backend/test/globalSetup.ts"),
  outputDir: inProject("test-results"),
  workers: Number(process.env.E2E_WORKERS ?? workersPerSuite),
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    ...phoneInTokyo,
    deviceScaleFactor: process.env.SCREENSHOTS ? 2 : 1,
    launchOptions: chromiumOptions(),
    actionTimeout: 30_000,
    navigationTimeout: 60_000,
    screenshot: "only-on-failure",
  },
});
