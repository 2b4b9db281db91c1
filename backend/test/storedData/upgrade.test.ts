import { sql } from "kysely";
import { createHash } from "node:crypto";
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { globSync } from "tinyglobby";
import { expect, onTestFinished, test } from "vitest";
import { generateIdentity, identityToRecipient } from "age-encryption";
import { checkArchive } from "#platform/backup/archive";
import { backup, restore } from "#platform/backup/commands";
import { tableNames } from "#platform/backup/repository";
import { readSettings } from "#platform/config/settings";
import { openDatabase } from "#platform/db/database";
import { embeddedFolder } from "#platform/db/embedded";
import { applyMigrations } from "#platform/db/migrate";
import { saveState } from "#platform/db/serverState";
import { packagePath } from "#platform/paths";
import { createLog, openFoundation } from "#platform/platform";
import { postgresUrl } from "../database";
import { scratchStorage } from "../storage";

const released = await checkArchive(join(import.meta.dirname, "1.0.0.backup"));

async function blank(mode) {
  const { environment, remove } = await scratchStorage({ blank: true });
  onTestFinished(remove);
  return { ...readSettings("sandbox", environment), mode };
}

/** As 1.0.0 left it: with pg_trgm, and with the sandbox's tables in either mode. */
async function releasedDatabase(mode, moreSql = "select") {
  const settings = await blank(mode);
  const { db, close } = await openDatabase(settings, createLog(settings));
  await applyMigrations(db, released);
  await saveState(db, "mode", mode);
  await sql.raw(moreSql).execute(db).finally(close);
  return settings;
}

async function rowsAfterStart(settings, query) {
  const { db, close } = await openFoundation(settings);
  return (await sql.raw(query).execute(db).finally(close)).rows;
}

async function sandboxTables(settings) {
  const { db, close } = await openDatabase(settings, createLog(settings));
  const tables = await tableNames(db).finally(close);
  expect(tables).toContain("member");
  return tables.filter((name) => name.startsWith("sandbox_"));
}

const start = async (settings) => (await openFoundation(settings)).close();

async function restoredCopy(settings) {
  const file = join(settings.DATA_DIR, "copy.backup");
  const key = await generateIdentity();
  const BACKUP_KEY_FILE = join(settings.DATA_DIR, "key.txt");
  writeFileSync(BACKUP_KEY_FILE, key);
  await backup(
    { ...settings, BACKUP_RECIPIENTS: [await identityToRecipient(key)] },
    file,
  );
  // The command line restores with a sandbox's settings, whatever the backup's mode.
  const target = await blank("sandbox");
  await restore({ ...target, BACKUP_KEY_FILE }, file);
  return target;
}

test("the migrations of 1.0.0 are as they were released", () => {
  const hash = createHash("sha256");
  for (const name of released) {
    const [file] = globSync(`{db,src/sandbox}/migration/${name}`, {
      cwd: packagePath("backend"),
      absolute: true,
    });
    hash.update(readFileSync(file, "utf8").replaceAll("\r", ""));
  }
  expect(hash.digest("hex")).toBe(
    "b59aacfed2d5e983f286aba34ffa9dfb35adb2e8fc642c96ca2800597929e908",
  );
});

test("a sandbox of 1.0.0 keeps its own tables' rows, and loses pg_trgm", async () => {
  const settings = await releasedDatabase(
    "sandbox",
    "insert into sandbox_message (recipient, text, sent_at) values ('a', 'kept', '2030-01-01')",
  );
  expect(
    await rowsAfterStart(
      settings,
      "select text, exists (select from pg_extension where extname = 'pg_trgm') as trigrams from sandbox_message",
    ),
  ).toEqual([{ text: "kept", trigrams: false }]);
  // The embedded database opens only folders of its own major version.
  if (!postgresUrl)
    expect(
      readFileSync(
        join(embeddedFolder(settings.DATA_DIR), "PG_VERSION"),
        "utf8",
      ),
    ).toBe("19\n");
});

test.runIf(postgresUrl)(
  "pg_trgm stays where the operator has built on it",
  async () => {
    const settings = await releasedDatabase(
      "production",
      "create index theirs on server_state using gin (value gin_trgm_ops)",
    );
    expect(
      await rowsAfterStart(
        settings,
        "select from pg_indexes where indexname = 'theirs'",
      ),
    ).toHaveLength(1);
  },
);

test.runIf(postgresUrl)(
  "a new production database gets no sandbox tables, even from a sandbox started on it",
  async () => {
    const settings = await blank("production");
    await start(settings);
    await expect(start({ ...settings, mode: "sandbox" })).rejects.toThrow(
      "belongs to production mode",
    );
    expect(await sandboxTables(settings)).toEqual([]);
  },
);

test.runIf(postgresUrl)(
  "production of 1.0.0 loses its sandbox tables, whether upgraded or restored",
  async () => {
    const settings = await releasedDatabase("production");
    expect(await sandboxTables(settings)).toHaveLength(3);
    expect(await sandboxTables(await restoredCopy(settings))).toEqual([]);

    await start(settings);
    expect(await sandboxTables(settings)).toEqual([]);
    const { DATA_DIR } = await blank("production");
    expect(
      await sandboxTables(await restoredCopy({ ...settings, DATA_DIR })),
    ).toEqual([]);
  },
);
