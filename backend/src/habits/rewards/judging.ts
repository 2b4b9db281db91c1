import { DAY } from "@gym/contract/platform/durations";
import { CHALLENGES_A_DAY } from "@gym/contract/habits/rewards/rewards";
import type { Deed } from "./playerRepository";
import type { ChallengeRow } from "./tables";
import type { NewTicket, TicketRow } from "./ticketRepository";

export interface Records {
  challenges: ChallengeRow[];
  /** What the challenges were before each change, oldest first. */
  lineups: { lastDate: string; challenges: ChallengeRow[] }[];
  deeds: Deed[];
  tickets: Pick<TicketRow, "date" | "challengeId" | "logIds">[];
}

/** The active challenges take turns, three a day. A change to them counts from the next day. */
export function challengesOn(records: Records, date: string): ChallengeRow[] {
  const { challenges } =
    records.lineups.find(({ lastDate }) => date <= lastDate) ?? records;
  const active = challenges.filter((challenge) => challenge.active);
  const first = Date.parse(date) / DAY;
  return active.filter(
    (_, index) => (first + index) % active.length < CHALLENGES_A_DAY,
  );
}

/** A log that has earned a ticket counts for nothing once it is moved to another day. */
export function progressOn(
  { deeds, tickets }: Records,
  { kind }: ChallengeRow,
  date: string,
) {
  const spent = new Set<string | null>(
    tickets.flatMap((ticket) => (ticket.date === date ? [] : ticket.logIds)),
  );
  const counted = deeds.filter(
    (deed) =>
      deed.kind === kind && deed.date === date && !spent.has(deed.logId),
  );
  return {
    amount: counted.reduce((sum, deed) => sum + deed.amount, 0),
    logIds: counted.flatMap((deed) => deed.logId ?? []),
  };
}

export function ticketsOwed(
  records: Records,
): Omit<NewTicket, "memberId" | "earnedAt">[] {
  return [...new Set(records.deeds.map((deed) => deed.date))]
    .sort()
    .flatMap((date) => {
      const held = records.tickets.filter(
        (ticket) => ticket.date === date && ticket.challengeId,
      );
      return challengesOn(records, date)
        .filter(({ id }) => !held.some((ticket) => ticket.challengeId === id))
        .map((challenge) => ({
          challenge,
          ...progressOn(records, challenge, date),
        }))
        .filter(({ challenge, amount }) => amount >= challenge.target)
        .slice(0, CHALLENGES_A_DAY - held.length)
        .map(({ challenge, logIds }, index) => ({
          date,
          slot: held.length + index + 1,
          challengeId: challenge.id,
          earnedFor: challenge.kind,
          logIds,
        }));
    });
}
