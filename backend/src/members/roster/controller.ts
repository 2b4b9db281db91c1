import { MEMBER_FILE, rosterRoutes } from "@gym/contract/office/roster";
import { acceptCsv, uploadOf } from "#platform/files/upload";
import type { Api } from "#platform/http/api";
import { languageOf } from "#platform/http/language";
import type { Members } from "../wiring";

export function rosterController(
  api: Api,
  { memberDetails, memberImport }: Members,
): void {
  api.handle(rosterRoutes.add, ({ body, request }) =>
    memberDetails.add(body, languageOf(request)),
  );
  api.handle(rosterRoutes.correct, ({ params, body }) =>
    memberDetails.correct(params.id, body),
  );
  api.handle(rosterRoutes.signInStatus, ({ params }) =>
    memberDetails.signInStatus(params.id),
  );
  api.handle(rosterRoutes.invite, ({ params }) =>
    memberDetails.invite(params.id),
  );
  api.handle(rosterRoutes.lockOut, ({ params }) =>
    memberDetails.lockOut(params.id),
  );
  acceptCsv(api.http);
  api.handle(
    rosterRoutes.importMembers,
    ({ query, request }) => memberImport.import(uploadOf(request), query),
    { bodyLimit: MEMBER_FILE.mostBytes },
  );
}
