import { wholePage } from "@gym/contract/platform/paging";
import { rewardRoutes } from "@gym/contract/habits/rewards/rewards";
import {
  challengeAdminRoutes,
  prizeAdminRoutes,
  winAdminRoutes,
} from "@gym/contract/office/rewards";
import type { Habits } from "../wiring";
import type { Api } from "#platform/http/api";
import { languageOf } from "#platform/http/language";

export function rewardController(
  api: Api,
  { challenges, draws }: Habits,
): void {
  api.handle(rewardRoutes.challenges, ({ memberId, request }) =>
    challenges.day(memberId, languageOf(request)),
  );
  api.handle(rewardRoutes.odds, async ({ request }) =>
    wholePage(await draws.odds(languageOf(request))),
  );
  api.handle(rewardRoutes.tickets, ({ memberId, query, request }) =>
    draws.list(memberId, query, languageOf(request)),
  );
  api.handle(rewardRoutes.draw, ({ memberId, body, request }) =>
    draws.draw(memberId, body.ticketId, languageOf(request)),
  );
  api.handle(rewardRoutes.board, ({ memberId, request }) =>
    draws.board(memberId, languageOf(request)),
  );
  api.handle(rewardRoutes.roll, ({ memberId, request }) =>
    draws.roll(memberId, languageOf(request)),
  );
}

export function rewardAdminController(
  api: Api,
  { rewardEditing: editing }: Habits,
): void {
  api.handle(challengeAdminRoutes.list, async () =>
    wholePage(await editing.challenges()),
  );
  api.handle(challengeAdminRoutes.create, ({ body }) =>
    editing.addChallenge(body),
  );
  api.handle(challengeAdminRoutes.change, ({ params, body }) =>
    editing.changeChallenge(params.id, body),
  );
  api.handle(challengeAdminRoutes.remove, ({ params }) =>
    editing.removeChallenge(params.id),
  );
  api.handle(prizeAdminRoutes.list, async () =>
    wholePage(await editing.prizes()),
  );
  api.handle(prizeAdminRoutes.create, ({ body }) => editing.addPrize(body));
  api.handle(prizeAdminRoutes.change, ({ params, body }) =>
    editing.changePrize(params.id, body),
  );
  api.handle(prizeAdminRoutes.remove, ({ params }) =>
    editing.removePrize(params.id),
  );
  api.handle(winAdminRoutes.list, ({ query }) => editing.wins(query));
  api.handle(winAdminRoutes.handOver, ({ params }) =>
    editing.handOver(params.id),
  );
}
