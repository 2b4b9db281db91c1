import type { Booking } from "@gym/contract/booking/bookings";
import { isUpcoming } from "@gym/contract/booking/limits";
import { bookableType } from "@gym/contract/booking/slots";
import { STATE_RULES } from "@gym/contract/members/membership/state";
import {
  bookingAdminRoutes as routes,
  cautionAdminRoutes,
} from "@gym/contract/office/bookings";
import {
  memberAdminRoutes,
  type MemberFile,
} from "@gym/contract/office/members";
import { calendarDate, id, instant } from "@gym/contract/platform/fields";
import { z } from "zod";
import { call, serverNow } from "../api/client";
import { useChainZone, useRoute } from "../api/queries";
import { ActionButton } from "../components/ActionButton";
import { FormButton } from "../components/FormButton";
import { Note, Padded, Panel, Row } from "../components/Page";
import { StatusPill } from "../components/Pill";
import { gymPath, Named, PagedTable } from "../components/Table";
import { t } from "../language/text";
import { dateInWords, timeInWords } from "../time";
import { FACILITY_WORDS, listed } from "../words";
import { SlotInputs } from "./SlotInputs";

const slotSchema = z.object({
  locationId: id,
  type: bookableType,
  date: calendarDate,
  startAt: instant,
});

const UNDER_THEIR_LIMITS = t(
  "The member's own limits apply, and they are sent a confirmation.",
  "会員本人の予約上限が適用され、確認のお知らせが届きます。",
);

function BookButton({
  member: { id, homeLocationId, homeLocationName },
}: {
  member: MemberFile;
}) {
  const home =
    homeLocationId && homeLocationName
      ? { id: homeLocationId, name: homeLocationName }
      : undefined;
  return (
    <FormButton
      title={t("Book for this member", "代理で予約")}
      intro={UNDER_THEIR_LIMITS}
      submitLabel={t("Book", "予約する")}
      schema={slotSchema}
      record={{ locationId: home?.id }}
      send={({ date, ...body }) => call(routes.book, { params: { id }, body })}
      done={t("Booked", "予約しました")}
    >
      <SlotInputs gym={home} />
    </FormButton>
  );
}

function Actions({ booking }: { booking: Booking }) {
  const { locationId, locationName, type, date } = booking;
  const params = { id: booking.memberId, bookingId: booking.id };
  const when = timeInWords(booking.startAt, booking.utcOffsetMinutes);
  return (
    <Row sx={{ justifyContent: "flex-end" }}>
      <FormButton
        label={t("Move", "変更")}
        title={t(`Move the booking of ${when}`, `${when}の予約を変更`)}
        intro={UNDER_THEIR_LIMITS}
        submitLabel={t("Move", "変更する")}
        schema={slotSchema}
        record={{ locationId, type, date }}
        send={({ locationId, startAt }) =>
          call(routes.move, { params, body: { locationId, startAt } })
        }
        done={t("Booking moved", "予約を変更しました")}
      >
        <SlotInputs keepsKind gym={{ id: locationId, name: locationName }} />
      </FormButton>
      <ActionButton
        color="error"
        label={t("Cancel", "キャンセル")}
        question={{
          title: t(
            `Cancel the booking of ${when}?`,
            `${when}の予約をキャンセルしますか？`,
          ),
          message: t(
            "The member is told, and the slot may go to someone else at once.",
            "会員に通知され、枠はすぐにほかの方に渡ることがあります。",
          ),
          yes: t("Cancel booking", "予約をキャンセル"),
        }}
        send={() => call(routes.cancel, { params })}
        done={t("Booking cancelled", "予約をキャンセルしました")}
      />
    </Row>
  );
}

function CautionsRead({ id }: { id: string }) {
  const zone = useChainZone();
  const readings =
    useRoute(cautionAdminRoutes.readings, { params: { id } }).data?.items ?? [];
  if (readings.length === 0) return null;
  const read = listed(
    readings.map(
      ({ type, readAt }) =>
        `${FACILITY_WORDS[type]} (${dateInWords(readAt, zone)})`,
    ),
  );
  return (
    <Padded>
      <Note>
        {t(`Safety notes read: ${read}`, `確認済みの注意事項：${read}`)}
      </Note>
    </Padded>
  );
}

/** A member's bookings, and what staff can do for one who phones. */
export const MemberBookingsPanel = ({ member }: { member: MemberFile }) => (
  <Panel
    title={t("Bookings", "予約")}
    actions={
      STATE_RULES[member.membership.state].mayBook && (
        <BookButton member={member} />
      )
    }
  >
    <CautionsRead id={member.id} />
    <PagedTable<Booking>
      name={`bookings of ${member.id}`}
      load={(query) =>
        call(memberAdminRoutes.bookings, { params: { id: member.id }, query })
      }
      empty={t("No bookings yet.", "予約はまだありません。")}
      columns={[
        {
          label: t("Booking", "予約"),
          render: ({ startAt, utcOffsetMinutes, type, facilityName }) => (
            <Named
              name={timeInWords(startAt, utcOffsetMinutes)}
              detail={listed([FACILITY_WORDS[type], facilityName])}
            />
          ),
        },
        {
          label: t("Gym", "店舗"),
          render: ({ locationId, locationName }) => (
            <Named name={locationName} to={gymPath(locationId)} />
          ),
        },
        {
          label: t("State", "状態"),
          render: ({ state }) => <StatusPill status={state} />,
        },
        {
          label: t("Actions", "操作"),
          align: "right",
          render: (booking) =>
            isUpcoming(booking, serverNow()) && <Actions booking={booking} />,
        },
      ]}
    />
  </Panel>
);
