import { referralRoutes } from "@gym/contract/members/referral";
import type { Members } from "../wiring";
import type { Api } from "#platform/http/api";

export function referralController(api: Api, { referrals }: Members): void {
  api.handle(referralRoutes.referrals, ({ memberId, query }) =>
    referrals.list(memberId, query),
  );
  api.handle(referralRoutes.invitation, ({ memberId }) =>
    referrals.invitation(memberId),
  );
  api.handle(referralRoutes.checkCode, ({ memberId, query }) =>
    referrals.check(memberId, query.code),
  );
}
