import { DAY } from "@gym/contract/platform/durations";
import {
  memberAdminRoutes as routes,
  type MemberQuery,
} from "@gym/contract/office/members";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { membershipOf } from "#test/membership";
import { bookingGym } from "#test/booking";
import { makeDoor, makeGymWithDoor } from "#test/door";
import { useTestServer } from "#test/server";
import { makeStaff } from "#test/staff";

const { client, server, db } = await useTestServer();

const people = [
  {
    name: "Alpha Bétà",
    email: "first.one@gym.example",
    phone: "+819012345678",
  },
  { name: "Gamma Delta O'Mega" },
  { name: "会員　太郎" },
  { name: "試験花子" },
  { name: "テスト ガク" },
  { name: "100% Member" },
  { name: "Alpha Simulated", simulated: true },
  ...Array.from({ length: 7 }, () => ({ name: "Same Same" })),
];
await server.services.members.create(
  db,
  people.map((person) => ({
    birthDate: "1990-01-01",
    language: "en" as const,
    ...person,
  })),
);

const search = (query: Partial<MemberQuery>) =>
  client.call(routes.search, { query });

test.each([
  [
    "Alpha Bétà",
    [
      "alp",
      "ALPHA BETA",
      "beta alpha",
      "bet",
      "ａｌｐｈａ",
      " First.One@GYM.example ",
      "first.o",
    ],
  ],
  [
    "Alpha Bétà",
    ["090-1234-5678", "+81 90 1234 5678", "０９０１２３４５６７８"],
  ],
  ["Gamma Delta O'Mega", ["gamma omega", "O’Mega, Gamma", "delta o'mega"]],
  ["会員　太郎", ["会員", "太郎", "会員太郎", "太郎 会員"]],
  ["試験花子", ["試験", "花子", "試験　花子", "花子 試験"]],
  ["テスト ガク", ["てすと", "がく", "ﾃｽﾄ ｶﾞｸ"]],
  ["100% Member", ["100%"]],
])("%s is found as %j", async (name, queries) => {
  for (const q of queries)
    expect(
      (await search({ q })).items.map((item) => item.name),
      q,
    ).toEqual([name]);
});

test.each(["%", "_", "-", "'", "\\", "nobody at all"])(
  "%j matches nobody",
  async (q) => {
    expect((await search({ q })).items).toEqual([]);
  },
);

test("pages of namesakes hold each member once", async () => {
  const pages = await Promise.all(
    [0, 3, 6].map((cursor) => search({ q: "same", limit: 3, cursor })),
  );
  expect(pages.map((page) => page.nextCursor)).toEqual(["3", "6", null]);
  expect(
    new Set(pages.flatMap((page) => page.items.map(({ id }) => id))).size,
  ).toBe(7);
});

test("staff see a member's payments, bookings and visits, and nothing of their diet", async () => {
  const as = await makeStaff(client, "operator");
  const gym = await bookingGym(client);
  const member = await client.makeMember(gym.id);
  await gym.book(member, gym.at(1, "10:00"));
  await (await makeDoor(client, gym.id)).enter(member);
  const params = { id: member.id };
  const file = await client.call(routes.get, { as, params });
  expect(file).toMatchObject({
    state: "active",
    homeLocationName: "Test Gym",
    history: [{ event: "joined" }],
  });
  expect(JSON.stringify(file)).not.toMatch(/kcal|weight|password/i);
  for (const route of [routes.payments, routes.bookings, routes.visits])
    expect((await client.call(route, { as, params })).items).toHaveLength(1);
  expect((await search({})).items[0]!.id).toBe(member.id);
  expect(
    (await client.send(routes.get, { params: { id: randomUUID() } })).status,
  ).toBe(404);
});

test("staff cancel for a member, and an admin refunds once", async () => {
  const member = await client.makeMember();
  const payer = membershipOf(client, member);
  await client.call(routes.cancel, {
    params: { id: member.id },
    body: { reason: "moving" },
  });
  expect((await payer.membership()).state).toBe("cancel_scheduled");
  const [payment] = await payer.payments();
  for (let round = 0; round < 2; round++)
    expect(
      (await client.call(routes.refund, { params: { id: payment!.id } })).state,
    ).toBe("refunded");
  expect(await payer.charges()).toMatchObject([
    { refundedAt: expect.any(String) },
  ]);
});

test("entering again and again without leaving raises the flag, until it is a month old", async () => {
  const door = await makeGymWithDoor(client);
  const [sharer, forgetful] = await client.makeMembers(2);
  for (let entries = 0; entries < 3; entries++)
    await door.enter(sharer!, forgetful!);
  await door.enter(sharer!);
  expect((await search({ flagged: true })).items).toMatchObject([
    { id: sharer!.id, reentries: 3, sharedCodeSuspected: true },
  ]);
  expect((await search({ flagged: true, q: forgetful!.email })).items).toEqual(
    [],
  );
  await client.moveClock(new Date(Number(await client.now()) + 31 * DAY));
  expect((await search({ flagged: true })).items).toEqual([]);
});
