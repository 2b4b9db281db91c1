import type { FoundSlot } from "@gym/contract/booking/slots";
import { useNavigation } from "@react-navigation/native";
import {
  Beside,
  Button,
  Card,
  Chevron,
  Row,
  Tappable,
  Text,
} from "@/components";
import { useI18n } from "@/i18n";
import { useLargeText } from "@/theme";
import type { BookingFlow } from "../useBookingFlow";
import { useSlotWords } from "../useSlotWords";

export function FoundSlotRow({
  found,
  flow,
}: {
  found: FoundSlot;
  flow: BookingFlow;
}) {
  const { t, format } = useI18n();
  const words = useSlotWords();
  const navigation = useNavigation();
  const largeText = useLargeText();
  const slot = { ...found, state: "free" as const };
  const action = flow.action(slot);
  const reason = words.reason(flow.offer(slot));
  const {
    locationId,
    locationName,
    type,
    date,
    startAt,
    distanceKm,
    expectedLevel,
  } = found;
  const facts = [
    locationName,
    distanceKm > 0 &&
      t("booking.find.km", { km: format.number(distanceKm, 1) }),
    expectedLevel && t(`booking.find.expected.${expectedLevel}`),
  ]
    .filter(Boolean)
    .join(" · ");

  return (
    <Card shape="row" aria-label={`${words.when(slot)}, ${locationName}`}>
      <Row>
        <Beside
          trailing={
            <Button
              {...action}
              small
              variant="outlined"
              style={!largeText && { maxWidth: "45%" }}
            />
          }
        >
          <Tappable
            aria-label={t("booking.find.openPicker", {
              time: words.span(slot),
              day: words.day(slot),
              facts,
            })}
            onPress={() =>
              navigation.navigate("Booking", {
                locationId,
                type,
                date,
                startAt,
                moveId: flow.moving?.id,
              })
            }
          >
            <Text variant="overline">{words.day(slot)}</Text>
            <Row gap="xs">
              <Text variant="row">{words.span(slot)}</Text>
              <Chevron />
            </Row>
            <Text variant="caption">{facts}</Text>
          </Tappable>
        </Beside>
      </Row>
      {reason ? <Text variant="label">{reason}</Text> : null}
    </Card>
  );
}
