import {
  earliestScanOf,
  parseCode,
  type ParsedCode,
} from "@gym/contract/door/entry/code";
import type { Direction } from "@gym/contract/door/entry/scan";
import { doorProgramErrors, type LateScan } from "@gym/contract/door/program";
import { DAY } from "@gym/contract/platform/durations";
import { raiseAlert } from "#platform/alerts/alerts";
import type { Db } from "#platform/db/tables";
import { transact } from "#platform/db/transaction";
import { ApiError } from "#platform/http/apiError";
import { retentionSweep } from "#platform/jobs/expirySweep";
import type { Sweep } from "#platform/jobs/sweeper";
import type { Platform } from "#platform/platform";
import { after } from "#platform/time/clock";
import type { HeadcountService } from "../crowding/headcountService";
import type { GateCaller, GateService } from "../gates/service";
import { codeIdOf, isSignedBy, signingKeyOf } from "./codeKeys";
import { endingsOf, LONGEST_STAY, type Ending, type ExitScan } from "./endings";
import * as repository from "./lateScanRepository";
import type { VisitRow } from "./visitRepository";

const EXIT_SCANS_KEPT_FOR = 30 * DAY;

type NewVisit = Omit<VisitRow, "id"> & { id?: undefined };

interface Passage extends GateCaller {
  memberId: string;
  codeId: string;
  direction: Direction;
  at: Date;
}

const sameEnding = (a: Ending, b: Ending) =>
  a.closedBy === b.closedBy &&
  Number(a.exitAt) === Number(b.exitAt) &&
  Number(a.lateExitAt) === Number(b.lateExitAt);

/** Scans that do not come in their turn: from a door that was offline, or after the visit was closed. */
export class LateScanService {
  readonly sweeps: Sweep[];
  /** A door may have been offline since before the secret was changed. */
  private readonly keys;

  constructor(
    private readonly platform: Platform,
    private readonly gates: GateService,
    private readonly headcount: HeadcountService,
  ) {
    const { secret, settings } = platform;
    this.keys = [secret, ...settings.FORMER_SECRETS].map(signingKeyOf);
    this.sweeps = [
      retentionSweep(platform, {
        table: "exitScan",
        key: "id",
        dueAt: "scannedAt",
        delay: EXIT_SCANS_KEPT_FOR,
      }),
    ];
  }

  /** The member has been through the door, so nothing is judged but the signature. */
  async record(gate: GateCaller, scan: LateScan): Promise<void> {
    const code = parseCode(scan.token);
    if (!code || !this.keys.some((key) => isSignedBy(key, code)))
      throw new ApiError(doorProgramErrors.code_not_ours, { field: "token" });
    const passage: Passage = {
      gateId: gate.gateId,
      locationId: gate.locationId,
      memberId: code.memberId,
      codeId: codeIdOf(code.text),
      direction: scan.direction,
      at: this.timeOf(code, scan),
    };
    const { name, locationName } = await this.gates.describe(gate);
    await this.recount(
      await transact(this.platform.db, (tx) =>
        this.add(tx, passage, `${locationName} · ${name}`),
      ),
    );
    await this.gates.noteScan(gate.gateId, passage.at, true);
  }

  /** For an exit scan that found no running visit: the visit may have timed out, or its entry has just arrived. */
  async placeExit(memberId: string, at: Date): Promise<void> {
    await this.recount(
      await transact(this.platform.db, async (tx) => {
        const { visits, exits } = await this.lockHistory(tx, memberId, at);
        return this.rewrite(tx, visits, exits);
      }),
    );
  }

  /** Whatever the door's clock said, the scan was within the code's life. */
  private timeOf(code: ParsedCode, { at }: LateScan): Date {
    const now = this.platform.clock.now().getTime();
    const claimed = Math.max(Date.parse(at), earliestScanOf(code));
    return new Date(Math.min(claimed, code.expiresAt, now));
  }

  private async lockHistory(tx: Db, memberId: string, at: Date) {
    const since = after(at, -LONGEST_STAY);
    await repository.lockCode(tx, memberId);
    return {
      visits: await repository.lockVisitsSince(tx, memberId, since),
      exits: await repository.exitScansSince(tx, memberId, since),
    };
  }

  /** Returns the gyms whose visits changed. */
  private async add(tx: Db, passage: Passage, door: string): Promise<string[]> {
    const { direction, at, ...scan } = passage;
    const { memberId, locationId, gateId, codeId } = scan;
    // A restored backup may be older than the member.
    if (!(await repository.memberExists(tx, memberId))) return [];
    const { visits, exits } = await this.lockHistory(tx, memberId, at);
    const uses = [...visits, ...exits].filter((use) => use.codeId === codeId);
    if (uses.some((use) => use.gateId === gateId)) return [];
    if (uses.length > 0) await this.alertUsedTwice(tx, passage, door);

    await repository.spendLate(tx, memberId, passage);
    const stays: (VisitRow | NewVisit)[] = visits;
    if (direction === "in") {
      const open = { exitAt: null, closedBy: null, lateExitAt: null };
      stays.push({ ...scan, ...open, entryAt: at });
      stays.sort((a, b) => Number(a.entryAt) - Number(b.entryAt));
    } else {
      exits.push({ ...scan, scannedAt: at });
      await repository.insertExitScan(tx, { ...scan, scannedAt: at });
    }
    const changed = await this.rewrite(tx, stays, exits);
    await this.platform.events.scannedLate.emit(tx, {
      memberId,
      locationId,
      at,
    });
    return changed;
  }

  /** Oldest first, so that a visit is closed before a later one opens. Returns the gyms whose visits changed. */
  private async rewrite(
    tx: Db,
    stays: (VisitRow | NewVisit)[],
    exits: ExitScan[],
  ): Promise<string[]> {
    const endings = endingsOf(stays, exits);
    const changed: string[] = [];
    for (const [index, stay] of stays.entries()) {
      const ending = endings[index]!;
      if (stay.id && sameEnding(stay, ending)) continue;
      if (stay.id) await repository.saveEnding(tx, stay.id, ending);
      else await repository.insertVisit(tx, { ...stay, ...ending });
      changed.push(stay.locationId);
    }
    return changed;
  }

  private alertUsedTwice(tx: Db, passage: Passage, door: string) {
    return raiseAlert(tx, {
      kind: "code_used_twice",
      subject: passage.codeId,
      locationId: passage.locationId,
      memberId: passage.memberId,
      at: this.platform.clock.now(),
      text: {
        en: `One entry code opened two doors, one of them while it was offline (${door}).`,
        ja: `同じ入館コードで2か所のドアが開きました。うち1か所はオフライン中でした（${door}）。`,
      },
    });
  }

  private async recount(locationIds: string[]): Promise<void> {
    if (locationIds.length === 0) return;
    await this.headcount.reload(locationIds);
    for (const id of locationIds) this.headcount.topic.changed(id);
  }
}
