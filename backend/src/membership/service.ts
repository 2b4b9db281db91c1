import type { Membership } from "@gym/contract/membership/membership";
import {
  grantsAccess,
  standingErrors,
  stateAt,
  type Standing,
} from "@gym/contract/membership/state";
import { DateTime } from "luxon";
import type { MemberService } from "../accounts/memberService";
import { Hook } from "../app/hook";
import type { Platform } from "../app/platform";
import type { Db } from "../db/tables";
import { ApiError, found } from "../http/apiError";
import * as repository from "./repository";

export interface StandingChange extends Standing {
  memberId: string;
  at: Date;
}

export class MembershipService {
  /** Runs inside the transaction that changes a membership's state, after its row is written and its version has moved. */
  readonly changing = new Hook<[tx: Db, change: StandingChange]>();

  constructor(
    private readonly platform: Platform,
    members: MemberService,
  ) {
    members.creating.listen(repository.insertPending);
  }

  async get(memberId: string): Promise<Membership> {
    const row = found(
      await repository.findMembership(this.platform.db, memberId),
    );
    return {
      state: stateAt(row, this.platform.clock.now()),
      startedAt: row.startedAt?.toISOString() ?? null,
      currentPeriodEnd: row.currentPeriodEnd?.toISOString() ?? null,
    };
  }

  /** Refuses with 403 unless the membership is active or cancel_scheduled. */
  async assertAccess(memberId: string, db = this.platform.db): Promise<void> {
    const row = await repository.findMembership(db, memberId);
    if (!row || !grantsAccess(stateAt(row, this.platform.clock.now())))
      throw new ApiError(standingErrors.membership_inactive);
  }

  /** Starts new members' first period now, for the sandbox. */
  startFirstPeriods(db: Db, memberIds: string[]): Promise<void> {
    const now = this.platform.clock.now();
    return repository.startPeriods(
      db,
      memberIds,
      now,
      DateTime.fromJSDate(now, { zone: this.platform.settings.CHAIN_TIME_ZONE })
        .plus({ months: 1 })
        .toJSDate(),
    );
  }
}
