import { isAdultOn } from "@gym/contract/members/accounts/age";
import { credentialErrors } from "@gym/contract/members/accounts/credentials";
import {
  rosterErrors,
  type MemberDetails,
  type SignInStatus,
} from "@gym/contract/office/roster";
import type { Language } from "@gym/contract/platform/language";
import type { LocationDirectory } from "#gyms";
import { violates } from "#platform/db/failures";
import type { Db } from "#platform/db/tables";
import { transact } from "#platform/db/transaction";
import { ApiError, found } from "#platform/http/apiError";
import type { Platform } from "#platform/platform";
import { localDayAt } from "#platform/time/localDay";
import type { CodeService } from "./codeService";
import type { CredentialService } from "./credentialService";
import type { MemberService } from "./memberService";
import { CHANGE_MESSAGES } from "./messages";
import { recipientOf, surestRecipient } from "./recipient";
import * as accounts from "./repository";
import { resetNeedsStaff } from "./resetService";
import type { NoticeService } from "../inbox/service";
import { invitationTo } from "./invitation";

const CHANNELS = ["email", "phone"] as const;

const statusOf = (member: accounts.MemberRow): SignInStatus => ({
  id: member.id,
  emailVerified: member.emailVerified,
  hasPassword: member.passwordHash !== null,
  resetNeedsStaff: resetNeedsStaff(member),
});

function refuseTakenContact(error: unknown): never {
  const field = CHANNELS.find((name) => violates(error, `uq_member_${name}`));
  throw field ? new ApiError(credentialErrors.contact_taken, { field }) : error;
}

function assertReachable({ email, phone }: Partial<MemberDetails>): void {
  if (!email && !phone)
    throw new ApiError(rosterErrors.contact_needed, { field: "email" });
}

/** What staff do to one member's account: make it, correct it, and help its owner in. */
export class MemberDetailsService {
  constructor(
    private readonly platform: Platform,
    private readonly directory: LocationDirectory,
    private readonly members: MemberService,
    private readonly credentials: CredentialService,
    private readonly codes: CodeService,
    private readonly notices: NoticeService,
  ) {}

  async add(given: MemberDetails, language: Language): Promise<SignInStatus> {
    assertReachable(given);
    const details = await this.checked(given);
    const id = await transact(this.platform.db, async (tx) => {
      const made = await this.members.create(tx, [
        { ...details, language: details.language ?? language },
      ]);
      await this.inviteEach(tx, made);
      return found(made[0]).id;
    }).catch(refuseTakenContact);
    return this.signInStatus(id);
  }

  /** An address that staff type is unverified, like one that the member types. */
  async correct(
    id: string,
    given: Partial<MemberDetails>,
  ): Promise<SignInStatus> {
    const changes = await this.checked(given);
    const [before, member] = await transact(this.platform.db, async (tx) => {
      const before = found(await accounts.lockMember(tx, "id", id));
      assertReachable({ ...before, ...changes });
      const isNewAddress = "email" in changes && changes.email !== before.email;
      const row = await accounts.updateMember(tx, id, {
        ...changes,
        ...(isNewAddress && { emailVerified: false, birthDateTries: 0 }),
      });
      return [before, found(row)] as const;
    }).catch(refuseTakenContact);
    for (const channel of CHANNELS)
      if (before[channel] !== member[channel])
        await this.codes.warn(
          surestRecipient(before),
          CHANGE_MESSAGES[channel],
          member.language,
        );
    return statusOf(member);
  }

  async signInStatus(id: string): Promise<SignInStatus> {
    const member = await accounts.findMember(this.platform.db, "id", id);
    return statusOf(found(member));
  }

  invite(id: string): Promise<SignInStatus> {
    return transact(this.platform.db, async (tx) => {
      const member = found(
        await accounts.updateMember(tx, id, { birthDateTries: 0 }),
      );
      await this.inviteEach(tx, [member]);
      return statusOf(member);
    });
  }

  /** For an account that someone else has got into. Its owner comes back with a reset, or by phone. */
  lockOut(id: string): Promise<SignInStatus> {
    return transact(this.platform.db, async (tx) =>
      statusOf(
        await this.credentials.replacePassword(tx, id, { passwordHash: null }),
      ),
    );
  }

  inviteEach(
    tx: Db,
    members: { id: string; email: string | null }[],
  ): Promise<void> {
    const { chain, clock, providers } = this.platform;
    const setting = {
      chain: chain.profile.name,
      sendsMail: Boolean(providers.mailer),
      at: clock.now(),
    };
    return this.notices.send(
      tx,
      members.map((member) => invitationTo(member, setting)),
    );
  }

  private async checked<Given extends Partial<MemberDetails>>(
    given: Given,
  ): Promise<Given> {
    const { clock, settings } = this.platform;
    const { birthDate, homeLocationId, phone } = given;
    const today = localDayAt(settings.CHAIN_TIME_ZONE, clock.now()).date;
    if (birthDate && !isAdultOn(birthDate, today))
      throw new ApiError(rosterErrors.too_young, { field: "birthDate" });
    if (homeLocationId) await this.directory.requireInUse(homeLocationId);
    return phone
      ? { ...given, phone: recipientOf({ phone }, settings).address }
      : given;
  }
}
