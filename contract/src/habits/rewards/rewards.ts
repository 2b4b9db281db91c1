import { z } from "zod";
import { defineErrors } from "../../platform/errors";
import { calendarDate, id, instant, queryFlag } from "../../platform/fields";
import { pageOf, pageQuery } from "../../platform/paging";
import { defineRoute } from "../../platform/route";

/** What a challenge counts: gate entries, minutes of training, meals, or measured steps. */
export const CHALLENGE_KINDS = ["visit", "workout", "meal", "steps"] as const;
export type ChallengeKind = (typeof CHALLENGE_KINDS)[number];

export const CHALLENGES_A_DAY = 3;
export const BOARD_SQUARES = 20;

const challengeSchema = z.object({
  id,
  kind: z.enum(CHALLENGE_KINDS),
  title: z.string(),
  target: z.int(),
  progress: z.int(),
  done: z.boolean(),
});
export type Challenge = z.infer<typeof challengeSchema>;

const challengeDaySchema = pageOf(challengeSchema).extend({
  date: calendarDate,
  endsAt: instant.describe("The chain's next midnight"),
  unusedTickets: z.int(),
  nextTicketId: id
    .nullable()
    .describe("Name it in the draw, so that a retry costs no second ticket"),
});
export type ChallengeDay = z.infer<typeof challengeDaySchema>;

export const wonPrizeSchema = z.object({
  name: z.string(),
  claim: z.string().describe("How to get it"),
  claimCode: z.string(),
  handedOverAt: instant.nullable(),
});

const ticketSchema = z.object({
  id,
  earnedFor: z.enum([...CHALLENGE_KINDS, "board_lap"]),
  state: z.enum(["unused", "drawn"]),
  earnedAt: instant,
  drawnAt: instant.nullable(),
  prizeId: id.nullable(),
  prize: wonPrizeSchema.nullable(),
});
export type Ticket = z.infer<typeof ticketSchema>;

const oddsSchema = z.object({
  id,
  name: z.string(),
  isPrize: z.boolean(),
  chance: z.number().describe("From 0 to 1"),
});
export type Odds = z.infer<typeof oddsSchema>;

const boardSchema = z.object({
  position: z.int().describe(`From 0 to ${BOARD_SQUARES - 1}`),
  lastRollDate: calendarDate.nullable(),
  rolledToday: z.boolean(),
  dice: z.int().nullable().describe("The last roll"),
  ticket: ticketSchema
    .nullable()
    .describe("The draw that the last roll made by finishing a lap"),
});
export type Board = z.infer<typeof boardSchema>;

export const rewardRoutes = {
  challenges: defineRoute({
    method: "GET",
    path: "/challenges",
    access: "member",
    summary: "Today's challenges, and the tickets waiting to be drawn",
    response: challengeDaySchema,
  }),
  odds: defineRoute({
    method: "GET",
    path: "/prizes",
    access: "member",
    summary: "What a draw can give now, with the odds",
    response: pageOf(oddsSchema),
  }),
  tickets: defineRoute({
    method: "GET",
    path: "/tickets",
    access: "member",
    summary: "The member's tickets, newest first",
    query: z.object({ ...pageQuery(), drawn: queryFlag.optional() }),
    response: pageOf(ticketSchema),
  }),
  draw: defineRoute({
    method: "POST",
    path: "/tickets/draw",
    access: "member",
    summary: "Draw a ticket; one already drawn gives its result again",
    body: z.object({ ticketId: id.optional() }),
    response: ticketSchema,
  }),
  board: defineRoute({
    method: "GET",
    path: "/board",
    access: "member",
    summary: "The member's place on the dice board",
    response: boardSchema,
  }),
  roll: defineRoute({
    method: "POST",
    path: "/board/roll",
    access: "member",
    summary: "Roll today's dice",
    response: boardSchema,
  }),
};

export const rewardErrors = defineErrors({
  no_ticket: {
    status: 409,
    en: "You have no ticket yet. Finish a challenge to earn one.",
    ja: "チケットがありません。チャレンジを達成すると獲得できます。",
  },
  no_draw: {
    status: 409,
    en: "No draw is running just now. Your tickets are kept.",
    ja: "現在、抽選は行っていません。チケットはそのまま残ります。",
  },
  already_rolled: {
    status: 409,
    en: "You have rolled today. Come back tomorrow.",
    ja: "今日はもう振りました。また明日どうぞ。",
  },
});
