import { isDeepStrictEqual } from "node:util";
import type { Platform } from "#platform/platform";
import type { Db } from "#platform/db/tables";
import { transact } from "#platform/db/transaction";
import { found } from "#platform/http/apiError";
import type { NoticeService } from "../inbox/service";
import { MembershipAccount } from "./membershipAccount";
import type { News } from "./news";
import { findPayments } from "./paymentRepository";
import type { PriceService } from "./priceService";
import type { Plan } from "./pricing";
import * as repository from "./repository";
import { dueTime } from "./schedule";
import type { MembershipRow, PaymentRow } from "./tables";
import { noticeOf } from "./wording";

/** Locks memberships, lets their `MembershipAccount`s decide, and writes all that follows in the same transaction. */
export class LedgerService {
  constructor(
    private readonly platform: Platform,
    private readonly notices: NoticeService,
    private readonly legal: Plan["legal"],
    private readonly prices: PriceService,
  ) {}

  get plan(): Plan {
    const { settings } = this.platform;
    return {
      legal: this.legal,
      price: settings.MONTHLY_FEE,
      currency: settings.CURRENCY,
      changes: this.prices.changes,
      taxPercent: settings.TAX_PERCENT,
      zone: settings.CHAIN_TIME_ZONE,
    };
  }

  async change<Result>(
    memberId: string,
    decide: (account: MembershipAccount) => Result,
    db = this.platform.db,
  ): Promise<{ result: Result; row: MembershipRow }> {
    const [changed] = await this.changeEach(
      [memberId],
      (account) => ({ result: decide(account), row: account.row }),
      db,
    );
    return found(changed);
  }

  changeEach<Result>(
    memberIds: string[],
    decide: (account: MembershipAccount) => Result,
    db = this.platform.db,
  ): Promise<Result[]> {
    return transact(db, async (tx) =>
      this.apply(tx, await repository.lockMemberships(tx, memberIds), decide),
    );
  }

  /** For a change that starts from one payment, which may be long settled. Returns it as it then stands. */
  changePayment(
    paymentId: string,
    decide: (account: MembershipAccount, payment: PaymentRow) => void,
    db = this.platform.db,
  ): Promise<{ before: PaymentRow; payment: PaymentRow }> {
    return transact(db, async (tx) => {
      const read = async () => found((await findPayments(tx, [paymentId]))[0]);
      const { memberId } = await read();
      const rows = await repository.lockMemberships(tx, [memberId]);
      const before = await read();
      const [payment] = await this.apply(tx, rows, (account) => {
        const { pending } = account;
        const own = pending?.id === paymentId ? pending : { ...before };
        account.payments.add(own);
        decide(account, own);
        return own;
      });
      return { before, payment: found(payment) };
    });
  }

  private tell(
    tx: Db,
    told: { row: MembershipRow; news: News[] }[],
  ): Promise<void> {
    const { zone } = this.plan;
    const url = this.platform.publicUrl();
    return this.notices.send(
      tx,
      told
        .filter(({ row }) => !row.erased)
        .flatMap(({ row, news }) =>
          news.map((item) => noticeOf(row.memberId, item, zone, url)),
        ),
    );
  }

  private async apply<Result>(
    tx: Db,
    rows: MembershipRow[],
    decide: (account: MembershipAccount) => Result,
  ): Promise<Result[]> {
    const pending = await findPayments(
      tx,
      rows.flatMap((row) => row.pendingPaymentId ?? []),
    );
    const pendingOf = new Map(pending.map((one) => [one.memberId, one]));
    // Read once the locks are held, so that waiting for one cannot backdate a decision.
    const now = this.platform.clock.now();
    const { plan } = this;
    const accounts = rows.map(
      (row) =>
        new MembershipAccount(
          row,
          structuredClone(pendingOf.get(row.memberId) ?? null),
          plan,
          now,
        ),
    );
    const results = accounts.map(decide);
    await this.write(tx, accounts, pending);
    const heard = accounts.filter(({ isQuiet }) => !isQuiet);
    await this.tell(tx, heard);
    await this.runHooks(tx, heard);
    return results;
  }

  private async write(
    tx: Db,
    accounts: MembershipAccount[],
    pending: PaymentRow[],
  ): Promise<void> {
    for (const { row, isHeld } of accounts) row.dueAt = dueTime(row, isHeld);
    const changed = accounts
      .filter(({ row, before }) => !isDeepStrictEqual(row, before))
      .map(({ row }) => ({ ...row, version: row.version + 1 }));
    const stored = accounts.map(({ before }) => before);
    const payments = accounts.flatMap((account) => [...account.payments]);
    await repository.saveRows(tx, "membership", changed, stored);
    await repository.saveRows(tx, "payment", payments, pending);
    await repository.insertEvents(
      tx,
      accounts.flatMap(({ events }) => events),
    );
  }

  private async runHooks(tx: Db, accounts: MembershipAccount[]): Promise<void> {
    const { firstPaymentMade, membershipChanged } = this.platform.events;
    const changes = [];
    for (const { row, before, events } of accounts) {
      const { memberId, state, endsAt } = row;
      const latest = events.at(-1);
      const hasMoved =
        state !== before.state || !isDeepStrictEqual(endsAt, before.endsAt);
      if (latest && hasMoved)
        changes.push({ memberId, state, endsAt, at: latest.at });
      if (latest?.event === "joined")
        await firstPaymentMade.emit(tx, memberId, latest.at);
    }
    // Last and all at once, so that gyms are locked together and after every membership.
    if (changes.length > 0) await membershipChanged.emit(tx, changes);
  }
}
