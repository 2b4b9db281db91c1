import { authErrors } from "@gym/contract/members/accounts/auth";
import {
  CODE_DIGITS,
  type CodeSent,
} from "@gym/contract/members/accounts/contact";
import { toE164 } from "@gym/contract/members/accounts/phone";
import { MINUTE } from "@gym/contract/platform/durations";
import type { ErrorKind } from "@gym/contract/platform/errors";
import {
  phrase,
  type Language,
  type WordingValues,
} from "@gym/contract/platform/language";
import { randomInt, randomUUID } from "node:crypto";
import type { Platform } from "#platform/platform";
import type { Db } from "#platform/db/tables";
import { ApiError } from "#platform/http/apiError";
import type { Client } from "#platform/http/client";
import { expirySweep } from "#platform/jobs/expirySweep";
import type { Sweep } from "#platform/jobs/sweeper";
import { failureCode } from "#platform/providers/messages";
import { keyedHash } from "#platform/security/secrets";
import { LimitReached, type TryService } from "#platform/security/tryService";
import { after } from "#platform/time/clock";
import type { CodeCapService } from "./codeCapService";
import * as repository from "./codeRepository";
import { CODE_MESSAGES, type AccountMessage } from "./messages";
import type { Recipient } from "./recipient";
import type { MemberRow } from "./repository";

const CODE_LIFE = 10 * MINUTE;
const MOST_WRONG_TRIES = 5;
// Fewer, so that one stranger's guesses cannot kill a code before its owner types it.
const MOST_WRONG_TRIES_FROM_ELSEWHERE = 3;

/** A code works only for what it was asked for, where it was sent, and for its member until their password changes. */
export interface CodeUse {
  purpose: keyof typeof CODE_MESSAGES;
  to: Recipient;
  member?: Pick<MemberRow, "id" | "passwordHash">;
}

interface CheckOptions {
  /** Given on the routes that anyone may call. */
  client?: Client;
  refusal?: ErrorKind;
}

/** Uses up a checked code, in the transaction that it pays for: if that fails, the code still works. */
export type Spend = (tx: Db) => Promise<void>;

/** One-time codes, and the other messages that go to an address rather than to a member's inbox. */
export class CodeService {
  readonly sweeps: Sweep[];

  constructor(
    private readonly platform: Platform,
    private readonly tries: TryService,
    private readonly caps: CodeCapService,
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
    await this.caps.take(to, client);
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
      await this.caps.giveBackUnsent(to, client);
      throw new ApiError(authErrors.code_not_sent);
    }
    await repository.saveCode(
      db,
      this.hashed(use, code),
      this.caps.callerOf(client),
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
    { client, refusal = authErrors.wrong_code }: CheckOptions = {},
  ): Promise<Spend> {
    const { db, clock } = this.platform;
    const hashed = this.hashed(use, code);
    const wrong = () => new ApiError(refusal, { field: "code" });
    const sent = await repository.findCode(db, hashed.key);
    if (!sent) throw wrong();
    const caller = client ? this.caps.callerOf(client) : sent.askedBy;
    const guesses = {
      key: `guesses at ${sent.hash} from ${caller}`,
      most: MOST_WRONG_TRIES_FROM_ELSEWHERE,
      within: CODE_LIFE,
    };
    const limits = caller === sent.askedBy ? [] : [guesses];
    await this.tries.spend(db, limits).catch((error: unknown) => {
      throw error instanceof LimitReached ? wrong() : error;
    });
    if (!(await repository.tryCode(db, hashed, MOST_WRONG_TRIES, clock.now())))
      throw wrong();
    await this.tries.giveBack(db, limits);
    return async (tx) => {
      if (!(await repository.deleteCode(tx, hashed))) throw wrong();
      await this.caps.giveBackUsed(tx, use.to, sent.askedBy);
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

  private hashed(
    { purpose, to, member }: CodeUse,
    code: string,
  ): repository.HashedCode {
    const { secret } = this.platform;
    const key = keyedHash(
      secret,
      "code key",
      `${purpose} ${member?.id ?? ""} ${to.address}`,
    );
    const text = `${key} ${code}${member?.passwordHash ?? ""}`;
    return { key, hash: keyedHash(secret, "code", text) };
  }

  private async deliver(
    { channel, address: to }: Recipient,
    message: AccountMessage,
    language: Language,
    values?: WordingValues,
  ): Promise<void> {
    const { providers, chain } = this.platform;
    const { mailer, texts } = providers;
    const text = phrase(message.text, language, {
      ...values,
      chain: chain.profile.name,
    });
    await (channel === "email"
      ? mailer?.send({ to, subject: message.subject[language], text })
      : texts?.send({ id: randomUUID(), to, text }));
  }
}
