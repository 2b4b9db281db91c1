import { z } from "zod";
import { optionalText, text } from "./fields";

export const DEFAULT_EMERGENCY_NUMBER = "119";

/** Who runs the gyms, as members, receipts and the legal pages name them. An empty text has not been given yet. */
export const chainProfileSchema = z.object({
  name: text(60),
  helpPhone: optionalText(40),
  helpEmail: optionalText(254),
  emergencyNumber: text(20),
  companyName: optionalText(120),
  companyAddress: optionalText(300),
  representative: optionalText(120),
  taxRegistrationNumber: optionalText(20),
});
export type ChainProfile = z.infer<typeof chainProfileSchema>;
