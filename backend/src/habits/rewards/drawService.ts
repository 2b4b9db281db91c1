import type { Language } from "@gym/contract/platform/language";
import type { Page, PageRequest } from "@gym/contract/platform/paging";
import { pickOutcome, withChances } from "@gym/contract/habits/rewards/odds";
import {
  BOARD_SQUARES,
  rewardErrors,
  type Board,
  type Odds,
  type Ticket,
} from "@gym/contract/habits/rewards/rewards";
import { randomInt } from "node:crypto";
import { z } from "zod";
import type { Platform } from "#platform/platform";
import type { Db } from "#platform/db/tables";
import { transact } from "#platform/db/transaction";
import { ApiError, found } from "#platform/http/apiError";
import { readCursor, toPage } from "#platform/http/paging";
import type { MembershipService } from "#members";
import { readableCode } from "#platform/security/secrets";
import { isoOrNull } from "#platform/time/iso";
import type { ChallengeService } from "./challengeService";
import { listPrizes, takeFromStock } from "./contentRepository";
import {
  erasePlayer,
  findPlayer,
  lockPlayer,
  updatePlayer,
  type PlayerRow,
} from "./playerRepository";
import * as tickets from "./ticketRepository";

const DICE_FACES = 6;

const presentTicket = (row: tickets.TicketRow, language: Language): Ticket => ({
  id: row.id,
  earnedFor: row.earnedFor,
  state: row.drawnAt ? "drawn" : "unused",
  earnedAt: row.earnedAt.toISOString(),
  drawnAt: isoOrNull(row.drawnAt),
  prizeId: row.prizeId,
  prize: row.prize && {
    name: row.prize.name[language],
    claim: row.prize.claim[language],
    claimCode: row.claimCode ?? "",
    handedOverAt: isoOrNull(row.handedOverAt),
  },
});

/** None while nothing can be won, so that no ticket is spent on a certain loss. */
async function runningOutcomes(db: Db) {
  const outcomes = await listPrizes(db);
  const canWin = withChances(outcomes).some(
    ({ isPrize, chance }) => isPrize && chance > 0,
  );
  return canWin ? outcomes : [];
}

/** The lottery, and the dice board whose laps draw from it. */
export class DrawService {
  constructor(
    private readonly platform: Platform,
    private readonly challenges: ChallengeService,
    private readonly memberships: MembershipService,
  ) {
    platform.events.memberErasing.listen(
      "habits/rewards/drawService",
      erasePlayer,
    );
    platform.events.memberExporting.listen(
      "habits/rewards/drawService",
      async (memberId, language) => ({
        tickets: (await tickets.listTickets(platform.db, memberId)).map((row) =>
          presentTicket(row, language),
        ),
        board: await this.board(memberId, language),
      }),
    );
  }

  async odds(language: Language): Promise<Odds[]> {
    return withChances(await runningOutcomes(this.platform.db))
      .filter(({ chance }) => chance > 0)
      .map(({ id, name, isPrize, chance }) => ({
        id,
        name: name[language],
        isPrize,
        chance,
      }));
  }

  async list(
    memberId: string,
    { limit, cursor, drawn }: PageRequest & { drawn?: boolean },
    language: Language,
  ): Promise<Page<Ticket>> {
    if (!drawn) await this.challenges.award(memberId);
    const rows = await tickets.listTickets(this.platform.db, memberId, {
      drawn,
      before: readCursor(cursor, z.int()),
      limit: limit + 1,
    });
    return toPage(
      rows,
      limit,
      (row) => row.position,
      (row) => presentTicket(row, language),
    );
  }

  async draw(
    memberId: string,
    ticketId: string | undefined,
    language: Language,
  ): Promise<Ticket> {
    await this.memberships.assertAccess(memberId);
    if (!ticketId) await this.challenges.award(memberId);
    return transact(this.platform.db, async (tx) => {
      await lockPlayer(tx, memberId);
      const id = ticketId ?? (await tickets.unusedTickets(tx, memberId))[0]?.id;
      if (!id) throw new ApiError(rewardErrors.no_ticket);
      const ticket = found(await tickets.findTicket(tx, memberId, id));
      const drawn = ticket.drawnAt ? ticket : await this.drawFor(tx, id);
      if (!drawn) throw new ApiError(rewardErrors.no_draw);
      return presentTicket(drawn, language);
    });
  }

  async board(memberId: string, language: Language): Promise<Board> {
    return this.presentBoard(
      await findPlayer(this.platform.db, memberId),
      language,
    );
  }

  async roll(memberId: string, language: Language): Promise<Board> {
    const { db, clock } = this.platform;
    await this.memberships.assertAccess(memberId);
    const date = this.challenges.today();
    const player = await transact(db, async (tx) => {
      const { position, lastRollDate } = await lockPlayer(tx, memberId);
      if (lastRollDate && lastRollDate >= date)
        throw new ApiError(rewardErrors.already_rolled);
      const dice = randomInt(DICE_FACES) + 1;
      const [lapTicket] =
        position + dice < BOARD_SQUARES
          ? []
          : await tickets.insertTickets(tx, [
              {
                memberId,
                date,
                earnedFor: "board_lap",
                logIds: [],
                earnedAt: clock.now(),
              },
            ]);
      const drawn = lapTicket && (await this.drawFor(tx, lapTicket.id));
      return updatePlayer(tx, memberId, {
        position: (position + dice) % BOARD_SQUARES,
        lastRollDate: date,
        lastDice: dice,
        lapTicketId: drawn?.id ?? null,
      });
    });
    return this.presentBoard(player, language);
  }

  /** Null, with the ticket kept, when no draw is running. */
  private async drawFor(
    tx: Db,
    ticketId: string,
  ): Promise<tickets.TicketRow | null> {
    const drawnAt = this.platform.clock.now();
    const outcome = pickOutcome(await runningOutcomes(tx), randomInt);
    if (!outcome) return null;
    if (!outcome.isPrize)
      return tickets.updateTicket(tx, ticketId, { drawnAt });
    // Someone else took the last one, so the draw is made again among what is left.
    if (!(await takeFromStock(tx, outcome.id)))
      return this.drawFor(tx, ticketId);
    return tickets.updateTicket(tx, ticketId, {
      drawnAt,
      prizeId: outcome.id,
      prize: { name: outcome.name, claim: outcome.claim },
      claimCode: readableCode(10),
    });
  }

  private async presentBoard(
    player: PlayerRow | undefined,
    language: Language,
  ): Promise<Board> {
    const ticket = player?.lapTicketId
      ? await tickets.findTicket(
          this.platform.db,
          player.memberId,
          player.lapTicketId,
        )
      : undefined;
    return {
      position: player?.position ?? 0,
      lastRollDate: player?.lastRollDate ?? null,
      rolledToday: player?.lastRollDate === this.challenges.today(),
      dice: player?.lastDice ?? null,
      ticket: ticket ? presentTicket(ticket, language) : null,
    };
  }
}
