import { isSqlError } from "#platform/db/failures";
import type { Db } from "#platform/db/tables";
import { transact } from "#platform/db/transaction";

const MOST_TRIES = 5;
// A deadlock, or a move that lost its slot to a unique or exclusion constraint.
const LOST_RACE = ["40P01", "23505", "23P01"];

/** A transaction that starts again when it loses a race, and so decides on what the winner left. */
export async function transactRetrying<Result>(
  db: Db,
  work: (tx: Db) => Promise<Result>,
): Promise<Result> {
  for (let tries = 1; ; tries++) {
    try {
      return await transact(db, work);
    } catch (error) {
      const lost = isSqlError(error) && LOST_RACE.includes(error.code ?? "");
      if (!lost || tries === MOST_TRIES) throw error;
    }
  }
}
