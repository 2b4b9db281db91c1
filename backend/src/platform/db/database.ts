import { SECOND } from "@gym/contract/platform/durations";
import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type PostgresPoolClient,
} from "kysely";
import pg from "pg";
import type { Logger } from "pino";
import type { Settings } from "../config/settings";
import { DatabaseSilent } from "./failures";
import { statementName } from "./prepared";
import { staffWrite } from "./staffWrite";
import type { Db, Tables } from "./tables";
import { takingTurns, type Turns } from "./turns";
import { Watchdog } from "./watchdog";

export interface Database {
  db: Db;
  /** The same database, ahead of the queue: for the doors only. */
  urgentDb: Db;
  turns: Turns;
  /** The embedded database needs none. */
  watchdog?: Watchdog;
  close(): Promise<void>;
}

const SPARE_CONNECTIONS = 2;

// A calendar date is not an instant, and no count or amount here nears 2^53.
pg.types.setTypeParser(pg.types.builtins.DATE, (text) => text);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

interface Engine extends Omit<Database, "db" | "urgentDb"> {
  poolConfig: pg.PoolConfig;
}

async function openEngine(settings: Settings, log: Logger): Promise<Engine> {
  const { DATABASE_URL, DATABASE_POOL_SIZE, DATA_DIR } = settings;
  if (!DATABASE_URL) {
    const { openEmbedded } = await import("./embedded");
    return { ...(await openEmbedded(DATA_DIR)), turns: takingTurns(1, 0) };
  }
  const turns = takingTurns(DATABASE_POOL_SIZE, SPARE_CONNECTIONS);
  const watchdog = new Watchdog(DATABASE_URL, log);
  const poolConfig: pg.PoolConfig = {
    ...watchdog.connection,
    max: DATABASE_POOL_SIZE + SPARE_CONNECTIONS,
    idleTimeoutMillis: 0,
    // Frees the locks of a process whose machine vanished in mid-transaction.
    idle_in_transaction_session_timeout: 60 * SECOND,
    // Compiling a query takes longer than any of ours runs.
    options: "-c jit=off",
  };
  const close = () => Promise.resolve(watchdog.stop());
  return { poolConfig, turns, watchdog, close };
}

/** The turn lasts until the connection is released. */
const connect = (
  pool: pg.Pool,
  engine: Engine,
  lane: keyof Turns,
  auditEntry?: string,
) =>
  new Promise<PostgresPoolClient>((resolve, reject) => {
    engine.turns[lane]
      .run(async () => {
        if (engine.watchdog?.isSilent) throw new DatabaseSilent();
        const client = await pool.connect();
        // Kysely names no statements, so the names given to `prepared` are added here.
        const query = ((text: string, values: unknown[]) =>
          client.query({
            name: statementName(text),
            text,
            values,
          })) as unknown as PostgresPoolClient["query"];
        const actFor = (entry: string) =>
          client.query("select set_config('gym.staff_write', $1, false)", [
            entry,
          ]);
        let isBroken = true;
        try {
          if (auditEntry) await actFor(auditEntry);
          const failed = await new Promise<boolean | void>((release) =>
            resolve({ query, release }),
          );
          if (auditEntry) await actFor("");
          isBroken = failed === true;
        } finally {
          client.release(isBroken);
        }
      })
      .catch(reject);
  });

export async function openDatabase(
  settings: Settings,
  log: Logger,
): Promise<Database> {
  const engine = await openEngine(settings, log);
  const pool = new pg.Pool(engine.poolConfig);
  pool.on("error", (error) =>
    log.warn({ reason: error.message }, "An idle database connection was lost"),
  );
  // A busy connection's loss also fails its query, which is where it gets reported.
  pool.on("connect", (client) => client.on("error", () => undefined));
  const inLane = (lane: keyof Turns) =>
    new Kysely<Tables>({
      dialect: new PostgresDialect({
        pool: {
          connect: () => connect(pool, engine, lane, staffWrite()),
          end: () => pool.end(),
        },
      }),
      plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
    });
  return {
    db: inLane("ordinary"),
    urgentDb: inLane("urgent"),
    turns: engine.turns,
    watchdog: engine.watchdog,
    async close() {
      await pool.end();
      await engine.close();
    },
  };
}
