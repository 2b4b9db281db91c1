import { authRoutes } from "@gym/contract/members/accounts/auth";
import { DAY } from "@gym/contract/platform/durations";
import { serviceRoutes } from "@gym/contract/platform/service";
import { reminderRoutes } from "@gym/contract/habits/reminders";
import pg from "pg";
import { expect, onTestFinished, test } from "vitest";
import { LARGEST_BURST } from "#platform/http/overload";
import { bookingGym, tally } from "../booking";
import { postgresUrl } from "../database";
import { codeOf, makeGymWithDoor } from "../door";
import { useTestServer } from "../server";

const { client, environment } = await useTestServer();
const times = (count, send) =>
  Array.from({ length: count }, (_, index) => send(index));

test("right after a year's jump, 200 sign-ins and 1,000 bookings at once are all answered", async () => {
  await client.makeMembers(5);
  await client.moveClock(new Date(Number(await client.now()) + 365 * DAY));
  const gym = await bookingGym(client);
  const members = await client.makeMembers(200);
  const [signIns, bookings] = await Promise.all([
    Promise.all(members.map((body) => client.send(authRoutes.logIn, { body }))),
    Promise.all(
      times(1000, (index) =>
        gym.book(members[index % 200], gym.at(1, "10:00")),
      ),
    ),
  ]);
  expect(tally(signIns)).toEqual({ 200: 200 });
  expect(tally(bookings)).toEqual({ 201: 1, 200: 4, slot_taken: 995 });
});

test.runIf(postgresUrl)(
  "while requests pile up behind every connection, more are shed, and the doors still open",
  async () => {
    const door = await makeGymWithDoor(client);
    const as = await client.makeMember();
    const blocker = new pg.Client(environment.DATABASE_URL);
    await blocker.connect();
    onTestFinished(() => blocker.end());
    await blocker.query("begin; lock table reminder_setting");
    const piled = times(LARGEST_BURST + 300, () =>
      client.send(reminderRoutes.settings, { as }),
    );

    await expect
      .poll(() => client.send(serviceRoutes.config), { timeout: 60_000 })
      .toMatchObject({ status: 503, body: { code: "unavailable" } });
    expect((await client.send(serviceRoutes.health)).status).toBe(200);
    expect(await door.enter(as)).toMatchObject([{ reason: "entered" }]);

    await blocker.query("rollback");
    const { 200: answered, unavailable = 0 } = tally(await Promise.all(piled));
    expect(answered + unavailable).toBe(piled.length);
    expect((await client.send(serviceRoutes.config)).status).toBe(200);
  },
);

test.runIf(postgresUrl)(
  "the health check answers while the doors hold every connection",
  async () => {
    const members = await client.makeMembers(12);
    const blocker = new pg.Client(environment.DATABASE_URL);
    await blocker.connect();
    onTestFinished(() => blocker.end());
    await blocker.query("begin; lock table entry_token");
    const blockedCalls = async () =>
      (
        await blocker.query(
          `select from pg_locks where not granted
           and database = (select oid from pg_database where datname = current_database())`,
        )
      ).rowCount;

    const codes = members.map((member) => codeOf(client, member));
    await expect.poll(blockedCalls).toBe(12);
    expect((await client.send(serviceRoutes.health)).status).toBe(200);

    await blocker.query("rollback");
    expect(new Set(await Promise.all(codes)).size).toBe(12);
  },
);
