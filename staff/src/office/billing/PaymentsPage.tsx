import {
  PAYMENT_STATES,
  type Payment,
} from "@gym/contract/members/membership/payments";
import {
  bookRoutes as routes,
  type Days,
  type PaymentLine,
} from "@gym/contract/office/billing";
import { MenuItem, TextField } from "@mui/material";
import { useState } from "react";
import { call, respondTo } from "../api/client";
import { useChainZone, useRoute } from "../api/queries";
import { ActionButton } from "../components/ActionButton";
import {
  Columns,
  Facts,
  Fields,
  Note,
  Padded,
  Page,
  Panel,
} from "../components/Page";
import { statusInWords } from "../components/Pill";
import { QueryView } from "../components/QueryView";
import { memberPath, Named, PagedTable } from "../components/Table";
import { t } from "../language/text";
import type { OfficePage } from "../layout/officePage";
import { todayIn } from "../time";
import { figure, money } from "../words";
import { HoldPanel } from "./HoldPanel";
import { PAYMENT_COLUMNS } from "./paymentColumns";
import { PricePanel } from "./PricePanel";
import { saveFile } from "./saveFile";

const SHRUNK = { inputLabel: { shrink: true }, select: { displayEmpty: true } };

const Totals = ({ days }: { days: Days }) => (
  <QueryView query={useRoute(routes.totals, { query: days })}>
    {({ currency, taken, refunded, disputed, net }) => {
      const sum = ({ amount, count }: typeof taken) =>
        `${money(amount, currency)} (${figure(count)})`;
      return (
        <Facts
          facts={{
            [t("Taken", "入金")]: sum(taken),
            [t("Refunded", "返金")]: sum(refunded),
            [t("Net", "差引")]: <strong>{money(net.amount, currency)}</strong>,
            [t("Tax within it", "うち消費税")]: money(net.tax, currency),
            [t("Of which disputed", "うち異議申し立て")]:
              disputed.count > 0 && sum(disputed),
          }}
        />
      );
    }}
  </QueryView>
);

async function saveExport(query: Days) {
  const file = await (await respondTo(routes.export, { query })).blob();
  saveFile(`payments-${query.from}-to-${query.to}.csv`, file);
}

function PaymentsPage() {
  const today = todayIn(useChainZone());
  const [typed, setTyped] = useState<Partial<Days>>();
  const [state, setState] = useState<Payment["state"] | "">("");
  const shown = { from: `${today.slice(0, 8)}01`, to: today, ...typed };
  const days = routes.totals.query.safeParse(shown).data;
  const dayInput = (name: keyof Days, label: string) => (
    <TextField
      type="date"
      label={label}
      value={shown[name]}
      onChange={({ target }) => setTyped({ ...typed, [name]: target.value })}
      slotProps={SHRUNK}
    />
  );

  return (
    <Page
      overline={t("The books", "帳簿")}
      title={t("Payments", "支払い")}
      actions={
        <ActionButton
          variant="outlined"
          label={t("Export", "エクスポート")}
          disabled={!days}
          send={() => saveExport(shown)}
          done={t("Saved as a CSV file", "CSVファイルとして保存しました")}
        />
      }
    >
      <HoldPanel />
      <Columns shares={[1, 1]}>
        <Panel title={t("Totals", "合計")}>
          <Padded>
            <Fields>
              {dayInput("from", t("First day", "開始日"))}
              {dayInput("to", t("Last day", "終了日"))}
            </Fields>
            {days ? (
              <Totals days={days} />
            ) : (
              <Note>
                {t(
                  "Choose a first day, and a last day that is not before it.",
                  "開始日と、それ以降の終了日を選んでください。",
                )}
              </Note>
            )}
          </Padded>
        </Panel>
        <PricePanel />
      </Columns>
      {days && (
        <Panel
          title={t("Payments on those days", "期間中の支払い")}
          actions={
            <TextField
              select
              label={t("State", "状態")}
              value={state}
              onChange={({ target }) => setState(target.value as typeof state)}
              slotProps={SHRUNK}
              sx={{ width: 200 }}
            >
              <MenuItem value="">{t("All", "すべて")}</MenuItem>
              {PAYMENT_STATES.map((one) => (
                <MenuItem key={one} value={one}>
                  {statusInWords(one)}
                </MenuItem>
              ))}
            </TextField>
          }
        >
          <PagedTable<PaymentLine>
            name={`payments ${days.from} ${days.to} ${state}`}
            load={(page) =>
              call(routes.payments, {
                query: { ...page, ...days, state: state || undefined },
              })
            }
            empty={t("No payments match.", "該当する支払いはありません。")}
            columns={[
              {
                label: t("Member", "会員"),
                render: ({ memberId, memberName }) => (
                  <Named
                    name={memberName || t("Deleted member", "削除済みの会員")}
                    to={memberPath(memberId)}
                  />
                ),
              },
              ...PAYMENT_COLUMNS,
            ]}
          />
        </Panel>
      )}
    </Page>
  );
}

export const paymentsPage: OfficePage = {
  name: "payments",
  label: t("Payments", "支払い"),
  Main: PaymentsPage,
  adminOnly: true,
};
