import type { Mailer, TextSender } from "./messages";
import type { PaymentGateway } from "./paymentGateway";

/** The outside world. A sender is null when the operator has not set one up. */
export interface Providers {
  payments: PaymentGateway;
  mailer: Mailer | null;
  texts: TextSender | null;
}
