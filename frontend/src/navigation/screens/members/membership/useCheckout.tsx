import {
  membershipErrors,
  type Membership,
  type Offer,
} from "@gym/contract/members/membership/membership";
import { billing, type ShownOffer } from "@/api/billingService";
import { isRetryable, toFailure } from "@/api/failure";
import { changeCard } from "@/api/membershipService";
import { Banner, Button, RetryBanner, type ButtonProps } from "@/components";
import { haptics } from "@/device/haptics";
import { useI18n } from "@/i18n";
import { endVisit, type Purpose } from "./cardVisit";
import { useBankCheck } from "./useBankCheck";
import { useCardPage, type GivenCard } from "./useCardPage";
import { useMembershipAction } from "./useMembershipAction";

type Send = (cardToken?: string, shown?: ShownOffer) => Promise<Membership>;

const SEND: Record<Purpose, Send> = {
  join: (...order) => billing.startSubscription(...order),
  rejoin: (...order) => billing.startSubscription(...order),
  recover: (...order) => billing.recover(...order),
  resume: (...order) => billing.recover(...order),
  change: (cardToken = "") => changeCard(cardToken),
};

const NOT_THE_CARD: string[] = [
  membershipErrors.payment_pending.code,
  membershipErrors.offer_changed.code,
];

/** After these failures the same card is tried again, so that nobody types it twice. */
const keepsCard = (error: unknown) =>
  isRetryable(error) || NOT_THE_CARD.includes(toFailure(error).code);

async function spend({ visit, cardToken }: GivenCard, shown: ShownOffer) {
  const sending = SEND[visit.purpose](cardToken, shown);
  if (!(await sending.then(() => false, keepsCard))) await endVisit(visit);
  return sending;
}

interface CheckoutOptions {
  purpose: Purpose;
  /** Every purpose but `change` waits for it. */
  offer?: Offer;
  usesSavedCard?: boolean;
  onDone?: () => void;
}

/** The footer that takes a card on the gateway's page and uses it, through declines, retries and 3-D Secure. */
export function useCheckout({
  purpose,
  offer,
  usesSavedCard,
  onDone = haptics.success,
}: CheckoutOptions) {
  const { t, format } = useI18n();
  const { run, busy, error, clearError } = useMembershipAction(onDone);
  const openBank = useBankCheck(error, run);
  const page = useCardPage(
    purpose,
    (card) => void run(() => spend(card, card.visit.shown)),
  );

  function submit() {
    const { card } = page;
    const shown = offer && {
      price: offer.price,
      termsVersion: offer.terms.version,
    };
    clearError();
    if (usesSavedCard) void run(() => SEND[purpose](undefined, shown));
    else if (card) void run(() => spend(card, shown));
    else void page.open(shown);
  }

  function label() {
    if (purpose === "change") return t("membership.change.enter");
    if (!offer) return t("common.continue");
    const amount = format.money(offer.today.amount, offer.currency);
    return t(`membership.pay.${purpose}`, { amount });
  }

  if (openBank)
    return {
      action: { label: t("membership.bank.open"), onPress: openBank },
      banner: (
        <Banner
          icon="shield-checkmark-outline"
          title={t("membership.bank.title")}
          message={t("membership.bank.message")}
        />
      ),
      secondary: (
        <Button
          variant="text"
          label={t("membership.anotherCard")}
          onPress={clearError}
        />
      ),
    };

  const action: ButtonProps = {
    label: label(),
    onPress: submit,
    disabled: !offer && purpose !== "change",
    busy: busy || page.isOpening,
  };
  const banner = page.isOpen ? (
    <Banner icon="card-outline" message={t("membership.card.waiting")} />
  ) : (
    <RetryBanner error={error ?? page.error} onRetry={submit} />
  );
  return { action, banner };
}

/** The same footer, for a screen that is not a step. */
export function CheckoutFooter({
  banner,
  action,
  secondary,
}: ReturnType<typeof useCheckout>) {
  return (
    <>
      {banner}
      <Button {...action} />
      {secondary}
    </>
  );
}
