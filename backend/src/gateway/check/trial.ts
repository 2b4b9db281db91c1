import { SECOND } from "@gym/contract/platform/durations";
import { randomUUID } from "node:crypto";
import { setTimeout as pause } from "node:timers/promises";
import { z } from "zod";
import { HttpGateway } from "#platform/providers/httpGateway";
import type {
  CardPageRequest,
  ChargeOutcome,
} from "#platform/providers/paymentGateway";
import { SignedEndpoint } from "#platform/providers/signedEndpoint";

const MOST_LOOK_UPS = 30;
const totalsSchema = z.object({ charged: z.int(), refunded: z.int() });

export interface Target {
  url: string;
  secret: string;
  amount: number;
  currency: string;
  /** Shows a person the card page, for a gateway without `test-card`. Left out when nobody is there. */
  showPage?: (url: string) => unknown;
}

export function demand(isRight: unknown, otherwise: string): asserts isRight {
  if (!isRight) throw new Error(otherwise);
}

/** One made-up customer at the gateway, reached through the client that production uses. */
export class Trial {
  readonly customer = randomUUID();
  readonly endpoint: SignedEndpoint;
  readonly gateway: HttpGateway;
  /** The keys that took money, to be refunded at the end. */
  readonly paidKeys = new Set<string>();
  cardToken = "";
  card = "";
  private readonly subscription = randomUUID();

  constructor(readonly target: Target) {
    this.endpoint = new SignedEndpoint(target.url, target.secret);
    this.gateway = new HttpGateway(this.endpoint);
  }

  pageRequest(returnUrl: string): CardPageRequest {
    const { amount, currency } = this.target;
    const { customer } = this;
    const key = randomUUID();
    return { key, customer, amount, currency, language: "ja", returnUrl };
  }

  /** As a renewal, with no member present. */
  chargeRequest(key: string) {
    const { customer, subscription, card } = this;
    const { amount, currency } = this.target;
    const returnUrl = null;
    return { key, customer, subscription, card, amount, currency, returnUrl };
  }

  /** Waits for the charge to be final, and gives its status. */
  async charge(key: string): Promise<ChargeOutcome["status"]> {
    let { status } = await this.gateway.charge(this.chargeRequest(key));
    for (let asked = 0; status === "processing"; asked++) {
      demand(
        asked < MOST_LOOK_UPS,
        `A charge was still processing after ${MOST_LOOK_UPS} seconds.`,
      );
      await pause(SECOND);
      status = (await this.gateway.lookUp(key))?.status ?? status;
    }
    if (status === "succeeded") this.paidKeys.add(key);
    return status;
  }

  async paidKey(): Promise<string> {
    const key = randomUUID();
    const status = await this.charge(key);
    demand(status === "succeeded", `A charge to a good card was "${status}".`);
    return key;
  }

  async totals() {
    const { customer } = this;
    const answer = await this.endpoint.post("test-totals", { customer });
    const { data } = totalsSchema.safeParse(answer);
    demand(
      data,
      "The answer to test-totals needs the whole numbers charged and refunded.",
    );
    return data;
  }

  /** What the processor really took and gave back while `act` ran, counted in monthly fees. */
  async moneyMovedBy(act: () => Promise<unknown>) {
    const before = await this.totals();
    await act();
    const { charged, refunded } = await this.totals();
    return {
      charges: (charged - before.charged) / this.target.amount,
      refunds: (refunded - before.refunded) / this.target.amount,
    };
  }
}
