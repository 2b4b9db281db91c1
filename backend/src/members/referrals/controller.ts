import { referralRoutes } from "@gym/contract/referrals/referral";
import type { Services } from "../app/services";
import type { Api } from "../http/api";

export function referralController(api: Api, { referrals }: Services): void {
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
