import { workoutRoutes } from "@gym/contract/habits/workout";
import type { Habits } from "../wiring";
import type { Api } from "#platform/http/api";
import { answerCreated } from "../logs/controller";

export function workoutController(api: Api, { workouts }: Habits): void {
  api.handle(workoutRoutes.list, ({ memberId, query }) =>
    workouts.list(memberId, query),
  );
  api.handle(workoutRoutes.create, async ({ memberId, body, reply }) =>
    answerCreated(reply, await workouts.create(memberId, body)),
  );
  api.handle(workoutRoutes.correct, ({ memberId, params, body }) =>
    workouts.correct(memberId, { ...body, ...params }),
  );
  api.handle(workoutRoutes.remove, ({ memberId, params }) =>
    workouts.remove({ memberId, ...params }),
  );
  api.handle(workoutRoutes.streaks, ({ memberId, query }) =>
    workouts.streaks(memberId, query.to),
  );
}
