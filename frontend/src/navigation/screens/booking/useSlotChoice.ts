import { hasStarted } from "@gym/contract/booking/limits";
import { sinceMidnight, timeOfDay } from "@gym/contract/booking/slotTimes";
import { slotsAt } from "@gym/contract/platform/changes";
import { calendarDate } from "@gym/contract/platform/fields";
import { BOOKABLE_TYPES, type GymLocation } from "@gym/contract/gyms/location";
import type { GymDetail } from "@gym/contract/door/search";
import { skipToken } from "@reduxjs/toolkit/query";
import { useState } from "react";
import { dataOnly } from "@/api/readOptions";
import {
  useGymSlotsQuery,
  useSlotDaysQuery,
  useUsualTimesQuery,
} from "@/api/bookingService";
import { useLiveData } from "@/hooks/useLiveData";
import { addDays, dayOf } from "@/utils/dates";
import type { ListedSlot } from "./offers";
import { useLive, type BookingFlow } from "./useBookingFlow";
import { isDayOver, openingDay, openingSlot } from "./wantedTime";

export type SlotChoice = { type?: string; date?: string; startAt?: string };

/** A link may hold anything. */
const isDate = (text?: string): text is string =>
  calendarDate.safeParse(text).success;

export const kindsAt = (gym: GymLocation | undefined) =>
  BOOKABLE_TYPES.filter((type) =>
    gym?.facilities.some((booth) => booth.bookable && booth.type === type),
  );

/** The picker's kind, day and slot. Whatever has not been chosen falls to what is free at the time that the member is likely to want. */
export function useSlotChoice(
  gym: GymDetail | undefined,
  wanted: SlotChoice,
  flow: BookingFlow,
) {
  const kinds = kindsAt(gym);
  const asked = flow.moving?.type ?? wanted.type;
  const type = kinds.find((kind) => kind === asked) ?? kinds[0];
  const usualTimes = useUsualTimesQuery(undefined, {
    skip: !flow.isMember,
    selectFromResult: dataOnly,
  }).data;
  const usualClock = (type && usualTimes?.byType[type]) ?? usualTimes?.overall;
  const usual = flow.moving
    ? timeOfDay(flow.moving)
    : usualClock
      ? sinceMidnight(usualClock)
      : undefined;

  useLiveData("Slots", gym ? [slotsAt(gym.id)] : []);
  // The stream tells of bookings, but not of time passing.
  const daysQuery = useSlotDaysQuery(
    gym && type ? { params: { id: gym.id }, query: { type } } : skipToken,
    useLive(60),
  );
  const offset = gym?.utcOffsetMinutes;
  const today = dayOf(flow.now, offset);
  const days =
    daysQuery.currentData?.items.filter(({ date }) => date >= today) ?? [];
  const dayOn = (date?: string) => days.find((each) => each.date === date);

  // Remembered, so that the day does not change under the member when it fills up.
  const [opened, setOpened] = useState<SlotChoice & { usual?: number }>({});
  const timeNow = timeOfDay({
    startAt: new Date(flow.now).toISOString(),
    utcOffsetMinutes: offset ?? 0,
  });
  const first = openingDay(days, timeNow, usual);
  if (first && (opened.type !== type || opened.usual !== usual))
    setOpened({ type, usual, date: first.date });
  const day = dayOn(wanted.date) ?? dayOn(opened.date) ?? first;

  // Until the days arrive, a guess saves a round trip.
  const guess = addDays(today, isDayOver(timeNow, usual) ? 1 : 0);
  const date = day?.date ?? (isDate(wanted.date) ? wanted.date : guess);
  const slotsQuery = useGymSlotsQuery(
    gym && type ? { params: { id: gym.id }, query: { type, date } } : skipToken,
  );
  const slots: ListedSlot[] =
    gym && type && day
      ? (slotsQuery.currentData?.items ?? []).map((slot) => ({
          ...slot,
          type,
          locationId: gym.id,
          locationName: gym.name,
        }))
      : [];
  const ahead = slots.filter((slot) => !hasStarted(slot, flow.now));
  // The usual time is learnt from the member's bookings, so one of them often stands on it.
  function clashes(each: ListedSlot) {
    const offer = flow.offer(each);
    return offer.step === "blocked" && offer.limit.code === "time_clash";
  }
  const slot =
    ahead.find(({ startAt }) => startAt === wanted.startAt) ??
    openingSlot(
      ahead.filter((each) => each.state === "free" && !clashes(each)),
      usual,
    );

  return { kinds, type, usual, daysQuery, days, day, slotsQuery, slots, slot };
}
