import { z } from "zod";
import { defineErrors } from "../platform/errors";
import { id, idParams, text } from "../platform/fields";
import { pageOf } from "../platform/paging";
import { defineRoute } from "../platform/route";
import { GOALS, MUSCLES, PLACES } from "../habits/catalogue";
import { workoutEntrySchema } from "../habits/workout";
import { seenVersion } from "./locations";

export const MOST_VIDEO_MB = 50;
export const MOST_CATALOGUE_ROWS = 200;

export const inBothLanguages = (maxLength: number) =>
  z.object({ en: text(maxLength), ja: text(maxLength) });

const machineFieldsSchema = z.object({
  name: inBothLanguages(80),
  place: z.enum(PLACES),
  muscles: z.array(z.enum(MUSCLES)).min(1).max(MUSCLES.length),
  /** From `POST /admin/videos`, or that of another machine. */
  videoUrl: z.string().regex(/^\/videos\/[a-z0-9-]{1,60}\.mp4$/),
  /** One tip a line. */
  tips: inBothLanguages(1000),
});
export type MachineFields = z.infer<typeof machineFieldsSchema>;

const programItemSchema = workoutEntrySchema.extend({
  exercise: inBothLanguages(80),
  /** Whose video the item shows. */
  machineId: id.nullable().default(null),
  weightKg: workoutEntrySchema.shape.weightKg.default(0),
});
export type ProgramItem = z.infer<typeof programItemSchema>;

const programFieldsSchema = z.object({
  goal: z.enum(GOALS),
  title: inBothLanguages(60),
  summary: inBothLanguages(200),
  items: z.array(programItemSchema).min(1).max(20),
});
export type ProgramFields = z.infer<typeof programFieldsSchema>;

export function editingRoutes<Shape extends z.ZodRawShape>(
  noun: string,
  fields: z.ZodObject<Shape>,
) {
  const path = `/admin/${noun}s`;
  const record = fields.extend({ id, version: z.int32() });
  return {
    list: defineRoute({
      method: "GET",
      path,
      access: "staff",
      summary: `Every ${noun}, in both languages and one page`,
      response: pageOf(record),
    }),
    create: defineRoute({
      method: "POST",
      path,
      access: "staff",
      summary: `Add a ${noun}`,
      body: fields,
      response: record,
      status: 201,
    }),
    change: defineRoute({
      method: "PATCH",
      path: `${path}/:id`,
      access: "staff",
      summary: `Change a ${noun}`,
      params: idParams,
      body: fields.partial().extend(seenVersion),
      response: record,
    }),
    remove: defineRoute({
      method: "DELETE",
      path: `${path}/:id`,
      access: "staff",
      summary: `Remove a ${noun}; members' logs of it stay`,
      params: idParams,
      status: 204,
    }),
  };
}

export const machineAdminRoutes = editingRoutes("machine", machineFieldsSchema);
export const programAdminRoutes = editingRoutes("program", programFieldsSchema);

export const videoAdminRoutes = {
  upload: defineRoute({
    method: "POST",
    path: "/admin/videos",
    access: "staff",
    summary: `Upload a video: the file's bytes as video/mp4, at most ${MOST_VIDEO_MB} MB`,
    response: z.object({ videoUrl: z.string() }),
    status: 201,
  }),
};

export const catalogueErrors = defineErrors({
  machine_in_use: {
    status: 409,
    en: "A program uses this machine. Take it out of the program first.",
    ja: "このマシンはプログラムで使われています。先にプログラムから外してください。",
  },
  catalogue_full: {
    status: 422,
    en: `There can be at most ${MOST_CATALOGUE_ROWS}. Remove one first.`,
    ja: `登録できるのは${MOST_CATALOGUE_ROWS}件までです。先にどれかを削除してください。`,
  },
  not_a_video: {
    status: 422,
    en: "This is not a complete MP4 video.",
    ja: "MP4形式の動画ではないか、ファイルが壊れています。",
  },
  video_too_large: {
    status: 413,
    en: `A video may be at most ${MOST_VIDEO_MB} MB.`,
    ja: `動画は${MOST_VIDEO_MB}MBまでです。`,
  },
});
