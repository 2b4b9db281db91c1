import { privacyRoutes } from "@gym/contract/members/accounts/privacy";
import { DAY, HOUR, MINUTE } from "@gym/contract/platform/durations";
import { describe, expect, it } from "vitest";
import { membershipOf } from "#test/membership";
import {
  bookingGym,
  bookingNotices,
  bookingsOf,
  cancelBooking,
  outcomeOf,
} from "#test/booking";
import { makeDoor } from "#test/door";
import { useTestServer } from "#test/server";

const { client, server, db } = await useTestServer();
await client.moveClock("2041-03-25T09:10:00+09:00");

/** Moves the clock as if every job were late. */
async function skipTo(time: string | number, ...members) {
  await server.clock.moveTo(new Date(time));
  await client.refresh(...members);
}
const stateOf = async (member) => (await bookingsOf(client, member))[0].state;

describe("attendance", () => {
  it("follows the gate's scans, on the next read and once settled", async () => {
    const gym = await bookingGym(client, Array(7).fill("golf"));
    const door = await makeDoor(client, gym.id);
    const otherDoor = await makeDoor(client, (await client.makeGym()).id);
    const members = await client.makeMembers(7);
    const [timedOut, early, leftBefore, justInTime, late, elsewhere] = members;
    for (const member of members) await gym.book(member, gym.at(1, "10:00"));
    const reach = (time: string) => skipTo(gym.at(1, time), ...members);

    await reach("05:59");
    await door.enter(timedOut);
    await reach("09:30");
    await door.enter(early, leftBefore);
    await door.exit(leftBefore);
    await otherDoor.enter(elsewhere);
    expect(await stateOf(early)).toBe("booked");
    await reach("10:14");
    expect(await stateOf(late)).toBe("booked");
    await door.enter(justInTime);
    await door.exit(justInTime);
    await reach("10:16");
    await door.enter(late);

    const expected = members.map((member) =>
      [early, justInTime].includes(member) ? "attended" : "no_show",
    );
    expect(await Promise.all(members.map(stateOf))).toEqual(expected);
    const { id } = (await bookingsOf(client, early))[0];
    expect(outcomeOf(await cancelBooking(client, early, id))).toBe(
      "booking_started",
    );
    // An attended booking uses up the day; a missed one does not.
    expect(outcomeOf(await gym.book(early, gym.at(1, "20:00")))).toBe(
      "daily_limit",
    );
    expect(outcomeOf(await gym.book(late, gym.at(1, "20:00")))).toBe(201);

    await client.moveClock(gym.at(1, "11:01"));
    const rows = await db
      .selectFrom("booking")
      .selectAll()
      .where("startAt", "=", new Date(gym.at(1, "10:00")))
      .execute();
    expect(
      members.map(({ id }) => rows.find((row) => row.memberId === id).state),
    ).toEqual(expected);
  });
});

describe("the membership", () => {
  it("releases what lies past a cancelled member's end, for good", async () => {
    const member = await client.makeMember();
    const payer = membershipOf(client, member);
    const end = Date.parse((await payer.membership()).currentPeriodEnd);
    await client.moveClock(new Date(end - 3 * DAY), member);
    const gym = await bookingGym(client);
    const [within, past] = [gym.at(1, "10:00"), gym.at(5, "10:00")];
    await gym.book(member, within);
    expect(outcomeOf(await gym.book(member, past))).toBe(201);
    const waiter = await client.makeMember();
    await gym.wait(waiter, past);

    await payer.cancel();
    expect(outcomeOf(await gym.book(member, gym.at(6, "10:00")))).toBe(
      "past_membership_end",
    );
    expect(outcomeOf(await gym.wait(member, past))).toBe("past_membership_end");
    expect(await stateOf(waiter)).toBe("booked");
    await payer.resume();
    const bookings = await bookingsOf(client, member);
    expect(bookings).toMatchObject([
      { startAt: past, state: "cancelled", cancelledFor: "membership" },
      { startAt: within, state: "booked" },
    ]);
    expect(
      (await client.call(privacyRoutes.exportData, { as: member })).bookings,
    ).toEqual(bookings);
  });

  it("releases a suspended member's booking 2 hours before it starts, unless they pay", async () => {
    const members = await client.makeMembers(3);
    const [unpaid, payer, quitter] = members;
    const payers = members.map((member) => membershipOf(client, member));
    const end = Date.parse((await payers[0].membership()).currentPeriodEnd);
    await client.moveClock(new Date(end - HOUR), ...members);
    const gym = await bookingGym(client, ["golf", "golf", "golf"]);
    const startAt = gym.at(2, "10:00");
    const release = Date.parse(startAt) - 2 * HOUR;
    for (const member of members) await gym.book(member, startAt);
    for (const payer of payers) await payer.setOutcome("decline");
    await client.moveClock(new Date(end + MINUTE), ...members);
    expect(outcomeOf(await gym.book(unpaid, gym.at(3, "10:00")))).toBe(
      "membership_inactive",
    );
    await payers[1].setOutcome("succeed");
    await payers[1].recover();
    await payers[2].cancel();
    expect(await stateOf(quitter)).toBe("cancelled");
    await gym.book(await client.makeMember(), startAt);
    const waiter = await client.makeMember();
    await gym.wait(waiter, startAt, 60);

    await client.moveClock(new Date(release - MINUTE), unpaid);
    expect(await stateOf(unpaid)).toBe("booked");
    await skipTo(release + MINUTE, unpaid);
    expect(await stateOf(unpaid)).toBe("cancelled");
    await client.moveClock(
      new Date(release + 2 * MINUTE),
      unpaid,
      payer,
      waiter,
    );
    expect(await bookingNotices(client, unpaid)).toMatchObject([
      { kind: "booking_released" },
      { kind: "booking_at_risk" },
    ]);
    expect(await stateOf(payer)).toBe("booked");
    expect(await stateOf(waiter)).toBe("booked");
  });
});
