import { DAY, HOUR, MINUTE } from "@gym/contract/platform/durations";
import { sql } from "kysely";
import { randomUUID } from "node:crypto";
import { expect, onTestFinished, test, vi } from "vitest";
import { bookingGym } from "#test/booking";
import { makeGymWithDoor } from "#test/door";
import { membershipOf } from "#test/membership";
import { useTestServer } from "#test/server";
import { after } from "../time/clock";
import { rowSweep } from "./rowSweep";

const { client, server, db, wait } = await useTestServer();
const { clock, platform, sweeper } = server;
const logged = vi.spyOn(platform.log, "error").mockImplementation(() => {});
await client.moveClock("2041-03-25T09:10:00+09:00");

const rowsOf = async (text) => (await sql.raw(text).execute(db)).rows;
const pass = (time, ...members) =>
  client.moveClock(after(clock.now(), time), ...members);
const setAside = (sweep) =>
  rowsOf(`select key, failures from set_aside where sweep = $$${sweep}$$`);

await rowsOf(
  `create function refuse() returns trigger language plpgsql as $$ begin raise 'Refused'; end $$`,
);

/** Makes SQL fail on the rows that match, until the function that it returns is called. */
async function breakRows(change, table, condition) {
  await rowsOf(
    `create trigger broken before ${change} on ${table} for each row when (${condition}) execute function refuse()`,
  );
  const mend = () => rowsOf(`drop trigger if exists broken on ${table}`);
  onTestFinished(mend);
  return mend;
}

const periodsPaid = async (members) =>
  (
    await rowsOf(
      `select periods_paid from membership where member_id in (${members.map(({ id }) => `'${id}'`)}) order by 1`,
    )
  ).map((row) => row.periodsPaid);

test("a row that keeps failing waits longer each time, holds up no jump of the clock, and is done once mended", async () => {
  const [bad, good] = await client.makeMembers(2);
  const mend = await breakRows(
    "insert",
    "payment",
    `new.member_id = '${bad.id}'`,
  );
  await membershipOf(client, bad).passPeriodEnd();
  const waits = [];
  for (let turn = 0; turn < 8; turn++) {
    const [{ retryAt }] = await rowsOf("select retry_at from set_aside");
    waits.push(Math.round((retryAt - clock.now()) / MINUTE));
    await client.moveClock(retryAt);
  }
  expect(waits.slice(1)).toEqual([2, 4, 8, 16, 32, 64, 64]);

  await pass(2 * 365 * DAY);
  expect(await periodsPaid([bad, good])).toEqual([1, 26]);
  const [{ failures }] = await setAside("renewals");
  expect(failures).toBeLessThan(100);

  await mend();
  await pass(2 * HOUR);
  expect(await periodsPaid([bad])).not.toEqual([1]);
  expect(await setAside("renewals")).toEqual([]);
});

test("a charge whose outcome cannot be recorded holds up no other, and is taken once", async () => {
  const members = await client.makeMembers(3);
  const [bad] = members;
  const mend = await breakRows(
    "insert or update",
    "payment",
    `new.member_id = '${bad.id}' and new.state = 'paid'`,
  );
  const chargesBefore = (await membershipOf(client, bad).charges()).length;
  await membershipOf(client, bad).passPeriodEnd();
  await pass(3 * HOUR);
  expect(await periodsPaid(members)).toEqual([1, 2, 2]);
  expect(await setAside("unsettled payments")).toMatchObject([
    { failures: expect.toSatisfy((count) => count > 1) },
  ]);

  await mend();
  await pass(2 * HOUR);
  expect(await periodsPaid(members)).toEqual([2, 2, 2]);
  expect(await rowsOf("select from set_aside")).toEqual([]);
  for (const member of members)
    expect(await membershipOf(client, member).charges()).toHaveLength(
      chargesBefore + 1,
    );
});

async function twoBookings(members) {
  const gym = await bookingGym(client, ["golf", "golf"]);
  for (const member of members) await gym.book(member, gym.at(1, "10:00"));
  return gym;
}

