import type { Language } from "../core/language";

const formats = new Map<string, Intl.NumberFormat>();

/** `amount` is in the currency's minor unit. */
export function moneyInWords(
  amount: number,
  currency: string,
  language: Language,
): string {
  const key = `${language} ${currency}`;
  const format =
    formats.get(key) ??
    new Intl.NumberFormat(language, { style: "currency", currency });
  formats.set(key, format);
  const { maximumFractionDigits = 0 } = format.resolvedOptions();
  return format.format(amount / 10 ** maximumFractionDigits);
}

/** Credit pays as much of a bill as it can, and the rest of it carries over. */
export function billAfterCredit(price: number, credit: number) {
  const creditUsed = Math.min(price, credit);
  return { amount: price - creditUsed, creditUsed };
}
