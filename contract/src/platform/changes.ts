import { z } from "zod";

export const MOST_WATCHED_SUBJECTS = 20;

/** Subjects that are the signed-in member's own. */
export const OWN_SUBJECTS = ["bookings"] as const;
export type OwnSubject = (typeof OWN_SUBJECTS)[number];

/** Something of which the app's stream says only that it has changed, so that the app reads it again. */
export type Subject = OwnSubject | `slots/${string}` | "gyms" | `gym/${string}`;

export const slotsAt = (locationId: string) => `slots/${locationId}` as const;

/** The gym was edited, or it opened or closed. "gyms" says the same of any gym. */
export const gymSubject = (locationId: string): Subject => `gym/${locationId}`;

export const isOwnSubject = (subject: string): subject is OwnSubject =>
  OWN_SUBJECTS.some((own) => own === subject);

export const subjectSchema = z.union([
  z.enum(OWN_SUBJECTS),
  z.templateLiteral(["slots/", z.guid()]),
  z.literal("gyms"),
  z.templateLiteral(["gym/", z.guid()]),
]);
