import type { Booking } from "@gym/contract/booking/bookings";
import type { Language } from "@gym/contract/platform/language";
import { FACILITY_NAMES } from "@gym/contract/gyms/facilityNames";
import type { GymLocation } from "@gym/contract/gyms/location";
import ical, { ICalEventStatus } from "ical-generator";

// The library escapes line feeds, but a lone carriage return also ends a line for some readers.
const oneLine = (text: string) => text.replace(/\p{Cc}+/gu, " ");

/** The event keeps the booking's id and counts its changes, so adding it again updates the calendar's copy. */
export function calendarFile(
  booking: Booking,
  gym: GymLocation,
  { moves, language, now }: { moves: number; language: Language; now: Date },
): string {
  const cancelled = booking.state === "cancelled";
  const event = {
    id: booking.id,
    sequence: moves + Number(cancelled),
    stamp: now,
    start: new Date(booking.startAt),
    end: new Date(booking.endAt),
    summary: oneLine(
      `${FACILITY_NAMES[language][booking.type]} · ${booking.facilityName}`,
    ),
    location: {
      title: oneLine(`${gym.name}, ${gym.area}`),
      geo: { lat: gym.lat, lon: gym.lng },
    },
    status: cancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  };
  const prodId = { company: "Convenience Store Gym", product: "Bookings" };
  return ical({ prodId, events: [event] }).toString();
}
