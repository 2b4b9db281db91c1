import type { Booking, Holdings, Wait } from "@gym/contract/booking/bookings";
import {
  countsTowardsLimits,
  hasStarted,
  isUpcoming,
  limitOn,
  MOST_WAITS,
  type Limit,
} from "@gym/contract/booking/limits";
import type { GymSlot, Slot } from "@gym/contract/booking/slots";
import type { BookableType } from "@gym/contract/gyms/location";

export type ListedSlot = GymSlot & Pick<Slot, "state">;

/** What a member can do with a slot. */
export type Offer =
  | { step: "book" | "past" }
  | { step: "wait"; limit: Limit | null }
  | { step: "move"; booking: Booking; limit?: Limit }
  | { step: "yours" }
  | { step: "waiting"; wait: Wait }
  | { step: "blocked"; limit: Limit | { code: "wait_limit" } };

export const NOTHING_HELD: Holdings = {
  bookings: [],
  waits: [],
  membershipEndsAt: null,
};

const isAt = (slot: GymSlot) => (other: GymSlot) =>
  other.locationId === slot.locationId &&
  other.type === slot.type &&
  other.startAt === slot.startAt;

function offerWhenTaken(
  slot: GymSlot,
  { waits }: Holdings,
  limit: Limit | null,
): Offer {
  const wait = waits.find(isAt(slot));
  if (wait) return { step: "waiting", wait };
  if (limit?.code === "past_membership_end") return { step: "blocked", limit };
  return waits.length < MOST_WAITS
    ? { step: "wait", limit }
    : { step: "blocked", limit: { code: "wait_limit" } };
}

export function offerFor(
  slot: ListedSlot,
  holdings: Holdings,
  now: number,
  moving?: Booking,
): Offer {
  if (holdings.bookings.some(isAt(slot))) return { step: "yours" };
  if (slot.state === "past" || hasStarted(slot, now)) return { step: "past" };

  const limitWithout = (booking?: Booking) =>
    limitOn(slot, { ...holdings, now, movingId: booking?.id });
  if (slot.state === "taken")
    return offerWhenTaken(slot, holdings, limitWithout());
  const limit = limitWithout(moving);
  if (!limit)
    return moving ? { step: "move", booking: moving } : { step: "book" };
  const inTheWay = !moving && "booking" in limit ? limit.booking : undefined;
  return inTheWay?.type === slot.type &&
    isUpcoming(inTheWay, now) &&
    !limitWithout(inTheWay)
    ? { step: "move", booking: inTheWay, limit }
    : { step: "blocked", limit };
}

/** The days on which the member has used their one booking of this kind. */
export const daysUsedFor = (
  type: BookableType,
  { bookings }: Holdings,
  moving?: Booking,
): string[] =>
  bookings
    .filter(
      (each) =>
        each.type === type &&
        each.id !== moving?.id &&
        countsTowardsLimits(each),
    )
    .map(({ date }) => date);

/** The bookings that are still to come or under way. */
export const stillOn = (bookings: Booking[], now: number): Booking[] =>
  bookings.filter(({ endAt }) => Date.parse(endAt) > now);
