import type { Booking } from "@gym/contract/booking/bookings";
import { isUpcoming } from "@gym/contract/booking/limits";
import { MINUTE } from "@gym/contract/platform/durations";
import { useHoldingsQuery } from "@/api/bookingService";
import { useServerNow } from "./useServerNow";

/** The member's bookings that have not started, earliest first. */
export function useUpcomingBookings(): Booking[] {
  const now = useServerNow(MINUTE);
  const { data } = useHoldingsQuery();
  return data?.bookings.filter((booking) => isUpcoming(booking, now)) ?? [];
}
