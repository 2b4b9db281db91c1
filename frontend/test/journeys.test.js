import NetInfo from "@react-native-community/netinfo";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { mealLog } from "../src/api/mealService";
import { photoFiles } from "../src/device/photos/files";
import { logQueue } from "../src/store/logQueue/queue";
import { launchApp, openLink } from "./app";
import { PATIENTLY, press } from "./controls";
import { fakeServer, refusal } from "./fakeServer";
import { MEMBER_ID, signInAs } from "./render";

jest.mock("../src/hooks/useReduceMotion", () => ({
  useReduceMotion: () => true,
}));
jest.mock("../src/device/photos/pickPhoto", () => ({
  pickPhoto: async () => ({ outcome: "picked", name: "lunch" }),
}));
jest.mock("../src/device/photos/files", () => ({
  photoFiles: {
    remove: jest.fn(),
    uriOf: async () => null,
    partOf: async () => "bytes",
  },
}));

const MEMBER = {
  id: MEMBER_ID,
  name: "Member A",
  email: "a@gym.example",
  hasPassword: true,
  dailyKcalTarget: 2000,
};
const NOTHING = { items: [], nextCursor: null };

const type = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

beforeEach(() => {
  photoFiles.remove.mockClear();
  return signInAs();
});

test("acceptance check 8: a photo that cannot be read opens an empty editor, and typed items reach the day's totals", async () => {
  fakeServer({
    "GET /me": MEMBER,
    "GET /meals": NOTHING,
    "POST /media": { photoRef: "a" },
    "POST /meals/recognize": refusal(422, "not_recognized"),
  });
  await launchApp();
  await openLink("/log?panel=meals");
  await press("Take a photo");
  await screen.findByText("We couldn't read this photo", {}, PATIENTLY);
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("");
  type("Name", "Home lunch");
  type("Grams", "400");
  type("Calories", "900");
  await press("Save meal");
  expect(await screen.findByLabelText("1,100 kcal left")).toBeOnTheScreen();
});

test("acceptance check 11: a workout logged offline reaches the server on reconnecting", async () => {
  fakeServer({});
  await launchApp();
  await openLink("/train");
  await press("Log a workout");
  await press("Add an exercise");
  fireEvent.changeText(screen.getByRole("searchbox"), "Skipping");
  await press(/Skipping/);
  await press("Save workout");
  await screen.findByText("1 log is waiting to be sent");

  const requests = fakeServer({ "GET /health": {}, "POST /workouts": {} });
  const [onNetworkChange] = NetInfo.addEventListener.mock.calls.at(-1);
  await act(async () => onNetworkChange({ isConnected: true }));
  await waitFor(() => expect(logQueue.get()).toEqual([]), PATIENTLY);
  expect(
    requests.filter(({ route }) => route === "POST /workouts"),
  ).toMatchObject([{ body: { entries: [{ exercise: "Skipping" }] } }]);
});

test("deleting the account removes unsent meals and their photos from the phone", async () => {
  fakeServer({
    "GET /me": MEMBER,
    "GET /me/deletion": { paidDaysGivenUp: 0 },
    "DELETE /me": "",
  });
  await launchApp();
  await act(() =>
    mealLog.create({
      id: "a",
      date: "2030-03-01",
      items: [],
      localPhoto: "lunch",
    }),
  );
  await openLink("/account/delete");
  fireEvent.changeText(
    await screen.findByLabelText(/^(Current p|P)assword$/),
    "a password for tests",
  );
  await press(/^Delete/);
  await waitFor(() => expect(photoFiles.remove).toHaveBeenCalledWith("lunch"));
  expect(logQueue.get(MEMBER_ID)).toEqual([]);
});
