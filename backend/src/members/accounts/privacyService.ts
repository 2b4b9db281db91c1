import type { Proof } from "@gym/contract/members/accounts/credentials";
import { DAY } from "@gym/contract/platform/durations";
import { STATE_RULES } from "@gym/contract/members/membership/state";
import type { Platform } from "#platform/platform";
import { transact } from "#platform/db/transaction";
import type { Callers } from "#platform/http/api";
import { found } from "#platform/http/apiError";
import type { MembershipService } from "../membership/service";
import type { SignInService } from "#platform/security/signInService";
import type { CredentialService } from "./credentialService";
import type { MemberService } from "./memberService";
import * as repository from "./repository";

/** Taking one's data out, and deleting the account. Each feature does its own part through a hook. */
export class PrivacyService {
  constructor(
    private readonly platform: Platform,
    private readonly members: MemberService,
    private readonly credentials: CredentialService,
    private readonly signIns: SignInService,
    private readonly memberships: MembershipService,
  ) {}

  async exportData(caller: Callers["member"]) {
    const account = {
      exportedAt: this.platform.clock.now().toISOString(),
      member: await this.members.get(caller.memberId),
      devices: await this.credentials.devices(caller),
    };
    const parts = await this.platform.events.memberExporting.emit(
      caller.memberId,
      account.member.language,
    );
    return { ...account, ...Object.fromEntries(parts.flatMap(Object.entries)) };
  }

  /** A day that has begun counts, so that the warning never understates. */
  async paidDaysLeft(memberId: string): Promise<number> {
    const { state, currentPeriodEnd } = await this.memberships.get(memberId);
    if (STATE_RULES[state].paysTo || !currentPeriodEnd) return 0;
    const left =
      Date.parse(currentPeriodEnd) - Number(this.platform.clock.now());
    return Math.max(0, Math.ceil(left / DAY));
  }

  async deleteAccount(memberId: string, proof: Proof): Promise<void> {
    const spend = await this.credentials.prove(memberId, proof);
    await transact(this.platform.db, async (tx) => {
      await spend(tx);
      found(await repository.lockMember(tx, "id", memberId));
      const now = this.platform.clock.now();
      await this.platform.events.memberErasing.emit(tx, memberId, now);
      await this.signIns.revoke(tx, memberId);
      await repository.blankMember(tx, memberId, now);
    });
  }
}
