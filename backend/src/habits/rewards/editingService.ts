import type { Page, PageRequest } from "@gym/contract/platform/paging";
import type {
  ChallengeFields,
  PrizeFields,
  Win,
} from "@gym/contract/office/rewards";
import { z } from "zod";
import { CHALLENGE_SEEDS, PRIZE_SEEDS } from "#seed/rewards";
import type { Platform } from "#platform/platform";
import { assertRoom, changeRow, removeRow, type Changes } from "../editedRows";
import { seedOnce } from "#platform/db/serverState";
import { found } from "#platform/http/apiError";
import { readCursor, toPage } from "#platform/http/paging";
import { noteMilestone } from "#platform/milestones";
import { isoOrNull } from "#platform/time/iso";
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

  async addChallenge(fields: ChallengeFields) {
    await assertRoom(this.platform.db, "challenge");
    return content.insertChallenge(this.platform.db, fields);
  }

  async addPrize(fields: PrizeFields) {
    await assertRoom(this.platform.db, "prize");
    return content.insertPrize(this.platform.db, fields);
  }

  changeChallenge(
    id: string,
    { version, ...changes }: Changes<ChallengeFields>,
  ) {
    return changeRow(this.platform.db, "challenge", id, version, (tx) =>
      content.updateChallenge(tx, id, changes),
    );
  }

  changePrize(id: string, { version, ...changes }: Changes<PrizeFields>) {
    return changeRow(this.platform.db, "prize", id, version, (tx) =>
      content.updatePrize(tx, id, changes),
    );
  }

  remove(table: "challenge" | "prize", id: string): Promise<void> {
    return removeRow(this.platform.db, table, id);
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
    await markHandedOver(db, id, clock.now());
    return presentWin(found((await listWins(db, { id, limit: 1 }))[0]));
  }
}
