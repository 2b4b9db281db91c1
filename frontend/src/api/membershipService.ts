import {
  membershipRoutes,
  type Membership,
  type PauseMonths,
} from "@gym/contract/members/membership/membership";
import { paymentRoutes } from "@gym/contract/members/membership/payments";
import type { UnknownAction } from "@reduxjs/toolkit";
import { api } from "./api";
import { billing } from "./billingService";
import { callRoute } from "./callRoute";
import { defineService } from "./defineService";
import { toFailure } from "./failure";

export const membershipService = api
  .enhanceEndpoints({ addTagTypes: ["Membership"] })
  .injectEndpoints({
    endpoints: (build) => ({
      membership: build.query<Membership, void>({
        queryFn: () =>
          billing.getState().then(
            (data) => ({ data }),
            (error: unknown) => ({ error: toFailure(error) }),
          ),
        providesTags: ["Membership"],
      }),
    }),
  });

const paymentService = defineService((endpoint) => ({
  offer: endpoint.query(membershipRoutes.offer, {
    provides: ["Offer"],
    saved: false,
  }),
  pauseOffer: endpoint.query(membershipRoutes.pauseOffer, {
    provides: ["Offer"],
    saved: false,
  }),
  payments: endpoint.pagedList(paymentRoutes.payments, {
    provides: ["Payments"],
  }),
  payment: endpoint.query(paymentRoutes.payment, { provides: ["Payments"] }),
}));

export function membershipReceived(value: Membership): UnknownAction {
  return membershipService.util.upsertQueryEntries([
    { endpointName: "membership", arg: undefined, value },
  ]);
}

export const undoCancellation = () =>
  callRoute(membershipRoutes.resume, undefined);

export const pauseMembership = (months: PauseMonths) =>
  callRoute(membershipRoutes.pause, { body: { months } });

export const receiptPage = async (id: string) =>
  (await callRoute(paymentRoutes.receiptPage, { params: { id } })).html;

export const changeCard = (cardToken: string) =>
  callRoute(membershipRoutes.changeCard, { body: { cardToken } });

export const confirmPayment = (paymentId: string) =>
  callRoute(membershipRoutes.confirm, { body: { paymentId } });

export const { useMembershipQuery } = membershipService;
export const {
  useOfferQuery,
  usePauseOfferQuery,
  usePaymentsInfiniteQuery,
  usePaymentQuery,
} = paymentService;
