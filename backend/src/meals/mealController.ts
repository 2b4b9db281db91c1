import { mealRoutes } from "@gym/contract/meals/meal";
import type { Services } from "../app/services";
import type { Api } from "../http/api";
import { answerCreated } from "../logs/controller";

export function mealController(api: Api, { meals }: Services): void {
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
}
