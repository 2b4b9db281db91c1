import { z } from "zod";
import {
  id,
  idParams,
  instant,
  optionalText,
  queryFlag,
} from "../platform/fields";
import { defineErrors } from "../platform/errors";
import { pageOf, pageQuery } from "../platform/paging";
import { defineRoute } from "../platform/route";
import { CHALLENGE_KINDS, wonPrizeSchema } from "../habits/rewards/rewards";
import { editingRoutes, inBothLanguages } from "./catalogue";

const challengeFieldsSchema = z.object({
  kind: z.enum(CHALLENGE_KINDS),
  title: inBothLanguages(60),
  target: z.int().min(1).max(100_000),
  active: z.boolean(),
});
export type ChallengeFields = z.infer<typeof challengeFieldsSchema>;

const prizeFieldsSchema = z.object({
  name: inBothLanguages(80),
  claim: z
    .object({ en: optionalText(300), ja: optionalText(300) })
    .describe("How the winner gets it"),
  isPrize: z.boolean().describe('False for "No prize", whose stock is ignored'),
  stock: z.int().min(0).max(10_000_000),
  weight: z.int().min(0).max(1_000_000),
});
export type PrizeFields = z.infer<typeof prizeFieldsSchema>;

export const challengeAdminRoutes = editingRoutes(
  "challenge",
  challengeFieldsSchema,
);

/** A win moves a prize's version, and comes off a stock that is sent with an earlier one. `withChances` gives the odds. */
export const prizeAdminRoutes = editingRoutes("prize", prizeFieldsSchema);

const winSchema = wonPrizeSchema
  .omit({ claim: true })
  .extend({ id, memberId: id, memberName: z.string(), wonAt: instant });
export type Win = z.infer<typeof winSchema>;

export const winAdminRoutes = {
  list: defineRoute({
    method: "GET",
    path: "/admin/wins",
    access: "staff",
    summary: "Prizes won, newest first",
    query: z.object({
      ...pageQuery(),
      waiting: queryFlag.optional(),
      claimCode: optionalText(20).optional(),
    }),
    response: pageOf(winSchema),
  }),
  handOver: defineRoute({
    method: "POST",
    path: "/admin/wins/:id/hand-over",
    access: "staff",
    summary: "Mark a prize as handed over",
    params: idParams,
    response: winSchema,
  }),
};

export const winErrors = defineErrors({
  already_handed_over: {
    status: 409,
    en: "This prize has already been handed over. Don't give it again.",
    ja: "この景品はすでに引き渡し済みです。重ねて渡さないでください。",
  },
});
