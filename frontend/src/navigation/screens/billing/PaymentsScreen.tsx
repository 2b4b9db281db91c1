import type { Payment } from "@gym/contract/membership/payments";
import { useNavigation } from "@react-navigation/native";
import { itemsOf } from "../../../api/defineService";
import { usePaymentsInfiniteQuery } from "../../../api/membershipService";
import { EmptyBox, ListScreen, QueryView, RowCard } from "../../../components";
import { useI18n } from "../../../i18n";
import { PaymentPill } from "./PaymentPill";

export function PaymentsScreen() {
  const { t } = useI18n();
  const payments = usePaymentsInfiniteQuery();
  return (
    <ListScreen
      title={t("billing.payments.title")}
      data={itemsOf(payments.currentData)}
      keyExtractor={(payment) => payment.id}
      renderItem={({ item }) => <PaymentRow payment={item} />}
      paging={payments}
      onRefresh={payments.refetch}
      empty={
        <QueryView query={payments}>
          {() => <EmptyBox message={t("billing.payments.empty")} />}
        </QueryView>
      }
    />
  );
}

function PaymentRow({ payment }: { payment: Payment }) {
  const { t, format } = useI18n();
  const navigation = useNavigation();
  return (
    <RowCard
      overline={format.date(
        payment.createdAt,
        payment.utcOffsetMinutes,
        "full",
      )}
      title={format.money(payment.amount, payment.currency)}
      detail={t(`billing.payments.kind.${payment.kind}`)}
      trailing={<PaymentPill {...payment} />}
      onPress={() => navigation.navigate("Receipt", { id: payment.id })}
    />
  );
}
