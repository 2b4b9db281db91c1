import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
} from "libphonenumber-js/max";
import { z } from "zod";

export const countryCode = z.custom<CountryCode>(
  (code) => typeof code === "string" && isSupportedCountry(code as CountryCode),
);

// Some countries' numbers do not show which of the two they are.
const TEXTABLE = ["MOBILE", "FIXED_LINE_OR_MOBILE"];

interface Phone {
  number: string;
  country: CountryCode | undefined;
  takesTexts: boolean;
}

/** A number with no country code is read as one of `homeCountry`. Null when no such number can exist. */
export function toE164(
  typed: string,
  homeCountry: CountryCode | undefined,
): Phone | null {
  const parsed = parsePhoneNumberFromString(typed, homeCountry);
  const type = parsed?.getType();
  if (!parsed || !type) return null;
  const { number, country } = parsed;
  return { number, country, takesTexts: TEXTABLE.includes(type) };
}
