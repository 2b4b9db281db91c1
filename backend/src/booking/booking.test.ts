import { bookingRoutes } from "@gym/contract/booking/bookings";
import { slotRoutes } from "@gym/contract/booking/slots";
import { everyDay } from "@gym/contract/gyms/openHours";
import { locationAdminRoutes } from "@gym/contract/office/locations";
import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import {
  bookingGym,
  bookingsOf,
  cancelBooking,
  outcomeOf,
  tally,
} from "#test/booking";
import { useTestServer } from "#test/server";

const { client } = await useTestServer();
// A Monday, five days before Berlin's clocks go forward.
await client.moveClock("2041-03-25T09:10:00+09:00");

describe("booking a slot", () => {
  it("gives one of ten members the slot, and frees it when they cancel", async () => {
    const gym = await bookingGym(client);
    const members = await client.makeMembers(10);
    const startAt = gym.at(1, "10:00");
    expect(await gym.stateAt(startAt)).toBe("free");
    const answers = await Promise.all(members.map((m) => gym.book(m, startAt)));
    expect(tally(answers)).toEqual({ 201: 1, slot_taken: 9 });
    expect(await gym.stateAt(startAt)).toBe("taken");

    const won = answers.findIndex(({ status }) => status === 201);
    const [winner, booking] = [members[won], answers[won].body];
    expect(await bookingsOf(client, winner, "upcoming")).toEqual([booking]);
    const cancelled = await cancelBooking(client, winner, booking.id);
    expect(cancelled.body).toEqual({
      ...booking,
      state: "cancelled",
      cancelledFor: "member",
    });
    expect((await cancelBooking(client, winner, booking.id)).body).toEqual(
      cancelled.body,
    );
    expect(await gym.stateAt(startAt)).toBe("free");
    expect(await bookingsOf(client, winner, "upcoming")).toEqual([]);
  });

  it("answers a repeat with the booking already held", async () => {
    const gym = await bookingGym(client, ["golf", "golf"]);
    const member = await client.makeMember();
    const answers = await Promise.all(
      [1, 2, 3].map(() => gym.book(member, gym.at(1, "10:00"))),
    );
    expect(tally(answers)).toEqual({ 200: 2, 201: 1 });
    expect(new Set(answers.map(({ body }) => body.id)).size).toBe(1);
  });

  it("gives any free booth, and lists the booths as one grid", async () => {
    const gym = await bookingGym(client, ["nail", "nail", "nail"]);
    const [first, ...rest] = await client.makeMembers(6);
    const startAt = gym.at(1, "00:00");
    const chosen = await client.call(bookingRoutes.book, {
      as: first,
      body: { facilityId: gym.booths[1].id, startAt },
    });
    expect(chosen.facilityId).toBe(gym.booths[1].id);
    expect((await gym.slots(gym.day(1)))[0].freeCount).toBe(2);
    const own = await client.call(slotRoutes.facilitySlots, {
      params: { id: chosen.facilityId },
      query: { date: gym.day(1) },
    });
    expect(own.items[0].state).toBe("taken");
    const answers = await Promise.all(rest.map((m) => gym.book(m, startAt)));
    expect(tally(answers)).toEqual({ 201: 2, slot_taken: 3 });
  });

  it("refuses times off the grid, and overlaps after the slot length changes", async () => {
    const gym = await bookingGym(client);
    const [a, b] = await client.makeMembers(2);
    await gym.book(a, gym.at(1, "10:00"));
    const attempt = async (time: string) =>
      outcomeOf(await gym.book(b, gym.at(1, time)));
    expect(await attempt("10:15")).toBe("not_a_slot");
    expect(await attempt("10:00:01")).toBe("not_a_slot");
    await client.call(locationAdminRoutes.changeFacility, {
      params: { id: gym.booths[0].id },
      body: { slotMinutes: 20 },
    });
    expect(await gym.stateAt(gym.at(1, "10:20"))).toBe("taken");
    expect(await attempt("10:20")).toBe("slot_taken");
    expect(await attempt("10:40")).toBe(201);
  });

  it("says why a slot cannot be had", async () => {
    const gym = await bookingGym(client, ["golf"], {
      openHours: everyDay({ open: "08:00", close: "20:15" }),
    });
    const as = await client.makeMember();
    const attempt = async (offset: number, time: string) =>
      outcomeOf(await gym.book(as, gym.at(offset, time)));
    expect(await attempt(0, "09:00")).toBe("slot_past");
    expect(await attempt(1, "20:00")).toBe("gym_closed");
    expect(await attempt(14, "10:00")).toBe("too_far_ahead");
    expect(await attempt(13, "19:30")).toBe(201);
    const startAt = gym.at(1, "10:00");
    const send = async (body: object) =>
      outcomeOf(
        await client.send(bookingRoutes.book, {
          as,
          body: { startAt, ...body },
        }),
      );
    expect(await send({ locationId: gym.id, type: "machines" })).toBe(
      "not_bookable",
    );
    expect(await send({ locationId: randomUUID(), type: "golf" })).toBe(
      "not_found",
    );
    expect(await send({ facilityId: randomUUID() })).toBe("not_found");
    expect(await send({ locationId: gym.id })).toBe("invalid_input");
  });

  it("keeps a booking from other members", async () => {
    const gym = await bookingGym(client);
    const [owner, as] = await client.makeMembers(2);
    const { id } = (await gym.book(owner, gym.at(1, "10:00"))).body;
    const answers = await Promise.all([
      cancelBooking(client, as, id),
      client.send(bookingRoutes.calendarFile, { as, params: { id } }),
      client.send(bookingRoutes.move, {
        as,
        params: { id },
        body: { startAt: gym.at(1, "11:00") },
      }),
    ]);
    expect(tally(answers)).toEqual({ not_found: 3 });
  });
});

