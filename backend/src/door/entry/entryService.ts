import { commonErrors } from "@gym/contract/platform/errors";
import {
  opensDoor,
  type Direction,
  type Scan,
  type ScanReason,
} from "@gym/contract/door/entry/scan";
import {
  CODE_LIFE,
  parseCode,
  type ParsedCode,
} from "@gym/contract/door/entry/code";
import type { EntryCode } from "@gym/contract/door/entry/visit";
import {
  rulesAt,
  standingAt,
  standingErrors,
} from "@gym/contract/members/membership/state";
import type { Platform } from "#platform/platform";
import type { HeadcountService } from "../crowding/headcountService";
import { violates } from "#platform/db/failures";
import type { GateCaller, GateService } from "../gates/service";
import { ApiError } from "#platform/http/apiError";
import { expirySweep } from "#platform/jobs/expirySweep";
import type { Sweep } from "#platform/jobs/sweeper";
import { openStateAt, type LocationDirectory } from "#gyms";
import { digest } from "#platform/security/secrets";
import * as repository from "./scanRepository";
import { codeIdOf, isSignedBy, signCode, signingKeyOf } from "./codeKeys";
import { deleteExitScans } from "./lateScanRepository";
import type { LateScanService } from "./lateScanService";

const MOST_TRIES = 5;
/** Of PostgreSQL. A misread code may claim a larger version. */
const LARGEST_INTEGER = 2 ** 31 - 1;
const LOST_RACES = ["gate_scan_pkey", "uq_visit_open"];
const PASSED = { in: "entered", out: "left" } as const;

/** A scan of a text in the shape of a code. */
interface Attempt extends GateCaller {
  code: ParsedCode;
  codeId: string;
  direction: Direction;
  /** Names the scan among its repeats; null without a `scanId`. */
  fingerprint: string | null;
  gymClosed: boolean;
  now: Date;
}

const hasExpired = ({ code, now }: Attempt) => code.expiresAt <= now.getTime();

function refusalOf(
  attempt: Attempt,
  facts: repository.ScanFacts,
): ScanReason | null {
  if (!rulesAt(facts, attempt.now).mayEnter) return "membership_inactive";
  if (hasExpired(attempt)) return "code_expired";
  if (![facts.nonce, facts.keptNonce].includes(attempt.codeId))
    return "code_replaced";
  if (facts.used) return "code_used";
  return attempt.gymClosed ? "gym_closed" : null;
}

/** Issues entry codes, and answers the gates that scan them. */
export class EntryService {
  private readonly key;

  readonly sweeps: Sweep[];

  constructor(
    private readonly platform: Platform,
    private readonly directory: LocationDirectory,
    private readonly gates: GateService,
    private readonly headcount: HeadcountService,
    private readonly lateScans: LateScanService,
  ) {
    this.key = signingKeyOf(platform.secret);
    this.sweeps = [expirySweep(platform, "gateScan")];
    platform.events.memberErasing.listen(
      "door/entry/entryService",
      async (tx, id) => {
        await repository.deleteCode(tx, id);
        await deleteExitScans(tx, id);
      },
    );
  }

  /** `showing` is the code on the caller's screen, which must go on working if this answer is lost. */
  async issue(memberId: string, showing?: string): Promise<EntryCode> {
    const { db, clock } = this.platform;
    const [standing] = await repository.readStanding(db, memberId);
    const now = clock.now();
    if (!standing || !rulesAt(standing, now).mayEnter)
      throw new ApiError(standingErrors.membership_inactive);
    // A code never outlives the membership, so an unchanged version is all that the scan has to check.
    const expiresAt = Math.min(
      now.getTime() + CODE_LIFE,
      standingAt(standing, now).endsAt?.getTime() ?? Infinity,
    );
    const membershipVersion = standing.version;
    const token = signCode(this.key, {
      memberId,
      expiresAt,
      membershipVersion,
    });
    const spared = showing ? codeIdOf(showing) : null;
    await repository.replaceCode(db, memberId, codeIdOf(token), now, spared);
    return {
      token,
      issuedAt: now.toISOString(),
      expiresAt: new Date(expiresAt).toISOString(),
    };
  }

  async confirm(memberId: string, token: string): Promise<void> {
    await repository.dropSparedCode(
      this.platform.db,
      memberId,
      codeIdOf(token),
    );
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
    const code = parseCode(token);
    if (!code) return null;
    const codeId = codeIdOf(code.text);
    const gym = await this.directory.require(locationId);
    // The code is part of it, so a gate whose ids restart after a power cut never opens on someone else's answer.
    const fingerprint = scanId
      ? digest(`${gateId} ${direction} ${codeId} ${scanId}`)
      : null;
    const gymClosed = direction === "in" && !openStateAt(gym, now).open;
    return {
      code,
      codeId,
      gateId,
      locationId,
      direction,
      fingerprint,
      gymClosed,
      now,
    };
  }

  /** A good scan takes one statement. Only the others have their signature checked, and are read and judged. */
  private async settle(attempt: Attempt): Promise<ScanReason> {
    const { db } = this.platform;
    const { code, fingerprint, direction, now } = attempt;
    let version = code.membershipVersion;
    const mayPass =
      !attempt.gymClosed && !hasExpired(attempt) && version <= LARGEST_INTEGER;
    for (let tries = 0; tries < MOST_TRIES; tries++) {
      if (mayPass && (await this.pass(attempt, version)))
        return PASSED[direction];
      if (!isSignedBy(this.key, code)) return "code_invalid";
      const [facts] = await repository.readScanFacts(
        db,
        code.memberId,
        fingerprint,
      );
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
    const { code, codeId, gateId, locationId, direction, now } = attempt;
    const passage = await repository
      .spendCode(this.platform.db, {
        memberId: code.memberId,
        codeId,
        gateId,
        membershipVersion: version,
        at: now.toISOString(),
        direction,
        locationId,
        fingerprint: attempt.fingerprint,
        reason: PASSED[direction],
      })
      .catch((error: unknown) => {
        if (LOST_RACES.some((name) => violates(error, name))) return undefined;
        throw error;
      });
    if (!passage) return false;
    if (passage.closedId && passage.closedLocationId)
      this.headcount.closed(passage.closedLocationId, passage.closedId);
    if (passage.openedId)
      this.headcount.opened(locationId, passage.openedId, now);
    if (direction === "out" && (passage.closedBy ?? "timeout") === "timeout")
      await this.lateScans
        .placeExit(code.memberId, now)
        .catch((error: unknown) =>
          this.platform.log.warn({ err: error }, "An exit scan was not placed"),
        );
    return true;
  }
}
