import { SECOND } from "@gym/contract/platform/durations";
import type { GymStatus } from "@gym/contract/door/search";
import { useEffect } from "react";
import { useServerNow } from "@/hooks/useServerNow";

/** The time to show open states at. Calls `refetch` once any of the gyms has opened or closed. */
export function useOpenStateClock(
  gyms: readonly (GymStatus | undefined)[],
  refetch: () => unknown,
): number {
  const now = useServerNow(10 * SECOND);
  const passed = gyms.find(
    (gym) => gym?.nextChange && Date.parse(gym.nextChange.at) <= now,
  )?.nextChange?.at;
  useEffect(() => {
    if (passed) refetch();
  }, [passed, refetch]);
  return now;
}
