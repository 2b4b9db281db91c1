import { generateIdentity, identityToRecipient } from "age-encryption";
import { randomBytes, randomUUID } from "node:crypto";
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { gunzipSync, gzipSync } from "node:zlib";
import { afterAll, describe, expect, onTestFinished, test } from "vitest";
import { postgresUrl, runSql } from "#test/database";
import { startTestServer } from "#test/server";
import { scratchStorage } from "#test/storage";
import {
  populate,
  smallestVideo,
  uploadVideo,
} from "#test/storedData/populate";
import { readBack } from "#test/storedData/readBack";
import { createLog } from "../platform";
import { readSettings } from "../config/settings";
import { openDatabase } from "../db/database";
import {
  appliedMigrations,
  applyMigrations,
  knownMigrations,
  migrate,
} from "../db/migrate";
import { saveState, stateOrInitial } from "../db/serverState";
import { billingHeldSince, liftBillingHold } from "./billingHold";
import { backup, restore } from "./commands";
import { tableNames } from "./repository";

const folder = mkdtempSync(join(tmpdir(), "gym-backups-"));
afterAll(() => rmSync(folder, { recursive: true }));
const newFile = () => join(folder, randomUUID());
const linesOf = (file) =>
  gunzipSync(readFileSync(file)).toString().trimEnd().split("\n");
function fileWith(content) {
  const file = newFile();
  writeFileSync(file, content);
  return file;
}

async function blankTarget(options = {}) {
  const { environment, remove } = await scratchStorage({
    blank: true,
    ...options,
  });
  onTestFinished(remove);
  return { environment, settings: readSettings("sandbox", environment) };
}

async function using(settings, work) {
  const { db, close } = await openDatabase(settings, createLog(settings));
  return work(db).finally(close);
}

const storage = await scratchStorage();
afterAll(storage.remove);
const source = readSettings("sandbox", storage.environment);
const original = await startTestServer(storage.environment);
const made = await populate(original.client);
const longVideo = await uploadVideo(
  original.client,
  smallestVideo(randomBytes(2_500_000)),
);
made.paths.member.push(longVideo.videoUrl);
const answers = await readBack(original.client, made);
await original.stop();
const archive = newFile();
await backup(source, archive);

test("everything comes back, on the embedded database too, and only once", async () => {
  expect(statSync(archive).mode & 0o077).toBe(0);
  const { environment, settings } = await blankTarget({ embedded: true });
  expect(await restore(settings, archive)).toMatch(/\d+ rows and 3 files/);
  // The hold on billing, with its alert, is all that a restore adds.
  await using(settings, async (db) => {
    expect(await billingHeldSince(db)).not.toBeNull();
    await liftBillingHold(db, new Date());
    await db.deleteFrom("alert").where("kind", "=", "billing_held").execute();
  });
  const again = newFile();
  await backup(settings, again);
  expect(linesOf(again)).toEqual(linesOf(archive));

  await expect(restore(settings, archive)).rejects.toThrow("not empty");
  const { client, stop } = await startTestServer(environment);
  onTestFinished(stop);
  expect(await readBack(client, made)).toEqual(answers);
  await expect(backup(settings, newFile())).rejects.toThrow(
    "Another server is using the database",
  );
});

test("a backup replaces no file, and makes no database where there is none", async () => {
  await expect(backup(source, archive)).rejects.toThrow("exists already");
  const { settings } = await blankTarget();
  const file = newFile();
  await expect(backup(settings, file)).rejects.toThrow("no database");
  expect([existsSync(file), readdirSync(settings.DATA_DIR)]).toEqual([
    false,
    [],
  ]);
});

test("an encrypted backup opens only with its key, and only whole", async () => {
  const [key, otherKey] = [await generateIdentity(), await generateIdentity()];
  const recipient = await identityToRecipient(key);
  const file = newFile();
  await expect(
    backup({ ...source, BACKUP_RECIPIENTS: [key] }, file),
  ).rejects.toThrow("must hold public keys");
  await backup({ ...source, BACKUP_RECIPIENTS: [recipient] }, file);
  const bytes = readFileSync(file);
  expect(bytes.toString("latin1", 0, 21)).toBe("age-encryption.org/v1");

  const { settings } = await blankTarget();
  const holding = (key) => ({
    ...settings,
    BACKUP_KEY_FILE: fileWith(`# public key: ${recipient}\r\n${key}\r\n`),
  });
  await expect(restore(settings, file)).rejects.toThrow("BACKUP_KEY_FILE");
  await expect(restore(holding(otherKey), file)).rejects.toThrow("No key in");
  await expect(
    restore(holding(key), fileWith(bytes.subarray(0, -5))),
  ).rejects.toThrow("damaged");
  expect(await restore(holding(key), file)).toMatch(/rows and 3 files/);
});

test("a production database is never backed up unencrypted", async () => {
  const { settings } = await blankTarget();
  await using(settings, (db) => migrate(db, "production"));
  const file = newFile();
  await expect(backup(settings, file)).rejects.toThrow("must be encrypted");
  expect(existsSync(file)).toBe(false);
});

