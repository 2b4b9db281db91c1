import { walkInRoutes } from "@gym/contract/booking/walkIns";
import { MINUTE } from "@gym/contract/platform/durations";
import { createParser } from "eventsource-parser";
import { describe, expect, it, onTestFinished } from "vitest";
import { transact } from "#platform/db/transaction";
import {
  bookingGym,
  bookingNotices,
  bookingsOf,
  outcomeOf,
  tally,
} from "#test/booking";
import { postgresUrl } from "#test/database";
import { codeOf, makeDoor } from "#test/door";
import { useTestServer } from "#test/server";
import { spawnServer } from "#test/serverProcess";

const { client, server, db, environment } = await useTestServer();
await client.moveClock("2041-03-25T09:10:00+09:00");

const freeNow = async (as) =>
  (await client.call(walkInRoutes.freeNow, { as })).items;

/** A golf booth booked for 10:00 tomorrow, and members who come in at 09:55. */
async function scene(insiders: number, types?) {
  const gym = await bookingGym(client, types);
  const door = await makeDoor(client, gym.id);
  const members = await client.makeMembers(insiders + 1);
  const [holder, ...inside] = members;
  await gym.book(holder, gym.at(1, "10:00"));
  async function reach(time: string, { silently = false } = {}) {
    await server.clock.moveTo(new Date(gym.at(1, time)));
    await client.refresh(...members);
    if (!silently) await door.heartbeat();
  }
  await reach("09:55");
  await door.enter(...inside);
  return { gym, door, holder, inside, reach };
}

const recordEntry = (tx, memberId: string, locationId: string, at: Date) =>
  tx
    .insertInto("visit")
    .values({ memberId, locationId, entryAt: at })
    .execute();

describe("using a booth now", () => {
  it("gives a member who is inside the rest of the slot, once a day, whatever they have coming", async () => {
    const { gym, holder, inside, reach } = await scene(2, ["golf", "nail"]);
    const [member, other] = inside;
    for (const day of [2, 3]) await gym.book(member, gym.at(day, "10:00"));
    await reach("10:07");
    expect(await freeNow(holder)).toEqual([]);
    expect(outcomeOf(await gym.takeNow(holder, "nail"))).toBe("not_inside");
    expect(await freeNow(member)).toMatchObject([
      { type: "nail", endAt: gym.at(1, "10:30"), freeCount: 1 },
    ]);

    const taken = await gym.takeNow(member, "nail");
    expect(taken).toMatchObject({
      status: 201,
      body: { state: "attended", endAt: gym.at(1, "10:30") },
    });
    expect(await gym.takeNow(member, "nail")).toMatchObject({
      status: 200,
      body: taken.body,
    });
    expect(outcomeOf(await gym.takeNow(other, "nail"))).toBe("slot_taken");
    expect(outcomeOf(await gym.takeNow(other, "whitening"))).toBe(
      "not_bookable",
    );
    await reach("10:16");
    expect(outcomeOf(await gym.takeNow(member))).toBe("time_clash");
    await reach("10:25:01");
    expect(outcomeOf(await gym.takeNow(other))).toBe("slot_ending");
    await reach("10:31");
    expect(outcomeOf(await gym.takeNow(member, "nail"))).toBe("daily_limit");
    await gym.breakBooth(
      gym.booths[1].id,
      gym.at(1, "10:50"),
      gym.at(1, "12:00"),
    );
    expect(outcomeOf(await gym.takeNow(other, "nail"))).toBe("out_of_order");
  });

  it("frees a no-show's booth at its 15th minute, but not while a gate is silent", async () => {
    const { gym, door, holder, inside, reach } = await scene(1);
    await reach("10:04");
    await reach("10:14:30", { silently: true });
    expect(outcomeOf(await gym.takeNow(inside[0]))).toBe("slot_taken");
    await reach("10:15:01", { silently: true });
    expect(await freeNow(inside[0])).toEqual([]);
    expect(outcomeOf(await gym.takeNow(inside[0]))).toBe("slot_taken");
    await door.heartbeat();
    expect(outcomeOf(await gym.takeNow(inside[0]))).toBe(201);
    await client.moveClock(gym.at(1, "11:30"), holder, ...inside);
    expect(await bookingsOf(client, holder)).toMatchObject([
      { state: "no_show", endAt: gym.at(1, "10:30") },
    ]);
    expect(await bookingsOf(client, inside[0])).toMatchObject([
      { state: "attended" },
    ]);
  });

  it.each([
    ["attended", "stayed empty", false],
    ["cancelled", "has gone", true],
  ])(
    "turns a settled no-show into %s when a late scan shows them inside and the booth %s",
    async (state, _, isTaken) => {
      const { gym, holder, inside, reach } = await scene(1);
      await reach("10:16");
      if (isTaken) await gym.takeNow(inside[0]);
      await client.moveClock(gym.at(1, "12:00"), holder);
      const at = new Date(gym.at(1, "10:10"));
      await transact(db, async (tx) => {
        await recordEntry(tx, holder.id, gym.id, at);
        await server.platform.events.scannedLate.emit(tx, {
          memberId: holder.id,
          locationId: gym.id,
          at,
        });
      });
      await client.moveClock(gym.at(1, "12:01"));
      expect(await bookingsOf(client, holder)).toMatchObject([{ state }]);
      expect(
        (await bookingNotices(client, holder)).map(({ kind }) => kind),
      ).toEqual(isTaken ? ["booking_booth_taken"] : []);
    },
  );

  it("tells the stream of a booking, and only those inside of a walk-in", async () => {
    const { gym, holder, inside, reach } = await scene(2, ["golf", "nail"]);
    await reach("10:01");
    async function listen(as?) {
      const heard = [];
      const stop = new AbortController();
      onTestFinished(() => stop.abort());
      const response = await fetch(
        `${client.url}${as ? "/me" : ""}/live?watch=bookings,slots/${gym.id}`,
        {
          headers: as && { authorization: `Bearer ${as.accessToken}` },
          signal: stop.signal,
        },
      );
      const parser = createParser({
        onEvent: ({ data }) => heard.push(...(JSON.parse(data).changed ?? [])),
      });
      response.body
        .pipeThrough(new TextDecoderStream())
        .pipeTo(new WritableStream({ write: parser.feed }))
        .catch(() => {});
      return heard;
    }
    const [stranger, outside, neighbour] = [
      await listen(),
      await listen(holder),
      await listen(inside[1]),
    ];
    await gym.takeNow(inside[0], "nail");
    await expect.poll(() => neighbour).toEqual(["bookings"]);
    expect([stranger, outside]).toEqual([[], []]);
    await gym.book(holder, gym.at(2, "10:00"));
    const slots = `slots/${gym.id}`;
    await expect
      .poll(() => [stranger, outside, neighbour])
      .toEqual([[slots], [slots, "bookings"], ["bookings", slots]]);
  });
});

