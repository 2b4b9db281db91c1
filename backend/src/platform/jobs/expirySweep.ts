import { HOUR } from "@gym/contract/platform/durations";
import { sql } from "kysely";
import type { Db, Tables } from "../db/tables";
import type { Sweep } from "./sweeper";

type ExpiringTable = {
  [Name in keyof Tables]: Tables[Name] extends { key: string; expiresAt: Date }
    ? Name
    : never;
}[keyof Tables];

const BATCH = 5000;

interface Retention {
  /** A column that identifies a row. */
  key: string;
  /** An indexed instant; a row without one stays. */
  from: string;
  keptFor: number;
}

/** Deletes rows that readers already ignore. It falls due on the hour, so that many go in one statement. */
export function retentionSweep(
  db: Db,
  name: keyof Tables,
  retention: Retention,
): Sweep {
  const table = sql.table(name);
  const [key, from] = [sql.ref(retention.key), sql.ref(retention.from)];
  return {
    name: `expired ${name}`,
    onlyTidies: true,
    async nextDue() {
      const { rows } = await sql<{
        first: Date | null;
      }>`select min(${from}) as first from ${table}`.execute(db);
      const first = rows[0]?.first;
      if (!first) return null;
      const end = Number(first) + retention.keptFor;
      return new Date(Math.ceil(end / HOUR) * HOUR);
    },
    async run(now) {
      const before = new Date(Number(now) - retention.keptFor);
      const result = await sql`
        delete from ${table} where ${key} = any(array(
          select ${key} from ${table} where ${from} <= ${before} limit ${BATCH} for update skip locked
        ))`.execute(db);
      return Number(result.numAffectedRows);
    },
  };
}

export const expirySweep = (db: Db, table: ExpiringTable): Sweep =>
  retentionSweep(db, table, { key: "key", from: "expiresAt", keptFor: 0 });
