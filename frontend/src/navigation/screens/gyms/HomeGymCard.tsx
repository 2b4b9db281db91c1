import type { GymDetail } from "@gym/contract/door/search";
import {
  Card,
  Chevron,
  LiveCrowd,
  QueryView,
  Row,
  Stack,
  Text,
} from "@/components";
import { useLiveCrowding } from "@/hooks/useLiveCrowding";
import { useI18n } from "@/i18n";
import { useOpenGym } from "./GymRow";
import { openStateText } from "./gymWording";
import { useHomeGym } from "./useHomeGym";
import { useOpenStateClock } from "./useOpenStateClock";

function Crowding({ gym, now }: { gym: GymDetail; now: number }) {
  const words = useI18n();
  const openGym = useOpenGym();
  const occupancyOf = useLiveCrowding([gym.id]);
  const facts = [
    openStateText(gym, now, words),
    gym.simulated && words.t("gyms.simulated"),
  ];
  return (
    <Card onPress={() => openGym(gym.id)}>
      <Row gap="md">
        <Stack gap="xxs" grow>
          <Text variant="overline">{words.t("gyms.home.label")}</Text>
          <Text variant="section">{gym.name}</Text>
          <Text
            variant="caption"
            color={gym.openNow ? "secondary" : "dangerText"}
          >
            {facts.filter(Boolean).join(" · ")}
          </Text>
        </Stack>
        <Chevron />
      </Row>
      <LiveCrowd occupancy={occupancyOf(gym.id, gym.occupancy)} />
    </Card>
  );
}

export function HomeGymCard() {
  const { id, query } = useHomeGym();
  const now = useOpenStateClock([query.currentData], query.refetch);
  if (!id) return null;
  return (
    <QueryView compact query={query}>
      {(gym) => <Crowding gym={gym} now={now} />}
    </QueryView>
  );
}
