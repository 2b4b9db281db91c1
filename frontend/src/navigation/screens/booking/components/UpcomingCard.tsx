import type { Booking } from "@gym/contract/booking/bookings";
import { hasStarted } from "@gym/contract/booking/limits";
import { useNavigation } from "@react-navigation/native";
import {
  Button,
  FeatureCard,
  IconButton,
  MetricsRow,
  Pill,
  Row,
  Stack,
  Text,
} from "@/components";
import { useI18n } from "@/i18n";
import type { BookingFlow } from "../useBookingFlow";
import { useSlotWords } from "../useSlotWords";
import { Advice } from "./Advice";
import { CalendarButton } from "./CalendarButton";
import { NextWeekButton } from "./NextWeekButton";

interface UpcomingCardProps {
  booking: Booking;
  flow: BookingFlow;
  onCancel: () => void;
}

export function UpcomingCard({ booking, flow, onCancel }: UpcomingCardProps) {
  const { t } = useI18n();
  const words = useSlotWords();
  const navigation = useNavigation();
  const { id, locationId, facilityId, type, date } = booking;
  const zoneNote = words.zoneNote(booking);
  const started = booking.state === "attended" || hasStarted(booking, flow.now);
  const report = (kind: "broken" | "occupied") => () =>
    navigation.navigate("Report", { locationId, facilityId, kind });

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
            icon="flag-outline"
            label={t("booking.report.any")}
            onPress={report("broken")}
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
      {booking.state === "booked" && (
        <Stack gap="sm">
          <Advice icon="bag-outline" text={words.bring(type)} />
          <Advice icon="time-outline" text={words.arrive(booking)} />
        </Stack>
      )}
      {!started && <CalendarButton booking={booking} />}
      <Row wrap>
        {started ? (
          <>
            <Button
              small
              variant="outlined"
              label={t("booking.report.broken")}
              onPress={report("broken")}
            />
            <Button
              small
              variant="outlined"
              label={t("booking.report.occupied")}
              onPress={report("occupied")}
            />
          </>
        ) : (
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
        )}
        {!started && (
          <Button
            variant="dangerText"
            label={t("common.cancel")}
            onPress={onCancel}
          />
        )}
        <NextWeekButton booking={booking} flow={flow} />
      </Row>
    </FeatureCard>
  );
}
