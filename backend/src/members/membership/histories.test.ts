import { DAY, MINUTE, SECOND } from "@gym/contract/platform/durations";
import { TEST_CARDS } from "@gym/contract/members/membership/card";
import fc from "fast-check";
import pMap from "p-map";
import { expect, test } from "vitest";
import { postgresUrl } from "#test/database";
import { useTestServer } from "#test/server";
import { ApiError } from "#platform/http/apiError";
import { Sweeper } from "#platform/jobs/sweeper";

// Every history is one member of the same real server, and time passes for all of them between rounds.
const HISTORIES = postgresUrl ? 2000 : 150;
const DAYS_AFTER_ROUND = [29, 4, 26, 11, 27];
const SEED = 20_300_131;
const PRICE = 3278;
const TOKYO = 9 * 60 * MINUTE;

const action = fc.constantFrom(
  ...["pay", "pay", "pay", "payIntoSilence", "cancel", "cancel", "undo"],
  ...["decline", "decline", "succeed", "timeout"],
);
const rounds = fc.tuple(
  ...DAYS_AFTER_ROUND.map(() => fc.array(action, { maxLength: 3 })),
);

function monthsAfter(time, months) {
  const date = new Date(time + TOKYO);
  const day = date.getUTCDate();
  date.setUTCMonth(date.getUTCMonth() + months);
  if (date.getUTCDate() !== day) date.setUTCDate(0);
  return date.getTime() - TOKYO;
}

/** The rules, written as plainly as they can be. */
class Model {
  state = "pending_payment";
  periodEnd = null;
  periodsPaid = 0;
  refunds = 0;
  declines = false;
  doubt = null;

  get hasAccess() {
    return this.state === "active" || this.state === "cancel_scheduled";
  }
  startAt(time) {
    Object.assign(this, { state: "active", anchor: time, months: 0 });
    this.addPeriod();
  }
  addPeriod() {
    this.periodEnd = monthsAfter(this.anchor, ++this.months);
    this.periodsPaid++;
  }
  clearDoubt(time) {
    if (this.doubt === "taken") this.startAt(time);
    if (this.doubt === "unwanted") this.refunds++;
    this.doubt = null;
  }
  pay(now) {
    this.clearDoubt(now);
    if (!this.hasAccess && !this.declines) this.startAt(now);
  }
  payIntoSilence() {
    if (!this.hasAccess) this.doubt ??= this.declines ? "declined" : "taken";
  }
  cancel() {
    if (this.state === "pending_payment") return;
    this.state = this.hasAccess ? "cancel_scheduled" : "ended";
    if (this.doubt === "taken") this.doubt = "unwanted";
  }
  undo() {
    if (this.state === "cancel_scheduled") this.state = "active";
  }
  decline = () => (this.declines = true);
  succeed = () => (this.declines = false);
  timeout = () => (this.declines = false);

  passTime(from, until) {
    this.clearDoubt(from + 30 * SECOND);
    if (this.state === "suspended" && !this.declines) {
      const retry = [1, 3, 5, 7, 10, 14]
        .map((days) => this.periodEnd + days * DAY)
        .find((time) => time > from && time <= until);
      if (retry) this.startAt(retry);
    }
    while (this.hasAccess && this.periodEnd <= until) {
      if (this.state === "cancel_scheduled") this.state = "ended";
      else if (this.declines) this.state = "suspended";
      else this.addPeriod();
    }
    if (this.state === "suspended" && this.periodEnd + 30 * DAY <= until)
      this.state = "ended";
  }
}

const { server, db } = await useTestServer();
const { gateway, clock, services, platform } = server;
const { checkout, memberships } = services;

// A clock that stands still between moves lets the model know every instant.
let now = Date.parse(`${new Date().getUTCFullYear() + 2}-01-31T08:00+09:00`);
clock.now = () => new Date(now);
const sweeper = new Sweeper(services.charges.sweeps, clock, platform.log);

