import { cardName } from "@gym/contract/members/membership/card";
import {
  DECLINE_WORDING,
  purposeOf,
  type Receipt,
} from "@gym/contract/members/membership/payments";
import { STATE_RULES } from "@gym/contract/members/membership/state";
import {
  useNavigation,
  type StaticScreenProps,
} from "@react-navigation/native";
import { useState } from "react";
import {
  receiptPage,
  useMembershipQuery,
  usePaymentQuery,
} from "@/api/membershipService";
import {
  Button,
  FeatureCard,
  QueryView,
  RetryBanner,
  Screen,
  SettingsGroup,
  ValueRow,
} from "@/components";
import { printPage } from "@/device/print";
import { useI18n } from "@/i18n";
import { PaymentPill } from "./PaymentPill";

export function ReceiptScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const payment = usePaymentQuery({ params: { id: route.params.id } });
  const state = useMembershipQuery().currentData?.state;
  const isReceipt = payment.currentData?.periodEnd !== null;

  return (
    <Screen title={t(`membership.receipt.${isReceipt ? "title" : "attempt"}`)}>
      <QueryView query={payment}>{(data) => <Lines {...data} />}</QueryView>
      {state && STATE_RULES[state].cancels && (
        <Button
          variant="text"
          label={t("membership.cancel.label")}
          onPress={() => navigation.navigate("CancelMembership")}
        />
      )}
    </Screen>
  );
}

function PrintButton({ id }: { id: string }) {
  const { t } = useI18n();
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<unknown>();
  const print = () => {
    setBusy(true);
    setError(undefined);
    void receiptPage(id)
      .then(printPage)
      .catch(setError)
      .finally(() => setBusy(false));
  };
  return (
    <>
      <RetryBanner error={error} onRetry={print} />
      <Button
        label={t("membership.receipt.print")}
        onPress={print}
        busy={busy}
      />
    </>
  );
}

function Lines(payment: Receipt) {
  const { t, format, language } = useI18n();
  const { periodStart, periodEnd, card, failure, refundedAt } = payment;
  const { issuer, paidAt } = payment;
  const money = (amount: number) => format.money(amount, payment.currency);
  const date = (at: string, style: "full" | "short" = "full") =>
    format.date(at, payment.utcOffsetMinutes, style);

  return (
    <>
      <FeatureCard
        overline={issuer.name}
        title={money(payment.amount)}
        detail={
          failure
            ? t("membership.receipt.notCharged", {
                why: DECLINE_WORDING[failure][language],
              })
            : t(`membership.payments.kind.${purposeOf(payment)}`)
        }
        trailing={<PaymentPill {...payment} />}
      />
      <SettingsGroup
        footnote={t("membership.receipt.number", { id: payment.id })}
      >
        <ValueRow
          label={t("membership.receipt.date")}
          value={date(paidAt ?? payment.createdAt)}
        />
        {periodStart && periodEnd && (
          <ValueRow
            label={t("membership.receipt.period")}
            value={`${date(periodStart, "short")} – ${date(periodEnd, "short")}`}
          />
        )}
        <ValueRow
          label={t("membership.receipt.fee")}
          value={money(payment.price)}
        />
        {payment.creditUsed > 0 && (
          <ValueRow
            label={t("membership.section.credit")}
            value={money(-payment.creditUsed)}
          />
        )}
        {paidAt && (
          <ValueRow
            label={t("membership.receipt.tax", { rate: payment.taxPercent })}
            value={money(payment.tax)}
          />
        )}
        {card && payment.amount > 0 && (
          <ValueRow label={t("membership.card.title")} value={cardName(card)} />
        )}
        {refundedAt && (
          <ValueRow
            label={t("membership.payments.state.refunded")}
            value={date(refundedAt)}
          />
        )}
        {paidAt && issuer.registrationNumber && (
          <ValueRow
            label={t("membership.receipt.registration")}
            value={issuer.registrationNumber}
          />
        )}
      </SettingsGroup>
      {paidAt && <PrintButton id={payment.id} />}
    </>
  );
}
