import { z } from "zod";
import { HOUR, SECOND } from "../../platform/durations";
import { id, idParams, instant } from "../../platform/fields";
import { pageOf, pageQuery } from "../../platform/paging";
import { defineRoute } from "../../platform/route";
import { DIRECTIONS, scanSchema } from "./scan";

export const CODE_REFRESH_EVERY = 30 * SECOND;
/** A visit that nobody closes ends this long after its entry. */
export const LONGEST_VISIT = 4 * HOUR;

const VISIT_ENDINGS = [
  "gate",
  "elsewhere",
  "member",
  "reentry",
  "staff",
  "timeout",
] as const;
export type VisitEnding = (typeof VISIT_ENDINGS)[number];

export const visitSchema = z.object({
  id,
  locationId: id,
  locationName: z.string(),
  entryAt: instant,
  exitAt: instant.nullable(),
  closedBy: z.enum(VISIT_ENDINGS).nullable(),
  lateExitAt: instant
    .nullable()
    .describe("An exit scan that came after the visit had timed out"),
  utcOffsetMinutes: z.int().describe("The gym's, at the entry"),
});
export type Visit = z.infer<typeof visitSchema>;

const entryCodeSchema = z.object({
  token: z.string().describe("Letters and digits, read in any case"),
  issuedAt: instant,
  expiresAt: instant,
});
export type EntryCode = z.infer<typeof entryCodeSchema>;

const presenceSchema = z.object({
  visit: visitSchema.nullable(),
  lastScan: z
    .object({ at: instant, direction: z.enum(DIRECTIONS) })
    .nullable()
    .describe("The last scan that opened a door"),
  codesFrom: instant
    .nullable()
    .describe("The member's codes that were issued before this are dead"),
});
export type Presence = z.infer<typeof presenceSchema>;

export const entryRoutes = {
  issueCode: defineRoute({
    method: "POST",
    path: "/entry-token",
    access: "member",
    summary: "A code for the door; the member's earlier codes stop working",
    body: z.object({
      showing: scanSchema.shape.token
        .optional()
        .describe(
          "The code on screen. It is spared until the new one is confirmed, in case this answer is lost",
        ),
    }),
    response: entryCodeSchema,
  }),
  confirmCode: defineRoute({
    method: "POST",
    path: "/entry-token/confirm",
    access: "member",
    summary:
      "Say that a new code has arrived, which ends the one spared for it",
    body: scanSchema.pick({ token: true }),
    status: 204,
  }),
  presence: defineRoute({
    method: "GET",
    path: "/visits/current",
    access: "member",
    summary: "The member's open visit and last scan",
    response: presenceSchema,
  }),
  visits: defineRoute({
    method: "GET",
    path: "/visits",
    access: "member",
    summary: "The member's visits, newest first",
    query: z.object(pageQuery()),
    response: pageOf(visitSchema),
  }),
  leave: defineRoute({
    method: "POST",
    path: "/visits/:id/leave",
    access: "member",
    summary: "Close a visit without a scan; a closed one stays as it is",
    params: idParams,
    body: z.object({
      leftAt: instant
        .optional()
        .describe("For a phone that was offline; now by default"),
    }),
    response: visitSchema,
  }),
};
