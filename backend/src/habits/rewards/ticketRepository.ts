import type { Insertable, Selectable, Updateable } from "kysely";
import type { Db, Tables } from "#platform/db/tables";

export type TicketRow = Selectable<Tables["ticket"]>;
export type NewTicket = Insertable<Tables["ticket"]>;

const ticketsOf = (db: Db, memberId: string) =>
  db.selectFrom("ticket").selectAll().where("memberId", "=", memberId);

export const insertTickets = (db: Db, tickets: NewTicket[]) =>
  db.insertInto("ticket").values(tickets).returningAll().execute();

export const updateTicket = (
  db: Db,
  id: string,
  changes: Updateable<Tables["ticket"]>,
) =>
  db
    .updateTable("ticket")
    .set(changes)
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirstOrThrow();

export const findTicket = (db: Db, memberId: string, id: string) =>
  ticketsOf(db, memberId).where("id", "=", id).executeTakeFirst();

export const ticketsSince = (db: Db, memberId: string, date: string) =>
  ticketsOf(db, memberId).where("date", ">=", date).execute();

/** Oldest first. */
export const unusedTickets = (db: Db, memberId: string) =>
  db
    .selectFrom("ticket")
    .select("id")
    .where("memberId", "=", memberId)
    .where("drawnAt", "is", null)
    .orderBy("position")
    .execute();

export function listTickets(
  db: Db,
  memberId: string,
  {
    drawn,
    before,
    limit,
  }: { drawn?: boolean; before?: number; limit?: number } = {},
) {
  let query = ticketsOf(db, memberId).orderBy("position", "desc");
  if (drawn !== undefined)
    query = query.where("drawnAt", drawn ? "is not" : "is", null);
  if (before !== undefined) query = query.where("position", "<", before);
  return (limit ? query.limit(limit) : query).execute();
}

export function listWins(
  db: Db,
  filter: {
    id?: string;
    waiting?: boolean;
    claimCode?: string;
    before?: number;
    limit: number;
  },
) {
  let query = db
    .selectFrom("ticket")
    .innerJoin("member", "member.id", "ticket.memberId")
    .selectAll("ticket")
    .select("member.name as memberName")
    .where("prizeId", "is not", null)
    .orderBy("ticket.position", "desc")
    .limit(filter.limit);
  if (filter.id) query = query.where("ticket.id", "=", filter.id);
  if (filter.waiting) query = query.where("handedOverAt", "is", null);
  if (filter.claimCode)
    query = query.where("claimCode", "=", filter.claimCode.toUpperCase());
  if (filter.before !== undefined)
    query = query.where("ticket.position", "<", filter.before);
  return query.execute();
}

/** False when it is no win, or has been handed over already. */
export async function markHandedOver(
  db: Db,
  id: string,
  now: Date,
): Promise<boolean> {
  const marked = await db
    .updateTable("ticket")
    .set({ handedOverAt: now })
    .where("id", "=", id)
    .where("prizeId", "is not", null)
    .where("handedOverAt", "is", null)
    .returning("id")
    .execute();
  return marked.length > 0;
}
