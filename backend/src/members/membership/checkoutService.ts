import { HOUR } from "@gym/contract/platform/durations";
import { commonErrors } from "@gym/contract/platform/errors";
import {
  membershipErrors,
  type Membership,
  type Offer,
  type PaymentRequest,
} from "@gym/contract/members/membership/membership";
import { billAfterCredit } from "@gym/contract/members/membership/money";
import type { Language } from "@gym/contract/platform/language";
import { DECLINE_WORDING } from "@gym/contract/members/membership/payments";
import { STATE_RULES } from "@gym/contract/members/membership/state";
import type { Platform } from "#platform/platform";
import { ApiError, found } from "#platform/http/apiError";
import type { SavedCard } from "#platform/providers/paymentGateway";
import { after } from "#platform/time/clock";
import type { ReferralService } from "../referrals/service";
import { isByMember, type MembershipAccount } from "./membershipAccount";
import type { ChargeService } from "./chargeService";
import type { LedgerService } from "./ledgerService";
import {
  countFailuresSince,
  findPayments,
  listPayments,
} from "./paymentRepository";
import { assertRunning, type MembershipService } from "./service";
import type { PaymentRow } from "./tables";

// Keeps a sign-up from being used to try out stolen cards.
const MOST_FAILURES_AN_HOUR = 10;
const MOST_ATTEMPTS_WAITED_FOR = 3;

interface Order {
  purpose: "join" | "recover";
  card: SavedCard | null;
  shown: PaymentRequest["shown"];
}

/** The payments that a member makes in person: joining, rejoining and recovering. */
export class CheckoutService {
  constructor(
    private readonly platform: Platform,
    private readonly ledger: LedgerService,
    private readonly charges: ChargeService,
    private readonly memberships: MembershipService,
    private readonly referrals: ReferralService,
  ) {}

  /** The membership, once a payment left at the bank's page has been looked up: it may have been approved with the app closed. */
  async current(memberId: string): Promise<Membership> {
    const membership = await this.memberships.get(memberId);
    if (!STATE_RULES[membership.state].paysTo) return membership;
    const [latest] = await listPayments(this.platform.db, memberId, {
      limit: 1,
    });
    if (!latest?.verificationUrl) return membership;
    await this.charges.check(latest);
    return this.memberships.get(memberId);
  }

  /** The next bill already shows the referral credit that paying today earns. */
  async offer(memberId: string, language: Language): Promise<Offer> {
    const offer = await this.memberships.offer(memberId, language);
    const credit = await this.referrals.comingCredit(memberId);
    const { amount, creditUsed } = offer.next;
    const bill = billAfterCredit(amount + creditUsed, creditUsed + credit);
    return { ...offer, next: { ...offer.next, ...bill } };
  }

  async join(memberId: string, request: PaymentRequest): Promise<Membership> {
    const membership = await this.memberships.get(memberId);
    if (STATE_RULES[membership.state].paysTo)
      return this.pay(memberId, "join", request);
    if (!request.cardToken) return membership;
    // An earlier payment got there first. The newer card takes over if it can, and a repeat never fails.
    return this.changeCard(memberId, request.cardToken).catch((error) => {
      if (error instanceof ApiError) return membership;
      throw error;
    });
  }

  recover(memberId: string, request: PaymentRequest): Promise<Membership> {
    return this.pay(memberId, "recover", request);
  }

  /** Undoes a cancellation or a coming pause, or ends a pause by paying with the card on file. */
  async resume(memberId: string): Promise<Membership> {
    const membership = await this.memberships.resume(memberId);
    const isPaused = STATE_RULES[membership.state].paysTo === "resume";
    return isPaused ? this.recover(memberId, {}) : membership;
  }

  async confirm(memberId: string, paymentId: string): Promise<Membership> {
    const payment = await this.reread(paymentId);
    found(payment.memberId === memberId ? payment : null);
    if (payment.state === "pending") await this.charges.check(payment);
    return this.answerFor(await this.reread(paymentId));
  }

