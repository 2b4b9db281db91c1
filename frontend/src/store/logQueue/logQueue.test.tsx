import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as SecureStore from "expo-secure-store";
import { fakeServer, refusal } from "@test/fakeServer";
import storedQueue from "@test/fixtures/logQueueV1.json";
import { closeApp, MEMBER_ID, renderScreen, signInAs } from "@test/render";
import { credentials } from "@/api/credentials";
import { workoutLog } from "@/api/workoutService";
import { UnsentLogsScreen } from "@/navigation/screens/habits/logs/UnsentLogsScreen";
import { restoreState } from "../launch";
import { store } from "../store";
import { mergeChanges } from "./changes";
import { logQueue, queueIsOnDisk } from "./queue";
import { keepSending } from "./sending";

jest.mock("expo-crypto", () => require("node:crypto"));
jest.mock("@/device/crashReports");

const OTHER_MEMBER = "00000000-0000-4000-8000-00000000000b";
const workout = (id, date = "2027-01-05") => ({
  id,
  date,
  programId: null,
  entries: [],
});
const settled = () => new Promise((resolve) => setTimeout(resolve));
const sent = (requests) =>
  requests.map(({ route, body }) => `${route} ${body?.id ?? ""}`.trim());

let stop;
let random;
beforeEach(() => signInAs());
afterEach(() => {
  stop?.();
  random?.mockRestore();
  jest.useRealTimers();
});

async function launchWithStoredQueue() {
  await AsyncStorage.multiSet(
    Object.entries(storedQueue).map(([key, value]) => [
      key,
      JSON.stringify(value),
    ]),
  );
  await restoreState();
}

test("a queue stored by version 1 is opened and sent", async () => {
  const [[created, refused, corrected, deleted]] = Object.values(storedQueue);
  const requests = fakeServer({
    "POST /workouts": {},
    [`PUT /workouts/${corrected.id}`]: {},
    [`DELETE /workouts/${deleted.id}`]: "",
  });
  await launchWithStoredQueue();
  stop = keepSending(MEMBER_ID);
  await waitFor(() => expect(logQueue.get()).toEqual([refused]));
  expect(requests.map(({ body }) => body)).toEqual([
    created.log,
    corrected.log,
    undefined,
  ]);
});

test("a log that is set aside is discarded only after a question", async () => {
  await launchWithStoredQueue();
  renderScreen(<UnsentLogsScreen />);
  expect(screen.getByText("Enter 1 or more.")).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("button", { name: "Discard" }));
  expect(logQueue.get()).toHaveLength(4);
  await act(async () =>
    fireEvent.press(screen.getAllByRole("button", { name: "Discard" }).at(-1)),
  );
  expect(logQueue.get().map(({ setAside }) => setAside)).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
});

test("when secure storage throws at launch, the queue waits for its own member", async () => {
  await workoutLog.create(workout("a"));
  await workoutLog.create(workout("b"));
  closeApp();
  credentials.set(null);
  SecureStore.getItemAsync.mockRejectedValueOnce(
    new Error("The keychain is locked"),
  );
  await restoreState();
  expect(store.getState().session.memberId).toBeNull();

  const requests = fakeServer({ "POST /workouts": {} });
  await signInAs(OTHER_MEMBER);
  const stops = [keepSending(OTHER_MEMBER), keepSending(MEMBER_ID)];
  await settled();
  stops.forEach((stopOne) => stopOne());
  expect(requests).toEqual([]);

  await signInAs(MEMBER_ID);
  stop = keepSending(MEMBER_ID);
  await waitFor(() => expect(logQueue.get()).toEqual([]));
  expect(sent(requests)).toEqual(["POST /workouts a", "POST /workouts b"]);
});

test("a log is on disk before it is sent, and is still sent if the disk is full", async () => {
  const requests = fakeServer({ "POST /workouts": {} });
  stop = keepSending(MEMBER_ID);
  await settled();
  let refuseWrite;
  AsyncStorage.setItem.mockReturnValueOnce(
    new Promise((_resolve, reject) => (refuseWrite = reject)),
  );
  const saving = workoutLog.create(workout("a"));
  await settled();
  expect(requests).toEqual([]);

  refuseWrite(new Error("The disk is full"));
  await saving;
  expect(queueIsOnDisk.get()).toBe(false);
  await waitFor(() => expect(sent(requests)).toEqual(["POST /workouts a"]));
});

test("while the server is down, tries come ever more slowly and never run out", async () => {
  await workoutLog.create(workout("a"));
  jest.useFakeTimers();
  // No wait is cut short at random.
  random = jest.spyOn(Math, "random").mockReturnValue(0);
  const start = Date.now();
  const seconds = [];
  fakeServer({
    "POST /workouts": () =>
      seconds.push((Date.now() - start) / 1000) < 9
        ? refusal(503, "unavailable")
        : {},
  });
  stop = keepSending(MEMBER_ID);
  await jest.advanceTimersByTimeAsync(600_000);
  expect(seconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
  expect(logQueue.get()).toEqual([]);
});

test("changes are laid over a list once each, inside its range", () => {
  const change = (action, log, sync = "waiting") => ({
    action,
    id: log.id,
    log,
    sync,
  });
  const listed = ["arrived", "moved", "deleted", "undeletable"].map((id) =>
    workout(id),
  );
  const merged = mergeChanges(
    listed,
    [
      change("create", workout("arrived")),
      change("create", workout("earlier", "2027-01-02")),
      change("create", workout("new")),
      change("correct", workout("moved", "2026-12-31")),
      change("delete", workout("deleted")),
      change("delete", workout("undeletable"), "setAside"),
    ],
    { from: "2027-01-01" },
  );
  expect(merged.map(({ id }) => id)).toEqual([
    "new",
    "arrived",
    "undeletable",
    "earlier",
  ]);
});
