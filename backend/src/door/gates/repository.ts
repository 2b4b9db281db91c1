import type { Insertable, Selectable } from "kysely";
import { batched } from "#platform/db/batched";
import type { Db, Tables } from "#platform/db/tables";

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

export interface Signs {
  gateId: string;
  heard: Date;
  heartbeat: Date | null;
  counted: Date | null;
}

/** One gate may be in a batch twice, and an update takes only one row for it, so its signs are merged first. */
export const saveSigns = batched<Signs, GateRow>(
  "save_gate_signs",
  {
    gateId: "uuid",
    heard: "timestamptz",
    heartbeat: "timestamptz",
    counted: "timestamptz",
  },
  `, saved as (
     update gate set
       last_heard_at = greatest(last_heard_at, heard),
       last_heartbeat_at = greatest(last_heartbeat_at, heartbeat),
       last_counted_at = greatest(last_counted_at, counted)
     from (
       select "gateId", max(heard) as heard, max(heartbeat) as heartbeat, max(counted) as counted from given group by 1
     ) merged where id = "gateId"
     returning id, location_id, name, key_hash, created_at, last_heard_at, last_heartbeat_at, last_counted_at, revoked_at
   )
   select n, saved.* from given join saved on id = "gateId"`,
);
