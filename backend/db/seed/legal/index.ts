import type { LegalKind } from "@gym/contract/members/legal";
import type { Wording } from "@gym/contract/platform/language";
import { COMMERCE } from "./commerce";
import { FIRST_TERMS } from "./firstTerms";
import { LOTTERY } from "./lottery";
import { PRIVACY } from "./privacy";
import { TERMS } from "./terms";

/** Each page's first versions, oldest first. They are stored once, and then belong to the operator. */
export const LEGAL_SEEDS: Record<LegalKind, Wording[]> = {
  terms: [FIRST_TERMS, TERMS],
  privacy: [PRIVACY],
  commerce: [COMMERCE],
  lottery: [LOTTERY],
};
