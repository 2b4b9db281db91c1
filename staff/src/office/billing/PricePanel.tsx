import {
  PRICE_NOTICE_DAYS,
  priceRoutes as routes,
  type PriceChangeLine,
} from "@gym/contract/office/billing";
import { DateInput } from "react-admin";
import { call } from "../api/client";
import { useChainZone, useConfig, useRoute } from "../api/queries";
import { ActionButton } from "../components/ActionButton";
import { FormButton } from "../components/FormButton";
import { Fields, Panel } from "../components/Page";
import { QueryView } from "../components/QueryView";
import { Table } from "../components/Table";
import { t } from "../language/text";
import { dateInWords, nowIn } from "../time";
import { money } from "../words";
import { AmountInput } from "./AmountInput";

function ChangeButton() {
  const earliest = nowIn(useChainZone()).plus({ days: PRICE_NOTICE_DAYS });
  return (
    <FormButton
      variant="outlined"
      title={t("Change the fee", "月会費を改定")}
      submitLabel={t("Tell every member", "全会員に告知する")}
      intro={t(
        "Every member is told now. Periods that start on or after the date cost the new fee, except for members whose terms promised them their price.",
        "全会員にただちに通知します。指定日以降に始まる期間から新料金になります。規約で料金の据え置きを約束した会員は対象外です。",
      )}
      schema={routes.create.body}
      record={{ from: earliest.toISODate() }}
      send={(body) => call(routes.create, { body })}
      done={t("Members are being told", "会員への告知を開始しました")}
    >
      <Fields>
        <AmountInput
          source="price"
          label={t("New monthly fee", "新しい月会費")}
        />
        <DateInput source="from" label={t("From", "改定日")} />
      </Fields>
    </FormButton>
  );
}

const WithdrawButton = ({ id }: PriceChangeLine) => (
  <ActionButton
    label={t("Withdraw", "取り消す")}
    question={{
      title: t("Withdraw this change?", "この改定を取り消しますか？"),
      message: t("Every member will be told.", "全会員に通知されます。"),
      yes: t("Withdraw", "取り消す"),
    }}
    send={() => call(routes.withdraw, { params: { id } })}
    done={t("Change withdrawn", "改定を取り消しました")}
  />
);

export function PricePanel() {
  const config = useConfig();
  const fee = config ? money(config.price, config.currency) : "";
  return (
    <Panel
      title={t(`Monthly fee: ${fee}`, `月会費：${fee}`)}
      actions={<ChangeButton />}
    >
      <QueryView query={useRoute(routes.list)}>
        {({ items }) => (
          <Table
            rows={items}
            empty={t(
              "The fee has never been changed.",
              "改定はまだありません。",
            )}
            columns={[
              {
                label: t("From", "改定日"),
                render: ({ from }) => dateInWords(from),
              },
              {
                label: t("Fee", "月会費"),
                render: ({ price, currency }) => money(price, currency),
              },
              {
                label: t("Actions", "操作"),
                align: "right",
                render: (change) =>
                  !change.hasStarted && <WithdrawButton {...change} />,
              },
            ]}
          />
        )}
      </QueryView>
    </Panel>
  );
}
