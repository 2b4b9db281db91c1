import {
  purposeOf,
  type Payment,
} from "@gym/contract/members/membership/payments";
import { useNavigation } from "@react-navigation/native";
import { usePaymentsInfiniteQuery } from "@/api/membershipService";
import { PagedListScreen, RowCard } from "@/components";
import { useI18n } from "@/i18n";
import { PaymentPill } from "./PaymentPill";

export function PaymentsScreen() {
  const { t } = useI18n();
  const payments = usePaymentsInfiniteQuery();
  return (
    <PagedListScreen<Payment>
      title={t("membership.payments.title")}
      query={payments}
      renderItem={({ item }) => <PaymentRow payment={item} />}
      emptyMessage={t("membership.payments.empty")}
    />
  );
}

function PaymentRow({ payment }: { payment: Payment }) {
  const { t, format } = useI18n();
  const navigation = useNavigation();
  return (
    <RowCard
      overline={format.date(
        payment.paidAt ?? payment.createdAt,
        payment.utcOffsetMinutes,
        "full",
      )}
      title={format.money(payment.amount, payment.currency)}
      detail={t(`membership.payments.kind.${purposeOf(payment)}`)}
      trailing={<PaymentPill {...payment} />}
      onPress={() => navigation.navigate("Receipt", { id: payment.id })}
    />
  );
}
