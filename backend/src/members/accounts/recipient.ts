import {
  NOT_A_PHONE_NUMBER,
  type Channel,
} from "@gym/contract/members/accounts/contact";
import { toE164 } from "@gym/contract/members/accounts/phone";
import type { Settings } from "#platform/config/settings";
import { invalidField } from "#platform/http/apiError";
import type { MemberRow } from "./repository";

/** An e-mail address in lower case, or a phone number in E.164. */
export interface Recipient {
  channel: Channel;
  address: string;
}

export function recipientOf(
  given: { email: string } | { phone: string },
  { PHONE_COUNTRIES }: Settings,
): Recipient {
  if ("email" in given) return { channel: "email", address: given.email };
  const phone = toE164(given.phone, PHONE_COUNTRIES[0]);
  if (!phone?.takesTexts) throw invalidField("phone", NOT_A_PHONE_NUMBER);
  return { channel: "phone", address: phone.number };
}

/** An unverified e-mail address may be a stranger's, so it is the last choice. */
export function surestRecipient({
  email,
  emailVerified,
  phone,
}: MemberRow): Recipient {
  return phone !== null && !emailVerified
    ? { channel: "phone", address: phone }
    : { channel: "email", address: email ?? "" };
}
