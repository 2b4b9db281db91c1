import { privacyRoutes } from "@gym/contract/members/accounts/privacy";
import { bookingRoutes } from "@gym/contract/booking/bookings";
import { slotRoutes } from "@gym/contract/booking/slots";
import { everyDay } from "@gym/contract/gyms/openHours";
import { bookingAdminRoutes } from "@gym/contract/office/bookings";
import { locationAdminRoutes } from "@gym/contract/office/locations";
import { describe, expect, it } from "vitest";
import {
  bookingGym,
  bookingNotices,
  bookingsOf,
  cancelBooking,
  outcomeOf,
} from "#test/booking";
import { useTestServer } from "#test/server";

const { client, server } = await useTestServer();
await client.moveClock("2041-03-25T09:10:00+09:00");

const waitsOf = async (as) =>
  (await client.call(bookingRoutes.holdings, { as })).waits;
const startsOf = async (as) =>
  (await bookingsOf(client, as, "upcoming")).map(({ startAt }) => startAt);

/** A holder of tomorrow's 10:00 golf, and members waiting for it in order. */
async function lineOf(length: number) {
  const gym = await bookingGym(client);
  const startAt = gym.at(1, "10:00");
  const [holder, ...line] = await client.makeMembers(length + 1);
  const { id } = (await gym.book(holder, startAt)).body;
  for (const member of line) await gym.wait(member, startAt);
  return { gym, startAt, holder, line, id };
}

describe("waiting for a slot", () => {
  it("hands a cancelled slot to the first whose limits allow it, and tells them", async () => {
    const { gym, startAt, holder, line, id } = await lineOf(3);
    const [limited, winner, last] = line;
    await gym.book(limited, gym.at(1, "15:00"));
    expect(await waitsOf(last)).toMatchObject([
      { place: 3, noticeMinutes: 180 },
    ]);

    await cancelBooking(client, holder, id);
    expect(await gym.stateAt(startAt)).toBe("taken");
    expect(await startsOf(winner)).toEqual([startAt]);
    expect(await waitsOf(winner)).toEqual([]);
    expect(await bookingNotices(client, winner)).toMatchObject([
      { kind: "slot_won", body: expect.stringContaining("26 Mar 2041 10:00") },
    ]);
    expect(await waitsOf(limited)).toMatchObject([{ place: 1 }]);
    expect(await waitsOf(last)).toMatchObject([{ place: 2 }]);
  });

  /** A waiter at the limit of two, beside the slot that has just freed. */
  async function passedOver() {
    const { gym, startAt, holder, line, id } = await lineOf(1);
    const [waiter] = line;
    await gym.book(waiter, gym.at(0, "23:30"));
    const later = (await gym.book(waiter, gym.at(3, "10:00"))).body;
    await cancelBooking(client, holder, id);
    return { gym, startAt, waiter, later };
  }

  it("tells a member why they were passed over, and books them as soon as they cancel another", async () => {
    const { gym, startAt, waiter, later } = await passedOver();
    expect(await gym.stateAt(startAt)).toBe("free");
    expect(await waitsOf(waiter)).toMatchObject([
      { passedOver: "booking_limit" },
    ]);
    await client.makeBooth(gym.id, "nail");
    expect(await bookingNotices(client, waiter)).toMatchObject([
      {
        kind: "wait_passed_over",
        body: expect.stringContaining("You can hold 2 upcoming bookings"),
      },
    ]);
    await cancelBooking(client, waiter, later.id);
    expect(await startsOf(waiter)).toContain(startAt);
    expect(await waitsOf(waiter)).toEqual([]);
  });

  it("books a passed-over member when their limit clears by time alone, unless the slot has gone", async () => {
    const [lucky, unlucky] = [await passedOver(), await passedOver()];
    await unlucky.gym.book(await client.makeMember(), unlucky.startAt);
    await client.moveClock(
      lucky.gym.at(0, "23:31"),
      lucky.waiter,
      unlucky.waiter,
    );
    expect(await startsOf(lucky.waiter)).toContain(lucky.startAt);
    expect((await bookingNotices(client, lucky.waiter))[0].kind).toBe(
      "slot_won",
    );
    expect(await waitsOf(unlucky.waiter)).toMatchObject([
      { passedOver: null, place: 1 },
    ]);
  });

  it("shows when a wait ends, and says so when it does", async () => {
    const { gym, line } = await lineOf(1);
    expect(await waitsOf(line[0])).toMatchObject([
      { endsAt: gym.at(1, "07:00") },
    ]);
    await client.moveClock(gym.at(1, "07:00"), ...line);
    expect(await waitsOf(line[0])).toEqual([]);
    expect(await bookingNotices(client, line[0])).toMatchObject([
      { kind: "wait_lapsed" },
    ]);
  });

  it.each([
    [
      "a move",
      ({ gym, holder, id }) =>
        client.call(bookingRoutes.move, {
          as: holder,
          params: { id },
          body: { startAt: gym.at(1, "12:00") },
        }),
    ],
    [
      "a deleted account",
      ({ holder }) =>
        client.call(privacyRoutes.deleteAccount, {
          as: holder,
          body: { password: holder.password },
        }),
    ],
    ["a new booth", ({ gym }) => client.makeBooth(gym.id)],
  ])("hands on a slot freed by %s", async (_, free) => {
    const scene = await lineOf(1);
    await free(scene);
    expect(await startsOf(scene.line[0])).toEqual([scene.startAt]);
  });

  it("allows two waits, keeps the place on a repeat, and can be stopped", async () => {
    const { gym, startAt, holder, line, id } = await lineOf(2);
    const [as, other] = line;
    expect((await gym.wait(as, startAt, 30)).body).toMatchObject({
      place: 1,
      noticeMinutes: 30,
    });
    expect(outcomeOf(await gym.wait(holder, startAt))).toBe("already_booked");
    expect(outcomeOf(await gym.wait(as, gym.at(2, "10:00")))).toBe("slot_free");
    const more = [gym.at(2, "10:00"), gym.at(3, "10:00")];
    for (const time of more) await gym.book(await client.makeMember(), time);
    expect(outcomeOf(await gym.wait(as, more[0]))).toBe(201);
    expect(outcomeOf(await gym.wait(as, more[1]))).toBe("wait_limit");

    const params = { id: (await waitsOf(as))[0].id };
    expect(
      (await client.send(bookingRoutes.stopWaiting, { as: other, params }))
        .status,
    ).toBe(404);
    await client.call(bookingRoutes.stopWaiting, { as, params });
    await cancelBooking(client, holder, id);
    expect(await startsOf(as)).toEqual([]);
    expect(await startsOf(other)).toEqual([startAt]);
  });

  it("passes over a member whose notice has run out, even before the sweep", async () => {
    const { gym, startAt, holder, line, id } = await lineOf(2);
    await gym.wait(line[1], startAt, 60);
    await server.clock.moveTo(new Date(gym.at(1, "07:01")));
    await client.refresh(holder, ...line);
    expect(await waitsOf(line[0])).toEqual([]);
    expect(outcomeOf(await gym.wait(line[0], startAt))).toBe("notice_too_long");
    await cancelBooking(client, holder, id);
    expect(await startsOf(line[0])).toEqual([]);
    expect(await startsOf(line[1])).toEqual([startAt]);
  });
});

