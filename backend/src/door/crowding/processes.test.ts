import { SECOND } from "@gym/contract/platform/durations";
import type { Occupancy } from "@gym/contract/door/crowding/occupancy";
import { gateRoutes } from "@gym/contract/door/entry/scan";
import { gateAdminRoutes } from "@gym/contract/office/gates";
import { locationAdminRoutes } from "@gym/contract/office/locations";
import { authRoutes } from "@gym/contract/members/accounts/auth";
import { entryRoutes } from "@gym/contract/door/entry/visit";
import { expect, onTestFinished, test, vi } from "vitest";
import { bookingGym } from "#test/booking";
import { postgresUrl, runSql } from "#test/database";
import { codeOf, makeDoor, makeGymWithDoor } from "#test/door";
import { openEventStream } from "#test/eventStream";
import { spawnServer } from "#test/serverProcess";
import { scratchStorage } from "#test/storage";

const soon = <Result>(check: () => Result | Promise<Result>) =>
  vi.waitFor(check, { timeout: 20 * SECOND });

async function sharedDatabase() {
  const { environment, remove } = await scratchStorage();
  onTestFinished(remove);
  const start = async () => {
    const server = await spawnServer(environment);
    onTestFinished(async () => void (await server.stop("SIGKILL")));
    return server;
  };
  return { environment, start };
}

test.runIf(postgresUrl)(
  "a scan on one process reaches a watcher on another, also after the database connections drop",
  async () => {
    const { environment, start } = await sharedDatabase();
    const a = await start();
    const door = await makeGymWithDoor(a.client);
    const members = await a.client.makeMembers(8);
    await door.enter(...members.slice(0, 4));

    const b = await start();
    const { events } = await openEventStream<Occupancy>(
      `${b.url}/occupancy/${door.locationId}/stream`,
    );
    const watcherSees = (count: number) =>
      soon(() => expect(events.at(-1)?.count).toBe(count));
    expect(events[0]?.count).toBe(4);
    await door.enter(members[4]!);
    await watcherSees(5);

    const code = await codeOf(a.client, members[5]!);
    await runSql(
      environment.DATABASE_URL!,
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and pid <> pg_backend_pid()`,
    );
    // Sent until it is answered, as a gate does.
    const verdict = await soon(() => door.scan(code, "in", "during the break"));
    expect(verdict.open).toBe(true);
    await watcherSees(6);

    const body = {
      token: await soon(() => codeOf(a.client, members[6]!)),
      direction: "in" as const,
    };
    const race = await Promise.all(
      [a, b, a, b].map(({ client }, n) =>
        soon(() =>
          client.call(gateRoutes.scan, {
            as: door,
            body: { ...body, scanId: `${n}` },
          }),
        ),
      ),
    );
    expect(race.filter(({ open }) => open)).toHaveLength(1);
    await watcherSees(7);

    await a.client.call(gateAdminRoutes.revokeGate, {
      params: { id: door.id },
    });
    await soon(() => expect(events.at(-1)?.level).toBeNull());
    const refused = await b.client.send(gateRoutes.heartbeat, { as: door });
    expect(refused.status).toBe(401);
  },
  120 * SECOND,
);

test.runIf(postgresUrl)(
  "what a process changed just before it was killed reaches the other",
  async () => {
    const { environment, start } = await sharedDatabase();
    const url = environment.DATABASE_URL!;
    await runSql(
      url,
      `alter database ${new URL(url).pathname.slice(1)} set search_path = public, pg_catalog`,
    );
    const a = await start();
    const gym = await bookingGym(a.client);
    const door = await makeDoor(a.client, gym.id);
    const stolen = await a.client.makeGate(gym.id);
    const closing = await makeGymWithDoor(a.client);
    const [visitor, leaver, latecomer] = await a.client.makeMembers(3);
    const b = await start();
    const startAt = gym.at(2, "12:00");
    const seenByB = async () => ({
      key: (await b.client.send(gateRoutes.identity, { as: stolen })).status,
      token: (await b.client.send(entryRoutes.issueCode, { as: leaver }))
        .status,
      count: (
        await b.client.call(gateAdminRoutes.exactOccupancy, {
          params: { locationId: gym.id },
        })
      ).count,
      slot: (await gym.slots(gym.day(2), "golf", b.client)).find(
        (slot) => slot.startAt === startAt,
      )?.state,
      opens: (
        await b.client.call(gateRoutes.scan, {
          as: closing,
          body: { token: await codeOf(b.client, latecomer!), direction: "in" },
        })
      ).open,
    });
    const before = await seenByB();
    expect(before).toMatchObject({ count: 0, slot: "free", opens: true });
    expect(Math.max(before.key, before.token)).toBeLessThan(300);

    // A kill loses only the last few milliseconds' news. This stand-in loses all that follows, on every run.
    await runSql(
      url,
      `create function public.pg_notify(text, text) returns void language sql
       as $$ select pg_catalog.pg_notify($1, $2) where $2 like '%"alive"%' $$`,
    );
    await door.enter(visitor!);
    expect((await gym.book(visitor!, startAt)).status).toBe(201);
    await a.client.call(authRoutes.logOut, {
      body: { refreshToken: leaver!.refreshToken },
    });
    await a.client.call(locationAdminRoutes.changeLocation, {
      params: { id: closing.locationId },
      body: { closedDates: [gym.day(0), gym.day(1)] },
    });
    await a.client.call(gateAdminRoutes.revokeGate, {
      params: { id: stolen.id },
    });
    await a.stop("SIGKILL");

    await vi.waitFor(
      async () =>
        expect(await seenByB()).toEqual({
          key: 401,
          token: 401,
          count: 1,
          slot: "taken",
          opens: false,
        }),
      { timeout: 20 * SECOND, interval: SECOND },
    );
  },
  120 * SECOND,
);
