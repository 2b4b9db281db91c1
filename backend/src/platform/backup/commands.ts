import { existsSync, statSync } from "node:fs";
import { createLog } from "../platform";
import type { Settings } from "../config/settings";
import { StartupError } from "../config/startupError";
import { openDatabase } from "../db/database";
import { embeddedFolder } from "../db/embedded";
import { isPassingFailure, isSqlError } from "../db/failures";
import {
  appliedMigrations,
  applyMigrations,
  lockMigrations,
  migrate,
  refuseNewer,
} from "../db/migrate";
import { readState } from "../db/serverState";
import type { Db } from "../db/tables";
import { systemClock } from "../time/clock";
import { holdBilling } from "./billingHold";
import { noteMilestone } from "../milestones";
import {
  checkArchive,
  FORMAT,
  readArchive,
  writeArchive,
  type Entry,
} from "./archive";
import {
  fileEntries,
  removeStoredFiles,
  storedFiles,
  writePiece,
} from "./files";
import * as repository from "./repository";

const NO_DATABASE =
  "There is no database to back up. Check DATABASE_URL and DATA_DIR.";

const NO_RECIPIENT =
  "A production backup must be encrypted. Make a key with age-keygen on another computer, and set BACKUP_RECIPIENTS to its public key.";

/** What a full disk, a wrong path or a refusing database says is all that the operator needs. */
function explained(error: unknown): never {
  const isOutside =
    isSqlError(error) ||
    isPassingFailure(error) ||
    (error as NodeJS.ErrnoException).syscall;
  throw isOutside
    ? new StartupError(`That failed, and nothing was changed. ${String(error)}`)
    : error;
}

async function inOneTransaction<Result>(
  settings: Settings,
  isolation: "repeatable read" | "read committed",
  work: (tx: Db) => Promise<Result>,
): Promise<Result> {
  const { db, close } = await openDatabase(settings, createLog(settings));
  return db
    .transaction()
    .setIsolationLevel(isolation)
    .execute(async (tx) => {
      await repository.prepareSession(tx);
      return work(tx);
    })
    .finally(close);
}

class Tally {
  private rows = 0;
  private files = 0;
  private lastPath?: string;

  async *counting(entries: AsyncIterable<Entry>): AsyncGenerator<Entry> {
    for await (const entry of entries) {
      if (entry.kind === "rows") this.rows += entry.rows.length;
      if (entry.kind === "file" && entry.path !== this.lastPath) {
        this.files++;
        this.lastPath = entry.path;
      }
      yield entry;
    }
  }

  toString(): string {
    return `${this.rows} rows and ${this.files} files`;
  }
}

/** The files are read last, so they include every one whose upload was confirmed before the snapshot. */
async function* everything(
  tx: Db,
  { DATA_DIR, BACKUP_RECIPIENTS }: Settings,
): AsyncGenerator<Entry> {
  const tables = await repository.tableNames(tx);
  if (!tables.includes("migration")) throw new StartupError(NO_DATABASE);
  const isProduction = (await readState(tx, "mode")) === "production";
  if (isProduction && BACKUP_RECIPIENTS.length === 0)
    throw new StartupError(NO_RECIPIENT);
  await repository.holdTables(tx, tables);
  const migrations = await appliedMigrations(tx);
  yield { kind: "start", format: FORMAT, migrations };
  for (const table of tables) yield* repository.rowEntries(tx, table);
  yield* await repository.sequenceEntries(tx);
  yield* fileEntries(DATA_DIR);
  yield { kind: "end" };
}

export async function backup(settings: Settings, file: string) {
  const { DATABASE_URL, DATA_DIR } = settings;
  const existing = statSync(file, { throwIfNoEntry: false });
  if (existing && (existing.size > 0 || !existing.isFile()))
    throw new StartupError(`${file} exists already. Choose another name.`);
  if (!DATABASE_URL && !existsSync(embeddedFolder(DATA_DIR)))
    throw new StartupError(NO_DATABASE);
  const tally = new Tally();
  await inOneTransaction(settings, "repeatable read", (tx) =>
    writeArchive(
      file,
      tally.counting(everything(tx, settings)),
      settings.BACKUP_RECIPIENTS,
    ),
  ).catch(explained);
  // The file is good even where the database is a replica that takes no writes.
  await inOneTransaction(settings, "read committed", (tx) =>
    noteMilestone(tx, "last backup", systemClock.now()),
  ).catch((error: unknown) =>
    console.error(
      `The back office will not know of this backup. ${String(error)}`,
    ),
  );
  return `Backed up ${tally} to ${file}.`;
}

/** Builds the tables as the backup knew them, fills them, and then migrates them as any upgrade would. */
async function load(
  tx: Db,
  { DATA_DIR, mode }: Settings,
  migrations: string[],
  entries: AsyncIterable<Entry>,
): Promise<void> {
  await applyMigrations(tx, migrations);
  await repository.emptyTables(tx, await repository.tableNames(tx));
  const putConstraintsBack = await repository.liftConstraints(tx);
  for await (const entry of entries) {
    if (entry.kind === "rows") await repository.insertRows(tx, entry);
    if (entry.kind === "sequence") await repository.setSequence(tx, entry);
    if (entry.kind === "file") await writePiece(DATA_DIR, entry);
  }
  await putConstraintsBack();
  await migrate(tx, mode);
  await holdBilling(tx, systemClock.now());
  await repository.gatherStatistics(tx);
}

export async function restore(settings: Settings, file: string) {
  const { DATA_DIR, BACKUP_KEY_FILE } = settings;
  const migrations = await checkArchive(file, BACKUP_KEY_FILE).catch(explained);
  refuseNewer("backup", migrations);
  for await (const path of storedFiles(DATA_DIR))
    throw new StartupError(
      `DATA_DIR is not empty: it holds ${path}. Restore into a new folder. Nothing was changed.`,
    );
  const tally = new Tally();
  await inOneTransaction(settings, "read committed", async (tx) => {
    await lockMigrations(tx);
    if ((await repository.tableNames(tx)).length > 0)
      throw new StartupError(
        "The database is not empty. Restore into a new one, before any server has started on it. Nothing was changed.",
      );
    try {
      await load(
        tx,
        settings,
        migrations,
        tally.counting(readArchive(file, BACKUP_KEY_FILE)),
      );
    } catch (error) {
      await removeStoredFiles(DATA_DIR);
      throw error;
    }
  }).catch(explained);
  return `Restored ${tally} from ${file}. Billing is on hold until an admin lifts the hold, under Payments in the back office.`;
}
