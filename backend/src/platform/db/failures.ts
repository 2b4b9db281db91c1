import type { DatabaseError } from "pg";

/** Told by its fields, since the embedded database throws a class of its own. */
export const isSqlError = (error: unknown): error is DatabaseError =>
  error instanceof Error && "severity" in error && "code" in error;

/** Whether a write was refused by the constraint of this name. */
export const violates = (error: unknown, constraint: string): boolean =>
  isSqlError(error) && error.constraint === constraint;

export class DatabaseSilent extends Error {
  override message = "The database does not answer";
}

// SQLSTATE classes: connection, rolled back (deadlock), out of resources, shutting down or cancelled.
const PASSING_SQL_STATE = /^(08|40|53|57)/;
// node-postgres gives no code for its own connection errors.
const LOST_CONNECTION =
  /ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN|Connection terminated|not queryable|timeout exceeded when trying to connect|Query read timeout/;

/** Whether trying again later may succeed. */
export function isPassingFailure(error: unknown): boolean {
  if (error instanceof DatabaseSilent) return true;
  if (isSqlError(error)) return PASSING_SQL_STATE.test(error.code ?? "");
  if (error instanceof AggregateError)
    return error.errors.some(isPassingFailure);
  return error instanceof Error && LOST_CONNECTION.test(error.message);
}
