import { REPORT_KINDS } from "../door/reports";

export const ALERT_KINDS = [
  ...REPORT_KINDS,
  "gate_silent",
  "lock_failed",
  "code_used_twice",
  "dispute",
  "payments_stuck",
  "billing_held",
  "codes_abused",
  "work_failing",
] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];
