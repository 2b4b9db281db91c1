import { DateTime, FixedOffsetZone } from "luxon";
import { serverNow } from "./api/client";
import { language, t } from "./language/text";

/** An IANA name, or an offset from UTC in minutes. */
export type Zone = string | number;

const read = (iso: string, zone: Zone) =>
  DateTime.fromISO(iso, {
    locale: language,
    zone: typeof zone === "number" ? FixedOffsetZone.instance(zone) : zone,
  });

export const clockTime = (instant: string, zone: Zone) =>
  read(instant, zone).toFormat("HH:mm");

/** Takes an instant, or with no zone a calendar date. */
export const dateInWords = (iso: string, zone: Zone = 0) =>
  read(iso, zone).toFormat(t("d MMM yyyy", "yyyy年M月d日"));

export const dayInWords = (date: string) =>
  read(date, 0).toFormat(t("ccc d MMM yyyy", "yyyy年M月d日(ccc)"));

export const shortDay = (date: string) =>
  read(date, 0).toFormat(t("d MMM", "M月d日"));

export const timeInWords = (instant: string, zone: Zone) =>
  read(instant, zone).toFormat(t("d MMM yyyy, HH:mm", "yyyy年M月d日 HH:mm"));

export const nowIn = (zone: string) =>
  DateTime.fromMillis(serverNow(), { zone });

export const todayIn = (zone: string) => nowIn(zone).toFormat("yyyy-MM-dd");

/** For a `datetime-local` input. */
export const wallClockOf = (time: DateTime) =>
  time.toFormat("yyyy-MM-dd'T'HH:mm");

/** The instant at which the zone's clocks show a `datetime-local` input's value. */
export const instantOf = (wallClock: unknown, zone: string) =>
  typeof wallClock === "string"
    ? (read(wallClock, zone).toUTC().toISO() ?? undefined)
    : undefined;

export function ago(instant: string | null): string {
  if (!instant) return t("Never", "記録なし");
  const [then, base] = [read(instant, 0), nowIn("utc")];
  return base.diff(then).as("minutes") < 1
    ? t("Just now", "たった今")
    : (then.toRelative({ base }) ?? "");
}
