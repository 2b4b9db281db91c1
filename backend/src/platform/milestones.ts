import { readState, saveState } from "./db/serverState";
import type { Db } from "./db/tables";

/** Things that an operator has done, which "Before you open" asks after. */
export type Milestone = "last backup" | "test mail sent" | "prizes reviewed";

export const noteMilestone = (db: Db, name: Milestone, at: Date) =>
  saveState(db, name, at.toISOString());

export async function milestoneAt(
  db: Db,
  name: Milestone,
): Promise<Date | null> {
  const value = await readState(db, name);
  return value ? new Date(value) : null;
}
