import { workoutRoutes } from "@gym/contract/habits/workout";
import fc from "fast-check";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import {
  isWaiting,
  withAdded,
  withRetried,
} from "@gym/frontend/src/store/logQueue/changes";
import { LogSender } from "@gym/frontend/src/store/logQueue/sender";
import { useTestServer } from "#test/server";

const { client } = await useTestServer();

const ROUTES = {
  create: workoutRoutes.create,
  correct: workoutRoutes.correct,
  delete: workoutRoutes.remove,
};
const OFFLINE = { kind: "offline", code: "offline", message: "" };
const FAULT = {
  kind: "fault",
  code: "server_fault",
  status: 500,
  message: "Broken",
};
const never = (_after: void) => new Promise(() => {});

const workout = (reps: number, id: string = randomUUID()) => ({
  id,
  date: "2030-03-01",
  programId: null,
  entries: [{ exercise: "Squat", sets: 1, reps, weightKg: 0, minutes: 2 }],
});

type Mishap =
  | "none"
  | "lostRequest"
  | "lostReply"
  | "fault"
  | "killedBeforeSending"
  | "killedBeforeReply"
  | "killedBeforeSaving";

/** The app's own queue and sender against the real server, with a disk that outlives the app. Each request meets the next mishap. */
async function makePhone(
  mishaps: Mishap[] = [],
  prepare = async (_change) => undefined as object | undefined,
) {
  const as = await client.makeMember();
  let disk = "[]";
  let app;

  function launch() {
    app?.sender.stop();
    let memory = JSON.parse(disk);
    let isAlive = true;
    const write = (changes) => {
      memory = changes;
      if (isAlive) disk = JSON.stringify(changes);
    };
    let onKilled;
    const killed = new Promise((resolve) => (onKilled = resolve));
    const kill = () => {
      isAlive = false;
      sender.stop();
      onKilled("killed");
    };
    const sender = new LogSender({
      read: () => memory,
      write,
      saved: async () => {},
      prepare,
      delivered() {},
      stalled() {},
      toFailure: (error) => error,
      async send({ action, id, log }) {
        const mishap = mishaps.shift();
        if (mishap === "lostRequest") throw OFFLINE;
        if (mishap === "fault") throw FAULT;
        if (mishap === "killedBeforeSending") return never(kill());
        const { status, body } = await client.send(ROUTES[action], {
          as,
          params: { id },
          body: action === "delete" ? undefined : log,
        });
        if (mishap === "lostReply") throw OFFLINE;
        if (mishap === "killedBeforeReply") return never(kill());
        if (mishap === "killedBeforeSaving") kill();
        if (status >= 400) throw { ...body, kind: "refused", status };
      },
    });
    app = { sender, killed, change: (edit) => write(edit(memory)) };
  }
  launch();

  const queue = () => JSON.parse(disk);
  const tryOnce = async () => {
    const { killed, sender } = app;
    if ((await Promise.race([killed, sender.flush()])) === "killed") launch();
    else await Promise.race([killed.then(launch), Promise.resolve()]);
  };
  return {
    as,
    queue,
    tryOnce,
    add: (action, log) =>
      app.change((changes) =>
        withAdded(changes, {
          key: randomUUID(),
          kind: "workout",
          action,
          id: log.id,
          log,
          faults: 0,
        }),
      ),
    retry: ({ key }) => app.change((changes) => withRetried(changes, key)),
    /** What the server holds once nothing is waiting, in the order of arrival. */
    async settle() {
      while (queue().some(isWaiting)) await tryOnce();
      return (await client.call(workoutRoutes.list, { as })).items.reverse();
    },
  };
}

test("whatever is dropped and whenever the app is killed, each log is stored exactly once, in order", async () => {
  const mishap = fc.constantFrom<Mishap>(
    "none",
    "lostRequest",
    "lostReply",
    "killedBeforeSending",
    "killedBeforeReply",
    "killedBeforeSaving",
  );
  const step = fc.record({
    action: fc.constantFrom("create", "create", "correct", "delete", "send"),
    target: fc.nat(),
    reps: fc.integer({ min: 1, max: 200 }),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 5, maxLength: 15 }),
      fc.array(mishap, { minLength: 5, maxLength: 20 }),
      async (steps, mishaps) => {
        const phone = await makePhone([...mishaps]);
        const expected = new Map();
        for (const { action, target, reps } of steps) {
          if (action === "send") await phone.tryOnce();
          if (action === "send" || (action !== "create" && expected.size === 0))
            continue;
          const log = workout(
            reps,
            action === "create"
              ? undefined
              : [...expected.keys()][target % expected.size],
          );
          phone.add(action, log);
          if (action === "delete") expected.delete(log.id);
          else expected.set(log.id, log);
        }
        expect(await phone.settle()).toEqual([...expected.values()]);
        expect(phone.queue()).toEqual([]);
      },
    ),
    { seed: 11, numRuns: 40 },
  );
});

test("a refused log is set aside without blocking the next, and goes through once corrected", async () => {
  const phone = await makePhone(["lostReply"]);
  const [a, invalid, b] = [workout(10), workout(0), workout(10)];
  for (const log of [a, invalid, b]) phone.add("create", log);
  expect(await phone.settle()).toEqual([a, b]);
  expect(phone.queue()).toMatchObject([
    { log: invalid, setAside: "Enter 1 or more." },
  ]);

  phone.add("correct", workout(201, invalid.id));
  expect(await phone.settle()).toEqual([a, b]);
  expect(phone.queue()).toMatchObject([{ setAside: "Enter 200 or less." }]);

  phone.add("correct", workout(8, invalid.id));
  expect(await phone.settle()).toEqual([a, b, workout(8, invalid.id)]);
  expect(phone.queue()).toEqual([]);
});

test("an edit to a log that another device has deleted is set aside with the reason", async () => {
  const phone = await makePhone([]);
  const log = workout(10);
  phone.add("create", log);
  await phone.settle();
  await client.call(workoutRoutes.remove, { as: phone.as, params: log });
  phone.add("correct", workout(12, log.id));
  expect(await phone.settle()).toEqual([]);
  expect(phone.queue()[0].setAside).toMatch("deleted on another device");
});

test("five server faults set a log aside until Retry, while being offline never does", async () => {
  const phone = await makePhone([
    ...Array(20).fill("lostRequest"),
    "none",
    ...Array(5).fill("fault"),
  ]);
  const [a, b] = [workout(1), workout(2)];
  for (const log of [a, b]) phone.add("create", log);
  expect(await phone.settle()).toEqual([a]);
  phone.retry(phone.queue()[0]);
  expect(await phone.settle()).toEqual([a, b]);
});

test("the step before sending runs once, across a kill and a correction", async () => {
  const uploaded: string[] = [];
  const phone = await makePhone(
    ["killedBeforeSending", "lostReply"],
    async ({ log }) => {
      if (log.programId) return undefined;
      uploaded.push(randomUUID());
      return { programId: uploaded[0] };
    },
  );
  const log = workout(1);
  phone.add("create", log);
  phone.add("correct", workout(2, log.id));
  expect(await phone.settle()).toEqual([
    { ...workout(2, log.id), programId: uploaded[0] },
  ]);
  expect(uploaded).toHaveLength(1);
});
