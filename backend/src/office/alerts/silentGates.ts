import { FRESH_FOR } from "@gym/contract/door/crowding/occupancy";
import { sql } from "kysely";
import { raiseAlert } from "#platform/alerts/alerts";
import { rowSweep } from "#platform/jobs/rowSweep";
import type { Sweep } from "#platform/jobs/sweeper";
import type { Platform } from "#platform/platform";

const STANDING = sql`alert.kind = 'gate_silent' and alert.cleared_at is null`;

/** Raises an alert for a gate in use that has not been heard for 10 minutes, and clears it once it is heard or revoked. */
export const silentGateSweeps = (platform: Platform): Sweep[] => [
  rowSweep(platform, {
    name: "gates heard again",
    table: "alert",
    key: "id",
    dueAt: "createdAt",
    where: sql`${STANDING} and exists (
      select from gate where gate.id::text = alert.subject
        and (gate.revoked_at is not null or gate.last_heard_at >= alert.created_at))`,
    batch: 500,
    async work(tx, ids, now) {
      await tx
        .updateTable("alert")
        .set({ clearedAt: now })
        .where("id", "in", ids)
        .execute();
    },
  }),
  rowSweep(platform, {
    name: "silent gates",
    table: "gate",
    key: "id",
    dueAt: "lastHeardAt",
    delay: FRESH_FOR + 1,
    // The demo's gates rest while the sandbox's clock jumps.
    where: sql`revoked_at is null
      and location_id not in (select id from location where simulated)
      and not exists (select from alert where ${STANDING} and alert.subject = gate.id::text)`,
    batch: 100,
    async work(tx, ids, now) {
      const gates = await tx
        .selectFrom("gate")
        .select(["id", "name", "locationId"])
        .where("id", "in", ids)
        .execute();
      for (const { id, name, locationId } of gates)
        await raiseAlert(tx, {
          kind: "gate_silent",
          subject: id,
          locationId,
          at: now,
          text: {
            en: `The gate “${name}” has been silent for 10 minutes. Check its power and network.`,
            ja: `ゲート「${name}」から10分間応答がありません。電源とネットワークを確認してください。`,
          },
        });
    },
  }),
];
