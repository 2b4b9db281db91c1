import type { GatewayEvent } from "@gym/contract/members/membership/gatewayEvents";
import { moneyInWords } from "@gym/contract/members/membership/money";
import type { Platform } from "#platform/platform";
import { clearAlert, raiseAlert } from "#platform/alerts/alerts";
import type { Db } from "#platform/db/tables";
import { transact } from "#platform/db/transaction";
import type { LedgerService } from "./ledgerService";
import { applyReversal } from "./reversals";
import type { PaymentRow } from "./tables";

const isGoneForGood = ({ refundedAt, disputeOutcome }: PaymentRow) =>
  refundedAt !== null || disputeOutcome === "lost";

/** Refunds and disputes, with what follows from them outside the membership. */
export class ReversalService {
  constructor(
    private readonly platform: Platform,
    private readonly ledger: LedgerService,
  ) {}

  apply(paymentId: string, type: GatewayEvent["type"]): Promise<PaymentRow> {
    return transact(this.platform.db, async (tx) => {
      const { before, payment } = await this.ledger.changePayment(
        paymentId,
        (account, own) => applyReversal(account, own, type),
        tx,
      );
      const wasFirst = payment.period === 1 && !payment.unwanted;
      if (wasFirst && isGoneForGood(payment) && !isGoneForGood(before))
        await this.platform.events.firstPaymentLost.emit(tx, payment.memberId);
      await this.alertStaff(tx, before, payment);
      return payment;
    });
  }

  private async alertStaff(tx: Db, before: PaymentRow, payment: PaymentRow) {
    const { id, memberId, amount, currency } = payment;
    const at = this.platform.clock.now();
    const cause = { kind: "dispute", subject: id, at } as const;
    if (payment.disputeOutcome) return clearAlert(tx, cause);
    if (!payment.disputedAt || before.disputedAt) return;
    await raiseAlert(tx, {
      ...cause,
      memberId,
      text: {
        en: `A payment of ${moneyInWords(amount, currency, "en")} is disputed. Answer the dispute at the card processor.`,
        ja: `${moneyInWords(amount, currency, "ja")}の支払いに異議申し立てがありました。決済代行会社の画面で対応してください。`,
      },
    });
  }
}
