import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import {
  createEventInCalendarAsync,
  requestCalendarPermissionsAsync,
} from "expo-calendar/legacy";
import { Platform } from "react-native";
import { scheduled } from "@test/fakeNotifications";
import { fakeServer } from "@test/fakeServer";
import { renderScreen, signInAs } from "@test/render";
import { refreshShownData } from "@/api/connection";
import { BookingReminders } from "./BookingReminders";
import { MyBookingsScreen } from "./MyBookingsScreen";
import { NOTHING_HELD, offerFor } from "./offers";
import { CalendarButton } from "./components/CalendarButton";
import { noticeFor } from "./components/WaitTerms";
import { openingDay, openingSlot, sameTimeAmong } from "./wantedTime";

const MINUTE = 60_000;
const iso = (instant) => new Date(instant).toISOString();

const slotAt = (start, fields = {}) => ({
  locationId: "gym",
  locationName: "Test Gym",
  type: "golf",
  startAt: iso(start),
  endAt: iso(start + 30 * MINUTE),
  date: iso(start).slice(0, 10),
  utcOffsetMinutes: 0,
  state: "free",
  ...fields,
});
const bookingAt = (start, fields = {}) =>
  slotAt(start, {
    id: `b${start}`,
    facilityName: "Booth A",
    state: "booked",
    ...fields,
  });

describe("what a slot offers", () => {
  const now = Date.parse("2041-04-01T09:00Z");
  const on = (day, hour = 12) => Date.UTC(2041, 3, day, hour);
  const offer = (slot, held = {}, moving = undefined) =>
    offerFor(slot, { ...NOTHING_HELD, ...held }, now, moving);
  const [golf, nail] = [bookingAt(on(2)), bookingAt(on(3), { type: "nail" })];

  test("a limit offers to move the booking behind it, when that would help", () => {
    const bookings = [golf, nail];
    expect(offer(slotAt(on(2, 15)), { bookings })).toMatchObject({
      step: "move",
      booking: golf,
      limit: { code: "daily_limit" },
    });
    expect(offer(slotAt(on(5), { type: "nail" }), { bookings })).toMatchObject({
      step: "move",
      booking: nail,
      limit: { code: "booking_limit" },
    });
    expect(offer(slotAt(on(3)), { bookings }).step).toBe("blocked");
    expect(offer(slotAt(on(5), { type: "whitening" }), { bookings }).step).toBe(
      "blocked",
    );
  });

  test("an attended booking uses up its day and cannot be moved", () => {
    const bookings = [bookingAt(on(1, 8), { state: "attended" })];
    expect(offer(slotAt(on(1)), { bookings }).step).toBe("blocked");
    expect(offer(slotAt(on(2)), { bookings }).step).toBe("book");
  });

  test("a taken slot can be waited for, twice at most, with word of any limit", () => {
    const taken = slotAt(on(2, 15), { state: "taken" });
    expect(offer(taken, { bookings: [golf] }, golf)).toMatchObject({
      step: "wait",
      limit: { code: "daily_limit" },
    });
    expect(offer(taken, { waits: [taken] }).step).toBe("waiting");
    expect(offer(taken, { waits: [golf, nail] }).limit.code).toBe("wait_limit");
    expect(offer(taken, { membershipEndsAt: iso(on(2)) }).step).toBe("blocked");
  });
});

