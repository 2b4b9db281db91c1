import { DAY } from "@gym/contract/platform/durations";
import { LONGEST_VISIT } from "@gym/contract/door/entry/visit";
import { after } from "#platform/time/clock";
import type { VisitRow } from "./visitRepository";

/** An exit scan belongs to an entry for this long. */
export const LONGEST_STAY = DAY;

export type Ending = Pick<VisitRow, "exitAt" | "closedBy" | "lateExitAt">;
type Stay = Ending & Pick<VisitRow, "locationId" | "entryAt">;

export interface ExitScan {
  scannedAt: Date;
  locationId: string;
}

/** A sign that the member had left a gym by then. */
interface Leaving {
  at: Date;
  locationId: string | null;
  by: "scan" | "member" | "staff";
}

function leavingsIn(stay: Stay): Leaving[] {
  const { exitAt, closedBy, lateExitAt, locationId } = stay;
  if (lateExitAt) return [{ at: lateExitAt, locationId, by: "scan" }];
  if (!exitAt || closedBy === "reentry" || closedBy === "timeout") return [];
  if (closedBy === "member" || closedBy === "staff")
    return [{ at: exitAt, locationId, by: closedBy }];
  const where = closedBy === "gate" ? locationId : null;
  return [{ at: exitAt, locationId: where, by: "scan" }];
}

function endingOf(stay: Stay, next: Stay | undefined, leavings: Leaving[]) {
  const { entryAt, locationId } = stay;
  const leaving = leavings.find(
    ({ at, by, locationId: where }) =>
      at >= entryAt &&
      (!next || at < next.entryAt) &&
      (by !== "staff" || where === locationId),
  );
  const exitAt = leaving?.at ?? next?.entryAt;
  if (!exitAt) return stay;

  const scanned = leaving?.locationId === locationId ? "gate" : "elsewhere";
  const closedBy =
    leaving?.by === "scan" ? scanned : (leaving?.by ?? "reentry");
  const timeout = after(entryAt, LONGEST_VISIT);
  if (exitAt < timeout) return { exitAt, closedBy, lateExitAt: null } as const;
  const showsLate =
    closedBy === "gate" && exitAt < after(entryAt, LONGEST_STAY);
  return {
    exitAt: timeout,
    closedBy: "timeout",
    lateExitAt: showsLate ? exitAt : null,
  } as const;
}

/**
 * How each of one member's visits ends, had everything been heard of in the order in which it happened.
 * `stays` are oldest first, and run up to the latest.
 */
export function endingsOf(stays: Stay[], exits: ExitScan[]): Ending[] {
  const leavings = [
    ...exits.map(({ scannedAt: at, locationId }): Leaving => ({
      at,
      locationId,
      by: "scan",
    })),
    ...stays.flatMap(leavingsIn),
  ].sort((a, b) => Number(a.at) - Number(b.at));
  return stays.map((stay, index) => {
    const ending: Ending = endingOf(stay, stays[index + 1], leavings);
    const { exitAt, closedBy, lateExitAt } = ending;
    return { exitAt, closedBy, lateExitAt };
  });
}
