import type { Mailer, TextSender } from "./messages";

/** The outside world. A sender is null when the operator has not set one up. */
export interface Providers {
  mailer: Mailer | null;
  texts: TextSender | null;
}
