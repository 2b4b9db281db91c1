import { isAdultOn } from "@gym/contract/accounts/age";
import {
  authErrors,
  type authRoutes,
  type SignedIn,
} from "@gym/contract/accounts/auth";
import type { RouteInput } from "@gym/contract/core/route";
import type { Platform } from "../app/platform";
import { violates } from "../db/failures";
import { transact } from "../db/transaction";
import { ApiError, found } from "../http/apiError";
import type { Client } from "../http/client";
import { hashPassword, passwordMatches } from "../security/passwords";
import type { SignInService } from "../security/signInService";
import {
  accountLimit,
  addressLimit,
  type TryService,
} from "../security/tryService";
import { localDayAt } from "../time/localDay";
import { presentMember, type MemberService } from "./memberService";
import * as repository from "./repository";

type SignUp = RouteInput<typeof authRoutes.signUp>["body"];
type LogIn = RouteInput<typeof authRoutes.logIn>["body"];

export class AuthService {
  constructor(
    private readonly platform: Platform,
    private readonly members: MemberService,
    private readonly signIns: SignInService,
    private readonly tries: TryService,
  ) {}

  async signUp(
    { password, ...person }: SignUp,
    client: Client,
  ): Promise<SignedIn> {
    const { db, clock, settings } = this.platform;
    if (
      !isAdultOn(
        person.birthDate,
        localDayAt(settings.CHAIN_TIME_ZONE, clock.now()).date,
      )
    )
      throw new ApiError(authErrors.under_age, { field: "birthDate" });
    const passwordHash = await hashPassword(password);
    try {
      return await transact(db, async (tx) => {
        const member = found(
          (
            await this.members.create(tx, [
              { ...person, passwordHash, language: client.language },
            ])
          )[0],
        );
        return {
          ...(await this.signIns.open(tx, "member", member.id, client.device)),
          member,
        };
      });
    } catch (error) {
      throw violates(error, "uq_member_email")
        ? new ApiError(authErrors.account_exists, { field: "email" })
        : error;
    }
  }

  async logIn({ email, password }: LogIn, client: Client): Promise<SignedIn> {
    const { db } = this.platform;
    const row = await this.tries.countingFailures(
      [accountLimit(email), addressLimit(client.address)],
      async () => {
        const candidate = await repository.findMember(db, "email", email);
        return (await passwordMatches(candidate?.passwordHash, password)) &&
          candidate
          ? candidate
          : null;
      },
    );
    if (!row) throw new ApiError(authErrors.wrong_credentials);
    return {
      ...(await this.signIns.open(db, "member", row.id, client.device)),
      member: presentMember(row),
    };
  }
}
