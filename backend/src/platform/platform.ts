import { pino, type Logger } from "pino";
import type { Events } from "#events";
import type { Chain } from "./chain";
import type { Settings } from "./config/settings";
import { StartupError } from "./config/startupError";
import { openDatabase, type Database } from "./db/database";
import { isPassingFailure } from "./db/failures";
import { migrate } from "./db/migrate";
import { stateOrInitial } from "./db/serverState";
import { Memory } from "./memory/memory";
import type { Providers } from "./providers/providers";
import { randomSecret } from "./security/secrets";
import type { Clock } from "./time/clock";

/** What both modes share. */
export interface Foundation extends Database {
  settings: Settings;
  log: Logger;
  memory: Memory;
  secret: string;
}

/** What every service is built on. */
export interface Platform extends Foundation {
  clock: Clock;
  providers: Providers;
  events: Events;
  chain: Chain;
  /** Where members reach the server, with no final slash, for links in messages. */
  publicUrl(): string;
}

// Past `maxLength` lines are dropped, so that a stuck log reader cannot grow memory.
const BATCHED = {
  sync: false,
  minLength: 4096,
  periodicFlush: 200,
  maxLength: 16 * 1024 * 1024,
};

export function createLog({ LOG_LEVEL, mode }: Settings): Logger {
  const level = LOG_LEVEL ?? (mode === "sandbox" ? "warn" : "info");
  // PostgreSQL quotes the refused row in these fields of an error.
  const redact = ["err.detail", "err.where", "err.params"];
  return pino(
    { level, redact },
    pino.destination(mode === "sandbox" ? { sync: true } : BATCHED),
  );
}

export async function openFoundation(settings: Settings): Promise<Foundation> {
  const log = createLog(settings);
  const database = await openDatabase(settings, log);
  try {
    const mode = await migrate(database.db, settings.mode);
    if (mode !== settings.mode)
      throw new StartupError(
        `This database belongs to ${mode} mode, and cannot be used in ${settings.mode} mode.`,
      );
    const secret =
      settings.SECRET ??
      (await stateOrInitial(database.db, "generated secret", randomSecret()));
    return {
      ...database,
      settings,
      log,
      secret,
      memory: new Memory(database.watchdog?.connection, log),
    };
  } catch (error) {
    await database.close();
    throw isPassingFailure(error)
      ? new StartupError("PostgreSQL does not answer at DATABASE_URL.")
      : error;
  }
}
