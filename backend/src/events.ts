import type { GymLocation } from "@gym/contract/gyms/location";
import type { MembershipState } from "@gym/contract/members/membership/state";
import type { Language } from "@gym/contract/platform/language";
import type { Db } from "#platform/db/tables";
import { event } from "#platform/event";

export interface MembershipChange {
  memberId: string;
  state: MembershipState;
  endsAt: Date | null;
  at: Date;
}

/**
 * Every call that runs from a lower area to a higher one. A listener is named by its file under `backend/src/`.
 * An event with a `tx` runs inside the transaction that causes it.
 */
export const createEvents = () => ({
  /** Staff are saving a gym, which is locked and given as it will be and as it was. A listener may refuse the edit by throwing. */
  gymEditing: event<
    [
      tx: Db,
      gym: GymLocation,
      options: { confirm?: boolean; seen?: string },
      before: GymLocation,
    ]
  >().heardBy(
    "booking/closureService", // moves or cancels the bookings that the edit hits
  ),

  membersCreated: event<[tx: Db, memberIds: string[]]>().heardBy(
    "members/membership/service", // adds a membership that waits for its first payment
    "booking/service", // adds the row that guards each member's limits
  ),

  /** A member gives a friend's code, or takes it back with "". The listener answers whose code it is. */
  referralCodeGiven: event<
    [tx: Db, memberId: string, code: string],
    string | null
  >().heardBy("members/referrals/service"),

  /** A membership's state or end has changed: it began, was suspended, cancelled or resumed, or it ended. */
  membershipChanged: event<[tx: Db, changes: MembershipChange[]]>().heardBy(
    "booking/releaseService", // releases the bookings and waits that the member can no longer use
  ),

  firstPaymentMade: event<[tx: Db, memberId: string, at: Date]>().heardBy(
    "members/referrals/service", // credits the member and the friend who referred them
  ),

  /** A member's first payment was refunded, or lost in a dispute. */
  firstPaymentLost: event<[tx: Db, memberId: string]>().heardBy(
    "members/referrals/service", // takes back what is unspent of both rewards
  ),

  /** A door that was offline has sent a scan. The member's visits from `at` on already read as if it had been online. */
  scannedLate: event<
    [tx: Db, scan: { memberId: string; locationId: string; at: Date }]
  >().heardBy(
    "booking/attendanceService", // decides again who attended
    "door/forecast/historyService", // counts the hours since then again
  ),

  /** Each listener adds its records of the member to "Export my data", under keys of its own. */
  memberExporting: event<
    [memberId: string, language: Language],
    Record<string, unknown>
  >().heardBy(
    "members/membership/service",
    "members/membership/paymentService",
    "members/referrals/service",
    "members/inbox/service",
    "door/entry/visitService",
    "booking/service",
    "habits/logs/service",
    "habits/body/stepService",
    "habits/meals/photoService",
    "habits/reminders/service",
    "habits/rewards/drawService",
    "office/alerts/reportService",
  ),

  /** An account is being deleted. Each listener removes what it holds on the member. */
  memberErasing: event<[tx: Db, memberId: string, now: Date]>().heardBy(
    "members/cards/service", // first, while the card is still on file
    "members/membership/service", // ends the membership
    "door/entry/entryService",
    "door/entry/visitService", // closes an open visit
    "booking/service",
    "members/inbox/service", // after booking, whose locks come before notices
    "members/referrals/service",
    "habits/logs/service",
    "habits/body/stepService",
    "habits/meals/photoService",
    "habits/reminders/service",
    "habits/rewards/drawService",
    "office/alerts/reportService",
    "office/audit/service",
  ),
});

export type Events = ReturnType<typeof createEvents>;

/** Keeps the list above true: the types refuse a listener that it lacks, and this refuses one that it names in vain. */
export function assertAllListen(events: Events): void {
  for (const [name, { absent }] of Object.entries(events))
    if (absent.length > 0)
      throw new Error(`${absent.join(", ")} must listen to ${name}`);
}
