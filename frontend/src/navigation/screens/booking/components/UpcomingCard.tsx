import type { Booking } from "@gym/contract/booking/bookings";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { fetchCalendarFile } from "@/api/bookingService";
import {
  Button,
  FeatureCard,
  IconButton,
  MetricsRow,
  Pill,
  RetryBanner,
  Row,
  Text,
} from "@/components";
import { saveFile } from "@/device/saveFile";
import { useI18n } from "@/i18n";
import { useSlotWords } from "../useSlotWords";

interface UpcomingCardProps {
  booking: Booking;
  started: boolean;
  onCancel: () => void;
}

export function UpcomingCard({
  booking,
  started,
  onCancel,
}: UpcomingCardProps) {
  const { t } = useI18n();
  const words = useSlotWords();
  const navigation = useNavigation();
  const [error, setError] = useState<unknown>();
  const { id, locationId, type, date } = booking;
  const zoneNote = words.zoneNote(booking);

  function addToCalendar() {
    setError(undefined);
    fetchCalendarFile(id)
      .then((text) => saveFile(`booking-${date}.ics`, "text/calendar", text))
      .catch(setError);
  }

  return (
    <FeatureCard
      aria-label={`${words.kind(type)}, ${words.when(booking)}`}
      overline={words.day(booking)}
      title={words.kind(type)}
      detail={booking.locationName}
      trailing={
        started ? (
          <Pill tone="ink" label={t("booking.mine.now")} />
        ) : (
          <IconButton
            icon="calendar-outline"
            label={t("booking.mine.calendar")}
            onPress={addToCalendar}
          />
        )
      }
    >
      <MetricsRow
        metrics={[
          { label: t("booking.mine.time"), value: words.span(booking) },
          { label: t("booking.mine.booth"), value: booking.facilityName },
        ]}
      />
      {zoneNote ? <Text variant="caption">{zoneNote}</Text> : null}
      <RetryBanner error={error} onRetry={addToCalendar} />
      {!started && (
        <Row wrap>
          <Button
            small
            variant="outlined"
            label={t("booking.mine.move")}
            onPress={() =>
              navigation.navigate("Booking", {
                locationId,
                type,
                date,
                moveId: id,
              })
            }
          />
          <Button
            variant="dangerText"
            label={t("common.cancel")}
            onPress={onCancel}
          />
        </Row>
      )}
    </FeatureCard>
  );
}
