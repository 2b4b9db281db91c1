import { authErrors } from "@gym/contract/members/accounts/auth";
import {
  CODE_DIGITS,
  type CodeSent,
} from "@gym/contract/members/accounts/contact";
import { toE164 } from "@gym/contract/members/accounts/phone";
import { DAY, HOUR, MINUTE, SECOND } from "@gym/contract/platform/durations";
import type { ErrorKind } from "@gym/contract/platform/errors";
import {
  phrase,
  type Language,
  type WordingValues,
} from "@gym/contract/platform/language";
import { randomInt, randomUUID } from "node:crypto";
import type { Platform } from "#platform/platform";
import type { Db } from "#platform/db/tables";
import { transact } from "#platform/db/transaction";
import { ApiError } from "#platform/http/apiError";
import type { Client } from "#platform/http/client";
import { expirySweep } from "#platform/jobs/expirySweep";
import type { Sweep } from "#platform/jobs/sweeper";
import { failureCode } from "#platform/providers/messages";
import { keyedHash } from "#platform/security/secrets";
import type { Limit, TryService } from "#platform/security/tryService";
import { after } from "#platform/time/clock";
import * as repository from "./codeRepository";
import { CODE_MESSAGES, type AccountMessage } from "./messages";
import type { Recipient } from "./recipient";

const CODE_LIFE = 10 * MINUTE;
const MOST_WRONG_TRIES = 5;
// High, since a whole gym may share one address.
const CODES_PER_ADDRESS_HOURLY = 1000;

/** A code works only for what it was asked for, where it was sent, and for the member who asked. */
export interface CodeUse {
  purpose: keyof typeof CODE_MESSAGES;
  to: Recipient;
  memberId?: string;
}

/** Uses up a checked code, in the transaction that it pays for: if that fails, the code still works. */
export type Spend = (tx: Db) => Promise<void>;

/** One-time codes, and the other messages that go to an address rather than to a member's inbox. */
export class CodeService {
  readonly sweeps: Sweep[];

  constructor(
    private readonly platform: Platform,
    private readonly tries: TryService,
  ) {
    this.sweeps = [expirySweep(platform, "oneTimeCode")];
  }

  /** `instead` is sent in place of the code, with the same caps and timing, so that the caller can't tell. */
  async send(
    use: CodeUse,
    client: Client,
    instead?: AccountMessage,
  ): Promise<CodeSent> {
    const { db, clock, log, settings } = this.platform;
    const { to } = use;
    this.assertReachable(to);
    const code = String(randomInt(10 ** CODE_DIGITS)).padStart(
      CODE_DIGITS,
      "0",
    );
    // In one transaction, so that a refusal by one cap uses up none of the others.
    await transact(db, (tx) =>
      this.tries.spend(tx, [
        ...this.recipientCaps(to),
        ...this.sharedCaps(to, client),
      ]),
    );
    try {
      await this.deliver(
        to,
        instead ?? CODE_MESSAGES[use.purpose],
        client.language,
        { code },
      );
    } catch (error) {
      log.error(
        { reason: failureCode(error), channel: to.channel },
        "A code could not be sent",
      );
      await this.tries.giveBack(db, this.recipientCaps(to));
      throw new ApiError(authErrors.code_not_sent);
    }
    await repository.saveCode(
      db,
      this.hashed(use, code),
      after(clock.now(), CODE_LIFE),
    );
    return {
      sentTo: to.address,
      resendInSeconds: settings.CODE_RESEND_SECONDS,
    };
  }

  async check(
    use: CodeUse,
    code: string,
    refusal: ErrorKind = authErrors.wrong_code,
  ): Promise<Spend> {
    const { db, clock } = this.platform;
    const hashed = this.hashed(use, code);
    const wrong = () => new ApiError(refusal, { field: "code" });
    if (!(await repository.tryCode(db, hashed, MOST_WRONG_TRIES, clock.now())))
      throw wrong();
    return async (tx) => {
      if (!(await repository.deleteCode(tx, hashed))) throw wrong();
    };
  }

  /** Tells of a change that has already been made, so a failure is only logged. */
  async warn(
    to: Recipient,
    message: AccountMessage,
    language: Language,
  ): Promise<void> {
    await this.deliver(to, message, language).catch((error: unknown) =>
      this.platform.log.error(
        { reason: failureCode(error), channel: to.channel },
        "A warning could not be sent",
      ),
    );
  }

  private assertReachable({ channel, address }: Recipient): void {
    const { providers, settings } = this.platform;
    if (!providers[channel === "email" ? "mailer" : "texts"])
      throw new ApiError(authErrors.channel_not_set_up);
    if (channel === "email") return;
    const country = toE164(address, undefined)?.country;
    if (!country || !settings.PHONE_COUNTRIES.includes(country))
      throw new ApiError(authErrors.country_not_served, { field: "phone" });
  }

  private recipientCaps({ address }: Recipient): Limit[] {
    const { settings } = this.platform;
    return [
      {
        key: `code resend ${address}`,
        most: 1,
        within: settings.CODE_RESEND_SECONDS * SECOND,
        refusal: authErrors.code_sent_recently,
      },
      {
        key: `codes to ${address}`,
        most: settings.CODES_PER_RECIPIENT,
        within: DAY,
        refusal: authErrors.too_many_codes,
      },
    ];
  }

  private sharedCaps({ channel }: Recipient, client: Client): Limit[] {
    return [
      {
        key: `codes from ${client.address}`,
        most: CODES_PER_ADDRESS_HOURLY,
        within: HOUR,
      },
      {
        key: `codes by ${channel}`,
        most: this.platform.settings.CODES_PER_DAY,
        within: DAY,
        refusal: authErrors.too_many_codes,
      },
    ];
  }

  private hashed(
    { purpose, to, memberId = "" }: CodeUse,
    code: string,
  ): repository.HashedCode {
    const { secret } = this.platform;
    const key = keyedHash(
      secret,
      "code key",
      `${purpose} ${memberId} ${to.address}`,
    );
    return { key, hash: keyedHash(secret, "code", `${key} ${code}`) };
  }

  private async deliver(
    { channel, address: to }: Recipient,
    message: AccountMessage,
    language: Language,
    values?: WordingValues,
  ): Promise<void> {
    const { mailer, texts } = this.platform.providers;
    const text = phrase(message.text, language, values);
    await (channel === "email"
      ? mailer?.send({ to, subject: message.subject[language], text })
      : texts?.send({ id: randomUUID(), to, text }));
  }
}
