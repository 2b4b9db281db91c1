import type { RouteResponse } from "@gym/contract/platform/route";
import { withChances } from "@gym/contract/habits/rewards/odds";
import { prizeAdminRoutes } from "@gym/contract/office/rewards";
import { Card } from "@mui/material";
import { BooleanInput, NumberInput } from "react-admin";
import { useWatch } from "react-hook-form";
import { NOW_AND_THEN, useRoute } from "../api/queries";
import { Fields, Page } from "../components/Page";
import { Pill } from "../components/Pill";
import { QueryView } from "../components/QueryView";
import { Table } from "../components/Table";
import { figure } from "../words";
import { BothLanguages, NamedInBoth } from "./BothLanguages";
import { editorsOf } from "./editors";
import { WinsPanel } from "./WinsPanel";
import { language, t } from "../language/text";
import type { OfficePage } from "../layout/officePage";

type Prize = RouteResponse<typeof prizeAdminRoutes.create>;

const percent = (chance: number) =>
  chance.toLocaleString(language, {
    style: "percent",
    maximumSignificantDigits: 3,
  });

/** Shows the odds that the weight being typed would give. */
function WeightInput() {
  const { id, isPrize = true, stock, weight } = useWatch<Prize>();
  const others =
    useRoute(prizeAdminRoutes.list).data?.items.filter(
      (prize) => prize.id !== id,
    ) ?? [];
  const [typed] = withChances([
    { isPrize, stock: stock ?? 0, weight: weight ?? 0 },
    ...others,
  ]);
  return (
    <NumberInput
      source="weight"
      label={t("Weight", "抽選の重み")}
      helperText={t(
        `Odds: ${percent(typed!.chance)} of draws`,
        `当選確率：${percent(typed!.chance)}`,
      )}
    />
  );
}

const { addButton, actionsColumn } = editorsOf<Prize>({
  noun: t("prize", "景品"),
  routes: prizeAdminRoutes,
  nameOf: ({ name }) => name[language],
  blank: { isPrize: true },
  inputs: (
    <>
      <BothLanguages source="name" label={t("Name", "名前")} />
      <BothLanguages
        source="claim"
        label={t("How to get it", "受け取り方法")}
        multiline
      />
      <Fields>
        <NumberInput source="stock" label={t("Stock", "在庫")} />
        <WeightInput />
      </Fields>
      <BooleanInput
        source="isPrize"
        label={t("Wins something", "当たりにする")}
        helperText={t(
          "Off for “No prize”, which never runs out.",
          "「はずれ」の場合はオフにします。在庫は減りません。",
        )}
      />
    </>
  ),
});

function Stock({ isPrize, stock }: Prize) {
  if (!isPrize) return t("Never runs out", "無制限");
  return stock > 0 ? (
    figure(stock)
  ) : (
    <Pill label={t("None left", "在庫切れ")} tone="danger" />
  );
}

const PrizePage = () => (
  <Page
    overline={t("Content", "コンテンツ")}
    title={t("Prizes", "景品")}
    actions={addButton}
  >
    <Card>
      <QueryView query={useRoute(prizeAdminRoutes.list, {}, NOW_AND_THEN)}>
        {({ items }) => (
          <Table<Prize & { chance: number }>
            rows={withChances(items)}
            empty={t(
              "No prizes yet. Add the first.",
              "景品はまだありません。最初の1件を追加してください。",
            )}
            columns={[
              {
                label: t("Prize", "景品"),
                render: ({ name }) => <NamedInBoth name={name} />,
              },
              {
                label: t("Stock", "在庫"),
                align: "right",
                render: (prize) => <Stock {...prize} />,
              },
              {
                label: t("Weight", "抽選の重み"),
                align: "right",
                render: ({ weight }) => figure(weight),
              },
              {
                label: t("Odds", "当選確率"),
                align: "right",
                render: ({ chance }) => percent(chance),
              },
              actionsColumn,
            ]}
          />
        )}
      </QueryView>
    </Card>
    <WinsPanel />
  </Page>
);

export const prizesPage: OfficePage = {
  name: "prizes",
  label: t("Prizes", "景品"),
  Main: PrizePage,
};
