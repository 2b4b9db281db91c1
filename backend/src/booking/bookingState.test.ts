import {
  ARRIVAL_GRACE,
  countsTowardsLimits,
} from "@gym/contract/booking/limits";
import { LONGEST_VISIT } from "@gym/contract/door/entry/visit";
import { DAY, HOUR, MINUTE } from "@gym/contract/platform/durations";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { bookingGym } from "#test/booking";
import { useTestServer } from "#test/server";
import { attendanceOf } from "./attendance";
import { bookingAt, holdsSlot, isListedIn, releaseTime } from "./bookingState";
import { readBusy } from "./placementRepository";
import * as repository from "./repository";

const { client, db } = await useTestServer();
// Far ahead of the server's clock, so that no sweep touches these rows.
const START = Date.parse("2099-03-25T10:00:00+09:00");
const END = START + 30 * MINUTE;

describe("attendance", () => {
  it.each([
    ["booked", [[-HOUR, null]], -1],
    ["attended", [[-HOUR, null]], 0],
    ["booked", [], 15 * MINUTE],
    ["no_show", [], 15 * MINUTE + 1],
    ["attended", [[15 * MINUTE, null]], HOUR],
    ["no_show", [[15 * MINUTE + 1, null]], HOUR],
    ["no_show", [[-HOUR, 0]], HOUR],
    ["attended", [[-HOUR, 1]], HOUR],
    ["no_show", [[-LONGEST_VISIT, null]], HOUR],
  ])("is %s with stays %j, %d ms from the start", (state, stays, now) => {
    const given = stays.map(([entry, exit]) => ({ entry, exit }));
    expect(attendanceOf(0, given, now)).toBe(state);
  });
});

it("releases two hours before the start, or at once when that has passed", () => {
  const span = { start: START, end: END };
  expect(releaseTime(span, START - DAY)).toBe(START - 2 * HOUR);
  expect(releaseTime(span, START - HOUR)).toBe(START - HOUR);
});

it("has queries that agree with the rules, at every edge", async () => {
  const gym = await bookingGym(client);
  const elsewhere = await client.makeGym();
  const { id: memberId } = await client.makeMember();
  const edges = [-LONGEST_VISIT, -HOUR, 0, ARRIVAL_GRACE, END - START];
  const moment = fc
    .tuple(fc.constantFrom(...edges), fc.constantFrom(-1, 0, 1))
    .map(([edge, nudge]) => START + edge + nudge);
  const cases = fc.record({
    state: fc.oneof(
      { weight: 4, arbitrary: fc.constant("booked") },
      {
        weight: 1,
        arbitrary: fc.constantFrom("cancelled", "attended", "no_show"),
      },
    ),
    releaseAt: fc.option(moment, { freq: 2 }),
    now: moment,
    lostBooth: fc.boolean(),
    excused: fc.boolean(),
    visit: fc.record({
      entry: moment,
      exit: fc.option(moment, { freq: 2 }),
      isHere: fc.boolean(),
    }),
  });
  const date = (time: number | null) => (time === null ? null : new Date(time));
  const seen = new Set();

  const agree = async ({
    state,
    releaseAt,
    now,
    visit,
    lostBooth,
    excused,
  }) => {
    await db.deleteFrom("booking").where("memberId", "=", memberId).execute();
    await db.deleteFrom("visit").where("memberId", "=", memberId).execute();
    await db
      .insertInto("booking")
      .values({
        memberId,
        facilityId: gym.booths[0].id,
        startAt: date(START),
        endAt: date(END),
        state,
        excused,
        plannedEndAt: lostBooth ? date(END) : null,
        releaseAt: date(releaseAt),
        createdAt: date(0),
      })
      .execute();
    await db
      .insertInto("visit")
      .values({
        memberId,
        locationId: visit.isHere ? gym.id : elsewhere.id,
        entryAt: date(visit.entry),
        exitAt: date(visit.exit),
      })
      .execute();
    const stays = visit.isHere ? [visit] : [];
    const expected = bookingAt(
      { state, releaseAt, stays, lostBooth, excused, start: START, end: END },
      now,
    );
    seen.add(`${state} ${expected.state}`);

    const page = (read) => read(db, date(now), memberId, null, null, null);
    expect(await page(repository.latestPage)).toMatchObject([expected]);
    if (isListedIn("upcoming", expected, now))
      expect(await page(repository.upcomingPage)).toHaveLength(1);
    const counts = await repository.countBookings(
      db,
      date(now),
      ["Asia/Tokyo"],
      [date(START)],
      [date(END)],
    );
    expect(counts).toEqual(
      state === "cancelled"
        ? []
        : [{ type: "golf", state: expected.state, count: 1 }],
    );
    const [{ bookings }] = await repository.readHoldings(
      db,
      date(now),
      memberId,
    );
    if (countsTowardsLimits(expected)) expect(bookings).toHaveLength(1);
    const [{ busy }] = await readBusy(db, gym.id, "golf", date(now));
    expect(busy).toHaveLength(holdsSlot({ state }) ? 1 : 0);
  };
  await fc.assert(fc.asyncProperty(cases, agree), { seed: 13, numRuns: 300 });
  expect([...seen]).toEqual(
    expect.arrayContaining(
      ["booked", "cancelled", "attended", "no_show"].map(
        (state) => `booked ${state}`,
      ),
    ),
  );
});
