import { FACILITY_NAMES } from "@gym/contract/gyms/facilityNames";
import type { GymLocation } from "@gym/contract/gyms/location";
import type { Language } from "@gym/contract/platform/language";
import ical, { ICalCalendarMethod, ICalEventStatus } from "ical-generator";
import type { BookingRow } from "./bookingState";
import { howToPrepare } from "./wording";

// The library escapes line feeds, but a lone carriage return also ends a line for some readers.
const oneLine = (text: string) => text.replace(/\p{Cc}+/gu, " ");

/** The event keeps the booking's id and counts its changes, so adding it again updates the calendar's copy. */
export function calendarFile(
  booking: BookingRow,
  gym: GymLocation,
  {
    chainName,
    language,
    now,
  }: { chainName: string; language: Language; now: Date },
): string {
  const cancelled = booking.state === "cancelled";
  const event = {
    id: booking.id,
    sequence: booking.moves + Number(cancelled),
    stamp: now,
    start: new Date(booking.start),
    end: new Date(booking.end),
    summary: oneLine(
      `${FACILITY_NAMES[language][booking.type]} · ${booking.facilityName}`,
    ),
    description: howToPrepare(booking.type, language),
    location: {
      title: oneLine(`${gym.name}, ${gym.address || gym.area}`),
      geo: { lat: gym.lat, lon: gym.lng },
    },
    status: cancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  };
  const calendar = ical({
    prodId: { company: oneLine(chainName), product: "Bookings" },
    method: ICalCalendarMethod.PUBLISH,
    events: [event],
  });
  // RFC 5545 ends every line so, and the library leaves the last one open.
  return `${calendar.toString()}\r\n`;
}