// For a silenced member the gateway takes the money and then answers nothing.
const silenced = new Set();
const customers = new Map();
for (const call of ["charge", "lookUp", "cancel"]) {
  const honest = gateway[call].bind(gateway);
  gateway[call] = async (request) => {
    if (call === "charge") customers.set(request.key, request.customer);
    const outcome = await honest(request);
    if (silenced.has(customers.get(request.key ?? request)))
      throw new Error("Silence");
    return outcome;
  };
}

function perform(name, id, state) {
  if (name === "cancel") return memberships.cancel(id);
  if (name === "undo") return memberships.resume(id);
  if (!name.startsWith("pay")) return gateway.setOutcome(id, name);
  if (name === "pay") silenced.delete(id);
  else silenced.add(id);
  const card = { number: TEST_CARDS.good, expMonth: 1, expYear: 2199 };
  const request = { cardToken: gateway.tokenFor(card) };
  return checkout[state === "suspended" ? "recover" : "join"](id, request);
}

async function play({ id, model }, actions) {
  for (const name of actions) {
    await perform(name, id, model.state).catch((error) => {
      if (!(error instanceof ApiError)) throw error;
    });
    model[name](now);
  }
}

async function expectToMatchModels(members) {
  const byMember = async (table, key) => {
    const groups = new Map(members.map(({ id }) => [id, []]));
    for (const row of await db.selectFrom(table).selectAll().execute())
      groups.get(row[key])?.push(row);
    return groups;
  };
  const standings = await byMember("membership", "memberId");
  const charges = await byMember("sandboxCharge", "customer");
  const ledgers = await byMember("payment", "memberId");

  for (const { id, model, history } of members) {
    const [{ state, currentPeriodEnd }] = standings.get(id);
    const taken = charges.get(id).filter((one) => one.status === "succeeded");
    const kept = taken.filter((one) => !one.refundedAt);
    const periods = ledgers
      .get(id)
      .filter((one) => one.state === "paid")
      .sort((a, b) => a.attempt - b.attempt);
    expect(
      {
        state,
        periodEnd: currentPeriodEnd?.getTime() ?? null,
        moneyKept: kept.reduce((sum, { amount }) => sum + amount, 0),
        refunds: taken.length - kept.length,
        ledger: periods.map((one) => one.id).sort(),
        overlaps: periods.some(
          (one, index) => one.periodStart < periods[index - 1]?.periodEnd,
        ),
      },
      JSON.stringify(history),
    ).toEqual({
      state: model.state,
      periodEnd: model.periodEnd,
      moneyKept: model.periodsPaid * PRICE,
      refunds: model.refunds,
      ledger: kept.map((one) => one.key).sort(),
      overlaps: false,
    });
  }
}

test("in random histories, the money kept is exactly the periods paid for", async () => {
  const histories = fc.sample(rounds, { numRuns: HISTORIES, seed: SEED });
  const person = { name: "Member A", birthDate: "1990-01-01", language: "en" };
  const made = await services.members.create(
    db,
    histories.map(() => person),
  );
  const members = made.map(({ id }, index) => ({
    id,
    history: histories[index],
    model: new Model(),
  }));

  for (const [round, days] of DAYS_AFTER_ROUND.entries()) {
    await pMap(members, (member) => play(member, member.history[round]), {
      concurrency: 10,
    });
    silenced.clear();
    const until = now + days * DAY + 7 * MINUTE;
    for (const { model } of members) model.passTime(now, until);
    await sweeper.catchUp(new Date(until), async (due) => {
      now = Math.max(now, due.getTime());
    });
    now = until;
    await expectToMatchModels(members);
  }

  const models = members.map(({ model }) => model);
  expect(new Set(models.map(({ state }) => state)).size).toBe(5);
  if (postgresUrl) expect(models.some(({ refunds }) => refunds)).toBe(true);
}, 300_000);
