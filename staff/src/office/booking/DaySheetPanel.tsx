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
      title="Bookings"
      actions={
        <>
          <IconButton aria-label="Day before" onClick={step(-1)}>
            <ChevronLeftIcon />
          </IconButton>
          <FilledInput
            type="date"
            hiddenLabel
            size="small"
            value={typed}
            onChange={(event) => setTyped(event.target.value)}
            inputProps={{ "aria-label": "Day" }}
          />
          <IconButton aria-label="Day after" onClick={step(1)}>
            <ChevronRightIcon />
          </IconButton>
        </>
      }
    >
      <QueryView query={sheet}>
        {({ items }) => (
          <Table
            rows={items}
            empty={`No bookings on ${dayInWords(date)}.`}
            columns={[
              {
                label: "Time",
                render: ({ startAt, endAt }) =>
                  `${clockTime(startAt, gym.timeZone)}–${clockTime(endAt, gym.timeZone)}`,
              },
              {
                label: "Facility",
                render: ({ type, facilityName }) => (
                  <Named name={FACILITY_WORDS[type]} detail={facilityName} />
                ),
              },
              {
                label: "Member",
                render: ({ memberId, memberName }) => (
                  <Named
                    name={memberName || "Deleted member"}
                    to={memberPath(memberId)}
                  />
                ),
              },
              {
                label: "State",
                render: ({ state }) => <StatusPill status={state} />,
              },
            ]}
          />
        )}
      </QueryView>
    </Panel>
  );
}
