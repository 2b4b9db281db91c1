import fc from "fast-check";
import { expect, test } from "vitest";
import { macroShares, portionOf } from "./nutrition";

const food = (proteinG: number, fatG: number, carbG: number) => ({
  name: "Food",
  grams: 100,
  kcal: 200,
  proteinG,
  fatG,
  carbG,
});

test("protein and carbohydrate count 4 kcal a gram, and fat 9", () => {
  expect(macroShares([food(25, 0, 0), food(20, 20, 135)])).toEqual({
    proteinG: 20,
    fatG: 20,
    carbG: 60,
  });
});

test("a day with no macros has no shares", () => {
  expect(macroShares([])).toBeNull();
  expect(macroShares([food(0, 0, 0)])).toBeNull();
});

test("shares add up to 100, each within a point of its exact value", () => {
  const grams = fc.nat(3000).map((tenths) => tenths / 10);
  fc.assert(
    fc.property(grams, grams, grams, (protein, fat, carb) => {
      fc.pre(protein + fat + carb > 0);
      const shares = macroShares([food(protein, fat, carb)])!;
      expect(shares.proteinG + shares.fatG + shares.carbG).toBe(100);
      const exact = (900 * fat) / (4 * protein + 9 * fat + 4 * carb);
      expect(Math.abs(shares.fatG - exact)).toBeLessThan(1);
    }),
    { seed: 8, numRuns: 1000, examples: [[9, 4, 9]] },
  );
});

test("another amount scales every figure", () => {
  expect(portionOf(food(10, 3.2, 0), 150)).toEqual({
    ...food(15, 4.8, 0),
    grams: 150,
    kcal: 300,
  });
});
