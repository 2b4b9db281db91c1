import { openFoundation } from "#platform/platform";
import { readSettings } from "#platform/config/settings";
import { scratchStorage } from "./storage";

/** Making and migrating a database is slow, so it is done once and `scratchStorage` copies it. */
export default async function makeTemplate() {
  const { environment, remove } = await scratchStorage({ blank: true });
  await (await openFoundation(readSettings("sandbox", environment))).close();
  const { DATABASE_URL, DATA_DIR } = environment;
  if (DATABASE_URL)
    process.env.TEST_POSTGRES_TEMPLATE = new URL(DATABASE_URL).pathname.slice(
      1,
    );
  else process.env.TEST_EMBEDDED_TEMPLATE = DATA_DIR;
  return remove;
}
