import { MINUTE } from "@gym/contract/platform/durations";
import { useEffect } from "react";
import { useHoldingsQuery } from "@/api/bookingService";
import { useRemindersQuery } from "@/api/reminderService";
import { clockOffset } from "@/api/serverClock";
import { reportError } from "@/device/crashReports";
import {
  notificationPermission,
  setNotifications,
} from "@/device/notifications";
import { usePermission } from "@/hooks/usePermission";
import { useI18n } from "@/i18n";

const LEAD = 30 * MINUTE;

/** Keeps the phone's reminders equal to the server's bookings, wherever those were made, moved or cancelled. */
export function BookingReminders() {
  const { t, format } = useI18n();
  const bookings = useHoldingsQuery(undefined, { pollingInterval: 5 * MINUTE })
    .data?.bookings;
  const wanted = useRemindersQuery().data?.bookingReminder;
  const { state: permission } = usePermission(notificationPermission);
  // The phone rings by its own clock, which may be wrong.
  const phoneLag = Math.round(clockOffset.useValue() / MINUTE) * MINUTE;

  useEffect(() => {
    if (!bookings || wanted === undefined || !permission) return;
    const planned = bookings.map((booking) => ({
      title: t("booking.reminder.title", {
        kind: t(`common.facility.${booking.type}`),
        time: format.time(booking.startAt, booking.utcOffsetMinutes),
      }),
      body: t("booking.reminder.body", {
        gym: booking.locationName,
        booth: booking.facilityName,
      }),
      link: "/bookings",
      when: {
        at: new Date(
          Date.parse(booking.startAt) - LEAD - phoneLag,
        ).toISOString(),
      },
    }));
    setNotifications("booking", wanted ? planned : []).catch(reportError);
  }, [bookings, wanted, permission, phoneLag, t, format]);

  return null;
}
