import type { Db } from "./tables";

const commitActions = new WeakMap<Db, (() => void)[]>();

/**
 * Runs `work` in a transaction, or in the one that `db` already is.
 * Use only `tx` inside: the embedded database has a single connection, and a second query would wait for ever.
 */
export async function transact<Result>(
  db: Db,
  work: (tx: Db) => Promise<Result>,
): Promise<Result> {
  if (db.isTransaction) return work(db);
  const actions: (() => void)[] = [];
  const result = await db.transaction().execute((tx) => {
    commitActions.set(tx, actions);
    return work(tx);
  });
  for (const action of actions) action();
  return result;
}

/** Holds `action` until the transaction commits; outside one, it runs at once. */
export function afterCommit(db: Db, action: () => void): void {
  const actions = commitActions.get(db);
  if (actions) actions.push(action);
  else action();
}
