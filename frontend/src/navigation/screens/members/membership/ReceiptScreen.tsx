import { cardName } from "@gym/contract/members/membership/card";
import {
  DECLINE_WORDING,
  type Payment,
} from "@gym/contract/members/membership/payments";
import { STATE_RULES } from "@gym/contract/members/membership/state";
import {
  useNavigation,
  type StaticScreenProps,
} from "@react-navigation/native";
import { useMembershipQuery, usePaymentQuery } from "@/api/membershipService";
import {
  Button,
  FeatureCard,
  QueryView,
  Screen,
  SettingsGroup,
  ValueRow,
} from "@/components";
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

function Lines(payment: Payment) {
  const { t, format, language } = useI18n();
  const { periodStart, periodEnd, card, failure, refundedAt } = payment;
  const money = (amount: number) => format.money(amount, payment.currency);
  const date = (at: string, style: "full" | "short" = "full") =>
    format.date(at, payment.utcOffsetMinutes, style);

  return (
    <>
      <FeatureCard
        overline={t("common.appName")}
        title={money(payment.amount)}
        detail={
          failure
            ? t("membership.receipt.notCharged", {
                why: DECLINE_WORDING[failure][language],
              })
            : t(`membership.payments.kind.${payment.kind}`)
        }
        trailing={<PaymentPill {...payment} />}
      />
      <SettingsGroup
        footnote={t("membership.receipt.number", { id: payment.id })}
      >
        <ValueRow
          label={t("membership.receipt.date")}
          value={date(payment.createdAt)}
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
        {card && (
          <ValueRow label={t("membership.card.title")} value={cardName(card)} />
        )}
        {refundedAt && (
          <ValueRow
            label={t("membership.payments.state.refunded")}
            value={date(refundedAt)}
          />
        )}
      </SettingsGroup>
    </>
  );
}
