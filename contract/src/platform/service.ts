import { z } from "zod";
import { BOOKABLE_TYPES } from "../gyms/location";
import { defineRoute } from "./route";

const configSchema = z.object({
  mode: z.enum(["sandbox", "production"]),
  price: z
    .int()
    .describe("The monthly fee with tax, in the currency's minor unit"),
  currency: z.string(),
  timeZone: z
    .string()
    .describe("The chain's zone, for age, billing dates and games"),
  utcOffsetMinutes: z.int(),
  bookingDays: z
    .int()
    .describe("How many days are open for booking, counting today"),
  chainName: z.string(),
  logoUrl: z.string().nullable(),
  boothTypes: z
    .array(z.enum(BOOKABLE_TYPES))
    .describe("The kinds of booth that the chain has"),
  helpEmail: z.string().nullable(),
  helpPhone: z.string().nullable(),
  emergencyNumber: z.string(),
  sendsMail: z.boolean(),
  sendsTexts: z.boolean(),
});

export const serviceRoutes = {
  health: defineRoute({
    method: "GET",
    path: "/health",
    access: "public",
    summary: "Whether the server is ready",
    response: z.object({ status: z.literal("ok") }),
  }),
  config: defineRoute({
    method: "GET",
    path: "/config",
    access: "public",
    summary: "The plan's price and the server's mode",
    response: configSchema,
  }),
};
