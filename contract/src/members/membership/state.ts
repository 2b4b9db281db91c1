import { defineErrors } from "../../platform/errors";

export const MEMBERSHIP_STATES = [
  "pending_payment",
  "active",
  "cancel_scheduled",
  "ended",
  "suspended",
] as const;
export type MembershipState = (typeof MEMBERSHIP_STATES)[number];

export interface Standing {
  state: MembershipState;
  /** When the membership ends if nothing more happens: set while it is cancel_scheduled or suspended. */
  endsAt: Date | null;
}

/** The state as of `now`, so that a late job never keeps an ended membership alive. */
export function stateAt(
  { state, endsAt }: Standing,
  now: Date,
): MembershipState {
  return endsAt && endsAt <= now ? "ended" : state;
}

export const grantsAccess = (state: MembershipState): boolean =>
  state === "active" || state === "cancel_scheduled";

export const standingErrors = defineErrors({
  membership_inactive: {
    status: 403,
    en: "This needs an active membership.",
    ja: "ご利用には有効な会員資格が必要です。",
  },
});
