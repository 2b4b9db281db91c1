import { randomUUID } from "node:crypto";
import pg from "pg";

/** Set when the tests run on real PostgreSQL. Races prove nothing on the embedded database, which has one connection. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

export async function runSql(url: string, text: string, values?: unknown[]) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** A database on the PostgreSQL server at `serverUrl`: empty, or a copy of `template`. */
export async function scratchDatabase(
  serverUrl = postgresUrl!,
  template = "template1",
) {
  const name = `gym_${randomUUID().replaceAll("-", "")}`;
  await runSql(serverUrl, `create database ${name} template ${template}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    url: url.href,
    drop: async () =>
      void (await runSql(serverUrl, `drop database ${name} with (force)`)),
  };
}
