import { wholePage } from "@gym/contract/platform/paging";
import {
  crowdingRoutes,
  liveRoutes,
  type LiveEvent,
  type LiveQuery,
} from "@gym/contract/door/crowding/live";
import { gateAdminRoutes } from "@gym/contract/office/gates";
import type { FastifyReply } from "fastify";
import type { Gyms } from "#gyms";
import type { Door } from "../wiring";
import type { Api } from "#platform/http/api";
import type { ChangeService } from "#platform/memory/changeService";

type Services = Door & Gyms & { changes: ChangeService };

const NO_HEAD = { exposeHeadRoute: false };

export function crowdingController(
  api: Api,
  { directory, crowding, watches, changes, streams }: Services,
): void {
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

  /** The watch of the gyms, even of none, sends the first event and the one each minute. */
  const openLive = (
    reply: FastifyReply,
    { ids = [], watch = [] }: LiveQuery,
    memberId: string | null = null,
  ) =>
    streams.open(
      reply,
      (send: (event: LiveEvent) => void) => {
        const stopChanges = changes.watch(watch, memberId, (changed, now) =>
          send({ now, items: [], changed }),
        );
        const stopCrowding = watches.watch(known(ids), (readings, now) => {
          const items = readings.map(({ locationId, occupancy }) => ({
            locationId,
            ...occupancy,
          }));
          send({ now, items });
        });
        return () => {
          stopChanges();
          stopCrowding();
        };
      },
      memberId,
    );
  for (const route of [
    crowdingRoutes.occupanciesStream,
    liveRoutes.publicStream,
  ])
    api.handle(route, ({ query, reply }) => openLive(reply, query), NO_HEAD);
  api.handle(
    liveRoutes.memberStream,
    ({ query, reply, memberId }) => openLive(reply, query, memberId),
    NO_HEAD,
  );
}
