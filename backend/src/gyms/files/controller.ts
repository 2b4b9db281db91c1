import { commonErrors } from "@gym/contract/platform/errors";
import {
  gymFileRoutes,
  MOST_IMPORT_BYTES,
} from "@gym/contract/office/gymImport";
import { MIMEType } from "node:util";
import type { Gyms } from "../wiring";
import type { Api } from "#platform/http/api";
import { ApiError } from "#platform/http/apiError";
import { languageOf } from "#platform/http/language";

export function gymFileController(api: Api, { gymFiles }: Gyms): void {
  api.http.addContentTypeParser(
    "text/csv",
    { parseAs: "buffer" },
    (_request, body, done) => done(null, body),
  );

  api.handle(
    gymFileRoutes.importGyms,
    ({ query, request }) => {
      if (!Buffer.isBuffer(request.body))
        throw new ApiError(commonErrors.unsupported_type);
      const encoding =
        new MIMEType(request.headers["content-type"] ?? "").params.get(
          "charset",
        ) ?? "utf-8";
      return gymFiles.import(request.body, {
        ...query,
        encoding,
        language: languageOf(request),
      });
    },
    { bodyLimit: MOST_IMPORT_BYTES },
  );

  api.handle(gymFileRoutes.exportGyms, async ({ reply }) =>
    reply
      .type("text/csv; charset=utf-8")
      .header("content-disposition", 'attachment; filename="gyms.csv"')
      .send(await gymFiles.export()),
  );
}
