import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { startExampleGateway } from "#gateway/example/server";

const SECRET = "the example gateway's secret, for tests";

/** The shipped example gateway, on a free port. `serverUrl` is where its events go. */
export async function startScratchGateway(serverUrl = () => "") {
  const folder = await mkdtemp(join(tmpdir(), "gym-gateway-"));
  const gateway = await startExampleGateway({
    secret: SECRET,
    port: 0,
    folder,
    serverUrl,
  });
  return {
    ...gateway,
    /** For `serve`. */
    settings: {
      PAYMENT_GATEWAY_URL: gateway.url,
      PAYMENT_GATEWAY_SECRET: SECRET,
    },
    /** Sends a signed event from its dashboard, and gives the HTTP status. */
    async report(key: string, type: string) {
      const body = new URLSearchParams({ key, type });
      const url = `${gateway.url}/pretend/charges`;
      return (await fetch(url, { method: "POST", body })).status;
    },
    async stop() {
      await gateway.stop();
      await rm(folder, { recursive: true });
    },
  };
}
