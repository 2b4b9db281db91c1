import type { AffectedBooking } from "@gym/contract/office/affectedBookings";
import { Pill } from "../components/Pill";
import { Named, Table } from "../components/Table";
import { t } from "../language/text";
import { timeInWords } from "../time";
import { FACILITY_WORDS, listed } from "../words";

/** The bookings that a change would hit, for staff to see before they agree. */
export const AffectedBookings = ({
  bookings,
}: {
  bookings: AffectedBooking[];
}) => (
  <Table
    rows={bookings}
    empty={t("No booking is affected.", "影響する予約はありません。")}
    columns={[
      {
        label: t("Booking", "予約"),
        render: ({
          startAt,
          utcOffsetMinutes,
          locationName,
          type,
          facilityName,
        }) => (
          <Named
            name={timeInWords(startAt, utcOffsetMinutes)}
            detail={listed([locationName, FACILITY_WORDS[type], facilityName])}
          />
        ),
      },
      { label: t("Member", "会員"), render: ({ memberName }) => memberName },
      {
        label: t("Result", "結果"),
        render: ({ outcome }) =>
          outcome === "cancelled" ? (
            <Pill label={t("Cancelled", "キャンセル")} tone="danger" />
          ) : (
            <Pill
              label={t("Keeps its time of day", "同じ時刻で継続")}
              tone="caution"
            />
          ),
      },
    ]}
  />
);
