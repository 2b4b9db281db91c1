import { MINUTE, SECOND } from "@gym/contract/platform/durations";
import { LONGEST_VISIT, type Visit } from "@gym/contract/door/entry/visit";
import { unsentLeave, usePresenceQuery } from "@/api/entryService";
import { serverNow } from "@/api/serverClock";
import { showToast } from "@/components";
import { haptics } from "@/device/haptics";
import { useServerNow } from "@/hooks/useServerNow";
import { useI18n } from "@/i18n";

/** People who leave without scanning inflate the count, so after this long they are asked. */
export const NUDGE_AFTER = 90 * MINUTE;

/** Gives a visit as the server will once it has heard from the phone: left by "I've left", or timed out. */
export function useSettledVisit() {
  const unsent = unsentLeave.useValue();
  const now = useServerNow(15 * SECOND);
  function settle(visit: Visit): Visit {
    if (visit.exitAt) return visit;
    const timeout = Date.parse(visit.entryAt) + LONGEST_VISIT;
    const left = unsent?.visitId === visit.id ? unsent.leftAt : null;
    if (left && Date.parse(left) < timeout)
      return { ...visit, exitAt: left, closedBy: "member" };
    if (now < timeout && !left) return visit;
    const exitAt = new Date(timeout).toISOString();
    return { ...visit, exitAt, closedBy: "timeout" };
  }
  return { settle, now };
}

/** The visit that the member is on, as far as the phone knows, offline too. */
export function useOpenVisit() {
  const visit = usePresenceQuery().data?.visit;
  const { settle, now } = useSettledVisit();
  if (!visit || settle(visit).exitAt) return null;
  return { visit, elapsed: Math.max(0, now - Date.parse(visit.entryAt)) };
}

/** "I've left" takes effect on the phone at once; `VisitTask` tells the server when it can. */
export function useLeave() {
  const { t } = useI18n();
  return (visit: Visit) => {
    const leftAt = new Date(serverNow()).toISOString();
    void unsentLeave.set({ visitId: visit.id, leftAt });
    haptics.success();
    showToast(t("entry.checkedOut"));
  };
}
