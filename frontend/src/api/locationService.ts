import { locationRoutes } from "@gym/contract/locations/search";
import { defineService } from "./defineService";

export const locationService = defineService((endpoint) => ({
  gyms: endpoint.pagedList(locationRoutes.search),
  gym: endpoint.query(locationRoutes.get),
  gymPins: endpoint.query(locationRoutes.pins, { saved: false }),
  quieterGym: endpoint.query(locationRoutes.quieter, { saved: false }),
}));

export const {
  useGymsInfiniteQuery,
  useGymQuery,
  useGymPinsQuery,
  useQuieterGymQuery,
} = locationService;
