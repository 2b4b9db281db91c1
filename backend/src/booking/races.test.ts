import { bookingRoutes } from "@gym/contract/booking/bookings";
import { DAY } from "@gym/contract/platform/durations";
import { locationAdminRoutes } from "@gym/contract/office/locations";
import { privacyRoutes } from "@gym/contract/members/accounts/privacy";
import { sql } from "kysely";
import { afterAll, describe, expect, it, onTestFinished } from "vitest";
import { membershipOf } from "#test/membership";
import { bookingGym, bookingsOf, cancelBooking, tally } from "#test/booking";
import { postgresUrl, runSql } from "#test/database";
import { startTestServer } from "#test/server";
import { spawnServer } from "#test/serverProcess";
import pg from "pg";

describe.runIf(postgresUrl)("races between two server processes", async () => {
  // A skipped group is still collected.
  if (!postgresUrl) return void it.skip("needs PostgreSQL");
  const { client, server, db, environment, stop } = await startTestServer();
  await client.moveClock("2041-03-25T09:10:00+09:00");
  const second = await spawnServer(environment);
  afterAll(async () => {
    await second.stop();
    await stop();
  });
  const via = (turn: number) => (turn % 2 ? second.client : client);

  async function untilBlocked(count: number) {
    const blocked = async () =>
      (
        await runSql(
          environment.DATABASE_URL,
          "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
        )
      ).length;
    await expect.poll(blocked).toBeGreaterThanOrEqual(count);
  }

  /** Lets the racers read, holds `count` of them at their write, runs `meanwhile`, and lets them all go. */
  async function atTheWrite(count: number, race, meanwhile = async () => {}) {
    const barrier = new pg.Client(environment.DATABASE_URL);
    await barrier.connect();
    // A locked row breaks up a batch, so that its racers can be counted. A lone racer leaves the gym free to edit.
    await barrier.query(
      count > 1
        ? "begin; select from location for update"
        : "begin; lock table booking in exclusive mode",
    );
    const answers = Promise.all(race());
    await untilBlocked(count)
      .then(meanwhile)
      .finally(() => barrier.end());
    return answers;
  }

  const close = (gym) =>
    client.call(locationAdminRoutes.changeLocation, {
      params: { id: gym.id },
      query: { confirm: true },
      body: { closedDates: [gym.day(1)] },
    });

  async function manyOnOneSlot() {
    const gym = await bookingGym(client);
    const members = await client.makeMembers(200);
    return tally(
      await atTheWrite(8, () =>
        members.map((member, turn) =>
          gym.book(member, gym.at(1, "10:00"), "golf", via(turn)),
        ),
      ),
    );
  }

  async function oneOnManySlots() {
    const gym = await bookingGym(client, ["golf", "nail"]);
    const member = await client.makeMember();
    return tally(
      await atTheWrite(8, () =>
        Array.from({ length: 20 }, (_, turn) =>
          gym.book(
            member,
            gym.at(1 + (turn % 10), turn < 10 ? "10:00" : "12:00"),
            turn < 10 ? "golf" : "nail",
            via(turn),
          ),
        ),
      ),
    );
  }

  async function againstAClosure() {
    const gym = await bookingGym(client);
    const member = await client.makeMember();
    return tally(
      await atTheWrite(
        1,
        () => [gym.book(member, gym.at(1, "10:00"), "golf", second.client)],
        () => close(gym),
      ),
    );
  }

  async function againstCancellingTheMembership() {
    const member = await client.makeMember();
    const gym = await bookingGym(client);
    const currentPeriodEnd = new Date(Date.parse(gym.at(1, "10:00")) + DAY);
    await db
      .updateTable("membership")
      .set({ currentPeriodEnd })
      .where("memberId", "=", member.id)
      .execute();
    return tally(
      await atTheWrite(
        1,
        () => [gym.book(member, gym.at(5, "10:00"), "golf", second.client)],
        () => membershipOf(client, member).cancel(),
      ),
    );
  }

  it("gives one slot to exactly one of 200 members", async () => {
    expect(await manyOnOneSlot()).toEqual({ 201: 1, slot_taken: 199 });
  });

  it("gives one member exactly two of 20 slots", async () => {
    expect(await oneOnManySlots()).toEqual({ 201: 2, booking_limit: 18 });
  });

  it("refuses a booking that was decided before a closure", async () => {
    expect(await againstAClosure()).toEqual({ gym_closed: 1 });
  });

  it("refuses a booking that was decided before the membership was cancelled", async () => {
    expect(await againstCancellingTheMembership()).toEqual({
      past_membership_end: 1,
    });
  });

  it("refuses a booking that arrives while a closure has yet to commit", async () => {
    const gym = await bookingGym(client);
    const member = await client.makeMember();
    let booking;
    server.platform.events.gymEditing.listen(
      "booking/closureService",
      async (_tx, { id }) => {
        if (id !== gym.id) return;
        booking = gym.book(member, gym.at(1, "10:00"), "golf", second.client);
        await untilBlocked(1);
      },
    );
    await close(gym);
    expect(tally([await booking])).toEqual({ gym_closed: 1 });
  });

  it("leaves nothing booked when a closure lands among bookings and cancellations", async () => {
    const gym = await bookingGym(client);
    const members = await client.makeMembers(48);
    const slots = await gym.slots(gym.day(1));
    const answers = await Promise.all(
      members.map(async (member, turn) => {
        const answer = await gym.book(
          member,
          slots[turn].startAt,
          "golf",
          via(turn),
        );
        if (turn === 10) await close(gym);
        return turn % 3 || answer.status !== 201
          ? answer
          : cancelBooking(via(turn), member, answer.body.id);
      }),
    );
    expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
    for (const member of members)
      expect(await bookingsOf(client, member, "upcoming")).toEqual([]);
  });

  it("lets one of ten moves win a slot, and the others keep theirs", async () => {
    const gym = await bookingGym(client);
    const members = await client.makeMembers(10);
    const held = await Promise.all(
      members.map(
        async (member, turn) =>
          (await gym.book(member, gym.at(1, `0${turn}:00`))).body,
      ),
    );
    const startAt = gym.at(1, "12:00");
    const answers = await atTheWrite(8, () =>
      members.map((as, turn) =>
        via(turn).send(bookingRoutes.move, {
          as,
          params: { id: held[turn].id },
          body: { startAt },
        }),
      ),
    );
    expect(tally(answers)).toEqual({ 200: 1, slot_taken: 9 });
    for (const [turn, member] of members.entries())
      expect(await bookingsOf(client, member)).toEqual([
        answers[turn].status === 200 ? answers[turn].body : held[turn],
      ]);
  });

  it("never leaves a member waiting for a slot that freed as they joined the line", async () => {
    const gym = await bookingGym(client);
    const members = await client.makeMembers(40);
    const slots = (await gym.slots(gym.day(1))).slice(0, 20);
    for (const [turn, { startAt }] of slots.entries()) {
      const [holder, waiter] = [members[turn], members[turn + 20]];
      const { id } = (await gym.book(holder, startAt)).body;
      const [waited] = await Promise.all([
        gym.wait(waiter, startAt),
        cancelBooking(via(turn), holder, id),
      ]);
      const won = await bookingsOf(client, waiter, "upcoming");
      expect([
        [201, 1],
        [409, 0],
      ]).toContainEqual([waited.status, won.length]);
    }
  });

  it("never deadlocks when members leave, with bookings and waits, while staff save their gyms", async () => {
    const url = new URL(environment.DATABASE_URL);
    url.searchParams.set("application_name", "racer");
    const ask = (text: string) => runSql(environment.DATABASE_URL, text);
    const deadlocks = () =>
      ask(
        "select deadlocks from pg_stat_database where datname = current_database()",
      );
    const before = await deadlocks();
    const racer = await spawnServer({ ...environment, DATABASE_URL: url.href });
    onTestFinished(() => racer.stop());
    const via = racer.client;
    const ways = [
      (as) => membershipOf(via, as).cancel(),
      (as) =>
        via.send(privacyRoutes.deleteAccount, {
          as,
          body: { password: as.password },
        }),
      (as, id) => cancelBooking(via, as, id),
    ];
    for (const [first, other] of [
      [0, 0],
      [1, 1],
      [0, 1],
      [2, 2],
      [2, 0],
    ]) {
      // Each holds the slot that the other waits for, at a different gym.
      const gyms = [await bookingGym(client), await bookingGym(client)];
      const members = [await client.makeMember(), await client.makeMember()];
      const times = [gyms[0].at(5, "10:00"), gyms[1].at(6, "10:00")];
      const ids = [];
      for (const n of [0, 1])
        ids.push((await gyms[n].book(members[n], times[n])).body.id);
      for (const n of [0, 1])
        expect((await gyms[n].wait(members[1 - n], times[n])).status).toBe(201);
      await db
        .updateTable("membership")
        .set({ currentPeriodEnd: new Date(gyms[0].at(2, "10:00")) })
        .where(
          "memberId",
          "in",
          members.map(({ id }) => id),
        )
        .execute();
      const save = ({ id }) =>
        via.send(locationAdminRoutes.changeLocation, {
          params: { id },
          body: { name: `Gym ${id}` },
        });
      // The saves are first in the queue for the gyms, so the members meet them with whatever they have locked.
      let leaving;
      const saves = await atTheWrite(
        2,
        () => gyms.map(save),
        async () => {
          leaving = [first, other].map((way, n) =>
            ways[way](members[n], ids[n]),
          );
          await untilBlocked(4);
        },
      );
      const answers = [...saves, ...(await Promise.all(leaving))];
      expect(answers.filter(({ status }) => status >= 300)).toEqual([]);
      expect(
        await db
          .selectFrom("booking")
          .select("id")
          .where("id", "in", ids)
          .where("state", "=", "booked")
          .execute(),
      ).toEqual([]);
    }
    // A retry would hide a deadlock from the answers, but not from this count, which a connection reports as it closes.
    await racer.stop();
    await expect
      .poll(() =>
        ask(
          "select from pg_stat_activity where datname = current_database() and application_name = 'racer'",
        ),
      )
      .toEqual([]);
    expect(await deadlocks()).toEqual(before);
  });

  it("keeps a suspended member's booking when their payment commits as the sweep reaches it", async () => {
    const gym = await bookingGym(client);
    const member = await client.makeMember();
    const { id } = (await gym.book(member, gym.at(1, "10:00"))).body;
    const payment = new pg.Client(environment.DATABASE_URL);
    await payment.connect();
    onTestFinished(() => payment.end());
    // What a payment holds and writes; the release falls due, for both processes' sweeps, before it commits.
    await payment.query("begin");
    await payment.query(
      "select from location where id = $1 for no key update",
      [gym.id],
    );
    await db
      .updateTable("booking")
      .set({ releaseAt: await client.now() })
      .where("id", "=", id)
      .execute();
    const sweep = server.sweeper.drain(server.services.releases.sweeps);
    await untilBlocked(1);
    await payment.query("update booking set release_at = null where id = $1", [
      id,
    ]);
    await payment.query("commit");
    await sweep;
    expect(await bookingsOf(client, member)).toMatchObject([
      { state: "booked" },
    ]);
  });

  it("shows one process's booking in the other's slots", async () => {
    const gym = await bookingGym(client);
    const first = async () =>
      (await gym.slots(gym.day(1), "golf", second.client))[0]?.state;
    await expect.poll(first).toBe("free");
    await gym.book(await client.makeMember(), gym.at(1, "00:00"));
    await expect.poll(first).toBe("taken");
  });

  it("loses each of the first four races once the constraints are dropped and the versions frozen", async () => {
    await sql`
      drop index uq_booking_slot;
      alter table booking drop constraint ex_booking_overlap;
      create function freeze_version() returns trigger language plpgsql
        as 'begin new.version = tg_argv[0]; return new; end';
      create function reset_guard() returns trigger language plpgsql
        as 'begin update booking_guard set version = 0 where member_id = new.member_id; return null; end';
      create trigger frozen after insert or update on booking_guard for each row when (new.version > 0) execute function reset_guard();
    `.execute(db);
    expect((await manyOnOneSlot())[201]).toBeGreaterThan(1);
    expect((await oneOnManySlots())[201]).toBeGreaterThan(2);
    expect(await againstCancellingTheMembership()).toEqual({ 201: 1 });
    // Only a closure keeps the version: adding a booth must still reach the servers' memory.
    await sql`
      create trigger frozen before update on location for each row when (new.closed_dates <> '[]') execute function freeze_version(2)
    `.execute(db);
    expect(await againstAClosure()).toEqual({ 201: 1 });
  });
});
