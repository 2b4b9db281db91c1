import { MINUTE } from "@gym/contract/platform/durations";
import { commonErrors, type ErrorKind } from "@gym/contract/platform/errors";
import type { Platform } from "../platform";
import type { Db } from "../db/tables";
import { ApiError } from "../http/apiError";
import { expirySweep } from "../jobs/expirySweep";
import type { Sweep } from "../jobs/sweeper";
import { after } from "../time/clock";
import { keyedHash } from "./secrets";
import * as repository from "./tryRepository";

export interface Limit {
  /** Names the limit and whom it is on. */
  key: string;
  most: number;
  within: number;
  /** What `spend` refuses with, when "too many tries" says too little. */
  refusal?: ErrorKind;
}

export class LimitReached extends ApiError {
  constructor(readonly limit: Limit) {
    super(limit.refusal ?? commonErrors.too_many_tries);
  }
}

export const accountLimit = (account: string): Limit => ({
  key: `sign-in account ${account}`,
  most: 10,
  within: 15 * MINUTE,
});

/** High, since a whole gym may share one address. */
export const addressLimit = (address: string): Limit => ({
  key: `sign-in address ${address}`,
  most: 300,
  within: 15 * MINUTE,
});

/**
 * Limits on tries. They are kept in the database, so that they hold across processes.
 * rate-limiter-flexible reads the system's clock, and these must age with the injected one.
 */
export class TryService {
  readonly sweeps: Sweep[];

  constructor(private readonly platform: Platform) {
    this.sweeps = [expirySweep(platform, "tryCounter")];
  }

  /** Counts a try, and refuses it when it passes a limit. */
  async spend(db: Db, limits: Limit[]): Promise<void> {
    const now = this.platform.clock.now();
    for (const limit of limits) {
      const count = await repository.addTry(
        db,
        this.storedKey(limit),
        now,
        after(now, limit.within),
      );
      if (count > limit.most) throw new LimitReached(limit);
    }
  }

  /** Runs `attempt` and counts it only when it fails, by returning null. */
  async countingFailures<Result>(
    limits: Limit[],
    attempt: () => Promise<Result | null>,
  ): Promise<Result | null> {
    await this.assertRoom(limits);
    const result = await attempt();
    // Checked again, or a burst of parallel guesses would all get past the first check.
    await (result === null
      ? this.spend(this.platform.db, limits)
      : this.assertRoom(limits));
    return result;
  }

  /** Takes back a try that came to nothing through no fault of the caller's. */
  async giveBack(db: Db, limits: Limit[]): Promise<void> {
    for (const limit of limits)
      await repository.removeTry(db, this.storedKey(limit));
  }

  forget(db: Db, limit: Limit): Promise<void> {
    return repository.forgetTries(db, this.storedKey(limit));
  }

  private async assertRoom(limits: Limit[]): Promise<void> {
    const { db, clock } = this.platform;
    for (const limit of limits) {
      if (
        (await repository.triesSoFar(db, this.storedKey(limit), clock.now())) >=
        limit.most
      )
        throw new ApiError(commonErrors.too_many_tries);
    }
  }

  // Keys name people and addresses, which are not to be kept.
  private storedKey({ key }: Limit): string {
    return keyedHash(this.platform.secret, "try counter", key);
  }
}