// Each gives two members a row that will fall due. `waiting` tells the rows that the sweep has yet to do.
test.each([
  {
    sweep: "overlong visits",
    table: "visit",
    waiting: "exit_at is null",
    make: async (members) => (await makeGymWithDoor(client)).enter(...members),
  },
  {
    sweep: "notice delivery",
    table: "notice",
    waiting: "deliver_at is not null",
    make: ([first, second]) =>
      Promise.all(
        [first, second].map((as) => membershipOf(client, as).cancel()),
      ),
  },
  {
    sweep: "unused photos",
    table: "photo",
    waiting: "true",
    make: (members) =>
      db
        .insertInto("photo")
        .values(
          members.map(({ id }) => ({
            id: randomUUID(),
            memberId: id,
            createdAt: clock.now(),
            reviewAt: clock.now(),
          })),
        )
        .execute(),
  },
  {
    sweep: "attendance",
    table: "booking",
    waiting: "state = 'booked'",
    make: twoBookings,
  },
  {
    sweep: "suspended members' bookings",
    table: "booking",
    waiting: "state = 'booked'",
    async make(members) {
      await twoBookings(members);
      await db
        .updateTable("booking")
        .set({ releaseAt: clock.now() })
        .where("state", "=", "booked")
        .execute();
    },
  },
  {
    sweep: "lapsed waits",
    table: "booking_wait",
    waiting: "true",
    async make(members) {
      const gym = await twoBookings(await client.makeMembers(2));
      for (const member of members) await gym.wait(member, gym.at(1, "10:00"));
    },
  },
])(
  "$sweep: one row's failure leaves the other done",
  async ({ sweep, table, waiting, make }) => {
    const [bad, good] = await client.makeMembers(2);
    await make([bad, good]);
    const left = async () =>
      (
        await rowsOf(
          `select member_id from ${table} where ${waiting} and member_id in ('${bad.id}', '${good.id}') group by 1`,
        )
      ).map((row) => row.memberId);
    expect(await left()).toHaveLength(2);
    const mend = await breakRows(
      "update or delete",
      table,
      `old.member_id = '${bad.id}'`,
    );
    await pass(2 * DAY);
    expect(await left()).toEqual([bad.id]);
    expect(await setAside(sweep)).not.toEqual([]);

    await mend();
    await pass(2 * HOUR);
    expect(await left()).toEqual([]);
    expect(await setAside(sweep)).toEqual([]);
  },
);

test("crowd history: one gym's failure leaves the other's hour recorded", async () => {
  const doors = [await makeGymWithDoor(client), await makeGymWithDoor(client)];
  const [bad, good] = doors.map(({ locationId }) => locationId);
  await breakRows("insert", "crowd_day", `new.location_id = '${bad}'`);
  for (let time = 0; time <= 2 * HOUR; time += 5 * MINUTE) {
    for (const door of doors) await door.heartbeat();
    await pass(5 * MINUTE);
  }
  expect(await rowsOf("select distinct location_id from crowd_day")).toEqual([
    { locationId: good },
  ]);
  expect(await setAside("crowd history")).toMatchObject([{ key: bad }]);
});

test("work that throws, or leaves its row due, is set aside until the row is gone", async () => {
  const keys = ["done", "forgotten", "throws"];
  await db
    .insertInto("tryCounter")
    .values(keys.map((key) => ({ key, count: 1, expiresAt: clock.now() })))
    .execute();
  const sweep = rowSweep(platform, {
    name: "careless",
    table: "tryCounter",
    key: "key",
    dueAt: "expiresAt",
    where: sql`key = any(${keys})`,
    batch: 10,
    async work(tx, due) {
      await tx
        .deleteFrom("tryCounter")
        .where("key", "in", due)
        .where("key", "<>", "forgotten")
        .execute();
      if (due.includes("throws")) throw new Error("Broken");
    },
  });
  await sweeper.drain([sweep]);
  expect(await sweep.nextDue()).toBeNull();
  expect((await setAside("careless")).map(({ key }) => key).sort()).toEqual(
    keys.slice(1),
  );

  await db.deleteFrom("tryCounter").where("key", "in", keys).execute();
  await sweep.nextDue();
  expect(sweep.setAside).toBe(0);
});

test("of 505 renewals one throws: the rest renew, and that one is reported until it is done", async () => {
  const members = await client.makeMembers(505);
  const bad = members[250];
  const mend = await breakRows(
    "insert",
    "payment",
    `new.member_id = '${bad.id}'`,
  );
  await membershipOf(client, bad).passPeriodEnd();
  expect(await periodsPaid(members)).toEqual([1, ...Array(504).fill(2)]);
  expect(logged).toHaveBeenCalledWith(
    {
      sweep: "renewals",
      key: bad.id,
      err: expect.objectContaining({ message: "Refused" }),
    },
    "A row was set aside",
  );

  sweeper.start();
  const health = () => sweeper.health.get("renewals");
  const patiently = { timeout: 20_000 };
  await expect
    .poll(health, patiently)
    .toMatchObject({ setAside: 1, failures: 0 });
  await mend();
  await wait(2 * HOUR);
  await expect
    .poll(health, patiently)
    .toMatchObject({ setAside: 0, failures: 0 });
  expect(await periodsPaid([bad])).toEqual([2]);
});
