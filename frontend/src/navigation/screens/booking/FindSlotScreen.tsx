import { BOOKABLE_TYPES } from "@gym/contract/gyms/location";
import {
  useNavigation,
  type StaticScreenProps,
} from "@react-navigation/native";
import { skipToken } from "@reduxjs/toolkit/query";
import { useState } from "react";
import { useFoundSlotsQuery } from "@/api/bookingService";
import {
  Button,
  Chip,
  ChipRow,
  EmptyBox,
  QueryView,
  Screen,
  SectionHeader,
  Segmented,
  Stack,
  Text,
  useDayName,
} from "@/components";
import { usePosition } from "@/hooks/usePosition";
import { useToday } from "@/hooks/useToday";
import { useI18n } from "@/i18n";
import { addDays } from "@/utils/dates";
import { MembershipNotice } from "../members/membership/MembershipNotice";
import { ChooseGym } from "./components/ChooseGym";
import { FoundSlotRow } from "./components/FoundSlotRow";
import { KindChips } from "./components/KindChips";
import { SlotSheet } from "./components/SlotSheet";
import { DAY_PARTS, type DayPart } from "./slotTimes";
import { useBookingFlow, useLive } from "./useBookingFlow";
import { useGymOrHome } from "./useGymOrHome";
import { useSlotWords } from "./useSlotWords";

const DAYS_OFFERED = 7;
const SHOWN_AT_FIRST = 6;
const PARTS_OFFERED = [
  undefined,
  "morning",
  "afternoon",
  "evening",
  "night",
] as const;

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
  const { position, permission, request, locating } = usePosition();
  const today = useToday(gym?.utcOffsetMinutes);
  const [date, setDate] = useState<string>();
  const [part, setPart] = useState<DayPart>();
  const [showsAll, setShowsAll] = useState(false);
  const [prefersHere, setPrefersHere] = useState(false);

  const type =
    flow.moving?.type ??
    BOOKABLE_TYPES.find((kind) => kind === params.type) ??
    BOOKABLE_TYPES[0];
  const nearMe = prefersHere || isUnknown;
  const centre = nearMe ? position : gym && {};
  const hours = part && DAY_PARTS[part];
  const search = {
    type,
    locationId: gym?.id,
    date,
    ...centre,
    ...hours,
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

  function list() {
    if (nearMe && permission && !position && !locating) {
      const canAsk = permission === "askable";
      return (
        <>
          {canAsk && (
            <Button
              icon="navigate-outline"
              label={t("booking.find.locate")}
              onPress={() => void request()}
            />
          )}
          <ChooseGym
            message={t(
              canAsk ? "booking.find.noPlace" : "booking.find.noPosition",
            )}
          />
        </>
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
            <>
              {items
                .slice(0, showsAll ? undefined : SHOWN_AT_FIRST)
                .map((found) => (
                  <FoundSlotRow
                    key={found.locationId + found.startAt}
                    found={found}
                    flow={flow}
                  />
                ))}
              {!showsAll && items.length > SHOWN_AT_FIRST && (
                <Button
                  variant="text"
                  label={t("common.showMore")}
                  onPress={() => setShowsAll(true)}
                />
              )}
            </>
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
      {gym && (
        <Segmented
          label={t("booking.find.where")}
          options={[
            {
              value: "gym",
              label: t("booking.find.nearGym", { gym: gym.name }),
            },
            { value: "here", label: t("booking.find.nearMe") },
          ]}
          value={nearMe ? "here" : "gym"}
          onChange={(place) => setPrefersHere(place === "here")}
        />
      )}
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
          {PARTS_OFFERED.map((name) => (
            <Chip
              key={name ?? "any"}
              label={t(name ? `booking.parts.${name}` : "booking.find.anyTime")}
              selected={name === part}
              onPress={() => setPart(name)}
            />
          ))}
        </ChipRow>
      </Stack>
      <SectionHeader
        title={t("booking.find.results")}
        count={hours && `${hours.from}–${hours.to}`}
      />
      {zoneNote ? <Text variant="caption">{zoneNote}</Text> : null}
      {list()}
      <SlotSheet flow={flow} />
    </Screen>
  );
}
