import type { MembershipState } from "./state";

export type Trigger =
  | "paid"
  | "declined"
  | "cancelled"
  | "resumed"
  /** Its `endsAt` passed. */
  | "lapsed"
  /** Its `endsAt` passed with a pause waiting. */
  | "pauseBegan"
  | "disputed"
  /** It runs without a payment: imported, complimentary, or given back after a dispute. */
  | "granted"
  /** Staff ended it, or the account was deleted. */
  | "stopped";

/** Every way in which a membership's state can move. */
export const TRANSITIONS: Record<
  MembershipState,
  Partial<Record<Trigger, MembershipState>>
> = {
  pending_payment: { paid: "active", granted: "active", stopped: "ended" },
  active: {
    paid: "active",
    declined: "suspended",
    cancelled: "cancel_scheduled",
    pauseBegan: "paused",
    lapsed: "ended",
    disputed: "suspended",
    granted: "active",
    stopped: "ended",
  },
  cancel_scheduled: {
    cancelled: "cancel_scheduled",
    resumed: "active",
    lapsed: "ended",
    disputed: "ended",
    granted: "active",
    stopped: "ended",
  },
  suspended: {
    paid: "active",
    declined: "suspended",
    cancelled: "ended",
    lapsed: "ended",
    disputed: "suspended",
    granted: "active",
    stopped: "ended",
  },
  paused: {
    paid: "active",
    cancelled: "ended",
    lapsed: "active",
    disputed: "ended",
    granted: "active",
    stopped: "ended",
  },
  ended: {
    paid: "active",
    cancelled: "ended",
    granted: "active",
    stopped: "ended",
  },
};
