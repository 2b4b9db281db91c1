#!/usr/bin/env node
import { SECOND } from "@gym/contract/platform/durations";
import { parseArgs } from "node:util";
import type { Server } from "#platform/server";
import type { Environment, Settings } from "#platform/config/settings";
import { StartupError } from "#platform/config/startupError";
import { packagePath } from "#platform/paths";

const USAGE = `Usage: convenience-store-gym <command>

  sandbox [--lan]   Run everything with test payments. --lan also serves phones on this network.
  serve             Run in production.
  door              Run on the computer at a door: read codes and work the lock.
  download-model    Fetch the model that reads meal photos (372 MB) into MODEL_DIR.
  backup FILE       Write the database, photos and videos to one new file.
  restore FILE      Load such a file into an empty database and DATA_DIR.
  check-gateway     Try the payment gateway at PAYMENT_GATEWAY_URL against the protocol.
  example-gateway   Run a payment gateway there that moves no money.

Settings come from the environment; see docs/settings.md. backup and restore use
DATABASE_URL (the embedded database when it is not set) and DATA_DIR. backup
encrypts to the age keys in BACKUP_RECIPIENTS, and restore decrypts with BACKUP_KEY_FILE.`;

const STOP_LIMIT = 25 * SECOND;

async function stopAndExit(server: Server): Promise<void> {
  const { log } = server.platform;
  setTimeout(() => {
    log.error("Work was still going on; exiting without it");
    process.exit(1);
  }, STOP_LIMIT);
  await server.stop();
  log.info("Stopped");
  log.flush(() => process.exit(0));
}

function stopOnSignal(server: Server): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, () => {
      stopping ??= stopAndExit(server);
    });
  }
}

async function settingsFor(mode: Settings["mode"], overrides?: Environment) {
  const { readSettings } = await import("#platform/config/settings");
  return readSettings(mode, { ...process.env, ...overrides });
}

/** Each command imports its own code, so that a door's small computer loads none of the server's. */
async function run(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      lan: { type: "boolean" },
      help: { type: "boolean", short: "h" },
    },
  });
  if (values.help) return console.log(USAGE);
  const [command, file] = positionals;
  switch (command) {
    case "sandbox": {
      const settings = await settingsFor(
        "sandbox",
        values.lan ? { HOST: "0.0.0.0" } : {},
      );
      const { startSandbox } = await import("./sandbox");
      return stopOnSignal(await startSandbox(settings));
    }
    case "serve": {
      const settings = await settingsFor("production");
      const { startProduction } = await import("./production");
      return stopOnSignal(await startProduction(settings));
    }
    case "door": {
      const { runDoor } = await import("@gym/door/main");
      return runDoor(packagePath("staff/dist/gate"));
    }
    case "download-model": {
      const { HF_ENDPOINT, MODEL_DIR } = await settingsFor("sandbox");
      const { installMealModel, MODEL_NAME } =
        await import("#platform/providers/mealModel/download");
      console.log(`Downloading ${MODEL_NAME} into ${MODEL_DIR}…`);
      await installMealModel(HF_ENDPOINT, MODEL_DIR).catch((error: Error) => {
        throw new StartupError(
          `The model could not be fetched from ${HF_ENDPOINT}: ${error.message}`,
        );
      });
      return console.log("The model is ready.");
    }
    case "backup":
    case "restore": {
      if (!file || positionals.length > 2) throw new StartupError(USAGE);
      const commands = await import("#platform/backup/commands");
      const settings = await settingsFor("sandbox");
      return console.log(await commands[command](settings, file));
    }
    case "check-gateway":
    case "example-gateway": {
      const commands = await import("#gateway");
      const start = command === "check-gateway" ? "runCheck" : "runExample";
      return commands[start](await settingsFor("sandbox"));
    }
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