describe("limits", () => {
  it("counts a day in the gym's zone, across gyms", async () => {
    const gym = await bookingGym(client, ["nail"]);
    const other = await bookingGym(client, ["nail"]);
    const [a, b] = await client.makeMembers(2);
    await gym.book(a, gym.at(1, "08:00"));
    expect(outcomeOf(await other.book(a, gym.at(1, "20:00")))).toBe(
      "daily_limit",
    );
    expect(outcomeOf(await gym.book(b, gym.at(1, "20:00")))).toBe(201);
    expect(outcomeOf(await gym.book(b, gym.at(2, "08:00")))).toBe(201);
  });

  it("allows two upcoming bookings that do not overlap", async () => {
    const gym = await bookingGym(client, ["golf", "nail"]);
    const member = await client.makeMember();
    const attempt = async (offset: number, time: string) =>
      outcomeOf(await gym.book(member, gym.at(offset, time), "nail"));
    await gym.book(member, gym.at(1, "10:00"));
    expect(await attempt(1, "10:00")).toBe("time_clash");
    expect(await attempt(1, "10:30")).toBe(201);
    expect(await attempt(2, "10:00")).toBe("booking_limit");
  });
});

describe("moving", () => {
  it("wins the new slot or keeps the old one", async () => {
    const gym = await bookingGym(client);
    const other = await bookingGym(client);
    const [as, rival] = await client.makeMembers(2);
    const { id } = (await gym.book(as, gym.at(1, "10:00"))).body;
    await gym.book(as, gym.at(2, "10:00"));
    await gym.book(rival, gym.at(1, "11:00"));
    const move = (startAt: string, locationId?: string) =>
      client.send(bookingRoutes.move, {
        as,
        params: { id },
        body: { startAt, locationId },
      });

    expect(outcomeOf(await move(gym.at(1, "11:00")))).toBe("slot_taken");
    expect(outcomeOf(await move(gym.at(2, "12:00")))).toBe("daily_limit");
    expect(outcomeOf(await move(gym.at(2, "10:00")))).toBe("already_booked");
    expect(await gym.stateAt(gym.at(1, "10:00"))).toBe("taken");

    const startAt = gym.at(1, "12:00");
    const moved = await move(startAt, other.id);
    expect(moved.body).toMatchObject({ id, startAt, locationId: other.id });
    expect((await move(startAt, other.id)).body).toEqual(moved.body);
    expect(await gym.stateAt(gym.at(1, "10:00"))).toBe("free");
    expect(await other.stateAt(startAt)).toBe("taken");

    await cancelBooking(client, as, id);
    expect(outcomeOf(await move(gym.at(3, "10:00")))).toBe("booking_cancelled");
  });
});

