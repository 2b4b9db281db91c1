import { z } from "zod";
import { id, idParams, instant } from "../platform/fields";
import { pageOf } from "../platform/paging";
import { defineRoute } from "../platform/route";

const announcementSchema = z.object({
  id,
  title: z.string(),
  body: z.string(),
  createdAt: instant,
});
export type Announcement = z.infer<typeof announcementSchema>;

export const announcementRoutes = {
  atGym: defineRoute({
    method: "GET",
    path: "/locations/:id/announcements",
    access: "public",
    summary: "What staff have posted for this gym or the chain, newest first",
    params: idParams,
    response: pageOf(announcementSchema),
  }),
};
