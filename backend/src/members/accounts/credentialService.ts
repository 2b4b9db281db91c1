import type { CodeSent } from "@gym/contract/members/accounts/contact";
import {
  credentialErrors,
  type credentialRoutes,
  type Device,
  type Proof,
} from "@gym/contract/members/accounts/credentials";
import type { Member } from "@gym/contract/members/accounts/member";
import { commonErrors } from "@gym/contract/platform/errors";
import type { RouteInput } from "@gym/contract/platform/route";
import type { Platform } from "#platform/platform";
import { violates } from "#platform/db/failures";
import type { Db } from "#platform/db/tables";
import { transact } from "#platform/db/transaction";
import type { Callers } from "#platform/http/api";
import { ApiError, found } from "#platform/http/apiError";
import type { Client } from "#platform/http/client";
import { hashPassword, passwordMatches } from "#platform/security/passwords";
import type { SignInService } from "#platform/security/signInService";
import { accountLimit, type TryService } from "#platform/security/tryService";
import type { CodeService, CodeUse, Spend } from "./codeService";
import { describeDevice } from "./describeDevice";
import { presentMember } from "./memberService";
import { CHANGE_MESSAGES } from "./messages";
import { recipientOf, surestRecipient } from "./recipient";
import * as repository from "./repository";

type Body<
  Name extends "changePassword" | "sendContactCode" | "confirmContact",
> = RouteInput<(typeof credentialRoutes)[Name]>["body"];

const NOTHING_TO_SPEND: Spend = () => Promise.resolve();

const identityUse = (member: repository.MemberRow): CodeUse => ({
  purpose: "identity",
  to: surestRecipient(member),
  member,
});

/** What a signed-in member gets in with: password, e-mail address, phone number and devices. */
export class CredentialService {
  constructor(
    private readonly platform: Platform,
    private readonly signIns: SignInService,
    private readonly tries: TryService,
    private readonly codes: CodeService,
  ) {}

  async sendIdentityCode(memberId: string, client: Client): Promise<CodeSent> {
    return this.codes.send(identityUse(await this.member(memberId)), client);
  }

  /** A wrong proof is 422, since 401 would tell the app that its token is bad. */
  async prove(memberId: string, { password, code }: Proof): Promise<Spend> {
    const member = await this.member(memberId);
    if (code !== undefined) return this.codes.check(identityUse(member), code);
    if (password === undefined)
      throw new ApiError(credentialErrors.proof_needed, {
        field: member.passwordHash ? "password" : "code",
      });
    const matches = await this.tries.countingFailures(
      [accountLimit(memberId)],
      async () =>
        (await passwordMatches(member.passwordHash, password)) || null,
    );
    if (!matches)
      throw new ApiError(credentialErrors.wrong_password, {
        field: "password",
      });
    return NOTHING_TO_SPEND;
  }

  async changePassword(
    { memberId, signInId }: Callers["member"],
    body: Body<"changePassword">,
  ): Promise<Member> {
    const spend = await this.prove(memberId, body);
    const passwordHash = await hashPassword(body.newPassword);
    const member = await transact(this.platform.db, async (tx) => {
      await spend(tx);
      return this.replacePassword(tx, memberId, { passwordHash }, signInId);
    });
    // The app sets the same password again to learn whether a change whose reply was lost went through.
    if (body.password !== body.newPassword)
      await this.codes.warn(
        surestRecipient(member),
        CHANGE_MESSAGES.password,
        member.language,
      );
    return presentMember(member);
  }

  /** Signs out every device but `kept`, and forgets the wrong guesses at the old password. */
  async replacePassword(
    tx: Db,
    memberId: string,
    changes: repository.MemberUpdate & { passwordHash: string | null },
    kept?: string,
  ): Promise<repository.MemberRow> {
    const member = found(await repository.updateMember(tx, memberId, changes));
    await this.signIns.revoke(tx, memberId, { except: kept });
    await this.tries.forget(tx, accountLimit(memberId));
    if (member.email) await this.tries.forget(tx, accountLimit(member.email));
    return member;
  }

  /** Whether another account has the address is told only to someone who can read its code. */
  async sendContactCode(
    memberId: string,
    body: Body<"sendContactCode">,
    client: Client,
  ): Promise<CodeSent> {
    const to = recipientOf(body, this.platform.settings);
    const member = await this.member(memberId);
    const isOwn = member[to.channel] === to.address;
    const spend = isOwn ? NOTHING_TO_SPEND : await this.prove(memberId, body);
    const sent = await this.codes.send(
      { purpose: "contact", to, member },
      client,
    );
    await spend(this.platform.db);
    return sent;
  }

  async confirmContact(
    memberId: string,
    body: Body<"confirmContact">,
  ): Promise<Member> {
    const { db, settings } = this.platform;
    const to = recipientOf(body, settings);
    const { channel, address } = to;
    const before = await this.member(memberId);
    const spend = await this.codes.check(
      { purpose: "contact", to, member: before },
      body.code,
    );
    const member = await transact(db, async (tx) => {
      await spend(tx);
      const changes =
        channel === "email"
          ? { email: address, emailVerified: true }
          : { phone: address };
      return found(await repository.updateMember(tx, memberId, changes));
    }).catch((error: unknown) => {
      throw violates(error, `uq_member_${channel}`)
        ? new ApiError(credentialErrors.contact_taken, { field: channel })
        : error;
    });
    if (before[channel] !== address)
      await this.codes.warn(
        surestRecipient(before),
        CHANGE_MESSAGES[channel],
        member.language,
      );
    return presentMember(member);
  }

  async devices({ memberId, signInId }: Callers["member"]): Promise<Device[]> {
    return (await this.signIns.list(memberId)).map((signIn) => ({
      id: signIn.id,
      ...describeDevice(signIn.device),
      current: signIn.id === signInId,
      signedInAt: signIn.createdAt.toISOString(),
      lastUsedAt: signIn.lastUsedAt.toISOString(),
    }));
  }

  async signOutDevice(memberId: string, deviceId: string): Promise<void> {
    const ended = await this.signIns.revoke(this.platform.db, memberId, {
      only: deviceId,
    });
    if (ended === 0) throw new ApiError(commonErrors.not_found);
  }

  async signOutOtherDevices({
    memberId,
    signInId,
  }: Callers["member"]): Promise<void> {
    await this.signIns.revoke(this.platform.db, memberId, { except: signInId });
  }

  private async member(memberId: string): Promise<repository.MemberRow> {
    return found(await repository.findMember(this.platform.db, "id", memberId));
  }
}
