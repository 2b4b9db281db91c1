import { placeMatcher, placeWords } from "@gym/contract/door/placeSearch";
import type { GymFilters, GymSummary } from "@gym/contract/door/search";
import { isOpenAt } from "./useOpenStateClock";

/** A list that 1.0.0 saved has neither addresses nor facilities. */
type SavedGym = Omit<GymSummary, "address" | "facilityTypes"> &
  Partial<GymSummary>;

/** The server's search, on the gyms that the phone has saved. */
export function savedMatches<Gym extends SavedGym>(
  gyms: Gym[],
  { q = "", facility, openNow }: GymFilters,
  now: number,
): Gym[] {
  return gyms
    .filter(placeMatcher(q, gyms, (gym) => placeWords({ address: "", ...gym })))
    .filter((gym) => !facility || gym.facilityTypes?.includes(facility))
    .filter((gym) => !openNow || isOpenAt(gym, now));
}
