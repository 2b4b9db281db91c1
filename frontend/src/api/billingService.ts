import {
  cardTokenAnswer,
  type CardDetails,
} from "@gym/contract/members/membership/card";
import { serviceRoutes } from "@gym/contract/platform/service";
import {
  membershipRoutes,
  type Cancellation,
  type Membership,
  type PaymentRequest,
} from "@gym/contract/members/membership/membership";
import { callRoute } from "./callRoute";
import { httpClient } from "./httpClient";

export type ShownOffer = PaymentRequest["shown"];

/** Each call rejects with a `Failure`. With no card, the one on file pays. */
export interface BillingService {
  startSubscription(
    card?: CardDetails,
    shown?: ShownOffer,
  ): Promise<Membership>;
  getState(): Promise<Membership>;
  cancel(cancellation?: Cancellation): Promise<Membership>;
  recover(card?: CardDetails, shown?: ShownOffer): Promise<Membership>;
}

/** The card goes straight to the gateway, without our sign-in, and never through the store. */
export async function tokenFor(card: CardDetails): Promise<string> {
  const { cardTokenUrl } = await callRoute(serviceRoutes.config, undefined);
  const { data } = await httpClient.post(cardTokenUrl, card);
  return cardTokenAnswer.parse(data).cardToken;
}

const payment = async (card?: CardDetails, shown?: ShownOffer) => ({
  body: { cardToken: card && (await tokenFor(card)), shown },
});

export const billing: BillingService = {
  startSubscription: async (card, shown) =>
    callRoute(membershipRoutes.join, await payment(card, shown)),
  getState: () => callRoute(membershipRoutes.membership, undefined),
  cancel: (body = {}) => callRoute(membershipRoutes.cancel, { body }),
  recover: async (card, shown) =>
    callRoute(membershipRoutes.recover, await payment(card, shown)),
};
