import { act, cleanup, screen } from "@testing-library/react-native";
import { fetch } from "expo/fetch";
import { AppState } from "react-native";
import { fakeServer } from "@test/fakeServer";
import { renderScreen } from "@test/render";
import { readings } from "@/api/live";
import { LiveCrowd } from "@/components";
import { useLiveCrowding } from "./useLiveCrowding";

jest.mock("expo/fetch", () => ({ fetch: jest.fn() }));

const MINUTE = 60_000;
// The phone's clock is a day behind the server's throughout.
const now = () => Date.now() + 24 * 60 * MINUTE;
const crowd = (locationId, count) => ({
  locationId,
  count,
  capacity: 40,
  level: "low",
  updatedAt: new Date(now()).toISOString(),
});

function Gym({ id }) {
  return <LiveCrowd occupancy={useLiveCrowding([id])(id)} />;
}

/** Each connection that the app has made; `send` delivers an event in two pieces. */
let connections;
const open = () => connections.filter(({ signal }) => !signal.aborted);
const pass = (time) => act(() => jest.advanceTimersByTimeAsync(time));

async function acceptStream(url, { signal }) {
  const chunks = [];
  let wake = () => {};
  signal.addEventListener("abort", () => wake());
  async function read() {
    if (chunks.length === 0) await new Promise((resume) => (wake = resume));
    return { done: signal.aborted, value: chunks.shift() };
  }
  async function send(...items) {
    const bytes = Buffer.from(
      `data: ${JSON.stringify({ now: now(), items })}\n\n`,
    );
    chunks.push(bytes.subarray(0, 20), bytes.subarray(20));
    wake();
    await pass(0);
  }
  connections.push({ url, signal, send });
  return { ok: true, body: { getReader: () => ({ read }) } };
}

beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = "active";
  AppState.addEventListener.mockClear();
  connections = [];
  readings.set({});
  fetch.mockReset().mockImplementation(acceptStream);
  fakeServer({});
});

afterEach(async () => {
  cleanup();
  await pass(1000);
  jest.useRealTimers();
});

function moveApp(state) {
  AppState.currentState = state;
  for (const [, listener] of AppState.addEventListener.mock.calls)
    listener(state);
}

test("the gyms on screen share one connection, which is closed in the background", async () => {
  renderScreen(
    <>
      <Gym id="a" />
      <Gym id="b" />
    </>,
  );
  await pass(500);
  expect(open().map(({ url }) => url)).toEqual(["/live?ids=b,a"]);
  await open()[0].send(crowd("a", 12), crowd("b", null));
  expect(screen.getByText("About 12 people")).toBeTruthy();
  expect(screen.getByText("3 or fewer")).toBeTruthy();
  expect(screen.getAllByText(/^Live/)).toHaveLength(2);

  act(() => moveApp("background"));
  expect(open()).toEqual([]);
  act(() => moveApp("active"));
  await pass(500);
  expect(open()).toHaveLength(1);
});

test("where streams fail it polls, ever less often, and goes back to streaming", async () => {
  fetch.mockRejectedValue(new Error("No streams here"));
  const polls = fakeServer(
    { "GET /occupancy": () => ({ items: [crowd("a", 7)] }) },
    { now },
  );
  renderScreen(<Gym id="a" />);
  await pass(MINUTE);
  expect(screen.getByText("About 7 people")).toBeTruthy();
  expect(screen.queryByText(/^Live/)).toBeNull();
  expect(polls.length).toBeGreaterThanOrEqual(7);
  expect(polls.length).toBeLessThanOrEqual(10);

  fetch.mockImplementation(acceptStream);
  while (open().length === 0) await pass(1000);
  await open()[0].send(crowd("a", 8));
  expect(screen.getByText("About 8 people")).toBeTruthy();
});

test("when the link goes quiet, the reading shows its age and then turns unavailable", async () => {
  renderScreen(<Gym id="a" />);
  await pass(500);
  await open()[0].send(crowd("a", 12));
  await pass(9.5 * MINUTE);
  expect(connections[0].signal.aborted).toBe(true);
  expect(screen.getByText("Updated 9 min ago")).toBeTruthy();
  await pass(MINUTE);
  expect(screen.getByText("Unavailable")).toBeTruthy();
  expect(screen.queryByText("About 12 people")).toBeNull();
});
