import { outlastsMembership } from "@gym/contract/booking/limits";
import { SettingsGroup, ValueRow } from "@/components";
import { useUpcomingBookings } from "@/hooks/useUpcomingBookings";
import { useI18n } from "@/i18n";

/** The bookings that go when entry stops at `from`; with no time, all of them. */
export function ReleasedBookings({
  from,
  footnote,
}: {
  from: string | null;
  footnote: string;
}) {
  const { t, format } = useI18n();
  const released = useUpcomingBookings().filter(
    (booking) => !from || outlastsMembership(booking, from),
  );
  if (released.length === 0) return null;

  return (
    <SettingsGroup title={t("membership.cancel.released")} footnote={footnote}>
      {released.map((booking) => (
        <ValueRow
          key={booking.id}
          label={t(`common.facility.${booking.type}`)}
          detail={booking.locationName}
          value={format.dateTime(booking.startAt, booking.utcOffsetMinutes)}
        />
      ))}
    </SettingsGroup>
  );
}
