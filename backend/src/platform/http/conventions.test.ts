import { authRoutes } from "@gym/contract/members/accounts/auth";
import { locationRoutes } from "@gym/contract/door/search";
import { expect, test } from "vitest";
import { messagesTo } from "#test/accounts";
import { useTestServer } from "#test/server";

const { client } = await useTestServer();

test("a limit above a list's largest page is served, not refused", async () => {
  const gym = await client.makeGym();
  const page = await client.call(locationRoutes.search, {
    query: { limit: 100_000 },
  });
  expect(page.items.map(({ id }) => id)).toEqual([gym.id]);
});

test("the outbox finds a phone number however it is written", async () => {
  await client.call(authRoutes.sendPhoneCode, {
    body: { phone: "09012345678" },
  });
  for (const written of ["090-1234-5678", "+81 90 1234 5678", "819012345678"])
    expect(await messagesTo(client, written)).toHaveLength(1);
});
