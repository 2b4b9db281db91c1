import { reportRoutes } from "@gym/contract/door/reports";
import { alertRoutes as routes } from "@gym/contract/office/alerts";
import { wholePage } from "@gym/contract/platform/paging";
import type { Api } from "#platform/http/api";
import { languageOf } from "#platform/http/language";
import type { Office } from "../wiring";

export function alertController(api: Api, { alerts, reports }: Office): void {
  api.handle(reportRoutes.create, ({ memberId, body }) =>
    reports.create(memberId, body),
  );
  api.handle(routes.list, ({ query, request }) =>
    alerts.list(query, languageOf(request)),
  );
  api.handle(routes.take, ({ params, staffId }) =>
    alerts.take(params.id, staffId),
  );
  api.handle(routes.close, ({ params }) => alerts.close(params.id));
  api.handle(routes.channels, ({ staffId }) => alerts.channelsOf(staffId));
  api.handle(routes.setChannels, ({ staffId, body }) =>
    alerts.setChannels(staffId, body),
  );
  api.handle(routes.inside, async ({ params }) =>
    wholePage(await alerts.inside(params.id)),
  );
}
