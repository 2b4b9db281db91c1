import type { CrowdOutlook } from "@gym/contract/door/crowding/outlook";
import type { GymDetail } from "@gym/contract/door/search";
import { useState } from "react";
import {
  Card,
  Chip,
  ChipRow,
  EmptyBox,
  QueryView,
  SectionHeader,
} from "@/components";
import { useLiveCrowding } from "@/hooks/useLiveCrowding";
import { useI18n } from "@/i18n";
import { addDays, dayOf, momentAt, weekdayOf } from "@/utils/dates";
import { isOpenAt } from "../useOpenStateClock";
import { useOutlook } from "../useOutlook";
import { chartColumns, isClosedOn } from "./chartColumns";
import { CrowdChart } from "./CrowdChart";
import { QuietestHours } from "./QuietestHours";

const DAYS_AHEAD = [0, 1, 2, 3, 4, 5, 6];

interface WhenToGoProps {
  gym: GymDetail;
  now: number;
}

function WeekChart({
  gym,
  now,
  outlook,
}: WhenToGoProps & { outlook: CrowdOutlook }) {
  const { t, format } = useI18n();
  const [chosen, setChosen] = useState(0);
  const today = dayOf(now, gym.utcOffsetMinutes);
  const date = addDays(today, chosen);
  const closed = isClosedOn(gym, date);
  const live = useLiveCrowding([gym.id])(gym.id, gym.occupancy)?.level;
  return (
    <>
      <ChipRow label={t("gyms.chart.day")}>
        {DAYS_AHEAD.map((days) => (
          <Chip
            key={days}
            label={
              days === 0
                ? t("common.today")
                : format.weekday(weekdayOf(addDays(today, days)))
            }
            selected={days === chosen}
            onPress={() => setChosen(days)}
          />
        ))}
      </ChipRow>
      <Card>
        <CrowdChart
          columns={chartColumns(
            closed ? { ...outlook, usual: null } : outlook,
            date,
            now,
          )}
          thisHour={
            chosen === 0
              ? momentAt(now, gym.utcOffsetMinutes).hour()
              : undefined
          }
          liveLevel={chosen === 0 && isOpenAt(gym, now) ? live : null}
          closedOn={closed ? date : undefined}
        />
      </Card>
    </>
  );
}

export function WhenToGo({ gym, now }: WhenToGoProps) {
  const { t } = useI18n();
  const query = useOutlook(gym, now);

  return (
    <>
      <SectionHeader title={t("gyms.whenToGo")} />
      <QueryView compact query={query}>
        {(outlook) =>
          outlook.usual ? (
            <>
              <WeekChart {...{ gym, now, outlook }} />
              <QuietestHours {...{ gym, now, outlook }} />
            </>
          ) : (
            <EmptyBox message={t("gyms.chart.tooNew")} />
          )
        }
      </QueryView>
    </>
  );
}
