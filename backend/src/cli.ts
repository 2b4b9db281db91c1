#!/usr/bin/env node
import { parseArgs } from "node:util";
import { startProduction } from "./app/production";
import type { Server } from "./app/server";
import { readSettings } from "./config/settings";
import { StartupError } from "./config/startupError";

const USAGE = `Usage: convenience-store-gym <command>

  sandbox [--lan]   Run everything with test payments. --lan also serves phones on this network.
  serve             Run in production.

Settings come from the environment; see docs/settings.md.`;

function stopOnSignal(server: Server): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, () => {
      stopping ??= server.stop().then(() => process.exit(0));
    });
  }
}

async function run(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      lan: { type: "boolean" },
      help: { type: "boolean", short: "h" },
    },
  });
  if (values.help) return console.log(USAGE);
  switch (positionals[0]) {
    case "sandbox": {
      const settings = readSettings("sandbox", {
        ...process.env,
        ...(values.lan && { HOST: "0.0.0.0" }),
      });
      const { startSandbox } = await import("./sandbox/start");
      return stopOnSignal(await startSandbox(settings));
    }
    case "serve":
      return stopOnSignal(
        await startProduction(readSettings("production", process.env)),
      );
    default:
      throw new StartupError(USAGE);
  }
}

run().catch((error: NodeJS.ErrnoException) => {
  console.error(
    error instanceof StartupError || error.code?.startsWith("ERR_PARSE_ARGS")
      ? error.message
      : error,
  );
  process.exit(1);
});
