import type { AffectedBooking } from "@gym/contract/office/affectedBookings";
import { locationAdminErrors } from "@gym/contract/office/locations";
import { ApiError } from "#platform/http/apiError";
import { digest } from "#platform/security/secrets";

/** A short mark for each gym's part of the list, so that one question can cover an import of many. */
function marksOf(bookings: AffectedBooking[]): string[] {
  const byGym = new Map<string, string[]>();
  for (const { locationId, id, outcome } of bookings)
    byGym.set(locationId, [...(byGym.get(locationId) ?? []), id + outcome]);
  return [...byGym.values()].map((lines) =>
    digest(lines.sort().join()).slice(0, 6),
  );
}

export const bookingsAffected = (bookings: AffectedBooking[]) =>
  new ApiError(locationAdminErrors.bookings_affected, {
    values: { count: bookings.length },
    facts: {
      count: bookings.length,
      bookings,
      seen: marksOf(bookings).join("."),
    },
  });

/** Staff who name the list that they saw have agreed to that list alone. */
export function assertAgreed(
  bookings: AffectedBooking[],
  { confirm, seen }: { confirm?: boolean; seen?: string },
): void {
  const isAgreed = (mark: string) =>
    confirm && (seen?.split(".").includes(mark) ?? true);
  if (!marksOf(bookings).every(isAgreed)) throw bookingsAffected(bookings);
}
