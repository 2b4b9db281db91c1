import { DAY } from "@gym/contract/platform/durations";
import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { dataOnly } from "@/api/readOptions";
import { useMembershipQuery } from "@/api/membershipService";
import { serverNow } from "@/api/serverClock";
import { RowCard, Screen, Text, type IconName } from "@/components";
import { useI18n } from "@/i18n";
import { savedValue } from "@/store/savedValue";
import { useHomeGym } from "../../gyms/useHomeGym";
import { FindingIt } from "../../gyms/detail/FindingIt";
import { CallChain } from "./CallChain";
import { WriteToChain } from "./WriteToChain";

const NEW_FOR = 14 * DAY;

const TOPICS = {
  door: "qr-code-outline",
  clothes: "shirt-outline",
  booths: "calendar-outline",
  leaving: "exit-outline",
} satisfies Record<string, IconName>;

const guideRead = savedValue({
  key: "guideRead",
  version: 1,
  scope: "member",
  initial: false,
});

/** On Home from joining until the guide is read, or the member is new no more. */
export function GuideCard() {
  const { t } = useI18n();
  const navigation = useNavigation();
  const isRead = guideRead.useValue();
  const startedAt = useMembershipQuery(undefined, {
    selectFromResult: dataOnly,
  }).data?.startedAt;
  if (isRead || !startedAt || serverNow() - Date.parse(startedAt) > NEW_FOR)
    return null;
  return (
    <RowCard
      icon="book-outline"
      title={t("chain.guide.title")}
      detail={t("chain.guide.subtitle")}
      onPress={() => navigation.navigate("Guide")}
    />
  );
}

export function GuideScreen() {
  const { t } = useI18n();
  const gym = useHomeGym().query.currentData;
  useEffect(() => void guideRead.set(true), []);
  return (
    <Screen title={t("chain.guide.title")} subtitle={t("chain.guide.subtitle")}>
      {(Object.keys(TOPICS) as (keyof typeof TOPICS)[]).map((topic) => (
        <RowCard
          key={topic}
          icon={TOPICS[topic]}
          title={t(`chain.guide.${topic}.title`)}
        >
          <Text color="secondary">{t(`chain.guide.${topic}.body`)}</Text>
        </RowCard>
      ))}
      {gym && !gym.retired && <FindingIt gym={gym} title={gym.name} />}
      <CallChain />
      <WriteToChain />
    </Screen>
  );
}
