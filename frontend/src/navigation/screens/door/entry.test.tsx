import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Brightness from "expo-brightness";
import * as KeepAwake from "expo-keep-awake";
import { AppState, Platform } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { scheduled } from "@test/fakeNotifications";
import { fakeServer, refusal } from "@test/fakeServer";
import { renderScreen, signInAs } from "@test/render";
import { savedEntryCode, unsentLeave } from "@/api/entryService";
import { CurrentVisitCard } from "./CurrentVisitCard";
import { EntryQrScreen } from "./EntryQrScreen";
import { VisitsScreen } from "./VisitsScreen";
import { VisitTask } from "./VisitTask";

jest.mock("expo-brightness", () => {
  const display = { level: 0.3, followsSystem: true };
  return {
    display,
    getBrightnessAsync: async () => display.level,
    setBrightnessAsync: async (level) =>
      void Object.assign(display, { level, followsSystem: false }),
    restoreSystemBrightnessAsync: async () =>
      void Object.assign(display, { level: 0.3, followsSystem: true }),
  };
});
jest.mock("expo-keep-awake", () => {
  const holds = new Set();
  return {
    holds,
    activateKeepAwakeAsync: async (tag) => void holds.add(tag),
    deactivateKeepAwake: async (tag) => void holds.delete(tag),
  };
});

jest.mock("@/hooks/useReduceMotion", () => ({
  useReduceMotion: () => true,
}));

const MINUTE = 60_000;
// The phone's clock is three hours behind the server's throughout.
const AHEAD = 180 * MINUTE;
const now = () => Date.now() + AHEAD;
const iso = (fromNow = 0) => new Date(now() + fromNow).toISOString();

const serve = (routes) =>
  fakeServer(
    {
      "GET /config": { mode: "production", helpPhone: "0120-000-000" },
      "GET /membership": { state: "active" },
      "GET /visits/current": { visit: null, lastScan: null },
      "POST /entry-token": () => ({
        token: "ABC123",
        issuedAt: iso(),
        expiresAt: iso(MINUTE),
      }),
      "POST /entry-token/confirm": {},
      ...routes,
    },
    { now },
  );

function moveApp(state) {
  AppState.currentState = state;
  act(() => {
    for (const [, listener] of AppState.addEventListener.mock.calls)
      listener(state);
  });
}

const expectDisplay = (level, holds) =>
  waitFor(() =>
    expect([Brightness.display.level, KeepAwake.holds.size]).toEqual([
      level,
      holds,
    ]),
  );

async function wait(seconds) {
  for (let passed = 0; passed < seconds; passed++)
    await act(() => jest.advanceTimersByTimeAsync(1000));
}

const drawnCode = () => screen.UNSAFE_getByType(QRCode).props.value;

const visitSince = (ago, fields = {}) => ({
  id: "v1",
  locationName: "Near Gym",
  entryAt: iso(-ago),
  exitAt: null,
  utcOffsetMinutes: 540,
  ...fields,
});

beforeEach(async () => {
  AppState.currentState = "active";
  AppState.addEventListener.mockClear();
  await signInAs();
});

afterEach(() => jest.useRealTimers());

test("the screen is bright and awake while the code is in front, and as it was otherwise", async () => {
  serve();
  const { unmount } = renderScreen(<EntryQrScreen />);
  await screen.findByLabelText("Your entry code");
  await expectDisplay(1, 1);
  moveApp(Platform.OS === "ios" ? "inactive" : "background");
  await expectDisplay(0.3, 0);
  moveApp("active");
  await expectDisplay(1, 1);
  unmount();
  await expectDisplay(0.3, 0);
  if (Platform.OS === "android")
    expect(Brightness.display.followsSystem).toBe(true);
});

test("the countdown runs by the server's clock, and no demo door is offered in production", async () => {
  serve();
  renderScreen(<EntryQrScreen />);
  await screen.findByLabelText("Your entry code");
  expect(screen.getByText(/^(30|2\d) s$/)).toBeTruthy();
  expect(screen.queryByText("Try it at the demo door")).toBeNull();
});

test("with no connection and no code, the help number is still there", async () => {
  serve();
  const first = renderScreen(<EntryQrScreen />);
  await screen.findByText("Need help? Call 0120-000-000");
  await screen.findByLabelText("Your entry code");
  first.unmount();
  await savedEntryCode.clear();

  fakeServer({});
  renderScreen(<EntryQrScreen />);
  await screen.findByText("Connect to show your code");
  expect(screen.getByText("Need help? Call 0120-000-000")).toBeTruthy();
});

test("a refusal takes the code off the screen and off the phone", async () => {
  serve();
  renderScreen(<EntryQrScreen />);
  await screen.findByLabelText("Your entry code");
  serve({
    "POST /entry-token": refusal(403, "membership_inactive"),
    "GET /membership": { state: "suspended" },
  });
  fireEvent.press(screen.getByLabelText("Refresh the code"));
  await expectDisplay(0.3, 0);
  expect(screen.queryByLabelText("Your entry code")).toBeNull();
  expect(savedEntryCode.get()).toBeNull();
});

