import { foodRoutes } from "@gym/contract/habits/meals/foods";
import {
  macrosFitWeight,
  mealItemSchema,
  mealRoutes as routes,
} from "@gym/contract/habits/meals/meal";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { useTestServer } from "#test/server";
import { readFoodTable } from "./foodTable";

const { client, server } = await useTestServer();

const rice = {
  name: "Rice",
  grams: 150,
  kcal: 240.4,
  proteinG: 3.8,
  fatG: 0.5,
  carbG: 55,
};
const meal = (changes = {}) => ({
  id: randomUUID(),
  eatenAt: "2030-03-01T20:00:00.000Z",
  photoRef: null,
  items: [rice, rice],
  totalKcal: 481,
  ...changes,
});

test("a meal is stored once, on the phone's day or else the chain's, with a total from its items", async () => {
  const as = await client.makeMember();
  const undated = meal();
  const dated = meal({ date: "2030-03-01", totalKcal: 1, photoRef: "" });
  const statuses = [];
  for (const body of [undated, dated, undated])
    statuses.push((await client.send(routes.create, { as, body })).status);
  expect(statuses).toEqual([201, 201, 200]);
  const stored = [
    { ...undated, date: "2030-03-02" },
    { ...dated, totalKcal: 481, photoRef: null },
  ];
  expect((await client.call(routes.list, { as })).items).toEqual(stored);
  expect(
    await server.platform.events.memberExporting.emit(as.id, "en"),
  ).toContainEqual({
    meals: stored,
  });
});

test("only its owner corrects or deletes a meal, and a replay does not revive it", async () => {
  const [as, other] = await client.makeMembers(2);
  const body = meal();
  const change = { params: body, body: { ...body, items: [rice] } };
  await client.call(routes.create, { as, body });
  expect(
    (await client.send(routes.correct, { as: other, ...change })).status,
  ).toBe(404);
  expect(await client.call(routes.correct, { as, ...change })).toMatchObject({
    totalKcal: 240,
  });
  await client.call(routes.remove, { as, params: body });
  await client.call(routes.create, { as, body });
  expect((await client.call(routes.list, { as })).items).toEqual([]);
});

test.each([
  ["items", []],
  ["items", Array(51).fill(rice)],
  ["items.0.name", [{ ...rice, name: " " }]],
  ["items.0.kcal", [{ ...rice, kcal: -1 }]],
  ["items.0.grams", [{ ...rice, grams: 10, proteinG: 500 }]],
  ["items.0.grams", [{ ...rice, grams: 5001 }]],
])("a meal with bad %s is refused", async (field, items) => {
  const as = await client.makeMember();
  const answer = await client.send(routes.create, {
    as,
    body: meal({ items }),
  });
  expect(answer.body.fields).toHaveProperty([field]);
});

test.each([
  ["rice", "en", "Rice, cooked", "estimate"],
  ["ＧＹＵＤＯＮ", "en", "Beef bowl", "estimate"],
  ["らーめん 味噌", "ja", "味噌ラーメン", "estimate"],
  ["ｶﾚｰﾗｲｽ", "ja", "カレーライス", "estimate"],
  ["raw kiwi green", "en", "Kiwifruit, green, raw", "usda"],
  ["coffee", "en", "Coffee, black", "estimate"],
  ["beer", "en", "Beer", "estimate"],
  ["egg", "en", "Egg, raw", "estimate"],
  ["コーヒー", "ja", "ブラックコーヒー", "estimate"],
  ["プロテイン", "ja", "プロテイン（1杯）", "estimate"],
  ["鶏むね", "ja", "鶏むね肉（皮なし）", "estimate"],
  ["牛肉", "ja", "牛肉（もも）", "estimate"],
  ["%_(", "en", undefined, undefined],
])("searching for %s in %s finds %s", async (q, language, name, source) => {
  const { items } = await client.call(foodRoutes.search, {
    as: await client.makeMember(),
    query: { q },
    headers: { "accept-language": language },
  });
  expect([items[0]?.name, items[0]?.source]).toEqual([name, source]);
});

test("every food can be saved as an item", async () => {
  const table = await readFoodTable();
  const isUnfit = (food: (typeof table)[number]) =>
    !mealItemSchema
      .check(macrosFitWeight)
      .safeParse({ ...food, name: food.names.ja }).success;
  expect(table.filter(isUnfit)).toEqual([]);
  expect(table.find(({ names }) => names.en === "Bananas, raw")).toMatchObject({
    kcal: 89,
    proteinG: 1.09,
    fatG: 0.33,
    carbG: 22.84,
  });
});
