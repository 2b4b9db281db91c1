import { cpSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { ADMIN } from "./client";
import { postgresUrl, scratchDatabase } from "./database";
import { MODEL_DIR } from "./mealModel";

/** Settings for a server with storage of its own: a scratch database on PostgreSQL when there is one, else an embedded one. `blank` leaves out even the tables. */
export async function scratchStorage({
  embedded = !postgresUrl,
  blank = false,
} = {}) {
  const folder = mkdtempSync(join(tmpdir(), "gym-test-"));
  const template = blank ? undefined : process.env.TEST_POSTGRES_TEMPLATE;
  const database = embedded
    ? undefined
    : await scratchDatabase(postgresUrl, template);
  if (embedded && !blank && process.env.TEST_EMBEDDED_TEMPLATE)
    cpSync(process.env.TEST_EMBEDDED_TEMPLATE, folder, { recursive: true });
  return {
    environment: {
      PORT: "0",
      DATA_DIR: folder,
      DATABASE_URL: database?.url,
      MODEL_DIR,
      DEMO_DATA: "off",
      LOG_LEVEL: "error",
      ADMIN_EMAIL: ADMIN.email,
      ADMIN_PASSWORD: ADMIN.password,
    },
    async remove() {
      await database?.drop();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