describe.runIf(postgresUrl)(
  "20 members who race for a no-show's booth on two processes",
  () => {
    /** Races at 10:16, beside whatever the holder does. */
    async function race(holderMoves) {
      const made = await scene(20);
      const { gym, inside, reach } = made;
      await reach("10:16");
      const second = await spawnServer(environment);
      onTestFinished(() => second.stop());
      const [holder, ...answers] = await Promise.all([
        holderMoves(made, second.client),
        ...inside.map((member, turn) =>
          gym.takeNow(member, "golf", turn % 2 ? second.client : client),
        ),
      ]);
      return { ...made, answers: holder ? [holder, ...answers] : answers };
    }

    it("have one winner, with the holder scanning in late and racing too", async () => {
      const { answers } = await race(async ({ gym, door, holder }, via) => {
        await door.scan(await codeOf(client, holder));
        return gym.takeNow(holder, "golf", via);
      });
      expect(tally(answers)).toEqual({ 201: 1, slot_taken: 20 });
    });

    it("leave the booth to one member when the holder's scan of 10:14:59 commits among them", async () => {
      const { gym, holder, answers } = await race(async ({ gym, holder }) => {
        const at = new Date(gym.at(1, "10:14:59"));
        await transact(db, async (tx) => {
          await recordEntry(tx, holder.id, gym.id, at);
          // Unseen until a racer has won, which is the worse of the two orders.
          const winners = db
            .selectFrom("booking")
            .select("id")
            .where("facilityId", "=", gym.booths[0].id)
            .where("startAt", ">", at);
          await expect.poll(() => winners.execute()).toHaveLength(1);
        });
      });
      expect(tally(answers)).toEqual({ 201: 1, slot_taken: 19 });
      expect(await bookingsOf(client, holder)).toMatchObject([
        { state: "cancelled", cancelledFor: "booth_taken" },
      ]);
      await client.moveClock(
        new Date(Date.parse(gym.at(1, "11:00")) + MINUTE),
        holder,
      );
      expect(await bookingNotices(client, holder)).toMatchObject([
        { kind: "booking_booth_taken" },
      ]);
    });
  },
);