describe("staff's changes", () => {
  const changeGym = (gym, body, confirm) =>
    client.send(locationAdminRoutes.changeLocation, {
      params: { id: gym.id },
      query: { confirm },
      body,
    });
  const edits = {
    "closing the date": [
      "closure",
      (gym, confirm) => changeGym(gym, { closedDates: [gym.day(1)] }, confirm),
    ],
    "closing ten minutes into the slot": [
      "closure",
      (gym, confirm) =>
        changeGym(
          gym,
          { openHours: everyDay({ open: "06:00", close: "10:10" }) },
          confirm,
        ),
    ],
    "an out-of-order span": [
      "out_of_order",
      (gym, confirm) =>
        client.send(bookingAdminRoutes.addOutage, {
          params: { id: gym.booths[0].id },
          query: { confirm },
          body: { startAt: gym.at(1, "10:29"), endAt: gym.at(1, "12:00") },
        }),
    ],
  };

  it.each(Object.keys(edits))(
    "counts the bookings that %s hits, then cancels them and offers others",
    async (name) => {
      const [cause, edit] = edits[name];
      const { gym, startAt, holder, line } = await lineOf(1);
      const spared = gym.at(2, "09:00");
      await gym.book(holder, spared);
      expect(await edit(gym)).toMatchObject({
        status: 409,
        body: { code: "bookings_affected", count: 1 },
      });
      expect(await gym.stateAt(startAt)).toBe("taken");

      expect((await edit(gym, true)).status).toBeLessThan(300);
      expect(await gym.stateAt(startAt)).toBeUndefined();
      expect((await gym.book(line[0], startAt)).status).toBe(422);
      expect(await startsOf(holder)).toEqual([spared]);
      expect(await bookingNotices(client, holder)).toMatchObject([
        {
          kind: `booking_${cause}`,
          body: expect.stringMatching(
            /nearest free slots:(\n.* \d\d:\d\d · .*){3}$/,
          ),
          link: `/find-slot?type=golf&locationId=${gym.id}`,
        },
      ]);
      expect(await waitsOf(line[0])).toEqual([]);
      expect(await bookingNotices(client, line[0])).toMatchObject([
        { kind: "wait_ended" },
      ]);
      const sheet = await client.call(bookingAdminRoutes.daySheet, {
        params: { id: gym.id },
        query: { date: gym.day(1) },
      });
      expect(sheet.items).toMatchObject([
        { memberId: holder.id, state: "cancelled", cancelledFor: cause },
      ]);
    },
  );

  it("cancels the bookings of a booth that stops being bookable", async () => {
    const { gym, holder } = await lineOf(0);
    await client.call(locationAdminRoutes.changeFacility, {
      params: { id: gym.booths[0].id },
      query: { confirm: true },
      body: { bookable: false },
    });
    expect(await bookingsOf(client, holder)).toMatchObject([
      { cancelledFor: "out_of_order" },
    ]);
  });

  it("marks a day out of order until the span is removed", async () => {
    const gym = await bookingGym(client);
    const params = { id: gym.id };
    const tomorrow = async () =>
      (
        await client.call(slotRoutes.slotDays, {
          params,
          query: { type: "golf" },
        })
      ).items[1].state;
    const outage = await client.call(bookingAdminRoutes.addOutage, {
      params: { id: gym.booths[0].id },
      body: {
        startAt: gym.at(1, "00:00"),
        endAt: gym.at(2, "00:00"),
        note: "Torn net",
      },
    });
    expect(await tomorrow()).toBe("out_of_order");
    expect(
      (await client.call(bookingAdminRoutes.outages, { params })).items,
    ).toEqual([outage]);
    await client.call(bookingAdminRoutes.removeOutage, {
      params: { id: outage.id },
    });
    expect(await tomorrow()).toBe("open");
  });
});

