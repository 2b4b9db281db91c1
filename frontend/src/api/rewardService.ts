import { rewardRoutes } from "@gym/contract/habits/rewards/rewards";
import { defineService } from "./defineService";

export const {
  useChallengesQuery,
  usePrizeOddsQuery,
  useTicketsInfiniteQuery,
  useDrawTicketMutation,
  useBoardQuery,
  useRollDiceMutation,
} = defineService((endpoint) => ({
  challenges: endpoint.query(rewardRoutes.challenges, {
    provides: ["Tickets", "Workouts", "Meals", "Steps", "Visits"],
  }),
  prizeOdds: endpoint.query(rewardRoutes.odds, { provides: ["Tickets"] }),
  tickets: endpoint.pagedList(rewardRoutes.tickets, { provides: ["Tickets"] }),
  drawTicket: endpoint.mutation(rewardRoutes.draw, {
    invalidates: ["Tickets"],
  }),
  board: endpoint.query(rewardRoutes.board, { provides: ["Board"] }),
  rollDice: endpoint.mutation(rewardRoutes.roll, {
    invalidates: ["Board", "Tickets"],
  }),
}));
