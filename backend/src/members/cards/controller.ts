import {
  cardPageRoutes,
  returnToApp,
} from "@gym/contract/members/membership/cardPage";
import { membershipRoutes } from "@gym/contract/members/membership/membership";
import type { FastifyReply, FastifyRequest } from "fastify";
import type { Api } from "#platform/http/api";
import { languageOf } from "#platform/http/language";
import { sendPlainPage } from "#platform/http/plainPage";
import type { Members } from "../wiring";

const BACK = { en: "Back to the app", ja: "アプリに戻る" };
const ENDINGS = {
  done: {
    en: {
      title: "Nearly there",
      text: "You can close this. The app carries on from here.",
    },
    ja: {
      title: "あと少しです",
      text: "この画面を閉じてください。続きはアプリで行います。",
    },
  },
  tooOld: {
    en: {
      title: "This page has expired",
      text: "Nothing was charged. Please start again in the app.",
    },
    ja: {
      title: "ページの有効期限が切れました",
      text: "請求は発生していません。アプリからもう一度お試しください。",
    },
  },
};

function sendEnding(
  request: FastifyRequest,
  reply: FastifyReply,
  ending: keyof typeof ENDINGS,
  { linksToWebApp = false } = {},
) {
  const language = languageOf(request);
  return sendPlainPage(reply, language, {
    ...ENDINGS[ending][language],
    links: linksToWebApp ? [{ label: BACK[language], href: "/app/" }] : [],
    ...(ending === "done" && { script: "window.close()" }),
  });
}

export function cardController(api: Api, { cards }: Members): void {
  api.handle(cardPageRoutes.open, async ({ memberId, body, request }) => {
    const language = languageOf(request);
    const page = await cards.openPage(memberId, language, body);
    // The sandbox's page is a path, at whichever address the caller reaches the sandbox.
    const origin = `${request.protocol}://${request.host}`;
    return { id: page.id, url: new URL(page.url, origin).href };
  });
  api.handle(cardPageRoutes.result, ({ memberId, query }) =>
    cards.pageResult(memberId, query.id),
  );
  api.handle(cardPageRoutes.comeBack, async ({ query, request, reply }) => {
    const page = await cards.closePage(query.id, query.cardToken ?? null);
    if (!page) return sendEnding(request, reply, "tooOld");
    return page.appScheme
      ? reply.redirect(returnToApp(page.appScheme), 303)
      : sendEnding(request, reply, "done", { linksToWebApp: true });
  });
  api.handle(membershipRoutes.verified, ({ request, reply }) =>
    sendEnding(request, reply, "done"),
  );
}
