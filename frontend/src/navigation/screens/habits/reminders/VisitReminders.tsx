import { STATE_RULES } from "@gym/contract/members/membership/state";
import { useEffect } from "react";
import { useRemindersQuery } from "@/api/reminderService";
import { useMembershipQuery } from "@/api/membershipService";
import { reportError } from "@/device/crashReports";
import {
  notificationPermission,
  setNotifications,
} from "@/device/notifications";
import { usePermission } from "@/hooks/usePermission";
import { useI18n } from "@/i18n";

/** Keeps the phone's weekly notifications equal to the saved settings. Someone who has left gets none. */
export function VisitReminders() {
  const { t } = useI18n();
  const { data: settings } = useRemindersQuery();
  const state = useMembershipQuery().data?.state;
  const hasLeft = state !== undefined && STATE_RULES[state].isOver;
  const { state: permission } = usePermission(notificationPermission);

  useEffect(() => {
    if (!settings || !permission) return;
    const [hour = 0, minute = 0] = settings.time.split(":").map(Number);
    const planned = settings.weekdays.map((weekday) => ({
      title: t("reminders.notification.title"),
      body: t("reminders.notification.body"),
      link: "/train",
      when: { weekday, hour, minute },
    }));
    setNotifications("visit", hasLeft ? [] : planned).catch(reportError);
  }, [settings, permission, hasLeft, t]);

  return null;
}
