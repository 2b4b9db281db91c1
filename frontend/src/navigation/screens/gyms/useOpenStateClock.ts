import type { GymStatus } from "@gym/contract/door/search";
import type { Subject } from "@gym/contract/platform/changes";
import { SECOND } from "@gym/contract/platform/durations";
import { useEffect } from "react";
import { useOnChange } from "@/hooks/useLiveData";
import { useServerNow } from "@/hooks/useServerNow";

type OpenState = Pick<GymStatus, "openNow" | "nextChange">;

const hasChanged = ({ nextChange }: OpenState, now: number) =>
  nextChange !== null && Date.parse(nextChange.at) <= now;

/** Right also for an answer that was saved before the gym opened or closed. */
export const isOpenAt = (gym: OpenState, now: number) =>
  gym.openNow !== hasChanged(gym, now);

/** The time to show open states at. Calls `refetch` once any of the gyms has opened or closed, or `subject` changes. */
export function useOpenStateClock(
  gyms: readonly (GymStatus | undefined)[],
  refetch: () => unknown,
  subject: Subject | undefined,
): number {
  const now = useServerNow(10 * SECOND);
  const passed = gyms.find((gym) => gym && hasChanged(gym, now))?.nextChange
    ?.at;
  useEffect(() => {
    if (passed) refetch();
  }, [passed, refetch]);
  useOnChange(subject ? [subject] : [], refetch);
  return now;
}
