import { authErrors } from "@gym/contract/members/accounts/auth";
import type { Channel } from "@gym/contract/members/accounts/contact";
import { DAY, SECOND } from "@gym/contract/platform/durations";
import type { Wording } from "@gym/contract/platform/language";
import { sql } from "kysely";
import { raiseAlert } from "#platform/alerts/alerts";
import type { Db } from "#platform/db/tables";
import { transact } from "#platform/db/transaction";
import type { Client } from "#platform/http/client";
import { rowSweep } from "#platform/jobs/rowSweep";
import type { Sweep } from "#platform/jobs/sweeper";
import type { Platform } from "#platform/platform";
import { keyedHash } from "#platform/security/secrets";
import {
  LimitReached,
  type Limit,
  type TryService,
} from "#platform/security/tryService";
import { clearAlertsById } from "./codeRepository";
import type { Recipient } from "./recipient";

// High, since a whole gym may share one address.
const UNUSED_CODES_PER_CALLER = 500;

const daily = (key: string, most: number): Limit => ({
  key,
  most: Math.max(1, most),
  within: DAY,
  refusal: authErrors.too_many_codes,
});

const SENT_BY = {
  email: { en: "by e-mail", ja: "メール" },
  phone: { en: "by text", ja: "SMS" },
};

const callerStopped = (network: string): Wording => ({
  en: `The network ${network} asked for far more sign-in codes than a gym would, and has been stopped for up to a day. Other callers still get theirs.`,
  ja: `ネットワーク ${network} から確認コードの大量の要求があったため、最長1日間停止しました。他の利用者には引き続き送信されます。`,
});

const totalReached = (channel: Channel): Wording => ({
  en: `The day's limit on sign-in codes ${SENT_BY[channel].en} has been reached, so nobody can get one. If the demand is real, raise CODES_PER_DAY.`,
  ja: `${SENT_BY[channel].ja}の確認コードが1日の上限に達し、誰にも送信できません。正当な利用であれば CODES_PER_DAY を引き上げてください。`,
});

/** Caps on sending codes. Each caller's share is smaller than the whole, so that no one caller can shut others out. */
export class CodeCapService {
  readonly sweeps: Sweep[];

  constructor(
    private readonly platform: Platform,
    private readonly tries: TryService,
  ) {
    this.sweeps = [
      rowSweep(platform, {
        name: "code alerts",
        table: "alert",
        key: "id",
        dueAt: "createdAt",
        // By then the cap that raised the alert has started afresh.
        delay: DAY,
        where: sql`kind = 'codes_abused' and cleared_at is null`,
        batch: 100,
        work: clearAlertsById,
      }),
    ];
  }

  /** Stands for a caller in what is stored. */
  callerOf({ address }: Client): string {
    return keyedHash(this.platform.secret, "code caller", address);
  }

  /** Counts a code that is about to be sent, or refuses it. */
  async take(to: Recipient, client: Client): Promise<void> {
    const { db, clock } = this.platform;
    const caller = this.callerOf(client);
    const caps = this.capsOn(to, caller);
    try {
      // In one transaction, so that a refusal by one cap uses up none of the others.
      await transact(db, (tx) => this.tries.spend(tx, Object.values(caps)));
    } catch (error) {
      const cap = error instanceof LimitReached && error.limit;
      const alert = { kind: "codes_abused", at: clock.now() } as const;
      if (cap === caps.unusedFromCaller || cap === caps.fromCaller)
        await raiseAlert(db, {
          ...alert,
          subject: caller,
          text: callerStopped(client.address),
        });
      if (cap === caps.total)
        await raiseAlert(db, {
          ...alert,
          subject: to.channel,
          text: totalReached(to.channel),
        });
      throw error;
    }
  }

  /** A code that never left counts against nobody. */
  async giveBackUnsent(to: Recipient, client: Client): Promise<void> {
    const caps = this.capsOn(to, this.callerOf(client));
    await this.tries.giveBack(this.platform.db, Object.values(caps));
  }

  /** A code that was used was wanted, so it counts only toward the day's cost. */
  async giveBackUsed(tx: Db, to: Recipient, caller: string): Promise<void> {
    const caps = this.capsOn(to, caller);
    await this.tries.giveBack(tx, [
      caps.unusedTo,
      caps.unusedToFromCaller,
      caps.unusedFromCaller,
    ]);
  }

  /** Their rows are locked in this order. */
  private capsOn({ channel, address }: Recipient, caller: string) {
    const { CODE_RESEND_SECONDS, CODES_PER_RECIPIENT, CODES_PER_DAY } =
      this.platform.settings;
    return {
      resend: {
        key: `code resend ${address}`,
        most: 1,
        within: CODE_RESEND_SECONDS * SECOND,
        refusal: authErrors.code_sent_recently,
      },
      unusedTo: daily(`codes to ${address}`, CODES_PER_RECIPIENT),
      unusedToFromCaller: daily(
        `codes to ${address} from ${caller}`,
        CODES_PER_RECIPIENT - 1,
      ),
      unusedFromCaller: daily(
        `unused codes from ${caller}`,
        UNUSED_CODES_PER_CALLER,
      ),
      fromCaller: daily(
        `codes by ${channel} from ${caller}`,
        Math.floor(CODES_PER_DAY / 2),
      ),
      total: daily(`codes by ${channel}`, CODES_PER_DAY),
    } satisfies Record<string, Limit>;
  }
}
