import { bookingRoutes } from "@gym/contract/booking/bookings";
import { cautionRoutes } from "@gym/contract/booking/cautions";
import { slotRoutes } from "@gym/contract/booking/slots";
import { privacyRoutes } from "@gym/contract/members/accounts/privacy";
import { inboxRoutes } from "@gym/contract/members/inbox";
import {
  bookingAdminRoutes,
  cautionAdminRoutes,
} from "@gym/contract/office/bookings";
import { locationAdminRoutes } from "@gym/contract/office/locations";
import { sandboxRoutes } from "@gym/contract/sandbox/controls";
import { describe, expect, it } from "vitest";
import {
  bookingGym,
  bookingNotices,
  bookingsOf,
  cancelBooking,
  outcomeOf,
  waitsOf,
} from "#test/booking";
import { makeDoor } from "#test/door";
import { useTestServer } from "#test/server";

const { client, server, db } = await useTestServer();
await client.moveClock("2041-03-25T09:10:00+09:00");

const changeGym = (gym, body, query = {}) =>
  client.send(locationAdminRoutes.changeLocation, {
    params: { id: gym.id },
    query,
    body,
  });

describe("a booth that breaks", () => {
  it("moves its bookings to a free twin without asking, ahead of those who wait, and asks about the rest", async () => {
    const gym = await bookingGym(client, ["golf", "golf"]);
    const [moved, hit, inTwin] = await client.makeMembers(3);
    await gym.book(moved, gym.at(1, "10:00"));
    await gym.book(hit, gym.at(1, "15:00"));
    await gym.book(inTwin, gym.at(1, "15:00"));
    const breakUntil = (time, query?) =>
      gym.breakBooth(
        gym.booths[0].id,
        gym.at(1, "09:00"),
        gym.at(1, time),
        query,
      );

    expect((await breakUntil("18:00")).body).toMatchObject({
      count: 1,
      bookings: [
        { memberId: hit.id, startAt: gym.at(1, "15:00"), outcome: "cancelled" },
      ],
    });
    expect(await bookingsOf(client, moved)).toMatchObject([
      { facilityName: "Booth A" },
    ]);
    expect((await breakUntil("12:00")).status).toBe(201);
    expect(await bookingsOf(client, moved)).toMatchObject([
      { state: "booked", facilityName: "Booth B", startAt: gym.at(1, "10:00") },
    ]);
    expect(await bookingNotices(client, moved)).toMatchObject([
      { kind: "booking_new_booth", body: expect.stringContaining("Booth B") },
    ]);
    expect(await gym.stateAt(gym.at(1, "10:00"))).toBe("taken");
  });

  it("never makes a no-show of a booking that it hits after the start", async () => {
    const [closing, lone, twinned] = [
      await bookingGym(client),
      await bookingGym(client),
      await bookingGym(client, ["golf", "golf"]),
    ];
    const gyms = [closing, lone, twinned];
    const members = await client.makeMembers(4);
    for (const [n, gym] of gyms.entries())
      await gym.book(members[n], gym.at(1, "10:00"));
    const inside = await bookingGym(client, ["golf", "golf"]);
    await inside.book(members[3], inside.at(1, "10:00"));
    await client.moveClock(closing.at(1, "10:05"), ...members);
    await (await makeDoor(client, inside.id)).enter(members[3]);
    await changeGym(
      closing,
      { closedDates: [closing.day(1)] },
      { confirm: true },
    );
    for (const gym of [lone, twinned, inside])
      await gym.breakBooth(
        gym.booths[0].id,
        gym.at(1, "10:05"),
        gym.at(1, "12:00"),
        { confirm: true },
      );

    await client.moveClock(closing.at(1, "11:30"), ...members);
    const outcomes = await Promise.all(
      members.map(async (member) => {
        const [{ state, cancelledFor }] = await bookingsOf(client, member);
        return [
          cancelledFor ?? state,
          (await bookingNotices(client, member))[0].kind,
        ];
      }),
    );
    expect(outcomes).toEqual([
      ["closure", "booking_closure"],
      ["out_of_order", "booking_out_of_order"],
      ["out_of_order", "booking_new_booth"],
      ["attended", "booking_new_booth"],
    ]);
  });

  it("shows on the gym's page with its end, machines too, and without staff's note", async () => {
    const gym = await client.makeGym();
    const [startAt, endAt] = [
      "2041-01-01T00:00:00.000Z",
      "2041-06-01T03:00:00.000Z",
    ];
    await client.call(bookingAdminRoutes.addOutage, {
      params: { id: gym.facilities[0].id },
      body: { startAt, endAt, note: "Ring the supplier", label: "Treadmill 2" },
    });
    const { items } = await client.call(slotRoutes.outOfOrder, {
      params: { id: gym.id },
    });
    expect(items).toMatchObject([
      {
        type: "machines",
        label: "Treadmill 2",
        until: { at: endAt, utcOffsetMinutes: 540 },
      },
    ]);
  });
});

