import type { Member, MemberChanges } from "@gym/contract/accounts/member";
import { REFERRAL_CODE_LENGTH } from "@gym/contract/referrals/referral";
import { Hook } from "../app/hook";
import type { Platform } from "../app/platform";
import type { Db } from "../db/tables";
import { transact } from "../db/transaction";
import { found } from "../http/apiError";
import type { LocationDirectory } from "../locations/directoryService";
import { readableCode } from "../security/secrets";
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
  /** Runs inside the transaction that makes the members. */
  readonly creating = new Hook<[tx: Db, memberIds: string[]]>();
  /** Each feature adds its records of the member to "Export my data", under keys of its own. */
  readonly exporting = new Hook<[memberId: string], Record<string, unknown>>();
  /** Runs inside the transaction that deletes an account. Each feature removes what it holds on the member. */
  readonly erasing = new Hook<[tx: Db, memberId: string, now: Date]>();
  /** Runs inside the transaction in which a member gives a friend's code, or takes it back with "". Answers whose it is. */
  readonly redeeming = new Hook<
    [tx: Db, memberId: string, code: string],
    string | null
  >();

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
      await this.creating.run(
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
      await this.directory.require(changes.homeLocationId);
    return transact(this.platform.db, async (tx) => {
      const [referredBy] =
        referredByCode === undefined
          ? []
          : await this.redeeming.run(tx, memberId, referredByCode ?? "");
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
