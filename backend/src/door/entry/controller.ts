import { entryRoutes } from "@gym/contract/entry/visit";
import { gateAdminRoutes } from "@gym/contract/staff/gates";
import type { Services } from "../app/services";
import type { Api } from "../http/api";

export function entryController(api: Api, { entry, visits }: Services): void {
  api.handle(entryRoutes.issueCode, ({ memberId }) => entry.issue(memberId));
  api.handle(entryRoutes.presence, ({ memberId }) => visits.presence(memberId));
  api.handle(entryRoutes.visits, ({ memberId, query }) =>
    visits.list(memberId, query),
  );
  api.handle(entryRoutes.leave, ({ memberId, params, body: { leftAt } }) =>
    visits.leave(memberId, params.id, leftAt ? new Date(leftAt) : undefined),
  );
  api.handle(gateAdminRoutes.emptyGym, async ({ params }) => ({
    closed: await visits.emptyGym(params.locationId),
  }));
}
