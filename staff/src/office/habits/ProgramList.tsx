import type { RouteResponse } from "@gym/contract/platform/route";
import {
  machineAdminRoutes,
  programAdminRoutes,
} from "@gym/contract/office/catalogue";
import { GOALS, type Goal } from "@gym/contract/habits/catalogue";
import {
  ArrayInput,
  NumberInput,
  SelectInput,
  SimpleFormIterator,
} from "react-admin";
import { useRoute } from "../api/queries";
import { ListPage } from "../components/ListPage";
import { Fields } from "../components/Page";
import { Named } from "../components/Table";
import { choicesOf, counted } from "../words";
import { editorsOf } from "./editors";
import { BothLanguages } from "./BothLanguages";

type Program = RouteResponse<typeof programAdminRoutes.create>;

const GOAL_WORDS: Record<Goal, string> = {
  fat_burn: "Fat burning",
  bulk: "Bulking",
  shoulder: "Stiff shoulders",
  posture: "Posture",
  hip: "Hip lifting",
  home: "Home menu",
};

// Otherwise they appear only under the mouse, out of a keyboard's reach.
const ALWAYS_SHOW_BUTTONS = {
  "&& .RaSimpleFormIterator-action": { visibility: "visible" },
};

function MachineInput() {
  const { data, isPending } = useRoute(machineAdminRoutes.list);
  const choices = data?.items.map(({ id, name }) => ({ id, name: name.en }));
  return (
    <SelectInput
      source="machineId"
      label="Video"
      emptyText="None"
      choices={choices ?? []}
      isPending={isPending}
      translateChoice={false}
    />
  );
}

const { addButton, actionsColumn } = editorsOf<Program>({
  noun: "program",
  routes: programAdminRoutes,
  nameOf: ({ title }) => title.en,
  blank: { items: [{ sets: 2, reps: 10, weightKg: 0, minutes: 2 }] },
  inputs: (
    <>
      <SelectInput
        source="goal"
        label="Goal"
        isRequired
        choices={choicesOf(GOALS, (goal) => GOAL_WORDS[goal])}
      />
      <BothLanguages source="title" label="Title" />
      <BothLanguages source="summary" label="Summary" multiline />
      <ArrayInput source="items" label="Exercises, in order">
        <SimpleFormIterator fullWidth disableClear sx={ALWAYS_SHOW_BUTTONS}>
          <BothLanguages source="exercise" label="Exercise" />
          <MachineInput />
          <Fields least={110}>
            <NumberInput source="sets" label="Sets" />
            <NumberInput source="reps" label="Reps" />
            <NumberInput source="weightKg" label="Kg" />
            <NumberInput source="minutes" label="Minutes" />
          </Fields>
        </SimpleFormIterator>
      </ArrayInput>
    </>
  ),
});

export const ProgramList = () => (
  <ListPage<Program>
    overline="Content"
    title="Programs"
    actions={addButton}
    empty="No programs yet. Add the first."
    columns={[
      {
        label: "Program",
        render: ({ title }) => <Named name={title.en} detail={title.ja} />,
      },
      { label: "Goal", render: ({ goal }) => GOAL_WORDS[goal] },
      {
        label: "Length",
        render: ({ items }) =>
          `${counted(items.length, "exercise")}, ${counted(
            items.reduce((sum, { minutes }) => sum + minutes, 0),
            "minute",
          )}`,
      },
      actionsColumn,
    ]}
  />
);
