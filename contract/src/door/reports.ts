import { z } from "zod";
import { id, instant, optionalText } from "../platform/fields";
import { defineRoute } from "../platform/route";

/** What a member can report. Each report is an alert of the same kind. */
export const REPORT_KINDS = [
  "emergency",
  "door",
  "broken",
  "occupied",
  "cleaning",
  "other",
] as const;
export type ReportKind = (typeof REPORT_KINDS)[number];

export const LONGEST_REPORT_NOTE = 1000;

const newReportSchema = z.object({
  locationId: id,
  kind: z.enum(REPORT_KINDS),
  facilityId: id.optional(),
  note: optionalText(LONGEST_REPORT_NOTE).optional(),
});
export type NewReport = z.infer<typeof newReportSchema>;

const reportSchema = newReportSchema.extend({
  id,
  facilityId: id.nullable(),
  note: z.string().nullable(),
  createdAt: instant,
});
export type Report = z.infer<typeof reportSchema>;

export const reportRoutes = {
  create: defineRoute({
    method: "POST",
    path: "/reports",
    access: "member",
    summary:
      "Tell staff of trouble at a gym; a repeat within 10 minutes is the same report",
    body: newReportSchema,
    response: reportSchema,
    status: 201,
  }),
};
