import { wholePage } from "@gym/contract/platform/paging";
import {
  catalogueErrors,
  machineAdminRoutes,
  MOST_VIDEO_MB,
  programAdminRoutes,
  videoAdminRoutes,
} from "@gym/contract/office/catalogue";
import type { Habits } from "../wiring";
import type { Api } from "#platform/http/api";
import { ApiError } from "#platform/http/apiError";
import { answerWithError } from "#platform/http/errorHandler";

export function catalogueAdminController(
  api: Api,
  { catalogueEditing: editing, videos }: Habits,
): void {
  api.handle(machineAdminRoutes.list, async () =>
    wholePage(await editing.machines()),
  );
  api.handle(machineAdminRoutes.create, ({ body }) => editing.addMachine(body));
  api.handle(machineAdminRoutes.change, ({ params, body }) =>
    editing.changeMachine(params.id, body),
  );
  api.handle(machineAdminRoutes.remove, ({ params }) =>
    editing.remove("machine", params.id),
  );

  api.handle(programAdminRoutes.list, async () =>
    wholePage(await editing.programs()),
  );
  api.handle(programAdminRoutes.create, ({ body }) => editing.addProgram(body));
  api.handle(programAdminRoutes.change, ({ params, body }) =>
    editing.changeProgram(params.id, body),
  );
  api.handle(programAdminRoutes.remove, ({ params }) =>
    editing.remove("program", params.id),
  );

  api.http.addContentTypeParser(
    "video/mp4",
    { parseAs: "buffer" },
    (_request, bytes, done) => done(null, bytes),
  );
  api.handle(
    videoAdminRoutes.upload,
    ({ request }) => videos.upload(request.body),
    {
      bodyLimit: MOST_VIDEO_MB * 1024 * 1024,
      errorHandler: (error, request, reply) =>
        answerWithError(
          error.statusCode === 413
            ? new ApiError(catalogueErrors.video_too_large)
            : error,
          request,
          reply,
        ),
    },
  );
}
