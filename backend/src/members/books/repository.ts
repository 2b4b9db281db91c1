import type { Payment } from "@gym/contract/members/membership/payments";
import { sqlStatesWith } from "@gym/contract/members/membership/state";
import type { NumberedPageRequest } from "@gym/contract/office/paging";
import { sql } from "kysely";
import type { Db } from "#platform/db/tables";

export interface Span {
  start: Date;
  end: Date;
}

/** The day on which the books count a payment. */
const DATED = sql<Date>`coalesce(paid_at, payment.created_at)`;
const IS_TAKEN = sql`state not in ('pending', 'failed')`;
const IS_CHARGED = sql<boolean>`state in (${sql.raw(sqlStatesWith("autoCharge"))})`;

export function listPayments(
  db: Db,
  { start, end, state }: Partial<Span> & { state?: Payment["state"] },
  { limit, cursor }: NumberedPageRequest,
) {
  let query = db
    .selectFrom("payment")
    .innerJoin("member", "member.id", "payment.memberId")
    .selectAll("payment")
    .select("member.name as memberName")
    .orderBy(DATED, "desc")
    .orderBy("payment.id", "desc");
  if (start) query = query.where(DATED, ">=", start);
  if (end) query = query.where(DATED, "<", end);
  if (state) query = query.where("state", "=", state);
  return query
    .offset(cursor)
    .limit(limit + 1)
    .execute();
}

export interface AmountCount {
  type: "payment" | "refund";
  isDisputed: boolean;
  amount: number;
  taxPercent: number;
  count: number;
}

export async function countByAmount(db: Db, span: Span, currency: string) {
  const { start, end } = span;
  const { rows } = await sql<AmountCount>`
    select 'payment' as type, state = 'disputed' as is_disputed, amount, tax_percent, count(*) from payment
    where ${IS_TAKEN} and ${DATED} >= ${start} and ${DATED} < ${end} and currency = ${currency} group by 2, 3, 4
    union all
    select 'refund', false, amount, tax_percent, count(*) from payment
    where refunded_at >= ${start} and refunded_at < ${end} and currency = ${currency} group by 3, 4`.execute(
    db,
  );
  return rows;
}

export interface Movement {
  type: "payment" | "refund";
  at: Date;
  /** The same instant, to the database's own precision. */
  exactlyAt: string;
  id: string;
  memberId: string;
  state: Payment["state"];
  amount: number;
  creditUsed: number;
  taxPercent: number;
  currency: string;
}

/** Payments and refunds in the order of time, following `last`. */
export async function listMovements(
  db: Db,
  { start, end }: Span,
  limit: number,
  last?: Movement,
): Promise<Movement[]> {
  const ofType = (type: Movement["type"], at: typeof DATED) => {
    // A refund comes after its own payment of the same instant.
    const follows = sql.raw(
      type === "refund" && last?.type === "payment" ? ">=" : ">",
    );
    const rest = last
      ? sql`(${at}, id) ${follows} (${last.exactlyAt}::timestamptz, ${last.id}::uuid)`
      : sql`${at} >= ${start}`;
    return sql`(
      select ${sql.lit(type)} as type, ${at} as at, ${at}::text as exactly_at, id, member_id, state, amount, credit_used, tax_percent, currency
      from payment where ${IS_TAKEN} and ${rest} and ${at} < ${end} order by ${at}, id limit ${limit})`;
  };
  const { rows } = await sql<Movement>`
    ${ofType("payment", DATED)} union all ${ofType("refund", sql`refunded_at`)}
    order by at, id, type limit ${limit}`.execute(db);
  return rows;
}

const chargedBy = (db: Db, time: Date) =>
  db.selectFrom("membership").where(IS_CHARGED).where("chargeAt", "<=", time);

export async function countChargedBy(db: Db, time: Date): Promise<number> {
  const { count } = await chargedBy(db, time)
    .select((row) => row.fn.countAll<number>().as("count"))
    .executeTakeFirstOrThrow();
  return count;
}

export function listChargedBy(
  db: Db,
  time: Date,
  { limit, cursor }: NumberedPageRequest,
) {
  return chargedBy(db, time)
    .innerJoin("member", "member.id", "membership.memberId")
    .selectAll("membership")
    .select("member.name")
    .orderBy("chargeAt")
    .orderBy("memberId")
    .offset(cursor)
    .limit(limit + 1)
    .execute();
}

/** Gives the renewal sweep back the charges that the hold took from it. */
export async function releaseHeldCharges(db: Db): Promise<void> {
  await sql`
    update membership set due_at = charge_at
    where ${IS_CHARGED} and pending_payment_id is null and charge_at < coalesce(due_at, 'infinity')`.execute(
    db,
  );
}
