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
import { Named } from "../components/Table";
import { choicesOf, figure } from "../words";
import { BothLanguages } from "./BothLanguages";
import { editorsOf } from "./editors";

type Challenge = RouteResponse<typeof challengeAdminRoutes.create>;

const KIND_WORDS: Record<ChallengeKind, string> = {
  visit: "Gym visits",
  workout: "Minutes of training",
  meal: "Meals logged",
  steps: "Measured steps",
};

const { addButton, actionsColumn } = editorsOf<Challenge>({
  noun: "challenge",
  routes: challengeAdminRoutes,
  nameOf: ({ title }) => title.en,
  blank: { active: true },
  inputs: (
    <>
      <BothLanguages source="title" label="Title" />
      <Fields>
        <SelectInput
          source="kind"
          label="Counts"
          isRequired
          choices={choicesOf(CHALLENGE_KINDS, (kind) => KIND_WORDS[kind])}
        />
        <NumberInput
          source="target"
          label="Target"
          helperText="Within one day."
        />
      </Fields>
      <BooleanInput source="active" label="Offered to members" />
    </>
  ),
});

export const ChallengeList = () => (
  <ListPage<Challenge>
    overline="Content"
    title="Challenges"
    actions={addButton}
    empty="No challenges yet. Add the first."
    columns={[
      {
        label: "Challenge",
        render: ({ title }) => <Named name={title.en} detail={title.ja} />,
      },
      { label: "Counts", render: ({ kind }) => KIND_WORDS[kind] },
      { label: "Target", render: ({ target }) => figure(target) },
      {
        label: "State",
        render: ({ active }) => (
          <Pill
            label={active ? "Offered" : "Paused"}
            tone={active ? "good" : "secondary"}
          />
        ),
      },
      actionsColumn,
    ]}
  >
    <Note>
      Members get {CHALLENGES_A_DAY} a day, in rotation, and earn a ticket for
      each one done.
    </Note>
  </ListPage>
);
