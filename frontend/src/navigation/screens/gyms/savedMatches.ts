import { placeMatcher, placeWords } from "@gym/contract/door/placeSearch";
import type { GymFilters, GymSummary } from "@gym/contract/door/search";
import { isOpenAt } from "./useOpenStateClock";

/** The server's search, on the gyms that the phone has saved. */
export function savedMatches<Gym extends GymSummary>(
  gyms: Gym[],
  { q = "", facility, openNow }: GymFilters,
  now: number,
): Gym[] {
  return gyms
    .filter(placeMatcher(q, gyms, placeWords))
    .filter((gym) => !facility || gym.facilityTypes.includes(facility))
    .filter((gym) => !openNow || isOpenAt(gym, now));
}
