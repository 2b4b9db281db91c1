import { z } from "zod";
import { id } from "../../platform/fields";
import { defineRoute } from "../../platform/route";
import { cardToken } from "./card";

/** The phone's browser sheet closes when it is sent to this address. */
export const returnToApp = (appScheme: string) => `${appScheme}://card-return`;

export const isReturnToApp = (url: string) => url.includes(returnToApp(""));

const cardPageRequest = z.object({
  appScheme: z
    .string()
    .regex(/^[a-z][a-z\d.+-]{0,99}$/)
    .optional()
    .describe("The phone app's URL scheme, to which the page returns"),
  onlySaves: z
    .boolean()
    .optional()
    .describe("The page names no amount, even if a payment is due"),
});
export type CardPageOptions = z.infer<typeof cardPageRequest>;

const cardPageSchema = z.object({ id, url: z.string() });
export type CardPage = z.infer<typeof cardPageSchema>;

const cardPageResult = z.object({
  isOpen: z.boolean().describe("The member has not come back from it yet"),
  cardToken: z.string().nullable().describe("Null until a card is given"),
});
export type CardPageResult = z.infer<typeof cardPageResult>;

export const cardPageRoutes = {
  open: defineRoute({
    method: "POST",
    path: "/membership/card-page",
    access: "member",
    summary: "The address of the gateway's page, where a card is typed",
    body: cardPageRequest,
    response: cardPageSchema,
  }),
  result: defineRoute({
    method: "GET",
    path: "/membership/card-page",
    access: "member",
    summary: "The cardToken with which a card page ended",
    query: z.object({ id }),
    response: cardPageResult,
  }),
  comeBack: defineRoute({
    method: "GET",
    path: "/membership/card-return",
    access: "public",
    summary: "Where the gateway's page ends; the page's id is its secret",
    query: z.object({ id, cardToken: cardToken.optional() }),
  }),
};
