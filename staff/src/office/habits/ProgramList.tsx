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
import { choicesOf, counted } from "../words";
import { editorsOf } from "./editors";
import { BothLanguages, NamedInBoth } from "./BothLanguages";
import { language, t } from "../language/text";
import type { OfficePage } from "../layout/officePage";

type Program = RouteResponse<typeof programAdminRoutes.create>;

const GOAL_WORDS: Record<Goal, string> = {
  fat_burn: t("Fat burning", "脂肪燃焼"),
  bulk: t("Bulking", "筋力アップ"),
  shoulder: t("Stiff shoulders", "肩こり解消"),
  posture: t("Posture", "姿勢改善"),
  hip: t("Hip lifting", "ヒップアップ"),
  home: t("Home menu", "自宅メニュー"),
};

// Otherwise they appear only under the mouse, out of a keyboard's reach.
const ALWAYS_SHOW_BUTTONS = {
  "&& .RaSimpleFormIterator-action": { visibility: "visible" },
};

function MachineInput() {
  const { data, isPending } = useRoute(machineAdminRoutes.list);
  const choices = data?.items.map(({ id, name }) => ({
    id,
    name: name[language],
  }));
  return (
    <SelectInput
      source="machineId"
      label={t("Video", "動画")}
      emptyText={t("None", "なし")}
      choices={choices ?? []}
      isPending={isPending}
      translateChoice={false}
    />
  );
}

const { addButton, actionsColumn } = editorsOf<Program>({
  noun: t("program", "プログラム"),
  routes: programAdminRoutes,
  nameOf: ({ title }) => title[language],
  blank: { items: [{ sets: 2, reps: 10, weightKg: 0, minutes: 2 }] },
  inputs: (
    <>
      <SelectInput
        source="goal"
        label={t("Goal", "目的")}
        isRequired
        choices={choicesOf(GOALS, (goal) => GOAL_WORDS[goal])}
      />
      <BothLanguages source="title" label={t("Title", "タイトル")} />
      <BothLanguages source="summary" label={t("Summary", "概要")} multiline />
      <ArrayInput
        source="items"
        label={t("Exercises, in order", "種目（実施順）")}
      >
        <SimpleFormIterator fullWidth disableClear sx={ALWAYS_SHOW_BUTTONS}>
          <BothLanguages source="exercise" label={t("Exercise", "種目")} />
          <MachineInput />
          <Fields least={110}>
            <NumberInput source="sets" label={t("Sets", "セット数")} />
            <NumberInput source="reps" label={t("Reps", "回数")} />
            <NumberInput source="weightKg" label={t("Kg", "重量（kg）")} />
            <NumberInput source="minutes" label={t("Minutes", "時間（分）")} />
          </Fields>
        </SimpleFormIterator>
      </ArrayInput>
    </>
  ),
});

function lengthOf({ items }: Program) {
  const minutes = items.reduce((sum, item) => sum + item.minutes, 0);
  return t(
    `${counted(items.length, "exercise")}, ${counted(minutes, "minute")}`,
    `${items.length}種目、${minutes}分`,
  );
}

const ProgramList = () => (
  <ListPage<Program>
    overline={t("Content", "コンテンツ")}
    title={t("Programs", "プログラム")}
    actions={addButton}
    empty={t(
      "No programs yet. Add the first.",
      "プログラムはまだありません。最初の1件を追加してください。",
    )}
    columns={[
      {
        label: t("Program", "プログラム"),
        render: ({ title }) => <NamedInBoth name={title} />,
      },
      { label: t("Goal", "目的"), render: ({ goal }) => GOAL_WORDS[goal] },
      {
        label: t("Length", "ボリューム"),
        render: lengthOf,
      },
      actionsColumn,
    ]}
  />
);

export const programsPage: OfficePage = {
  name: "programs",
  label: t("Programs", "プログラム"),
  Main: ProgramList,
  rows: programAdminRoutes.list,
};
