import { announcementRoutes } from "@gym/contract/members/announcements";
import { announcementAdminRoutes as adminRoutes } from "@gym/contract/office/chain";
import { wholePage } from "@gym/contract/platform/paging";
import type { Api } from "#platform/http/api";
import { languageOf } from "#platform/http/language";
import type { Members } from "../wiring";

export function announcementController(
  api: Api,
  { announcements }: Members,
): void {
  api.handle(announcementRoutes.atGym, async ({ params, request }) =>
    wholePage(await announcements.atGym(params.id, languageOf(request))),
  );
  api.handle(adminRoutes.list, async ({ query }) =>
    wholePage(await announcements.shownAt([query.locationId ?? null])),
  );
  api.handle(adminRoutes.post, ({ body }) => announcements.post(body));
  api.handle(adminRoutes.remove, ({ params }) =>
    announcements.remove(params.id),
  );
}
