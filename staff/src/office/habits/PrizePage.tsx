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
import { Named, Table } from "../components/Table";
import { figure } from "../words";
import { BothLanguages } from "./BothLanguages";
import { editorsOf } from "./editors";
import { WinsPanel } from "./WinsPanel";

type Prize = RouteResponse<typeof prizeAdminRoutes.create>;

const percent = (chance: number) =>
  chance.toLocaleString("en", {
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
      label="Weight"
      helperText={`Odds: ${percent(typed!.chance)} of draws`}
    />
  );
}

const { addButton, actionsColumn } = editorsOf<Prize>({
  noun: "prize",
  routes: prizeAdminRoutes,
  nameOf: ({ name }) => name.en,
  blank: { isPrize: true },
  inputs: (
    <>
      <BothLanguages source="name" label="Name" />
      <BothLanguages source="claim" label="How to get it" multiline />
      <Fields>
        <NumberInput source="stock" label="Stock" />
        <WeightInput />
      </Fields>
      <BooleanInput
        source="isPrize"
        label="Wins something"
        helperText="Off for “No prize”, which never runs out."
      />
    </>
  ),
});

function Stock({ isPrize, stock }: Prize) {
  if (!isPrize) return "Never runs out";
  return stock > 0 ? figure(stock) : <Pill label="None left" tone="danger" />;
}

export const PrizePage = () => (
  <Page overline="Content" title="Prizes" actions={addButton}>
    <Card>
      <QueryView query={useRoute(prizeAdminRoutes.list, {}, NOW_AND_THEN)}>
        {({ items }) => (
          <Table<Prize & { chance: number }>
            rows={withChances(items)}
            empty="No prizes yet. Add the first."
            columns={[
              {
                label: "Prize",
                render: ({ name }) => <Named name={name.en} detail={name.ja} />,
              },
              {
                label: "Stock",
                align: "right",
                render: (prize) => <Stock {...prize} />,
              },
              {
                label: "Weight",
                align: "right",
                render: ({ weight }) => figure(weight),
              },
              {
                label: "Odds",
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
