import { authErrors, type SignedIn } from "@gym/contract/members/accounts/auth";
import type { CodeSent } from "@gym/contract/members/accounts/contact";
import type { Db } from "#platform/db/tables";
import { transact } from "#platform/db/transaction";
import { ApiError } from "#platform/http/apiError";
import type { Client } from "#platform/http/client";
import type { Platform } from "#platform/platform";
import { hashPassword } from "#platform/security/passwords";
import type { AuthService, Body } from "./authService";
import type { CodeService, CodeUse } from "./codeService";
import type { CredentialService } from "./credentialService";
import { presentMember } from "./memberService";
import { NOTHING_TO_RESET, RESET_MADE } from "./messages";
import * as repository from "./repository";

const MOST_BIRTH_DATE_TRIES = 5;

export const resetNeedsStaff = (member: repository.MemberRow) =>
  !member.emailVerified && member.birthDateTries >= MOST_BIRTH_DATE_TRIES;

/** Setting a new password with a code sent by e-mail, to an address that may be a stranger's. */
export class ResetService {
  constructor(
    private readonly platform: Platform,
    private readonly auth: AuthService,
    private readonly credentials: CredentialService,
    private readonly codes: CodeService,
  ) {}

  async sendCode(email: string, client: Client): Promise<CodeSent> {
    const use = await this.useFor(email);
    return this.codes.send(
      use,
      client,
      use.member ? undefined : NOTHING_TO_RESET,
    );
  }

  async reset(body: Body<"resetPassword">, client: Client): Promise<SignedIn> {
    const use = await this.useFor(body.email);
    const spend = await this.codes.check(use, body.code, { client });
    const passwordHash = await hashPassword(body.password);
    const outcome = await transact(this.platform.db, async (tx) => {
      const before = await repository.lockMember(tx, "email", body.email);
      if (!before || before.passwordHash !== use.member?.passwordHash)
        throw new ApiError(authErrors.wrong_code, { field: "code" });
      const hasJoined = await repository.hasHadMembership(tx, before.id);
      if (hasJoined && !before.emailVerified) {
        // Returned, since throwing would roll back the count of tries.
        const refusal = await this.checkBirthDate(tx, before, body.birthDate);
        if (refusal) return refusal;
      }
      await spend(tx);
      const row = await this.credentials.replacePassword(tx, before.id, {
        passwordHash,
        emailVerified: true,
        birthDateTries: 0,
        // Anyone can start an account under someone else's address, and a number that they added would still let them in.
        phone: hasJoined || before.emailVerified ? before.phone : null,
      });
      const signedIn = await this.auth.admit(tx, presentMember(row), client);
      return { before, signedIn };
    });
    if (outcome instanceof ApiError) throw outcome;
    const { phone, language } = outcome.before;
    if (phone)
      await this.codes.warn(
        { channel: "phone", address: phone },
        RESET_MADE,
        language,
      );
    return outcome.signedIn;
  }

  private async checkBirthDate(
    tx: Db,
    member: repository.MemberRow,
    given: string | undefined,
  ): Promise<ApiError | null> {
    const beside = { field: "birthDate" };
    if (resetNeedsStaff(member))
      return new ApiError(authErrors.reset_needs_staff);
    if (!given) return new ApiError(authErrors.birth_date_needed, beside);
    if (given === member.birthDate) return null;
    await repository.updateMember(tx, member.id, {
      birthDateTries: member.birthDateTries + 1,
    });
    return new ApiError(authErrors.wrong_birth_date, beside);
  }

  private async useFor(email: string): Promise<CodeUse> {
    return {
      purpose: "reset",
      to: { channel: "email", address: email },
      member: await repository.findMember(this.platform.db, "email", email),
    };
  }
}
