import { levelToBeat } from "@gym/contract/door/crowding/occupancy";
import type { GymDetail } from "@gym/contract/door/search";
import { useNavigation } from "@react-navigation/native";
import {
  Card,
  Chevron,
  LiveCrowd,
  QueryView,
  Row,
  RowCard,
  Stack,
  Text,
} from "@/components";
import { useLiveCrowding } from "@/hooks/useLiveCrowding";
import { useI18n } from "@/i18n";
import { QuieterGym } from "./detail/QuieterGym";
import { useOpenGym } from "./GymRow";
import { closedState, openStateText } from "./gymWording";
import { QuietHourLine } from "./QuietHourLine";
import { useHomeGymId } from "./useHomeGym";
import { useLiveGym } from "./useLiveGym";

function Crowding({ gym, now }: { gym: GymDetail; now: number }) {
  const words = useI18n();
  const openGym = useOpenGym();
  const occupancy = useLiveCrowding([gym.id])(gym.id, gym.occupancy);
  const { closed, opens } = closedState(gym, now, words);
  const toBeat = levelToBeat(!closed, occupancy?.level);
  const facts = [
    !closed && openStateText(gym, now, words),
    gym.simulated && words.t("gyms.simulated"),
  ].filter(Boolean);
  return (
    <>
      <Card onPress={() => openGym(gym.id)}>
        <Row gap="md">
          <Stack gap="xxs" grow>
            <Text variant="overline">{words.t("gyms.home.label")}</Text>
            <Text variant="section">{gym.name}</Text>
            {facts.length > 0 && (
              <Text variant="caption">{facts.join(" · ")}</Text>
            )}
          </Stack>
          <Chevron />
        </Row>
        <LiveCrowd {...{ occupancy, closed, opens }} />
        {toBeat !== "low" && <QuietHourLine {...{ gym, now, toBeat }} />}
      </Card>
      <QuieterGym
        id={gym.id}
        open={!closed}
        level={occupancy?.level}
        now={now}
      />
    </>
  );
}

function ChooseAnother({ name }: { name: string }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  return (
    <RowCard
      icon="storefront-outline"
      title={t("chain.gym.homeRetired", { name })}
      detail={t("chain.gym.chooseAnother")}
      onPress={() => navigation.navigate("AccountHomeGym")}
    />
  );
}

export function HomeGymCard() {
  const id = useHomeGymId();
  const { query, now } = useLiveGym(id);
  if (!id) return null;
  return (
    <QueryView compact query={query}>
      {(gym) =>
        gym.retired ? (
          <ChooseAnother name={gym.name} />
        ) : (
          <Crowding gym={gym} now={now} />
        )
      }
    </QueryView>
  );
}
