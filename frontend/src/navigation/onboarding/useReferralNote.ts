import {
  REFERRAL_CODE_LENGTH,
  referralCode,
} from "@gym/contract/members/referral";
import { isRetryable, toFailure } from "@/api/failure";
import { useReferralOfferQuery } from "@/api/referralService";
import { useDebounced } from "@/hooks/useDebounced";
import { useI18n } from "@/i18n";

/** What to say beside a referral code as it is typed. Nothing is judged until it is long enough to be one. */
export function useReferralNote(typed: string): {
  hint?: string;
  error?: string;
  accepted?: boolean;
} {
  const { t, format } = useI18n();
  const code = referralCode.safeParse(typed).data ?? "";
  const skip =
    useDebounced(code) !== code || code.length < REFERRAL_CODE_LENGTH;
  const { currentData: offer, error } = useReferralOfferQuery(
    { query: { code } },
    { skip },
  );

  if (!skip && error && !isRetryable(error))
    return { error: toFailure(error).message };
  if (skip || !offer) return { hint: t("joining.referral.hint") };
  return {
    accepted: true,
    hint:
      offer.credit > 0
        ? t("joining.referral.accepted", {
            credit: format.money(offer.credit, offer.currency),
          })
        : t("joining.referral.noCredit"),
  };
}
