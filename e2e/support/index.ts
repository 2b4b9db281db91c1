import { writeFile } from "node:fs/promises";
import {
  test as base,
  expect,
  type BrowserContextOptions,
  type Page,
} from "@playwright/test";
import type { Environment } from "../../backend/src/platform/config/settings";
import type { TestClient } from "../../backend/test/client";
import { sameTimeScript, startTestTime } from "../../backend/test/testTime";
import { PageProblems } from "./pageProblems";
import { startSandboxServer, type SandboxServer } from "./sandboxServer";

export { expect };
export { ADMIN } from "../../backend/test/client";
export { expectAccessible } from "./accessibility";
export { readQrCode, visibleQrCode } from "./qrCode";
export { signIn } from "./signIn";
export { snap } from "./snap";

startTestTime();

export const desktop = {
  viewport: { width: 1280, height: 800 },
  hasTouch: false,
};

interface TestFixtures {
  /**
   * `test.use({ ownServer: {} })` gives each test a fresh server, with these settings added.
   * Otherwise a worker's tests share one, and must leave its clock alone.
   */
  ownServer: Environment | undefined;
  server: SandboxServer;
  api: TestClient;
  problems: PageProblems;
  /** A page with storage of its own: another member's phone, the kiosk or the back office. */
  newDevice(options?: BrowserContextOptions): Promise<Page>;
}

interface WorkerFixtures {
  sharedServer(): Promise<SandboxServer>;
}

const SERVER_LOG_TAIL = 20_000;

export const test = base.extend<TestFixtures, WorkerFixtures>({
  sharedServer: [
    async ({}, provide) => {
      let started: Promise<SandboxServer> | undefined;
      await provide(() => (started ??= startSandboxServer()));
      await (await started)?.remove();
    },
    { scope: "worker" },
  ],
  ownServer: [undefined, { option: true }],

  async server({ ownServer, sharedServer }, provide, info) {
    const server = await (ownServer
      ? startSandboxServer(ownServer)
      : sharedServer());
    await provide(server);
    if (info.status !== info.expectedStatus) {
      const body = server.output().slice(-SERVER_LOG_TAIL);
      await writeFile(info.outputPath("server.log"), body);
    }
    if (ownServer) await server.remove();
  },
  baseURL: ({ server }, provide) => provide(server.url),
  api: ({ server }, provide) => provide(server.client),

  async problems({}, provide) {
    const problems = new PageProblems();
    await provide(problems);
    expect(problems.unexpected(), "problems in the browser").toEqual([]);
  },
  async context({ context, problems }, provide) {
    problems.watch(context);
    await context.addInitScript(sameTimeScript());
    await provide(context);
  },
  async newDevice({ browser, problems }, provide) {
    const pages: Page[] = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      problems.watch(context);
      await context.addInitScript(sameTimeScript());
      const page = await context.newPage();
      pages.push(page);
      return page;
    });
    for (const page of pages) await page.context().close();
  },
});
