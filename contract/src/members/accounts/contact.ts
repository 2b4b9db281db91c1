import { z } from "zod";
import { says } from "../../platform/fieldMessages";
import { plainCharacters } from "../../platform/fields";

/** Japanese keyboards type full-width digits, and several marks that look like a hyphen. */
const compact = (typed: string) =>
  plainCharacters(typed).replace(/[\s().\p{Dash}ー]/gu, "");

export const NOT_A_PHONE_NUMBER = {
  en: "Enter a mobile number, like 090-1234-5678.",
  ja: "携帯電話番号を 090-1234-5678 の形式で入力してください。",
};

/** The look of a number. `toE164` judges it by its country's numbering plan. */
export const phoneNumber = z
  .string()
  .max(40)
  .overwrite(compact)
  .regex(/^\+?\d{7,16}$/, says(NOT_A_PHONE_NUMBER));

export const CODE_DIGITS = 6;

export const oneTimeCode = z
  .string()
  .max(40)
  .overwrite(compact)
  .regex(
    new RegExp(`^\\d{${CODE_DIGITS}}$`),
    says({
      en: "Enter the 6 digits that we sent.",
      ja: "お送りした6桁の数字を入力してください。",
    }),
  );

export const codeSentSchema = z.object({
  sentTo: z.string(),
  resendInSeconds: z.int(),
});
export type CodeSent = z.infer<typeof codeSentSchema>;

/** Names the member's field that an address is kept in. */
export type Channel = "email" | "phone";
