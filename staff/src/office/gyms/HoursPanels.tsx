import { DAY } from "@gym/contract/platform/durations";
import { says } from "@gym/contract/platform/fieldMessages";
import { calendarDate } from "@gym/contract/platform/fields";
import {
  locationFieldsSchema,
  type GymLocation,
} from "@gym/contract/gyms/location";
import { WEEKDAYS } from "@gym/contract/gyms/openHours";
import { Typography } from "@mui/material";
import { DateInput } from "react-admin";
import { z } from "zod";
import { ActionButton } from "../components/ActionButton";
import { FormButton } from "../components/FormButton";
import { Facts, Fields, Note, Padded, Panel, Row } from "../components/Page";
import { dayInWords, todayIn } from "../time";
import { WEEKDAY_WORDS } from "../words";
import { changeGym } from "./changeGym";
import { hoursInWords } from "./hours";
import { HoursInput } from "./HoursInput";
import { t } from "../language/text";

const LONGEST_CLOSURE_DAYS = 366;

const lengthOf = ({ first, last = first }: { first: string; last?: string }) =>
  (Date.parse(last) - Date.parse(first)) / DAY + 1;

const ALREADY_PAST = says({
  en: "This day has passed. Check the year.",
  ja: "過去の日付です。年をご確認ください。",
});

const closureFrom = (today: string) =>
  z
    .object({
      first: calendarDate.refine((day) => day >= today, ALREADY_PAST),
      last: calendarDate.optional(),
    })
    .refine(
      (closure) =>
        !(lengthOf(closure) < 1 || lengthOf(closure) > LONGEST_CLOSURE_DAYS),
      {
        path: ["last"],
        ...says({
          en: "Choose a day within a year after the first.",
          ja: "初日から1年以内の日付を選んでください。",
        }),
      },
    );

const datesOf = (closure: z.infer<ReturnType<typeof closureFrom>>) =>
  Array.from({ length: lengthOf(closure) }, (_, index) =>
    new Date(Date.parse(closure.first) + index * DAY)
      .toISOString()
      .slice(0, 10),
  );

export const HoursPanel = ({ gym }: { gym: GymLocation }) => (
  <Panel
    title={t("Hours", "営業時間")}
    actions={
      <FormButton
        label={t("Edit", "編集")}
        wide
        title={t("Edit hours", "営業時間を編集")}
        schema={locationFieldsSchema.pick({ openHours: true })}
        record={gym}
        send={changeGym}
        done={t("Hours saved", "営業時間を保存しました")}
      >
        <HoursInput />
      </FormButton>
    }
  >
    <Padded>
      <Facts
        facts={Object.fromEntries(
          WEEKDAYS.map((day) => [
            WEEKDAY_WORDS[day],
            hoursInWords(gym.openHours[day]),
          ]),
        )}
      />
    </Padded>
  </Panel>
);

export function ClosedDatesPanel({ gym }: { gym: GymLocation }) {
  const today = todayIn(gym.timeZone);
  const coming = gym.closedDates.filter((date) => date >= today).sort();
  return (
    <Panel
      title={t("Closed dates", "休業日")}
      actions={
        <FormButton
          label={t("Add", "追加")}
          title={t("Add closed dates", "休業日を追加")}
          intro={t(
            "The gym is shut from midnight to midnight. If that hits any bookings, you will be asked first.",
            "0時から24時まで終日休業になります。予約に影響する場合は、保存の前に確認します。",
          )}
          schema={closureFrom(today)}
          record={gym}
          send={(closure, context) =>
            changeGym(
              {
                closedDates: [
                  ...new Set([
                    ...context.seen.closedDates,
                    ...datesOf(closure),
                  ]),
                ].sort(),
              },
              context,
            )
          }
          done={t("Closed dates saved", "休業日を保存しました")}
        >
          <Fields>
            <DateInput source="first" label={t("First day", "初日")} />
            <DateInput
              source="last"
              label={t("Last day", "最終日")}
              helperText={t(
                "Leave empty for one day.",
                "1日だけの場合は空欄にします。",
              )}
            />
          </Fields>
        </FormButton>
      }
    >
      <Padded>
        {coming.length === 0 && (
          <Note>{t("None coming.", "予定はありません。")}</Note>
        )}
        {coming.map((date) => (
          <Row
            key={date}
            sx={{ justifyContent: "space-between", my: -0.75, mr: -1.25 }}
          >
            <Typography variant="body2">{dayInWords(date)}</Typography>
            <ActionButton
              label={t("Reopen", "営業日に戻す")}
              aria-label={t(
                `Reopen ${dayInWords(date)}`,
                `${dayInWords(date)}を営業日に戻す`,
              )}
              send={(query) =>
                changeGym(
                  {
                    closedDates: gym.closedDates.filter(
                      (other) => other !== date,
                    ),
                  },
                  { seen: gym, query },
                )
              }
              done={t(
                `Open again on ${dayInWords(date)}`,
                `${dayInWords(date)}を営業日に戻しました`,
              )}
            />
          </Row>
        ))}
      </Padded>
    </Panel>
  );
}