  /** A suspended member's new card pays at once, as there may be no retry left to charge it. */
  async changeCard(memberId: string, cardToken: string): Promise<Membership> {
    const { state } = await this.memberships.get(memberId);
    if (STATE_RULES[state].paysTo === "recover")
      return this.pay(memberId, "recover", { cardToken });
    const card = await this.saveCard(memberId, cardToken);
    await this.ledger.change(memberId, (account) => {
      found(account.row.erased ? null : account);
      account.setCard(card);
    });
    return this.memberships.get(memberId);
  }

  private async pay(
    memberId: string,
    purpose: Order["purpose"],
    { cardToken, shown }: PaymentRequest,
  ): Promise<Membership> {
    await this.memberships.assertNotBarred(memberId);
    await this.assertFewFailures(memberId);
    const card = cardToken ? await this.saveCard(memberId, cardToken) : null;
    for (let waited = 0; waited < MOST_ATTEMPTS_WAITED_FOR; waited++) {
      const { result: step } = await this.ledger.change(memberId, (account) =>
        this.nextStep(account, { purpose, card, shown }),
      );
      if (!step) return this.memberships.get(memberId);
      await this.charges[step.action](step.payment);
      const payment = await this.reread(step.payment.id);
      if (step.isOurs) return this.answerFor(payment);
      if (payment.state === "pending" && !payment.verificationUrl) break;
    }
    throw new ApiError(membershipErrors.payment_pending);
  }

  /** A new attempt opens only when no other is in flight; until then the step is to finish that one. */
  private nextStep(
    account: MembershipAccount,
    { purpose, card, shown }: Order,
  ) {
    const { row, pending } = account;
    found(row.erased ? null : row);
    if (!STATE_RULES[row.state].paysTo) {
      // Another payment got there first, but the member still wants the new card.
      if (card) account.setCard(card);
      return null;
    }
    if (purpose === "recover") assertRunning(row.state);
    const paidWith = card ?? row.card;
    if (!paidWith)
      throw new ApiError(membershipErrors.card_needed, { field: "cardToken" });
    if (pending) return stepFor(pending, paidWith);
    const { price } = account.priceNow();
    if (
      shown &&
      (shown.price !== price ||
        shown.termsVersion !== this.ledger.plan.legal.termsVersion)
    )
      throw new ApiError(membershipErrors.offer_changed);
    const payment = account.openByMember(paidWith);
    return { action: "send", payment, isOurs: true } as const;
  }

  private answerFor(payment: PaymentRow): Promise<Membership> {
    const { id, state, failure, verificationUrl } = payment;
    if (failure)
      throw new ApiError(membershipErrors.card_declined, {
        values: (language) => ({ why: DECLINE_WORDING[failure][language] }),
      });
    if (payment.unwanted) throw new ApiError(membershipErrors.membership_ended);
    if (state !== "pending") return this.memberships.get(payment.memberId);
    if (!verificationUrl) throw new ApiError(membershipErrors.payment_pending);
    throw new ApiError(membershipErrors.verification_needed, {
      facts: { paymentId: id, verificationUrl },
    });
  }

  private async saveCard(memberId: string, cardToken: string) {
    const { providers, log } = this.platform;
    const card = await providers.payments
      .saveCard(memberId, cardToken)
      .catch((error: Error) => {
        log.warn({ reason: error.message }, "A card could not be saved");
        throw new ApiError(membershipErrors.gateway_unavailable);
      });
    if (card) return card;
    throw new ApiError(membershipErrors.card_refused, { field: "cardToken" });
  }

  private async assertFewFailures(memberId: string): Promise<void> {
    const { db, clock } = this.platform;
    const since = after(clock.now(), -HOUR);
    if (
      (await countFailuresSince(db, memberId, since)) >= MOST_FAILURES_AN_HOUR
    )
      throw new ApiError(commonErrors.too_many_tries);
  }

  private async reread(paymentId: string): Promise<PaymentRow> {
    return found((await findPayments(this.platform.db, [paymentId]))[0]);
  }
}

/** A repeat of the request in flight shares its answer. Another card replaces a payment left at the bank's page. */
function stepFor(payment: PaymentRow, card: SavedCard) {
  const isOurs =
    isByMember(payment) && !payment.unwanted && payment.card?.ref === card.ref;
  const action = payment.verificationUrl && !isOurs ? "withdraw" : "check";
  return { action, payment, isOurs } as const;
}
