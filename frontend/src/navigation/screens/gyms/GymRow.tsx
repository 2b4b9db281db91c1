import type { Occupancy } from "@gym/contract/door/crowding/occupancy";
import type { GymSummary } from "@gym/contract/door/search";
import { StackActions, useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { Beside, Card, LiveCrowd, Row, Text } from "@/components";
import { useI18n } from "@/i18n";
import { closedState, distanceText, openStateText } from "./gymWording";

/** Pushes, so that Back from one gym returns to the gym that suggested it. */
export function useOpenGym() {
  const navigation = useNavigation();
  return (id: string) =>
    navigation.dispatch(StackActions.push("GymDetail", { id }));
}

export type ListedGym = Omit<GymSummary, "facilityTypes">;

interface GymRowProps {
  gym: ListedGym;
  occupancy: Occupancy | undefined;
  now: number;
  overline?: string;
}

/** Memoised, since one gym's change renders the whole list. */
export const GymRow = memo(function GymRow({
  gym,
  occupancy,
  now,
  overline,
}: GymRowProps) {
  const words = useI18n();
  const openGym = useOpenGym();
  const { closed, opens } = closedState(gym, now, words);
  const facts = [
    gym.distanceKm !== null && distanceText(gym.distanceKm, words),
    gym.area,
    gym.simulated && words.t("gyms.simulated"),
  ];
  return (
    <Card shape="row" onPress={() => openGym(gym.id)}>
      <Row>
        <Beside trailing={<LiveCrowd compact {...{ occupancy, closed }} />}>
          {overline ? <Text variant="overline">{overline}</Text> : null}
          <Text variant="row">{gym.name}</Text>
          <Text variant="caption">{facts.filter(Boolean).join(" · ")}</Text>
          <Text variant="caption" color={closed ? "dangerText" : "ink"}>
            {closed ? opens : openStateText(gym, now, words)}
          </Text>
        </Beside>
      </Row>
    </Card>
  );
});
