import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { scheduled } from "@test/fakeNotifications";
import { fakeServer } from "@test/fakeServer";
import { renderScreen, signInAs } from "@test/render";
import { refreshShownData } from "@/api/connection";
import { BookingReminders } from "./BookingReminders";
import { MyBookingsScreen } from "./MyBookingsScreen";
import { NOTHING_HELD, offerFor } from "./offers";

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
        <MyBookingsScreen />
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
