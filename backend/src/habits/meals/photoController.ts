import multipart from "@fastify/multipart";
import {
  MOST_PHOTO_MEGABYTES,
  photoErrors,
  photoRoutes,
} from "@gym/contract/habits/meals/photos";
import type { FastifyRequest } from "fastify";
import type { Habits } from "../wiring";
import type { Api } from "#platform/http/api";
import { ApiError } from "#platform/http/apiError";
import { languageOf } from "#platform/http/language";

const LIMITS = {
  fileSize: MOST_PHOTO_MEGABYTES * 1024 * 1024,
  files: 1,
  fields: 10,
  fieldSize: 1024,
};

async function receivePhoto(request: FastifyRequest): Promise<Buffer> {
  try {
    const file = await request.file({ limits: LIMITS });
    if (file) return await file.toBuffer();
  } catch (error) {
    if ((error as { statusCode?: number }).statusCode === 413)
      throw new ApiError(photoErrors.photo_too_large);
  }
  // No file, or a form that is broken or cut short.
  throw new ApiError(photoErrors.not_a_photo);
}

export function photoController(
  api: Api,
  { photos, recognition }: Habits,
): void {
  void api.http.register(multipart);

  api.handle(photoRoutes.upload, async ({ memberId, request }) => ({
    photoRef: await photos.add(memberId, () => receivePhoto(request)),
  }));
  api.handle(photoRoutes.download, async ({ memberId, params, reply }) => {
    const jpeg = await photos.read(memberId, params.photoRef);
    return reply.type("image/jpeg").send(jpeg);
  });
  api.handle(photoRoutes.downloadAll, async ({ memberId, reply }) =>
    reply.type("application/zip").send(await photos.archive(memberId)),
  );
  api.handle(photoRoutes.checkArchive, async ({ memberId }) => {
    await photos.exportable(memberId);
  });
  api.handle(photoRoutes.recognize, ({ memberId, body, request }) =>
    recognition.recognise(memberId, body.photoRef, languageOf(request)),
  );
}
