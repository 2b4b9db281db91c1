import {
  isQuieter,
  type CrowdLevel,
} from "@gym/contract/door/crowding/occupancy";
import type { GymDetail } from "@gym/contract/door/search";
import { CROWD_TONES, Pill, Row, Stack, Text, useDayName } from "@/components";
import { useI18n } from "@/i18n";
import { dayOf } from "@/utils/dates";
import { useOutlook } from "./useOutlook";

interface QuietHourLineProps {
  gym: GymDetail;
  now: number;
  toBeat: CrowdLevel;
}

/** The first of the quietest coming hours, if it will be better than now. */
export function QuietHourLine({ gym, now, toBeat }: QuietHourLineProps) {
  const { t, format } = useI18n();
  const dayName = useDayName();
  const hour = useOutlook(gym, now).currentData?.quietest.find(
    ({ startAt, level }) =>
      Date.parse(startAt) > now && isQuieter(level, toBeat),
  );
  if (!hour) return null;
  const day = dayName(hour.date, dayOf(now, gym.utcOffsetMinutes));
  return (
    <Row wrap justify="space-between">
      <Stack gap="xxs">
        <Text variant="overline">{t("gyms.quiet.next")}</Text>
        <Text variant="row" tabular>
          {`${day} ${format.time(hour.startAt, hour.utcOffsetMinutes)}`}
        </Text>
      </Stack>
      <Pill
        label={t(`common.crowd.${hour.level}`)}
        tone={CROWD_TONES[hour.level]}
      />
    </Row>
  );
}
