import type { Page, PageRequest } from "@gym/contract/platform/paging";
import { membershipErrors } from "@gym/contract/members/membership/membership";
import type {
  Payment,
  Receipt,
} from "@gym/contract/members/membership/payments";
import type { Language } from "@gym/contract/platform/language";
import { z } from "zod";
import type { Platform } from "#platform/platform";
import { ApiError, found } from "#platform/http/apiError";
import { readCursor, toPage } from "#platform/http/paging";
import type { ChargeService } from "./chargeService";
import * as repository from "./paymentRepository";
import { presentPayment } from "./present";
import { receiptPage } from "./receiptPage";
import type { PaymentRow } from "./tables";

/** Receipts and refunds. */
export class PaymentService {
  constructor(
    private readonly platform: Platform,
    private readonly charges: ChargeService,
  ) {
    platform.events.memberExporting.listen(
      "members/membership/paymentService",
      async (memberId) => ({
        payments: (await repository.listPayments(platform.db, memberId)).map(
          this.present,
        ),
      }),
    );
  }

  async list(
    memberId: string,
    { limit, cursor }: PageRequest,
  ): Promise<Page<Payment>> {
    const rows = await repository.listPayments(this.platform.db, memberId, {
      limit: limit + 1,
      before: readCursor(cursor, z.int32()),
    });
    return toPage(rows, limit, (row) => row.attempt, this.present);
  }

  async get(memberId: string, paymentId: string): Promise<Receipt> {
    return this.receiptOf(await this.require(paymentId, memberId));
  }

  /** Staff give no `memberId`, and may print anyone's. */
  async printable(paymentId: string, language: Language, memberId?: string) {
    const payment = await this.require(paymentId, memberId);
    const receipt = this.receiptOf(payment);
    const paidAt = found(receipt.paidAt);
    const { db, settings } = this.platform;
    const name = await repository.payerName(db, payment.memberId);
    const zone = settings.CHAIN_TIME_ZONE;
    return { html: receiptPage({ ...receipt, paidAt }, name, zone, language) };
  }

  /** Gives the money back and leaves the membership as it is. If the gateway is down, `refundPending` stays set until a sweep gets through. */
  async refund(paymentId: string): Promise<Payment> {
    const payment = await this.require(paymentId);
    if (payment.state === "refunded") return this.present(payment);
    if (payment.state === "disputed")
      throw new ApiError(membershipErrors.payment_disputed);
    if (payment.state !== "paid" || payment.amount === 0)
      throw new ApiError(membershipErrors.not_refundable);
    const { db, clock } = this.platform;
    await repository.requestRefund(db, paymentId, clock.now());
    await this.charges.refund(payment);
    return this.present(await this.require(paymentId));
  }

  private async require(id: string, memberId?: string): Promise<PaymentRow> {
    const rows = await repository.findPayments(this.platform.db, [id]);
    return found(rows.find((row) => !memberId || row.memberId === memberId));
  }

  private receiptOf(payment: PaymentRow): Receipt {
    const { profile } = this.platform.chain;
    return {
      ...this.present(payment),
      issuer: {
        name: profile.companyName || profile.name,
        address: profile.companyAddress || null,
        registrationNumber: profile.taxRegistrationNumber || null,
      },
    };
  }

  private readonly present = (row: PaymentRow) =>
    presentPayment(row, this.platform.settings.CHAIN_TIME_ZONE);
}
