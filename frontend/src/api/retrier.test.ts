import { AppState } from "react-native";
import { fakeServer } from "@test/fakeServer";
import { watchConnection } from "./connection";
import { online } from "./httpClient";
import { retrier, sendUntilAnswered } from "./retrier";

jest.mock("@/device/crashReports");

const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
const returnToApp = () =>
  AppState.addEventListener.mock.calls.at(-1)[1]("active");

/** Starts a job that always fails, and notes the second of each attempt. */
function failingJob(urgency) {
  const start = Date.now();
  const seconds = [];
  const job = retrier(urgency, async ({ later }) => {
    seconds.push((Date.now() - start) / 1000);
    await null;
    later();
  });
  job.now();
  return { job, seconds };
}

let random;
beforeEach(() => {
  jest.useFakeTimers();
  random = jest.spyOn(Math, "random").mockReturnValue(0);
  online.set(true);
});
afterEach(() => {
  random.mockRestore();
  jest.useRealTimers();
});

test.each([
  ["blocking", 0, [0, 1, 3, 5, 7, 9, 11, 13]],
  ["visible", 0, [0, 1, 3, 7, 15, 31, 51, 71]],
  ["background", 0, [0, 1, 3, 7, 15, 31, 63, 123]],
  ["visible", 1, [0, 0.5, 1.5, 3.5, 7.5, 15.5, 25.5, 35.5]],
])(
  "%s waits double up to a limit (chance %d)",
  async (urgency, chance, expected) => {
    random.mockReturnValue(chance);
    const { job, seconds } = failingJob(urgency);
    await pass(expected.at(-1));
    job.stop();
    expect(seconds).toEqual(expected);
  },
);

test("reconnecting or returning to the app ends a wait, and losing the connection does not", async () => {
  const { job, seconds } = failingJob("background");
  await pass(8);
  online.set(false);
  await pass(1);
  online.set(true);
  await pass(1);
  returnToApp();
  await pass(10);
  job.stop();
  expect(seconds).toEqual([0, 1, 3, 7, 9, 10]);
});

test("a job that is stopped during an attempt never runs again", async () => {
  const { job, seconds } = failingJob("blocking");
  job.stop();
  await pass(60);
  online.set(false);
  online.set(true);
  expect(seconds).toEqual([0]);
});

test.each([
  ["taken", {}],
  ["refused", { error: { kind: "refused", code: "not_found" } }],
])("a write is repeated through failures until it is %s", async (_, answer) => {
  const send = jest.fn().mockResolvedValue(answer);
  for (const kind of ["offline", "timeout", "fault"])
    send.mockResolvedValueOnce({ error: { kind, code: kind } });
  sendUntilAnswered("visible", send);
  await pass(600);
  expect(send).toHaveBeenCalledTimes(4);
});

test("while offline the server is probed, until it answers", async () => {
  const unanswered = fakeServer({});
  const stop = watchConnection();
  online.set(false);
  await pass(10);
  expect(unanswered).toHaveLength(3);

  const answered = fakeServer({ "GET /health": {} });
  await pass(600);
  stop();
  expect(online.get()).toBe(true);
  expect(answered).toHaveLength(1);
});