describe("lists", () => {
  it("pages through the history, latest first", async () => {
    const gym = await bookingGym(client);
    const as = await client.makeMember();
    const starts = [3, 2, 2, 2, 1].map((day) => gym.at(day, "10:00"));
    for (const startAt of starts)
      await cancelBooking(client, as, (await gym.book(as, startAt)).body.id);
    await gym.book(as, gym.at(4, "10:00"));
    const seen = [];
    let cursor: string | undefined;
    do {
      const page = await client.call(bookingRoutes.bookings, {
        as,
        query: { scope: "history", limit: 2, cursor },
      });
      seen.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    expect(seen.map(({ startAt }) => startAt)).toEqual(starts);
    expect(new Set(seen.map(({ id }) => id)).size).toBe(5);
  });

  it("counts each day's free slots and marks closed days", async () => {
    const gym = await bookingGym(client, ["golf", "nail"], {
      closedDates: ["2041-03-27"],
    });
    await gym.book(await client.makeMember(), gym.at(0, "09:30"));
    const params = { id: gym.id };
    const days = await client.call(slotRoutes.slotDays, {
      params,
      query: { type: "golf" },
    });
    expect(days.items).toHaveLength(14);
    expect(days.items.slice(0, 3)).toEqual([
      { date: "2041-03-25", state: "open", freeCount: 28 },
      { date: "2041-03-26", state: "open", freeCount: 48 },
      { date: "2041-03-27", state: "closed", freeCount: 0 },
    ]);
    const offers = await client.call(slotRoutes.offers, { params });
    expect(offers.items).toMatchObject([
      { type: "nail", nextFree: { startAt: gym.at(0, "09:30") } },
      { type: "golf", nextFree: { startAt: gym.at(0, "10:00") } },
    ]);
  });

  it("writes a calendar file in which names stay text", async () => {
    const gym = await bookingGym(client, ["golf"], {
      name: "A;B\r\nEND:VEVENT\rX",
    });
    const as = await client.makeMember();
    const { id } = (await gym.book(as, gym.at(1, "10:00"))).body;
    await client.call(bookingRoutes.move, {
      as,
      params: { id },
      body: { startAt: gym.at(1, "11:00") },
    });
    const file = await client.send(bookingRoutes.calendarFile, {
      as,
      params: { id },
    });
    expect(file.headers.get("content-type")).toContain("text/calendar");
    const lines = String(file.body).split(/[\r\n]+/);
    expect(lines).toEqual(
      expect.arrayContaining([
        `UID:${id}`,
        "SEQUENCE:1",
        "DTSTART:20410326T020000Z",
        "DTEND:20410326T023000Z",
        "LOCATION:A\\;B END:VEVENT X\\, Shibuya",
      ]),
    );
    expect(lines.filter((line) => line.startsWith("END:VEVENT"))).toHaveLength(
      1,
    );
  });
});

describe("hours and clocks", () => {
  it("has slots in the small hours of a span that opened the day before", async () => {
    const gym = await bookingGym(client, ["golf"], {
      openHours: {
        ...everyDay("closed"),
        fri: { open: "18:00", close: "02:00" },
        sat: { open: "10:00", close: "20:00" },
      },
    });
    const saturday = (time: string) => gym.at(5, time);
    expect(await gym.stateAt(saturday("01:30"))).toBe("free");
    expect(await gym.stateAt(saturday("02:00"))).toBeUndefined();
    expect(await gym.stateAt(saturday("10:00"))).toBe("free");
    const member = await client.makeMember();
    expect(outcomeOf(await gym.book(member, saturday("02:00")))).toBe(
      "gym_closed",
    );
    expect(outcomeOf(await gym.book(member, saturday("01:30")))).toBe(201);
  });

  it("has 46 and 50 slots when the clocks change, and books the two 02:00 slots separately", async () => {
    const gym = await bookingGym(client, ["golf"], {
      timeZone: "Europe/Berlin",
    });
    expect(await gym.slots("2041-03-31")).toHaveLength(46);
    await client.moveClock("2041-10-25T12:00:00Z");
    const autumn = await gym.slots("2041-10-27");
    expect(autumn).toHaveLength(50);
    const twice = [autumn[4], autumn[6]];
    expect(twice).toMatchObject([
      { startAt: "2041-10-27T00:00:00.000Z", utcOffsetMinutes: 120 },
      { startAt: "2041-10-27T01:00:00.000Z", utcOffsetMinutes: 60 },
    ]);
    expect(autumn.filter((slot) => slot.repeatedHour)).toEqual(
      autumn.slice(4, 8),
    );
    for (const { startAt } of twice)
      expect(
        outcomeOf(await gym.book(await client.makeMember(), startAt)),
      ).toBe(201);
  });
});
