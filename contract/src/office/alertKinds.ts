/** What a member can report. Each report is an alert of the same kind. */
export const REPORT_KINDS = [
  "emergency",
  "door",
  "broken",
  "occupied",
  "cleaning",
  "other",
] as const;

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
