import type { MembershipState } from "./state";

export type Trigger =
  "paid" | "declined" | "cancelled" | "resumed" | "lapsed" | "erased";

/** Every way in which a membership's state can move. `lapsed` is its `endsAt` passing. */
export const TRANSITIONS: Record<
  MembershipState,
  Partial<Record<Trigger, MembershipState>>
> = {
  pending_payment: { paid: "active", erased: "ended" },
  active: {
    paid: "active",
    declined: "suspended",
    cancelled: "cancel_scheduled",
    erased: "ended",
  },
  cancel_scheduled: {
    cancelled: "cancel_scheduled",
    resumed: "active",
    lapsed: "ended",
    erased: "ended",
  },
  suspended: {
    paid: "active",
    declined: "suspended",
    cancelled: "ended",
    lapsed: "ended",
    erased: "ended",
  },
  ended: { paid: "active", cancelled: "ended", erased: "ended" },
};
