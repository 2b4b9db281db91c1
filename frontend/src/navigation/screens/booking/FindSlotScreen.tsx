import { BOOKABLE_TYPES } from "@gym/contract/locations/location";
import {
  useNavigation,
  type StaticScreenProps,
} from "@react-navigation/native";
import { skipToken } from "@reduxjs/toolkit/query";
import { useState } from "react";
import { useFoundSlotsQuery } from "../../../api/bookingService";
import {
  Chip,
  ChipRow,
  EmptyBox,
  QueryView,
  Screen,
  SectionHeader,
  Stack,
  Text,
  useDayName,
} from "../../../components";
import { usePosition } from "../../../hooks/usePosition";
import { useToday } from "../../../hooks/useToday";
import { useI18n } from "../../../i18n";
import { addDays } from "../../../utils/dates";
import { MembershipNotice } from "../billing/MembershipNotice";
import { ChooseGym } from "./components/ChooseGym";
import { FoundSlotRow } from "./components/FoundSlotRow";
import { KindChips } from "./components/KindChips";
import { SlotSheet } from "./components/SlotSheet";
import { DAY_PARTS, PART_NAMES, type DayPart } from "./slotTimes";
import { useBookingFlow, useLive } from "./useBookingFlow";
import { useGymOrHome } from "./useGymOrHome";
import { useSlotWords } from "./useSlotWords";

const DAYS_OFFERED = 7;

type Params =
  { type?: string; locationId?: string; moveId?: string } | undefined;

export function FindSlotScreen({ route }: StaticScreenProps<Params>) {
  const { t } = useI18n();
  const words = useSlotWords();
  const dayName = useDayName();
  const navigation = useNavigation();
  const params = route.params ?? {};
  const flow = useBookingFlow(params.moveId);
  const { query: gymQuery, gym, isUnknown } = useGymOrHome(params.locationId);
  const { position, permission, request, locating, failed } = usePosition();
  const today = useToday(gym?.utcOffsetMinutes);
  const [date, setDate] = useState<string>();
  const [part, setPart] = useState<DayPart>();
  const [prefersHere, setPrefersHere] = useState(false);

  const type =
    flow.moving?.type ??
    BOOKABLE_TYPES.find((kind) => kind === params.type) ??
    BOOKABLE_TYPES[0];
  const nearMe = prefersHere || isUnknown;
  const centre = nearMe ? position : gym && {};
  const search = {
    type,
    locationId: gym?.id,
    date,
    ...centre,
    ...(part && DAY_PARTS[part]),
  };
  const results = useFoundSlotsQuery(
    centre ? { query: search } : skipToken,
    useLive(15),
  );
  const first = results.currentData?.items[0];
  const zoneNote = first && words.zoneNote(first);
  const days = Array.from({ length: DAYS_OFFERED }, (_, n) =>
    addDays(today, n),
  );

  function searchNearMe() {
    setPrefersHere(true);
    if (permission === "askable") void request();
  }

  function list() {
    if (nearMe && !position && !locating) {
      const canAsk = permission === "askable" && !failed;
      return (
        <ChooseGym
          message={t(
            canAsk ? "booking.find.noPlace" : "booking.find.noPosition",
          )}
        />
      );
    }
    if (!nearMe && !gym)
      return <QueryView query={gymQuery}>{() => null}</QueryView>;
    return (
      <QueryView query={results}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyBox message={t("booking.find.none")} />
          ) : (
            items.map((found) => (
              <FoundSlotRow
                key={found.locationId + found.startAt}
                found={found}
                flow={flow}
              />
            ))
          )
        }
      </QueryView>
    );
  }

  return (
    <Screen
      title={t("booking.find.title")}
      overline={flow.moving && t("booking.moveTitle")}
    >
      <MembershipNotice />
      <KindChips
        kinds={flow.moving ? [type] : BOOKABLE_TYPES}
        value={type}
        onChange={(kind) => navigation.setParams({ type: kind } as never)}
      />
      <Stack gap="none">
        <ChipRow label={t("booking.day")}>
          {[undefined, ...days].map((day) => (
            <Chip
              key={day ?? "any"}
              label={day ? dayName(day, today) : t("booking.find.anyDay")}
              selected={day === date}
              onPress={() => setDate(day)}
            />
          ))}
        </ChipRow>
        <ChipRow label={t("booking.find.time")}>
          {[undefined, ...PART_NAMES.slice(1), ...PART_NAMES.slice(0, 1)].map(
            (name) => (
              <Chip
                key={name ?? "any"}
                label={t(
                  name ? `booking.parts.${name}` : "booking.find.anyTime",
                )}
                selected={name === part}
                onPress={() => setPart(name)}
              />
            ),
          )}
        </ChipRow>
        <ChipRow label={t("booking.find.where")}>
          {gym && (
            <Chip
              label={t("booking.find.nearGym", { gym: gym.name })}
              selected={!nearMe}
              onPress={() => setPrefersHere(false)}
            />
          )}
          <Chip
            icon="navigate-outline"
            label={t("booking.find.nearMe")}
            selected={nearMe && (prefersHere || position !== undefined)}
            onPress={searchNearMe}
          />
        </ChipRow>
      </Stack>
      <SectionHeader title={t("booking.find.results")} />
      {zoneNote ? <Text variant="caption">{zoneNote}</Text> : null}
      {list()}
      <SlotSheet flow={flow} />
    </Screen>
  );
}
