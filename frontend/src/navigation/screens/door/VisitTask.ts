import { useEffect } from "react";
import {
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
import { usePermission } from "@/hooks/usePermission";
import { useI18n } from "@/i18n";
import { NUDGE_AFTER, useOpenVisit } from "./useOpenVisit";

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
  useLeaveDelivery();
  useNudge();
  return null;
}
