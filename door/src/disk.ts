import { open, readFile, rename } from "node:fs/promises";
import { dirname } from "node:path";

/** A power cut at any moment leaves the old value or the new one, and only the new one once this has returned. */
export async function writeDurably(file: string, value: unknown) {
  const draft = `${file}.draft`;
  const handle = await open(draft, "w", 0o600);
  try {
    await handle.writeFile(JSON.stringify(value));
    await handle.sync();
  } finally {
    await handle.close();
  }
  await rename(draft, file);
  const folder = await open(dirname(file));
  await folder.sync().finally(() => folder.close());
}

/** A missing or damaged file reads as nothing, so that it never keeps the door from starting. */
export async function readStored<Value>(file: string) {
  try {
    return JSON.parse(await readFile(file, "utf8")) as Value;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== "ENOENT")
      console.error(`${file} cannot be read: ${String(error)}`);
    return undefined;
  }
}
