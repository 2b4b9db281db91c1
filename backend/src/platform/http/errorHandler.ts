import { commonErrors, type ErrorBody } from "@gym/contract/platform/errors";
import { fieldMessages } from "@gym/contract/platform/fieldMessages";
import { phrase, type Language } from "@gym/contract/platform/language";
import type { FastifyReply, FastifyRequest } from "fastify";
import { z } from "zod";
import { DatabaseSilent, isPassingFailure } from "../db/failures";
import { ApiError } from "./apiError";
import { languageOf } from "./language";

const MOST_FIELD_MESSAGES = 50;

function asApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const status = (error as { statusCode?: number }).statusCode ?? 500;
  if (status === 404 || status === 403)
    return new ApiError(commonErrors.not_found);
  if (status === 413) return new ApiError(commonErrors.too_large);
  if (status === 415) return new ApiError(commonErrors.unsupported_type);
  if (status < 500) return new ApiError(commonErrors.unreadable_request);
  return new ApiError(
    status === 503 || isPassingFailure(error)
      ? commonErrors.unavailable
      : commonErrors.server_fault,
  );
}

function bodyOf({ kind, details }: ApiError, language: Language): ErrorBody {
  const message = phrase(
    kind,
    language,
    typeof details.values === "function"
      ? details.values(language)
      : details.values,
  );
  return {
    ...details.facts,
    code: kind.code,
    message,
    ...(details.field && { fields: { [details.field]: message } }),
  };
}

/** Gives every failure the one shape, `{ code, message, fields? }`. */
export function answerWithError(
  error: unknown,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const language = languageOf(request);
  if (error instanceof z.ZodError) {
    const fields = fieldMessages(
      error.issues.slice(0, MOST_FIELD_MESSAGES),
      language,
    );
    void reply.code(422).send({
      ...bodyOf(new ApiError(commonErrors.invalid_input), language),
      fields,
    });
    return;
  }
  const refusal = asApiError(error);
  const { status } = refusal.kind;
  const route = request.routeOptions.url;
  if (status >= 500 && refusal !== error && !(error instanceof DatabaseSilent))
    request.log.error(
      // In an outage every request fails alike, and a stack for each would flood the log.
      status === 503 ? { reason: String(error), route } : { err: error, route },
      "A request failed",
    );
  if (status === 503) reply.header("retry-after", 2);
  void reply
    .code(status)
    .type("application/json")
    .send(bodyOf(refusal, language));
}
