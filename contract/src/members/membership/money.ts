import type { Language } from "../../platform/language";

const writers = new Map<string, (amount: number) => string>();

function writerFor(currency: string, language: Language) {
  const format = new Intl.NumberFormat(language, {
    style: "currency",
    currency,
  });
  const { maximumFractionDigits = 0 } = format.resolvedOptions();
  return (amount: number) =>
    format.format(amount / 10 ** maximumFractionDigits);
}

/** `amount` is in the currency's minor unit. */
export function moneyInWords(
  amount: number,
  currency: string,
  language: Language,
): string {
  const key = `${language} ${currency}`;
  const write = writers.get(key) ?? writerFor(currency, language);
  writers.set(key, write);
  return write(amount);
}

/** Credit pays as much of a bill as it can, and the rest of it carries over. */
export function billAfterCredit(price: number, credit: number) {
  const creditUsed = Math.min(price, credit);
  return { amount: price - creditUsed, creditUsed };
}

/** The tax within a price that includes it, rounded down. A refund's is the same, negative. */
export const taxWithin = (amount: number, percent: number): number =>
  Math.trunc((amount * percent) / (100 + percent)) || 0;
