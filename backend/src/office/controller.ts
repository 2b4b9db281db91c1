import { auditRoutes } from "@gym/contract/office/audit";
import { memberAdminRoutes } from "@gym/contract/office/members";
import { overviewRoutes } from "@gym/contract/office/overview";
import type { Members } from "#members";
import type { Door } from "#door";
import type { BookingArea } from "#booking";
import type { Office } from "./wiring";
import type { Api } from "#platform/http/api";

type Services = Office & Members & Door & BookingArea;

function memberAdminController(
  api: Api,
  { memberLookup, memberships, payments, bookings, visits }: Services,
): void {
  const routes = memberAdminRoutes;
  api.handle(routes.search, ({ query }) => memberLookup.search(query));
  api.handle(routes.get, ({ params }) => memberLookup.get(params.id));
  api.handle(routes.payments, ({ params, query }) =>
    payments.list(params.id, query),
  );
  api.handle(routes.bookings, ({ params, query }) =>
    bookings.list(params.id, { ...query, scope: "all" }),
  );
  api.handle(routes.visits, ({ params, query }) =>
    visits.list(params.id, query),
  );
  api.handle(routes.cancel, ({ params, body, staffId }) =>
    memberships.cancel(params.id, body, staffId),
  );
  api.handle(routes.refund, ({ params }) => payments.refund(params.id));
}

export function officeController(api: Api, services: Services): void {
  const { overview, gymStatus, audit } = services;
  api.handle(overviewRoutes.overview, () => overview.now());
  api.handle(overviewRoutes.trends, () => overview.trends());
  api.handle(overviewRoutes.gyms, ({ query }) => gymStatus.list(query));
  api.handle(overviewRoutes.gym, ({ params }) => gymStatus.get(params.id));
  api.handle(auditRoutes.list, ({ query }) => audit.list(query));
  memberAdminController(api, services);
}
