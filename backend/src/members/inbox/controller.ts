import { inboxRoutes } from "@gym/contract/members/inbox";
import type { Members } from "../wiring";
import type { Api } from "#platform/http/api";
import { languageOf } from "#platform/http/language";

export function inboxController(api: Api, { notices }: Members): void {
  api.handle(inboxRoutes.notices, ({ memberId, query, request }) =>
    notices.list(memberId, query, languageOf(request)),
  );
  api.handle(inboxRoutes.unread, async ({ memberId }) => ({
    count: await notices.countUnread(memberId),
  }));
  api.handle(inboxRoutes.markRead, ({ memberId, body }) =>
    notices.markRead(memberId, body.upTo),
  );
}
