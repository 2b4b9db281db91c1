import type { BillingHold, HeldCharge } from "@gym/contract/office/billing";
import type { NumberedPageRequest } from "@gym/contract/office/paging";
import { DAY } from "@gym/contract/platform/durations";
import type { Page } from "@gym/contract/platform/paging";
import type { Platform } from "#platform/platform";
import {
  billingHeldSince,
  liftBillingHold,
} from "#platform/backup/billingHold";
import { transact } from "#platform/db/transaction";
import { numberedPage } from "#platform/http/numberedPage";
import { after } from "#platform/time/clock";
import { isoOrNull } from "#platform/time/iso";
import type { LedgerService } from "../membership/ledgerService";
import { presentMembership } from "../membership/present";
import * as repository from "./repository";

/** The hold that a restore puts on billing, and who is waiting behind it. */
export class HoldService {
  constructor(
    private readonly platform: Platform,
    private readonly ledger: LedgerService,
  ) {}

  async get(): Promise<BillingHold> {
    const { db, clock } = this.platform;
    const since = await billingHeldSince(db);
    return {
      heldSince: isoOrNull(since),
      dueCount: since ? await repository.countChargedBy(db, clock.now()) : 0,
    };
  }

  async charges(
    query: NumberedPageRequest & { days: number },
  ): Promise<Page<HeldCharge>> {
    const { db, clock } = this.platform;
    const now = clock.now();
    const until = after(now, query.days * DAY);
    const rows = await repository.listChargedBy(db, until, query);
    const { items, nextCursor } = numberedPage(rows, query);
    return {
      nextCursor,
      items: items.flatMap(({ name, ...row }) => {
        const { nextCharge, currency } = presentMembership(
          row,
          this.ledger.plan,
          now,
        );
        if (!nextCharge) return [];
        const { at: dueAt, amount } = nextCharge;
        return { id: row.memberId, name, dueAt, amount, currency };
      }),
    };
  }

  async lift(): Promise<BillingHold> {
    const { db, clock } = this.platform;
    await transact(db, async (tx) => {
      await liftBillingHold(tx, clock.now());
      await repository.releaseHeldCharges(tx);
    });
    return this.get();
  }
}
