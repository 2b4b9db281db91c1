import { text } from "@gym/contract/platform/fields";
import { cardSummarySchema } from "@gym/contract/members/membership/card";
import { DECLINE_REASONS } from "@gym/contract/members/membership/payments";
import { z } from "zod";
import type {
  CardPageRequest,
  ChargeOutcome,
  ChargeRequest,
  PaymentGateway,
  SavedCard,
} from "./paymentGateway";
import { EndpointFailure, type SignedEndpoint } from "./signedEndpoint";

const pageUrl = z.url({ protocol: /^https?$/ }).max(4000);
const pageAnswer = z.object({ url: pageUrl });

const cardAnswer = z.object({
  card: cardSummarySchema.extend({ ref: text(500) }).nullable(),
});

const chargeAnswer = z.discriminatedUnion("status", [
  z.object({ status: z.enum(["succeeded", "cancelled", "processing"]) }),
  z.object({
    status: z.literal("declined"),
    reason: z.enum(DECLINE_REASONS).catch("declined"),
  }),
  z.object({
    status: z.literal("verifying"),
    verificationUrl: pageUrl,
  }),
]);
const notFound = z.object({ status: z.literal("not_found") });
const refundAnswer = z.object({ status: z.literal("refunded") });
const forgetAnswer = z.object({ status: z.literal("forgotten") });

/** The operator's gateway, over the signed protocol of docs/members/gateway.md. */
export class HttpGateway implements PaymentGateway {
  constructor(private readonly endpoint: SignedEndpoint) {}

  async cardPage(request: CardPageRequest): Promise<string> {
    return (await this.ask("card-page", request, "key", pageAnswer)).url;
  }

  async saveCard(customer: string, token: string): Promise<SavedCard | null> {
    const request = { customer, cardToken: token };
    return (await this.ask("save-card", request, "cardToken", cardAnswer)).card;
  }

  charge(request: ChargeRequest): Promise<ChargeOutcome> {
    return this.ask("charge", request, "key", chargeAnswer);
  }

  async lookUp(key: string): Promise<ChargeOutcome | null> {
    const shape = chargeAnswer.or(notFound);
    const answer = await this.ask("look-up", { key }, "key", shape);
    return answer.status === "not_found" ? null : answer;
  }

  cancel(key: string): Promise<ChargeOutcome> {
    return this.ask("cancel", { key }, "key", chargeAnswer);
  }

  async refund(key: string): Promise<void> {
    await this.ask("refund", { key }, "key", refundAnswer);
  }

  async forget(customer: string, card: string | null): Promise<void> {
    await this.ask("forget", { customer, card }, "customer", forgetAnswer);
  }

  /** An answer must repeat the `echoed` field, so that one meant for another request is never believed. */
  private async ask<Request extends object, Answer>(
    action: string,
    request: Request,
    echoed: keyof Request & string,
    shape: z.ZodType<Answer>,
  ): Promise<Answer> {
    const answer = await this.endpoint.post(action, request);
    const parsed = shape.safeParse(answer);
    const misfit = (why: string) =>
      new EndpointFailure(`The answer to ${action} ${why}`);
    if (!parsed.success) {
      const field = parsed.error.issues[0]?.path.join(".");
      throw misfit(`has no valid ${field || "outcome"}`);
    }
    if ((answer as Request)[echoed] !== request[echoed])
      throw misfit(`does not repeat the request's ${echoed}`);
    return parsed.data;
  }
}
