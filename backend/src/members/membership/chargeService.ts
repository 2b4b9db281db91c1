import { MINUTE } from "@gym/contract/platform/durations";
import type { GatewayEvent } from "@gym/contract/members/membership/gatewayEvents";
import { membershipRoutes } from "@gym/contract/members/membership/membership";
import pMap from "p-map";
import type { Platform } from "#platform/platform";
import { clearAlert, raiseAlert } from "#platform/alerts/alerts";
import { billingHeldSince } from "#platform/backup/billingHold";
import { rowSweep } from "#platform/jobs/rowSweep";
import type { Sweep } from "#platform/jobs/sweeper";
import type {
  ChargeOutcome,
  PaymentGateway,
} from "#platform/providers/paymentGateway";
import { after } from "#platform/time/clock";
import { isByMember } from "./membershipAccount";
import type { LedgerService } from "./ledgerService";
import * as payments from "./paymentRepository";
import type { ReversalService } from "./reversalService";
import type { PaymentRow } from "./tables";

const AT_ONCE = { concurrency: 25 };
const MEMBER_WAITS_AT_MOST = 15 * MINUTE;
const STUCK_AFTER = 30 * MINUTE;
const STUCK = {
  en: "The payment gateway has left a charge or a refund unanswered for 30 minutes. It is being asked again.",
  ja: "決済ゲートウェイから請求または返金の応答が30分以上ありません。再確認を続けています。",
};
const UNKNOWN: ChargeOutcome = { status: "processing" };

type Ask = (payment: PaymentRow) => Promise<ChargeOutcome>;

/** Talks to the gateway about attempts that the ledger already holds, always outside a transaction. */
export class ChargeService {
  readonly sweeps: Sweep[];
  private readonly gateway: PaymentGateway;

  constructor(
    private readonly platform: Platform,
    private readonly ledger: LedgerService,
    private readonly reversals: ReversalService,
  ) {
    this.gateway = platform.providers.payments;
    this.sweeps = [
      rowSweep(platform, {
        name: "renewals",
        table: "membership",
        key: "memberId",
        dueAt: "dueAt",
        // Members' requests wait while a batch is worked out.
        batch: 100,
        gentleBatch: 5,
        work: async (tx, ids) => {
          const isHeld = (await billingHeldSince(tx)) !== null;
          const opened = await ledger.changeEach(
            ids,
            (account) => account.doDueWork(isHeld),
            tx,
          );
          return opened.filter((payment) => payment !== null);
        },
        afterwards: (opened) => this.settle(opened, this.charge),
      }),
      rowSweep(platform, {
        name: "unsettled payments",
        table: "payment",
        key: "id",
        dueAt: "checkAt",
        batch: 100,
        work: payments.putOffChecks,
        afterwards: (due) => this.checkEach(due),
      }),
    ];
  }

  /** What the gateway signs its events with. */
  get gatewaySecret(): string | undefined {
    return this.platform.settings.PAYMENT_GATEWAY_SECRET;
  }

  /** Sends a new attempt and records how it went. */
  send(payment: PaymentRow): Promise<void> {
    return this.settle([payment], this.charge);
  }

  /** Learns and records how an earlier attempt went. */
  check(payment: PaymentRow): Promise<void> {
    return this.settle([payment], this.lookUp);
  }

  /** Stops an attempt unless it has gone through, and records which. */
  withdraw(payment: PaymentRow): Promise<void> {
    return this.settle([payment], this.callOff);
  }

  async refund(payment: PaymentRow): Promise<void> {
    const isDone = await this.gateway.refund(payment.id).then(
      () => true,
      (error: unknown) => this.report(payment.id, error),
    );
    if (isDone) await this.reversals.apply(payment.id, "refunded");
    await this.watchForStuck([payment]);
  }

  /** Takes in what the gateway reports by itself. */
  async hear({ key, type }: GatewayEvent): Promise<void> {
    await this.watchForStuck([await this.reversals.apply(key, type)]);
  }

