import { TEST_CARDS } from "@gym/contract/members/membership/card";
import { sandboxBillingRoutes } from "@gym/contract/sandbox/gateway";
import { describe, expect, onTestFinished, test } from "vitest";
import { signUpByEmail } from "#test/accounts";
import { membershipOf, testCardToken } from "#test/membership";
import { TestClient } from "#test/client";
import { postgresUrl, runSql } from "#test/database";
import { startGatewayServer } from "#test/gatewayServer";
import { startTestServer } from "#test/server";
import { spawnServer } from "#test/serverProcess";
import { scratchStorage } from "#test/storage";
import { readSettings } from "#platform/config/settings";
import { assembleSandbox } from "#main/sandbox";

async function twoServers() {
  const first = await startTestServer();
  onTestFinished(first.stop);
  const other = await assembleSandbox(
    readSettings("sandbox", first.environment),
  );
  onTestFinished(other.stop);
  await other.listen();
  const servers = [first.server, other];
  return {
    ...first,
    otherClient: new TestClient(other.url()),
    async reach(time, members) {
      for (const { clock } of servers) await clock.moveTo(new Date(time));
      await first.client.refresh(...members);
    },
    runJobs: () =>
      Promise.all(
        servers.map(({ services, clock }) =>
          services.charges.sweeps[0].run(clock.now()),
        ),
      ),
  };
}

describe.runIf(postgresUrl)("on two servers at once", () => {
  test("twenty payments by one prospect charge once", async () => {
    const { client, otherClient } = await twoServers();
    const member = await signUpByEmail(client);
    const answers = await Promise.all(
      Array.from({ length: 20 }, async (_, index) =>
        membershipOf(index % 2 ? client : otherClient, member).join(
          await testCardToken(client),
        ),
      ),
    );
    expect(answers.map(({ body }) => body.state)).toEqual(
      Array(20).fill("active"),
    );
    expect(await membershipOf(client, member).charges()).toHaveLength(1);
  });

  test("a cancellation that races the renewal is never charged and ended", async () => {
    const { client, server, reach, runJobs } = await twoServers();
    const members = await client.makeMembers(40);
    const { memberships } = server.services;
    await reach((await memberships.get(members[0].id)).currentPeriodEnd, []);
    const cancel = ({ id }) => memberships.cancel(id);
    const early = members.slice(0, 10).map(cancel);
    await early[0];
    const jobs = runJobs();
    const shown = [];
    for (const answer of early) shown.push(await answer);
    shown.push(...(await Promise.all(members.slice(10).map(cancel))));
    await jobs;
    await client.moveClock(await client.now());
    for (const [index, member] of members.entries()) {
      const charges = await membershipOf(client, member).charges();
      expect([
        ["ended", 1],
        ["cancel_scheduled", 2],
      ]).toContainEqual([shown[index].state, charges.length]);
      expect(await memberships.get(member.id)).toEqual(shown[index]);
    }
  });

  test("paying while two workers retry makes one charge, notice and period", async () => {
    const { client, db, reach, runJobs } = await twoServers();
    const members = await client.makeMembers(20);
    const payers = members.map((member) => membershipOf(client, member));
    await Promise.all(payers.map((payer) => payer.setOutcome("decline")));
    await payers[0].passPeriodEnd();
    await Promise.all(payers.map((payer) => payer.setOutcome("succeed")));
    await reach((await payers[0].membership()).nextCharge.at, members);
    const card = await testCardToken(client);
    const answers = payers.map((payer) => payer.recover(card));
    await Promise.race(answers);
    await runJobs();
    for (const [index, payer] of payers.entries()) {
      expect((await answers[index]).body.state).toBe("active");
      expect(await payer.charges()).toHaveLength(2);
      const paid = (await payer.payments()).filter((one) => one.periodEnd);
      expect(paid).toHaveLength(2);
    }
    const notices = await db
      .selectFrom("notice")
      .select("memberId")
      .where("kind", "=", "recovered")
      .execute();
    expect(notices.map(({ memberId }) => memberId).sort()).toEqual(
      members.map(({ id }) => id).sort(),
    );
  });
});

describe.runIf(postgresUrl)("as real processes", () => {
  async function storageAndSpawner(settings, command) {
    const { environment, remove } = await scratchStorage({ blank: true });
    onTestFinished(remove);
    return {
      sql: (text, values) => runSql(environment.DATABASE_URL, text, values),
      async start() {
        const server = await spawnServer(
          { ...environment, ...settings },
          { command },
        );
        onTestFinished(() => server.stop("SIGKILL"));
        return server;
      },
    };
  }

  test("a kill between the gateway's answer and the write charges nobody twice", async () => {
    const gateway = await startGatewayServer();
    onTestFinished(gateway.stop);
    const { sql, start } = await storageAndSpawner(
      {
        ...gateway.settings,
        SECRET: "a server secret of 32 characters or more",
      },
      "serve",
    );
    const doomed = await start();
    const renewing = await signUpByEmail(doomed.client);
    const joining = await signUpByEmail(doomed.client);
    await membershipOf(doomed.client, renewing).join(gateway.tokenFor());

    const held = [1, 2].map(() => gateway.hold("charge", "after"));
    await sql(
      "update membership set charge_at = $1, due_at = $1 where state = 'active'",
      [new Date()],
    );
    const lost = membershipOf(doomed.client, joining)
      .join(gateway.tokenFor())
      .catch(() => "lost");
    await Promise.all(held.map(({ arrived }) => arrived));
    await doomed.stop("SIGKILL");
    expect(await lost).toBe("lost");

    const { client } = await start();
    const again = await membershipOf(client, joining).join(gateway.tokenFor());
    expect(again.body.state).toBe("active");
    await sql("update payment set check_at = $1 where state = 'pending'", [
      new Date(),
    ]);
    await expect
      .poll(membershipOf(client, renewing).payments, { timeout: 30_000 })
      .toMatchObject([{ state: "paid" }, { state: "paid" }]);
    expect(gateway.taken(joining.id)).toHaveLength(1);
    expect(gateway.taken(renewing.id)).toHaveLength(2);
  }, 120_000);

  test("no card number reaches the database or the logs", async () => {
    const { sql, start } = await storageAndSpawner(
      { LOG_LEVEL: "debug" },
      "sandbox",
    );
    const { client, output, stop } = await start();
    const payer = membershipOf(client, await signUpByEmail(client));
    const refused = "4111111111111111";
    await client.send(sandboxBillingRoutes.cardTokens, {
      body: { number: refused, expMonth: 1, expYear: 2099, cvc: "123" },
    });
    await payer.join(TEST_CARDS.good);
    await payer.setOutcome("timeout");
    for (const kind of ["declined", "verifying", "good"])
      await payer.join(await testCardToken(client, kind));
    await payer.passPeriodEnd();
    await stop();

    const [{ dump }] = await sql(
      "select schema_to_xml('public', true, false, '')::text as dump",
    );
    expect(dump).toContain("0002");
    expect(output()).toContain("/sandbox/card-tokens");
    // The start-up message tells newcomers the test card.
    const logs = output().replace(/^ +Test card.*/m, "");
    const everything = (dump + logs).replace(/[\s-]/g, "");
    const numbers = [refused, ...Object.values(TEST_CARDS)];
    expect(numbers.filter((number) => everything.includes(number))).toEqual([]);
  }, 120_000);
});
