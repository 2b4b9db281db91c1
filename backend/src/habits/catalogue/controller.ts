import send from "@fastify/send";
import { wholePage } from "@gym/contract/core/paging";
import { catalogueRoutes } from "@gym/contract/training/catalogue";
import type { Services } from "../app/services";
import type { Api } from "../http/api";
import { found } from "../http/apiError";
import { languageOf } from "../http/language";

export function catalogueController(
  api: Api,
  { catalogue, videos }: Services,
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
