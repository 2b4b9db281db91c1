import { authRoutes } from "@gym/contract/members/accounts/auth";
import { memberRoutes } from "@gym/contract/members/accounts/member";
import { privacyRoutes } from "@gym/contract/members/accounts/privacy";
import { gateRoutes } from "@gym/contract/door/entry/scan";
import { referralRoutes } from "@gym/contract/members/referral";
import { expect, onTestFinished, test } from "vitest";
import { signUpByEmail } from "#test/accounts";
import { codeOf, makeGymWithDoor } from "#test/door";
import { startTestServer } from "#test/server";
import { scratchStorage } from "#test/storage";

const [OLD, NEW] = ["old", "new"].map((word) => word.repeat(11));

test("a new SECRET voids access tokens, yet signs nobody out and forgets no gate or former member", async () => {
  const { environment, remove } = await scratchStorage();
  onTestFinished(remove);
  const before = await startTestServer({ ...environment, SECRET: OLD });
  const door = await makeGymWithDoor(before.client);
  const [member, leaver] = await before.client.makeMembers(2);
  await before.client.call(privacyRoutes.deleteAccount, {
    as: leaver,
    body: { password: leaver.password },
  });
  await before.stop();

  const { client, stop } = await startTestServer({
    ...environment,
    SECRET: NEW,
    FORMER_SECRETS: OLD,
  });
  onTestFinished(stop);
  expect((await client.send(memberRoutes.me, { as: member })).status).toBe(401);
  await client.refresh(member);
  await client.call(authRoutes.logIn, { body: member });
  const body = { token: await codeOf(client, member), direction: "in" };
  expect(await client.call(gateRoutes.scan, { as: door, body })).toMatchObject({
    reason: "entered",
  });

  const { referralCode: code } = await client.call(memberRoutes.me, {
    as: member,
  });
  const as = await signUpByEmail(client, leaver.email);
  expect(
    await client.call(referralRoutes.checkCode, { as, query: { code } }),
  ).toMatchObject({ credit: 0 });
});
