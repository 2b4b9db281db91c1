import { sql } from "kysely";
import type { Db } from "#platform/db/tables";

/** Those of the addresses and numbers that an account already has. */
export async function contactsInUse(
  db: Db,
  people: { email: string | null; phone: string | null }[],
): Promise<Set<string | null>> {
  const emails = people.flatMap(({ email }) => email ?? []);
  const phones = people.flatMap(({ phone }) => phone ?? []);
  const { rows } = await sql<{ contact: string }>`
    select email as contact from member where email = any(${emails})
    union all select phone from member where phone = any(${phones})`.execute(
    db,
  );
  return new Set(rows.map(({ contact }) => contact));
}

export async function postponeNotices(
  tx: Db,
  memberIds: string[],
  until: Date,
): Promise<void> {
  await tx
    .updateTable("notice")
    .set({ deliverAt: until })
    .where(sql<boolean>`member_id = any(${memberIds})`)
    .where("deliverAt", "<", until)
    .execute();
}
