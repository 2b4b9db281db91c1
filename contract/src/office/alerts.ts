import { z } from "zod";
import { defineErrors } from "../platform/errors";
import { id, idParams, instant, optionalText } from "../platform/fields";
import { pageOf, pageQuery } from "../platform/paging";
import { defineRoute } from "../platform/route";
import { ALERT_KINDS } from "./alertKinds";

const alertSchema = z.object({
  id,
  kind: z.enum(ALERT_KINDS),
  text: z.string(),
  locationId: id.nullable(),
  locationName: z.string().nullable(),
  facilityId: id.nullable(),
  memberId: id.nullable(),
  memberName: z.string().nullable(),
  note: z.string().nullable().describe("What the member wrote"),
  takenBy: z.string().nullable().describe("The name of whoever is on it"),
  createdAt: instant,
});
export type Alert = z.infer<typeof alertSchema>;

const alertChannelsSchema = z.object({
  byEmail: z.boolean(),
  phone: optionalText(40).describe("Where texts go; empty for none"),
});
export type AlertChannels = z.infer<typeof alertChannelsSchema>;

const visitorSchema = z.object({
  id: id.describe("The member's"),
  name: z.string(),
  phone: z.string().nullable(),
  entryAt: instant,
});
export type Visitor = z.infer<typeof visitorSchema>;

export const alertRoutes = {
  list: defineRoute({
    method: "GET",
    path: "/admin/alerts",
    access: "staff",
    summary: "The open alerts: emergencies first, then the newest",
    query: z.object(pageQuery()),
    response: pageOf(alertSchema).extend({ total: z.int() }),
  }),
  take: defineRoute({
    method: "POST",
    path: "/admin/alerts/:id/take",
    access: "staff",
    summary: "Take an alert",
    params: idParams,
    status: 204,
  }),
  close: defineRoute({
    method: "POST",
    path: "/admin/alerts/:id/close",
    access: "staff",
    summary: "Close an alert",
    params: idParams,
    status: 204,
  }),
  channels: defineRoute({
    method: "GET",
    path: "/admin/me/alerts",
    access: "staff",
    summary: "How alerts reach the signed-in member of staff",
    response: alertChannelsSchema,
  }),
  setChannels: defineRoute({
    method: "PUT",
    path: "/admin/me/alerts",
    access: "staff",
    summary: "Switch one's own alerts on or off",
    body: alertChannelsSchema,
    response: alertChannelsSchema,
  }),
  inside: defineRoute({
    method: "GET",
    path: "/admin/locations/:id/inside",
    access: "staff",
    summary: "Who has an open visit at a gym, latest first",
    params: idParams,
    response: pageOf(visitorSchema),
  }),
};

export const alertErrors = defineErrors({
  alert_taken: {
    status: 409,
    en: "Someone else has just taken this alert.",
    ja: "このアラートは他のスタッフが対応を始めています。",
  },
});
