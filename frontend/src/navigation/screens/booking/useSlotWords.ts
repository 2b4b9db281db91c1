import {
  ARRIVAL_GRACE,
  MOST_UPCOMING,
  MOST_WAITS,
} from "@gym/contract/booking/limits";
import type { SlotTime } from "@gym/contract/booking/slots";
import { WHAT_TO_BRING } from "@gym/contract/booking/whatToBring";
import { MINUTE } from "@gym/contract/platform/durations";
import type { BookableType } from "@gym/contract/gyms/location";
import { useDayName } from "@/components";
import { useServerNow } from "@/hooks/useServerNow";
import { useI18n } from "@/i18n";
import { dayOf, daysBetween } from "@/utils/dates";
import type { Offer } from "./offers";
import { differsFromPhone, zoneOf } from "./slotTimes";

const NEAR_DAYS = ["common.today", "common.tomorrow"] as const;

/** Puts slots into words, on the gym's clock. */
export function useSlotWords() {
  const { t, format, language } = useI18n();
  const dayName = useDayName();
  const now = useServerNow(MINUTE);

  const marked = (text: string, slot: SlotTime) =>
    slot.repeatedHour ? `${text} ${zoneOf(slot)}` : text;
  const kind = (type: BookableType) => t(`common.facility.${type}`);
  const day = (slot: SlotTime) =>
    dayName(slot.date, dayOf(now, slot.utcOffsetMinutes));
  const time = (slot: SlotTime) =>
    marked(format.time(slot.startAt, slot.utcOffsetMinutes), slot);

  function when(slot: SlotTime) {
    const near =
      NEAR_DAYS[daysBetween(dayOf(now, slot.utcOffsetMinutes), slot.date)];
    return `${near ? t(near) : format.day(slot.date)} · ${time(slot)}`;
  }

  function reason(offer: Offer): string | undefined {
    if (offer.step === "yours") return t("booking.offer.yours");
    if (offer.step === "waiting")
      return offer.wait.passedOver
        ? t(`booking.passedOver.${offer.wait.passedOver}`)
        : t("booking.offer.waiting", { place: offer.wait.place });
    const limit = "limit" in offer ? offer.limit : undefined;
    if (!limit) return undefined;
    const cause = t(`booking.limits.${limit.code}`, {
      most: limit.code === "wait_limit" ? MOST_WAITS : MOST_UPCOMING,
      ...("booking" in limit && {
        kind: kind(limit.booking.type).toLowerCase(),
        day: format.day(limit.booking.date, "long"),
        time: time(limit.booking),
      }),
    });
    return offer.step === "wait"
      ? t("booking.limits.whileWaiting", { cause })
      : cause;
  }

  return {
    kind,
    bring: (type: BookableType) => WHAT_TO_BRING[language][type],
    arrive: (slot: SlotTime) =>
      t("booking.mine.arrive", {
        minutes: ARRIVAL_GRACE / MINUTE,
        time: format.time(
          Date.parse(slot.startAt) + ARRIVAL_GRACE,
          slot.utcOffsetMinutes,
        ),
      }),
    waitEnd: (slot: SlotTime, noticeMinutes: number) =>
      format.dateTime(
        Date.parse(slot.startAt) - noticeMinutes * MINUTE,
        slot.utcOffsetMinutes,
      ),
    day,
    time,
    reason,
    when,
    span: (slot: SlotTime) =>
      marked(
        format.timeRange(slot.startAt, slot.endAt, slot.utcOffsetMinutes),
        slot,
      ),
    zoneNote: (slot: SlotTime) =>
      differsFromPhone(slot)
        ? t("booking.gymTime", { zone: zoneOf(slot) })
        : undefined,
  };
}
