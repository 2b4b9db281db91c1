import type { RouteResponse } from "@gym/contract/platform/route";
import {
  CHALLENGE_KINDS,
  CHALLENGES_A_DAY,
  type ChallengeKind,
} from "@gym/contract/habits/rewards/rewards";
import { challengeAdminRoutes } from "@gym/contract/office/rewards";
import { BooleanInput, NumberInput, SelectInput } from "react-admin";
import { ListPage } from "../components/ListPage";
import { Fields, Note } from "../components/Page";
import { Pill } from "../components/Pill";
import { choicesOf, figure } from "../words";
import { BothLanguages, NamedInBoth } from "./BothLanguages";
import { editorsOf } from "./editors";
import { language, t } from "../language/text";
import type { OfficePage } from "../layout/officePage";

type Challenge = RouteResponse<typeof challengeAdminRoutes.create>;

const KIND_WORDS: Record<ChallengeKind, string> = {
  visit: t("Gym visits", "来館回数"),
  workout: t("Minutes of training", "トレーニング時間（分）"),
  meal: t("Meals logged", "食事の記録数"),
  steps: t("Measured steps", "計測した歩数"),
};

const { addButton, actionsColumn } = editorsOf<Challenge>({
  noun: t("challenge", "チャレンジ"),
  routes: challengeAdminRoutes,
  nameOf: ({ title }) => title[language],
  blank: { active: true },
  inputs: (
    <>
      <BothLanguages source="title" label={t("Title", "タイトル")} />
      <Fields>
        <SelectInput
          source="kind"
          label={t("Counts", "集計対象")}
          isRequired
          choices={choicesOf(CHALLENGE_KINDS, (kind) => KIND_WORDS[kind])}
        />
        <NumberInput
          source="target"
          label={t("Target", "目標")}
          helperText={t("Within one day.", "1日あたりの目標です。")}
        />
      </Fields>
      <BooleanInput
        source="active"
        label={t("Offered to members", "会員に配信する")}
        helperText={t(
          "Members see any change to the challenges from tomorrow.",
          "チャレンジの変更は、翌日から会員に反映されます。",
        )}
      />
    </>
  ),
});

const ChallengeList = () => (
  <ListPage<Challenge>
    overline={t("Content", "コンテンツ")}
    title={t("Challenges", "チャレンジ")}
    actions={addButton}
    empty={t(
      "No challenges yet. Add the first.",
      "チャレンジはまだありません。最初の1件を追加してください。",
    )}
    columns={[
      {
        label: t("Challenge", "チャレンジ"),
        render: ({ title }) => <NamedInBoth name={title} />,
      },
      {
        label: t("Counts", "集計対象"),
        render: ({ kind }) => KIND_WORDS[kind],
      },
      { label: t("Target", "目標"), render: ({ target }) => figure(target) },
      {
        label: t("State", "状態"),
        render: ({ active }) => (
          <Pill
            label={active ? t("Offered", "配信中") : t("Paused", "停止中")}
            tone={active ? "good" : "secondary"}
          />
        ),
      },
      actionsColumn,
    ]}
  >
    <Note>
      {t(
        `Members get ${CHALLENGES_A_DAY} a day, in rotation, and earn a ticket for each one done.`,
        `会員には毎日${CHALLENGES_A_DAY}件が順番に配信され、達成するごとにチケットを1枚獲得できます。`,
      )}
    </Note>
  </ListPage>
);

export const challengesPage: OfficePage = {
  name: "challenges",
  label: t("Challenges", "チャレンジ"),
  Main: ChallengeList,
  rows: challengeAdminRoutes.list,
};
