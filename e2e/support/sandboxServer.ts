import type { Environment } from "../../backend/src/platform/config/settings";
import { spawnServer } from "../../backend/test/serverProcess";
import { scratchStorage } from "../../backend/test/storage";

/** The installed package's command, when that is what is being checked. */
const installed = process.env.E2E_PROGRAM;

/** The built server, as `npm start` runs it, on empty storage of its own. */
export async function startSandboxServer(settings: Environment = {}) {
  const storage = await scratchStorage();
  const environment = { ...storage.environment, ...settings };
  const server = await spawnServer(environment, {
    built: true,
    ...(installed && { program: [installed] }),
  }).catch(async (error: unknown) => {
    await storage.remove();
    throw error;
  });
  return {
    ...server,
    environment,
    async remove() {
      await server.stop("SIGKILL");
      await storage.remove();
    },
  };
}

export type SandboxServer = Awaited<ReturnType<typeof startSandboxServer>>;
