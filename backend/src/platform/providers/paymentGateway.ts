import type { CardSummary } from "@gym/contract/members/membership/card";
import type { DeclineReason } from "@gym/contract/members/membership/payments";

export interface SavedCard extends CardSummary {
  /** What the gateway charges. */
  ref: string;
}

export interface ChargeRequest {
  /** The idempotency key: however often it is sent, money is taken at most once. */
  key: string;
  customer: string;
  subscription: string;
  card: string;
  amount: number;
  currency: string;
  /** Where the bank's page sends the member afterwards. Null when no member is present, so no page can be shown. */
  returnUrl: string | null;
}

/** `succeeded`, `declined` and `cancelled` are final. */
export type ChargeOutcome =
  | { status: "succeeded" | "cancelled" | "processing" }
  | { status: "declined"; reason: DeclineReason }
  | { status: "verifying"; verificationUrl: string };

/** docs/members/payments.md has the protocol. A call that throws may or may not have taken effect. */
export interface PaymentGateway {
  /** Null when the token or its card is refused. The same token gives the same `ref` again. */
  saveCard(customer: string, cardToken: string): Promise<SavedCard | null>;
  charge(request: ChargeRequest): Promise<ChargeOutcome>;
  /** Null when no charge with this key has arrived. */
  lookUp(key: string): Promise<ChargeOutcome | null>;
  /** Stops a charge unless it is final, even one that has yet to arrive, and says how it ended. */
  cancel(key: string): Promise<ChargeOutcome>;
  /** Gives the whole charge back, at most once. */
  refund(key: string): Promise<void>;
}
