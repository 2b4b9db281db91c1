import { STATE_RULES } from "@gym/contract/members/membership/state";
import { useNavigation } from "@react-navigation/native";
import { dataOnly } from "@/api/readOptions";
import { refreshShownData } from "@/api/connection";
import { useMembershipQuery } from "@/api/membershipService";
import { useBoardQuery } from "@/api/rewardService";
import {
  QueryView,
  Screen,
  SectionHeader,
  SettingsGroup,
  ValueRow,
} from "@/components";
import { useLegalPage } from "@/hooks/useLegalPage";
import { useI18n } from "@/i18n";
import { MembershipNotice } from "@/navigation/screens/members/membership/MembershipNotice";
import { ChallengeList } from "./components/ChallengeList";
import { DiceBoard } from "./components/DiceBoard";
import { OddsGroup } from "./components/OddsGroup";
import { TicketCounter } from "./components/TicketCounter";
import { useChallengeDay } from "./useChallengeDay";

export function RewardsScreen() {
  const { t } = useI18n();
  const navigation = useNavigation();
  const openLegalPage = useLegalPage();
  const { query: challenges, isOver } = useChallengeDay();
  const board = useBoardQuery();
  const membership = useMembershipQuery(undefined, {
    selectFromResult: dataOnly,
  }).data;
  const mayPlay = !membership || STATE_RULES[membership.state].mayPlay;

  return (
    <Screen title={t("rewards.title")} onRefresh={refreshShownData}>
      <MembershipNotice />
      <QueryView query={challenges}>
        {(day) => (
          <>
            <TicketCounter day={day} mayPlay={mayPlay} />
            {!isOver && <ChallengeList challenges={day.items} />}
          </>
        )}
      </QueryView>
      {challenges.data && (
        <>
          <SectionHeader title={t("rewards.board.title")} />
          <QueryView compact query={board}>
            {(data) => <DiceBoard board={data} mayPlay={mayPlay} />}
          </QueryView>
        </>
      )}
      <OddsGroup />
      <SettingsGroup>
        <ValueRow
          icon="gift-outline"
          label={t("rewards.history.title")}
          onPress={() => navigation.navigate("PrizeHistory")}
        />
        <ValueRow
          icon="people-outline"
          label={t("rewards.invite")}
          onPress={() => navigation.navigate("Referral")}
        />
        <ValueRow
          icon="document-text-outline"
          label={t("rewards.rules")}
          onPress={() => openLegalPage("lottery")}
        />
      </SettingsGroup>
    </Screen>
  );
}
