import { useNavigation } from "@react-navigation/native";
import { Row, StatTile } from "@/components";
import { useToday } from "@/hooks/useToday";
import { useI18n } from "@/i18n";
import { size, useFontScale } from "@/theme";
import { DECIMALS, MEASURES, type Measure } from "./trend";
import { useLatestReadings, useStepDays } from "./useBodyLogs";

const NO_VALUE = "–";

/** Each measure's latest value, as a tile's props. */
function useLatestFigures() {
  const { t, format } = useI18n();
  const today = useToday();
  const readings = useLatestReadings();
  // The week's list is the one that the chart opens with, so they share a request.
  const { days } = useStepDays("week", today);
  const latest = {
    weight: readings[0]?.weightKg,
    fat: readings.find(({ bodyFatPct }) => bodyFatPct !== null)?.bodyFatPct,
    steps: days.find(({ date }) => date === today)?.steps,
  };
  return (measure: Measure) => {
    const value = latest[measure];
    if (value == null) return { value: NO_VALUE };
    return {
      value: format.number(value, DECIMALS[measure]),
      unit: measure === "steps" ? undefined : t(`body.unit.${measure}`),
    };
  };
}

export function BodyTiles() {
  const { t } = useI18n();
  const figure = useLatestFigures();
  const flexBasis = size.ring * useFontScale();
  return (
    <Row wrap align="stretch">
      {MEASURES.map((measure) => (
        <Row key={measure} style={{ flexGrow: 1, flexBasis }}>
          <StatTile label={t(`body.measure.${measure}`)} {...figure(measure)} />
        </Row>
      ))}
    </Row>
  );
}

export function StepsAndWeight() {
  const { t } = useI18n();
  const navigation = useNavigation();
  const figure = useLatestFigures();
  const open = () =>
    navigation.navigate("Tabs", { screen: "Log", params: { panel: "body" } });
  return (
    <Row gap="md">
      <StatTile
        label={t("body.stepsToday")}
        {...figure("steps")}
        onPress={open}
      />
      <StatTile
        label={t("body.latestWeight")}
        {...figure("weight")}
        onPress={open}
      />
    </Row>
  );
}
