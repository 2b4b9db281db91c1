import { id, instant } from "@gym/contract/platform/fields";
import type { Page, PageRequest } from "@gym/contract/platform/paging";
import {
  LONGEST_VISIT,
  type Presence,
  type Visit,
} from "@gym/contract/door/entry/visit";
import { z } from "zod";
import type { Platform } from "#platform/platform";
import type { HeadcountService } from "../crowding/headcountService";
import { afterCommit } from "#platform/db/transaction";
import { found } from "#platform/http/apiError";
import { readCursor, toPage } from "#platform/http/paging";
import { rowSweep } from "#platform/jobs/rowSweep";
import type { Sweep } from "#platform/jobs/sweeper";
import type { LocationDirectory } from "#gyms";
import { after } from "#platform/time/clock";
import { isoOrNull } from "#platform/time/iso";
import { utcOffsetMinutes } from "#platform/time/localDay";
import * as repository from "./visitRepository";
import type { ShownVisit } from "./visitRepository";

const cursorKey = z.tuple([instant.transform((at) => new Date(at)), id]);

/** The visit as of `now`, however late the sweep is. */
function settled(row: ShownVisit, now: Date): ShownVisit {
  const timeout = after(row.entryAt, LONGEST_VISIT);
  if (row.exitAt || timeout > now) return row;
  return { ...row, exitAt: timeout, closedBy: "timeout" };
}

/** Visits once the gate has opened them: reading them, and every way to close one but a scan. */
export class VisitService {
  readonly sweeps: Sweep[];

  constructor(
    private readonly platform: Platform,
    private readonly directory: LocationDirectory,
    private readonly headcount: HeadcountService,
  ) {
    this.sweeps = [
      rowSweep(platform, {
        name: "overlong visits",
        table: "visit",
        key: "id",
        dueAt: "entryAt",
        delay: LONGEST_VISIT,
        where: repository.IS_OPEN,
        batch: 1000,
        work: async (tx, ids, now) => {
          const closed = await repository.closeEach(tx, ids, now, "timeout");
          afterCommit(tx, () => this.uncount(closed));
        },
      }),
    ];
    platform.events.memberExporting.listen(
      "door/entry/visitService",
      async (memberId) => ({
        visits: (await repository.listVisits(platform.db, memberId)).map(
          (row) => this.present(row),
        ),
      }),
    );
    platform.events.memberErasing.listen(
      "door/entry/visitService",
      async (tx, memberId, now) => {
        const closed = await repository.closeOfMember(
          tx,
          memberId,
          now,
          "member",
        );
        afterCommit(tx, () => this.uncount(closed));
      },
    );
  }

  async presence(memberId: string): Promise<Presence> {
    const rows = await repository.readPresence(this.platform.db, memberId);
    const row = found(rows[0]);
    const visit = row.id === null ? null : this.present(row);
    const { lastScanAt: at, lastDirection: direction } = row;
    return {
      visit: visit?.exitAt ? null : visit,
      lastScan: at && direction && { at: at.toISOString(), direction },
      codesFrom: isoOrNull(row.codesFrom),
    };
  }

  async list(
    memberId: string,
    { limit, cursor }: PageRequest,
  ): Promise<Page<Visit>> {
    const rows = await repository.listVisits(
      this.platform.db,
      memberId,
      limit + 1,
      readCursor(cursor, cursorKey),
    );
    return toPage(
      rows,
      limit,
      (row) => [row.entryAt, row.id],
      (row) => this.present(row),
    );
  }

  /** It names the visit, so that an "I've left" sent late never closes a later one. */
  async leave(
    memberId: string,
    visitId: string,
    leftAt?: Date,
  ): Promise<Visit> {
    const { db, clock } = this.platform;
    const read = async () =>
      this.present(found(await repository.findVisit(db, memberId, visitId)));
    const visit = await read();
    if (visit.exitAt) return visit;
    const now = clock.now();
    const at = leftAt && leftAt < now ? leftAt : now;
    this.uncount(await repository.closeById(db, visitId, at, "member"));
    return read();
  }

  /** Returns how many visits it closed. */
  async emptyGym(locationId: string): Promise<number> {
    const { db, clock } = this.platform;
    await this.directory.require(locationId);
    return this.uncount(
      await repository.closeAtGym(db, locationId, clock.now(), "staff"),
    );
  }

  private uncount(closed: Pick<ShownVisit, "id" | "locationId">[]): number {
    for (const visit of closed)
      this.headcount.closed(visit.locationId, visit.id);
    return closed.length;
  }

  private present(row: ShownVisit): Visit {
    const { exitAt, closedBy } = settled(row, this.platform.clock.now());
    const gym = found(this.directory.get(row.locationId));
    return {
      id: row.id,
      locationId: gym.id,
      locationName: gym.name,
      entryAt: row.entryAt.toISOString(),
      exitAt: isoOrNull(exitAt),
      closedBy,
      lateExitAt: isoOrNull(row.lateExitAt),
      utcOffsetMinutes: utcOffsetMinutes(gym.timeZone, row.entryAt),
    };
  }
}
