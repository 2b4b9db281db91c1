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
const DAYS_AFTER_ROUND = [29, 4, 26, 11, 40];
const SEED = 20_300_131;
const PRICE = 3278;
const NEW_PRICE = 3500;
const TOKYO = 9 * 60 * MINUTE;
const YEAR = new Date().getUTCFullYear() + 2;
const PRICE_CHANGES_AT = Date.parse(`${YEAR}-03-15T00:00+09:00`);

const action = fc.constantFrom(
  ...["pay", "pay", "pay", "payIntoSilence", "cancel", "cancel", "undo"],
  ...["pay", "pay", "payAndBeKilled", "beKilledAtRenewal", "haveOldTerms"],
  ...["pauseOne", "pauseOne", "pauseTwo", "dispute", "bar", "unbar"],
  ...["import", "importWithNoCard"],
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

const tokyoDate = (time) => new Date(time + TOKYO).toISOString().slice(0, 10);
const tokyoMidnight = (time) => Date.parse(`${tokyoDate(time)}T00:00+09:00`);
const listPrice = (time) => (time < PRICE_CHANGES_AT ? PRICE : NEW_PRICE);

/** The rules, written as plainly as they can be. */
class Model {
  state = "pending_payment";
  periodEnd = null;
  moneyKept = 0;
  refunds = 0;
  declines = false;
  /** What became of a payment whose answer never came. */
  doubt = null;
  hasCard = false;
  keepsPrice = false;
  pauseMonths = 0;
  barred = false;
  canDispute = false;
  overlaps = false;

  get hasAccess() {
    return this.state === "active" || this.state === "cancel_scheduled";
  }
  startAt(time) {
    if (this.state === "ended" || this.state === "pending_payment")
      Object.assign(this, { keepsPrice: false, agreed: listPrice(time) });
    Object.assign(this, { state: "active", anchor: time, months: 0 });
    Object.assign(this, { hasCard: true, pauseMonths: 0 });
    this.addPeriod(time);
  }
  addPeriod(start) {
    // Only someone whose period a dispute or a bar cut short can pay again within it.
    this.overlaps ||= start < this.paidUntil;
    this.periodEnd = this.paidUntil = monthsAfter(this.anchor, ++this.months);
    this.moneyKept += this.keepsPrice ? this.agreed : listPrice(start);
    this.canDispute = true;
  }
  suspend(time, retries) {
    Object.assign(this, { state: "suspended", suspendedAt: time, retries });
    this.pauseMonths = 0;
  }
  end() {
    Object.assign(this, { state: "ended", pauseMonths: 0 });
    if (this.doubt === "taken") this.doubt = "unwanted";
    if (this.doubt === "unsent") this.doubt = "called off";
  }
  clearDoubt(time) {
    if (this.doubt === "taken" || (this.doubt === "unsent" && !this.declines))
      this.startAt(time);
    if (this.doubt === "unwanted") this.refunds++;
    this.doubt = null;
  }
  pay(now) {
    if (this.barred) return;
    this.clearDoubt(now);
    if (this.hasAccess) this.hasCard = true;
    else if (!this.declines) this.startAt(now);
  }
  payInVain(fate) {
    if (this.hasAccess) this.hasCard = true;
    else if (!this.barred) this.doubt ??= fate;
  }
  payIntoSilence = () => this.payInVain(this.declines ? "declined" : "taken");
  payAndBeKilled = () => this.payInVain("unsent");
  cancel() {
    this.pauseMonths = 0;
    if (this.hasAccess) this.state = "cancel_scheduled";
    else if (this.state !== "pending_payment") this.end();
  }
  undo() {
    if (this.hasAccess)
      Object.assign(this, { state: "active", pauseMonths: 0 });
  }
  pause(months) {
    if (this.state === "active" && this.hasCard) this.pauseMonths = months;
  }
  pauseOne = () => this.pause(1);
  pauseTwo = () => this.pause(2);
  dispute(now) {
    if (!this.canDispute) return;
    this.canDispute = false;
    if (this.state === "active") this.suspend(now, []);
    else if (this.state === "suspended") this.retries = [];
    else if (this.state !== "ended") this.end();
  }
  bar() {
    this.barred = true;
    this.end();
  }
  import(now, hasCard = true) {
    if (this.state !== "pending_payment" || this.doubt) return;
    const anchor = tokyoMidnight(now + 11 * DAY);
    Object.assign(this, { state: "active", anchor, months: 0, hasCard });
    Object.assign(this, { periodEnd: anchor, agreed: listPrice(now) });
  }
  importWithNoCard = (now) => this.import(now, false);
  haveOldTerms = () => (this.keepsPrice ||= this.hasAccess);
  unbar = () => (this.barred = false);
  decline = () => (this.declines = true);
  succeed = () => (this.declines = false);
  timeout = () => (this.declines = false);
  beKilledAtRenewal() {}

  passTime(from, until) {
    this.clearDoubt(from + 30 * SECOND);
    if (this.state === "suspended" && !this.declines) {
      const retry = this.retries
        .map((days) => this.suspendedAt + days * DAY)
        .find((time) => time > from && time <= until);
      if (retry) this.startAt(retry);
    }
    while ((this.hasAccess || this.pauseMonths) && this.periodEnd <= until) {
      if (this.pauseMonths) {
        this.state = "paused";
        const months = this.months + this.pauseMonths;
        const periodEnd = monthsAfter(this.anchor, months);
        if (periodEnd > until) break;
        Object.assign(this, {
          state: "active",
          months,
          periodEnd,
          pauseMonths: 0,
        });
      }
      if (this.state === "cancel_scheduled" || !this.hasCard) this.end();
      else if (this.declines)
        this.suspend(this.periodEnd, [1, 3, 5, 7, 10, 14]);
      else this.addPeriod(this.periodEnd);
    }
    if (this.state === "suspended" && this.suspendedAt + 30 * DAY <= until)
      this.end();
  }
}

const { server, db } = await useTestServer();
const { gateway, clock, services, platform } = server;
const { checkout, memberships } = services;

// A clock that stands still between moves lets the model know every instant.
let now = Date.parse(`${YEAR}-01-31T08:00+09:00`);
clock.now = () => new Date(now);
const sweeper = new Sweeper(services.charges.sweeps, clock, platform.log);

// For a silenced member the gateway takes the money and then answers nothing.
const silenced = new Set();
// For these the process dies once, after it has recorded an attempt and before it has sent it.
const killed = new Set();
const customers = new Map();
for (const call of ["charge", "lookUp", "cancel"]) {
  const honest = gateway[call].bind(gateway);
  gateway[call] = async (request) => {
    if (call === "charge") customers.set(request.key, request.customer);
    if (call === "charge" && killed.delete(request.customer))
      throw new Error("Killed");
    const outcome = await honest(request);
    if (silenced.has(customers.get(request.key ?? request)))
      throw new Error("Silence");
    return outcome;
  };
}

async function pay(id, { state }, name) {
  if (name === "pay") silenced.delete(id);
  else silenced.add(id);
  if (name === "payAndBeKilled") killed.add(id);
  const card = { number: TEST_CARDS.good, expMonth: 1, expYear: 2199 };
  const request = { cardToken: gateway.tokenFor(card) };
  const paying = checkout[state === "suspended" ? "recover" : "join"];
  await paying.call(checkout, id, request).finally(() => killed.delete(id));
}

async function dispute(id, { canDispute }) {
  if (!canDispute) return;
  const { id: key } = await db
    .selectFrom("payment")
    .select("id")
    .where("memberId", "=", id)
    .where("periodEnd", "is not", null)
    .orderBy("attempt", "desc")
    .executeTakeFirstOrThrow();
  for (const type of ["disputed", "disputed"])
    await services.charges.hear({ key, type });
}

async function bringOver(memberId, { state, doubt }, name) {
  if (state !== "pending_payment" || doubt) return;
  const cardRef = name === "import" ? "moved_card" : null;
  const paidUntil = tokyoDate(now + 10 * DAY);
  await memberships.startImported(db, [{ memberId, paidUntil, cardRef }]);
}

const setOutcome = (id, _model, name) => gateway.setOutcome(id, name);

const PERFORM = {
  pay,
  payIntoSilence: pay,
  payAndBeKilled: pay,
  cancel: (id) => memberships.cancel(id),
  undo: (id) => memberships.resume(id),
  pauseOne: (id) => memberships.pause(id, 1),
  pauseTwo: (id) => memberships.pause(id, 2),
  dispute,
  bar: (id) => services.bars.bar(id, {}),
  unbar: (id) => services.bars.lift(id, {}),
  import: bringOver,
  importWithNoCard: bringOver,
  haveOldTerms: async (id, { hasAccess }) =>
    hasAccess &&
    db
      .updateTable("membership")
      .set({ termsVersion: "1" })
      .where("memberId", "=", id)
      .execute(),
  decline: setOutcome,
  succeed: setOutcome,
  timeout: setOutcome,
  beKilledAtRenewal: async () => {},
};

async function play({ id, model }, actions) {
  for (const name of actions) {
    await PERFORM[name](id, model, name).catch((error) => {
      if (!(error instanceof ApiError)) throw error;
    });
    model[name](now);
  }
  if (actions.includes("beKilledAtRenewal") && model.hasAccess) killed.add(id);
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
      .filter((one) => one.state === "paid" || one.state === "disputed")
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
      moneyKept: model.moneyKept,
      refunds: model.refunds,
      ledger: kept.map((one) => one.key).sort(),
      overlaps: model.overlaps,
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

  await services.prices.create({ price: NEW_PRICE, from: `${YEAR}-03-15` });

  const statesSeen = new Set();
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
    killed.clear();
    await expectToMatchModels(members);
    for (const { model } of members) statesSeen.add(model.state);
  }

  const models = members.map(({ model }) => model);
  expect(statesSeen.size).toBe(6);
  if (postgresUrl) expect(models.some(({ refunds }) => refunds)).toBe(true);
}, 300_000);
