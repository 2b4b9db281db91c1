import {
  countsTowardsLimits,
  isUpcoming,
  MOST_UPCOMING,
} from "@gym/contract/booking/limits";
import { MINUTE } from "@gym/contract/platform/durations";
import fc from "fast-check";
import { expect, it } from "vitest";
import { ApiError } from "#platform/http/apiError";
import { bookingGym } from "#test/booking";
import { makeDoor } from "#test/door";
import { useTestServer } from "#test/server";
import { decide } from "./decision";
import { overlaps, toBooking } from "./grid";
import { PlacementService } from "./placementService";
import { allBookings } from "./repository";

const { client, server, db } = await useTestServer();
const { bookings, waits, walkIns, outages, directory, slots, changes } =
  server.services;
const placement = new PlacementService(
  server.platform,
  directory,
  slots,
  changes,
);
const now = () => +server.clock.now();
const iso = (time: number) => new Date(time).toISOString();

const MEMBERS = 6;
const SLOT = 30 * MINUTE;
const steps = fc.array(
  fc.record({
    kind: fc.constantFrom(
      ..."book book book book book wait wait wait cancel move walkIn walkIn walkIn enter outage mend pass pass".split(
        " ",
      ),
    ),
    member: fc.nat(MEMBERS - 1),
    type: fc.constantFrom("golf", "nail"),
    // Few times, so that members meet: the next two slots, and one on each of two later days.
    slotsAhead: fc.constantFrom(1, 1, 2, 48, 96),
    booth: fc.nat(2),
    // Into the next slot: before, and after, its holder is a no-show.
    minutes: fc.constantFrom(7, 16, 16),
  }),
  { minLength: 70, maxLength: 70 },
);

it(
  "keeps every rule through any mix of bookings, waits, walk-ins, outages and passing time",
  async () => {
    const happened = new Set<string>();
    for (const [run, script] of fc
      .sample(steps, { seed: 17, numRuns: 5 })
      .entries()) {
      await client.moveClock(`2041-04-${10 + run}T10:05:00+09:00`);
      const gym = await bookingGym(client, ["golf", "golf", "nail"]);
      const door = await makeDoor(client, gym.id);
      const members = await client.makeMembers(MEMBERS);
      const locationId = gym.id;
      const everyBooking = async () =>
        (
          await Promise.all(
            members.map(({ id }) => allBookings(db, new Date(now()), id)),
          )
        ).flat();
      let rows = [];

      async function act({ kind, member, type, slotsAhead, booth, minutes }) {
        // Half of the members never come.
        const comes = kind === "enter" || kind === "walkIn";
        const as = members[comes ? member % 3 : member];
        const start = (Math.floor(now() / SLOT) + slotsAhead) * SLOT;
        const wanted = { locationId, type, startAt: iso(start) };
        const upcoming = rows.filter(
          (row) => row.state === "booked" && row.start > now(),
        );
        const any = upcoming[(member + booth) % upcoming.length];
        if (kind === "book") await bookings.book(as.id, wanted);
        if (kind === "wait" && any)
          await waits.join(as.id, { ...toBooking(any), noticeMinutes: 0 });
        if (kind === "cancel" && any)
          await bookings.cancel(any.memberId, any.id);
        if (kind === "move" && any)
          await bookings.move(any.memberId, any.id, wanted);
        if (comes) await client.refresh(as).then(() => door.enter(as));
        if (kind === "walkIn") await walkIns.take(as.id, { locationId, type });
        if (kind === "outage")
          await outages.addOutage(
            gym.booths[booth].id,
            {
              startAt: iso(start - SLOT),
              endAt: iso(start + SLOT),
              note: "",
              label: "",
            },
            { confirm: true },
          );
        if (kind === "mend")
          for (const { id } of await outages.outages(locationId))
            await outages.removeOutage(id);
        if (kind === "pass")
          await server.clock
            .moveTo(new Date(Math.ceil(now() / SLOT) * SLOT + minutes * MINUTE))
            .then(() => door.heartbeat());
        happened.add(kind);
      }

      for (const step of script) {
        await act(step).catch((error) => {
          if (!(error instanceof ApiError) || error.kind.status >= 500)
            throw error;
        });
        await server.sweeper.drain(waits.sweeps);
        rows = await everyBooking();
        const live = rows.filter(countsTowardsLimits);
        const broken = await outages.outages(locationId);
        for (const [n, row] of live.entries()) {
          for (const other of live.slice(n + 1)) {
            const sameMember = other.memberId === row.memberId;
            if (sameMember || other.facilityId === row.facilityId)
              expect(overlaps(row, other)).toBe(false);
            if (sameMember && other.type === row.type)
              expect(toBooking(other).date).not.toBe(toBooking(row).date);
          }
          const own = live.filter(({ memberId }) => memberId === row.memberId);
          expect(
            own.filter((each) => isUpcoming(toBooking(each), now())).length,
          ).toBeLessThanOrEqual(MOST_UPCOMING);
          for (const { facilityId, startAt, endAt } of broken)
            if (facilityId === row.facilityId && row.end > now())
              expect(
                overlaps(row, {
                  start: Date.parse(startAt),
                  end: Date.parse(endAt),
                }),
              ).toBe(false);
        }
        const waiting = await db
          .selectFrom("bookingWait")
          .selectAll()
          .where("locationId", "=", locationId)
          .execute();
        for (const { memberId, type, startAt, passedOver } of waiting) {
          const wish = { memberId, locationId, type, start: +startAt };
          const { refusal } = decide(wish, await placement.read(db, wish));
          expect(
            refusal,
            "a member waits for a slot that they could have",
          ).toBeDefined();
          if (refusal.code !== "slot_taken") expect(passedOver).not.toBeNull();
        }
      }
    }
    for (const { kind } of await db
      .selectFrom("notice")
      .select("kind")
      .distinct()
      .execute())
      happened.add(kind);
    if (
      await db
        .selectFrom("booking")
        .select("id")
        .where("plannedEndAt", "is not", null)
        .executeTakeFirst()
    )
      happened.add("no-show's booth");
    expect([...happened]).toEqual(
      expect.arrayContaining([
        "walkIn",
        "no-show's booth",
        "slot_won",
        "wait_passed_over",
        "wait_lapsed",
        "booking_new_booth",
        "booking_out_of_order",
      ]),
    );
  },
  2 * MINUTE,
);
