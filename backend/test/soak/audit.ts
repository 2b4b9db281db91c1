import { bookRoutes } from "@gym/contract/office/billing";
import { HOUR, MINUTE } from "@gym/contract/platform/durations";
import { parse } from "csv-parse/sync";
import { codeIdOf } from "#door/entry/codeKeys";
import { granted } from "./caller";
import type { Chain } from "./chain";
import { signInAdmin } from "./lives";
import type { Witness } from "./member";

const ALL_DAYS = { from: "2000-01-01", to: "2099-12-31" };

const UNFINISHED = {
  payments: "payment where state = 'pending' or check_at is not null",
  // With a margin, so that no renewal starts while the books are read.
  renewals: "membership where due_at < $1",
  notices: "notice where deliver_at is not null",
  confirmations: "booking_confirmation",
  visits: "visit where exit_at is null",
  cards: "card_to_forget",
  "rows set aside": "set_aside",
};

/** Moves time on an hour, and names the work that the chain still has to do. */
export async function unfinishedWork({ sql, time, gyms }: Chain) {
  const names: string[] = [];
  for (const { door } of gyms)
    if ((await door.health()).unsentScans > 0) names.push("scans");
  const horizon = new Date(Date.now() + 30 * MINUTE);
  const tests = Object.entries(UNFINISHED).map(
    ([name, rows]) =>
      `select '${name}' as name where exists (select from ${rows})`,
  );
  for (const { name } of await sql(tests.join(" union all "), [horizon]))
    names.push(name);
  if (names.length > 0) time.skipTo(Date.now() + HOUR);
  return names;
}

/** The items of `wanted` that `found` lacks. One that is wanted twice must be found twice. */
function lacking(wanted: string[], found: string[]) {
  const left = [...found];
  return wanted.filter((item) => {
    const at = left.indexOf(item);
    return at < 0 || !left.splice(at, 1);
  });
}

const sumOf = (charges: { amount: number }[]) =>
  charges.reduce((sum, { amount }) => sum + amount, 0);

/** The processor's own list against the accountant's file and totals. */
async function auditMoney(chain: Chain, witness: Witness) {
  const admin = signInAdmin(chain);
  const read = (route) => granted(admin(route, { query: ALL_DAYS }));
  const taken = chain.gateway.processor.charges
    .all()
    .filter(({ isPaid }) => isPaid);
  const refunded = taken.filter(({ isRefunded }) => isRefunded);
  const disputed = taken.filter(({ key }) => witness.disputes.has(key));
  const moved = [
    ...taken.map((one) => `${one.amount} ${one.key} ${one.customer}`),
    ...refunded.map((one) => `${-one.amount} ${one.key} ${one.customer}`),
  ];
  const booked = parse(await read(bookRoutes.export), {
    columns: true,
    bom: true,
  })
    .filter(({ amount }) => Number(amount) !== 0)
    .map((row) => `${row.amount} ${row.payment_id} ${row.member_id}`);
  const totals = await read(bookRoutes.totals);
  const paidTwice = await chain.sql(`
    select a.id from payment a join payment b using (member_id)
    where a.attempt > b.attempt and a.kind = 'renewal' and a.state = 'paid' and b.state = 'paid'
      and a.period_start < b.period_end and b.period_start < a.period_end`);
  return [
    ...lacking(moved, booked).map((line) => `Not in the books: ${line}`),
    ...lacking(booked, moved).map((line) => `Only in the books: ${line}`),
    ...Object.entries({ taken, refunded, disputed })
      .filter(([name, charges]) => totals[name].amount !== sumOf(charges))
      .map(([name]) => `The total ${name} is wrong`),
    ...paidTwice.map(({ id }) => `Renews days that were paid for: ${id}`),
  ];
}

async function auditBooths({ sql }: Chain, witness: Witness) {
  const shared = await sql(`
    select a.id from booking a join booking b using (facility_id)
    where a.id < b.id and a.state <> 'cancelled' and b.state <> 'cancelled'
      and a.start_at < b.end_at and b.start_at < a.end_at`);
  const stored = await sql(
    "select id, start_at from booking where cancelled_for is distinct from 'member'",
  );
  const lost = lacking(
    [...witness.bookings]
      .filter(([, { memberId }]) => !witness.deleted.has(memberId))
      .map(([id, { startAt }]) => `${id} ${startAt}`),
    stored.map((row) => `${row.id} ${row.start_at.toISOString()}`),
  );
  return [
    ...shared.map(({ id }) => `Shares its booth: ${id}`),
    ...lost.map((line) => `Confirmed and lost: ${line}`),
  ];
}

async function auditDoors({ sql }: Chain, witness: Witness) {
  const visits = await sql("select * from visit");
  return witness.openings.flatMap(({ memberId, gateId, token, scannedOut }) => {
    const codeId = codeIdOf(token);
    const own = visits.filter(
      (visit) =>
        visit.code_id === codeId &&
        visit.gate_id === gateId &&
        visit.member_id === memberId,
    );
    if (own.length !== 1) return `Has ${own.length} visits: ${codeId}`;
    // Deleting an account deletes its exit scans, which a late entry would need.
    const needsExit = scannedOut && !witness.deleted.has(memberId);
    return needsExit && own[0].closed_by !== "gate"
      ? `Scanned out, but closed by ${own[0].closed_by}: ${codeId}`
      : [];
  });
}

async function auditNotices({ sql, mail }: Chain) {
  const notices = await sql(`
    select email, texts->language->>'title' as subject
    from notice join member on member.id = member_id where deliver_at is null`);
  return lacking(
    notices.map(({ email, subject }) => `${email} ${subject}`),
    mail.received.map(({ recipients, subject }) => `${recipients} ${subject}`),
  ).map((line) => `Never sent: ${line}`);
}

/** Each gives a line for everything that is wrong. */
export const AUDITS = {
  money: auditMoney,
  booths: auditBooths,
  doors: auditDoors,
  notices: auditNotices,
};
