import { expect, test } from "vitest";
import { billingOf } from "#test/membership";
import { useTestServer } from "#test/server";

const { client, db } = await useTestServer();

test("a renewal that a restored database makes again is not taken twice", async () => {
  const member = await client.makeMember();
  const billing = billingOf(client, member);
  const backedUp = await db
    .selectFrom("membership")
    .selectAll()
    .executeTakeFirstOrThrow();
  await billing.passPeriodEnd();
  const renewed = await billing.membership();
  expect(await billing.charges()).toHaveLength(2);

  await db.deleteFrom("payment").where("kind", "=", "renewal").execute();
  await db.updateTable("membership").set(backedUp).execute();
  await client.moveClock(await client.now());
  expect(await billing.membership()).toEqual(renewed);
  expect(await billing.charges()).toHaveLength(2);
});
