import { commonErrors } from "@gym/contract/platform/errors";
import {
  opensDoor,
  type Direction,
  type Scan,
  type ScanReason,
} from "@gym/contract/door/entry/scan";
import { CODE_LIFE, type EntryCode } from "@gym/contract/door/entry/visit";
import {
  rulesAt,
  standingErrors,
} from "@gym/contract/members/membership/state";
import { randomBytes } from "node:crypto";
import type { Platform } from "#platform/platform";
import type { HeadcountService } from "../crowding/headcountService";
import { violates } from "#platform/db/failures";
import type { GateCaller, GateService } from "../gates/service";
import { ApiError } from "#platform/http/apiError";
import { expirySweep } from "#platform/jobs/expirySweep";
import type { Sweep } from "#platform/jobs/sweeper";
import { openStateAt, type LocationDirectory } from "#gyms";
import { digest, keyFor } from "#platform/security/secrets";
import * as repository from "./scanRepository";
import { readCode, signCode, type CodeClaims } from "./signedCode";

const MOST_TRIES = 5;
const PASSED = { in: "entered", out: "left" } as const;

/** A scan of a code that this server signed. */
interface Attempt extends CodeClaims {
  locationId: string;
  direction: Direction;
  /** Names the scan among its repeats; null without a `scanId`. */
  fingerprint: string | null;
  gymClosed: boolean;
  now: Date;
}

const hasExpired = ({ expiresAt, now }: Attempt) => expiresAt <= now.getTime();

function refusalOf(
  attempt: Attempt,
  facts: repository.ScanFacts,
): ScanReason | null {
  if (!rulesAt(facts, attempt.now).mayEnter) return "membership_inactive";
  if (hasExpired(attempt)) return "code_expired";
  if (facts.nonce !== attempt.nonce) return "code_replaced";
  if (facts.used) return "code_used";
  return attempt.gymClosed ? "gym_closed" : null;
}

/** Issues entry codes, and answers the gates that scan them. */
export class EntryService {
  private readonly key: Buffer;

  readonly sweeps: Sweep[];

  constructor(
    private readonly platform: Platform,
    private readonly directory: LocationDirectory,
    private readonly gates: GateService,
    private readonly headcount: HeadcountService,
  ) {
    this.key = keyFor(platform.secret, "entry code");
    this.sweeps = [expirySweep(platform, "gateScan")];
    platform.events.memberErasing.listen("door/entry/entryService", (tx, id) =>
      repository.deleteCode(tx, id),
    );
  }

  async issue(memberId: string): Promise<EntryCode> {
    const { db, clock } = this.platform;
    const now = clock.now();
    const nonce = randomBytes(8).toString("hex");
    const [standing] = await repository.replaceCode(db, memberId, nonce, now);
    if (!standing || !rulesAt(standing, now).mayEnter)
      throw new ApiError(standingErrors.membership_inactive);
    // A code never outlives the membership, so an unchanged version is all that the scan has to check.
    const expiresAt = Math.min(
      now.getTime() + CODE_LIFE,
      standing.endsAt?.getTime() ?? Infinity,
    );
    const membershipVersion = standing.version;
    return {
      token: signCode(this.key, {
        memberId,
        nonce,
        expiresAt,
        membershipVersion,
      }),
      issuedAt: now.toISOString(),
      expiresAt: new Date(expiresAt).toISOString(),
    };
  }

  heartbeat({ gateId }: GateCaller): Promise<void> {
    return this.gates.noteHeartbeat(gateId, this.platform.clock.now());
  }

  async scan(gate: GateCaller, scan: Scan): Promise<ScanReason> {
    const now = this.platform.clock.now();
    const attempt = await this.attemptOf(gate, scan, now);
    const reason = attempt ? await this.settle(attempt) : "code_invalid";
    await this.gates.noteScan(gate.gateId, now, opensDoor(reason));
    return reason;
  }

  private async attemptOf(
    { gateId, locationId }: GateCaller,
    { token, direction, scanId }: Scan,
    now: Date,
  ): Promise<Attempt | null> {
    const claims = readCode(this.key, token);
    if (!claims) return null;
    const gym = await this.directory.require(locationId);
    // The code is part of it, so a gate whose ids restart after a power cut never opens on someone else's answer.
    const fingerprint = scanId
      ? digest(`${gateId} ${direction} ${claims.nonce} ${scanId}`)
      : null;
    const gymClosed = direction === "in" && !openStateAt(gym, now).open;
    return { ...claims, locationId, direction, fingerprint, gymClosed, now };
  }

  /** A good scan takes one statement. Only the others are read and judged. */
  private async settle(attempt: Attempt): Promise<ScanReason> {
    const { db } = this.platform;
    const { memberId, fingerprint, direction, now } = attempt;
    let version = attempt.membershipVersion;
    const mayPass = !attempt.gymClosed && !hasExpired(attempt);
    for (let tries = 0; tries < MOST_TRIES; tries++) {
      if (mayPass && (await this.pass(attempt, version)))
        return PASSED[direction];
      const [facts] = await repository.readScanFacts(db, memberId, fingerprint);
      if (!facts) return "code_invalid";
      if (facts.earlierReason) return facts.earlierReason;
      const refusal = refusalOf(attempt, facts);
      if (refusal && !fingerprint) return refusal;
      if (refusal && fingerprint) {
        const [kept] = await repository.keepRefusal(
          db,
          fingerprint,
          refusal,
          now,
        );
        return kept?.reason ?? refusal;
      }
      version = facts.version;
    }
    throw new ApiError(commonErrors.unavailable);
  }

  private async pass(attempt: Attempt, version: number): Promise<boolean> {
    const { locationId, direction, now } = attempt;
    const passage = await repository
      .spendCode(this.platform.db, {
        memberId: attempt.memberId,
        nonce: attempt.nonce,
        membershipVersion: version,
        at: now.toISOString(),
        direction,
        locationId,
        fingerprint: attempt.fingerprint,
        reason: PASSED[direction],
      })
      .catch((error: unknown) => {
        if (violates(error, "gate_scan_pkey")) return undefined;
        throw error;
      });
    if (!passage) return false;
    if (passage.closedId && passage.closedLocationId)
      this.headcount.closed(passage.closedLocationId, passage.closedId);
    if (passage.openedId)
      this.headcount.opened(locationId, passage.openedId, now);
    return true;
  }
}
