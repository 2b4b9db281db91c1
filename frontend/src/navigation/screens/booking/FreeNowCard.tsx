import { SHORTEST_WALK_IN } from "@gym/contract/booking/limits";
import { slotsAt } from "@gym/contract/platform/changes";
import { Fragment } from "react";
import { useFreeNowQuery } from "@/api/bookingService";
import { Beside, Button, Card, Row, Separator, Text } from "@/components";
import { useLiveData } from "@/hooks/useLiveData";
import { useI18n } from "@/i18n";
import { useOpenVisit } from "../door/useOpenVisit";
import { SlotSheet } from "./components/SlotSheet";
import { useBookingFlow, useLive } from "./useBookingFlow";
import { useSlotWords } from "./useSlotWords";

/** While the member is inside: the booths that are free this minute, each one press away. */
export function FreeNowCard() {
  const visit = useOpenVisit()?.visit;
  return visit ? <FreeAt key={visit.id} locationId={visit.locationId} /> : null;
}

function FreeAt({ locationId }: { locationId: string }) {
  const { t, format } = useI18n();
  const words = useSlotWords();
  const flow = useBookingFlow();
  useLiveData("Slots", [slotsAt(locationId)]);
  // A new slot begins, and a holder becomes a no-show, with no event.
  const { currentData } = useFreeNowQuery(undefined, useLive(20));
  const free =
    currentData?.items.filter(
      ({ endAt }) => Date.parse(endAt) - flow.now >= SHORTEST_WALK_IN,
    ) ?? [];

  return (
    <>
      {free.length > 0 && (
        <Card aria-label={t("booking.now.title")}>
          <Text variant="overline" heading={2}>
            {t("booking.now.title")}
          </Text>
          {free.map((slot, index) => (
            <Fragment key={slot.type}>
              {index > 0 && <Separator />}
              <Row>
                <Beside
                  trailing={
                    <Button
                      small
                      variant="outlined"
                      label={t("booking.now.take")}
                      aria-label={t("booking.now.takeKind", {
                        kind: words.kind(slot.type),
                      })}
                      busy={flow.isSending(slot.type)}
                      onPress={() =>
                        flow.open({ step: "now", slot, sentBy: slot.type })
                      }
                    />
                  }
                >
                  <Text variant="row">{words.kind(slot.type)}</Text>
                  <Text variant="caption" tabular>
                    {t("booking.now.until", {
                      time: format.time(slot.endAt, slot.utcOffsetMinutes),
                    })}
                  </Text>
                </Beside>
              </Row>
            </Fragment>
          ))}
        </Card>
      )}
      <SlotSheet flow={flow} />
    </>
  );
}
