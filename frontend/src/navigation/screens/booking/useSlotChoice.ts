import { hasStarted } from "@gym/contract/booking/limits";
import { BOOKABLE_TYPES, type GymLocation } from "@gym/contract/gyms/location";
import type { GymDetail } from "@gym/contract/door/search";
import { skipToken } from "@reduxjs/toolkit/query";
import { useState } from "react";
import { useGymSlotsQuery, useSlotDaysQuery } from "@/api/bookingService";
import { dayOf } from "@/utils/dates";
import type { ListedSlot } from "./offers";
import { useLive, type BookingFlow } from "./useBookingFlow";

export type SlotChoice = { type?: string; date?: string; startAt?: string };

export const kindsAt = (gym: GymLocation | undefined) =>
  BOOKABLE_TYPES.filter((type) =>
    gym?.facilities.some((booth) => booth.bookable && booth.type === type),
  );

/** The picker's kind, day and slot. Whatever has not been chosen falls to the first that is free. */
export function useSlotChoice(
  gym: GymDetail | undefined,
  wanted: SlotChoice,
  flow: BookingFlow,
) {
  const kinds = kindsAt(gym);
  const asked = flow.moving?.type ?? wanted.type;
  const type = kinds.find((kind) => kind === asked) ?? kinds[0];
  const daysQuery = useSlotDaysQuery(
    gym && type ? { params: { id: gym.id }, query: { type } } : skipToken,
    useLive(10),
  );
  const days = daysQuery.currentData?.items ?? [];
  const dayOn = (date?: string) => days.find((each) => each.date === date);

  // Remembered, so that the day does not change under the member when it fills up.
  const [opened, setOpened] = useState<SlotChoice>({});
  const firstFree = days.find(({ freeCount }) => freeCount > 0) ?? days[0];
  if (firstFree && opened.type !== type)
    setOpened({ type, date: firstFree.date });
  const day = dayOn(wanted.date) ?? dayOn(opened.date) ?? firstFree;

  // Until the days arrive, today is the best guess, and saves a round trip.
  const date = day?.date ?? dayOf(flow.now, gym?.utcOffsetMinutes);
  const slotsQuery = useGymSlotsQuery(
    gym && type ? { params: { id: gym.id }, query: { type, date } } : skipToken,
    useLive(3),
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
  const slot =
    ahead.find(({ startAt }) => startAt === wanted.startAt) ??
    ahead.find(({ state }) => state === "free");

  return { kinds, type, daysQuery, days, day, slotsQuery, slots, slot };
}
