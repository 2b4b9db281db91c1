import type { Platform } from "#platform/platform";
import type { Db } from "#platform/db/tables";
import { transact } from "#platform/db/transaction";
import { keyedHash } from "#platform/security/secrets";
import * as repository from "./barRepository";
import * as leaving from "./leaving";
import type { LedgerService } from "./ledgerService";
import type { Cause } from "./membershipAccount";

/** A bar is on a person, so it follows their verified address and phone number to any later account. */
export class BarService {
  constructor(
    private readonly platform: Platform,
    private readonly ledger: LedgerService,
  ) {}

  bar(memberId: string, cause: Cause): Promise<void> {
    return transact(this.platform.db, async (tx) => {
      await this.ledger.change(memberId, (one) => leaving.bar(one, cause), tx);
      await this.rememberContacts(tx, memberId);
    });
  }

  /** Lifts the bar on this account, and on the earlier ones through which it is refused. */
  lift(memberId: string, cause: Cause): Promise<void> {
    return transact(this.platform.db, async (tx) => {
      const ids = (await this.barsOn([memberId], tx)).get(memberId) ?? [];
      await this.ledger.changeEach(ids, (one) => leaving.unbar(one, cause), tx);
      await repository.deleteKeys(tx, ids);
    });
  }

  async isBarred(memberId: string): Promise<boolean> {
    return (await this.barredAmong([memberId])).size > 0;
  }

  async barredAmong(memberIds: string[], db = this.platform.db) {
    return new Set((await this.barsOn(memberIds, db)).keys());
  }

  async rememberContacts(tx: Db, memberId: string): Promise<void> {
    for (const row of await repository.contactsOf(tx, [memberId])) {
      const verified = [row.emailVerified ? row.email : null, row.phone];
      await repository.insertKeys(tx, memberId, this.keysOf(verified));
    }
  }

  /** For each of these members who is barred, the accounts that carry the bar. */
  private async barsOn(memberIds: string[], db: Db) {
    const { secret, settings } = this.platform;
    const secrets = [secret, ...settings.FORMER_SECRETS];
    const members = (await repository.contactsOf(db, memberIds)).map((row) => ({
      ...row,
      keys: secrets.flatMap((each) =>
        this.keysOf([row.email, row.phone], each),
      ),
    }));
    const matches = await repository.findBarredKeys(
      db,
      members.flatMap(({ keys }) => keys),
    );
    const bars = new Map<string, string[]>();
    for (const { memberId, barredAt, keys } of members) {
      const carriers = matches.filter(({ key }) => keys.includes(key));
      if (barredAt || carriers.length > 0)
        bars.set(memberId, [memberId, ...carriers.map((one) => one.memberId)]);
    }
    return bars;
  }

  private keysOf(contacts: (string | null)[], secret = this.platform.secret) {
    return contacts.flatMap((contact) =>
      contact ? [keyedHash(secret, "barred person", contact)] : [],
    );
  }
}
