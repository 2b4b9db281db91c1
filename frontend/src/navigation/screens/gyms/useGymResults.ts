import type { GymFilters } from "@gym/contract/door/search";
import { MINUTE } from "@gym/contract/platform/durations";
import { itemsOf } from "@/api/defineService";
import { locationService, useGymsInfiniteQuery } from "@/api/locationService";
import type { Position } from "@/device/position";
import { usePosition } from "@/hooks/usePosition";
import { useServerNow } from "@/hooks/useServerNow";
import type { ListedGym } from "./GymRow";
import { savedMatches } from "./savedMatches";
import { useHomeGym } from "./useHomeGym";

export const isFiltered = ({ q, facility, openNow }: GymFilters) =>
  Boolean(q || facility || openNow);

const useSavedList = (query: GymFilters & Partial<Position>) =>
  locationService.endpoints.gyms.useInfiniteQueryState({ query }).currentData;

/** Nearest first. With no position and no filter, the home gym leads. */
export function useGymResults(filters: GymFilters) {
  const { position } = usePosition();
  const home = useHomeGym();
  const query = useGymsInfiniteQuery({ query: { ...filters, ...position } });
  // Offline at a new place, the list that was saved without a position still serves.
  const unsorted = useSavedList(filters);
  const allFromHere = useSavedList({ ...position });
  const all = useSavedList({});
  const now = useServerNow(MINUTE);
  // The last list stays up while the next is fetched, so typing does not flash skeletons.
  const pages =
    query.currentData ??
    unsorted ??
    (query.isFetching ? query.data : undefined);

  const listed =
    query.error && !query.currentData
      ? savedMatches(itemsOf(unsorted ?? allFromHere ?? all), filters, now)
      : itemsOf(pages);

  const pinned: ListedGym[] =
    pages && home.query.currentData && !position && !isFiltered(filters)
      ? [{ ...home.query.currentData, distanceKm: null }]
      : [];
  // A gym that opens between two pages shifts the rest, so one may come twice.
  const byId = new Map([...pinned, ...listed].map((gym) => [gym.id, gym]));
  const gyms = [...byId.values()];
  return {
    gyms,
    query,
    homeId: home.id,
    nearestFirst: gyms.some((gym) => gym.distanceKm !== null),
  };
}
