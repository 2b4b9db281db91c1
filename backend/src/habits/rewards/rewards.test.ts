import { stepRoutes } from "@gym/contract/habits/body/steps";
import { mealRoutes } from "@gym/contract/habits/meals/meal";
import {
  BOARD_SQUARES,
  rewardRoutes,
} from "@gym/contract/habits/rewards/rewards";
import {
  challengeAdminRoutes,
  prizeAdminRoutes,
  winAdminRoutes,
} from "@gym/contract/office/rewards";
import { workoutRoutes } from "@gym/contract/habits/workout";
import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { signUpByEmail } from "#test/accounts";
import { membershipOf, testCardToken } from "#test/membership";
import { postgresUrl } from "#test/database";
import { makeGymWithDoor } from "#test/door";
import { useTestServer } from "#test/server";
import { addDays } from "#platform/time/localDay";

const { client, server, db } = await useTestServer();
await client.moveClock("2030-03-01T12:00:00+09:00");
const door = await makeGymWithDoor(client);

const today = (offset = 0) =>
  addDays(server.services.challenges.today(), offset);
const passDays = (days, ...members) =>
  client.moveClock(`${today(days)}T12:00:00+09:00`, ...members);
const workout = (date = today(), minutes = 5) => ({
  id: randomUUID(),
  date,
  entries: [{ exercise: "Squat", sets: 1, reps: 10, weightKg: 0, minutes }],
});
const train = (as, body = workout()) =>
  client.call(workoutRoutes.create, { as, body });
const walk = (as, source) =>
  client.call(stepRoutes.create, {
    as,
    body: { date: today(), steps: 9000, source },
  });
const ticketsOf = async (as) =>
  (await client.call(rewardRoutes.challenges, { as })).unusedTickets;
const draw = (as, body = {}) => client.send(rewardRoutes.draw, { as, body });

async function changeOffer(...kinds) {
  for (const { id, kind } of (await client.call(challengeAdminRoutes.list))
    .items) {
    await client.call(challengeAdminRoutes.change, {
      params: { id },
      body: { active: kinds.includes(kind) },
    });
  }
}

async function offerOnly(...kinds) {
  await changeOffer(...kinds);
  await passDays(1);
}

async function stockOnly(stock) {
  for (const { id } of (await client.call(prizeAdminRoutes.list)).items)
    await client.call(prizeAdminRoutes.remove, { params: { id } });
  return client.call(prizeAdminRoutes.create, {
    body: {
      name: { en: "Towel", ja: "タオル" },
      claim: { en: "Call us", ja: "お電話ください" },
      isPrize: true,
      stock,
      weight: 1,
    },
  });
}

test("doing everything earns three tickets a day, even when staff change the challenges", async () => {
  const member = await client.makeMember();
  await door.enter(member);
  await train(member);
  await walk(member, "health_store");
  await client.call(mealRoutes.create, {
    as: member,
    body: {
      id: randomUUID(),
      eatenAt: server.clock.now().toISOString(),
      items: [{ name: "Rice", grams: 150, kcal: 230 }],
    },
  });
  const days = await Promise.all(
    Array.from({ length: 5 }, () =>
      client.call(rewardRoutes.challenges, { as: member }),
    ),
  );
  expect(
    days.map(({ items, unusedTickets }) => [
      items.map(({ done }) => done),
      unusedTickets,
    ]),
  ).toEqual(Array(5).fill([[true, true, true], 3]));

  await changeOffer(
    ...["visit", "workout", "meal", "steps"].filter(
      (kind) => !days[0].items.some((item) => item.kind === kind),
    ),
  );
  expect(await ticketsOf(member)).toBe(3);
});

test("a workout dated before the day of joining earns nothing, and one on that day does", async () => {
  await offerOnly("workout");
  await passDays(1);
  const as = await client.makeMember();
  await train(as, workout(today(-1)));
  expect(await ticketsOf(as)).toBe(0);
  await train(as);
  expect(await ticketsOf(as)).toBe(1);
});

test("a change to the challenges leaves today's and earlier days' as they were", async () => {
  await offerOnly("workout");
  const member = await client.makeMember();
  const kindsToday = async () =>
    (await client.call(rewardRoutes.challenges, { as: member })).items.map(
      ({ kind }) => kind,
    );
  await train(member);
  await passDays(4, member);
  await changeOffer("meal");
  const added = await client.call(challengeAdminRoutes.create, {
    body: {
      kind: "visit",
      title: { en: "Come", ja: "来館" },
      target: 1,
      active: true,
    },
  });
  expect(await kindsToday()).toEqual(["workout"]);
  expect(await ticketsOf(member)).toBe(1);
  await passDays(1, member);
  expect(await kindsToday()).toEqual(["meal", "visit"]);
  await client.call(challengeAdminRoutes.remove, { params: added });
  expect(await kindsToday()).toEqual(["meal", "visit"]);
});

test("minutes add up, and repeating, deleting or re-dating a log earns nothing more", async () => {
  await offerOnly("workout");
  const member = await client.makeMember();
  await train(member, workout(today(), 2));
  expect(
    (await client.call(rewardRoutes.challenges, { as: member })).items,
  ).toMatchObject([{ progress: 2, target: 5, done: false }]);
  const log = await train(member);
  expect(await ticketsOf(member)).toBe(1);

  await client.call(workoutRoutes.correct, {
    as: member,
    params: log,
    body: { ...log, date: today(-1) },
  });
  expect(await ticketsOf(member)).toBe(1);
  await client.call(workoutRoutes.remove, { as: member, params: log });
  await train(member);
  await train(member, workout(today(-2)));
  await train(member, workout(today(3)));
  await passDays(3, member);
  expect(await ticketsOf(member)).toBe(1);
});

