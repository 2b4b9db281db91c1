import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { openFoundation } from "#platform/platform";
import { readSettings } from "#platform/config/settings";
import { postgresUrl } from "./database";

/** Making an embedded database takes seconds, so it is made once and copied. */
export default async function makeEmbeddedTemplate() {
  if (postgresUrl) return;
  const folder = mkdtempSync(join(tmpdir(), "gym-template-"));
  await (
    await openFoundation(readSettings("sandbox", { DATA_DIR: folder }))
  ).close();
  process.env.TEST_EMBEDDED_TEMPLATE = folder;
  return () => rmSync(folder, { recursive: true, force: true });
}
