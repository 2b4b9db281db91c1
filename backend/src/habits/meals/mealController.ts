import { wholePage } from "@gym/contract/platform/paging";
import { foodRoutes } from "@gym/contract/habits/meals/foods";
import { mealRoutes } from "@gym/contract/habits/meals/meal";
import type { Habits } from "../wiring";
import type { Api } from "#platform/http/api";
import { languageOf } from "#platform/http/language";
import { answerCreated } from "../logs/controller";

export function mealController(api: Api, { meals, foods }: Habits): void {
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
