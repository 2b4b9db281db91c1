import { expect, test } from "vitest";
import { useTestServer } from "#test/server";
import { loadGates, saveSigns } from "./repository";

const { client, db } = await useTestServer();

test("a heartbeat and a scan that are saved together both count", async () => {
  const gate = await client.makeGate((await client.makeGym()).id);
  const [beat, scan] = [new Date(1000), new Date(2000)];
  const gateId = gate.id;

  await Promise.all([
    saveSigns(db, { gateId, heard: scan, heartbeat: null, counted: scan }),
    saveSigns(db, { gateId, heard: beat, heartbeat: beat, counted: null }),
  ]);

  expect(await loadGates(db, ["id", [gateId]])).toMatchObject([
    { lastHeardAt: scan, lastHeartbeatAt: beat, lastCountedAt: scan },
  ]);
});
