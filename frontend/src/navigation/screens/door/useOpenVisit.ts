import { MINUTE, SECOND } from "@gym/contract/platform/durations";
import { LONGEST_VISIT, type Visit } from "@gym/contract/door/entry/visit";
import { unsentLeave, usePresenceQuery } from "@/api/entryService";
import { serverNow } from "@/api/serverClock";
import { useServerNow } from "@/hooks/useServerNow";

/** People who leave without scanning inflate the count, so after this long they are asked. */
export const NUDGE_AFTER = 90 * MINUTE;

/** The visit that the member is on, as far as the phone knows, offline too. */
export function useOpenVisit() {
  const visit = usePresenceQuery().data?.visit;
  const leftId = unsentLeave.useValue()?.visitId;
  const now = useServerNow(15 * SECOND);
  if (!visit || visit.id === leftId) return null;
  const elapsed = Math.max(0, now - Date.parse(visit.entryAt));
  return elapsed < LONGEST_VISIT ? { visit, elapsed } : null;
}

/** Takes effect on the phone at once; `VisitTask` tells the server when it can. */
export const leave = (visit: Visit) =>
  unsentLeave.set({
    visitId: visit.id,
    leftAt: new Date(serverNow()).toISOString(),
  });
