import { HOUR } from "@gym/contract/core/durations";
import type { Db, Tables } from "../db/tables";
import type { Sweep } from "./sweeper";

type ExpiringTable = {
  [Name in keyof Tables]: Tables[Name] extends { key: string; expiresAt: Date }
    ? Name
    : never;
}[keyof Tables];

const BATCH = 5000;

/** Deletes rows that readers already ignore. It falls due on the hour, so that many go in one statement. */
export function expirySweep(db: Db, table: ExpiringTable): Sweep {
  return {
    name: `expired ${table}`,
    async nextDue() {
      const first = await db
        .selectFrom(table)
        .select("expiresAt")
        .orderBy("expiresAt")
        .limit(1)
        .executeTakeFirst();
      return first
        ? new Date(Math.ceil(Number(first.expiresAt) / HOUR) * HOUR)
        : null;
    },
    async run(now) {
      const expired = db
        .selectFrom(table)
        .select("key")
        .where("expiresAt", "<=", now)
        .limit(BATCH)
        .forUpdate()
        .skipLocked();
      const result = await db
        .deleteFrom(table)
        .where("key", "in", expired)
        .executeTakeFirstOrThrow();
      return Number(result.numDeletedRows);
    },
  };
}
