// What the program at a door needs beyond the gate protocol: to work without its link, and to be opened from afar.
import { z } from "zod";
import { locationFieldsSchema } from "../gyms/location";
import { SECOND } from "../platform/durations";
import { defineErrors } from "../platform/errors";
import { id, instant } from "../platform/fields";
import { defineRoute } from "../platform/route";
import { gateIdentitySchema, scanSchema } from "./entry/scan";

/** An open stream says something at least this often. */
export const STREAM_SPEAKS_EVERY = 20 * SECOND;
/** A lock that has not answered by then has failed. */
export const LOCK_ANSWERS_WITHIN = 10 * SECOND;

const doorRulesSchema = z.object({
  gate: gateIdentitySchema,
  schedule: locationFieldsSchema.pick({
    timeZone: true,
    openHours: true,
    closedDates: true,
  }),
  codeKeys: z
    .array(z.string())
    .describe("The Ed25519 public keys that sign entry codes, in base64url"),
  chainName: z.string(),
  helpPhone: z.string().nullable(),
});
export type DoorRules = z.infer<typeof doorRulesSchema>;

const lateScanSchema = scanSchema
  .pick({ token: true, direction: true })
  .extend({ at: instant.describe("When it was scanned") });
export type LateScan = z.infer<typeof lateScanSchema>;

const lockReportSchema = z.object({
  worked: z.boolean(),
  unlockIds: z.array(id).max(100).default([]),
});
export type LockReport = z.infer<typeof lockReportSchema>;

export interface DoorEvent {
  type: "alive" | "rules_changed" | "unlock_asked";
}

export const doorProgramErrors = defineErrors({
  code_not_ours: {
    status: 422,
    en: "This server did not sign that code.",
    ja: "このサーバーが署名したコードではありません。",
  },
});

export const doorProgramRoutes = {
  rules: defineRoute({
    method: "GET",
    path: "/gates/rules",
    access: "gate",
    summary: "What a door needs to judge codes without its link",
    response: doorRulesSchema,
  }),
  lateScan: defineRoute({
    method: "POST",
    path: "/gates/late-scans",
    access: "gate",
    summary:
      "Record a scan that the door let through by itself; safe to repeat",
    body: lateScanSchema,
    status: 204,
  }),
  stream: defineRoute({
    method: "GET",
    path: "/gates/stream",
    access: "gate",
    summary:
      "Server-sent events whose `type` is alive, rules_changed or unlock_asked",
  }),
  takeUnlocks: defineRoute({
    method: "POST",
    path: "/gates/unlocks/take",
    access: "gate",
    summary: "Take the unlocks that staff are still waiting for, each once",
    response: z.object({ unlockIds: z.array(id) }),
  }),
  reportLock: defineRoute({
    method: "PUT",
    path: "/gates/lock",
    access: "gate",
    summary: "Say whether the lock worked when it was last tried",
    body: lockReportSchema,
    status: 204,
  }),
};
