import { nearestSlots } from "@gym/contract/booking/slotTimes";
import { useGymSlotsQuery } from "@/api/bookingService";
import { Button, QueryView, RowCard, Text } from "@/components";
import { useI18n } from "@/i18n";
import type { ListedSlot } from "../offers";
import type { BookingFlow, Intent } from "../useBookingFlow";
import { useSlotWords } from "../useSlotWords";

interface LostRaceProps {
  intent: Intent;
  flow: BookingFlow;
  onChoose: (intent: Intent) => void;
}

/** What is left once someone else has won the slot: its free neighbours, or a place in line. */
export function LostRace({ intent, flow, onChoose }: LostRaceProps) {
  const { t } = useI18n();
  const words = useSlotWords();
  const { locationId, locationName, type, date, startAt } = intent.slot;
  const query = useGymSlotsQuery({
    params: { id: locationId },
    query: { type, date },
  });
  const canWait =
    flow.offer({ ...intent.slot, state: "taken" }).step === "wait";
  const isOpenToThem = (slot: ListedSlot) =>
    slot.startAt !== startAt && flow.offer(slot).step === intent.step;

  return (
    <>
      <QueryView compact query={query}>
        {({ items }) => {
          const nearest = nearestSlots(
            items
              .map((slot) => ({ ...slot, locationId, locationName, type }))
              .filter(isOpenToThem),
            Date.parse(startAt),
          );
          return (
            <>
              <Text color="secondary" role="alert">
                {t(
                  nearest.length > 0
                    ? "booking.sheet.lostMessage"
                    : "booking.sheet.lostNone",
                )}
              </Text>
              {nearest.map((slot) => (
                <RowCard
                  key={slot.startAt}
                  title={words.span(slot)}
                  detail={words.day(slot)}
                  onPress={() => onChoose({ ...intent, slot })}
                />
              ))}
            </>
          );
        }}
      </QueryView>
      {intent.booking && (
        <Text variant="caption">{t("booking.sheet.kept")}</Text>
      )}
      {canWait && (
        <Button
          variant="text"
          label={t("booking.offer.wait")}
          onPress={() => onChoose({ step: "wait", slot: intent.slot })}
        />
      )}
    </>
  );
}