test("a nudge is set for 90 minutes after entry, and “I've left” takes it away", async () => {
  let visit = visitSince(10 * MINUTE);
  const entryOnPhone = Date.parse(visit.entryAt) - AHEAD;
  serve({
    "GET /visits/current": () => ({ visit, lastScan: null }),
    "POST /visits/v1/leave": () => {
      visit = null;
      return {};
    },
  });
  renderScreen(
    <>
      <VisitTask />
      <CurrentVisitCard />
    </>,
  );
  await waitFor(() => expect(scheduled.size).toBe(1));
  const [{ trigger }] = scheduled.values();
  expect(Math.round((trigger.date - entryOnPhone) / MINUTE)).toBe(90);

  fireEvent.press(screen.getByLabelText("I've left"));
  await waitFor(() =>
    expect([visit, scheduled.size, unsentLeave.get()]).toEqual([null, 0, null]),
  );
});

test("a code that fails is asked for again by itself, but a refused one is not", async () => {
  jest.useFakeTimers();
  const answers = [
    refusal(503, "unavailable"),
    refusal(503, "unavailable"),
    refusal(403, "forbidden"),
  ];
  let asked = 0;
  serve({ "POST /entry-token": () => answers[asked++] });
  renderScreen(<EntryQrScreen />);
  await wait(12);
  expect(asked).toBe(3);

  serve();
  fireEvent.press(screen.getByRole("button", { name: "Retry" }));
  await screen.findByLabelText("Your entry code");
});

test("acceptance check 2: after 31 s a new code has replaced the old one", async () => {
  jest.useFakeTimers();
  let issued = 0;
  const confirmed = [];
  serve({
    "POST /entry-token/confirm": ({ body }) => confirmed.push(body.token),
    "POST /entry-token": () => ({
      token: `CODE${++issued}`,
      issuedAt: iso(),
      expiresAt: iso(MINUTE),
    }),
  });
  renderScreen(<EntryQrScreen />);
  await wait(28);
  expect(drawnCode()).toBe("CODE1");
  await wait(3);
  expect([drawnCode(), confirmed]).toEqual(["CODE2", ["CODE2"]]);
});

test.each([
  ["the saved code", 40_000, "Offline · works for"],
  ["that a connection is needed", -1000, "Connect to show your code"],
])(
  "on a connection that hangs, it shows %s within 3 s",
  async (_, life, text) => {
    jest.useFakeTimers();
    let answer;
    serve({ "POST /entry-token": () => new Promise((end) => (answer = end)) });
    await savedEntryCode.set({
      token: "SAVED",
      issuedAt: iso(life - MINUTE),
      expiresAt: iso(life),
    });
    renderScreen(<EntryQrScreen />);
    await wait(3);
    expect(screen.getByText(text)).toBeTruthy();

    answer({ token: "LATE", issuedAt: iso(), expiresAt: iso(MINUTE) });
    await wait(1);
    expect(drawnCode()).toBe("LATE");
    expect(screen.getByText("New code in")).toBeTruthy();
  },
);

test.each(["suspended", "ended"])(
  "a member who is inside and %s is shown the way out, and then the way back in",
  async (state) => {
    serve({
      "GET /membership": { state },
      "POST /entry-token": refusal(403, "membership_inactive"),
      "GET /visits/current": { visit: visitSince(MINUTE), lastScan: null },
    });
    renderScreen(<EntryQrScreen />);
    await screen.findByText("The door opens from inside");
    fireEvent.press(screen.getByLabelText("I've left"));
    await screen.findByLabelText(/Rejoin|Update card/);
    expect(unsentLeave.get().visitId).toBe("v1");
  },
);

test("“You're in” goes once staff have closed the visit", async () => {
  jest.useFakeTimers();
  const presence = { visit: null, lastScan: null };
  serve({ "GET /visits/current": () => ({ ...presence }) });
  renderScreen(<EntryQrScreen />);
  await wait(2);
  Object.assign(presence, {
    visit: visitSince(0),
    lastScan: { at: iso(), direction: "in" },
  });
  await wait(2);
  expect(screen.getByText("You're in")).toBeTruthy();
  presence.visit = null;
  await wait(2);
  expect(screen.queryByText("You're in")).toBeNull();
  expect(screen.getByText(/^Hold this up/)).toBeTruthy();
});

test("Visits shows an “I've left” that is still unsent, a late exit scan, and one at another gym", async () => {
  const day = (time) => `2027-01-05T${time}:00+09:00`;
  const past = { entryAt: day("10:00"), exitAt: day("14:00") };
  const items = [
    visitSince(25 * MINUTE),
    visitSince(0, {
      ...past,
      id: "v2",
      closedBy: "timeout",
      lateExitAt: day("14:10"),
    }),
    visitSince(0, { ...past, id: "v3", closedBy: "elsewhere" }),
  ];
  serve({ "GET /visits": { items, nextCursor: null } });
  await unsentLeave.set({ visitId: "v1", leftAt: iso() });
  renderScreen(<VisitsScreen />);
  await screen.findByText("25 min");
  expect(
    screen.getByText(/closed after 4 hours · scanned out at (14|2):10/),
  ).toBeTruthy();
  expect(screen.getByText(/length unknown/)).toBeTruthy();
  expect(screen.queryByText(/Inside now|4 h 0 min/)).toBeNull();
});