describe("staff's agreement", () => {
  it("covers only the bookings that they were shown", async () => {
    const gym = await bookingGym(client);
    const [first, second] = await client.makeMembers(2);
    const close = (query?) =>
      changeGym(gym, { closedDates: [gym.day(1)] }, query);
    await gym.book(first, gym.at(1, "10:00"));
    const asked = (await close()).body;
    await gym.book(second, gym.at(1, "11:00"));
    const askedAgain = (await close({ confirm: true, seen: asked.seen })).body;
    expect(askedAgain).toMatchObject({ code: "bookings_affected", count: 2 });
    expect(await bookingsOf(client, first, "upcoming")).toHaveLength(1);
    expect((await close({ confirm: true, seen: askedAgain.seen })).status).toBe(
      200,
    );
  });

  it("is asked for a new time zone, after which bookings keep their time of day or are cancelled", async () => {
    const gym = await bookingGym(client);
    const elsewhere = await bookingGym(client, ["nail"]);
    const members = await client.makeMembers(4);
    const [at19, at21, clashing, waiter] = members;
    // Bangkok's 19:00 is Tokyo's 21:00, which another member holds.
    await gym.book(at19, gym.at(1, "19:00"));
    await gym.book(at21, gym.at(1, "21:00"));
    await gym.book(clashing, gym.at(2, "10:00"));
    await elsewhere.book(clashing, gym.at(2, "12:00"));
    await gym.wait(waiter, gym.at(1, "19:00"));
    const correct = (query?) =>
      changeGym(gym, { timeZone: "Asia/Bangkok" }, query);

    expect((await changeGym(gym, { timeZone: "Asia/Seoul" })).status).toBe(200);
    const asked = (await correct()).body;
    expect(
      asked.bookings.map(({ outcome, utcOffsetMinutes }) => [
        outcome,
        utcOffsetMinutes,
      ]),
    ).toEqual([
      ["retimed", 540],
      ["retimed", 540],
      ["cancelled", 540],
    ]);
    await correct({ confirm: true });
    expect(await bookingsOf(client, at19)).toMatchObject([
      { state: "booked", startAt: gym.at(1, "21:00"), utcOffsetMinutes: 420 },
    ]);
    const told = await Promise.all(
      members.map(async (as) => (await bookingNotices(client, as))[0]),
    );
    expect(told).toMatchObject([
      { kind: "booking_retimed", body: expect.stringContaining("19:00") },
      { kind: "booking_retimed", body: expect.stringContaining("21:00") },
      { kind: "booking_time_zone", body: expect.stringContaining("10:00") },
      { kind: "wait_ended", body: expect.stringContaining("19:00") },
    ]);
    expect(await waitsOf(client, waiter)).toEqual([]);
  });
});

