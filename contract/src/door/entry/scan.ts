import { z } from "zod";
import { MINUTE } from "../../platform/durations";
import { id } from "../../platform/fields";
import { phrase, type Language, type Wording } from "../../platform/language";
import { defineRoute } from "../../platform/route";

export const HEARTBEAT_EVERY = MINUTE;
export const LONGEST_SCANNED_TEXT = 4096;

export const DIRECTIONS = ["in", "out"] as const;
export type Direction = (typeof DIRECTIONS)[number];

const REFRESH = {
  en: "Code expired, refresh",
  ja: "コードの有効期限が切れています。更新してください",
};

/** Bystanders read the door's screen, so it never says what is wrong with a code or a membership. */
const SCAN_MESSAGES = {
  entered: { en: "Welcome", ja: "ようこそ" },
  left: { en: "See you next time", ja: "おつかれさまでした" },
  gym_closed: { en: "This gym is closed now", ja: "ただいま営業時間外です" },
  /** Only the door program answers this. */
  lock_failed: {
    en: "The door did not unlock. Please try again",
    ja: "解錠できませんでした。もう一度お試しください",
  },
  code_invalid: REFRESH,
  code_expired: REFRESH,
  code_replaced: REFRESH,
  code_used: REFRESH,
  membership_inactive: REFRESH,
} satisfies Record<string, Wording>;
export type ScanReason = keyof typeof SCAN_MESSAGES;

export const scanSchema = z.object({
  token: z.string().min(1).max(LONGEST_SCANNED_TEXT),
  direction: z.enum(DIRECTIONS),
  scanId: z
    .string()
    .min(1)
    .max(200)
    .optional()
    .describe("Sending the same scan again with it gets the same answer"),
});
export type Scan = z.infer<typeof scanSchema>;

export const verdictSchema = z.object({
  open: z.boolean(),
  message: z.string(),
  reason: z
    .enum(Object.keys(SCAN_MESSAGES) as ScanReason[])
    .describe("For the gate's own log, not for its screen"),
});
export type Verdict = z.infer<typeof verdictSchema>;

export const opensDoor = (reason: ScanReason): boolean =>
  reason === "entered" || reason === "left";

export const verdictFor = (
  reason: ScanReason,
  language: Language,
): Verdict => ({
  open: opensDoor(reason),
  message: phrase(SCAN_MESSAGES[reason], language),
  reason,
});

export const gateIdentitySchema = z.object({
  id,
  name: z.string(),
  locationId: id,
  locationName: z.string(),
});
export type GateIdentity = z.infer<typeof gateIdentitySchema>;

export const gateRoutes = {
  scan: defineRoute({
    method: "POST",
    path: "/gates/scan",
    access: "gate",
    summary: "Ask whether to open for a scanned code",
    body: scanSchema,
    response: verdictSchema,
  }),
  heartbeat: defineRoute({
    method: "POST",
    path: "/gates/heartbeat",
    access: "gate",
    summary: "Say that the gate is alive; send it each minute",
    status: 204,
  }),
  identity: defineRoute({
    method: "GET",
    path: "/gates/me",
    access: "gate",
    summary: "The gate and the gym that a key belongs to",
    response: gateIdentitySchema,
  }),
};
