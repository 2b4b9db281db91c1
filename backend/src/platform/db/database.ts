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
import type { Db, Tables } from "./tables";
import { Turns, type Lane } from "./turns";
import { Watchdog } from "./watchdog";

export interface Database {
  db: Db;
  /** The same database, ahead of the queue: for the doors and the health check only. */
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
    return { ...(await openEmbedded(DATA_DIR)), turns: new Turns(1, 0) };
  }
  const turns = new Turns(DATABASE_POOL_SIZE, SPARE_CONNECTIONS);
  const watchdog = new Watchdog(DATABASE_URL, log, (error) =>
    turns.failWaiting(error),
  );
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

async function connect(
  pool: pg.Pool,
  { turns, watchdog }: Engine,
  lane: Lane,
): Promise<PostgresPoolClient> {
  if (watchdog?.isSilent) throw new DatabaseSilent();
  const turn = turns.take(lane);
  if (turn) await turn;
  let client: pg.PoolClient;
  try {
    client = await pool.connect();
  } catch (error) {
    turns.give(lane);
    throw error;
  }
  // Kysely names no statements, so the names given to `prepared` are added here.
  const query = (text: string, values: unknown[]) =>
    client.query({ name: statementName(text), text, values });
  return {
    query: query as unknown as PostgresPoolClient["query"],
    release(isBroken?: boolean) {
      client.release(isBroken);
      turns.give(lane);
    },
  };
}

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
  const inLane = (lane: Lane) =>
    new Kysely<Tables>({
      dialect: new PostgresDialect({
        pool: {
          connect: () => connect(pool, engine, lane),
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
