import { SECOND } from "@gym/contract/core/durations";
import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type PostgresPoolClient,
} from "kysely";
import pg from "pg";
import type { Logger } from "pino";
import type { Settings } from "../config/settings";
import { statementName } from "./prepared";
import type { Db, Tables } from "./tables";

export interface Database {
  db: Db;
  close(): Promise<void>;
}

// A calendar date is not an instant, and no count or amount here nears 2^53.
pg.types.setTypeParser(pg.types.builtins.DATE, (text) => text);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

async function openEngine(settings: Settings) {
  if (!settings.DATABASE_URL)
    return (await import("./embedded")).openEmbedded(settings.DATA_DIR);
  const poolConfig: pg.PoolConfig = {
    connectionString: settings.DATABASE_URL,
    max: settings.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: 10 * SECOND,
    idleTimeoutMillis: 0,
    keepAlive: true,
  };
  return { poolConfig, close: () => Promise.resolve() };
}

/** Kysely names no statements, so the names given to `prepared` are added here. */
function withStatementNames(client: pg.PoolClient): PostgresPoolClient {
  const query = (text: string, values: unknown[]) =>
    client.query({ name: statementName(text), text, values });
  return {
    query: query as unknown as PostgresPoolClient["query"],
    release: () => client.release(),
  };
}

export async function openDatabase(
  settings: Settings,
  log: Logger,
): Promise<Database> {
  const engine = await openEngine(settings);
  const pool = new pg.Pool(engine.poolConfig);
  pool.on("error", (error) =>
    log.warn({ reason: error.message }, "An idle database connection was lost"),
  );
  // A busy connection's loss also fails its query, which is where it gets reported.
  pool.on("connect", (client) => client.on("error", () => undefined));
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({
      pool: {
        connect: async () => withStatementNames(await pool.connect()),
        end: () => pool.end(),
      },
    }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return {
    db,
    async close() {
      await db.destroy();
      await engine.close();
    },
  };
}
