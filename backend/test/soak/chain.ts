import assert from "node:assert/strict";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import pLimit from "p-limit";
import { bookingGym } from "../booking";
import { TestClient } from "../client";
import { runSql } from "../database";
import { installDoorProgram } from "../doorProgram";
import { startScratchGateway } from "../exampleGateway";
import { startRelay } from "../faults/relay";
import { startMailServer } from "../mailServer";
import { startPostgresCluster } from "../postgresCluster";
import { spawnServer } from "../serverProcess";
import { scratchStorage } from "../storage";
import { startSkippingTime } from "./skippingTime";

export const BOOTHS = ["golf", "nail", "nail"] as const;

type OnClose = (close: () => unknown) => void;

/** A `serve` process behind an address that outlives it, as behind a load balancer. */
async function startServer(environment, onClose: OnClose) {
  const spawn = () =>
    spawnServer(environment, { command: "serve", built: true });
  const runs = [await spawn()];
  onClose(() => runs.at(-1).stop("SIGKILL"));
  const front = await startRelay(runs[0].url);
  onClose(front.stop);
  return {
    client: new TestClient(new URL(front.url).origin),
    output: () => runs.map((run) => run.output()).join(""),
    async stop(signal: "SIGKILL" | "SIGTERM") {
      const code = await runs.at(-1).stop(signal);
      front.cut();
      const expected = signal === "SIGKILL" ? null : 0;
      assert.equal(code, expected, runs.at(-1).output());
    },
    async start() {
      runs.push(await spawn());
      front.pointAt(runs.at(-1).url);
      front.mend();
    },
  };
}

async function openGym(client: TestClient, onClose: OnClose) {
  const { id } = await bookingGym(client, [...BOOTHS]);
  const gate = await client.makeGate(id);
  const door = await installDoorProgram(client.url, gate.key);
  onClose(door.remove);
  await door.start();
  while (!(await door.health()).worksOffline) await sleep(100);
  return { id, gateId: gate.id, door, isDoorOn: true, inTurn: pLimit(1) };
}

/** Everything that a chain runs, on loopback, with a link that can fail between any two parts. */
export async function startChain(onClose: OnClose) {
  const storage = await scratchStorage({ embedded: true, blank: true });
  onClose(storage.remove);
  const time = startSkippingTime(
    join(storage.environment.DATA_DIR, "skipped-minutes"),
  );
  onClose(time.stop);
  const postgres = await startPostgresCluster({ fsync: "off" });
  onClose(postgres.remove);
  const mail = await startMailServer();
  onClose(mail.stop);
  let turn = 0;
  const anyServer = () => servers[turn++ % servers.length].client;
  const gateway = await startScratchGateway(() => anyServer().url);
  onClose(gateway.stop);

  const links = {
    database: await startRelay(postgres.url),
    gateway: await startRelay(gateway.url),
    mail: await startRelay(mail.url),
  };
  for (const link of Object.values(links)) onClose(link.stop);
  const environment = {
    ...storage.environment,
    ...gateway.settings,
    ...time.environment,
    SECRET: "a server secret of 32 characters or more",
    DATABASE_URL: links.database.url,
    PAYMENT_GATEWAY_URL: links.gateway.url,
    SMTP_URL: links.mail.url,
    MAIL_FROM: "gym@gym.example",
  };
  const servers = await Promise.all(
    [1, 2].map(() => startServer(environment, onClose)),
  );
  const gyms = await Promise.all(
    [0, 1, 0].map((index) => openGym(servers[index].client, onClose)),
  );
  const sql = (text: string, values?: unknown[]) =>
    runSql(postgres.url, text, values);
  return {
    time,
    postgres,
    sql,
    mail,
    gateway,
    links,
    servers,
    anyServer,
    gyms,
  };
}

export type Chain = Awaited<ReturnType<typeof startChain>>;
export type Gym = Chain["gyms"][number];
