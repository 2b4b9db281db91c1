import { gateRoutes, type Direction } from "@gym/contract/door/entry/scan";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { startRelay } from "./faults/relay";
import { spawnServer, type ServerProcess } from "./serverProcess";

/** Stands in for a network relay, and notes when it was asked to open. */
async function startMockRelay() {
  const relay = { pulses: [] as number[], broken: false };
  const server = createServer((request, response) => {
    if (relay.broken || request.url !== "/open?timer=5")
      response.statusCode = 500;
    else relay.pulses.push(performance.now());
    response.end();
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  return { relay, server, url: `http://127.0.0.1:${port}/open?timer=5` };
}

/** The built door program, between a mock relay and a link to the server that can fail. */
export async function installDoorProgram(serverUrl: string, gateKey: string) {
  const link = await startRelay(serverUrl);
  const mock = await startMockRelay();
  const dataDir = await mkdtemp(join(tmpdir(), "gym-door-"));
  let running: ServerProcess | undefined;
  const kill = async () => void (await running?.stop("SIGKILL"));

  return {
    link,
    relay: mock.relay,
    dataDir,
    kill,
    /** Kills the one that is running, if any. */
    async start(settings: Record<string, string> = {}) {
      await kill();
      const environment = {
        SERVER_URL: link.url,
        GATE_KEY: gateKey,
        PORT: "0",
        DATA_DIR: dataDir,
        UNLOCK_URL: mock.url,
        ...settings,
      };
      running = await spawnServer(environment, {
        command: "door",
        built: true,
      });
      return running;
    },
    scan: (token: string, direction: Direction = "in", scanId?: string) =>
      running!.client.call(gateRoutes.scan, {
        as: gateKey,
        body: { token, direction, scanId },
      }),
    health: async () =>
      (await (await fetch(`${running!.url}/health`)).json()) as {
        linked: boolean;
        worksOffline: boolean;
        unsentScans: number;
      },
    async remove() {
      await kill();
      mock.server.close();
      await link.stop();
      await rm(dataDir, { recursive: true });
    },
  };
}
