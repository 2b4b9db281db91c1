// The example gateway imports nothing from the rest of the project, so that this folder can be copied.
import { createHmac, timingSafeEqual } from "node:crypto";

export interface Card {
  ref: string;
  brand: string;
  last4: string;
  expMonth: number;
  expYear: number;
}

export interface PageRequest {
  key: string;
  customer: string;
  amount: number;
  currency: string;
  language: "en" | "ja";
  returnUrl: string;
}

export interface ChargeRequest {
  key: string;
  customer: string;
  card: string;
  amount: number;
  currency: string;
  returnUrl: string | null;
}

export type Outcome =
  | { status: "succeeded" | "cancelled" | "processing" }
  | { status: "declined"; reason: string }
  | { status: "verifying"; verificationUrl: string };

export const EVENT_TYPES = [
  "disputed",
  "dispute_won",
  "dispute_lost",
  "refunded",
] as const;
export type EventType = (typeof EVENT_TYPES)[number];

/** What you write for your card processor. Throw when it gives no answer: the server asks again. */
export interface Processor {
  /** The address of a page that keeps a card, after 3-D Secure, and charges nothing. */
  openPage(request: PageRequest): Promise<string>;
  /** Null for an unknown token, and for another customer's. */
  cardFor(customer: string, cardToken: string): Promise<Card | null>;
  /** Takes the money, and labels the charge with `key` so that `find` sees it at once. */
  charge(request: ChargeRequest): Promise<Outcome>;
  /** A refunded or disputed charge is still `succeeded`. */
  find(key: string): Promise<Outcome | null>;
  /** Stops a charge that is not final yet, and says how it ended. */
  stop(key: string): Promise<Outcome>;
  /** Does nothing when the charge has been refunded already. */
  refund(key: string): Promise<void>;
  forget(customer: string, card: string | null): Promise<void>;
  /** For check-gateway. Leave it out whenever the processor's keys are live. */
  testMode?: {
    cardToken(customer: string): Promise<string>;
    /** Added up from the processor's own list of this customer's charges. */
    totals(customer: string): Promise<{ charged: number; refunded: number }>;
  };
}

const MOST_AGE_SECONDS = 300;
const seconds = () => Math.floor(Date.now() / 1000);

export function signed(
  secret: string,
  action: string,
  body: string,
  timestamp = String(seconds()),
) {
  const signature = createHmac("sha256", secret)
    .update(`${timestamp}.${action}.${body}`)
    .digest("hex");
  return { "x-timestamp": timestamp, "x-signature": signature };
}

export function isSigned(
  secret: string,
  action: string,
  body: string,
  headers: Record<string, unknown>,
): boolean {
  const timestamp = String(headers["x-timestamp"]);
  const given = Buffer.from(String(headers["x-signature"]));
  const right = Buffer.from(
    signed(secret, action, body, timestamp)["x-signature"],
  );
  return (
    Math.abs(seconds() - Number(timestamp)) <= MOST_AGE_SECONDS &&
    given.length === right.length &&
    timingSafeEqual(given, right)
  );
}
