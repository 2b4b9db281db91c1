import { BOOKABLE_TYPES } from "@gym/contract/gyms/location";
import {
  useNavigation,
  type StaticScreenProps,
} from "@react-navigation/native";
import { useState } from "react";
import {
  Button,
  Chip,
  ChipRow,
  QueryView,
  Screen,
  SectionHeader,
  Segmented,
  Stack,
  SkeletonCards,
  Text,
} from "@/components";
import { usePosition } from "@/hooks/usePosition";
import { useI18n } from "@/i18n";
import { dayOf } from "@/utils/dates";
import { MembershipNotice } from "../members/membership/MembershipNotice";
import { ChooseGym } from "./components/ChooseGym";
import { DayChips } from "./components/DayChips";
import { FoundSlots } from "./components/FoundSlots";
import { KindChips } from "./components/KindChips";
import { SlotSheet } from "./components/SlotSheet";
import { DAY_PARTS, type DayPart } from "./slotTimes";
import { useBookingFlow } from "./useBookingFlow";
import { useGymOrHome } from "./useGymOrHome";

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
  const navigation = useNavigation();
  const params = route.params ?? {};
  const flow = useBookingFlow(params.moveId);
  const { query: gymQuery, gym, isUnknown } = useGymOrHome(params.locationId);
  const { position, permission, request, locating } = usePosition();
  const today = dayOf(flow.now, gym?.utcOffsetMinutes);
  const [chosenDate, setDate] = useState<string>();
  // A screen left open over midnight moves on to the new day.
  const date = chosenDate && chosenDate < today ? today : chosenDate;
  const [part, setPart] = useState<DayPart>();
  const [prefersHere, setPrefersHere] = useState(false);

  const type =
    flow.moving?.type ??
    BOOKABLE_TYPES.find((kind) => kind === params.type) ??
    BOOKABLE_TYPES[0];
  const nearMe = prefersHere || isUnknown;
  const centre = nearMe ? position : gym && {};
  const hours = part && DAY_PARTS[part];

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
    if (!centre) return <SkeletonCards count={3} />;
    const search = { type, locationId: gym?.id, date, ...centre, ...hours };
    const exceptDates = date ? "" : flow.daysUsedFor(type).join(",");
    return (
      <>
        {exceptDates ? (
          <Text variant="caption">{t("booking.find.daysLeftOut")}</Text>
        ) : null}
        <FoundSlots
          key={JSON.stringify(search)}
          search={{ ...search, exceptDates: exceptDates || undefined }}
          flow={flow}
        />
      </>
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
        <DayChips today={today} value={date} onChange={setDate} />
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
      {list()}
      <SlotSheet flow={flow} />
    </Screen>
  );
}
