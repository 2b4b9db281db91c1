import { referralRoutes } from "@gym/contract/members/referral";
import { defineService } from "./defineService";

export const {
  useReferralsInfiniteQuery,
  useInvitationQuery,
  useReferralOfferQuery,
} = defineService((endpoint) => ({
  referrals: endpoint.pagedList(referralRoutes.referrals),
  invitation: endpoint.query(referralRoutes.invitation),
  referralOffer: endpoint.query(referralRoutes.checkCode, { saved: false }),
}));
