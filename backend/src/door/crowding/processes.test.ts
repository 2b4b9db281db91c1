import { SECOND } from "@gym/contract/platform/durations";
import type { Occupancy } from "@gym/contract/door/crowding/occupancy";
import { gateRoutes } from "@gym/contract/door/entry/scan";
import { gateAdminRoutes } from "@gym/contract/office/gates";
import { expect, onTestFinished, test, vi } from "vitest";
import { postgresUrl, runSql } from "#test/database";
import { codeOf, makeGymWithDoor } from "#test/door";
import { openEventStream } from "#test/eventStream";
import { spawnServer } from "#test/serverProcess";
import { scratchStorage } from "#test/storage";

const soon = <Result>(check: () => Result | Promise<Result>) =>
  vi.waitFor(check, { timeout: 20 * SECOND });

test.runIf(postgresUrl)(
  "a scan on one process reaches a watcher on another, also after the database connections drop",
  async () => {
    const { environment, remove } = await scratchStorage();
    onTestFinished(remove);
    const start = async () => {
      const server = await spawnServer(environment);
      onTestFinished(async () => void (await server.stop("SIGKILL")));
      return server;
    };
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
