import { DAY } from "@gym/contract/platform/durations";
import { spansOf, type DayHours } from "@gym/contract/gyms/openHours";
import type { GymStatus } from "@gym/contract/door/search";
import type { useI18n } from "@/i18n";
import { dayOf, daysBetween, weekdayOf } from "@/utils/dates";
import { isOpenAt } from "./useOpenStateClock";

type Words = Pick<ReturnType<typeof useI18n>, "t" | "format">;

/** "Closes 22:00" or "Opens Tue 10:00", on the gym's clock. Null once that time has passed, until the gym is fetched again. */
export function openStateText(
  { openNow, nextChange }: Pick<GymStatus, "openNow" | "nextChange">,
  now: number,
  { t, format }: Words,
): string | null {
  if (!nextChange) return t(openNow ? "gyms.open.always" : "gyms.open.closed");
  const { at, utcOffsetMinutes: offset } = nextChange;
  const wait = Date.parse(at) - now;
  if (wait <= 0) return null;
  const day = dayOf(at, offset);
  const daysAway = daysBetween(dayOf(now, offset), day);
  const time = format.time(at, offset);
  // Nobody needs warning today of a closing on another day.
  if (openNow)
    return wait < DAY
      ? t("gyms.open.closes", { time: time === "00:00" ? "24:00" : time })
      : t("gyms.open.now");
  if (daysAway === 0) return t("gyms.open.opens", { time });
  return t("gyms.open.opensOn", {
    day:
      daysAway < 7 ? format.weekday(weekdayOf(day)) : format.day(day, "short"),
    time,
  });
}

/** What `LiveCrowd` shows in place of a level. */
export const closedState = (gym: GymStatus, now: number, words: Words) => ({
  closed: !isOpenAt(gym, now),
  opens: gym.nextChange && openStateText(gym, now, words),
});

export function distanceText(km: number, { t, format }: Words): string {
  // Positions are rounded before they leave the phone.
  const metres = Math.max(100, Math.round(km * 10) * 100);
  return metres < 1000
    ? t("gyms.metres", { metres })
    : t("gyms.kilometres", { km: format.number(km, km < 10 ? 1 : 0) });
}

export function dayHoursText(hours: DayHours, { t }: Words): string {
  if (hours === "24h") return t("gyms.hours.allDay");
  if (hours === "closed") return t("gyms.hours.closed");
  return spansOf(hours)
    .map(({ open, close }) => {
      if (close === "00:00") return `${open}–24:00`;
      return close <= open
        ? t("gyms.hours.overnight", { open, close })
        : `${open}–${close}`;
    })
    .join("\n");
}
