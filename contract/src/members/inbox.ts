import { z } from "zod";
import { instant } from "../platform/fields";
import { pageOf, pageQuery } from "../platform/paging";
import { defineRoute } from "../platform/route";

const noticeSchema = z.object({
  id: z.int(),
  kind: z.string(),
  title: z.string(),
  body: z.string(),
  link: z
    .string()
    .nullable()
    .describe("The screen that it opens, as a path under /app"),
  createdAt: instant,
  read: z.boolean(),
});
export type Notice = z.infer<typeof noticeSchema>;

export const inboxRoutes = {
  notices: defineRoute({
    method: "GET",
    path: "/notices",
    access: "member",
    summary: "The member's inbox, newest first",
    query: z.object(pageQuery()),
    response: pageOf(noticeSchema),
  }),
  unread: defineRoute({
    method: "GET",
    path: "/notices/unread",
    access: "member",
    summary: "How many notices are unread",
    response: z.object({ count: z.int() }),
  }),
  markRead: defineRoute({
    method: "POST",
    path: "/notices/read",
    access: "member",
    summary: "Mark the notices up to this one as read",
    body: z.object({ upTo: z.int() }),
    status: 204,
  }),
};
