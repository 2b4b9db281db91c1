import { DAY } from "@gym/contract/platform/durations";
import { membershipRoutes } from "@gym/contract/members/membership/membership";
import { expect, test } from "vitest";
import { tally } from "#test/booking";
import { useTestServer } from "#test/server";
import { after } from "../time/clock";

const { client } = await useTestServer();
const resume = (as) => client.send(membershipRoutes.resume, { as });

test("a day's allowance stops one member on one route, until the day is over", async () => {
  const [member, other] = await client.makeMembers(2);
  const answers = await Promise.all(
    Array.from({ length: 301 }, () => resume(member)),
  );
  expect(tally(answers)).toEqual({ 200: 300, too_many_today: 1 });
  expect(
    Number((await resume(member)).headers.get("retry-after")),
  ).toBeGreaterThan(0);
  expect((await resume(other)).status).toBe(200);
  expect(
    (await client.send(membershipRoutes.cancel, { as: member })).status,
  ).toBe(200);

  await client.moveClock(after(await client.now(), DAY), member);
  expect((await resume(member)).body.state).toBe("active");
});
