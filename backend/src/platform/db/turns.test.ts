import { expect, test } from "vitest";
import { takingTurns } from "./turns";

test("neither lane can starve the other", async () => {
  const turns = takingTurns(1, 0);
  const order = [];
  await Promise.all(
    ["ordinary", "ordinary", "ordinary", "urgent", "urgent", "urgent"].map(
      (lane) => turns[lane].run(async () => void order.push(lane[0])),
    ),
  );
  expect(order.join("")).toBe("ououou");
});

test("the spare connections are the urgent lane's alone, and it may borrow the rest", async () => {
  const afterFiveCalls = async (name) => {
    const lane = takingTurns(2, 1)[name];
    for (let call = 0; call < 5; call++) lane.run(() => new Promise(() => {}));
    await new Promise(setImmediate);
    return { busy: lane.busy, waiting: lane.waiting() };
  };
  expect(await afterFiveCalls("ordinary")).toEqual({ busy: 2, waiting: 3 });
  expect(await afterFiveCalls("urgent")).toEqual({ busy: 3, waiting: 2 });
});
