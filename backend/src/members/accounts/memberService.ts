import type {
  Member,
  MemberChanges,
} from "@gym/contract/members/accounts/member";
import { REFERRAL_CODE_LENGTH } from "@gym/contract/members/referral";
import type { Platform } from "#platform/platform";
import type { Db } from "#platform/db/tables";
import { transact } from "#platform/db/transaction";
import { found } from "#platform/http/apiError";
import type { LocationDirectory } from "#gyms";
import { readableCode } from "#platform/security/secrets";
import * as repository from "./repository";

export type NewMember = Omit<
  repository.NewMemberRow,
  "referralCode" | "createdAt"
>;

export const presentMember = (row: repository.MemberRow): Member => ({
  id: row.id,
  email: row.email,
  emailVerified: row.emailVerified,
  phone: row.phone,
  hasPassword: row.passwordHash !== null,
  name: row.name,
  birthDate: row.birthDate,
  homeLocationId: row.homeLocationId,
  referralCode: row.referralCode,
  referredBy: row.referredBy,
  dailyKcalTarget: row.dailyKcalTarget,
  language: row.language,
  createdAt: row.createdAt.toISOString(),
});

export class MemberService {
  constructor(
    private readonly platform: Platform,
    private readonly directory: LocationDirectory,
  ) {}

  create(db: Db, members: NewMember[]): Promise<Member[]> {
    const createdAt = this.platform.clock.now();
    return transact(db, async (tx) => {
      const rows = await repository.insertMembers(
        tx,
        members.map((member) => ({
          ...member,
          referralCode: readableCode(REFERRAL_CODE_LENGTH),
          createdAt,
        })),
      );
      await this.platform.events.membersCreated.emit(
        tx,
        rows.map((row) => row.id),
      );
      return rows.map(presentMember);
    });
  }

  async get(memberId: string, db = this.platform.db): Promise<Member> {
    return presentMember(
      found(await repository.findMember(db, "id", memberId)),
    );
  }

  async change(
    memberId: string,
    { referredByCode, ...changes }: MemberChanges,
  ): Promise<Member> {
    if (changes.homeLocationId)
      await this.directory.requireInUse(changes.homeLocationId);
    return transact(this.platform.db, async (tx) => {
      const [referredBy] =
        referredByCode === undefined
          ? []
          : await this.platform.events.referralCodeGiven.emit(
              tx,
              memberId,
              referredByCode ?? "",
            );
      return presentMember(
        found(
          await repository.updateMember(tx, memberId, {
            ...changes,
            referredBy,
          }),
        ),
      );
    });
  }
}
