import { wholePage } from "@gym/contract/platform/paging";
import {
  crowdingRoutes,
  type CrowdingEvent,
} from "@gym/contract/door/crowding/live";
import { gateAdminRoutes } from "@gym/contract/office/gates";
import type { Gyms } from "#gyms";
import type { Door } from "../wiring";
import type { Api } from "#platform/http/api";
import { EventStreams } from "./eventStreams";

type Services = Door & Gyms;

const NO_HEAD = { exposeHeadRoute: false };

export function crowdingController(
  api: Api,
  { directory, crowding, watches }: Services,
): void {
  const streams = new EventStreams();
  api.http.addHook("preClose", (done) => {
    streams.closeAll();
    done();
  });

  const known = (ids: string[]) =>
    [...new Set(ids)].filter((id) => directory.get(id));

  api.handle(crowdingRoutes.occupancy, async ({ params }) =>
    crowding.publicOccupancy((await directory.require(params.locationId)).id),
  );
  api.handle(gateAdminRoutes.exactOccupancy, async ({ params }) =>
    crowding.exactOccupancy((await directory.require(params.locationId)).id),
  );
  api.handle(crowdingRoutes.occupancies, ({ query }) =>
    wholePage(
      known(query.ids).map((locationId) => ({
        locationId,
        ...crowding.publicOccupancy(locationId),
      })),
    ),
  );

  api.handle(
    crowdingRoutes.occupancyStream,
    async ({ params, reply }) => {
      const { id } = await directory.require(params.locationId);
      void streams.open(reply, (send) =>
        watches.watch([id], ([reading]) => send(reading?.occupancy)),
      );
    },
    NO_HEAD,
  );
  api.handle(
    crowdingRoutes.occupanciesStream,
    ({ query, reply }) =>
      streams.open(reply, (send) =>
        watches.watch(known(query.ids), (readings, now) => {
          const items = readings.map(({ locationId, occupancy }) => ({
            locationId,
            ...occupancy,
          }));
          send({ now, items } satisfies CrowdingEvent);
        }),
      ),
    NO_HEAD,
  );
}
