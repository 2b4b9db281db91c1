import type { VisitEnding } from "@gym/contract/door/entry/visit";
import type { Payment } from "@gym/contract/members/membership/payments";
import {
  memberAdminRoutes as routes,
  type MemberFile,
} from "@gym/contract/office/members";
import { call } from "../api/client";
import { PAYMENT_COLUMNS } from "../billing/paymentColumns";
import { Panel } from "../components/Page";
import { Pill } from "../components/Pill";
import { gymPath, Named, PagedTable } from "../components/Table";
import { clockTime, timeInWords } from "../time";
import { t } from "../language/text";

const ENDINGS: Record<VisitEnding, string> = {
  gate: t("Scanned out", "ゲートで退館"),
  elsewhere: t("Scanned out at another gym", "別の店舗のゲートで退館"),
  member: t("Tapped “I've left”", "アプリで退館"),
  reentry: t("Entered again", "再入館"),
  staff: t("Closed by staff", "スタッフが退館処理"),
  timeout: t("Closed after 4 hours", "4時間で自動終了"),
};

export const PaymentsPanel = ({ member: { id } }: { member: MemberFile }) => (
  <Panel title={t("Payments", "支払い")}>
    <PagedTable<Payment>
      name={`payments of ${id}`}
      load={(query) => call(routes.payments, { params: { id }, query })}
      empty={t("No payments yet.", "支払いはまだありません。")}
      columns={PAYMENT_COLUMNS}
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
