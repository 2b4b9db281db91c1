import { sql } from "kysely";
import { expect, test } from "vitest";
import { statementNames } from "#platform/db/prepared";
import { signUpByEmail } from "#test/accounts";
import { membershipOf, testCardToken } from "#test/membership";
import { memberWithEverything } from "#test/memberWithEverything";
import { useTestServer } from "#test/server";

const { client, db } = await useTestServer();
const run = async (text, on = db) => (await sql.raw(text).execute(on)).rows;

/** As the next version's migration would, while this one runs. */
async function addToEveryTable(column, on = db) {
  const tables = await run(
    "select tablename from pg_tables where schemaname = current_schema()",
    on,
  );
  for (const { tablename } of tables)
    await run(`alter table "${tablename}" add column ${column}`, on);
}

test("members join, renew, recover and use every feature after each table gains columns", async () => {
  const earlier = await memberWithEverything(client);
  // The digit does not survive a trip through camelCase, and a generated column cannot be written back.
  await addToEveryTable("line_1 text not null default 'default'");
  await addToEveryTable("derived integer generated always as (1) stored");
  await run("update membership set line_1 = 'from the next version'");

  const joiner = await signUpByEmail(client);
  const joined = await membershipOf(client, joiner).join(
    await testCardToken(client),
  );
  expect(joined.body).toMatchObject({ state: "active" });
  await memberWithEverything(client);

  const payer = membershipOf(client, earlier);
  await payer.passPeriodEnd();
  await payer.suspend();
  expect((await payer.recover()).body).toMatchObject({ state: "active" });
  expect(await payer.payments()).toMatchObject([
    { kind: "recovery", state: "paid" },
    { kind: "renewal", state: "failed" },
    { kind: "renewal", state: "paid" },
    { kind: "join", state: "paid" },
  ]);
  expect(
    await run(
      `select line_1 as kept from membership where member_id = '${earlier.id}'`,
    ),
  ).toEqual([{ kept: "from the next version" }]);
});

// PostgreSQL refuses to run a prepared statement whose result has gained a column, as `select *` would.
test("every prepared statement still runs after each table gains a column", async () => {
  await db.connection().execute(async (connection) => {
    for (const [text, name] of statementNames)
      await run(`prepare "checked ${name}" as ${text}`, connection);
    await addToEveryTable("added integer", connection);

    const statements = await run(
      "select name, cardinality(parameter_types) as count from pg_prepared_statements where name like 'checked %'",
      connection,
    );
    expect(statements).toHaveLength(statementNames.size);
    for (const { name, count } of statements) {
      const values = count ? `(${Array(count).fill("null")})` : "";
      await run(`explain execute "${name}" ${values}`, connection);
    }
  });
});
