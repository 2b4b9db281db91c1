import type { TokenPair } from "@gym/contract/members/accounts/auth";
import { DAY, MINUTE, SECOND } from "@gym/contract/platform/durations";
import { commonErrors } from "@gym/contract/platform/errors";
import { createSigner, createVerifier } from "fast-jwt";
import { LRUCache } from "lru-cache";
import type { Platform } from "../platform";
import type { Db } from "../db/tables";
import { afterCommit, transact } from "../db/transaction";
import { ApiError } from "../http/apiError";
import { retentionSweep } from "../jobs/expirySweep";
import type { Sweep } from "../jobs/sweeper";
import { after } from "../time/clock";
import { digest, keyFor, randomSecret } from "./secrets";
import * as repository from "./signInRepository";
import type { SignInKind } from "./tables";

const ACCESS_LIFE = 15 * MINUTE;
const REUSE_GRACE = 60 * SECOND;
const IDLE_LIFE = { member: Infinity, staff: 30 * DAY };

interface AccessClaims {
  sub: string;
  sid: string;
  aud: SignInKind;
  exp: number;
}

/** Access and refresh tokens, for members and for staff. */
export class SignInService {
  readonly sweeps: Sweep[];
  private readonly topic;
  private readonly sign: (claims: AccessClaims) => string;
  private readonly verify: (token: string) => AccessClaims;
  // Remembered until their last access token has died, so that checking one needs no query.
  private readonly revoked = new LRUCache<string, true>({
    ttl: ACCESS_LIFE + MINUTE,
    ttlAutopurge: true,
  });

  constructor(private readonly platform: Platform) {
    this.sweeps = [
      retentionSweep(platform, {
        table: "signIn",
        key: "id",
        dueAt: "revokedAt",
        delay: DAY,
      }),
    ];
    const key = keyFor(platform.secret, "access token");
    this.sign = createSigner({ key, algorithm: "HS256", noTimestamp: true });
    // Expiry is judged by the injected clock instead.
    this.verify = createVerifier({
      key,
      algorithms: ["HS256"],
      ignoreExpiration: true,
    });
    this.topic = platform.memory.topic("sign_in_revoked", {
      load: async (ids) => {
        const since = after(platform.clock.now(), -ACCESS_LIFE);
        this.remember(
          ids ?? (await repository.revokedSince(platform.db, since)),
        );
      },
    });
  }

  open(
    db: Db,
    kind: SignInKind,
    ownerId: string,
    device: string,
  ): Promise<TokenPair> {
    return transact(db, async (tx) => {
      const signInId = await repository.insertSignIn(
        tx,
        { kind, ownerId, device },
        this.platform.clock.now(),
      );
      return this.issue(tx, kind, ownerId, signInId, 0);
    });
  }

  identify(
    kind: SignInKind,
    accessToken: string,
  ): { ownerId: string; signInId: string } | null {
    let claims: AccessClaims;
    try {
      claims = this.verify(accessToken);
    } catch {
      return null;
    }
    const live =
      claims.aud === kind &&
      claims.exp * SECOND > this.platform.clock.now().getTime() &&
      !this.revoked.has(claims.sid);
    return live ? { ownerId: claims.sub, signInId: claims.sid } : null;
  }

  /** A token works until its successor has been used for a minute. Later use means it was copied, and ends the sign-in. */
  async refresh(kind: SignInKind, refreshToken: string): Promise<TokenPair> {
    const { db, clock } = this.platform;
    const now = clock.now();
    const token = await repository.findRefreshToken(
      db,
      kind,
      digest(refreshToken),
    );
    if (!token) throw new ApiError(commonErrors.unauthenticated);
    const reused =
      token.successorUsedAt !== null &&
      now > after(token.successorUsedAt, REUSE_GRACE);
    if (reused || Number(now) - Number(token.lastUsedAt) > IDLE_LIFE[kind]) {
      await this.revoke(db, token.ownerId, { only: token.signInId });
      throw new ApiError(commonErrors.unauthenticated);
    }
    return transact(db, async (tx) => {
      await repository.recordUse(tx, token, now);
      return this.issue(
        tx,
        kind,
        token.ownerId,
        token.signInId,
        token.generation + 1,
      );
    });
  }

  async close(kind: SignInKind, refreshToken: string): Promise<void> {
    const { db } = this.platform;
    const token = await repository.findRefreshToken(
      db,
      kind,
      digest(refreshToken),
    );
    if (token) await this.revoke(db, token.ownerId, { only: token.signInId });
  }

  list(ownerId: string) {
    return repository.liveSignIns(this.platform.db, ownerId);
  }

  /** Ends an owner's sign-ins, all of them unless `choice` narrows it, and returns how many. */
  async revoke(
    db: Db,
    ownerId: string,
    choice: repository.SignInChoice = {},
  ): Promise<number> {
    const ids = await repository.revokeSignIns(
      db,
      ownerId,
      choice,
      this.platform.clock.now(),
    );
    afterCommit(db, () => {
      this.remember(ids);
      for (const id of ids) this.topic.changed(id);
    });
    return ids.length;
  }

  private remember(signInIds: string[]): void {
    for (const id of signInIds) this.revoked.set(id, true);
  }

  private async issue(
    db: Db,
    kind: SignInKind,
    ownerId: string,
    signInId: string,
    generation: number,
  ): Promise<TokenPair> {
    const refreshToken = randomSecret();
    await repository.insertRefreshToken(db, {
      hash: digest(refreshToken),
      signInId,
      generation,
    });
    const exp = Math.floor(
      after(this.platform.clock.now(), ACCESS_LIFE).getTime() / SECOND,
    );
    return {
      accessToken: this.sign({ sub: ownerId, sid: signInId, aud: kind, exp }),
      refreshToken,
    };
  }
}
