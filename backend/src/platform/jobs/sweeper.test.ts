import { authRoutes } from "@gym/contract/members/accounts/auth";
import { DAY, MINUTE } from "@gym/contract/platform/durations";
import { expect, onTestFinished, test, vi } from "vitest";
import { freshPhone } from "#test/accounts";
import { startTestServer } from "#test/server";
import { systemClock } from "../time/clock";
import { Sweeper } from "./sweeper";

const pauses = vi.hoisted(() => ({ skipping: false, total: 0 }));
vi.mock("node:timers/promises", async (original) => {
  const timers = await original();
  return {
    ...timers,
    setTimeout(time, ...rest) {
      if (!pauses.skipping) return timers.setTimeout(time, ...rest);
      pauses.total += time;
      return timers.setImmediate();
    },
  };
});

test("a sweep that keeps failing slows down, is logged sparingly, and recovers", async () => {
  pauses.skipping = true;
  onTestFinished(() => void (pauses.skipping = false));
  let [tries, isDone] = [0, false];
  const sweep = {
    name: "broken",
    nextDue: async () => (isDone ? null : new Date(0)),
    async run() {
      if (++tries <= 100) throw new Error("Broken");
      isDone = true;
      void sweeper.stop();
      return 1;
    },
  };
  const log = { error: vi.fn() };
  const sweeper = new Sweeper([sweep], systemClock, log);
  sweeper.start();
  await expect.poll(() => isDone).toBe(true);
  expect(log.error).toHaveBeenCalledTimes(7);
  expect(pauses.total).toBeGreaterThan(20 * MINUTE);
  expect(sweeper.health.get("broken").failures).toBe(0);
});

test("ended sign-ins, codes and counts of tries are deleted, and a live sign-in stays", async () => {
  const { client, db, stop } = await startTestServer();
  onTestFinished(stop);
  const [leaving, staying] = await client.makeMembers(2);
  await client.call(authRoutes.logOut, { body: leaving });
  await client.call(authRoutes.sendPhoneCode, {
    body: { phone: freshPhone() },
  });
  // The admin is signed in too.
  const counts = () =>
    Promise.all(
      ["signIn", "refreshToken", "oneTimeCode", "tryCounter"].map(
        async (table) =>
          (await db.selectFrom(table).selectAll().execute()).length,
      ),
    );
  expect(await counts()).toEqual([
    3,
    3,
    1,
    expect.toSatisfy((count) => count > 0),
  ]);
  await client.moveClock(new Date(Number(await client.now()) + 2 * DAY));
  expect(await counts()).toEqual([2, 2, 0, 0]);
  await client.refresh(staying);
});
