import { afterAll } from "vitest";
import { readSettings, type Environment } from "#platform/config/settings";
import { assembleSandbox } from "#main/sandbox";
import { after } from "#platform/time/clock";
import { ADMIN, TestClient } from "./client";
import { scratchStorage } from "./storage";

/**
 * A real sandbox server in this process. Sweeps run only when a test moves the clock through the client;
 * `wait` and `server.clock.moveTo` move it without them, as if every job were late.
 */
export async function startTestServer(overrides: Environment = {}) {
  const storage = await scratchStorage();
  const environment = { ...storage.environment, ...overrides };
  const server = await assembleSandbox(readSettings("sandbox", environment));
  await server.services.staff.ensureFirstAdmin(ADMIN.password);
  await server.listen();
  async function stop() {
    await server.stop();
    await storage.remove();
  }
  return {
    server,
    environment,
    client: new TestClient(server.url()),
    db: server.platform.db,
    wait: (milliseconds: number) =>
      server.clock.moveTo(after(server.clock.now(), milliseconds)),
    stop,
  };
}

/** One server for a test file: `const { client } = await useTestServer()` at its top. */
export async function useTestServer(overrides: Environment = {}) {
  const started = await startTestServer(overrides);
  afterAll(started.stop);
  return started;
}
