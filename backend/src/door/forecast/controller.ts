import { outlookRoutes } from "@gym/contract/door/crowding/outlook";
import type { Door } from "../wiring";
import type { Api } from "#platform/http/api";

export function forecastController(api: Api, { forecast }: Door): void {
  api.handle(outlookRoutes.get, ({ params }) => forecast.outlook(params.id));
}
