import type { NearSlot } from "@gym/contract/booking/slots";
import { useNearestSlotsQuery } from "@/api/bookingService";
import type { Failure } from "@/api/failure";
import { Button, QueryView, RowCard, Text } from "@/components";
import { useI18n } from "@/i18n";
import type { BookingFlow, Intent } from "../useBookingFlow";
import { useSlotWords } from "../useSlotWords";

const MOST_SHOWN = 3;

interface OtherSlotsProps {
  intent: Intent;
  refusal: Failure;
  flow: BookingFlow;
  onChoose: (intent: Intent) => void;
}

/** What is left once a slot has gone: the free ones nearest in time and place, or a place in line. */
export function OtherSlots({
  intent,
  refusal,
  flow,
  onChoose,
}: OtherSlotsProps) {
  const { t, format } = useI18n();
  const words = useSlotWords();
  const { booking } = intent;
  const { locationId, type, startAt } = intent.slot;
  const query = useNearestSlotsQuery({
    params: { id: locationId },
    query: { type, startAt },
  });
  const isTaken = refusal.code === "slot_taken";
  const canWait =
    isTaken && flow.offer({ ...intent.slot, state: "taken" }).step === "wait";
  const cause = isTaken ? t("booking.sheet.faster") : refusal.message;
  const step = booking ? "move" : "book";

  function isOpenToThem(slot: NearSlot) {
    if (slot.locationId === locationId && slot.startAt === startAt)
      return false;
    const offer = flow.offer({ ...slot, state: "free" });
    return offer.step === "move"
      ? offer.booking.id === booking?.id
      : offer.step === "book";
  }

  const where = (slot: NearSlot) =>
    slot.locationId === locationId
      ? []
      : [
          slot.locationName,
          t("booking.find.km", { km: format.number(slot.distanceKm, 1) }),
        ];

  return (
    <>
      <QueryView compact query={query}>
        {({ items }) => {
          const nearest = items
            .filter(isOpenToThem)
            .slice(0, MOST_SHOWN)
            .sort((a, b) => a.startAt.localeCompare(b.startAt));
          return (
            <>
              <Text color="secondary" role="alert">
                {t(
                  nearest.length > 0
                    ? "booking.sheet.nearest"
                    : "booking.sheet.noneNear",
                  { cause },
                )}
              </Text>
              {nearest.map((slot) => (
                <RowCard
                  key={slot.locationId + slot.startAt}
                  title={words.span(slot)}
                  detail={[words.day(slot), ...where(slot)].join(" · ")}
                  onPress={() => onChoose({ step, slot, booking })}
                />
              ))}
            </>
          );
        }}
      </QueryView>
      {booking && <Text variant="caption">{t("booking.sheet.kept")}</Text>}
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
