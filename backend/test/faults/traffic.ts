import { authRoutes } from "@gym/contract/members/accounts/auth";
import { MINUTE } from "@gym/contract/platform/durations";
import { bookingRoutes } from "@gym/contract/booking/bookings";
import { gateRoutes } from "@gym/contract/door/entry/scan";
import { entryRoutes } from "@gym/contract/door/entry/visit";
import { membershipRoutes } from "@gym/contract/members/membership/membership";
import { workoutRoutes } from "@gym/contract/habits/workout";
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { freshEmail, PERSON } from "../accounts";
import { bookingGym } from "../booking";
import type { TestClient } from "../client";

const AT_ONCE = 8;
const ENTRY = { exercise: "Squat", sets: 1, reps: 9, weightKg: 0, minutes: 5 };

/**
 * Newcomers who each sign up, pay, book, go in, log a workout and go out. As the app and a gate do, they repeat a
 * request that got a 503, no answer or "still confirming", and nothing else. `servers` are asked in turn.
 */
export async function startTraffic(
  servers: () => TestClient[],
  cardToken: () => string,
) {
  const [first] = servers();
  const gym = await bookingGym(first, ["nail"]);
  const booth = await first.makeBooth(gym.id, "golf", { slotMinutes: 10 });
  const gate = await first.makeGate(gym.id);
  const confirmed = { member: [], booking: [], workout: [] };
  const seen = { unavailable: 0, unanswered: 0 };
  let [turn, slot, isStopping] = [0, 0, false];

  async function insist(route, options, accepted = [200, 201]) {
    for (; ; await sleep(100)) {
      const client = servers()[turn++ % servers().length];
      const answer = await client.send(route, options).catch((error) => {
        if (error instanceof TypeError) return null;
        throw error;
      });
      if (!answer) seen.unanswered++;
      else if (answer.status === 503) seen.unavailable++;
      else if (answer.body.code !== "payment_pending") {
        const { status, body } = answer;
        assert(
          accepted.includes(status),
          `${route.path}: ${status} ${JSON.stringify(body)}`,
        );
        return body;
      }
    }
  }

  async function signUp() {
    const body = {
      ...PERSON,
      email: freshEmail(),
      password: "a long password",
    };
    const answer = await insist(authRoutes.signUp, { body }, [201, 409]);
    // Taken, by a first try whose answer was lost.
    return answer.code ? insist(authRoutes.logIn, { body }) : answer;
  }

  async function scan(as, direction) {
    const { token } = await insist(entryRoutes.issueCode, { as });
    const body = { token, direction, scanId: randomUUID() };
    return (await insist(gateRoutes.scan, { as: gate, body })).reason;
  }

  async function journey() {
    const as = await signUp();
    const card = { cardToken: cardToken() };
    const joined = await insist(membershipRoutes.join, { as, body: card });
    assert.equal(joined.state, "active");
    const startAt = new Date(
      Date.parse(gym.at(1, "00:00")) + slot++ * 10 * MINUTE,
    );
    const wanted = { locationId: gym.id, type: booth.type, startAt };
    confirmed.booking.push(
      (await insist(bookingRoutes.book, { as, body: wanted })).id,
    );
    assert.equal(await scan(as, "in"), "entered");
    const log = { id: randomUUID(), date: gym.day(0), entries: [ENTRY] };
    confirmed.workout.push(
      (await insist(workoutRoutes.create, { as, body: log })).id,
    );
    assert.equal(await scan(as, "out"), "left");
    confirmed.member.push(as.member.id);
  }

  const running = Promise.all(
    Array.from({ length: AT_ONCE }, async (_, index) => {
      // Out of step, so that a fault meets every kind of request.
      await sleep(index * 40);
      for (; !isStopping; await sleep(100)) await journey();
    }),
  );
  running.catch(() => (isStopping = true));

  async function until(isMet: () => boolean) {
    while (!isMet()) await Promise.race([running, sleep(20)]);
  }
  return {
    gym,
    gate,
    seen,
    until,
    /** Waits for a round of journeys to be completed. */
    flows() {
      const goal = confirmed.member.length + AT_ONCE;
      return until(() => confirmed.member.length >= goal);
    },
    /** Waits until that many more requests have been answered with a 503. */
    refused(count = AT_ONCE) {
      const goal = seen.unavailable + count;
      return until(() => seen.unavailable >= goal);
    },
    /** Finishes the journeys under way, and returns the ids of all that was confirmed. */
    async stop() {
      isStopping = true;
      await running;
      return confirmed;
    },
  };
}

/** The stored ids that must equal those confirmed, no more and no fewer. */
export async function assertStoredOnce(
  query: (text: string) => Promise<{ id: string }[]>,
  { member, booking, workout },
) {
  for (const [ids, text] of [
    [member, "select id from member"],
    [member, "select member_id as id from payment where state <> 'failed'"],
    [member, "select member_id as id from payment where state = 'paid'"],
    [member, "select member_id as id from visit"],
    [member, "select member_id as id from visit where closed_by = 'gate'"],
    [booking, "select id from booking"],
    [workout, "select id from workout"],
  ])
    assert.deepEqual(
      (await query(text)).map(({ id }) => id).sort(),
      ids.toSorted(),
      text,
    );
}
