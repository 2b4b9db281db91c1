import { expect, test } from "vitest";
import { Overload } from "./overload";

/** Plays one second for each count of arrivals, with `capacity` requests finished in each. */
async function play(arrivals: number[], capacity: number, lag = 0) {
  const overload = new Overload({ warn() {} });
  const queue = [];
  const refusals = [];
  for (const count of arrivals) {
    const before = overload.refused;
    for (let index = 0; index < count; index++)
      if (overload.admit())
        overload.track(new Promise((finish) => queue.push(finish)));
    for (const finish of queue.splice(0, capacity)) finish();
    await Promise.resolve();
    overload.tick(lag);
    refusals.push(overload.refused - before);
  }
  return { refusals, overload };
}
const steady = (count: number, seconds: number) => Array(seconds).fill(count);

test.each([
  ["a burst that a slow machine takes a minute over", steady(100, 20), 20, 0],
  ["a huge burst that is soon done", [8000, ...steady(200, 9)], 2000, 0],
  ["heavy traffic that is kept up with", steady(5000, 20), 5000, 0],
  ["a gym's 200 during a long stall", [...steady(1, 60), 200], 0, 5000],
])("%s is not shed", async (_, arrivals, capacity, lag) => {
  expect((await play(arrivals, capacity, lag)).overload.refused).toBe(0);
});

test("lasting overload is shed down to a short queue, and no longer once it is over", async () => {
  const during = await play(steady(1000, 30), 300);
  expect(during.refusals.at(-1)).toBe(700);
  expect(during.overload.unfinished).toBeLessThanOrEqual(600);
  const after = await play([...steady(1000, 30), 0, 0, 1000], 300);
  expect(after.refusals.at(-1)).toBe(0);
});

test("an event loop that stays behind is relieved, with still room for a gym", async () => {
  const { refusals } = await play(steady(1000, 10), 1000, 2000);
  expect(refusals.at(-1)).toBe(750);
});
