import { calendarDate } from "@gym/contract/platform/fields";
import type { GymLocation } from "@gym/contract/gyms/location";
import { bookingAdminRoutes } from "@gym/contract/office/bookings";
import ChevronLeftIcon from "@mui/icons-material/ChevronLeft";
import ChevronRightIcon from "@mui/icons-material/ChevronRight";
import { FilledInput, IconButton } from "@mui/material";
import { DateTime } from "luxon";
import { useState } from "react";
import { NOW_AND_THEN, useRoute } from "../api/queries";
import { Panel } from "../components/Page";
import { StatusPill } from "../components/Pill";
import { QueryView } from "../components/QueryView";
import { memberPath, Named, Table } from "../components/Table";
import { clockTime, dayInWords, todayIn } from "../time";
import { FACILITY_WORDS } from "../words";
import { t } from "../language/text";

export function DaySheetPanel({ gym }: { gym: GymLocation }) {
  const today = todayIn(gym.timeZone);
  const [typed, setTyped] = useState(today);
  const date = calendarDate.safeParse(typed).data ?? today;
  const sheet = useRoute(
    bookingAdminRoutes.daySheet,
    { params: { id: gym.id }, query: { date } },
    NOW_AND_THEN,
  );
  const step = (days: number) => () =>
    setTyped(DateTime.fromISO(date).plus({ days }).toFormat("yyyy-MM-dd"));
  return (
    <Panel
      title={t("Bookings", "予約")}
      actions={
        <>
          <IconButton aria-label={t("Day before", "前の日")} onClick={step(-1)}>
            <ChevronLeftIcon />
          </IconButton>
          <FilledInput
            type="date"
            hiddenLabel
            size="small"
            value={typed}
            onChange={(event) => setTyped(event.target.value)}
            inputProps={{ "aria-label": t("Day", "日付") }}
          />
          <IconButton aria-label={t("Day after", "次の日")} onClick={step(1)}>
            <ChevronRightIcon />
          </IconButton>
        </>
      }
    >
      <QueryView query={sheet}>
        {({ items }) => (
          <Table
            rows={items}
            empty={t(
              `No bookings on ${dayInWords(date)}.`,
              `${dayInWords(date)}の予約はありません。`,
            )}
            columns={[
              {
                label: t("Time", "時間"),
                render: ({ startAt, endAt }) =>
                  `${clockTime(startAt, gym.timeZone)}–${clockTime(endAt, gym.timeZone)}`,
              },
              {
                label: t("Facility", "設備"),
                render: ({ type, facilityName }) => (
                  <Named name={FACILITY_WORDS[type]} detail={facilityName} />
                ),
              },
              {
                label: t("Member", "会員"),
                render: ({ memberId, memberName }) => (
                  <Named
                    name={memberName || t("Deleted member", "削除済みの会員")}
                    to={memberPath(memberId)}
                  />
                ),
              },
              {
                label: t("State", "状態"),
                render: ({ state }) => <StatusPill status={state} />,
              },
            ]}
          />
        )}
      </QueryView>
    </Panel>
  );
}
