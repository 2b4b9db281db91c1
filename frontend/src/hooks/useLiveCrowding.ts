import { MINUTE, SECOND } from "@gym/contract/platform/durations";
import { isFresh, type Occupancy } from "@gym/contract/door/crowding/occupancy";
import { useCallback, useEffect, useSyncExternalStore } from "react";
import { readings, watchCrowding } from "@/api/live";
import { useOnScreen } from "./useOnScreen";
import { useServerNow } from "./useServerNow";

/** A watched gym is heard from more often than this, so an older reading is left over from an earlier screen. */
const LEFT_OVER_AFTER = 2 * MINUTE;

const ignoreChanges = () => () => {};

/** A phone that has lost its link ages the reading by itself. */
function asOf(occupancy: Occupancy, now: number): Occupancy {
  const { level, updatedAt } = occupancy;
  if (!level || (updatedAt && isFresh(Date.parse(updatedAt), now)))
    return occupancy;
  return { ...occupancy, count: null, level: null };
}

/**
 * Watches the gyms while the screen is in view. The function it returns gives a gym's crowding: the
 * live reading, else `fallback` (such as a search row's), and with no level once that is stale.
 */
export function useLiveCrowding(locationIds: readonly string[]) {
  const onScreen = useOnScreen();
  // A hidden screen does not render for the readings that another one watches.
  const known = useSyncExternalStore(
    onScreen ? readings.subscribe : ignoreChanges,
    readings.get,
  );
  const now = useServerNow(5 * SECOND);
  const watched = onScreen ? locationIds.join(",") : "";

  useEffect(
    () => (watched ? watchCrowding(watched.split(",")) : undefined),
    [watched],
  );

  return useCallback(
    (locationId: string, fallback?: Occupancy): Occupancy | undefined => {
      const reading = known[locationId];
      const leftOver =
        reading &&
        now - reading.receivedAt > LEFT_OVER_AFTER &&
        (fallback?.updatedAt ?? "") > (reading.occupancy.updatedAt ?? "");
      const occupancy = reading && !leftOver ? reading.occupancy : fallback;
      return occupancy && asOf(occupancy, now);
    },
    [known, now],
  );
}
