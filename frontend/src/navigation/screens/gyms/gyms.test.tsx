import { HOUR, MINUTE } from "@gym/contract/platform/durations";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { permission, scheduled } from "@test/fakeNotifications";
import { renderScreen } from "@test/render";
import { cornersOf, framing, toPoint, toPosition } from "@/device/map/camera";
import { formatsFor } from "@/i18n/formats";
import { translate } from "@/i18n/translate";
import { observable } from "@/utils/observable";
import { chartColumns, isClosedOn, levelRuns } from "./detail/chartColumns";
import { CrowdChart } from "./detail/CrowdChart";
import { QuietestHours } from "./detail/QuietestHours";
import { dayHoursText, distanceText, openStateText } from "./gymWording";
import { GymClusters } from "./map/clusters";

const words = { t: translate, format: formatsFor("en") };
const tokyo = (time) => Date.parse(`2030-${time}+09:00`);
const MONDAY_EVENING = tokyo("01-07T20:30");

test.each([
  [true, null, "Open 24 hours"],
  [true, "01-07T22:00", "Closes 22:00"],
  [true, "01-08T00:00", "Closes 24:00"],
  [true, "01-12T00:00", "Open now"],
  [true, "01-07T20:00", null],
  [false, "01-07T21:00", "Opens 21:00"],
  [false, "01-08T10:00", "Opens Tue 10:00"],
  [false, "01-14T10:00", "Opens Jan 14 10:00"],
  [false, null, "Closed"],
])(
  "open: %s, changing at %s, reads %s on the gym's clock",
  (openNow, change, text) => {
    const nextChange = change && {
      at: new Date(tokyo(change)).toISOString(),
      utcOffsetMinutes: 540,
    };
    expect(openStateText({ openNow, nextChange }, MONDAY_EVENING, words)).toBe(
      text,
    );
  },
);

test("distances and hours are worded as people say them", () => {
  expect(
    [0, 0.44, 0.96, 1.26, 1234.4].map((km) => distanceText(km, words)),
  ).toEqual(["100 m", "400 m", "1 km", "1.3 km", "1,234 km"]);
  const spans = [
    { open: "09:00", close: "12:00" },
    { open: "18:00", close: "02:00" },
  ];
  expect(dayHoursText(spans, words)).toBe("09:00–12:00\n18:00–02:00 next day");
});

test("the chart prefers counts, then the forecast, and drops a forecast that time has overtaken", () => {
  const hour = (number, level) => ({
    level,
    fill: 1,
    hour: number,
    date: "2030-01-07",
    startAt: new Date(tokyo(`01-07T${number}:00`)).toISOString(),
  });
  const outlook = {
    usual: {
      mon: Array.from({ length: 24 }, (_, at) =>
        at >= 17 && at < 23 ? { level: "low", fill: 1 } : null,
      ),
    },
    soFar: [hour(17, "medium"), hour(18, "medium")],
    forecast: [hour(19, "high"), hour(20, "high"), hour(21, "high")],
  };
  expect(
    levelRuns(chartColumns(outlook, "2030-01-07", MONDAY_EVENING)),
  ).toEqual([
    { from: 17, to: 19, level: "medium" },
    { from: 19, to: 20, level: "low" },
    { from: 20, to: 22, level: "high" },
    { from: 22, to: 23, level: "low" },
  ]);
});

test.each([
  [{ usual: { level: "low", fill: 1 } }, {}, "Quiet all day"],
  [
    { usual: { level: "low", fill: 1 } },
    { liveLevel: "high" },
    "Busier than usual right now",
  ],
  [
    { usual: { level: "high", fill: 18 } },
    { liveLevel: "high" },
    "Busiest 9:00–10:00",
  ],
  [{}, {}, "Not counted yet"],
])("a chart of %j with %j says %s", async (column, props, summary) => {
  await renderScreen(
    <CrowdChart columns={[{ hour: 9, ...column }]} {...props} />,
  );
  expect(screen.getByText(summary)).toBeTruthy();
});

