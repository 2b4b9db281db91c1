import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";
import { openFoundation } from "#platform/platform";
import { readSettings } from "#platform/config/settings";
import { postgresUrl } from "../database";
import { scratchStorage } from "../storage";

async function newSettings() {
  const { environment, remove } = await scratchStorage({ blank: true });
  onTestFinished(remove);
  return readSettings("sandbox", environment);
}

test("a database of the other mode, or of a later version, is refused", async () => {
  const settings = await newSettings();
  await (await openFoundation(settings)).close();
  await expect(
    openFoundation({ ...settings, mode: "production" }),
  ).rejects.toThrow("belongs to sandbox mode");

  const { db, close } = await openFoundation(settings);
  await sql`insert into migration values ('V999__later.sql')`.execute(db);
  await close();
  await expect(openFoundation(settings)).rejects.toThrow(
    "newer than this server: it has V999__later.sql",
  );
});

test.runIf(postgresUrl)(
  "six that open a new database at the same instant all get it, with one secret",
  async () => {
    const settings = await newSettings();
    const opened = await Promise.all(
      Array.from({ length: 6 }, () => openFoundation(settings)),
    );
    await Promise.all(opened.map(({ close }) => close()));
    expect(new Set(opened.map(({ secret }) => secret)).size).toBe(1);
  },
);