describe("restoring changes nothing when", () => {
  const whole = readFileSync(archive);
  const edited = (edit) =>
    gzipSync(`${edit(linesOf(archive)).join("\n")}\n`, { level: 1 });
  const beforeEnd = (entry) =>
    edited((lines) => lines.toSpliced(-1, 0, JSON.stringify(entry)));

  test.each([
    ["the file is cut short", () => whole.subarray(0, -5), "damaged"],
    ["a byte is wrong", () => whole.with(-999, whole.at(-999) ^ 1), "damaged"],
    [
      "the last entry is missing",
      () => edited((lines) => lines.slice(0, -1)),
      "damaged",
    ],
    ["it is another kind of file", () => "name,area\n", "not a backup"],
    ["it is empty", () => "", "not a backup"],
    [
      "a path leads out of the folder",
      () => beforeEnd({ kind: "file", path: "photos/../x", base64: "" }),
      "damaged",
    ],
    [
      "it is from a later version",
      () =>
        edited(([first, ...rest]) => [first.replace("V001", "V999"), ...rest]),
      "newer than this server",
    ],
  ])("%s", async (_, content, message) => {
    const { settings } = await blankTarget({ embedded: true });
    await expect(restore(settings, fileWith(content()))).rejects.toThrow(
      message,
    );
    expect(readdirSync(settings.DATA_DIR)).toEqual([]);
  });

  test("a row is refused at the very end, or the target holds anything", async () => {
    const { settings } = await blankTarget();
    const orphan = {
      kind: "rows",
      table: "player",
      rows: [`(${randomUUID()},,0,,,)`],
    };
    await expect(
      restore(settings, fileWith(beforeEnd(orphan))),
    ).rejects.toThrow("foreign key");
    const videos = join(settings.DATA_DIR, "videos");
    expect(readdirSync(videos)).toEqual([]);
    await using(settings, async (db) => {
      expect(await tableNames(db)).toEqual([]);
      await migrate(db, "sandbox");
    });
    await expect(restore(settings, archive)).rejects.toThrow(
      "The database is not empty",
    );
    mkdirSync(videos, { recursive: true });
    writeFileSync(join(videos, "mine.mp4"), "mine");
    await expect(restore(settings, archive)).rejects.toThrow(
      "DATA_DIR is not empty",
    );
    expect(readdirSync(videos)).toEqual(["mine.mp4"]);
  });
});

describe.runIf(postgresUrl)("on PostgreSQL", () => {
  const shapeOf = ({ DATABASE_URL }) =>
    runSql(
      DATABASE_URL,
      `select indexdef from pg_indexes where schemaname = 'public' union all
       select conname || pg_get_constraintdef(oid) from pg_constraint order by 1`,
    );

  test("every index and constraint is put back", async () => {
    const { settings } = await blankTarget();
    await restore(settings, archive);
    expect(await shapeOf(settings)).toEqual(await shapeOf(source));
  });

  test("an older backup goes through the later migrations", async () => {
    const known = knownMigrations();
    const [older, target] = [await blankTarget(), await blankTarget()];
    await using(older.settings, async (db) => {
      await applyMigrations(db, known.slice(0, 3));
      await saveState(db, "kept", "from before");
    });
    const file = newFile();
    await backup(older.settings, file);
    await restore(target.settings, file);
    await using(target.settings, async (db) => {
      expect(await appliedMigrations(db)).toEqual(known);
      expect(await stateOrInitial(db, "kept", "lost")).toBe("from before");
    });
  });

  test("migrations that ran out of their numbers' order are repeated in that order", async () => {
    const late = "V110__create_reminders.sql";
    const others = knownMigrations().filter(
      (name) => name !== late && name < "V170",
    );
    const [older, target] = [await blankTarget(), await blankTarget()];
    await using(older.settings, async (db) => {
      await applyMigrations(db, others);
      await migrate(db, "sandbox");
    });
    const file = newFile();
    await backup(older.settings, file);
    await restore(target.settings, file);
    const applied = await using(target.settings, appliedMigrations);
    expect(applied.slice(0, others.length + 1)).toEqual([...others, late]);
    expect(JSON.parse(linesOf(file)[0]).migrations).toEqual(applied);
  });

  test("a backup taken while members join is of one moment", async () => {
    const { client, environment, stop } = await startTestServer();
    onTestFinished(stop);
    await client.makeMember();
    let isDone = false;
    const joining = (async () => {
      while (!isDone) await client.makeMember();
    })();
    const file = newFile();
    await backup(readSettings("sandbox", environment), file).finally(
      () => (isDone = true),
    );
    await joining;
    const { settings } = await blankTarget();
    await restore(settings, file);
    const [counts] = await runSql(
      settings.DATABASE_URL,
      "select (select count(*) from member) as members, (select count(*) from membership) as memberships",
    );
    expect(counts.memberships).toBe(counts.members);
  });
});
