import { waitFor } from "@testing-library/react-native";
import { AppState, Linking } from "react-native";
import { permission, scheduled } from "@test/fakeNotifications";
import { openAlarmSettings, setNotifications } from "./notifications";

const note = (when) => ({ title: "Title", body: "Body", when });
const weekly = [0, 3].map((weekday) => note({ weekday, hour: 7, minute: 0 }));
const triggers = () => [...scheduled.values()].map(({ trigger }) => trigger);

test("setting a group again never doubles it, and Sunday is the system's day 1", async () => {
  await Promise.all([1, 2, 3].map(() => setNotifications("visits", weekly)));
  expect(triggers().map(({ weekday }) => weekday)).toEqual([1, 4]);
});

test("a group drops what is past or no longer listed, and leaves other groups alone", async () => {
  await setNotifications("visits", weekly);
  await setNotifications("bookings", [
    note({ at: "2001-01-01T00:00:00Z" }),
    note({ at: "2999-01-01T00:00:00Z" }),
  ]);
  expect(triggers().map(({ type }) => type)).toEqual([
    "weekly",
    "weekly",
    "date",
  ]);
  await setNotifications("bookings", []);
  expect(triggers().map(({ type }) => type)).toEqual(["weekly", "weekly"]);
});

test("nothing is scheduled without permission", async () => {
  permission.granted = false;
  await setNotifications("visits", weekly);
  expect(scheduled.size).toBe(0);
});

test("reminders are set again on returning from the alarm setting", async () => {
  jest.spyOn(Linking, "sendIntent").mockResolvedValue();
  const listening = jest
    .spyOn(AppState, "addEventListener")
    .mockReturnValue({ remove() {} });
  await setNotifications("visits", weekly);
  scheduled.clear();
  await openAlarmSettings();
  listening.mock.lastCall[1]("active");
  await waitFor(() => expect(scheduled.has("visits:1")).toBe(true));
});
