import { outlookRoutes } from "@gym/contract/crowding/outlook";
import type { Services } from "../app/services";
import type { Api } from "../http/api";

export function forecastController(api: Api, { forecast }: Services): void {
  api.handle(outlookRoutes.get, ({ params }) => forecast.outlook(params.id));
}
