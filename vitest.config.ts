import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{contract,backend,door,staff,scripts}/**/*.test.ts"],
    globalSetup: "backend/test/globalSetup.ts",
    setupFiles: "backend/test/setup.ts",
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { requireAssertions: true, poll: { timeout: 30_000 } },
  },
});
