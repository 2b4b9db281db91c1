import { createReadStream } from "node:fs";
import { appendFile, mkdir, readdir, rm } from "node:fs/promises";
import { dirname, join } from "node:path";
import { FOLDERS, type EntryOf } from "./archive";

const PIECE_BYTES = 1024 * 1024;

/** A running server may delete a photo at any moment. */
function unlessMissing(error: unknown): never[] {
  if ((error as NodeJS.ErrnoException).code === "ENOENT") return [];
  throw error;
}

/** Paths from `dataDir`, with forward slashes on every system. */
export async function* storedFiles(
  dataDir: string,
  folders = FOLDERS,
): AsyncGenerator<string> {
  for (const folder of folders) {
    const children = await readdir(join(dataDir, folder), {
      withFileTypes: true,
    }).catch(unlessMissing);
    for (const child of children) {
      const path = `${folder}/${child.name}`;
      if (child.isFile()) yield path;
      // A folder that is a disk of its own has this one, which only root may read.
      else if (child.isDirectory() && child.name !== "lost+found")
        yield* storedFiles(dataDir, [path]);
    }
  }
}

export async function* fileEntries(
  dataDir: string,
): AsyncGenerator<EntryOf<"file">> {
  for await (const path of storedFiles(dataDir)) {
    const pieces: AsyncIterable<Buffer> = createReadStream(
      join(dataDir, path),
      { highWaterMark: PIECE_BYTES },
    );
    try {
      for await (const piece of pieces)
        yield { kind: "file", path, base64: piece.toString("base64") };
    } catch (error) {
      unlessMissing(error);
    }
  }
}

export async function writePiece(
  dataDir: string,
  { path, base64 }: EntryOf<"file">,
): Promise<void> {
  const file = join(dataDir, path);
  await mkdir(dirname(file), { recursive: true, mode: 0o700 });
  await appendFile(file, Buffer.from(base64, "base64"), {
    mode: 0o600,
    flush: true,
  });
}

export async function removeStoredFiles(dataDir: string): Promise<void> {
  for await (const path of storedFiles(dataDir)) await rm(join(dataDir, path));
}
