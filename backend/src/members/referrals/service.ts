import type { Member } from "@gym/contract/members/accounts/member";
import { id, instant } from "@gym/contract/platform/fields";
import type { Page, PageRequest } from "@gym/contract/platform/paging";
import {
  referralErrors,
  type Invitation,
  type Referral,
  type ReferralOffer,
} from "@gym/contract/members/referral";
import { DateTime } from "luxon";
import { z } from "zod";
import type { MemberService } from "../accounts/memberService";
import type { Platform } from "#platform/platform";
import type { Db } from "#platform/db/tables";
import { ApiError } from "#platform/http/apiError";
import { readCursor, toPage } from "#platform/http/paging";
import { expirySweep } from "#platform/jobs/expirySweep";
import type { Sweep } from "#platform/jobs/sweeper";
import type { MembershipService } from "../membership/service";
import type { NoticeService } from "../inbox/service";
import { keyedHash } from "#platform/security/secrets";
import { isoOrNull } from "#platform/time/iso";
import { rewardNotice } from "./notices";
import * as repository from "./repository";

const FORMER_MEMBER_MEMORY = { months: 12 };
const cursorSchema = z.tuple([instant, id]);

type Contacts = Pick<Member, "email" | "phone">;

const presentReferral = (row: repository.ReferralRow): Referral => ({
  id: row.id,
  state: row.state,
  createdAt: row.createdAt.toISOString(),
  rewardedAt: isoOrNull(row.rewardedAt),
  credit: row.state === "withdrawn" ? null : row.credit,
});

const refuse = (code: keyof typeof referralErrors) =>
  new ApiError(referralErrors[code], { field: "referredByCode" });

export class ReferralService {
  readonly sweeps: Sweep[];

  constructor(
    private readonly platform: Platform,
    private readonly members: MemberService,
    private readonly memberships: MembershipService,
    private readonly notices: NoticeService,
  ) {
    this.sweeps = [expirySweep(platform, "formerMember")];
    platform.events.referralCodeGiven.listen(
      "members/referrals/service",
      (...args) => this.redeem(...args),
    );
    platform.events.memberErasing.listen(
      "members/referrals/service",
      (...args) => this.erase(...args),
    );
    platform.events.memberExporting.listen(
      "members/referrals/service",
      async (memberId) => ({
        referrals: (await repository.referralsBy(platform.db, memberId)).map(
          presentReferral,
        ),
      }),
    );
    platform.events.firstPaymentMade.listen(
      "members/referrals/service",
      (...args) => this.reward(...args),
    );
    platform.events.firstPaymentLost.listen(
      "members/referrals/service",
      (...args) => this.withdraw(...args),
    );
  }

  async list(
    memberId: string,
    { limit, cursor }: PageRequest,
  ): Promise<Page<Referral>> {
    const rows = await repository.referralsBy(this.platform.db, memberId, {
      limit: limit + 1,
      before: readCursor(cursor, cursorSchema),
    });
    return toPage(
      rows,
      limit,
      (row) => [row.createdAt, row.id],
      presentReferral,
    );
  }

  async invitation(memberId: string): Promise<Invitation> {
    const { REFERRAL_CREDIT: credit, CURRENCY: currency } =
      this.platform.settings;
    const code = (await this.members.get(memberId)).referralCode;
    const link = `${this.platform.publicUrl()}/app/join?referralCode=${code}`;
    return { code, link, credit, currency };
  }

  async check(memberId: string, code: string): Promise<ReferralOffer> {
    const { db, settings } = this.platform;
    await this.assertUnpaid(db, memberId);
    await this.ownerOf(db, code, memberId);
    const returning = await this.isReturning(
      db,
      await this.members.get(memberId),
    );
    return {
      credit: returning ? 0 : settings.REFERRAL_CREDIT,
      currency: settings.CURRENCY,
    };
  }

  /** What the member's first payment will earn them. */
  async comingCredit(memberId: string): Promise<number> {
    const { db, settings } = this.platform;
    const referral = await repository.findPending(db, memberId);
    const isEarning = referral && !(await this.isReturning(db, referral));
    return isEarning ? settings.REFERRAL_CREDIT : 0;
  }

  private async redeem(
    tx: Db,
    memberId: string,
    code: string,
  ): Promise<string | null> {
    await this.assertUnpaid(tx, memberId);
    await repository.deletePending(tx, memberId);
    if (code === "") return null;
    const referrerId = await this.ownerOf(tx, code, memberId);
    if (!(await this.isReturning(tx, await this.members.get(memberId, tx))))
      await repository.insertPending(tx, {
        referrerId,
        referredId: memberId,
        createdAt: this.platform.clock.now(),
      });
    return referrerId;
  }

  private async reward(tx: Db, memberId: string, at: Date): Promise<void> {
    const referral = await repository.findPending(tx, memberId);
    if (!referral) return;
    // They may have changed to a remembered address since giving the code.
    if (await this.isReturning(tx, referral))
      return repository.deletePending(tx, memberId);
    const { REFERRAL_CREDIT: credit, CURRENCY: currency } =
      this.platform.settings;
    await repository.markRewarded(tx, referral.id, credit, at);
    if (credit === 0) return;
    const earners = referral.referrerDeletedAt
      ? [memberId]
      : [memberId, referral.referrerId];
    for (const earner of earners)
      await this.memberships.addCredit(tx, earner, credit);
    await this.notices.send(
      tx,
      earners.map((earner) => rewardNotice(earner, { credit, currency }, at)),
    );
  }

  private async withdraw(tx: Db, memberId: string): Promise<void> {
    const referral = await repository.markWithdrawn(tx, memberId);
    if (!referral?.credit || !referral.rewardedAt) return;
    const { referrerId, credit, rewardedAt } = referral;
    for (const earner of [memberId, referrerId])
      await this.memberships.takeBackCredit(tx, earner, credit, rewardedAt);
  }

  private async erase(tx: Db, memberId: string, now: Date): Promise<void> {
    const paid = await repository.hasEverPaid(tx, memberId);
    await repository.deletePending(tx, memberId);
    if (!paid) return;
    await repository.rememberFormerMember(
      tx,
      this.keysOf(await this.members.get(memberId, tx)),
      DateTime.fromJSDate(now, { zone: this.platform.settings.CHAIN_TIME_ZONE })
        .plus(FORMER_MEMBER_MEMORY)
        .toJSDate(),
    );
  }

  private async assertUnpaid(db: Db, memberId: string): Promise<void> {
    if (await repository.hasEverPaid(db, memberId))
      throw refuse("referral_too_late");
  }

  private async ownerOf(
    db: Db,
    code: string,
    memberId: string,
  ): Promise<string> {
    const owner = await repository.findCodeOwner(db, code);
    if (!owner) throw refuse("unknown_referral_code");
    if (owner.id === memberId || owner.referredBy === memberId)
      throw refuse("own_referral_code");
    return owner.id;
  }

  private isReturning(db: Db, contacts: Contacts): Promise<boolean> {
    const { secret, settings } = this.platform;
    return repository.isFormerMember(
      db,
      [secret, ...settings.FORMER_SECRETS].flatMap((each) =>
        this.keysOf(contacts, each),
      ),
      this.platform.clock.now(),
    );
  }

  private keysOf(
    { email, phone }: Contacts,
    secret = this.platform.secret,
  ): string[] {
    return [email, phone].flatMap((address) =>
      address ? [keyedHash(secret, "former member", address)] : [],
    );
  }
}
