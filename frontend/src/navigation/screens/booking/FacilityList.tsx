import type { OutOfOrder } from "@gym/contract/booking/slots";
import { slotsAt } from "@gym/contract/platform/changes";
import type { BookableType, GymLocation } from "@gym/contract/gyms/location";
import { MINUTE } from "@gym/contract/platform/durations";
import { useNavigation } from "@react-navigation/native";
import { Fragment } from "react";
import {
  useFacilityOffersQuery,
  useOutOfOrderQuery,
} from "@/api/bookingService";
import { Beside, Button, Card, Row, Separator, Text } from "@/components";
import { useLiveData } from "@/hooks/useLiveData";
import { useServerNow } from "@/hooks/useServerNow";
import { useI18n } from "@/i18n";
import { useStage } from "@/store/session";
import { useLive } from "./useBookingFlow";
import { kindsAt } from "./useSlotChoice";
import { useSlotWords } from "./useSlotWords";

function OutageLine({ outage }: { outage: OutOfOrder }) {
  const { t, format } = useI18n();
  const now = useServerNow(MINUTE);
  const { type, label, facilityName, from, until } = outage;
  if (Date.parse(until.at) <= now) return null;
  // The screen's clock ticks each minute, so a span that staff began just now may seem to lie ahead.
  const hasBegun = Date.parse(from.at) <= now + MINUTE;
  return (
    <Text variant="caption" color="cautionText">
      {t(hasBegun ? "booking.outage.now" : "booking.outage.later", {
        name:
          label ||
          (type === "machines" ? t("booking.outage.machine") : facilityName),
        from: format.dateTime(from.at, from.utcOffsetMinutes),
        until: format.dateTime(until.at, until.utcOffsetMinutes),
      })}
    </Text>
  );
}

/** What a gym has, a row for each kind, with its next free slot, what is out of order, and Book. */
export function FacilityList({ gym }: { gym: GymLocation }) {
  const { t } = useI18n();
  const words = useSlotWords();
  const navigation = useNavigation();
  const offers = useFacilityOffersQuery({ params: { id: gym.id } }, useLive(60))
    .currentData?.items;
  const outages =
    useOutOfOrderQuery({ params: { id: gym.id } }).currentData?.items ?? [];
  useLiveData("Slots", [slotsAt(gym.id)]);
  const isMember = useStage() === "member";
  const bookable = kindsAt(gym);
  const types = [...new Set(gym.facilities.map(({ type }) => type))];

  function nextFree(type: BookableType) {
    const offer = offers?.find((each) => each.type === type);
    if (!offer) return " ";
    return offer.nextFree
      ? t("booking.nextFree", { when: words.when(offer.nextFree) })
      : t("booking.fullyBooked");
  }

  const bookButton = (type: BookableType) => (
    <Button
      small
      variant="outlined"
      label={t("booking.book")}
      aria-label={t("booking.bookKind", { kind: words.kind(type) })}
      onPress={() =>
        navigation.navigate("Booking", { locationId: gym.id, type })
      }
    />
  );

  return (
    <Card aria-label={t("booking.facilities")}>
      {types.map((type, index) => {
        const kind = bookable.find((each) => each === type);
        return (
          <Fragment key={type}>
            {index > 0 && <Separator />}
            <Row>
              <Beside trailing={kind && bookButton(kind)}>
                <Text variant="row">{t(`common.facility.${type}`)}</Text>
                <Text variant="caption">
                  {kind
                    ? nextFree(kind)
                    : t(
                        type === "machines"
                          ? "booking.noBooking"
                          : "booking.notBookable",
                      )}
                </Text>
                {outages
                  .filter((outage) => outage.type === type)
                  .map((outage) => (
                    <OutageLine key={outage.id} outage={outage} />
                  ))}
              </Beside>
            </Row>
          </Fragment>
        );
      })}
      {isMember && (
        <>
          <Separator />
          <Button
            variant="text"
            icon="flag-outline"
            label={t("booking.report.any")}
            onPress={() =>
              navigation.navigate("Report", {
                locationId: gym.id,
                kind: "broken",
              })
            }
          />
        </>
      )}
    </Card>
  );
}
