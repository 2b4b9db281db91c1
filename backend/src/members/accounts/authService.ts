import { isAdultOn } from "@gym/contract/members/accounts/age";
import {
  authErrors,
  type authRoutes,
  type SignedIn,
  type TokenPair,
} from "@gym/contract/members/accounts/auth";
import type { CodeSent } from "@gym/contract/members/accounts/contact";
import type { Member } from "@gym/contract/members/accounts/member";
import type { RouteInput } from "@gym/contract/platform/route";
import type { Platform } from "#platform/platform";
import { violates } from "#platform/db/failures";
import type { Db } from "#platform/db/tables";
import { transact } from "#platform/db/transaction";
import { ApiError, found } from "#platform/http/apiError";
import type { Client } from "#platform/http/client";
import { hashPassword, passwordMatches } from "#platform/security/passwords";
import { digest } from "#platform/security/secrets";
import type { SignInService } from "#platform/security/signInService";
import {
  accountLimit,
  addressLimit,
  type TryService,
} from "#platform/security/tryService";
import { localDayAt } from "#platform/time/localDay";
import type { CodeService, Spend } from "./codeService";
import {
  presentMember,
  type MemberService,
  type NewMember,
} from "./memberService";
import { recipientOf } from "./recipient";
import * as repository from "./repository";

export type Body<Name extends keyof typeof authRoutes> = RouteInput<
  (typeof authRoutes)[Name]
>["body"];

const WRONG_SIGN_IN_CODE = { ...authErrors.wrong_code, status: 401 };

/** The ways in: signing up and signing in. */
export class AuthService {
  constructor(
    private readonly platform: Platform,
    private readonly members: MemberService,
    private readonly signIns: SignInService,
    private readonly tries: TryService,
    private readonly codes: CodeService,
  ) {}

  async signUp(body: Body<"signUp">, client: Client): Promise<SignedIn> {
    const { clock, settings } = this.platform;
    const person = {
      name: body.name,
      birthDate: body.birthDate,
      language: client.language,
    };
    const today = localDayAt(settings.CHAIN_TIME_ZONE, clock.now()).date;
    if (!isAdultOn(person.birthDate, today))
      throw new ApiError(authErrors.under_age, { field: "birthDate" });
    if ("email" in body) {
      await this.assertEmailFree(body.email, client);
      const passwordHash = await hashPassword(body.password);
      return this.register(
        { ...person, email: body.email, passwordHash },
        client,
      );
    }
    const to = recipientOf(body, settings);
    const spend = await this.codes.check({ purpose: "signIn", to }, body.code, {
      client,
    });
    return this.register({ ...person, phone: to.address }, client, spend);
  }

  logIn(body: Body<"logIn">, client: Client): Promise<SignedIn> {
    return "email" in body
      ? this.logInByPassword(body, client)
      : this.logInByPhone(body, client);
  }

  sendPhoneCode(
    body: Body<"sendPhoneCode">,
    client: Client,
  ): Promise<CodeSent> {
    const to = recipientOf(body, this.platform.settings);
    return this.codes.send({ purpose: "signIn", to }, client);
  }

  /** A device that asks after its account was deleted is told so, since it may have lost the deletion's reply. */
  async refresh({ refreshToken }: Body<"refresh">): Promise<TokenPair> {
    try {
      return await this.signIns.refresh("member", refreshToken);
    } catch (error) {
      const isDeleted =
        error instanceof ApiError &&
        (await repository.isTokenOfDeleted(
          this.platform.db,
          digest(refreshToken),
        ));
      throw isDeleted ? new ApiError(authErrors.account_deleted) : error;
    }
  }

  /** Limited, because the answer tells who is a member. */
  private async assertEmailFree(email: string, client: Client): Promise<void> {
    const free = await this.tries.countingFailures(
      [{ ...addressLimit(`of sign-ups ${client.address}`), most: 1000 }],
      async () =>
        (await repository.findMember(this.platform.db, "email", email))
          ? null
          : true,
    );
    if (!free)
      throw new ApiError(authErrors.account_exists, { field: "email" });
  }

  private async register(
    person: NewMember,
    client: Client,
    spend?: Spend,
  ): Promise<SignedIn> {
    try {
      return await transact(this.platform.db, async (tx) => {
        await spend?.(tx);
        const [member] = await this.members.create(tx, [person]);
        return this.admit(tx, found(member), client);
      });
    } catch (error) {
      const field = person.email ? "email" : "phone";
      throw violates(error, `uq_member_${field}`)
        ? new ApiError(authErrors.account_exists, { field })
        : error;
    }
  }

  private async logInByPassword(
    { email, password }: { email: string; password: string },
    client: Client,
  ): Promise<SignedIn> {
    const { db } = this.platform;
    const checkedHash = await this.tries.countingFailures(
      [accountLimit(email), addressLimit(client.address)],
      async () => {
        const stored = (await repository.findMember(db, "email", email))
          ?.passwordHash;
        return (await passwordMatches(stored, password)) && stored
          ? stored
          : null;
      },
    );
    if (!checkedHash) throw new ApiError(authErrors.wrong_credentials);
    return transact(db, async (tx) => {
      // Read again, or a sign-in would outlive a reset or a deletion that came while the password was being checked.
      const member = await repository.lockMember(tx, "email", email);
      if (member?.passwordHash !== checkedHash)
        throw new ApiError(authErrors.wrong_credentials);
      return this.admit(tx, presentMember(member), client);
    });
  }

  private async logInByPhone(
    body: { phone: string; code: string },
    client: Client,
  ): Promise<SignedIn> {
    const { db, settings } = this.platform;
    const to = recipientOf(body, settings);
    const spend = await this.codes.check({ purpose: "signIn", to }, body.code, {
      client,
      refusal: WRONG_SIGN_IN_CODE,
    });
    return transact(db, async (tx) => {
      await spend(tx);
      const member = await repository.lockMember(tx, "phone", to.address);
      // The code shows that the number is the caller's, so they may be told.
      if (!member) throw new ApiError(authErrors.no_account);
      return this.admit(tx, presentMember(member), client);
    });
  }

  async admit(tx: Db, member: Member, client: Client): Promise<SignedIn> {
    const tokens = await this.signIns.open(
      tx,
      "member",
      member.id,
      client.device,
    );
    return { ...tokens, member };
  }
}