  /** Keeps one alert open while any charge or refund has gone unanswered for long. */
  private async watchForStuck(handled: PaymentRow[]): Promise<void> {
    const { db, clock } = this.platform;
    const at = clock.now();
    const since = after(at, -STUCK_AFTER);
    if (handled.every(({ createdAt }) => createdAt > since)) return;
    const cause = { kind: "payments_stuck", subject: "gateway", at } as const;
    if (await payments.hasStuckPayments(db, since))
      await raiseAlert(db, { ...cause, text: STUCK });
    else await clearAlert(db, cause);
  }

  private async checkEach(due: PaymentRow[]): Promise<void> {
    const inState = (state: string) => due.filter((one) => one.state === state);
    await this.settle(inState("pending"), this.lookUp);
    await pMap(inState("paid"), (payment) => this.refund(payment), AT_ONCE);
  }

  private async settle(attempts: PaymentRow[], ask: Ask): Promise<void> {
    const outcomes = new Map<string, [string, ChargeOutcome]>();
    await pMap(
      attempts,
      async (payment) => {
        const outcome = await this.outcomeOf(payment, ask);
        if (outcome.status !== "processing")
          outcomes.set(payment.memberId, [payment.id, outcome]);
      },
      AT_ONCE,
    );
    if (outcomes.size > 0)
      await this.ledger.changeEach([...outcomes.keys()], (account) => {
        const answer = outcomes.get(account.row.memberId);
        if (answer) account.settle(...answer);
      });
    await this.watchForStuck(attempts);
  }

  private async outcomeOf(payment: PaymentRow, ask: Ask) {
    // Credit covers the whole bill, so the gateway never hears of it.
    if (payment.amount === 0) return { status: "succeeded" } as const;
    try {
      const outcome = await ask(payment);
      return outcome.status === "verifying" && !isByMember(payment)
        ? await this.failUnverified(payment)
        : outcome;
    } catch (error) {
      this.report(payment.id, error);
      return UNKNOWN;
    }
  }

  private readonly charge: Ask = async (payment) => {
    const { id: key, card, amount, currency } = payment;
    if (!card) return { status: "declined", reason: "declined" };
    try {
      return await this.gateway.charge({
        key,
        customer: payment.memberId,
        subscription: payment.membershipId,
        card: card.ref,
        amount,
        currency,
        returnUrl: isByMember(payment)
          ? `${this.platform.publicUrl()}${membershipRoutes.verified.path}`
          : null,
      });
    } catch (error) {
      this.report(key, error);
      return (await this.gateway.lookUp(key)) ?? UNKNOWN;
    }
  };

  /** A charge that never arrived is sent again, under the same key. */
  private readonly lookUp: Ask = async (payment) => {
    const isAbandoned =
      isByMember(payment) &&
      after(payment.createdAt, MEMBER_WAITS_AT_MOST) <=
        this.platform.clock.now();
    if (payment.unwanted || isAbandoned) return this.callOff(payment);
    if (!isByMember(payment) && (await billingHeldSince(this.platform.db)))
      return this.holdBack(payment);
    return (await this.gateway.lookUp(payment.id)) ?? this.charge(payment);
  };

  private readonly callOff: Ask = ({ id }) => this.gateway.cancel(id);

  /** A renewal that was in flight in the backup is kept if it went through. Otherwise it neither charges nor suspends. */
  private async holdBack(payment: PaymentRow): Promise<ChargeOutcome> {
    const outcome = await this.callOff(payment);
    return outcome.status === "declined" ? { status: "cancelled" } : outcome;
  }

  /** Nobody is there to answer the bank during a renewal. */
  private async failUnverified(payment: PaymentRow): Promise<ChargeOutcome> {
    const outcome = await this.callOff(payment);
    return outcome.status === "cancelled"
      ? { status: "declined", reason: "not_verified" }
      : outcome;
  }

  private report(paymentId: string, error: unknown): false {
    this.platform.log.warn(
      { paymentId, reason: (error as Error).message },
      "The payment gateway gave no usable answer; it will be asked again",
    );
    return false;
  }
}
