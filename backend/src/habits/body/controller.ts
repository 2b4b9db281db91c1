import { bodyMetricRoutes } from "@gym/contract/habits/body/bodyMetric";
import { stepRoutes } from "@gym/contract/habits/body/steps";
import type { Habits } from "../wiring";
import type { Api } from "#platform/http/api";
import { answerCreated } from "../logs/controller";

export function bodyController(api: Api, { bodyMetrics, steps }: Habits): void {
  api.handle(bodyMetricRoutes.list, ({ memberId, query }) =>
    bodyMetrics.list(memberId, query),
  );
  api.handle(bodyMetricRoutes.create, async ({ memberId, body, reply }) =>
    answerCreated(reply, await bodyMetrics.create(memberId, body)),
  );
  api.handle(bodyMetricRoutes.correct, ({ memberId, params, body }) =>
    bodyMetrics.correct(memberId, { ...body, ...params }),
  );
  api.handle(bodyMetricRoutes.remove, ({ memberId, params }) =>
    bodyMetrics.remove({ memberId, ...params }),
  );

  api.handle(stepRoutes.list, ({ memberId, query }) =>
    steps.list(memberId, query),
  );
  api.handle(stepRoutes.create, ({ memberId, body }) =>
    steps.set(memberId, body),
  );
  api.handle(stepRoutes.remove, ({ memberId, params }) =>
    steps.removeTyped(memberId, params.date),
  );
}
