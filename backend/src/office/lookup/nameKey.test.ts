import { memberAdminRoutes as routes } from "@gym/contract/office/members";
import { searchWords } from "@gym/contract/platform/searchText";
import fc from "fast-check";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { useTestServer } from "#test/server";

const { client, db } = await useTestServer();

const range = (from, to) =>
  Array.from({ length: to - from + 1 }, (_, n) =>
    String.fromCodePoint(from + n),
  );

test("the database folds names as every other search folds its text", async () => {
  const letters = [
    range(0x20, 0x7e),
    range(0xa0, 0x17f),
    range(0x391, 0x3a1),
    range(0x400, 0x45f),
    range(0x2000, 0x2027),
    range(0x3000, 0x30ff),
    range(0xff01, 0xff9f),
    [..."がガ丘市髙﨑𠮷ẞ\ufe00\u{e0100}"],
  ];
  const mixed = fc.string({
    unit: fc.oneof(...letters.map((some) => fc.constantFrom(...some))),
  });
  const names = [
    ...letters.flat(),
    ...range(0x4e00, 0x9fff)
      .join("")
      .match(/.{1,40}/g),
    ...range(0xf900, 0xfa6d),
    ...fc.sample(mixed, { seed: 1, numRuns: 1000 }),
  ];
  const { rows } = await sql`
    select name, name_key(name) as key from unnest(${names}::text[]) as name`.execute(
    db,
  );
  expect(rows).toHaveLength(names.length);
  expect(
    rows.filter(({ name, key }) => key !== searchWords(name).join("")),
  ).toEqual([]);
});

test.each([
  ["Søren Ærø", ["soren", "AERO SOREN", "aerøsøren"]],
  ["髙橋 渡邊", ["高橋", "渡辺高橋", "渡邉"]],
  ["葛\u{e0100}城 ショウ", ["葛城", "しよう"]],
  ["Дмитрий Groß", ["дмитрий", "gross"]],
])("a member renamed %s is found as %j", async (name, queries) => {
  const member = await client.makeMember();
  await db
    .updateTable("member")
    .set({ name })
    .where("id", "=", member.id)
    .execute();
  for (const q of queries) {
    const { items } = await client.call(routes.search, { query: { q } });
    expect(items.map(({ id }) => id)).toEqual([member.id]);
  }
});
