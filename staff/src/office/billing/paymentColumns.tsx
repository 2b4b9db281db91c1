import {
  purposeOf,
  type Payment,
} from "@gym/contract/members/membership/payments";
import { bookRoutes } from "@gym/contract/office/billing";
import { memberAdminRoutes as routes } from "@gym/contract/office/members";
import { call } from "../api/client";
import { ActionButton } from "../components/ActionButton";
import { Pill, StatusPill } from "../components/Pill";
import { Named, type Column } from "../components/Table";
import { t } from "../language/text";
import { timeInWords } from "../time";
import { money } from "../words";
import { saveFile } from "./saveFile";

export const PAYMENT_WORDS: Record<
  ReturnType<typeof purposeOf> | NonNullable<Payment["failure"]>,
  string
> = {
  join: t("Join", "入会"),
  rejoin: t("Rejoin", "再入会"),
  renewal: t("Renewal", "更新"),
  retry: t("Retry", "再請求"),
  recovery: t("Came back", "利用再開"),
  declined: t("Declined", "承認されず"),
  insufficient_funds: t("Insufficient funds", "限度額超過"),
  expired_card: t("Expired card", "有効期限切れ"),
  not_verified: t("Not verified", "本人認証未完了"),
  cancelled: t("Cancelled", "取り消し"),
};

const amountOf = ({ amount, currency }: Payment) => money(amount, currency);

const RefundButton = (payment: Payment) =>
  payment.state === "paid" &&
  payment.amount > 0 &&
  !payment.refundPending && (
    <ActionButton
      label={t("Refund", "返金する")}
      question={{
        title: t(
          `Refund ${amountOf(payment)}?`,
          `${amountOf(payment)}を返金しますか？`,
        ),
        message: t(
          "The whole payment goes back to the card. This can't be undone, and it does not cancel the membership.",
          "全額をカードに返金します。この操作は取り消せません。返金しても退会にはなりません。",
        ),
        yes: t("Refund", "返金する"),
      }}
      send={() => call(routes.refund, { params: { id: payment.id } })}
      done={({ refundPending }) =>
        refundPending
          ? t(
              "The card service is not answering. The refund will be sent again by itself.",
              "決済サービスから応答がありません。返金は自動で再送されます。",
            )
          : t("Refunded", "返金済み")
      }
    />
  );

async function saveReceipt(id: string) {
  const { html } = await call(bookRoutes.receiptPage, { params: { id } });
  saveFile(`receipt-${id}.html`, new Blob([html], { type: "text/html" }));
}

const OUTCOME_WORDS = {
  won: t("Dispute won", "異議申し立ては棄却"),
  lost: t("Dispute lost", "チャージバック確定"),
};

export const PAYMENT_COLUMNS: Column<Payment>[] = [
  {
    label: t("Payment", "支払い"),
    render: (payment) => (
      <Named
        name={timeInWords(
          payment.paidAt ?? payment.createdAt,
          payment.utcOffsetMinutes,
        )}
        detail={[
          PAYMENT_WORDS[purposeOf(payment)],
          payment.failure && PAYMENT_WORDS[payment.failure],
          payment.disputeOutcome && OUTCOME_WORDS[payment.disputeOutcome],
        ]
          .filter(Boolean)
          .join(" · ")}
      />
    ),
  },
  { label: t("Amount", "金額"), render: amountOf },
  {
    label: t("State", "状態"),
    render: ({ state, refundPending }) =>
      refundPending ? (
        <Pill label={t("Refunding", "返金処理中")} tone="caution" />
      ) : (
        <StatusPill status={state} />
      ),
  },
  {
    label: t("Actions", "操作"),
    adminOnly: true,
    align: "right",
    render: (payment) => (
      <>
        <RefundButton {...payment} />
        {payment.paidAt && (
          <ActionButton
            label={t("Receipt", "領収書")}
            send={() => saveReceipt(payment.id)}
            done={t("Receipt saved", "領収書を保存しました")}
          />
        )}
      </>
    ),
  },
];
