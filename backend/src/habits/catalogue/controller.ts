import send from "@fastify/send";
import { wholePage } from "@gym/contract/platform/paging";
import { catalogueRoutes } from "@gym/contract/habits/catalogue";
import type { Habits } from "../wiring";
import type { Api } from "#platform/http/api";
import { found } from "#platform/http/apiError";
import { languageOf } from "#platform/http/language";

export function catalogueController(
  api: Api,
  { catalogue, videos }: Habits,
): void {
  api.handle(catalogueRoutes.machines, async ({ query, request }) =>
    wholePage(await catalogue.machines(query.language ?? languageOf(request))),
  );
  api.handle(catalogueRoutes.programs, async ({ query, request }) =>
    wholePage(await catalogue.programs(query.language ?? languageOf(request))),
  );
  api.handle(
    catalogueRoutes.video,
    async ({ params: { file }, request, reply }) => {
      const root = found(await videos.folderOf(file));
      const { statusCode, headers, stream } = await send(request.raw, file, {
        root,
        maxAge: "1d",
      });
      return reply.code(statusCode).headers(headers).send(stream);
    },
  );
}
