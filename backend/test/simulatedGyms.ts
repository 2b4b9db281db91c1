import { crowdLevel } from "@gym/contract/door/crowding/occupancy";
import { DAY, HOUR, MINUTE } from "@gym/contract/platform/durations";
import type { TestMember } from "@gym/contract/sandbox/controls";
import { makeGymWithDoor } from "./door";
import type { startTestServer } from "./server";
import {
  CAPACITY,
  isWaking,
  seededChance,
  STAY_SPREAD,
  stayOf,
  usualPeople,
} from "./simulatedCrowd";

type TestServer = Awaited<ReturnType<typeof startTestServer>>;

export interface SimulatedGym {
  stayMinutes: number;
  missedShare: number;
  /** Whether the same members miss their exits, nine times in ten, rather than anyone by chance. */
  byHabit?: boolean;
}

const READ_EVERY = 10 * MINUTE;

async function openGym(
  { client }: TestServer,
  gym: SimulatedGym,
  seed: number,
) {
  const chance = seededChance(seed);
  const door = await makeGymWithDoor(client, { capacity: CAPACITY });
  const members = await client.makeMembers(Math.ceil(10_000 / gym.stayMinutes));
  const inside = new Map<TestMember, number>();
  const backAt = new Map<TestMember, number>();
  const score = { readings: 0, right: 0, openVisitsRight: 0, peopleOff: 0 };

  function chanceOfMissing(member: TestMember): number {
    if (!gym.byHabit) return gym.missedShare;
    const place = members.indexOf(member) / members.length;
    return place < (gym.missedShare - 0.1) / 0.8 ? 0.9 : 0.1;
  }

  async function liveMinute(now: number): Promise<void> {
    const leaving = [...inside.keys()].filter((one) => inside.get(one)! <= now);
    for (const member of leaving) inside.delete(member);
    const scanning = leaving.filter(
      (member) => chance.next() >= chanceOfMissing(member),
    );
    const arriving: TestMember[] = [];
    const expected = usualPeople(now) / gym.stayMinutes;
    for (let left = chance.poisson(expected); left > 0; left--) {
      const rested = members.filter((one) => (backAt.get(one) ?? 0) <= now);
      const member = rested[Math.floor(chance.next() * rested.length)]!;
      const stay = stayOf(gym.stayMinutes, chance.factor(STAY_SPREAD));
      inside.set(member, now + stay);
      backAt.set(member, now + 5 * HOUR);
      arriving.push(member);
    }
    await client.refresh(...scanning, ...arriving);
    await Promise.all([door.exit(...scanning), door.enter(...arriving)]);
  }

  async function read(): Promise<void> {
    await door.heartbeat();
    const [{ level }, staff] = await Promise.all([
      door.occupancy(),
      door.exactOccupancy(),
    ]);
    const truth = crowdLevel(inside.size, CAPACITY);
    score.readings++;
    score.right += Number(level === truth);
    score.openVisitsRight += Number(
      crowdLevel(staff.count, CAPACITY) === truth,
    );
    score.peopleOff += Math.abs(staff.estimate - inside.size);
  }

  const result = () => ({
    ...gym,
    right: score.right / score.readings,
    openVisitsRight: score.openVisitsRight / score.readings,
    peopleOff: score.peopleOff / score.readings,
  });
  return { liveMinute, read, result };
}

/** Opens new gyms at midnight, walks members through their doors over HTTP, and scores the public level in waking hours. */
export async function simulateGyms(
  test: TestServer,
  gyms: SimulatedGym[],
  { days, scoredFromDay }: { days: number; scoredFromDay: number },
) {
  const { clock, sweeper } = test.server;
  const start = Math.ceil(Number(clock.now()) / DAY) * DAY + 15 * HOUR;
  const open = [];
  for (const [index, gym] of gyms.entries())
    open.push(await openGym(test, gym, index + 1));
  for (let now = start; now < start + days * DAY; now += MINUTE) {
    await clock.moveTo(new Date(now));
    if (now % HOUR === 0) await sweeper.catchUp(clock.now());
    await Promise.all(open.map((gym) => gym.liveMinute(now)));
    const isScored = now >= start + (scoredFromDay - 1) * DAY && isWaking(now);
    if (!isScored || now % READ_EVERY !== 0) continue;
    await clock.moveTo(new Date(now + MINUTE / 2));
    await Promise.all(open.map((gym) => gym.read()));
  }
  return open.map((gym) => gym.result());
}
