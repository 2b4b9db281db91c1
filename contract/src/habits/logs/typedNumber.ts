import { z } from "zod";
import { says } from "../../platform/fieldMessages";

const THOUSANDS = /^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
const DECIMAL = /^-?(\d+[.,]?\d*|[.,]\d+)$/;

/** Reads `68.4`, `68,4`, `６８．４` and `8,000`. Anything else is null. */
export function parseTypedNumber(typed: string): number | null {
  // A Japanese keyboard turns the point and the comma into 。 and 、
  const plain = typed
    .normalize("NFKC")
    .replaceAll("。", ".")
    .replaceAll("、", ",")
    .trim();
  if (THOUSANDS.test(plain)) return Number(plain.replaceAll(",", ""));
  return DECIMAL.test(plain) ? Number(plain.replace(",", ".")) : null;
}

const NOT_A_NUMBER = says({
  en: "Enter a number.",
  ja: "数値を入力してください。",
});

/** A form's text field that is held to the server's rule for that number. */
export const typedNumber = (rule: z.ZodType<number, number>) =>
  z
    .string()
    .transform(parseTypedNumber)
    .pipe(z.number(NOT_A_NUMBER))
    .pipe(rule);

/** The same for a field that may be left empty, which gives null. */
export const optionalTypedNumber = (rule: z.ZodType<number, number>) =>
  z
    .string()
    .transform((typed) => typed.trim() || null)
    .pipe(typedNumber(rule).nullable());

export const wholeNumber = (least: number, most: number) =>
  z
    .number()
    .min(least)
    .max(most)
    .int(says({ en: "Enter a whole number.", ja: "整数で入力してください。" }));
