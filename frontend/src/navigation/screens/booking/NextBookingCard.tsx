import { MINUTE } from "@gym/contract/platform/durations";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { dataOnly } from "@/api/readOptions";
import { useHoldingsQuery, useUsualTimesQuery } from "@/api/bookingService";
import { Button, Card, Chip, ChipRow, Row, RowCard, Text } from "@/components";
import { useLiveData } from "@/hooks/useLiveData";
import { useServerNow } from "@/hooks/useServerNow";
import { useI18n } from "@/i18n";
import { space } from "@/theme";

import { stillOn } from "./offers";
import { useGymOrHome } from "./useGymOrHome";
import { kindsAt } from "./useSlotChoice";
import { useSlotWords } from "./useSlotWords";

/** Home's way into booking: the next one, and one press to any kind at the home gym. */
export function NextBookingCard() {
  const { t, format } = useI18n();
  const words = useSlotWords();
  const navigation = useNavigation();
  const now = useServerNow(MINUTE);
  const [next] = stillOn(
    useHoldingsQuery(undefined, { selectFromResult: dataOnly }).data
      ?.bookings ?? [],
    now,
  );
  useLiveData("Bookings", ["bookings"]);
  // Read ahead, so that the picker opens at the right time and does not jump to it.
  useUsualTimesQuery(undefined, { selectFromResult: dataOnly });
  const { gym } = useGymOrHome();
  const kinds = kindsAt(gym);
  const showBookings = () => navigation.navigate("MyBookings");
  const zoneNote = next && words.zoneNote(next);
  const isInUse = next?.state === "attended";

  return (
    <>
      {next && (
        <RowCard
          overline={t(isInUse ? "booking.home.inUse" : "booking.home.next")}
          title={
            isInUse
              ? t("booking.now.until", {
                  time: format.time(next.endAt, next.utcOffsetMinutes),
                })
              : words.when(next)
          }
          detail={`${words.kind(next.type)} · ${next.locationName} · ${next.facilityName}`}
          onPress={showBookings}
        >
          {zoneNote ? <Text variant="caption">{zoneNote}</Text> : null}
        </RowCard>
      )}
      <Card shape="row" style={styles.card}>
        <Text variant="overline" heading={2}>
          {gym && kinds.length > 0
            ? t("booking.home.bookAt", { gym: gym.name })
            : t("booking.title")}
        </Text>
        {kinds.length > 0 && (
          <ChipRow label={t("booking.kind")}>
            {kinds.map((type) => (
              <Chip
                key={type}
                label={words.kind(type)}
                selected={false}
                onPress={() => navigation.navigate("Booking", { type })}
              />
            ))}
          </ChipRow>
        )}
        <Row wrap gap="none" justify="space-between" style={styles.links}>
          <Button
            variant="text"
            icon="search"
            label={t("booking.find.title")}
            onPress={() => navigation.navigate("FindSlot")}
          />
          <Button
            variant="text"
            icon="list"
            label={t("booking.mine.title")}
            onPress={showBookings}
          />
        </Row>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingBottom: space.xs, overflow: "hidden" },
  links: { marginHorizontal: -space.lg },
});
