import type { Booking } from "@gym/contract/booking/bookings";
import { DAY } from "@gym/contract/platform/durations";
import { useLazyGymSlotsQuery } from "@/api/bookingService";
import { useConfigQuery } from "@/api/configService";
import { toFailure } from "@/api/failure";
import { Button, showToast } from "@/components";
import { useI18n } from "@/i18n";
import { addDays, dayOf, daysBetween } from "@/utils/dates";
import type { BookingFlow } from "../useBookingFlow";
import { sameTimeAmong } from "../wantedTime";

const WEEK = 7;

/** Books the same kind, gym and time of day a week on, in one press. It shows only while that day is open for booking. */
export function NextWeekButton({
  booking,
  flow,
}: {
  booking: Booking;
  flow: BookingFlow;
}) {
  const { t } = useI18n();
  const [readSlots, { isFetching }] = useLazyGymSlotsQuery();
  const bookingDays =
    useConfigQuery(undefined, { refetchOnMountOrArgChange: false }).data
      ?.bookingDays ?? 0;
  const { id, locationId, locationName, type, utcOffsetMinutes } = booking;
  const date = addDays(booking.date, WEEK);
  const weekOn = (instant: string) =>
    new Date(Date.parse(instant) + WEEK * DAY).toISOString();
  const unchangedClocks = {
    startAt: weekOn(booking.startAt),
    endAt: weekOn(booking.endAt),
    date,
    utcOffsetMinutes,
  };
  const gymAndKind = { locationId, locationName, type };
  const { step } = flow.offer({
    ...unchangedClocks,
    ...gymAndKind,
    state: "free",
  });
  if (
    step === "past" ||
    step === "yours" ||
    daysBetween(dayOf(flow.now, utcOffsetMinutes), date) >= bookingDays
  )
    return null;

  async function book() {
    const { data, error } = await readSlots({
      params: { id: locationId },
      query: { type, date },
    });
    if (error || !data) return showToast(toFailure(error).message);
    // With no such slot the server says why, and the sheet offers others.
    const time = sameTimeAmong(data.items, booking) ?? unchangedClocks;
    flow.open({ step: "book", slot: { ...time, ...gymAndKind }, sentBy: id });
  }

  return (
    <Button
      small
      variant="outlined"
      label={t("booking.mine.nextWeek")}
      busy={isFetching || flow.isSending(id)}
      onPress={book}
    />
  );
}