test("a log that syncs the next day counts, and so does a visit on a day the app was not opened", async () => {
  await offerOnly("workout", "visit");
  const member = await client.makeMember();
  await door.enter(member);
  await passDays(1, member);
  await train(member, workout(today(-1)));
  await passDays(5, member);
  expect(await ticketsOf(member)).toBe(2);
});

test("typed steps do not count, and measured ones do", async () => {
  await offerOnly("steps");
  const member = await client.makeMember();
  await walk(member, "manual");
  expect(await ticketsOf(member)).toBe(0);
  await walk(member, "watch");
  expect(await ticketsOf(member)).toBe(1);
});

test("nothing is earned, drawn or rolled without a running membership", async () => {
  await offerOnly("workout");
  const prospect = await signUpByEmail(client);
  await train(prospect);
  expect((await draw(prospect)).body.code).toBe("membership_inactive");
  expect((await client.send(rewardRoutes.roll, { as: prospect })).status).toBe(
    403,
  );
  await membershipOf(client, prospect).join(
    await testCardToken(client, "good"),
  );
  expect((await draw(prospect)).body.code).toBe("no_ticket");
});

test("a repeated draw gives the same result and costs no second ticket; staff hand the prize over", async () => {
  await offerOnly("workout", "visit");
  const prize = await stockOnly(5);
  const [member, other] = await client.makeMembers(2);
  await train(member);
  await door.enter(member);
  const { nextTicketId: ticketId } = await client.call(
    rewardRoutes.challenges,
    { as: member },
  );
  expect((await draw(other, { ticketId })).status).toBe(404);
  const [first, second] = await Promise.all([
    draw(member, { ticketId }),
    draw(member, { ticketId }),
  ]);
  expect(first.body).toMatchObject({
    state: "drawn",
    prizeId: prize.id,
    prize: { name: "Towel", claim: "Call us" },
  });
  expect(second.body).toEqual(first.body);
  expect(await ticketsOf(member)).toBe(1);
  const saveOpenForm = () =>
    client.send(prizeAdminRoutes.change, {
      params: prize,
      body: { stock: 5, weight: 2, version: prize.version },
    });
  // The win is no conflict and is not put back; another's edit is one.
  expect((await saveOpenForm()).body).toMatchObject({ stock: 4, weight: 2 });
  expect((await saveOpenForm()).status).toBe(409);

  const query = {
    waiting: true,
    claimCode: first.body.prize.claimCode.toLowerCase(),
  };
  const { items } = await client.call(winAdminRoutes.list, { query });
  const handOvers = await Promise.all(
    [1, 2].map(() =>
      client.send(winAdminRoutes.handOver, { params: items[0] }),
    ),
  );
  expect(handOvers.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect((await client.call(winAdminRoutes.list, { query })).items).toEqual([]);
  expect(
    (
      await client.call(rewardRoutes.tickets, {
        as: member,
        query: { drawn: true },
      })
    ).items,
  ).toMatchObject([{ prize: { handedOverAt: expect.any(String) } }]);
});

test("one roll a day in the chain's zone, and a finished lap draws on the spot", async () => {
  await stockOnly(5);
  const member = await client.makeMember();
  const rolls = await Promise.all(
    Array.from({ length: 20 }, () =>
      client.send(rewardRoutes.roll, { as: member }),
    ),
  );
  const rolled = rolls
    .filter(({ status }) => status === 200)
    .map(({ body }) => body);
  expect(rolled).toMatchObject([{ position: rolled[0].dice, ticket: null }]);
  expect(
    rolls.filter(({ body }) => body.code === "already_rolled"),
  ).toHaveLength(19);

  await db
    .updateTable("player")
    .set({ position: BOARD_SQUARES - 1 })
    .where("memberId", "=", member.id)
    .execute();
  await client.moveClock(`${today(1)}T00:00:00+09:00`, member);
  const lap = await client.call(rewardRoutes.roll, { as: member });
  expect(lap).toMatchObject({
    position: lap.dice - 1,
    ticket: { earnedFor: "board_lap", prize: { name: "Towel" } },
  });
  expect(await client.call(rewardRoutes.board, { as: member })).toEqual(lap);
});

describe.runIf(postgresUrl)("on PostgreSQL", () => {
  test("100 parallel draws for the last prize give it once, and the others keep their tickets", async () => {
    await offerOnly("workout");
    await stockOnly(1);
    const members = await client.makeMembers(100);
    await Promise.all(
      members.map((member) => train(member).then(() => ticketsOf(member))),
    );
    const draws = await Promise.all(members.map((member) => draw(member)));
    expect(draws.map(({ body }) => body.state ?? body.code).sort()).toEqual([
      "drawn",
      ...Array(99).fill("no_draw"),
    ]);
    const unused = await db
      .selectFrom("ticket")
      .select("id")
      .where(
        "memberId",
        "in",
        members.map(({ id }) => id),
      )
      .where("drawnAt", "is", null)
      .execute();
    expect(unused).toHaveLength(99);
    expect(draws.filter(({ body }) => body.prize)).toHaveLength(1);
    expect((await client.call(prizeAdminRoutes.list)).items).toMatchObject([
      { stock: 0 },
    ]);
  });
});
