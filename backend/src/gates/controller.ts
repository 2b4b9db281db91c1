import { gateAdminRoutes } from "@gym/contract/staff/gates";
import type { Services } from "../app/services";
import type { Api } from "../http/api";

export function gateController(api: Api, { gates }: Services): void {
  api.handle(gateAdminRoutes.createGate, ({ body }) =>
    gates.create(body.locationId, body.name),
  );
}
