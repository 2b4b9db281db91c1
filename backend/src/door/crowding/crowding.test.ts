import { HOUR, MINUTE, SECOND } from "@gym/contract/platform/durations";
import {
  crowdingRoutes,
  type CrowdingEvent,
} from "@gym/contract/door/crowding/live";
import type { Occupancy } from "@gym/contract/door/crowding/occupancy";
import { entryRoutes } from "@gym/contract/door/entry/visit";
import { gateAdminRoutes } from "@gym/contract/office/gates";
import { locationAdminRoutes } from "@gym/contract/office/locations";
import fc from "fast-check";
import { randomUUID } from "node:crypto";
import { Writable } from "node:stream";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { makeDoor, makeGymWithDoor } from "#test/door";
import { openEventStream } from "#test/eventStream";
import { startTestServer, useTestServer } from "#test/server";
import { localDayAt } from "#platform/time/localDay";
import { MOST_UNSENT_BYTES, sendEvent } from "./eventStreams";

const { client, server, wait } = await useTestServer();
/** Time passes, and no job runs. */
const soon = (check: () => void) => vi.waitFor(check, { timeout: 20 * SECOND });

async function watch<Data = Occupancy>(path: string) {
  const stream = await openEventStream<Data>(client.url + path);
  onTestFinished(stream.close);
  return stream;
}

describe("the level", () => {
  test("turns medium at 40 % and high at 75 %, and the count may pass the capacity", async () => {
    const door = await makeGymWithDoor(client, { capacity: 20 });
    const seen: Record<number, string | null> = {};
    for (const member of await client.makeMembers(21)) {
      await door.enter(member);
      const { count, level } = await door.occupancy();
      seen[count ?? 0] = level;
    }
    expect(seen).toMatchObject({
      4: "low",
      7: "low",
      8: "medium",
      14: "medium",
      15: "high",
      21: "high",
    });
  });

  test("needs every gate in use to have been heard within ten minutes", async () => {
    const front = await makeGymWithDoor(client);
    const level = async () => (await front.occupancy()).level;
    expect(await level()).toBeNull();
    await front.heartbeat();
    const back = await makeDoor(client, front.locationId);
    expect(await level()).toBe("low");

    await back.heartbeat();
    await wait(9 * MINUTE);
    await front.enter(...(await client.makeMembers(5)));
    expect(await level()).toBe("low");
    await wait(61 * SECOND);
    expect(await front.occupancy()).toMatchObject({ count: null, level: null });
    expect(await front.count()).toBe(5);

    await client.call(gateAdminRoutes.revokeGate, { params: { id: back.id } });
    expect(await front.occupancy()).toMatchObject({ count: 5, level: "low" });
  });

  test("leaves out visits past four hours, whether the closing job is late or runs twice", async () => {
    const door = await makeGymWithDoor(client);
    const early = await client.makeMembers(15);
    await door.enter(...early);
    await wait(3 * HOUR);
    await door.enter(...(await client.makeMembers(15)));
    expect(await door.occupancy()).toMatchObject({ count: 30, level: "high" });

    await wait(HOUR + MINUTE);
    await client.refresh(early[0]!);
    await door.heartbeat();
    for (let runs = 0; runs <= 2; runs++) {
      expect(await door.occupancy()).toMatchObject({ count: 15, level: "low" });
      const { items } = await client.call(entryRoutes.visits, { as: early[0] });
      const { entryAt, exitAt, closedBy } = items[0]!;
      expect(Date.parse(exitAt!) - Date.parse(entryAt)).toBe(4 * HOUR);
      expect(closedBy).toBe("timeout");
      await server.services.visits.sweeps[0]!.run(server.clock.now());
    }
  });
});

describe("below four, a stranger", () => {
  test.each([40, 4, 2])(
    "reads the same whoever comes and goes, in a gym for %i",
    async (capacity) => {
      const door = await makeGymWithDoor(client, { capacity });
      await door.heartbeat();
      const empty = await door.occupancy();
      expect(empty).toMatchObject({ count: null, level: "low" });
      expect(empty.updatedAt).toMatch(/:00\.000Z$/);
      for (const member of await client.makeMembers(3)) {
        await wait(2 * MINUTE);
        await door.enter(member);
        expect(await door.occupancy()).toEqual(empty);
      }
      expect(await door.count()).toBe(3);
    },
  );

  test("reads the same at a gym that nobody visits, whichever gates send heartbeats", async () => {
    const members = await client.makeMembers(3);
    const step = fc.record({
      gate: fc.nat(1),
      does: fc.constantFrom("heartbeat", "enter", "enter", "exit", "refuse"),
      who: fc.constantFrom(...members),
      // No sum of these is the 10 minutes at which data goes stale, where milliseconds would decide.
      minutes: fc.constantFrom(3, 3, 6, 15),
    });
    const { entry } = server.services;
    async function twoDoors() {
      const front = await makeGymWithDoor(client, { capacity: 4 });
      return [front, await makeDoor(client, front.locationId)];
    }
    const runs = fc.asyncProperty(
      fc.array(step, { minLength: 6, maxLength: 12 }),
      async (steps) => {
        const [used, unvisited] = [await twoDoors(), await twoDoors()];
        for (const { gate, does, who, minutes } of steps) {
          // On a whole minute, so that the two gyms' heartbeats fall in the same one.
          await wait(minutes * MINUTE - (server.clock.now() % MINUTE));
          if (does === "heartbeat")
            for (const doors of [used, unvisited])
              await doors[gate].heartbeat();
          else if (does === "refuse") await used[gate].scan("not a code");
          else {
            const { token } = await entry.issue(who.id);
            await used[gate].scan(token, does === "enter" ? "in" : "out");
          }
          expect(await used[0].occupancy()).toEqual(
            await unvisited[0].occupancy(),
          );
        }
      },
    );
    await fc.assert(runs, { seed: 2, numRuns: 15 });
  });

  test("is not told the time of the last scan once the gate has died", async () => {
    const door = await makeGymWithDoor(client);
    await door.heartbeat();
    const { updatedAt } = await door.occupancy();
    await wait(3 * MINUTE);
    await door.enter(await client.makeMember());
    await wait(11 * MINUTE);
    expect(await door.occupancy()).toMatchObject({ level: null, updatedAt });
  });

  test("gets no event until the fourth person is in", async () => {
    const door = await makeGymWithDoor(client);
    await door.heartbeat();
    const members = await client.makeMembers(4);
    const { events } = await watch(`/occupancy/${door.locationId}/stream`);
    for (const member of members) {
      await door.enter(member);
      // A new watcher makes the server send whatever it has gathered.
      await watch(`/occupancy/${door.locationId}/stream`);
    }
    await soon(() =>
      expect(events.map(({ count }) => count)).toEqual([null, 4]),
    );
  });
});

