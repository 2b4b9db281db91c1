import { SECOND } from "@gym/contract/platform/durations";
import { useEffect } from "react";
import { useOnline } from "@/api/connection";
import {
  savedEntryCode,
  unsentLeave,
  useLeaveVisitMutation,
  usePresenceQuery,
} from "@/api/entryService";
import { sendUntilAnswered } from "@/api/retrier";
import { clockOffset } from "@/api/serverClock";
import { reportError } from "@/device/crashReports";
import {
  notificationPermission,
  setNotifications,
} from "@/device/notifications";
import { useAppState } from "@/hooks/useOnScreen";
import { usePermission } from "@/hooks/usePermission";
import { useServerNow } from "@/hooks/useServerNow";
import { useI18n } from "@/i18n";
import { isUnscanned } from "./useEntryCode";
import { NUDGE_AFTER, useOpenVisit } from "./useOpenVisit";

const LOOK_FOR_SCAN_EVERY = 3 * SECOND;

/** A code can be scanned until it expires, whether or not Entry QR is still open to see it happen. */
function useScanWatch() {
  const code = savedEntryCode.useValue();
  const presence = usePresenceQuery().data;
  const now = useServerNow(15 * SECOND);
  const inFront = useAppState() !== "background";
  const online = useOnline();
  const mayBeScanned =
    code &&
    isUnscanned(code, presence) &&
    now < Date.parse(code.expiresAt) + LOOK_FOR_SCAN_EVERY;
  usePresenceQuery(undefined, {
    pollingInterval:
      mayBeScanned && inFront && online ? LOOK_FOR_SCAN_EVERY : 0,
  });
}

/** Sends "I've left", and keeps it until the server shows that visit closed. */
function useLeaveDelivery() {
  const unsent = unsentLeave.useValue();
  const presence = usePresenceQuery().data;
  const [send] = useLeaveVisitMutation();
  const settled = presence && presence.visit?.id !== unsent?.visitId;

  useEffect(() => {
    if (!unsent) return;
    if (settled) return void unsentLeave.clear();
    const { visitId, leftAt } = unsent;
    return sendUntilAnswered("visible", () =>
      send({ params: { id: visitId }, body: { leftAt } }),
    );
  }, [unsent, settled, send]);
}

function useNudge() {
  const { t } = useI18n();
  const visit = useOpenVisit()?.visit;
  const permission = usePermission(notificationPermission).state;
  const entryAt = visit?.entryAt;
  const title = t("entry.nudge.title");
  const body = t("entry.nudge.body", { gym: visit?.locationName ?? "" });

  useEffect(() => {
    const planned = (entryAt ? [entryAt] : []).map((since) => {
      // The phone fires it by its own clock.
      const at = Date.parse(since) + NUDGE_AFTER - clockOffset.get();
      const when = { at: new Date(at).toISOString() };
      return { title, body, link: "/home", when };
    });
    setNotifications("still-inside", planned).catch(reportError);
  }, [entryAt, title, body, permission]);
}

export function VisitTask() {
  useScanWatch();
  useLeaveDelivery();
  useNudge();
  return null;
}
