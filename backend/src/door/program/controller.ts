import { doorProgramRoutes as routes } from "@gym/contract/door/program";
import { unlockRoutes } from "@gym/contract/office/unlock";
import type { Api } from "#platform/http/api";
import { EventStreams } from "../crowding/eventStreams";
import type { Door } from "../wiring";

export function doorProgramController(
  api: Api,
  { doorPrograms, lateScans, locks }: Door,
): void {
  // Apart from the members' streams, so that no crowd of watchers keeps a door from listening.
  // Each counts against its gate, and none against an address.
  const streams = new EventStreams(0);
  api.http.addHook("preClose", (done) => {
    streams.closeAll();
    done();
  });

  api.handle(routes.rules, (gate) => doorPrograms.rulesFor(gate));
  api.handle(routes.lateScan, (gate) => lateScans.record(gate, gate.body));
  api.handle(
    routes.stream,
    ({ gateId, locationId, reply }) =>
      streams.open(
        reply,
        (send) => doorPrograms.listen({ gateId, locationId }, send),
        gateId,
      ),
    { exposeHeadRoute: false },
  );
  api.handle(routes.takeUnlocks, async (gate) => ({
    unlockIds: await locks.takeUnlocks(gate),
  }));
  api.handle(routes.reportLock, (gate) => locks.report(gate, gate.body));
  api.handle(unlockRoutes.unlock, ({ params }) => locks.unlock(params.id));
}
