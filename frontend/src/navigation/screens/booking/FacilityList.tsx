import type { BookableType, GymLocation } from "@gym/contract/gyms/location";
import { useNavigation } from "@react-navigation/native";
import { Fragment } from "react";
import { useFacilityOffersQuery } from "@/api/bookingService";
import { Beside, Button, Card, Row, Separator, Text } from "@/components";
import { useI18n } from "@/i18n";
import { useLive } from "./useBookingFlow";
import { kindsAt } from "./useSlotChoice";
import { useSlotWords } from "./useSlotWords";

/** What a gym has, a row for each kind, with its next free slot and Book. */
export function FacilityList({ gym }: { gym: GymLocation }) {
  const { t } = useI18n();
  const words = useSlotWords();
  const navigation = useNavigation();
  const offers = useFacilityOffersQuery({ params: { id: gym.id } }, useLive(30))
    .currentData?.items;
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
              </Beside>
            </Row>
          </Fragment>
        );
      })}
    </Card>
  );
}
