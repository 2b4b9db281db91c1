import { wholePage } from "@gym/contract/core/paging";
import { gateRoutes, verdictFor } from "@gym/contract/entry/scan";
import { gateAdminRoutes } from "@gym/contract/staff/gates";
import type { Services } from "../app/services";
import type { Api } from "../http/api";
import { languageOf } from "../http/language";

export function gateController(api: Api, { gates, entry }: Services): void {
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
  api.handle(gateAdminRoutes.revokeGate, ({ params }) =>
    gates.revoke(params.id),
  );
}
