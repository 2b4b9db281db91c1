import { SECOND, SERVER_TIME_HEADER } from "@gym/contract/platform/durations";
import { commonErrors } from "@gym/contract/platform/errors";
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
} from "fastify";
import type { z } from "zod";
import type { Platform } from "../platform";
import { ApiError } from "./apiError";
import { answerWithError } from "./errorHandler";

const MOST_BODY_BYTES = 256 * 1024;

/** A POST with nothing to say may have no body, whatever type its client names. */
function acceptEmptyBodies(http: FastifyInstance): void {
  const parseJson = http.getDefaultJsonParser("error", "error");
  http.removeAllContentTypeParsers();
  http.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, body, done) => {
      if (body) void parseJson(request, body, done);
      else done(null);
    },
  );
  http.addContentTypeParser<Buffer>(
    "*",
    { parseAs: "buffer" },
    (_request, body, done) => {
      done(
        body.length > 0 ? new ApiError(commonErrors.unsupported_type) : null,
      );
    },
  );
}

function useZodSchemas(http: FastifyInstance): void {
  http.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (input) => {
    const result = schema.safeParse(input ?? {});
    if (result.success) return { value: result.data };
    return {
      error:
        httpPart === "params"
          ? new ApiError(commonErrors.not_found)
          : result.error,
    };
  });
  // The compiler and the tests hold answers to their schemas, so they are not parsed again here.
  http.setSerializerCompiler(() => JSON.stringify);
}

export function createHttpServer({
  settings,
  clock,
  log,
}: Platform): FastifyInstance {
  const http = Fastify({
    loggerInstance: log as FastifyBaseLogger,
    childLoggerFactory: (logger) => logger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUST_PROXY ?? false,
    bodyLimit: MOST_BODY_BYTES,
    requestTimeout: 120 * SECOND,
    return503OnClosing: false,
    frameworkErrors: answerWithError,
  });
  acceptEmptyBodies(http);
  useZodSchemas(http);
  http.setErrorHandler(answerWithError);
  http.setNotFoundHandler((request, reply) =>
    answerWithError(new ApiError(commonErrors.not_found), request, reply),
  );
  let isClosing = false;
  http.addHook("preClose", (done) => {
    isClosing = true;
    done();
  });
  http.addHook("onRequest", (_request, reply, done) => {
    reply
      .header(SERVER_TIME_HEADER, clock.now().getTime())
      .header("x-content-type-options", "nosniff");
    done(isClosing ? new ApiError(commonErrors.unavailable) : undefined);
  });
  // The route's pattern stands for the URL, whose query may hold a position or a name.
  http.addHook("onResponse", (request, reply, done) => {
    log.info({
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    });
    done();
  });
  return http;
}

const DRAIN_LIMIT = 20 * SECOND;

/** Answers the requests in flight and closes. A connection that was busy at first would otherwise linger until it timed out. */
export async function drain(http: FastifyInstance): Promise<void> {
  const closingIdle = setInterval(
    () => http.server.closeIdleConnections(),
    SECOND / 20,
  );
  const givingUp = setTimeout(
    () => http.server.closeAllConnections(),
    DRAIN_LIMIT,
  );
  await http.close();
  clearInterval(closingIdle);
  clearTimeout(givingUp);
}
