import { wholePage } from "@gym/contract/platform/paging";
import { outlineRoutes } from "@gym/contract/door/outline";
import { locationRoutes } from "@gym/contract/door/search";
import type { Door } from "../wiring";
import type { Api } from "#platform/http/api";

export function gymSearchController(api: Api, { gymSearch }: Door): void {
  api.handle(locationRoutes.search, ({ query }) => gymSearch.search(query));
  api.handle(locationRoutes.pins, ({ query }) =>
    wholePage(gymSearch.pins(query)),
  );
  api.handle(outlineRoutes.get, async ({ reply }) => {
    reply.header("cache-control", "public, max-age=3600");
    return { path: await gymSearch.outline() };
  });
  api.handle(locationRoutes.get, ({ params }) => gymSearch.detail(params.id));
  api.handle(locationRoutes.quieter, async ({ params }) => ({
    gym: await gymSearch.quieterThan(params.id),
  }));
}
