import { MINUTE, SECOND } from "@gym/contract/platform/durations";
import {
  SMALLEST_PUBLIC_COUNT,
  type Occupancy,
} from "@gym/contract/door/crowding/occupancy";
import { useOnline } from "@/api/connection";
import { streaming } from "@/api/live";
import { useServerNow } from "@/hooks/useServerNow";
import { useI18n } from "@/i18n";
import { useLargeText } from "@/theme";
import { CROWD_TONES, CrowdPill, Pill } from "./Pill";
import { ProgressBar } from "./Progress";
import { Row, Stack } from "./Stack";
import { Text } from "./Text";

const MOST_HIDDEN = SMALLEST_PUBLIC_COUNT - 1;
/** Heartbeats, repeats and the rounding each add up to a minute to the age of a reading that is current. */
const CURRENT_MINUTES = 3;

function Age({ updatedAt }: { updatedAt: string }) {
  const { t } = useI18n();
  const now = useServerNow(5 * SECOND);
  const minutes = Math.floor((now - Date.parse(updatedAt)) / MINUTE);
  const live = streaming.useValue() && minutes < CURRENT_MINUTES;
  const age =
    minutes < 1 ? t("crowding.justNow") : t("crowding.minutesAgo", { minutes });
  return <Text variant="caption">{live ? t("crowding.live") : age}</Text>;
}

interface LiveCrowdProps {
  /** From `useLiveCrowding`. */
  occupancy: Occupancy | undefined;
  /** The pill and the count alone, for a row. */
  compact?: boolean;
  /** A closed gym has no level. */
  closed?: boolean;
  /** When a closed gym opens. */
  opens?: string | null;
}

/** A gym's crowding: the level in words, the count and how old they are. */
export function LiveCrowd({
  occupancy,
  compact,
  closed,
  opens,
}: LiveCrowdProps) {
  const { t } = useI18n();
  const largeText = useLargeText();
  const online = useOnline();
  const { level, count, capacity = 1, updatedAt } = occupancy ?? {};
  const people = count
    ? t("crowding.people", { people: count })
    : t("crowding.few", { most: MOST_HIDDEN });

  if (closed && compact) return <Pill label={t("crowding.closed")} />;
  if (closed)
    return (
      <Row wrap justify="space-between" align="baseline">
        <Text variant="headline">{t("crowding.closed")}</Text>
        {opens ? <Text variant="metric">{opens}</Text> : null}
      </Row>
    );
  if (compact)
    return (
      <Stack gap="xs" align={largeText ? "flex-start" : "flex-end"}>
        <CrowdPill level={level} />
        {level && (
          <Text variant="caption" tabular>
            {people}
          </Text>
        )}
      </Stack>
    );

  const word = t(`common.crowd.${level ?? "unavailable"}`);
  return (
    <Stack gap="sm">
      <Row wrap justify="space-between" align="baseline">
        <Text
          role="img"
          aria-label={t("common.crowd.label", { level: word })}
          variant="headline"
          color={level ? `${CROWD_TONES[level]}Text` : "secondary"}
        >
          {word}
        </Text>
        {level && <Text variant="metric">{people}</Text>}
      </Row>
      {level ? (
        <>
          <ProgressBar
            value={(count ?? MOST_HIDDEN / 2) / capacity}
            label={t("crowding.meter")}
            color={CROWD_TONES[level]}
          />
          <Row wrap justify="space-between">
            {updatedAt && <Age updatedAt={updatedAt} />}
            <Text variant="caption">{t("crowding.room", { capacity })}</Text>
          </Row>
        </>
      ) : (
        <Text variant="caption">
          {t(online ? "crowding.silent" : "crowding.offline")}
        </Text>
      )}
    </Stack>
  );
}
