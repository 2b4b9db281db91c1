import type { Booking } from "@gym/contract/booking/bookings";
import { useState } from "react";
import { fetchCalendarFile } from "@/api/bookingService";
import { Banner, Button, RetryBanner } from "@/components";
import { addToCalendar } from "@/device/calendar";
import { useI18n } from "@/i18n";
import { useSlotWords } from "../useSlotWords";

export function CalendarButton({ booking }: { booking: Booking }) {
  const { t } = useI18n();
  const words = useSlotWords();
  const [error, setError] = useState<unknown>();
  const [isRefused, setRefused] = useState(false);
  const { id, type, date, startAt, endAt } = booking;

  function add() {
    setError(undefined);
    addToCalendar({
      title: `${words.kind(type)} · ${booking.facilityName}`,
      location: booking.locationName,
      notes: `${words.bring(type)}\n${words.arrive(booking)}`,
      startAt,
      endAt,
      file: { name: `booking-${date}.ics`, fetch: () => fetchCalendarFile(id) },
    }).then((isAllowed) => setRefused(!isAllowed), setError);
  }

  return (
    <>
      <Button
        variant="outlined"
        icon="calendar-outline"
        label={t("booking.mine.calendar")}
        onPress={add}
      />
      <RetryBanner error={error} onRetry={add} />
      {isRefused && <Banner message={t("booking.mine.calendarRefused")} />}
    </>
  );
}
