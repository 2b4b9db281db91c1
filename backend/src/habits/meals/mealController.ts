import { wholePage } from "@gym/contract/core/paging";
import { foodRoutes } from "@gym/contract/meals/foods";
import { mealRoutes } from "@gym/contract/meals/meal";
import type { Services } from "../app/services";
import type { Api } from "../http/api";
import { languageOf } from "../http/language";
import { answerCreated } from "../memberLogs/controller";

export function mealController(api: Api, { meals, foods }: Services): void {
  api.handle(mealRoutes.list, ({ memberId, query }) =>
    meals.list(memberId, query),
  );
  api.handle(mealRoutes.create, async ({ memberId, body, reply }) =>
    answerCreated(reply, await meals.create(memberId, body)),
  );
  api.handle(mealRoutes.correct, ({ memberId, params, body }) =>
    meals.correct(memberId, { ...body, ...params }),
  );
  api.handle(mealRoutes.remove, ({ memberId, params }) =>
    meals.remove({ memberId, ...params }),
  );

  api.handle(foodRoutes.search, async ({ query, request }) =>
    wholePage(await foods.search(query.q, languageOf(request), query.limit)),
  );
}
