import {
  MOST_PHOTO_MEGABYTES,
  photoErrors,
} from "@gym/contract/habits/meals/photos";
import { commonErrors } from "@gym/contract/platform/errors";
import type { Route } from "@gym/contract/platform/route";
import type {
  FastifyInstance,
  FastifyRequest,
  RouteShorthandOptions,
} from "fastify";
import { ApiError } from "../http/apiError";
import { answerWithError } from "../http/errorHandler";

const TYPES = ["image/jpeg", "image/png", "image/webp"];
const imageRoutes = new Set<Route | undefined>();

/** The options of a route whose whole body is a picture. Read it with `imageIn`. */
export function takingImage(
  http: FastifyInstance,
  route: Route,
): RouteShorthandOptions {
  imageRoutes.add(route);
  if (!http.hasContentTypeParser("image/png"))
    http.addContentTypeParser(
      TYPES,
      { parseAs: "buffer" },
      // A parser serves every route, so the others must still refuse these types.
      (request, bytes, done) =>
        imageRoutes.has(request.routeOptions.config.route)
          ? done(null, bytes)
          : done(new ApiError(commonErrors.unsupported_type)),
    );
  return {
    bodyLimit: MOST_PHOTO_MEGABYTES * 1024 * 1024,
    errorHandler: (error, request, reply) =>
      answerWithError(
        error.statusCode === 413
          ? new ApiError(photoErrors.photo_too_large)
          : error,
        request,
        reply,
      ),
  };
}

export function imageIn({ body }: FastifyRequest): Buffer {
  if (!Buffer.isBuffer(body)) throw new ApiError(photoErrors.not_a_photo);
  return body;
}

/** For an answer whose address changes with its content. */
export const KEPT_FOR_GOOD = "public, max-age=31536000, immutable";
