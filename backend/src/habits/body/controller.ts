import { bodyMetricRoutes } from "@gym/contract/body/bodyMetric";
import { stepRoutes } from "@gym/contract/body/steps";
import type { Services } from "../app/services";
import type { Api } from "../http/api";
import { answerCreated } from "../memberLogs/controller";

export function bodyController(
  api: Api,
  { bodyMetrics, steps }: Services,
): void {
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
}
