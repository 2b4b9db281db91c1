import { authRoutes } from "@gym/contract/members/accounts/auth";
import { gateRoutes } from "@gym/contract/door/entry/scan";
import { bookRoutes } from "@gym/contract/office/billing";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { openFoundation } from "#platform/platform";
import { restore } from "#platform/backup/commands";
import { readSettings } from "#platform/config/settings";
import { saveState } from "#platform/db/serverState";
import { membershipOf } from "../membership";
import { codeOf } from "../door";
import { startTestServer } from "../server";
import { scratchStorage } from "../storage";
import { readBack } from "./readBack";

const versions = readdirSync(import.meta.dirname)
  .filter((file) => file.endsWith(".backup"))
  .map((file) => file.replace(".backup", ""));

/** A sandbox's clock runs on while its data lies in a file. */
async function turnClockBack(settings, to: string) {
  const { db, close } = await openFoundation(settings);
  await saveState(db, "clock offset", String(Date.parse(to) - Date.now()));
  await close();
}

test.each(versions)(
  "the data of version %s opens, reads the same and carries on",
  async (version) => {
    const name = join(import.meta.dirname, version);
    const saved = JSON.parse(readFileSync(`${name}.json`, "utf8"));
    const { environment, remove } = await scratchStorage({ blank: true });
    onTestFinished(remove);
    const settings = readSettings("sandbox", environment);
    await restore(settings, `${name}.backup`);
    await turnClockBack(settings, saved.at);
    const { client, stop } = await startTestServer(environment);
    onTestFinished(stop);

    expect(await readBack(client, saved)).toMatchObject(saved.answers);

    const member = await client.call(authRoutes.refresh, {
      body: { refreshToken: saved.member.refreshToken },
    });
    const scan = await client.call(gateRoutes.scan, {
      as: saved.gateKey,
      body: { token: await codeOf(client, member), direction: "in" },
    });
    expect(scan.reason).toBe("entered");
    const payer = membershipOf(client, member);
    await payer.resume();
    await payer.passPeriodEnd();
    expect(await payer.payments()).toHaveLength(1);
    await client.call(bookRoutes.liftHold);
    await client.moveClock(await client.now());
    expect(await payer.payments()).toMatchObject([
      { state: "paid" },
      { state: "paid" },
    ]);
  },
);
