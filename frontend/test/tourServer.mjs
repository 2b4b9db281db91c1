// Jest cannot load the server, so this runs in a process of its own until its parent lets go.
import { once } from "node:events";
import { spawnServer } from "../../backend/test/serverProcess.ts";
import { scratchStorage } from "../../backend/test/storage.ts";
import { startTestTime } from "../../backend/test/testTime.ts";
import { prepareTour } from "../../e2e/support/tour.ts";

startTestTime();
const parentGone = once(process, "disconnect");
const { environment, remove } = await scratchStorage();
const server = await spawnServer(environment);
try {
  process.send({ url: server.url, ...(await prepareTour(server.client)) });
  await parentGone;
} finally {
  await server.stop();
  await remove();
}
