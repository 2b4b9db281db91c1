import type { Insertable, Selectable } from "kysely";
import { prepared } from "../db/prepared";
import type { Db, Tables } from "../db/tables";

export type GateRow = Selectable<Tables["gate"]>;

export function insertGate(
  db: Db,
  gate: Insertable<Tables["gate"]>,
): Promise<GateRow> {
  return db
    .insertInto("gate")
    .values(gate)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Every gate, or those whose column has one of the values; oldest first. */
export function loadGates(
  db: Db,
  filter?: [column: "id" | "locationId" | "keyHash", values: string[]],
): Promise<GateRow[]> {
  const gates = db.selectFrom("gate").selectAll().orderBy("createdAt");
  return (filter ? gates.where(filter[0], "in", filter[1]) : gates).execute();
}

export function revokeGate(db: Db, id: string, now: Date) {
  return db
    .updateTable("gate")
    .set((eb) => ({ revokedAt: eb.fn.coalesce("revokedAt", eb.val(now)) }))
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirst();
}

export const saveSigns = prepared<
  [
    id: string,
    heard: Date | null,
    heartbeat: Date | null,
    counted: Date | null,
  ],
  GateRow
>(
  "save_gate_signs",
  `update gate set
     last_heard_at = greatest(last_heard_at, $2),
     last_heartbeat_at = greatest(last_heartbeat_at, $3),
     last_counted_at = greatest(last_counted_at, $4)
   where id = $1
   returning id, location_id, name, key_hash, created_at, last_heard_at, last_heartbeat_at, last_counted_at, revoked_at`,
);
