import type { Language } from "@gym/contract/platform/language";
import { wholePage } from "@gym/contract/platform/paging";
import type { ChallengeDay } from "@gym/contract/habits/rewards/rewards";
import type { Platform } from "#platform/platform";
import type { Db } from "#platform/db/tables";
import { transact } from "#platform/db/transaction";
import { addDays, localDay, localDayAt } from "#platform/time/localDay";
import { lineupsSince, listChallenges } from "./contentRepository";
import { challengesOn, progressOn, ticketsOwed, type Records } from "./judging";
import {
  deedsOf,
  findPlayer,
  lockPlayer,
  updatePlayer,
  type PlayerRow,
} from "./playerRepository";
import { insertTickets, ticketsSince, unusedTickets } from "./ticketRepository";

const MOST_DAYS_BACK = 366;
// A log may arrive until the end of the next day.
const DAYS_OPEN = 2;

/** Tickets are worked out from the member's records whenever they are looked at, so no log or scan waits for them. */
export class ChallengeService {
  constructor(private readonly platform: Platform) {}

  today(): string {
    return localDayAt(
      this.platform.settings.CHAIN_TIME_ZONE,
      this.platform.clock.now(),
    ).date;
  }

  async day(memberId: string, language: Language): Promise<ChallengeDay> {
    const date = this.today();
    const records = await this.award(memberId, date);
    const unused = await unusedTickets(this.platform.db, memberId);
    const challenges = challengesOn(records, date).map((challenge) => {
      const { id, kind, title, target } = challenge;
      const done = records.tickets.some(
        (ticket) => ticket.date === date && ticket.challengeId === id,
      );
      return {
        id,
        kind,
        title: title[language],
        target,
        done,
        progress: done
          ? target
          : Math.min(target, progressOn(records, challenge, date).amount),
      };
    });
    return {
      ...wholePage(challenges),
      date,
      endsAt: new Date(
        localDay(this.platform.settings.CHAIN_TIME_ZONE, date).end,
      ).toISOString(),
      unusedTickets: unused.length,
      nextTicketId: unused[0]?.id ?? null,
    };
  }

  /** Gives every ticket that is owed, and returns the records with them in. */
  async award(memberId: string, today = this.today()): Promise<Records> {
    const { db, clock } = this.platform;
    const judgedThrough = addDays(today, -DAYS_OPEN);
    const player = await findPlayer(db, memberId);
    if (player?.judgedThrough === judgedThrough) {
      const seen = await this.read(db, memberId, player, today);
      if (ticketsOwed(seen).length === 0) return seen;
    }

    return transact(db, async (tx) => {
      const records = await this.read(
        tx,
        memberId,
        await lockPlayer(tx, memberId),
        today,
      );
      const owed = ticketsOwed(records).map((ticket) => ({
        ...ticket,
        memberId,
        earnedAt: clock.now(),
      }));
      if (owed.length > 0)
        records.tickets.push(...(await insertTickets(tx, owed)));
      await updatePlayer(tx, memberId, { judgedThrough });
      return records;
    });
  }

  private async read(
    db: Db,
    memberId: string,
    player: PlayerRow | undefined,
    today: string,
  ): Promise<Records> {
    const from = player?.judgedThrough
      ? addDays(player.judgedThrough, 1)
      : addDays(today, -MOST_DAYS_BACK);
    return {
      challenges: await listChallenges(db),
      lineups: await lineupsSince(db, from),
      deeds: await deedsOf(
        db,
        memberId,
        from,
        today,
        this.platform.settings.CHAIN_TIME_ZONE,
      ),
      tickets: await ticketsSince(db, memberId, addDays(from, -DAYS_OPEN)),
    };
  }
}
