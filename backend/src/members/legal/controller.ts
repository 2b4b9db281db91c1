import { legalRoutes } from "@gym/contract/members/legal";
import { legalAdminRoutes } from "@gym/contract/office/chain";
import { wholePage } from "@gym/contract/platform/paging";
import type { Api } from "#platform/http/api";
import { languageOf } from "#platform/http/language";
import { sendDocument } from "#platform/http/documentPage";
import type { Members } from "../wiring";

export function legalController(api: Api, { legal }: Members): void {
  api.handle(legalRoutes.page, async ({ params, query, request, reply }) => {
    const language = query.lang ?? languageOf(request);
    const page = await legal.document(params.kind, query.version, language);
    return sendDocument(reply, language, page);
  });
  api.handle(legalAdminRoutes.list, () => wholePage(legal.list()));
  api.handle(legalAdminRoutes.publish, ({ params, body }) =>
    legal.publish(params.kind, body.text, body.version),
  );
}
