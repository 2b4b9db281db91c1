import { membershipRoutes } from "@gym/contract/members/membership/membership";
import { paymentRoutes } from "@gym/contract/members/membership/payments";
import type { Members } from "../wiring";
import type { Api } from "#platform/http/api";
import { languageOf } from "#platform/http/language";

export function membershipController(
  api: Api,
  { memberships, checkout, payments }: Members,
): void {
  api.handle(membershipRoutes.membership, ({ memberId }) =>
    checkout.current(memberId),
  );
  api.handle(membershipRoutes.offer, ({ memberId, request }) =>
    checkout.offer(memberId, languageOf(request)),
  );
  api.handle(membershipRoutes.join, ({ memberId, body }) =>
    checkout.join(memberId, body),
  );
  api.handle(membershipRoutes.recover, ({ memberId, body }) =>
    checkout.recover(memberId, body),
  );
  api.handle(membershipRoutes.confirm, ({ memberId, body }) =>
    checkout.confirm(memberId, body.paymentId),
  );
  api.handle(membershipRoutes.changeCard, ({ memberId, body }) =>
    checkout.changeCard(memberId, body.cardToken),
  );
  api.handle(membershipRoutes.cancel, ({ memberId, body }) =>
    memberships.cancel(memberId, body),
  );
  api.handle(membershipRoutes.resume, ({ memberId }) =>
    checkout.resume(memberId),
  );
  api.handle(membershipRoutes.pauseOffer, ({ memberId }) =>
    memberships.pauseOffer(memberId),
  );
  api.handle(membershipRoutes.pause, ({ memberId, body }) =>
    memberships.pause(memberId, body.months),
  );
  api.handle(paymentRoutes.receiptPage, ({ memberId, params, request }) =>
    payments.printable(params.id, languageOf(request), memberId),
  );
  api.handle(paymentRoutes.payments, ({ memberId, query }) =>
    payments.list(memberId, query),
  );
  api.handle(paymentRoutes.payment, ({ memberId, params }) =>
    payments.get(memberId, params.id),
  );
}
