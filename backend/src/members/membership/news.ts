import type { DeclineReason } from "@gym/contract/members/membership/payments";
import type { SavedCard } from "#platform/providers/paymentGateway";
import type { PaymentRow } from "./tables";

interface Sum {
  amount: number;
  currency: string;
}

/** Something that the member is to be told. `wording.ts` has the words. */
export type News = { at: Date } & (
  | {
      kind: "joined" | "paid" | "recovered" | "refunded" | "disputed";
      payment: PaymentRow;
    }
  | { kind: "failed"; reason: DeclineReason; until: Date }
  | {
      kind:
        | "cancelled"
        | "resumed"
        | "pause_undone"
        | "card_needed"
        | "dispute_won";
      until: Date;
    }
  | { kind: "pause_planned"; from: Date; until: Date }
  | ({ kind: "pause_ending"; until: Date } & Sum)
  | ({ kind: "credited" } & Sum)
  | { kind: "card_expiring"; card: SavedCard }
  | { kind: "ended" | "barred" | "complimentary" }
);
