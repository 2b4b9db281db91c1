import { z } from "zod";
import { calendarDate, id, instant, text } from "../../platform/fields";
import { LANGUAGES } from "../../platform/language";
import { defineRoute } from "../../platform/route";
import { wholeNumber } from "../../habits/logs/typedNumber";
import { referralCode } from "../referral";

export const memberName = text(80);

export const memberSchema = z.object({
  id,
  email: z.string().nullable(),
  emailVerified: z.boolean(),
  phone: z.string().nullable(),
  hasPassword: z.boolean(),
  name: z.string(),
  birthDate: calendarDate,
  homeLocationId: id.nullable(),
  referralCode: z.string(),
  referredBy: id.nullable(),
  dailyKcalTarget: z.int(),
  language: z.enum(LANGUAGES),
  createdAt: instant,
});
export type Member = z.infer<typeof memberSchema>;

export const dailyKcalTarget = wholeNumber(800, 6000);

export const memberChangesSchema = z
  .object({
    name: memberName,
    homeLocationId: id,
    referredByCode: referralCode
      .nullable()
      .describe(
        "A friend's code, before the first payment; empty takes it back",
      ),
    dailyKcalTarget,
    language: z.enum(LANGUAGES),
  })
  .partial();
export type MemberChanges = z.infer<typeof memberChangesSchema>;

export const memberRoutes = {
  me: defineRoute({
    method: "GET",
    path: "/me",
    access: "member",
    summary: "The signed-in member",
    response: memberSchema,
  }),
  changeMe: defineRoute({
    method: "PATCH",
    path: "/me",
    access: "member",
    summary: "Change the member's profile",
    body: memberChangesSchema,
    response: memberSchema,
  }),
};
