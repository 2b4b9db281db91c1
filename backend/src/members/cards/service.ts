import {
  cardPageRoutes,
  type CardPage,
  type CardPageOptions,
  type CardPageResult,
} from "@gym/contract/members/membership/cardPage";
import { membershipErrors } from "@gym/contract/members/membership/membership";
import { STATE_RULES } from "@gym/contract/members/membership/state";
import { DAY, HOUR } from "@gym/contract/platform/durations";
import { commonErrors } from "@gym/contract/platform/errors";
import type { Language } from "@gym/contract/platform/language";
import { randomUUID } from "node:crypto";
import pMap from "p-map";
import type { Platform } from "#platform/platform";
import { ApiError, found } from "#platform/http/apiError";
import { expirySweep } from "#platform/jobs/expirySweep";
import { rowSweep } from "#platform/jobs/rowSweep";
import type { Sweep } from "#platform/jobs/sweeper";
import { after } from "#platform/time/clock";
import type { MembershipService } from "../membership/service";
import * as repository from "./repository";

const PAGE_LIFE = DAY;
// Keeps a sign-up from being used to try out stolen cards.
const MOST_PAGES_AN_HOUR = 30;

/** The cards that the gateway holds: its page for typing one, and forgetting those of a deleted member. */
export class CardService {
  readonly sweeps: Sweep[];

  constructor(
    private readonly platform: Platform,
    private readonly memberships: MembershipService,
  ) {
    this.sweeps = [
      expirySweep(platform, "cardPage"),
      rowSweep(platform, {
        name: "cards to forget",
        table: "cardToForget",
        key: "memberId",
        dueAt: "dueAt",
        batch: 100,
        work: (tx, ids, now) =>
          repository.putOffForgetting(tx, ids, after(now, HOUR)),
        afterwards: (due) =>
          pMap(due, (one) => this.forget(one.memberId, one.cardRef), {
            concurrency: 10,
          }),
      }),
    ];
    platform.events.memberErasing.listen(
      "members/cards/service",
      async (tx, memberId, now) => {
        await repository.deletePages(tx, memberId);
        await repository.queueForgetting(tx, memberId, now);
      },
    );
  }

  async openPage(
    memberId: string,
    language: Language,
    { appScheme, onlySaves }: CardPageOptions,
  ): Promise<CardPage> {
    const { db, clock, providers, log } = this.platform;
    const expiresAt = after(clock.now(), PAGE_LIFE);
    const recent = await repository.countPagesExpiringAfter(
      db,
      memberId,
      after(expiresAt, -HOUR),
    );
    if (recent >= MOST_PAGES_AN_HOUR)
      throw new ApiError(commonErrors.too_many_tries);
    await this.memberships.assertNotBarred(memberId);
    const { state, currency } = await this.memberships.get(memberId);
    const amount =
      STATE_RULES[state].paysTo && !onlySaves
        ? (await this.memberships.offer(memberId, language)).today.amount
        : 0;
    const key = randomUUID();
    const returnUrl = `${this.platform.publicUrl()}${cardPageRoutes.comeBack.path}?id=${key}`;
    const url = await providers.payments
      .cardPage({
        key,
        customer: memberId,
        amount,
        currency,
        language,
        returnUrl,
      })
      .catch((error: Error) => {
        log.warn({ reason: error.message }, "The gateway gave no card page");
        throw new ApiError(membershipErrors.gateway_unavailable);
      });
    await repository.insertPage(db, { key, memberId, appScheme, expiresAt });
    return { id: key, url };
  }

  async pageResult(memberId: string, id: string): Promise<CardPageResult> {
    const { db, clock } = this.platform;
    return found(await repository.findPage(db, memberId, id, clock.now()));
  }

  /** Keeps the token for the app, which may be closed just now. Undefined for a page that is too old. */
  closePage(id: string, cardToken: string | null) {
    const { db, clock } = this.platform;
    return repository.closePage(db, id, cardToken, clock.now());
  }

  private async forget(memberId: string, cardRef: string | null) {
    const { db, providers, log } = this.platform;
    await providers.payments.forget(memberId, cardRef).then(
      () => repository.markForgotten(db, memberId),
      (error: Error) =>
        log.warn(
          { memberId, reason: error.message },
          "The gateway did not forget a deleted member's cards; it will be asked again",
        ),
    );
  }
}
