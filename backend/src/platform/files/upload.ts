import { commonErrors } from "@gym/contract/platform/errors";
import type { Language } from "@gym/contract/platform/language";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { MIMEType } from "node:util";
import { ApiError } from "../http/apiError";
import { languageOf } from "../http/language";

export interface Upload {
  bytes: Buffer;
  encoding: string;
  /** The language in which to explain problems. */
  language: Language;
}

export function acceptCsv(http: FastifyInstance): void {
  if (http.hasContentTypeParser("text/csv")) return;
  http.addContentTypeParser(
    "text/csv",
    { parseAs: "buffer" },
    (_request, body, done) => done(null, body),
  );
}

export function uploadOf(request: FastifyRequest): Upload {
  if (!Buffer.isBuffer(request.body))
    throw new ApiError(commonErrors.unsupported_type);
  const type = new MIMEType(request.headers["content-type"] ?? "");
  return {
    bytes: request.body,
    encoding: type.params.get("charset") ?? "utf-8",
    language: languageOf(request),
  };
}
