import { MOST_EDITS_LISTED, type AuditQuery } from "@gym/contract/office/audit";
import { sql, type Insertable } from "kysely";
import type { Db, Tables } from "#platform/db/tables";

export type NewEntry = Insertable<Tables["auditEntry"]> & { writeId: string };

/** The log itself, and bookkeeping that follows from a change without being one. Every other table is audited. */
const UNAUDITED =
  "^(audit_.*|crowd_.*|sandbox_.*|migration|try_counter|sign_in|refresh_token|one_time_code|entry_token|gate_scan|booking_guard|notice|set_aside|alert_message|broadcast|booking_confirmation|card_page|card_to_forget)$";

export async function attachTriggers(db: Db): Promise<void> {
  const { rows } = await sql<{ name: string }>`
    select relname as name from pg_class c
    where relnamespace = current_schema()::regnamespace and relkind = 'r' and relname !~ ${UNAUDITED}
      and pg_has_role(relowner, 'usage')
      and not exists (select from pg_depend where objid = c.oid and deptype = 'e')
      and not exists (select from pg_trigger where tgrelid = c.oid and tgname = 'audit')`.execute(
    db,
  );
  for (const { name } of rows)
    await sql`
      create or replace trigger audit after insert or update or delete on ${sql.id(name)} for each row
      when (current_setting('gym.staff_write', true) <> '') execute function audit_row()`.execute(
      db,
    );
}

export const entryWithKey = (db: Db, requestKey: string) =>
  db
    .selectFrom("auditEntry")
    .select("id")
    .where("requestKey", "=", requestKey)
    .executeTakeFirst();

/** An entry belongs to a gym when its record is that gym, or one of its facilities or gates. */
const gymOf = ({ locationId, recordId }: NewEntry) => sql<string>`coalesce(
  ${locationId}::uuid,
  (select id from location where id = ${recordId}),
  (select location_id from facility where id = ${recordId}),
  (select location_id from gate where id = ${recordId})
)`;

/** Does nothing if the trigger wrote no entry. */
export async function fileUnderGym(db: Db, entry: NewEntry): Promise<void> {
  await db
    .updateTable("auditEntry")
    .set({ locationId: gymOf(entry) })
    .where("writeId", "=", entry.writeId)
    .execute();
}

export async function saveEntry(db: Db, entry: NewEntry): Promise<void> {
  const { recordId, recordName, change } = entry;
  const locationId = gymOf(entry);
  await db
    .insertInto("auditEntry")
    .values({ ...entry, locationId })
    .onConflict((conflict) =>
      conflict
        .column("writeId")
        .doUpdateSet({ recordId, recordName, locationId, change }),
    )
    .execute();
}

export function listEntries(
  db: Db,
  { limit, cursor, staffId, recordId, locationId }: AuditQuery,
) {
  let entries = db.selectFrom("auditEntry").selectAll();
  if (staffId) entries = entries.where("staffId", "=", staffId);
  // A record's history includes requests that were about something else, such as an import.
  for (const [column, id] of [
    ["recordId", recordId],
    ["locationId", locationId],
  ] as const)
    if (id)
      entries = entries.where(
        sql<boolean>`(${sql.ref(column)} = ${id} or write_id = any(array(
          select write_id from audit_edit where record_id = ${id} or member_id = ${id})))`,
      );
  return db
    .selectFrom(
      entries
        .orderBy("id", "desc")
        .offset(cursor)
        .limit(limit + 1)
        .as("entry"),
    )
    .innerJoin("staffUser", "staffUser.id", "entry.staffId")
    .leftJoin("location", "location.id", "entry.locationId")
    .leftJoin("member", "member.id", "entry.recordId")
    .selectAll("entry")
    .select([
      "staffUser.name as staffName",
      "location.name as locationName",
      "member.name as memberName",
      sql<number>`(select count(*) from audit_edit where write_id = entry.write_id)`.as(
        "editCount",
      ),
    ])
    .orderBy("entry.id", "desc")
    .execute();
}

export interface EditRow extends Omit<Tables["auditEdit"], "id"> {
  memberName: string | null;
}

/** The first few of each request, beginning with those of the record that was asked about. */
export async function listEdits(
  db: Db,
  writeIds: string[],
  about = "",
): Promise<EditRow[]> {
  const { rows } = await sql<EditRow>`
    select edit.*, member.name as member_name from unnest(${writeIds}::uuid[]) as request (id)
    cross join lateral (
      select write_id, record_kind, record_id, record_name, member_id, fields from audit_edit where write_id = request.id
      order by ${about} in (record_id, member_id::text) is true desc, audit_edit.id limit ${MOST_EDITS_LISTED}
    ) edit
    left join member on member.id = edit.member_id`.execute(db);
  return rows;
}

/** Who acted stays; what they wrote about the member, and the member's old and new details, go. */
export async function eraseChanges(tx: Db, memberId: string): Promise<void> {
  await tx
    .updateTable("auditEntry")
    .set({ change: "{}", recordName: null })
    .where("recordId", "=", memberId)
    .execute();
  await tx.deleteFrom("auditEdit").where("memberId", "=", memberId).execute();
}