describe("the time that a member is likely to want", () => {
  const HOUR = 60 * MINUTE;
  const midnight = Date.UTC(2041, 3, 2);
  const at = (...hours) => hours.map((hour) => slotAt(midnight + hour * HOUR));
  const opensAt = (hours, usual) =>
    openingSlot(at(...hours), usual && usual * HOUR)?.startAt.slice(11, 16);

  test("is their usual one, else a sensible hour, and never the small hours unasked", () => {
    expect(opensAt([0, 9.5, 18.5, 20], 19)).toBe("18:30");
    expect(opensAt([0, 9.5, 18.5])).toBe("09:30");
    expect(opensAt([0, 3, 23.5])).toBeUndefined();
    expect(opensAt([0, 3, 10], 2)).toBe("03:00");
  });

  test("lies on the next day with room once it has gone today", () => {
    const days = [5, 0, 5].map((freeCount, date) => ({ date, freeCount }));
    const opensOn = (hour, usual) =>
      openingDay(days, hour * HOUR, usual && usual * HOUR).date;
    expect([opensOn(13), opensOn(23), opensOn(13, 19), opensOn(13, 7)]).toEqual(
      [0, 2, 0, 2],
    );
  });

  test("next week keeps to the gym's clock when the clocks change, and to a walk-in's slot", () => {
    const summer = at(9, 9.5, 10).map((slot) => ({
      ...slot,
      utcOffsetMinutes: 60,
    }));
    expect(sameTimeAmong(summer, slotAt(midnight - 158 * HOUR))).toBe(
      summer[0],
    );
    expect(sameTimeAmong(summer, slotAt(midnight + 10.8 * HOUR))).toBe(
      summer[1],
    );
  });

  test("a wait for a slot 3 h 3 min ahead does not end in three minutes unless they choose so", () => {
    const [slot, now] = [slotAt(midnight), midnight - 183 * MINUTE];
    expect([noticeFor(slot, now), noticeFor(slot, now, 180)]).toEqual([
      60, 180,
    ]);
  });
});

test.each(
  Platform.OS === "ios"
    ? [
        ["16.4", 1],
        ["17.0", 0],
      ]
    : [[34, 0]],
)(
  "Add to calendar opens the system's dialog on version %s, after %d requests for access",
  async (version, requests) => {
    const spy = jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
    for (const mock of [
      createEventInCalendarAsync,
      requestCalendarPermissionsAsync,
    ])
      mock.mockClear();
    const start = Date.UTC(2041, 3, 2, 10);
    renderScreen(<CalendarButton booking={bookingAt(start)} />);
    fireEvent.press(
      await screen.findByRole("button", { name: "Add to calendar" }),
    );
    await waitFor(() =>
      expect(createEventInCalendarAsync).toHaveBeenCalledWith(
        expect.objectContaining({
          title: "Golf · Booth A",
          location: "Test Gym",
          startDate: new Date(start),
        }),
      ),
    );
    expect(requestCalendarPermissionsAsync).toHaveBeenCalledTimes(requests);
    spy.mockRestore();
  },
);

describe("reminders", () => {
  const times = () =>
    [...scheduled.values()].map(({ trigger }) => trigger.date.getTime());

  async function open(starts, phoneLag = 0) {
    const held = {
      bookings: starts.map((start) => bookingAt(start)),
      bookingReminder: true,
    };
    const routes = {
      "GET /bookings/held": () => ({
        ...NOTHING_HELD,
        bookings: held.bookings,
      }),
      "GET /bookings": { items: [], nextCursor: null },
      "GET /reminders": () => ({
        weekdays: [],
        time: "07:00",
        bookingReminder: held.bookingReminder,
      }),
      [`DELETE /bookings/b${starts[0]}`]() {
        const [cancelled, ...rest] = held.bookings;
        held.bookings = rest;
        return cancelled;
      },
    };
    fakeServer(routes, { now: () => Date.now() + phoneLag });
    await signInAs();
    renderScreen(
      <>
        <BookingReminders />
        <MyBookingsScreen route={{}} />
      </>,
    );
    await screen.findAllByText("Booth A");
    return held;
  }

  test("a cancelled booking loses its reminder, and one ten minutes away has none", async () => {
    const later = Date.now() + 600 * MINUTE;
    await open([later, Date.now() + 10 * MINUTE]);
    await waitFor(() => expect(times()).toEqual([later - 30 * MINUTE]));
    fireEvent.press(screen.getAllByRole("button", { name: "Cancel" })[0]);
    fireEvent.press(
      await screen.findByRole("button", { name: "Cancel booking" }),
    );
    await waitFor(() => expect(times()).toEqual([]));
  });

  test("they follow a move made elsewhere, a wrong clock and the switch", async () => {
    const start = Date.now() + 600 * MINUTE;
    const held = await open([start], 60 * MINUTE);
    await waitFor(() => expect(times()).toEqual([start - 90 * MINUTE]));
    held.bookings = [bookingAt(start + 90 * MINUTE)];
    await act(refreshShownData);
    await waitFor(() => expect(times()).toEqual([start]));
    held.bookingReminder = false;
    await act(refreshShownData);
    await waitFor(() => expect(times()).toEqual([]));
  });
});
