import type { Payment } from "@gym/contract/members/membership/payments";
import { Pill } from "@/components";
import { useI18n } from "@/i18n";

const TONES = {
  paid: "good",
  failed: "danger",
  pending: "caution",
  refunding: "caution",
  refunded: "neutral",
  disputed: "danger",
} as const;

export function PaymentPill({ state, refundPending }: Payment) {
  const { t } = useI18n();
  const shown = refundPending ? "refunding" : state;
  return (
    <Pill label={t(`membership.payments.state.${shown}`)} tone={TONES[shown]} />
  );
}
