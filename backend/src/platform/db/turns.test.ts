import { expect, test } from "vitest";
import { Turns } from "./turns";

test("neither lane can starve the other", async () => {
  const turns = new Turns(1, 0);
  const order = [];
  await Promise.all(
    ["ordinary", "ordinary", "ordinary", "urgent", "urgent", "urgent"].map(
      async (lane) => {
        await turns.take(lane);
        order.push(lane[0]);
        turns.give(lane);
      },
    ),
  );
  expect(order.join("")).toBe("ououou");
});
