import type { CancelReason } from "@gym/contract/members/membership/membership";
import type {
  DeclineReason,
  Payment,
} from "@gym/contract/members/membership/payments";
import type { MembershipState } from "@gym/contract/members/membership/state";
import type { Generated, Selectable } from "kysely";
import type { Tables } from "#platform/db/tables";
import type { SavedCard } from "#platform/providers/paymentGateway";

export interface MembershipEvent {
  memberId: string;
  event:
    | "joined"
    | "rejoined"
    | "recovered"
    | "suspended"
    | "cancelled"
    | "resumed"
    | "ended"
    | "erased"
    | "pause_planned"
    | "pause_undone"
    | "paused"
    | "pause_ended"
    | "card_added"
    | "imported"
    | "complimentary"
    | "credited"
    | "disputed"
    | "dispute_won"
    | "stopped"
    | "barred"
    | "unbarred";
  fromState: MembershipState;
  toState: MembershipState;
  reason: CancelReason | null;
  note: string | null;
  staffId: string | null;
  amount: number | null;
  at: Date;
}

export interface PaymentRow {
  id: string;
  memberId: string;
  membershipId: string;
  attempt: number;
  kind: Payment["kind"];
  state: Payment["state"];
  period: number;
  price: number;
  creditUsed: number;
  amount: number;
  taxPercent: number;
  currency: string;
  card: SavedCard | null;
  termsVersion: string | null;
  verificationUrl: string | null;
  unwanted: boolean;
  failure: Payment["failure"];
  periodStart: Date | null;
  periodEnd: Date | null;
  createdAt: Date;
  paidAt: Date | null;
  disputedAt: Date | null;
  disputeOutcome: Payment["disputeOutcome"];
  refundRequestedAt: Date | null;
  refundedAt: Date | null;
  checkAt: Date | null;
}

declare module "#platform/db/tables" {
  interface Tables {
    membership: {
      id: Generated<string>;
      memberId: string;
      state: MembershipState;
      startedAt: Date | null;
      currentPeriodEnd: Date | null;
      endsAt: Date | null;
      endedAt: Date | null;
      anchorAt: Date | null;
      monthsFromAnchor: Generated<number>;
      periodsPaid: Generated<number>;
      attempts: Generated<number>;
      price: number | null;
      currency: string | null;
      credit: Generated<number>;
      card: SavedCard | null;
      cardWarningAt: Date | null;
      termsVersion: string | null;
      termsAcceptedAt: Date | null;
      chargeAt: Date | null;
      suspendedAt: Date | null;
      declineReason: DeclineReason | null;
      pendingPaymentId: string | null;
      pauseUntil: Date | null;
      reminderAt: Date | null;
      complimentary: Generated<boolean>;
      cardDisputed: Generated<boolean>;
      stoppedBy: { paymentIds: string[]; isLeaving: boolean } | null;
      barredAt: Date | null;
      dueAt: Date | null;
      erased: Generated<boolean>;
      version: Generated<number>;
    };
    payment: PaymentRow;
    priceChange: {
      id: Generated<string>;
      price: number;
      currency: string;
      startsAt: Date;
      createdAt: Date;
    };
    barredContact: { key: string; memberId: string };
    membershipEvent: MembershipEvent & { id: Generated<number> };
  }
}

export type MembershipRow = Selectable<Tables["membership"]>;
export type PriceChangeRow = Selectable<Tables["priceChange"]>;