test("a weekly closing day is known to be closed, like a closed date", () => {
  const gym = {
    closedDates: ["2030-01-09"],
    openHours: { mon: "24h", tue: "closed" },
  };
  expect(
    ["07", "08", "09"].map((day) => isClosedOn(gym, `2030-01-${day}`)),
  ).toEqual([false, true, true]);
});

test("the map frames 2,000 gyms and shows them all in a few markers", () => {
  const size = { width: 350, height: 450 };
  const pins = Array.from({ length: 2000 }, (_, n) => ({
    id: String(n),
    lat: 31 + ((n * 0.7549) % 1) * 12,
    lng: 130 + ((n * 0.5698) % 1) * 12,
  }));
  const camera = framing(pins, size, 40);
  const { gyms, clusters } = new GymClusters(pins).inView(camera, size);

  expect(clusters.reduce((sum, { count }) => sum + count, gyms.length)).toBe(
    2000,
  );
  expect(gyms.length + clusters.length).toBeLessThan(40);
  expect(toPosition(toPoint(pins[7])).lat).toBeCloseTo(pins[7].lat, 8);
  expect(
    cornersOf(framing([pins[0]], size, 40), size).every(({ x }) =>
      Number.isFinite(x),
    ),
  ).toBe(true);
});

describe("a reminder of a quiet hour", () => {
  async function show() {
    const now = Date.now();
    const hours = [10 * MINUTE, 3 * HOUR].map((wait) => ({
      startAt: new Date(now + wait).toISOString(),
      utcOffsetMinutes: 540,
      date: "2030-01-07",
      level: "low",
    }));
    const gym = { id: "gym-a", name: "Gym A", utcOffsetMinutes: 540 };
    const outlook = observable({ forecast: hours, quietest: hours });
    const Hours = () => (
      <QuietestHours {...{ gym, now }} outlook={outlook.useValue()} />
    );
    await renderScreen(<Hours />);
    const bells = await screen.findAllByRole("button", { name: /^Remind me/ });
    const minutesAhead = () =>
      [...scheduled.values()].map(({ trigger }) =>
        Math.round((trigger.date - now) / MINUTE),
      );
    return { bells, minutesAhead, hours, outlook };
  }

  test("rings half an hour before, or on the hour when that is past, and can be moved and cancelled", async () => {
    const { bells, minutesAhead } = await show();
    await act(async () => fireEvent.press(bells[1]));
    expect(minutesAhead()).toEqual([150]);
    expect([...scheduled.values()][0].content.data).toEqual({
      link: "/gyms/gym-a",
    });

    await act(async () => fireEvent.press(bells[0]));
    expect(minutesAhead()).toEqual([10]);
    await act(async () => fireEvent.press(bells[0]));
    expect(minutesAhead()).toEqual([]);
  });

  test("keeps its bell when other hours turn quieter, and goes when the gym will be closed", async () => {
    const { bells, minutesAhead, hours, outlook } = await show();
    const bellCount = () =>
      screen.queryAllByRole("button", { name: /^Remind me/ }).length;
    await act(async () => fireEvent.press(bells[1]));
    await act(async () => outlook.set({ forecast: hours, quietest: [] }));
    expect([bellCount(), minutesAhead()]).toEqual([1, [150]]);

    await act(async () => outlook.set({ forecast: [hours[0]], quietest: [] }));
    expect([bellCount(), minutesAhead()]).toEqual([0, []]);
  });

  test("says so when notifications are off", async () => {
    Object.assign(permission, { granted: false, canAskAgain: false });
    const { bells, minutesAhead } = await show();
    fireEvent.press(bells[0]);
    expect(await screen.findByText(/Notifications are off/)).toBeTruthy();
    expect(minutesAhead()).toEqual([]);
  });
});
