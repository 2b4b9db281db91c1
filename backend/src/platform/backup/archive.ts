import { createWriteStream } from "node:fs";
import { rename, rm } from "node:fs/promises";
import { pipeline } from "node:stream/promises";
import { createGunzip, createGzip } from "node:zlib";
import { z } from "zod";
import { StartupError } from "../config/startupError";
import { encryptingTo, plainBytes } from "./encryption";

export const FORMAT = "convenience-store-gym backup 1";
/** The folders of DATA_DIR that hold files. */
export const FOLDERS = ["photos", "videos"];

function isInsideFolders(path: string): boolean {
  const [folder = "", ...rest] = path.split(/[/\\]/);
  return FOLDERS.includes(folder) && rest.length > 0 && !rest.includes("..");
}

const entrySchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.literal("start"),
    format: z.literal(FORMAT),
    migrations: z.array(z.string()),
  }),
  // Each row is in PostgreSQL's own text form, which keeps every type exactly.
  z.object({
    kind: z.literal("rows"),
    table: z.string(),
    rows: z.array(z.string()),
  }),
  z.object({
    kind: z.literal("sequence"),
    name: z.string(),
    value: z.string(),
  }),
  // A large file takes several entries.
  z.object({
    kind: z.literal("file"),
    path: z.string().refine(isInsideFolders),
    base64: z.string(),
  }),
  z.object({ kind: z.literal("end") }),
]);

/** An archive is gzipped lines of JSON, one entry each, which age may encrypt. The gzip checksum and the last entry show that it is whole. */
export type Entry = z.infer<typeof entrySchema>;
export type EntryOf<Kind extends Entry["kind"]> = Extract<
  Entry,
  { kind: Kind }
>;

async function* linesOf(entries: AsyncIterable<Entry>) {
  for await (const entry of entries) yield `${JSON.stringify(entry)}\n`;
}

/** The file gets its name only once it is complete and on disk. */
export async function writeArchive(
  file: string,
  entries: AsyncIterable<Entry>,
  recipients: string[],
): Promise<void> {
  const draft = `${file}.${process.pid}.partial`;
  try {
    await pipeline(
      linesOf(entries),
      createGzip({ level: 3 }),
      encryptingTo(recipients),
      createWriteStream(draft, { mode: 0o600, flush: true }),
    );
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
}

async function* readLines(file: string, keyFile?: string) {
  const text = createGunzip({ chunkSize: 256 * 1024 }).setEncoding("utf8");
  // A failure of either stream also ends the loop below.
  pipeline(plainBytes(file, keyFile), text).catch(() => undefined);
  let unfinished = "";
  for await (const chunk of text as AsyncIterable<string>) {
    const lines = chunk.split("\n");
    lines[0] = unfinished + lines[0];
    unfinished = lines.pop()!;
    yield* lines;
  }
}

export async function* readArchive(
  file: string,
  keyFile?: string,
): AsyncGenerator<Entry> {
  for await (const line of readLines(file, keyFile))
    yield entrySchema.parse(JSON.parse(line));
}

/** Reads the whole archive, and returns the migrations that its database had. */
export async function checkArchive(
  file: string,
  keyFile?: string,
): Promise<string[]> {
  let first: Entry | undefined;
  let last: Entry | undefined;
  try {
    for await (last of readArchive(file, keyFile)) first ??= last;
  } catch (error) {
    if (
      error instanceof StartupError ||
      (error as NodeJS.ErrnoException).syscall
    )
      throw error;
    last = undefined;
  }
  if (first?.kind === "start" && last?.kind === "end") return first.migrations;
  throw new StartupError(
    `${file} is damaged, or is not a backup. Nothing was changed.`,
  );
}
