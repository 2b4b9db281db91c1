import { wholePage } from "@gym/contract/platform/paging";
import { gateRoutes, verdictFor } from "@gym/contract/door/entry/scan";
import { gateAdminRoutes } from "@gym/contract/office/gates";
import type { Door } from "../wiring";
import type { Api } from "#platform/http/api";
import { languageOf } from "#platform/http/language";

export function gateController(api: Api, { gates, entry, locks }: Door): void {
  api.handle(gateRoutes.scan, async ({ gateId, locationId, body, request }) =>
    verdictFor(
      await entry.scan({ gateId, locationId }, body),
      languageOf(request),
    ),
  );
  api.handle(gateRoutes.heartbeat, (gate) => entry.heartbeat(gate));
  api.handle(gateRoutes.identity, (gate) => gates.describe(gate));

  api.handle(gateAdminRoutes.createGate, ({ body }) =>
    gates.create(body.locationId, body.name),
  );
  api.handle(gateAdminRoutes.gates, async ({ query }) =>
    wholePage(await gates.list(query.locationId)),
  );
  api.handle(gateAdminRoutes.revokeGate, async ({ params }) => {
    const gate = await gates.revoke(params.id);
    await locks.clearAlert(gate.id);
    return gate;
  });
}
