import { inboxRoutes } from "@gym/contract/notices/inbox";
import type { Services } from "../app/services";
import type { Api } from "../http/api";
import { languageOf } from "../http/language";

export function inboxController(api: Api, { notices }: Services): void {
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
