import fc from "fast-check";
import { expect, test } from "vitest";
import { pickOutcome, totalWeight, withChances } from "./odds";

test("draws follow the weights of what is in stock, and the odds shown say the same", () => {
  const outcome = fc.record({
    isPrize: fc.boolean(),
    stock: fc.nat(2),
    weight: fc.nat(40),
  });
  fc.assert(
    fc.property(fc.array(outcome, { maxLength: 8 }), (outcomes) => {
      // Every value that the random source can give, once each.
      const total = totalWeight(outcomes);
      const picks = Array.from({ length: total }, (_, value) =>
        pickOutcome(outcomes, () => value),
      );
      const counts = outcomes.map(
        (each) => picks.filter((pick) => pick === each).length,
      );
      expect(counts).toEqual(
        outcomes.map(({ isPrize, stock, weight }) =>
          isPrize && stock === 0 ? 0 : weight,
        ),
      );
      expect(
        withChances(outcomes).map(({ chance }) => Math.round(chance * total)),
      ).toEqual(counts);
    }),
    { seed: 7, numRuns: 300 },
  );
});