describe("a stream", () => {
  test("reports a new capacity, repeats itself each minute, and turns stale unprompted", async () => {
    const door = await makeGymWithDoor(client);
    await door.enter(...(await client.makeMembers(4)));
    const { events } = await watch(`/occupancy/${door.locationId}/stream`);
    expect(events).toEqual([await door.occupancy()]);

    await client.call(locationAdminRoutes.changeLocation, {
      params: { id: door.locationId },
      body: { capacity: 5 },
    });
    await soon(() => expect(events[1]).toMatchObject({ level: "high" }));
    await wait(MINUTE);
    await soon(() => expect(events[2]).toEqual(events[1]));
    await wait(10 * MINUTE);
    await soon(() => expect(events.at(-1)).toMatchObject({ level: null }));
  });

  test("carries several gyms, as the poll does, and then only the one that changed", async () => {
    const [a, b] = [
      await makeGymWithDoor(client),
      await makeGymWithDoor(client),
    ];
    const ids = [a.locationId, b.locationId, a.locationId, randomUUID()].join();
    const { events } = await watch<CrowdingEvent>(
      `/occupancy/stream?ids=${ids}`,
    );
    const { items } = await client.call(crowdingRoutes.occupancies, {
      query: { ids },
    });
    expect(items).toHaveLength(2);
    expect(events[0]!.items).toEqual(items);

    await b.heartbeat();
    await soon(() =>
      expect(events[1]?.items).toMatchObject([
        { locationId: b.locationId, level: "low" },
      ]),
    );
  });

  test("says when a gym is edited, and when it opens or closes by the clock", async () => {
    const { id } = await client.makeGym();
    const { events } = await watch(`/live?watch=gyms,gym/${id}`);
    const told = () =>
      events.filter(({ changed }) => changed?.includes(`gym/${id}`));
    const tomorrow = localDayAt("Asia/Tokyo", +server.clock.now() + 24 * HOUR);
    await client.call(locationAdminRoutes.changeLocation, {
      params: { id },
      body: { closedDates: [tomorrow.date] },
    });
    await soon(() => expect(told()[0].changed).toContain("gyms"));
    await server.clock.moveTo(new Date(tomorrow.start));
    await soon(() =>
      expect(told().at(-1).now).toBeGreaterThanOrEqual(tomorrow.start),
    );
  });

  test("is refused for an unknown gym, or for too many", async () => {
    const params = { locationId: randomUUID() };
    const ids = Array.from({ length: 101 }, () => randomUUID()).join();
    const answers = [
      await client.send(crowdingRoutes.occupancyStream, { params }),
      await client.send(crowdingRoutes.occupanciesStream, { query: { ids } }),
    ];
    expect(answers.map(({ status }) => status)).toEqual([404, 422]);
  });

  test("is forgotten when its watcher hangs up", async () => {
    const { id } = await client.makeGym();
    const { watches } = server.services;
    await soon(() => expect(watches.watcherCount).toBe(0));
    const stream = await watch(`/occupancy/${id}/stream`);
    expect(watches.watcherCount).toBe(1);
    stream.close();
    await soon(() => expect(watches.watcherCount).toBe(0));
  });

  test("is cut off rather than left to pile up behind a watcher that does not read", () => {
    const stuck = new Writable({ write() {} });
    let most = 0;
    for (let count = 0; count < 100_000 && !stuck.destroyed; count++) {
      sendEvent(stuck as never, { count });
      most = Math.max(most, stuck.writableLength);
    }
    expect(stuck.destroyed).toBe(true);
    expect(most).toBeLessThan(MOST_UNSENT_BYTES + 100);
  });

  test("is limited for each address, and does not hold up a shutdown", async () => {
    const other = await startTestServer({ STREAMS_PER_ADDRESS: "1" });
    const { id } = await other.client.makeGym();
    const stream = await openEventStream(
      `${other.client.url}/occupancy/${id}/stream`,
    );
    const second = await other.client.send(crowdingRoutes.occupancyStream, {
      params: { locationId: id },
    });
    expect(second).toMatchObject({
      status: 429,
      body: { code: "too_many_streams" },
    });
    const { accessToken } = await other.client.makeMember();
    const own = await fetch(`${other.client.url}/me/live`, {
      headers: { authorization: `Bearer ${accessToken}` },
    });
    expect(own.status).toBe(200);
    await own.body.cancel();
    await other.stop();
    await soon(() => expect(stream.ended).toBe(true));
  });
});
