import { HOUR } from "@gym/contract/platform/durations";
import { sql } from "kysely";
import type { Tables } from "../db/tables";
import type { Platform } from "../platform";
import { rowSweep, type Column, type DueRows } from "./rowSweep";
import type { Sweep } from "./sweeper";

type ExpiringTable = {
  [Name in keyof Tables]: Tables[Name] extends { key: string; expiresAt: Date }
    ? Name
    : never;
}[keyof Tables];

/** Deletes rows that readers already ignore. It falls due on the hour, so that many go in one statement. */
export function retentionSweep<Table extends keyof Tables>(
  platform: Platform,
  rows: DueRows<Table, Column<Table>>,
): Sweep {
  const sweep = rowSweep(platform, {
    ...rows,
    name: `expired ${rows.table}`,
    batch: 5000,
    async work(tx, keys) {
      await sql`delete from ${sql.table(rows.table)} where ${sql.ref(rows.key)} = any(${keys})`.execute(
        tx,
      );
    },
  });
  const exactly = sweep.nextDue.bind(sweep);
  return Object.assign(sweep, {
    onlyTidies: true,
    async nextDue() {
      const due = await exactly();
      return due && new Date(Math.ceil(Number(due) / HOUR) * HOUR);
    },
  });
}

export const expirySweep = (platform: Platform, table: ExpiringTable): Sweep =>
  retentionSweep(platform, { table, key: "key", dueAt: "expiresAt" });
