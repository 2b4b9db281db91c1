import { HOUR } from "@gym/contract/platform/durations";
import type { CrowdOutlook } from "@gym/contract/door/crowding/outlook";
import type { GymDetail } from "@gym/contract/door/search";
import { useEffect, useState } from "react";
import { useCrowdOutlookQuery } from "@/api/locationService";
import {
  Card,
  Chip,
  ChipRow,
  EmptyBox,
  QueryView,
  SectionHeader,
} from "@/components";
import { useI18n } from "@/i18n";
import { addDays, dayOf, momentAt, weekdayOf } from "@/utils/dates";
import { chartColumns } from "./chartColumns";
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
          columns={chartColumns(outlook, date, now)}
          thisHour={
            chosen === 0
              ? momentAt(now, gym.utcOffsetMinutes).hour()
              : undefined
          }
          closedOn={gym.closedDates.includes(date) ? date : undefined}
        />
      </Card>
    </>
  );
}

export function WhenToGo({ gym, now }: WhenToGoProps) {
  const { t } = useI18n();
  const query = useCrowdOutlookQuery({ params: { id: gym.id } });
  const { refetch } = query;
  const hour = Math.floor(now / HOUR);
  useEffect(() => void refetch(), [hour, refetch]);

  return (
    <>
      <SectionHeader title={t("gyms.whenToGo")} />
      <QueryView compact query={query}>
        {(outlook) =>
          outlook.usual ? (
            <>
              <WeekChart {...{ gym, now, outlook }} />
              <QuietestHours gym={gym} now={now} hours={outlook.quietest} />
            </>
          ) : (
            <EmptyBox message={t("gyms.chart.tooNew")} />
          )
        }
      </QueryView>
    </>
  );
}
