import { locationAdminRoutes } from "@gym/contract/office/locations";
import type { Gyms } from "../wiring";
import type { Api } from "#platform/http/api";

export function locationAdminController(api: Api, { locations }: Gyms): void {
  api.handle(locationAdminRoutes.createLocation, ({ body }) =>
    locations.create(body),
  );
  api.handle(
    locationAdminRoutes.changeLocation,
    ({ params, query, body: { version, ...changes } }) =>
      locations.change(params.id, changes, { ...query, version }),
  );
  api.handle(locationAdminRoutes.createFacility, ({ body }) =>
    locations.addFacility(body),
  );
  api.handle(
    locationAdminRoutes.changeFacility,
    ({ params, query, body: { version, ...changes } }) =>
      locations.changeFacility(params.id, changes, { ...query, version }),
  );
  api.handle(locationAdminRoutes.retireFacility, ({ params, query }) =>
    locations.retireFacility(params.id, query),
  );
}
