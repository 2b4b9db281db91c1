import type { CardSummary } from "@gym/contract/members/membership/card";
import type { DeclineReason } from "@gym/contract/members/membership/payments";
import type { Language } from "@gym/contract/platform/language";

export interface SavedCard extends CardSummary {
  /** What the gateway charges. */
  ref: string;
}

export interface CardPageRequest {
  key: string;
  customer: string;
  /** What the member is about to pay, for the page to show; 0 when the card is only kept. The page charges nothing. */
  amount: number;
  currency: string;
  language: Language;
  /** Where the page ends, with `cardToken` added to the query unless the member backs out. */
  returnUrl: string;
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

/** docs/members/gateway.md has the protocol. A call that throws may or may not have taken effect. */
export interface PaymentGateway {
  /** The address of a page on which the member types a card and passes 3-D Secure. */
  cardPage(request: CardPageRequest): Promise<string>;
  /** Null when the token or its card is refused. The same token gives the same `ref` again. */
  saveCard(customer: string, cardToken: string): Promise<SavedCard | null>;
  charge(request: ChargeRequest): Promise<ChargeOutcome>;
  /** Null when no charge with this key has arrived. */
  lookUp(key: string): Promise<ChargeOutcome | null>;
  /** Stops a charge unless it is final, even one that has yet to arrive, and says how it ended. */
  cancel(key: string): Promise<ChargeOutcome>;
  /** Gives the whole charge back, at most once. */
  refund(key: string): Promise<void>;
  /** Deletes every card of a deleted member. Their charges stay, and can still be refunded. */
  forget(customer: string, cardOnFile: string | null): Promise<void>;
}
