import {
  membershipRoutes,
  type Cancellation,
  type Membership,
  type PaymentRequest,
} from "@gym/contract/members/membership/membership";
import { callRoute } from "./callRoute";

export type ShownOffer = PaymentRequest["shown"];

/** Each call rejects with a `Failure`. A `card` is a token from the gateway's page; with none, the card on file pays. */
export interface BillingService {
  startSubscription(card?: string, shown?: ShownOffer): Promise<Membership>;
  getState(): Promise<Membership>;
  cancel(cancellation?: Cancellation): Promise<Membership>;
  recover(card?: string, shown?: ShownOffer): Promise<Membership>;
}

export const billing: BillingService = {
  startSubscription: (cardToken, shown) =>
    callRoute(membershipRoutes.join, { body: { cardToken, shown } }),
  getState: () => callRoute(membershipRoutes.membership, undefined),
  cancel: (body = {}) => callRoute(membershipRoutes.cancel, { body }),
  recover: (cardToken, shown) =>
    callRoute(membershipRoutes.recover, { body: { cardToken, shown } }),
};
