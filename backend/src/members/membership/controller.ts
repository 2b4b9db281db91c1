import { membershipRoutes } from "@gym/contract/members/membership/membership";
import { paymentRoutes } from "@gym/contract/members/membership/payments";
import type { Members } from "../wiring";
import type { Api } from "#platform/http/api";
import { languageOf } from "#platform/http/language";
import { sendPlainPage } from "#platform/http/plainPage";

const BACK_TO_APP = {
  en: {
    title: "Thank you",
    text: "You can close this and go back to the app.",
  },
  ja: {
    title: "ありがとうございました",
    text: "この画面を閉じて、アプリに戻ってください。",
  },
};

export function membershipController(
  api: Api,
  { memberships, checkout, payments }: Members,
): void {
  api.handle(membershipRoutes.membership, ({ memberId }) =>
    memberships.get(memberId),
  );
  api.handle(membershipRoutes.offer, ({ memberId, request }) =>
    memberships.offer(memberId, languageOf(request)),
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
    memberships.resume(memberId),
  );
  api.handle(membershipRoutes.verified, ({ request, reply }) => {
    const language = languageOf(request);
    return sendPlainPage(reply, language, BACK_TO_APP[language]);
  });
  api.handle(paymentRoutes.payments, ({ memberId, query }) =>
    payments.list(memberId, query),
  );
  api.handle(paymentRoutes.payment, ({ memberId, params }) =>
    payments.get(memberId, params.id),
  );
}
