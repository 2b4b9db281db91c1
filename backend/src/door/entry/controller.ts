import { entryRoutes } from "@gym/contract/door/entry/visit";
import { gateAdminRoutes } from "@gym/contract/office/gates";
import type { Door } from "../wiring";
import type { Api } from "#platform/http/api";

export function entryController(api: Api, { entry, visits }: Door): void {
  api.handle(entryRoutes.issueCode, ({ memberId, body }) =>
    entry.issue(memberId, body.showing),
  );
  api.handle(entryRoutes.confirmCode, ({ memberId, body }) =>
    entry.confirm(memberId, body.token),
  );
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
