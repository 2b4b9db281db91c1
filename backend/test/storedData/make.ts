// Saves this version's stored data, for every later version to open: `npm run stored-data`.
import assert from "node:assert/strict";
import { rmSync, writeFileSync } from "node:fs";
import { format } from "prettier";
import manifest from "../../../package.json";
import { readArchive } from "#platform/backup/archive";
import { backup } from "#platform/backup/commands";
import { tableNames } from "#platform/backup/repository";
import { packagePath } from "#platform/paths";
import { readSettings } from "#platform/config/settings";
import { assembleSandbox } from "#main/sandbox";
import { ADMIN, TestClient } from "../client";
import { scratchStorage } from "../storage";
import { populate } from "./populate";
import { readBack } from "./readBack";

const name = packagePath(`backend/test/storedData/${manifest.version}`);
const storage = await scratchStorage();
const settings = readSettings("sandbox", storage.environment);
const server = await assembleSandbox(settings);
await server.services.staff.ensureFirstAdmin(ADMIN.password);
await server.listen();
const client = new TestClient(server.url());
const made = await populate(client);
const answers = await readBack(client, made);
const at = await client.now();
const emptyTables = new Set(await tableNames(server.platform.db));
await server.stop();

rmSync(`${name}.backup`, { force: true });
console.log(await backup(settings, `${name}.backup`));
await storage.remove();
const description = JSON.stringify({ at, ...made, answers });
writeFileSync(`${name}.json`, await format(description, { parser: "json" }));

for await (const entry of readArchive(`${name}.backup`))
  if (entry.kind === "rows") emptyTables.delete(entry.table);
assert.deepEqual([...emptyTables], [], "populate.ts leaves tables empty");
