import { Row, StatTile } from "@/components";
import { useI18n } from "@/i18n";
import { useStreaks } from "../useWorkouts";

export function StreakTiles() {
  const { t, format } = useI18n();
  const streaks = useStreaks();
  return (
    <Row>
      {(["current", "best"] as const).map((which) => (
        <StatTile
          key={which}
          label={t(`workouts.streak.${which}`)}
          value={streaks ? format.number(streaks[which]) : "–"}
          unit={streaks && t("workouts.streak.days", { count: streaks[which] })}
        />
      ))}
    </Row>
  );
}
