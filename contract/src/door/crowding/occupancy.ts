import { z } from "zod";
import { MINUTE } from "../../platform/durations";
import { instant } from "../../platform/fields";

export const CROWD_LEVELS = ["low", "medium", "high"] as const;
export type CrowdLevel = (typeof CROWD_LEVELS)[number];

/** Below this, only staff see the count: a stranger must not learn that someone is alone. */
export const SMALLEST_PUBLIC_COUNT = 4;
export const FRESH_FOR = 10 * MINUTE;

export const occupancySchema = z.object({
  count: z
    .int()
    .nullable()
    .describe("The people inside, estimated. Null when stale or below 4"),
  capacity: z.int(),
  level: z.enum(CROWD_LEVELS).nullable().describe("Null when stale"),
  updatedAt: instant.nullable(),
});
export type Occupancy = z.infer<typeof occupancySchema>;

/** The share of the capacity at which each level begins. */
export const LEVEL_STARTS = { low: 0, medium: 0.4, high: 0.75 };

export function crowdLevel(count: number, capacity: number): CrowdLevel {
  const share = count / capacity;
  if (share < LEVEL_STARTS.medium) return "low";
  return share < LEVEL_STARTS.high ? "medium" : "high";
}

/** What anyone may know of a count. In a gym so small that one or two people would move the level, that is hidden too. */
export function publicCrowd(
  count: number,
  capacity: number,
): { count: number | null; level: CrowdLevel } {
  if (count < SMALLEST_PUBLIC_COUNT) return { count: null, level: "low" };
  return { count, level: crowdLevel(count, capacity) };
}

/** An unknown level is never the quieter one. */
export const isQuieter = (
  level: CrowdLevel | null | undefined,
  than: CrowdLevel,
) => !!level && CROWD_LEVELS.indexOf(level) < CROWD_LEVELS.indexOf(than);

/** Another gym or hour is worth suggesting below this level. In place of a closed gym, any but the highest will do. */
export const levelToBeat = (
  open: boolean,
  level: CrowdLevel | null | undefined,
): CrowdLevel => (open ? (level ?? "low") : "high");

export const isFresh = (heardAt: number, now: number): boolean =>
  now - heardAt <= FRESH_FOR;
