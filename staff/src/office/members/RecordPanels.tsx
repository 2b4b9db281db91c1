import type { VisitEnding } from "@gym/contract/door/entry/visit";
import type { Payment } from "@gym/contract/members/membership/payments";
import {
  memberAdminRoutes as routes,
  type MemberFile,
} from "@gym/contract/office/members";
import { call } from "../api/client";
import { ActionButton } from "../components/ActionButton";
import { Panel } from "../components/Page";
import { Pill, StatusPill } from "../components/Pill";
import { gymPath, Named, PagedTable, type Column } from "../components/Table";
import { clockTime, timeInWords } from "../time";
import { FACILITY_WORDS, listed, money } from "../words";
import { t } from "../language/text";

const ENDINGS: Record<VisitEnding, string> = {
  gate: t("Scanned out", "ゲートで退館"),
  elsewhere: t("Scanned out at another gym", "別の店舗のゲートで退館"),
  member: t("Tapped “I've left”", "アプリで退館"),
  reentry: t("Entered again", "再入館"),
  staff: t("Closed by staff", "スタッフが退館処理"),
  timeout: t("Closed after 4 hours", "4時間で自動終了"),
};

const PAYMENT_WORDS: Record<
  Payment["kind"] | NonNullable<Payment["failure"]>,
  string
> = {
  join: t("Join", "入会"),
  renewal: t("Renewal", "更新"),
  retry: t("Retry", "再請求"),
  recovery: t("Recovery", "未払い分の支払い"),
  declined: t("Declined", "承認されず"),
  insufficient_funds: t("Insufficient funds", "限度額超過"),
  expired_card: t("Expired card", "有効期限切れ"),
  not_verified: t("Not verified", "本人認証未完了"),
  cancelled: t("Cancelled", "取り消し"),
};

const amountOf = ({ amount, currency }: Payment) => money(amount, currency);

const REFUND_COLUMN: Column<Payment> = {
  label: t("Actions", "操作"),
  adminOnly: true,
  align: "right",
  render: (payment) =>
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
    ),
};

export const PaymentsPanel = ({ member: { id } }: { member: MemberFile }) => (
  <Panel title={t("Payments", "支払い")}>
    <PagedTable<Payment>
      name={`payments of ${id}`}
      load={(query) => call(routes.payments, { params: { id }, query })}
      empty={t("No payments yet.", "支払いはまだありません。")}
      columns={[
        {
          label: t("Payment", "支払い"),
          render: ({ createdAt, utcOffsetMinutes, kind, failure }) => (
            <Named
              name={timeInWords(createdAt, utcOffsetMinutes)}
              detail={[kind, failure]
                .flatMap((code) => (code ? PAYMENT_WORDS[code] : []))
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
        REFUND_COLUMN,
      ]}
    />
  </Panel>
);

export const BookingsPanel = ({ member: { id } }: { member: MemberFile }) => (
  <Panel title={t("Bookings", "予約")}>
    <PagedTable
      name={`bookings of ${id}`}
      load={(query) => call(routes.bookings, { params: { id }, query })}
      empty={t("No bookings yet.", "予約はまだありません。")}
      columns={[
        {
          label: t("Booking", "予約"),
          render: ({ startAt, utcOffsetMinutes, type, facilityName }) => (
            <Named
              name={timeInWords(startAt, utcOffsetMinutes)}
              detail={listed([FACILITY_WORDS[type], facilityName])}
            />
          ),
        },
        {
          label: t("Gym", "店舗"),
          render: ({ locationId, locationName }) => (
            <Named name={locationName} to={gymPath(locationId)} />
          ),
        },
        {
          label: t("State", "状態"),
          render: ({ state }) => <StatusPill status={state} />,
        },
      ]}
    />
  </Panel>
);

export const VisitsPanel = ({ member: { id } }: { member: MemberFile }) => (
  <Panel title={t("Visits", "来館履歴")}>
    <PagedTable
      name={`visits of ${id}`}
      load={(query) => call(routes.visits, { params: { id }, query })}
      empty={t("No visits yet.", "来館はまだありません。")}
      columns={[
        {
          label: t("Entered", "入館"),
          render: ({ entryAt, utcOffsetMinutes }) => (
            <Named name={timeInWords(entryAt, utcOffsetMinutes)} />
          ),
        },
        {
          label: t("Gym", "店舗"),
          render: ({ locationId, locationName }) => (
            <Named name={locationName} to={gymPath(locationId)} />
          ),
        },
        {
          label: t("Left", "退館"),
          render: ({ exitAt, closedBy, utcOffsetMinutes }) =>
            exitAt ? (
              <Named
                name={clockTime(exitAt, utcOffsetMinutes)}
                detail={closedBy && ENDINGS[closedBy]}
              />
            ) : (
              <Pill label={t("Inside", "在館中")} tone="good" />
            ),
        },
      ]}
    />
  </Panel>
);
