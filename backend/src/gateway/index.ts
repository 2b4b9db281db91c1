import { join } from "node:path";
import type { Settings } from "#platform/config/settings";
import { StartupError } from "#platform/config/startupError";
import { checkGateway } from "./check/checkGateway";
import { startExampleGateway } from "./example/server";

function endpointOf(settings: Settings) {
  const { PAYMENT_GATEWAY_URL: url, PAYMENT_GATEWAY_SECRET: secret } = settings;
  if (url && secret) return { url, secret };
  throw new StartupError("Set PAYMENT_GATEWAY_URL and PAYMENT_GATEWAY_SECRET.");
}

export async function runCheck(settings: Settings): Promise<void> {
  const showPage = (url: string) =>
    console.log(
      `Open this page and give it a test card that succeeds:\n${url}`,
    );
  const conforms = await checkGateway(
    {
      ...endpointOf(settings),
      amount: settings.MONTHLY_FEE,
      currency: settings.CURRENCY,
      ...(process.stdin.isTTY && { showPage }),
    },
    console.log,
  );
  process.exitCode = conforms ? 0 : 1;
}

/** Reads the same settings as `serve`, and listens where they say that the gateway is. */
export async function runExample(settings: Settings): Promise<void> {
  const { url, secret } = endpointOf(settings);
  const port = /^http:\/\/127\.0\.0\.1:(\d+)\/?$/.exec(url)?.[1];
  if (!port)
    throw new StartupError(
      "The example gateway listens on this computer alone. Set PAYMENT_GATEWAY_URL to an address like http://127.0.0.1:4000.",
    );
  const gateway = await startExampleGateway({
    secret,
    port: Number(port),
    folder: join(settings.DATA_DIR, "example-gateway"),
    serverUrl: () => settings.PUBLIC_URL ?? `http://127.0.0.1:${settings.PORT}`,
  });
  console.log(
    `The example gateway is at ${gateway.url}. It moves no money.\nDispute or refund its charges at ${gateway.url}/pretend/charges`,
  );
}
