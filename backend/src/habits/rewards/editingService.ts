import type { Page, PageRequest } from "@gym/contract/platform/paging";
import { commonErrors } from "@gym/contract/platform/errors";
import {
  winErrors,
  type ChallengeFields,
  type PrizeFields,
  type Win,
} from "@gym/contract/office/rewards";
import { z } from "zod";
import { CHALLENGE_SEEDS, PRIZE_SEEDS } from "#seed/rewards";
import type { Platform } from "#platform/platform";
import { assertRoom, changeRow, removeRow, type Changes } from "../editedRows";
import { seedOnce } from "#platform/db/serverState";
import type { Db } from "#platform/db/tables";
import { transact } from "#platform/db/transaction";
import { ApiError, found } from "#platform/http/apiError";
import { readCursor, toPage } from "#platform/http/paging";
import { noteMilestone } from "#platform/milestones";
import { isoOrNull } from "#platform/time/iso";
import { localDayAt } from "#platform/time/localDay";
import * as content from "./contentRepository";
import { listWins, markHandedOver } from "./ticketRepository";

const presentWin = (
  row: Awaited<ReturnType<typeof listWins>>[number],
): Win => ({
  id: row.id,
  memberId: row.memberId,
  memberName: row.memberName,
  name: found(row.prize).name.en,
  claimCode: found(row.claimCode),
  wonAt: found(row.drawnAt).toISOString(),
  handedOverAt: isoOrNull(row.handedOverAt),
});

/** Staff's side of challenges, prizes and wins. */
export class RewardEditingService {
  constructor(private readonly platform: Platform) {}

  start(): Promise<void> {
    const { db, settings, clock } = this.platform;
    // A real chain owns none of the sample prizes, so it starts with "No prize" alone.
    const isReal = settings.mode === "production";
    const prizes = PRIZE_SEEDS.filter(({ isPrize }) => !(isReal && isPrize));
    return seedOnce(db, "rewards catalogue", async (tx) => {
      for (const challenge of CHALLENGE_SEEDS)
        await content.insertChallenge(tx, challenge);
      for (const prize of prizes) await content.insertPrize(tx, prize);
      if (isReal) await noteMilestone(tx, "prizes reviewed", clock.now());
    });
  }

  challenges() {
    return content.listChallenges(this.platform.db);
  }

  prizes() {
    return content.listPrizes(this.platform.db);
  }

  addChallenge(fields: ChallengeFields) {
    return this.fromTomorrow(async (tx) => {
      await assertRoom(tx, "challenge");
      return content.insertChallenge(tx, fields);
    });
  }

  changeChallenge(
    id: string,
    { version, ...changes }: Changes<ChallengeFields>,
  ) {
    return this.fromTomorrow((tx) =>
      changeRow(tx, "challenge", id, version, () =>
        content.updateChallenge(tx, id, changes),
      ),
    );
  }

  removeChallenge(id: string): Promise<void> {
    return this.fromTomorrow((tx) => removeRow(tx, "challenge", id));
  }

  async addPrize(fields: PrizeFields) {
    await assertRoom(this.platform.db, "prize");
    return content.insertPrize(this.platform.db, fields);
  }

  /** Wins since the editor's `version` are no conflict. They come off the stock that the editor gives. */
  changePrize(id: string, { version, ...changes }: Changes<PrizeFields>) {
    return transact(this.platform.db, async (tx) => {
      const prize = found(await content.lockPrize(tx, id));
      const wins = prize.version - (version ?? prize.version);
      if (wins < 0 || wins > prize.winsSinceEdit)
        throw new ApiError(commonErrors.edit_conflict);
      const stock = changes.stock && Math.max(0, changes.stock - wins);
      return changeRow(tx, "prize", id, undefined, () =>
        content.updatePrize(tx, id, { ...changes, stock }),
      );
    });
  }

  removePrize(id: string): Promise<void> {
    return removeRow(this.platform.db, "prize", id);
  }

  async wins({
    limit,
    cursor,
    ...filter
  }: PageRequest & { waiting?: boolean; claimCode?: string }): Promise<
    Page<Win>
  > {
    const rows = await listWins(this.platform.db, {
      ...filter,
      before: readCursor(cursor, z.int()),
      limit: limit + 1,
    });
    return toPage(rows, limit, (row) => row.position, presentWin);
  }

  async handOver(id: string): Promise<Win> {
    const { db, clock } = this.platform;
    const isFirst = await markHandedOver(db, id, clock.now());
    const win = found((await listWins(db, { id, limit: 1 }))[0]);
    if (!isFirst) throw new ApiError(winErrors.already_handed_over);
    return presentWin(win);
  }

  /** Today and the days before keep their challenges, so that nobody loses a ticket that they were working for. */
  private fromTomorrow<Result>(change: (tx: Db) => Promise<Result>) {
    const { db, clock, settings } = this.platform;
    return transact(db, async (tx) => {
      await content.keepLineup(
        tx,
        localDayAt(settings.CHAIN_TIME_ZONE, clock.now()).date,
      );
      return change(tx);
    });
  }
}