describe("finding a slot", () => {
  const at = (lat: number, types?) =>
    bookingGym(client, types, { lat, lng: 130 });
  const find = (query) =>
    client.send(slotRoutes.findSlots, { query: { type: "golf", ...query } });

  it("lists the earliest in the window, at the gym named and those nearby", async () => {
    const [home, near] = [await at(33), await at(33.01)];
    await at(33.005, ["nail"]);
    await at(34);
    await home.book(await client.makeMember(), home.at(1, "18:00"));
    const { body } = await find({
      locationId: home.id,
      date: home.day(1),
      from: "18:00",
      to: "19:00",
    });
    expect(
      body.items.map((slot) => [
        slot.startAt,
        slot.locationId,
        Math.round(slot.distanceKm),
      ]),
    ).toEqual([
      [home.at(1, "18:00"), near.id, 1],
      [home.at(1, "18:30"), home.id, 0],
      [home.at(1, "18:30"), near.id, 1],
    ]);
  });

  it("keeps a distant home gym, and takes a window over midnight", async () => {
    const home = await at(40);
    const { body } = await find({
      locationId: home.id,
      lat: 41,
      lng: 130,
      from: "23:30",
      to: "00:30",
    });
    expect(body.items.map(({ startAt }) => startAt)).toEqual([
      home.at(0, "23:30"),
      home.at(1, "00:00"),
      home.at(1, "23:30"),
    ]);
    expect(body.items[0].distanceKm).toBeCloseTo(111.2, 0);
    expect((await find({ lat: 41 })).status).toBe(422);
  });

  it("leaves out the days that it is told to", async () => {
    const home = await at(46);
    const search = { locationId: home.id, from: "23:30", perGym: 2 };
    const exceptDates = `${home.day(0)},${home.day(2)}`;
    const { body } = await find({ ...search, exceptDates });
    expect(body.items.map(({ startAt }) => startAt)).toEqual([
      home.at(1, "23:30"),
      home.at(3, "23:30"),
    ]);
    expect((await find({ ...search, exceptDates: "today" })).status).toBe(422);
  });

  it("runs a day's window on past its midnight, and gives as many as are asked for", async () => {
    const home = await at(42);
    const { body } = await find({
      locationId: home.id,
      date: home.day(12),
      from: "23:00",
      to: "01:00",
      perGym: 5,
    });
    expect(body.items.map(({ startAt }) => startAt)).toEqual([
      home.at(12, "23:00"),
      home.at(12, "23:30"),
      home.at(13, "00:00"),
      home.at(13, "00:30"),
    ]);
  });

  it("suggests the same hour nearby or on the next day when a day is shut, and not the midnight after it", async () => {
    const [home, near] = [await at(44), await at(44.01)];
    const shut = (gym, days) =>
      client.call(locationAdminRoutes.changeLocation, {
        params: { id: gym.id },
        body: { closedDates: days.map(gym.day) },
      });
    const best = async () => {
      const query = { type: "golf", startAt: home.at(2, "19:00") };
      const [{ locationId, startAt }] = (
        await client.call(slotRoutes.nearestSlots, {
          params: { id: home.id },
          query,
        })
      ).items;
      return [locationId, startAt];
    };
    await shut(home, [1, 2]);
    expect(await best()).toEqual([near.id, home.at(2, "19:00")]);
    await shut(near, [2]);
    expect(await best()).toEqual([home.id, home.at(3, "19:00")]);
  });

  it("learns a member's usual time from their bookings", async () => {
    const gym = await at(46, ["golf", "nail"]);
    const as = await client.makeMember();
    const usual = () => client.call(bookingRoutes.usualTimes, { as });
    expect(await usual()).toEqual({ byType: {}, overall: null });
    await gym.book(as, gym.at(1, "19:30"));
    await gym.book(as, gym.at(2, "07:00"), "nail");
    expect(await usual()).toEqual({
      byType: { golf: "19:30", nail: "07:00" },
      overall: "07:00",
    });
  });
});
