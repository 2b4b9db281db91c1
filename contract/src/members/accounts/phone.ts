import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
} from "libphonenumber-js/min";
import { z } from "zod";

export const countryCode = z.custom<CountryCode>(
  (code) => typeof code === "string" && isSupportedCountry(code as CountryCode),
);

/** A number with no country code is read as one of `homeCountry`. Null when no such number can exist. */
export function toE164(
  typed: string,
  homeCountry: CountryCode | undefined,
): { number: string; country: CountryCode | undefined } | null {
  const parsed = parsePhoneNumberFromString(typed, homeCountry);
  return parsed?.isValid()
    ? { number: parsed.number, country: parsed.country }
    : null;
}
