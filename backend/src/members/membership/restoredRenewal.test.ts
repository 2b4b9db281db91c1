import { expect, test } from "vitest";
import { membershipOf } from "#test/membership";
import { useTestServer } from "#test/server";

const { client, db } = await useTestServer();

test("a renewal that a restored database makes again is not taken twice", async () => {
  const member = await client.makeMember();
  const payer = membershipOf(client, member);
  const backedUp = await db
    .selectFrom("membership")
    .selectAll()
    .executeTakeFirstOrThrow();
  await payer.passPeriodEnd();
  const renewed = await payer.membership();
  expect(await payer.charges()).toHaveLength(2);

  await db.deleteFrom("payment").where("kind", "=", "renewal").execute();
  await db.updateTable("membership").set(backedUp).execute();
  await client.moveClock(await client.now());
  expect(await payer.membership()).toEqual(renewed);
  expect(await payer.charges()).toHaveLength(2);
});
