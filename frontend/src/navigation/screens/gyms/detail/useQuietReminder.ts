import { MINUTE } from "@gym/contract/platform/durations";
import type {
  CrowdHour,
  CrowdOutlook,
} from "@gym/contract/door/crowding/outlook";
import type { GymDetail } from "@gym/contract/door/search";
import { useEffect } from "react";
import { serverNow } from "@/api/serverClock";
import { reportError } from "@/device/crashReports";
import { setNotifications } from "@/device/notifications";
import { useI18n } from "@/i18n";
import { savedValue } from "@/store/savedValue";

const GROUP = "quiet-hour";
/** Time to get there. */
const NOTICE = 30 * MINUTE;

export const reminded = savedValue<{
  locationId: string;
  startAt: string;
} | null>({
  key: "quiet-hour-reminder",
  version: 1,
  initial: null,
  scope: "session",
});

async function cancel(): Promise<void> {
  await setNotifications(GROUP, []);
  await reminded.clear();
}

/** Drops this gym's reminder once its hour is no longer among the open ones. */
export function useDropIfClosed(
  locationId: string | undefined,
  outlook: CrowdOutlook | undefined,
  now: number,
) {
  const current = reminded.useValue();
  const isVoid =
    current !== null &&
    current.locationId === locationId &&
    Date.parse(current.startAt) > now &&
    outlook?.forecast.every(({ startAt }) => startAt !== current.startAt);
  useEffect(() => {
    if (isVoid) cancel().catch(reportError);
  }, [isVoid]);
}

/** One reminder at a time: choosing another hour, at any gym, moves it. */
export function useQuietReminder(gym: GymDetail) {
  const { t, format } = useI18n();
  const current = reminded.useValue();

  /** Resolves to when it will ring. */
  async function set({
    startAt,
    utcOffsetMinutes,
  }: CrowdHour): Promise<number> {
    const start = Date.parse(startAt);
    const ringAt =
      start - NOTICE > serverNow() + MINUTE ? start - NOTICE : start;
    // The phone rings by its own clock, which may be wrong.
    const at = new Date(Date.now() + ringAt - serverNow()).toISOString();
    await setNotifications(GROUP, [
      {
        title: t("gyms.quiet.notification.title"),
        body: t("gyms.quiet.notification.body", {
          name: gym.name,
          time: format.time(startAt, utcOffsetMinutes),
        }),
        link: `/gyms/${gym.id}`,
        when: { at },
      },
    ]);
    await reminded.set({ locationId: gym.id, startAt });
    return ringAt;
  }

  const startAt = current?.locationId === gym.id ? current.startAt : undefined;
  return { startAt, set, cancel };
}
