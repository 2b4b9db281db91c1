import { sql } from "kysely";
import { describe, expect, test } from "vitest";
import { postgresUrl } from "#test/database";
import { useTestServer } from "#test/server";
import { batched } from "./batched";
import { transact } from "./transaction";

const { db } = await useTestServer();
await sql`create table tally (name text primary key, count integer not null check (count >= 0));
  insert into tally select 'row ' || n, 0 from generate_series(0, 199) n`.execute(
  db,
);

const add = batched<
  { who: string; amount: number },
  { count: number; trip: string }
>(
  "add to tally",
  { who: "text", amount: "integer" },
  `update tally set count = count + amount from given where name = who
   returning n, count, txid_current()::text as trip`,
);
const addTo = (row: number, amount: number, on = db) =>
  add(on, { who: `row ${row}`, amount });

test("inputs that arrive together share commits, and each gets its own row", async () => {
  const amounts = Array.from({ length: 120 }, (_, n) => n);
  const rows = await Promise.all(amounts.map((n) => addTo(n, n)));
  expect(rows.map((row) => row.count)).toEqual(amounts);
  expect(new Set(rows.map((row) => row.trip)).size).toBe(3);
});

test("an input that fails or finds nothing leaves the others done, once", async () => {
  const outcomes = await Promise.allSettled([
    addTo(150, 1),
    addTo(151, -1),
    addTo(999, 1),
    addTo(152, 2),
  ]);
  expect(outcomes).toMatchObject([
    { value: { count: 1 } },
    { reason: { code: "23514" } },
    { status: "fulfilled", value: undefined },
    { value: { count: 2 } },
  ]);
});

test("an input sent in a transaction is undone with it", async () => {
  const undone = transact(db, async (tx) => {
    await addTo(160, 5, tx);
    throw new Error("Undo");
  });
  await expect(undone).rejects.toThrow("Undo");
  expect(await addTo(160, 0)).toMatchObject({ count: 0 });
});

describe.runIf(postgresUrl)("on PostgreSQL", () => {
  test("a locked row holds up only its own input", async () => {
    const { blocked } = await transact(db, async (tx) => {
      await addTo(170, 1, tx);
      const blocked = addTo(170, 1);
      expect(await addTo(171, 1)).toMatchObject({ count: 1 });
      return { blocked };
    });
    expect(await blocked).toMatchObject({ count: 2 });
  });
});
