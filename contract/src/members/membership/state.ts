import { defineErrors } from "../../platform/errors";
import { TRANSITIONS } from "./transitions";

export const MEMBERSHIP_STATES = [
  "pending_payment",
  "active",
  "cancel_scheduled",
  "ended",
  "suspended",
  "paused",
] as const;
export type MembershipState = (typeof MEMBERSHIP_STATES)[number];

export interface StateRules {
  /** Gets an entry code, and passes the gate. */
  mayEnter: boolean;
  /** Makes and moves bookings, and waits for slots. */
  mayBook: boolean;
  /** Earns tickets, rolls, draws and uploads photos. */
  mayPlay: boolean;
  /** Which of the bookings already made are kept. `untilNearStart` releases each shortly before it starts. */
  keepsBookings: "untilEnd" | "untilNearStart" | "none";
  /** What the server charges by itself when the time comes. */
  autoCharge: "renewal" | "retry" | null;
  /** What the member pays for to get in. Null while the running period is paid for. */
  paysTo: "join" | "recover" | "resume" | "rejoin" | null;
  /** When a cancellation would take effect. Null when there is nothing to cancel. */
  cancels: "atPeriodEnd" | "atOnce" | null;
  /** A cancellation is waiting for the period's end, and can be undone. */
  isLeaving: boolean;
  /** The agreed price and the reminders are gone; the records stay. */
  isOver: boolean;
}

/** What each state allows. Code asks this table and never compares a state's name, which lint enforces. */
export const STATE_RULES: Record<MembershipState, StateRules> = {
  pending_payment: {
    mayEnter: false,
    mayBook: false,
    mayPlay: false,
    keepsBookings: "none",
    autoCharge: null,
    paysTo: "join",
    cancels: null,
    isLeaving: false,
    isOver: false,
  },
  active: {
    mayEnter: true,
    mayBook: true,
    mayPlay: true,
    keepsBookings: "untilEnd",
    autoCharge: "renewal",
    paysTo: null,
    cancels: "atPeriodEnd",
    isLeaving: false,
    isOver: false,
  },
  cancel_scheduled: {
    mayEnter: true,
    mayBook: true,
    mayPlay: true,
    keepsBookings: "untilEnd",
    autoCharge: null,
    paysTo: null,
    cancels: null,
    isLeaving: true,
    isOver: false,
  },
  suspended: {
    mayEnter: false,
    mayBook: false,
    mayPlay: false,
    keepsBookings: "untilNearStart",
    autoCharge: "retry",
    paysTo: "recover",
    cancels: "atOnce",
    isLeaving: false,
    isOver: false,
  },
  paused: {
    mayEnter: false,
    mayBook: false,
    mayPlay: false,
    keepsBookings: "none",
    autoCharge: "renewal",
    paysTo: "resume",
    cancels: "atOnce",
    isLeaving: false,
    isOver: false,
  },
  ended: {
    mayEnter: false,
    mayBook: false,
    mayPlay: false,
    keepsBookings: "none",
    autoCharge: null,
    paysTo: "rejoin",
    cancels: null,
    isLeaving: false,
    isOver: true,
  },
};

/** The states in which `rule` is set, as a list for SQL's `in`. */
export const sqlStatesWith = (
  rule: Exclude<keyof StateRules, "keepsBookings">,
): string =>
  MEMBERSHIP_STATES.filter((state) => STATE_RULES[state][rule])
    .map((state) => `'${state}'`)
    .join(", ");

export interface Standing {
  state: MembershipState;
  /** When this state ends if nothing more happens. An active membership has one before a pause, or with no card to charge. */
  endsAt: Date | null;
  /** Without it, a pause that has just begun reads as `ended`, which lets a member do the same things. */
  pauseUntil?: Date | null;
}

/** The standing as of `now`, so that a late job neither keeps an ended membership alive nor lengthens a pause. */
export function standingAt(standing: Standing, now: Date): Standing {
  const { state, endsAt, pauseUntil } = standing;
  if (!endsAt || endsAt > now) return standing;
  const { pauseBegan, lapsed = "ended" } = TRANSITIONS[state];
  return pauseUntil && pauseBegan
    ? standingAt({ state: pauseBegan, endsAt: pauseUntil }, now)
    : { state: lapsed, endsAt: null };
}

export const stateAt = (standing: Standing, now: Date): MembershipState =>
  standingAt(standing, now).state;

export const rulesAt = (standing: Standing, now: Date): StateRules =>
  STATE_RULES[stateAt(standing, now)];

export const standingErrors = defineErrors({
  membership_inactive: {
    status: 403,
    en: "This needs an active membership.",
    ja: "ご利用には有効な会員資格が必要です。",
  },
});
