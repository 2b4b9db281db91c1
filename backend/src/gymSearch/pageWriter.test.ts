import fc from "fast-check";
import { expect, test } from "vitest";
import { PageWriter } from "./pageWriter";

// Few values a field, so that a gym often comes back unchanged or changed in one place.
const oneOf = fc.constantFrom;
const gym = fc.record(
  {
    id: oneOf("a", "b"),
    name: oneOf("Ebisu", '"渋谷"\\\n}'),
    distanceKm: oneOf(null, 0, 1.25),
    nextChange: oneOf(null, { at: "22:00" }, { at: "10:00" }),
    occupancy: fc.record({ count: oneOf(null, 4) }, { noNullPrototype: true }),
  },
  { noNullPrototype: true },
);
const page = fc.record(
  { items: fc.array(gym), nextCursor: oneOf(null, "MjA") },
  { noNullPrototype: true },
);

test("every page reads back as it was given, whatever was written before", () => {
  const writer = new PageWriter();
  fc.assert(
    fc.property(page, (given) => {
      expect(JSON.parse(writer.json(given))).toEqual(given);
    }),
    { seed: 1 },
  );
});
