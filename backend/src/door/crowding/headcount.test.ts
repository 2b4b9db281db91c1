import { HOUR, MINUTE } from "@gym/contract/platform/durations";
import { opensDoor, type Scan } from "@gym/contract/door/entry/scan";
import fc from "fast-check";
import { expect, test, vi } from "vitest";
import { makeGymWithDoor } from "#test/door";
import { useTestServer } from "#test/server";
import { after } from "#platform/time/clock";

const { client, server, db } = await useTestServer();
const { clock } = server;
const { entry, visits, crowding, headcount } = server.services;

const doors = [await makeGymWithDoor(client), await makeGymWithDoor(client)];
const gates = doors.map(({ id, locationId }) => ({ gateId: id, locationId }));
const members = (await client.makeMembers(6)).map(({ id }) => id);

const counts = () =>
  gates.map(({ locationId }) => crowding.exactOccupancy(locationId).count);

async function openInDatabase() {
  const rows = await db
    .selectFrom("visit")
    .select("locationId")
    .where("exitAt", "is", null)
    .where("entryAt", ">", after(clock.now(), -4 * HOUR))
    .execute();
  return gates.map(
    (gate) => rows.filter((row) => row.locationId === gate.locationId).length,
  );
}

const who = fc.constantFrom(...members);
const gym = fc.nat(gates.length - 1);
const step = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({
      do: fc.constant("scan"),
      who,
      gym,
      direction: fc.constantFrom("in", "in", "out"),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      do: fc.constantFrom("repeat", "reuse"),
      which: fc.nat(),
    }),
  },
  // No sum of these comes near four hours, so the real time that a run takes decides nothing.
  {
    weight: 3,
    arbitrary: fc.record({
      do: fc.constant("wait"),
      minutes: fc.constantFrom(7, 49, 147, 245),
    }),
  },
  fc.record({ do: fc.constant("leave"), who }),
  fc.record({ do: fc.constantFrom("sweep", "reload", "empty"), gym }),
);
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

/** Runs steps on the server and on a plain model of who is where. */
class History {
  private minute = 0;
  private readonly inside = new Map<string, { gym: number; since: number }>();
  private readonly scans: { gym: number; scan: Scan; reason: string }[] = [];

  expected = () =>
    gates.map(
      (_, gym) =>
        [...this.inside.values()].filter(
          (visit) => visit.gym === gym && this.minute - visit.since < 240,
        ).length,
    );

  async take(step: Step) {
    switch (step.do) {
      case "scan": {
        const { token } = await entry.issue(step.who);
        const scan = {
          token,
          direction: step.direction,
          scanId: `${this.scans.length}`,
        };
        const reason = await entry.scan(gates[step.gym]!, scan);
        expect(opensDoor(reason)).toBe(true);
        this.scans.push({ gym: step.gym, scan, reason });
        if (step.direction === "out") return this.inside.delete(step.who);
        return this.inside.set(step.who, { gym: step.gym, since: this.minute });
      }
      case "repeat":
      case "reuse": {
        const earlier = this.scans[step.which % this.scans.length];
        if (!earlier) return;
        const { gym, scan, reason } = earlier;
        const scanId = step.do === "repeat" ? scan.scanId : undefined;
        const again = await entry.scan(gates[gym]!, { ...scan, scanId });
        return expect(scanId ? again : opensDoor(again)).toBe(
          scanId ? reason : false,
        );
      }
      case "wait":
        this.minute += step.minutes;
        return clock.moveTo(after(clock.now(), step.minutes * MINUTE));
      case "leave": {
        const { visit } = await visits.presence(step.who);
        this.inside.delete(step.who);
        return visit && visits.leave(step.who, visit.id);
      }
      case "sweep":
        return visits.sweeps[0]!.run(clock.now());
      case "reload":
        return headcount.reload();
      case "empty":
        for (const [member, { gym }] of this.inside)
          if (gym === step.gym) this.inside.delete(member);
        return visits.emptyGym(gates[step.gym]!.locationId);
    }
  }
}

const emptyAll = () =>
  Promise.all(gates.map(({ locationId }) => visits.emptyGym(locationId)));

test("through random scans, repeats, lost exits and passing time, the count is the open visits", async () => {
  const steps = fc.array(step, { maxLength: 40, size: "max" });
  await fc.assert(
    fc.asyncProperty(steps, async (steps) => {
      await emptyAll();
      const history = new History();
      for (const step of steps) {
        await history.take(step);
        expect(counts()).toEqual(history.expected());
        expect(await openInDatabase()).toEqual(history.expected());
      }
    }),
    { seed: 5, numRuns: 60 },
  );
});

test("a scan is not lost to a reading of the database that it overlaps", async () => {
  await emptyAll();
  for (let round = 0; round < 30; round++) {
    const gate = gates[round % 2]!;
    await Promise.all(
      members.flatMap((member) => [
        entry
          .issue(member)
          .then(({ token }) => entry.scan(gate, { token, direction: "in" })),
        headcount.reload(),
      ]),
    );
    expect(counts()).toEqual(round % 2 ? [0, 6] : [6, 0]);
  }
});

test("a visit that no process announced is counted by itself", async () => {
  await emptyAll();
  const { locationId } = gates[0]!;
  await db
    .insertInto("visit")
    .values({ memberId: members[0]!, locationId, entryAt: clock.now() })
    .execute();
  for (let second = 0; second < 60; second++) server.platform.memory.tick();
  await vi.waitFor(() => expect(counts()).toEqual([1, 0]), { timeout: 20_000 });
});
