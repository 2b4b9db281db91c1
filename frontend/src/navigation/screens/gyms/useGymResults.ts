import type { GymFilters } from "@gym/contract/door/search";
import { itemsOf } from "@/api/defineService";
import { locationService, useGymsInfiniteQuery } from "@/api/locationService";
import { usePosition } from "@/hooks/usePosition";
import type { ListedGym } from "./GymRow";
import { useHomeGym } from "./useHomeGym";

export const isFiltered = ({ q, facility, openNow }: GymFilters) =>
  Boolean(q || facility || openNow);

/** Nearest first. With no position and no filter, the home gym leads. */
export function useGymResults(filters: GymFilters) {
  const { position } = usePosition();
  const home = useHomeGym();
  const query = useGymsInfiniteQuery({ query: { ...filters, ...position } });
  // Offline at a new place, the list that was saved without a position still serves.
  const unsorted = locationService.endpoints.gyms.useInfiniteQueryState({
    query: filters,
  }).currentData;
  // The last list stays up while the next is fetched, so typing does not flash skeletons.
  const pages =
    query.currentData ??
    unsorted ??
    (query.isFetching ? query.data : undefined);

  const pinned: ListedGym[] =
    pages && home.query.currentData && !position && !isFiltered(filters)
      ? [{ ...home.query.currentData, distanceKm: null }]
      : [];
  // A gym that opens between two pages shifts the rest, so one may come twice.
  const byId = new Map(
    [...pinned, ...itemsOf(pages)].map((gym) => [gym.id, gym]),
  );
  const gyms = [...byId.values()];
  return {
    gyms,
    query,
    homeId: home.id,
    nearestFirst: gyms.some((gym) => gym.distanceKm !== null),
  };
}
