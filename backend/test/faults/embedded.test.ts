import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";
import { openFoundation } from "#platform/platform";
import { readSettings } from "#platform/config/settings";
import { testCardToken } from "../membership";
import { postgresUrl } from "../database";
import { spawnServer } from "../serverProcess";
import { scratchStorage } from "../storage";
import { assertStoredOnce, startTraffic } from "./traffic";

test.skipIf(postgresUrl)(
  "the embedded database refuses a second server, and keeps every confirmed write through a kill",
  async () => {
    const { environment, remove } = await scratchStorage();
    onTestFinished(remove);
    let server = await spawnServer(environment);
    onTestFinished(() => server.stop("SIGKILL"));
    await expect(spawnServer(environment)).rejects.toThrow(
      /exited with 1:\nAnother server is using the database/,
    );

    const cardToken = await testCardToken(server.client);
    const traffic = await startTraffic(
      () => [server.client],
      () => cardToken,
    );
    await traffic.flows();
    await server.stop("SIGKILL");
    server = await spawnServer(environment);
    const confirmed = await traffic.stop();
    await server.stop("SIGKILL");

    const { db, close } = await openFoundation(
      readSettings("sandbox", environment),
    );
    onTestFinished(close);
    await assertStoredOnce(
      async (text) => (await sql.raw(text).execute(db)).rows,
      confirmed,
    );
  },
);
