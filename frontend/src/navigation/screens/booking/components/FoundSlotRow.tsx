import type { FoundSlot } from "@gym/contract/booking/slots";
import { Button, RowCard, Text } from "@/components";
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
  const largeText = useLargeText();
  const slot = { ...found, state: "free" as const };
  const action = flow.action(slot);
  const reason = words.reason(flow.offer(slot));
  const { locationName, distanceKm, expectedLevel } = found;
  const facts = [
    locationName,
    distanceKm > 0 &&
      t("booking.find.km", { km: format.number(distanceKm, 1) }),
    expectedLevel && t(`booking.find.expected.${expectedLevel}`),
  ];

  return (
    <RowCard
      aria-label={`${words.when(slot)}, ${locationName}`}
      overline={words.day(slot)}
      title={words.span(slot)}
      detail={facts.filter(Boolean).join(" · ")}
      trailing={
        <Button
          {...action}
          small
          variant="outlined"
          style={!largeText && { maxWidth: "45%" }}
        />
      }
    >
      {reason ? <Text variant="label">{reason}</Text> : null}
    </RowCard>
  );
}
