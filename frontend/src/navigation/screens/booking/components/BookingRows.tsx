import type { Booking, Wait } from "@gym/contract/booking/bookings";
import { MINUTE } from "@gym/contract/platform/durations";
import { useNavigation } from "@react-navigation/native";
import { useStopWaitingMutation } from "@/api/bookingService";
import { Button, Pill, RetryBanner, Row, RowCard, Text } from "@/components";
import { useI18n } from "@/i18n";
import { useSlotWords } from "../useSlotWords";

export function WaitRow({ wait }: { wait: Wait }) {
  const { t, format } = useI18n();
  const words = useSlotWords();
  const [stopWaiting, { isLoading, error }] = useStopWaitingMutation();
  const stop = () => void stopWaiting({ params: { id: wait.id } });
  const lapsesAt = Date.parse(wait.startAt) - wait.noticeMinutes * MINUTE;
  const until = format.dateTime(lapsesAt, wait.utcOffsetMinutes);

  return (
    <RowCard
      overline={words.when(wait)}
      title={words.kind(wait.type)}
      detail={wait.locationName}
    >
      <Text variant="label">
        {t("booking.mine.place", { place: wait.place, until })}
      </Text>
      <RetryBanner error={error} onRetry={stop} busy={isLoading} />
      <Row>
        <Button
          small
          variant="outlined"
          label={t("booking.mine.stop")}
          busy={isLoading}
          onPress={stop}
        />
      </Row>
    </RowCard>
  );
}

export function HistoryRow({ booking }: { booking: Booking }) {
  const { t } = useI18n();
  const words = useSlotWords();
  const navigation = useNavigation();
  const { locationId, type, state, cancelledFor } = booking;
  const outcome =
    cancelledFor && cancelledFor !== "member"
      ? t(`booking.causes.${cancelledFor}`)
      : t(`booking.states.${state}`);

  return (
    <RowCard
      overline={words.when(booking)}
      title={words.kind(type)}
      detail={booking.locationName}
    >
      <Row wrap justify="space-between">
        <Pill
          label={outcome}
          icon={state === "attended" ? "checkmark" : undefined}
        />
        <Button
          small
          variant="outlined"
          label={t("booking.mine.again")}
          onPress={() => navigation.navigate("Booking", { locationId, type })}
        />
      </Row>
    </RowCard>
  );
}
