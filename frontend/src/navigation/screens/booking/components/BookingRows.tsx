import type { Booking, Wait } from "@gym/contract/booking/bookings";
import { useNavigation } from "@react-navigation/native";
import { useStopWaitingMutation } from "@/api/bookingService";
import {
  Banner,
  Button,
  Pill,
  RetryBanner,
  Row,
  RowCard,
  Text,
} from "@/components";
import { useI18n } from "@/i18n";
import type { BookingFlow } from "../useBookingFlow";
import { useSlotWords } from "../useSlotWords";
import { NextWeekButton } from "./NextWeekButton";

export function WaitRow({ wait }: { wait: Wait }) {
  const { t } = useI18n();
  const words = useSlotWords();
  const [stopWaiting, { isLoading, error }] = useStopWaitingMutation();
  const stop = () => void stopWaiting({ params: { id: wait.id } });
  const until = words.waitEnd(wait, wait.noticeMinutes);

  return (
    <RowCard
      overline={words.when(wait)}
      title={words.kind(wait.type)}
      detail={wait.locationName}
    >
      <Text variant="label">
        {t("booking.mine.place", { place: wait.place, until })}
      </Text>
      {wait.passedOver && (
        <Banner
          tone="caution"
          message={t(`booking.passedOver.${wait.passedOver}`)}
        />
      )}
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

export function HistoryRow({
  booking,
  flow,
}: {
  booking: Booking;
  flow: BookingFlow;
}) {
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
        {state === "attended" && (
          <NextWeekButton booking={booking} flow={flow} />
        )}
      </Row>
    </RowCard>
  );
}
