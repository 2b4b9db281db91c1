import { mkdir, readFile, rm, stat, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";

function nullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code === "ENOENT") return null;
  throw error;
}

/** Photos as files under DATA_DIR/photos, which only the server's user may read. Ids are UUIDs. */
export class PhotoStore {
  constructor(private readonly dataDir: string) {}

  async write(id: string, jpeg: Buffer): Promise<void> {
    const path = this.pathOf(id);
    await mkdir(dirname(path), { recursive: true, mode: 0o700 });
    await writeFile(path, jpeg, { mode: 0o600, flush: true });
  }

  /** Null when the file is missing, as after restoring the database alone. */
  read(id: string): Promise<Buffer | null> {
    return readFile(this.pathOf(id)).catch(nullIfMissing);
  }

  async has(id: string): Promise<boolean> {
    return (await stat(this.pathOf(id)).catch(nullIfMissing)) !== null;
  }

  remove(id: string): Promise<void> {
    return rm(this.pathOf(id), { force: true });
  }

  private pathOf(id: string): string {
    return join(this.dataDir, "photos", id.slice(0, 3), `${id}.jpg`);
  }
}
