import { serviceRoutes } from "@gym/contract/platform/service";
import { gateAdminRoutes } from "@gym/contract/office/gates";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { postgresUrl, runSql } from "../database";
import { startGatewayServer } from "../gatewayServer";
import { startMailServer } from "../mailServer";
import { startPostgresCluster } from "../postgresCluster";
import { spawnServer } from "../serverProcess";
import { scratchStorage } from "../storage";
import { startRelay } from "./relay";
import { assertStoredOnce, startTraffic } from "./traffic";

const SECRET = "a server secret of 32 characters or more";

// One run of traffic passes through every fault in turn, and is accounted for at the end.
describe.runIf(postgresUrl)("two production processes under load", () => {
  let postgres, gateway, mail, storage, links, environment, servers, traffic;
  const started = [];
  const sql = (text, values) => runSql(postgres.url, text, values);
  const healthOf = async ({ client }) =>
    (await client.send(serviceRoutes.health)).status;
  const healths = () => Promise.all(servers.map(healthOf));
  async function start() {
    const server = await spawnServer(environment, { command: "serve" });
    started.push(server);
    return server;
  }

  beforeAll(async () => {
    postgres = await startPostgresCluster({ fsync: "off" });
    gateway = await startGatewayServer();
    mail = await startMailServer();
    storage = await scratchStorage({ embedded: true, blank: true });
    links = {
      database: await startRelay(postgres.url),
      gateway: await startRelay(gateway.settings.PAYMENT_GATEWAY_URL),
      mail: await startRelay(mail.url),
    };
    environment = {
      ...storage.environment,
      ...gateway.settings,
      SECRET,
      LOG_LEVEL: "info",
      DATABASE_URL: links.database.url,
      PAYMENT_GATEWAY_URL: links.gateway.url,
      SMTP_URL: links.mail.url,
      MAIL_FROM: "gym@gym.example",
    };
    servers = await Promise.all([start(), start()]);
    traffic = await startTraffic(
      () => servers.map(({ client }) => client),
      gateway.tokenFor,
    );
    await traffic.flows();
  });

  afterAll(async () => {
    await Promise.all(started.map((server) => server.stop("SIGKILL")));
    await Promise.all(
      [gateway, mail, ...Object.values(links)].map((each) => each.stop()),
    );
    postgres.remove();
    await storage.remove();
  });

  test("started together, they migrated and seeded once, and named what is not set up", async () => {
    expect(await sql("select email from staff_user")).toHaveLength(1);
    for (const [table, name] of [
      ["machine", "name"],
      ["program", "title"],
      ["challenge", "title"],
      ["prize", "name"],
    ]) {
      const copies = await sql(
        `select distinct count(*)::int from ${table} group by ${name}`,
      );
      expect(copies).toEqual([{ count: 1 }]);
    }
    expect(servers[0].output()).toContain("TEXT_GATEWAY_URL is not set");
    expect(servers[0].output()).not.toContain("SMTP_URL is not set");
  });

  test("one is killed, and the other carries on", async () => {
    await servers[0].stop("SIGKILL");
    await traffic.flows();
    expect(traffic.seen.unanswered).toBeGreaterThan(0);
    servers = [await start(), servers[1]];
  });

  test.each([
    ["crashes", () => postgres.stop("immediate"), () => postgres.start()],
    ["is restarted", () => postgres.stop("fast"), () => postgres.start()],
    ["hangs", () => links.database.hang(), () => links.database.mend()],
  ])(
    "PostgreSQL %s: 503 meanwhile, and service returns unaided",
    async (_, fail, mend) => {
      await traffic.flows();
      const { unanswered } = traffic.seen;
      await fail();
      await traffic.refused(30);
      expect(await healths()).toEqual([503, 503]);
      await mend();
      await traffic.flows();
      await expect.poll(healths).toEqual([200, 200]);
      expect(traffic.seen.unanswered).toBe(unanswered);
    },
  );

  test("the gateway is cut off: paying waits, and the rest goes on", async () => {
    const charge = gateway.hold("charge", "after");
    await charge.arrived;
    links.gateway.cut();
    charge.release();
    await traffic.refused();
    expect(await healths()).toEqual([200, 200]);
    links.gateway.mend();
    await traffic.flows();
  });

  test("the mail server is cut off, and no request fails for it", async () => {
    links.mail.cut();
    const { unavailable } = traffic.seen;
    await traffic.flows();
    await traffic.until(() =>
      servers.some((server) =>
        server.output().includes("A notice could not be sent"),
      ),
    );
    expect(traffic.seen.unavailable).toBe(unavailable);
    links.mail.mend();
  });

  test("all that was confirmed is stored once, charged once, counted and mailed", async () => {
    const confirmed = await traffic.stop();
    await assertStoredOnce(sql, confirmed);
    expect(
      gateway
        .taken()
        .map(({ customer }) => customer)
        .sort(),
    ).toEqual(confirmed.member.toSorted());

    const params = { locationId: traffic.gym.id };
    for (const { client } of servers)
      await expect
        .poll(() => client.call(gateAdminRoutes.exactOccupancy, { params }))
        .toMatchObject({ count: 0 });

    const notices = await sql(
      "select email, texts->'en'->>'title' as subject from notice join member m on m.id = member_id",
    );
    expect(notices.length).toBeGreaterThanOrEqual(confirmed.member.length);
    await expect
      .poll(
        async () => {
          // The next try would otherwise come five minutes later.
          await sql("update notice set deliver_at = $1 where deliver_at > $1", [
            new Date(),
          ]);
          return notices.filter(
            ({ email, subject }) =>
              !mail.received.some(
                (sent) =>
                  sent.recipients[0] === email && sent.subject === subject,
              ),
          );
        },
        { interval: 1000, timeout: 60_000 },
      )
      .toEqual([]);
  });

  test("the logs hold no secret, token or address, and end with the last line", async () => {
    expect(await Promise.all(servers.map((server) => server.stop()))).toEqual([
      0, 0,
    ]);
    for (const server of servers)
      expect(server.output()).toMatch(/"Stopped"}\n$/);
    const logs = started.map((server) => server.output()).join("");
    const { PAYMENT_GATEWAY_SECRET, ADMIN_PASSWORD } = environment;
    const secrets = [
      SECRET,
      PAYMENT_GATEWAY_SECRET,
      ADMIN_PASSWORD,
      traffic.gate.key,
    ];
    const personal = ["a long password", "eyJ", "token_", "@gym.example"];
    expect(
      [...secrets, ...personal].filter((text) => logs.includes(text)),
    ).toEqual([]);
  });
});
