import { DAY } from "@gym/contract/platform/durations";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";
import { press } from "@test/controls";
import { health, healthConnect } from "@test/fakeHealth";
import { fakeServer } from "@test/fakeServer";
import { renderScreen, signInAs } from "@test/render";
import { clockOffset } from "@/api/serverClock";
import { bluetooth } from "@/device/bluetooth";
import { logQueue } from "@/store/logQueue/queue";
import { addDays, dayOf } from "@/utils/dates";
import { BodyPanel } from "./BodyPanel";
import { ScaleScreen } from "./DeviceScreen";
import { importSteps, StepImport } from "./stepImport";
import { trendOf } from "./trend";

const daysAgo = (days) => addDays(dayOf(Date.now()), -days);
const queued = () => logQueue.get().map(({ log }) => log);
async function openBody() {
  const none = { items: [], nextCursor: null };
  fakeServer({ "GET /steps": none, "GET /body-metrics": none });
  await signInAs();
  renderScreen(
    <>
      <StepImport />
      <BodyPanel />
    </>,
  );
}

test("acceptance check 7: with step access denied, the Enable card leads to Settings and steps can be typed", async () => {
  Object.assign(health, { isAvailable: true, totals: { [daysAgo(0)]: 5300 } });
  await openBody();
  await press("Continue");
  expect(await screen.findByText("Enable in Settings")).toBeOnTheScreen();
  await press("Open Settings");
  expect(
    Platform.OS === "ios"
      ? Linking.openSettings
      : healthConnect.openHealthConnectSettings,
  ).toHaveBeenCalled();

  await press("Enter steps");
  fireEvent.changeText(screen.getByLabelText("Steps"), "４２００");
  await press("Save");
  expect(await screen.findByText("4,200 steps")).toBeOnTheScreen();
  expect(queued()).toMatchObject([{ steps: 4200, source: "manual" }]);

  await press(/^4,200 steps/);
  await press("Delete these steps");
  expect(screen.queryByText("4,200 steps")).toBeNull();
  expect(logQueue.get().at(-1).action).toBe("delete");
});

test("once allowed, the store's own totals for today and the last 30 days are queued, and later only changes", async () => {
  Object.assign(health, {
    isAvailable: true,
    willGrant: true,
    totals: {
      [daysAgo(31)]: 900,
      [daysAgo(30)]: 7000,
      [daysAgo(2)]: 0,
      [daysAgo(0)]: 5300,
    },
  });
  await openBody();
  await press("Continue");
  expect(await screen.findByText("5,300")).toBeOnTheScreen();
  expect(screen.queryByText("Enable in Settings")).toBeNull();
  expect(queued()).toMatchObject([
    { date: daysAgo(30), steps: 7000, source: "health_store" },
    { date: daysAgo(0), steps: 5300, source: "health_store" },
  ]);

  await act(() => logQueue.set([]));
  health.totals[daysAgo(0)] = 6000;
  await act(importSteps);
  expect(queued()).toMatchObject([{ steps: 6000 }]);
});

test("a phone with no health store says so; a weight is read in any notation, and refused when garbled or repeated", async () => {
  await openBody();
  expect(
    await screen.findByText("No health store on this device"),
  ).toBeOnTheScreen();
  const save = (typed) => {
    fireEvent.changeText(screen.getByLabelText("Weight"), typed);
    return press("Save");
  };
  await press("Add weight");
  for (const typed of ["6,8,4", ""]) {
    await save(typed);
    expect(screen.getByText("Enter a number.")).toBeOnTheScreen();
  }
  await save("６８．４");
  await press("Add weight");
  await save("68,4");
  expect(screen.getByText(/less than a minute ago/)).toBeOnTheScreen();
  expect(queued()).toMatchObject([{ weightKg: 68.4, date: daysAgo(0) }]);
});

test("a reading opens as it was saved, and its chart is still there offline the next day", async () => {
  const reading = {
    id: "a",
    date: daysAgo(1),
    takenAt: new Date().toISOString(),
    weightKg: 68,
    bodyFatPct: null,
    source: "manual",
  };
  fakeServer({ "GET /body-metrics": { items: [reading], nextCursor: null } });
  await signInAs();
  renderScreen(<BodyPanel />);
  await press(/^68 kg/);
  fireEvent.changeText(screen.getByLabelText("Weight"), "99");
  await press(/^68 kg/);
  expect(screen.getByLabelText("Weight")).toHaveDisplayValue("68");

  screen.unmount();
  const requests = fakeServer({});
  clockOffset.set(DAY);
  renderScreen(<BodyPanel />);
  await waitFor(() =>
    expect(requests.map(({ query }) => query?.to)).toContain(daysAgo(-1)),
  );
  expect(await screen.findByLabelText(/^Weight chart/)).toBeOnTheScreen();
});

test("a chart that could not be loaded does not claim that nothing was recorded", async () => {
  fakeServer({});
  await signInAs();
  renderScreen(<BodyPanel />);
  expect(
    await screen.findByRole("button", { name: "Retry" }),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/Nothing recorded/)).toBeNull();
});

test("pairing a scale logs its weighing", async () => {
  jest.spyOn(bluetooth, "prepare").mockResolvedValue("ready");
  jest
    .spyOn(bluetooth, "scan")
    .mockImplementation(async (_services, onFound) =>
      onFound({ id: "a", name: "Scale A" }),
    );
  jest
    .spyOn(bluetooth, "listen")
    .mockImplementation(async (_id, [weight, fat], onPacket) => {
      onPacket(weight, Uint8Array.of(0, 0x84, 0x35));
      onPacket(fat, Uint8Array.of(0, 0, 0xdf, 0));
    });
  await signInAs();
  renderScreen(<ScaleScreen />);
  await press("Search for devices");
  await press("Scale A");
  await waitFor(() => screen.getByText("Saved: 68.5 kg · 22.3 %"));
  expect(queued()).toMatchObject([
    { weightKg: 68.5, bodyFatPct: 22.3, source: "scale" },
  ]);
});

test("a day charts its latest value, and a month the mean of its days", () => {
  const values = [
    { date: "2030-03-31", value: null },
    { date: "2030-03-31", value: 68 },
    { date: "2030-03-31", value: 99 },
    { date: "2030-03-25", value: 70 },
    { date: "2029-04-01", value: 75 },
  ];
  const charted = (span) =>
    trendOf(values, span, "2030-03-31").map(({ value }) => value);
  expect(charted("week")).toEqual([70, ...Array(5).fill(null), 68]);
  expect(charted("month")).toHaveLength(30);
  expect(charted("year")).toEqual([75, ...Array(10).fill(null), 69]);
});
