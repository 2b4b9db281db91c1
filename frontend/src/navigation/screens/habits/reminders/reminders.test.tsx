import { changedReminders } from "@gym/contract/habits/reminders";
import { act, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { permission, scheduled } from "@test/fakeNotifications";
import { press } from "@test/controls";
import { fakeServer, OFFLINE } from "@test/fakeServer";
import { closeApp, renderScreen, signInAs } from "@test/render";
import { RemindersScreen } from "./RemindersScreen";
import { VisitReminders } from "./VisitReminders";

const SUNDAY_AND_WEDNESDAY = {
  weekdays: [0, 3],
  time: "07:00",
  bookingReminder: true,
};
const triggers = () => [...scheduled.values()].map(({ trigger }) => trigger);
const weekly = (...weekdays) =>
  weekdays.map((weekday) => ({ type: "weekly", weekday, hour: 7, minute: 0 }));

async function launch(routes = {}) {
  const stored = { settings: SUNDAY_AND_WEDNESDAY };
  fakeServer({
    "GET /membership": { state: "active" },
    "GET /reminders": SUNDAY_AND_WEDNESDAY,
    "PATCH /reminders": ({ body }) =>
      (stored.settings = changedReminders(stored.settings, body)),
    ...routes,
  });
  await signInAs();
  renderScreen(
    <>
      <VisitReminders />
      <RemindersScreen />
    </>,
  );
  await screen.findByRole("button", { name: "Sunday" });
  await act(() => new Promise((resolve) => setTimeout(resolve)));
  return stored;
}

test("a change keeps, and then shows, what another device changed meanwhile", async () => {
  const stored = await launch();
  stored.settings = { ...stored.settings, weekdays: [0, 3, 5] };
  await press("Monday");
  await screen.findByRole("button", { name: "Friday", selected: true });
  expect(stored.settings.weekdays).toEqual([0, 1, 3, 5]);
});

test("three launches leave two weekly triggers, and a saved change replaces them", async () => {
  for (let count = 0; count < 3; count++) {
    closeApp();
    await launch();
    await waitFor(() => expect(triggers()).toMatchObject(weekly(1, 4)));
  }
  await press("Sunday");
  await press("Saturday");
  await waitFor(() => expect(triggers()).toMatchObject(weekly(4, 7)));
});

test("a denied permission shows a hint that leads to Settings", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  Object.assign(permission, { granted: false, canAskAgain: false });
  await launch();
  expect(await screen.findByText(/Notifications are off/)).toBeOnTheScreen();
  await press("Open Settings");
  expect(openSettings).toHaveBeenCalled();
  expect(triggers()).toEqual([]);
});

test("granting the permission schedules what was already saved", async () => {
  permission.granted = false;
  await launch();
  await screen.findByRole("button", { name: "Continue" });
  permission.granted = true;
  await press("Continue");
  await waitFor(() => expect(triggers()).toMatchObject(weekly(1, 4)));
});

test("a save that fails keeps the choice and offers Retry", async () => {
  await launch({ "PATCH /reminders": OFFLINE });
  await press("Monday");
  expect(
    await screen.findByRole("button", { name: "Retry" }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole("button", { name: "Monday", selected: true }),
  ).toBeOnTheScreen();
});

test("someone whose membership has ended is no longer reminded", async () => {
  await launch();
  await waitFor(() => expect(triggers()).toHaveLength(2));
  closeApp();
  await launch({ "GET /membership": { state: "ended" } });
  await waitFor(() => expect(triggers()).toEqual([]));
});
