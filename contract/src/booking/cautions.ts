import { z } from "zod";
import { instant, text } from "../platform/fields";
import { pageOf } from "../platform/paging";
import { defineRoute } from "../platform/route";

/** The kinds that can hurt someone who uses them wrongly. */
export const CAUTIONED_TYPES = [
  "hair_removal",
  "self_esthetic",
  "whitening",
] as const;
export type CautionedType = (typeof CAUTIONED_TYPES)[number];

export const cautionParams = z.object({ type: z.enum(CAUTIONED_TYPES) });

export const cautionSchema = cautionParams.extend({
  texts: z
    .object({ en: text(2000), ja: text(2000) })
    .describe("One caution a line"),
  version: z.int32().min(0).describe("Goes up with each change of wording"),
});
export type Caution = z.infer<typeof cautionSchema>;

export const cautionReadingSchema = cautionSchema
  .pick({ type: true, version: true })
  .extend({ readAt: instant });
export type CautionReading = z.infer<typeof cautionReadingSchema>;

export const cautionRoutes = {
  unread: defineRoute({
    method: "GET",
    path: "/cautions/unread",
    access: "member",
    summary: "The safety notes whose present wording the member has not read",
    response: pageOf(cautionSchema),
  }),
  markRead: defineRoute({
    method: "POST",
    path: "/cautions/:type/read",
    access: "member",
    summary: "Record that the member has read this version of a safety note",
    params: cautionParams,
    body: cautionSchema.pick({ version: true }),
    status: 204,
  }),
};
