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

const LONGEST_CLOSURE_DAYS = 366;

const lengthOf = ({ first, last = first }: { first: string; last?: string }) =>
  (Date.parse(last) - Date.parse(first)) / DAY + 1;

const closureSchema = z
  .object({ first: calendarDate, last: calendarDate.optional() })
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

const datesOf = (closure: z.infer<typeof closureSchema>) =>
  Array.from({ length: lengthOf(closure) }, (_, index) =>
    new Date(Date.parse(closure.first) + index * DAY)
      .toISOString()
      .slice(0, 10),
  );

export const HoursPanel = ({ gym }: { gym: GymLocation }) => (
  <Panel
    title="Hours"
    actions={
      <FormButton
        label="Edit"
        wide
        title="Edit hours"
        schema={locationFieldsSchema.pick({ openHours: true })}
        record={gym}
        send={changeGym}
        done="Hours saved"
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
      title="Closed dates"
      actions={
        <FormButton
          label="Add"
          title="Add closed dates"
          intro="The gym is shut from midnight to midnight. If that hits any bookings, you will be asked first."
          schema={closureSchema}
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
          done="Closed dates saved"
        >
          <Fields>
            <DateInput source="first" label="First day" />
            <DateInput
              source="last"
              label="Last day"
              helperText="Leave empty for one day."
            />
          </Fields>
        </FormButton>
      }
    >
      <Padded>
        {coming.length === 0 && <Note>None coming.</Note>}
        {coming.map((date) => (
          <Row
            key={date}
            sx={{ justifyContent: "space-between", my: -0.75, mr: -1.25 }}
          >
            <Typography variant="body2">{dayInWords(date)}</Typography>
            <ActionButton
              label="Reopen"
              aria-label={`Reopen ${dayInWords(date)}`}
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
              done={`Open again on ${dayInWords(date)}`}
            />
          </Row>
        ))}
      </Padded>
    </Panel>
  );
}