describe("confirmations", () => {
  const mails = [];
  server.platform.providers.mailer.on("sent", (mail) => mails.push(mail));
  async function lastMailTo({ email }) {
    await client.call(sandboxRoutes.outbox, { query: { to: email } });
    return mails.findLast(({ to }) => to === email);
  }
  async function memberWhoseAddressIs(emailVerified: boolean) {
    const member = await client.makeMember();
    await db
      .updateTable("member")
      .set({ emailVerified })
      .where("id", "=", member.id)
      .execute();
    return member;
  }
  const unread = async (as) =>
    (await client.call(inboxRoutes.notices, { as })).items.filter(
      ({ kind, read }) => kind.startsWith("confirmed") && !read,
    );

  it("go by e-mail with a calendar file that each move and the cancellation update", async () => {
    const gym = await bookingGym(client, ["golf"], { name: "Ebisu" });
    const as = await memberWhoseAddressIs(true);
    const { id } = (await gym.book(as, gym.at(1, "10:00"))).body;
    const made = await lastMailTo(as);
    expect(made.text).toMatch(
      /Golf at Ebisu, Booth A, on .* 10:00\.\nBring flat shoes.*\nArrive within 15 minutes/,
    );
    await client.call(bookingRoutes.move, {
      as,
      params: { id },
      body: { startAt: gym.at(1, "12:00") },
    });
    const moved = await lastMailTo(as);
    await cancelBooking(client, as, id);
    const cancelled = await lastMailTo(as);

    const fields = ({ calendarFile }) =>
      ["UID", "SEQUENCE", "STATUS"].map(
        (name) => new RegExp(`^${name}:(.*)\r$`, "m").exec(calendarFile)[1],
      );
    expect([made, moved, cancelled].map(fields)).toEqual([
      [id, "0", "CONFIRMED"],
      [id, "1", "CONFIRMED"],
      [id, "2", "CANCELLED"],
    ]);
    expect(made.calendarFile).toMatch(/END:VCALENDAR\r\n$/);
    expect(await unread(as)).toEqual([]);
  });

  it("carry no file to an address that may be a stranger's", async () => {
    const gym = await bookingGym(client);
    const as = await memberWhoseAddressIs(false);
    await gym.book(as, gym.at(1, "10:00"));
    const { subject, calendarFile } = await lastMailTo(as);
    expect([subject, calendarFile]).toEqual([
      "Your booking is confirmed",
      undefined,
    ]);
  });

  it("tell a member what staff did for them, under the member's own limits", async () => {
    const gym = await bookingGym(client);
    const [member, other] = [
      await memberWhoseAddressIs(true),
      await client.makeMember(),
    ];
    const book = (day, time) =>
      client.send(bookingAdminRoutes.book, {
        params: { id: member.id },
        body: { locationId: gym.id, type: "golf", startAt: gym.at(day, time) },
      });
    const params = {
      id: member.id,
      bookingId: (await book(1, "10:00")).body.id,
    };
    const move = (startAt) =>
      client.send(bookingAdminRoutes.move, { params, body: { startAt } });
    expect(
      [
        await book(1, "10:00"),
        await book(1, "12:00"),
        await book(2, "10:00"),
        await book(3, "10:00"),
        await move(gym.at(2, "12:00")),
        await move(gym.at(3, "12:00")),
      ].map(outcomeOf),
    ).toEqual([200, "daily_limit", 201, "booking_limit", "daily_limit", 200]);
    const cancel = (id) =>
      client.send(bookingAdminRoutes.cancel, { params: { ...params, id } });
    expect((await cancel(other.id)).status).toBe(404);
    expect((await cancel(member.id)).body.state).toBe("cancelled");
    await lastMailTo(member);
    expect((await unread(member)).map(({ kind }) => kind).sort()).toEqual([
      "confirmed_booking",
      "confirmed_cancellation",
    ]);
  });

  it("carry the safety notes until their present wording has been read, and no booking fails for them", async () => {
    const gym = await bookingGym(client, ["whitening"]);
    const as = await memberWhoseAddressIs(true);
    const params = { type: "whitening" };
    const unreadNote = async () =>
      (await client.call(cautionRoutes.unread, { as })).items.find(
        ({ type }) => type === "whitening",
      );
    const read = (version) =>
      client.send(cautionRoutes.markRead, { as, params, body: { version } });
    expect((await gym.book(as, gym.at(1, "10:00"))).status).toBe(201);
    expect((await lastMailTo(as)).text).toContain("do not swallow the gel");
    await read((await unreadNote()).version);
    await gym.book(as, gym.at(2, "10:00"));
    expect((await lastMailTo(as)).text).not.toContain("gel");
    expect((await read(1)).status).toBe(404);

    const reword = (en) =>
      client.send(cautionAdminRoutes.change, {
        params,
        body: { version: 0, texts: { en, ja: "注意" } },
      });
    expect(
      [
        await reword("Rinse."),
        await reword("Rinse."),
        await reword("Spit."),
      ].map(outcomeOf),
    ).toEqual([200, 200, "edit_conflict"]);
    expect(await unreadNote()).toMatchObject({
      version: 1,
      texts: { en: "Rinse." },
    });
    await read(1);
    await read(0);
    const readings = async () =>
      (
        await client.call(cautionAdminRoutes.readings, {
          params: { id: as.id },
        })
      ).items;
    expect(await readings()).toMatchObject([{ type: "whitening", version: 1 }]);
    expect(
      (await client.call(privacyRoutes.exportData, { as })).cautionsRead,
    ).toEqual(await readings());
    await client.call(privacyRoutes.deleteAccount, {
      as,
      body: { password: as.password },
    });
    expect(await readings()).toEqual([]);
  });
});
