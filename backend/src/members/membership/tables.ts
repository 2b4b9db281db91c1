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
    | "erased";
  fromState: MembershipState;
  toState: MembershipState;
  reason: CancelReason | null;
  note: string | null;
  staffId: string | null;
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
  currency: string;
  card: SavedCard | null;
  termsVersion: string | null;
  verificationUrl: string | null;
  unwanted: boolean;
  failure: Payment["failure"];
  periodStart: Date | null;
  periodEnd: Date | null;
  createdAt: Date;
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
      dueAt: Date | null;
      erased: Generated<boolean>;
      version: Generated<number>;
    };
    payment: PaymentRow;
    membershipEvent: MembershipEvent & { id: Generated<number> };
  }
}

export type MembershipRow = Selectable<Tables["membership"]>;
