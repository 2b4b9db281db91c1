import { outlookRoutes } from "@gym/contract/door/crowding/outlook";
import { outlineRoutes } from "@gym/contract/door/outline";
import { locationRoutes } from "@gym/contract/door/search";
import { defineService } from "./defineService";

export const locationService = defineService((endpoint) => ({
  gyms: endpoint.pagedList(locationRoutes.search),
  gym: endpoint.query(locationRoutes.get),
  crowdOutlook: endpoint.query(outlookRoutes.get),
  mapOutline: endpoint.query(outlineRoutes.get, { saved: false }),
  gymPins: endpoint.query(locationRoutes.pins, { saved: false }),
  quieterGym: endpoint.query(locationRoutes.quieter, { saved: false }),
}));

export const {
  useGymsInfiniteQuery,
  useGymQuery,
  useCrowdOutlookQuery,
  useMapOutlineQuery,
  useGymPinsQuery,
  useQuieterGymQuery,
} = locationService;
