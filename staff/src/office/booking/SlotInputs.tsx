import { slotRoutes } from "@gym/contract/booking/slots";
import { locationRoutes } from "@gym/contract/door/search";
import type { BookableType } from "@gym/contract/gyms/location";
import { useState } from "react";
import { AutocompleteInput, SelectInput } from "react-admin";
import { useFormContext, useWatch } from "react-hook-form";
import { LIVE, useRoute } from "../api/queries";
import { Fields } from "../components/Page";
import { t } from "../language/text";
import { clockTime, dayInWords } from "../time";
import { FACILITY_WORDS, figure } from "../words";

interface Gym {
  id: string;
  name: string;
}

interface Chosen {
  locationId: string;
  type: BookableType;
  date: string;
}

const SELECT = { isRequired: true, translateChoice: false };

/** A choice empties those that depend on it. */
function useEmptying(...names: string[]) {
  const { setValue } = useFormContext();
  return () => names.forEach((name) => setValue(name, null));
}

function GymInput({ first }: { first?: Gym }) {
  const [q, setQ] = useState("");
  const [chosen, setChosen] = useState(first);
  const empty = useEmptying("date", "startAt");
  const matches =
    useRoute(locationRoutes.search, { query: { q: q || undefined, limit: 10 } })
      .data?.items ?? [];
  const others = matches.filter(({ id }) => id !== chosen?.id);
  return (
    <AutocompleteInput
      {...SELECT}
      source="locationId"
      label={t("Gym", "店舗")}
      choices={chosen ? [chosen, ...others] : others}
      setFilter={setQ}
      filterOptions={(options) => options}
      onChange={(id) => {
        setChosen([first, ...matches].find((gym) => gym?.id === id));
        empty();
      }}
    />
  );
}

function KindInput({ locationId }: Pick<Chosen, "locationId">) {
  const offers =
    useRoute(slotRoutes.offers, { params: { id: locationId } }).data?.items ??
    [];
  return (
    <SelectInput
      {...SELECT}
      source="type"
      label={t("What to book", "予約する設備")}
      choices={offers.map(({ type }) => ({
        id: type,
        name: FACILITY_WORDS[type],
      }))}
      onChange={useEmptying("date", "startAt")}
    />
  );
}

function DayInput({ locationId, type }: Omit<Chosen, "date">) {
  const days =
    useRoute(slotRoutes.slotDays, {
      params: { id: locationId },
      query: { type },
    }).data?.items ?? [];
  return (
    <SelectInput
      {...SELECT}
      source="date"
      label={t("Day", "日付")}
      choices={days.map(({ date, freeCount }) => ({
        id: date,
        name: t(
          `${dayInWords(date)} (${figure(freeCount)} free)`,
          `${dayInWords(date)}（空き${figure(freeCount)}）`,
        ),
        disabled: freeCount === 0,
      }))}
      onChange={useEmptying("startAt")}
    />
  );
}

function TimeInput({ locationId, type, date }: Chosen) {
  const slots =
    useRoute(
      slotRoutes.gymSlots,
      { params: { id: locationId }, query: { type, date } },
      LIVE,
    ).data?.items ?? [];
  return (
    <SelectInput
      {...SELECT}
      source="startAt"
      label={t("Time at the gym", "時間（店舗の時刻）")}
      choices={slots
        .filter(({ state }) => state !== "past")
        .map(({ startAt, endAt, utcOffsetMinutes, state }) => ({
          id: startAt,
          name: `${clockTime(startAt, utcOffsetMinutes)}–${clockTime(endAt, utcOffsetMinutes)}`,
          disabled: state === "taken",
        }))}
    />
  );
}

/** Chooses a free slot a step at a time. A move keeps its kind. */
export function SlotInputs({
  gym,
  keepsKind,
}: {
  gym?: Gym;
  keepsKind?: boolean;
}) {
  const { locationId, type, date } = useWatch<Chosen>();
  return (
    <>
      <GymInput first={gym} />
      {locationId && !keepsKind && <KindInput locationId={locationId} />}
      {locationId && type && (
        <Fields least={220}>
          <DayInput locationId={locationId} type={type} />
          {date && (
            <TimeInput locationId={locationId} type={type} date={date} />
          )}
        </Fields>
      )}
    </>
  );
}
