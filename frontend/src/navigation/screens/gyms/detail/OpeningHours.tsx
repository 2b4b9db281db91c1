import { WEEKDAYS } from "@gym/contract/gyms/openHours";
import type { GymDetail } from "@gym/contract/door/search";
import { useState } from "react";
import { Button, Card, Pill, Row, SectionHeader, Text } from "@/components";
import { useI18n } from "@/i18n";
import { dayOf, momentAt } from "@/utils/dates";
import { dayHoursText } from "../gymWording";
import { weekdayKeyOf } from "./chartColumns";

const CLOSED_DAYS_AT_FIRST = 6;

function ClosedDays({ dates, today }: { dates: string[]; today: string }) {
  const { t, format } = useI18n();
  const [limit, setLimit] = useState(CLOSED_DAYS_AT_FIRST);
  const coming = dates.filter((date) => date >= today);
  const styleOf = (date: string) =>
    date.slice(0, 4) === today.slice(0, 4) ? "weekday" : "full";
  if (coming.length === 0)
    return <Text color="secondary">{t("gyms.hours.noClosedDays")}</Text>;
  return (
    <Row wrap>
      {coming.slice(0, limit).map((date) => (
        <Pill
          key={date}
          label={
            date === today ? t("common.today") : format.day(date, styleOf(date))
          }
        />
      ))}
      {coming.length > limit && (
        <Button
          variant="text"
          label={t("common.showMore")}
          onPress={() => setLimit(4 * limit)}
        />
      )}
    </Row>
  );
}

export function OpeningHours({ gym, now }: { gym: GymDetail; now: number }) {
  const words = useI18n();
  const { t } = words;
  const today = dayOf(now, gym.utcOffsetMinutes);
  return (
    <>
      <SectionHeader title={t("gyms.hours.title")} />
      <Card>
        {WEEKDAYS.map((day) => {
          const isToday = day === weekdayKeyOf(today);
          const closedToday = isToday && gym.closedDates.includes(today);
          const look = isToday
            ? ({ variant: "strong" } as const)
            : ({ color: "secondary" } as const);
          return (
            <Row
              key={day}
              accessible
              justify="space-between"
              align="flex-start"
            >
              <Text {...look}>{t(`common.weekday.${day}`)}</Text>
              <Text {...look} tabular align="right">
                {closedToday
                  ? t("gyms.hours.closedToday")
                  : dayHoursText(gym.openHours[day], words)}
              </Text>
            </Row>
          );
        })}
      </Card>
      {momentAt(now).utcOffset() !== gym.utcOffsetMinutes && (
        <Text variant="caption">
          {t("gyms.hours.zone", { zone: gym.timeZone })}
        </Text>
      )}
      <SectionHeader title={t("gyms.hours.closedDays")} />
      <ClosedDays dates={gym.closedDates} today={today} />
    </>
  );
}
