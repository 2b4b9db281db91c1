import { DAY, MINUTE } from "@gym/contract/platform/durations";
import {
  locationFieldsSchema,
  SLOT_MINUTES,
} from "@gym/contract/gyms/location";
import { WEEKDAYS } from "@gym/contract/gyms/openHours";
import fc from "fast-check";
import { expect, it } from "vitest";
import { useTestServer } from "#test/server";
import { addDays, localDay } from "#platform/time/localDay";
import { decide } from "./decision";
import { slotsOn } from "./grid";

const { client, server } = await useTestServer();

// Each zone with a day on which its clocks change: at midnight, by half an hour, or not at all.
const PLACES = [
  ["America/Havana", "2041-03-10"],
  ["America/New_York", "2041-03-10"],
  ["Europe/Berlin", "2041-03-31"],
  ["America/Santiago", "2041-04-07"],
  ["Australia/Lord_Howe", "2041-04-07"],
  ["Asia/Kathmandu", "2041-06-01"],
  ["Asia/Tokyo", "2041-06-01"],
  ["Pacific/Kiritimati", "2041-06-01"],
  ["Europe/Berlin", "2041-10-27"],
  ["America/St_Johns", "2041-11-03"],
];

const pad = (number: number) => String(number).padStart(2, "0");
const time = fc
  .tuple(fc.nat(23), fc.constantFrom(0, 0, 30, 45))
  .map(([h, m]) => `${pad(h)}:${pad(m)}`);
const span = fc.record({ open: time, close: time }, { noNullPrototype: true });
const hours = fc.oneof(
  fc.constantFrom("24h", "24h", "closed"),
  span,
  fc.array(span, { minLength: 1, maxLength: 2 }),
);
const scenes = fc.record({
  week: fc.array(hours, { minLength: 7, maxLength: 7 }),
  closed: fc.uniqueArray(fc.integer({ min: -2, max: 3 }), { maxLength: 2 }),
  lengths: fc.array(fc.constantFrom(...SLOT_MINUTES), {
    minLength: 1,
    maxLength: 3,
  }),
  busy: fc.array(
    fc.record({
      booth: fc.nat(2),
      step: fc.nat(400),
      steps: fc.integer({ min: 1, max: 12 }),
      outage: fc.boolean(),
    }),
  ),
  minutesBefore: fc.integer({ min: -900, max: 2000 }),
});

const scheduleOf = ([timeZone, date], { week, closed }) => ({
  timeZone,
  openHours: Object.fromEntries(
    WEEKDAYS.map((day, index) => [day, week[index]]),
  ),
  closedDates: closed.map((offset) => addDays(date, offset)),
});

/** Every fifth minute from before today until after the last bookable day. */
const probes = (now: number, days: number) => {
  const first = Math.floor((now - DAY / 4) / (5 * MINUTE)) * 5 * MINUTE;
  return Array.from(
    { length: (days + 1) * 288 },
    (_, index) => first + index * 5 * MINUTE,
  );
};

it("grants exactly the slots that it lists as free", () => {
  let granted = 0;
  fc.assert(
    fc.property(fc.constantFrom(...PLACES), scenes, (place, scene) => {
      const midnight = Date.parse(place[1]);
      const booths = scene.lengths.map((slotMinutes, index) => ({
        id: `booth ${index}`,
        slotMinutes,
      }));
      const busy = scene.busy.map(({ booth, step, steps, outage }) => {
        const start = midnight - DAY + step * 10 * MINUTE;
        return {
          facilityId: `booth ${booth}`,
          bookingId: outage ? null : "held",
          start,
          end: start + steps * 10 * MINUTE,
        };
      });
      const now = midnight - scene.minutesBefore * MINUTE;
      const timetable = {
        gym: scheduleOf(place, scene),
        booths,
        busy,
        now,
        days: 3,
      };
      const listed = [-3, -2, -1, 0, 1, 2, 3, 4, 5]
        .flatMap((offset) => slotsOn(timetable, addDays(place[1], offset)))
        .filter(({ state }) => state === "free")
        .map(({ startAt, endAt }) => [startAt, endAt]);
      const situation = {
        timetable,
        standing: { state: "active", endsAt: null },
        bookings: [],
      };
      const bookable = probes(now, 3).flatMap((start) => {
        const { seat } = decide({ type: "golf", start }, situation);
        return seat ? [[seat.cell.time.startAt, seat.cell.time.endAt]] : [];
      });
      expect(bookable).toEqual(listed);
      granted += listed.length;
    }),
    { seed: 4, numRuns: 150 },
  );
  expect(granted).toBeGreaterThan(5000);
});

it("does the same through the database, and a booked slot is then listed as taken", async () => {
  const { bookings, slots } = server.services;
  const staffCanSave = (scene) =>
    locationFieldsSchema.shape.openHours.safeParse(
      scheduleOf(PLACES[0], scene).openHours,
    ).success;
  const samples = fc.sample(scenes.filter(staffCanSave), {
    seed: 19,
    numRuns: PLACES.length,
  });
  let booked = 0;
  for (const [index, place] of PLACES.entries()) {
    await client.moveClock(
      new Date(
        Math.max(
          Date.parse(place[1]) - 2 * DAY,
          +(await client.now()) + MINUTE,
        ),
      ),
    );
    const gym = await client.makeGym(scheduleOf(place, samples[index]));
    await client.makeBooth(gym.id, "golf", { slotMinutes: 60 });
    const listed = await slots.ofGym(gym.id, "golf", place[1]);
    const members = await client.makeMembers(listed.length + 1);
    const book = (member, startAt: string) =>
      bookings
        .book(member.id, { locationId: gym.id, type: "golf", startAt })
        .then(
          () => 201,
          ({ kind }) => kind.status,
        );
    const unlisted = Array.from(
      { length: 4 * 12 },
      (_, quarter) => quarter * 15 * MINUTE,
    )
      .map((offset) =>
        new Date(localDay(place[0], place[1]).start + offset).toISOString(),
      )
      .filter((startAt) => !listed.some((slot) => slot.startAt === startAt));
    for (const startAt of unlisted)
      expect(await book(members.at(-1), startAt)).toBe(422);
    for (const [turn, { startAt }] of listed.entries())
      expect(await book(members[turn], startAt)).toBe(201);
    expect(await slots.ofGym(gym.id, "golf", place[1])).toEqual(
      listed.map((slot) => ({ ...slot, state: "taken", freeCount: 0 })),
    );
    booked += listed.length;
  }
  expect(booked).toBeGreaterThan(50);
});
