import type { GymSummary } from "@gym/contract/door/search";
import { useState } from "react";
import { itemsOf } from "@/api/defineService";
import { useGymQuery, useGymsInfiniteQuery } from "@/api/locationService";
import {
  Button,
  ChoiceGroup,
  EmptyBox,
  QueryView,
  SearchField,
} from "@/components";
import { useDebounced } from "@/hooks/useDebounced";
import { usePosition } from "@/hooks/usePosition";
import { useI18n } from "@/i18n";

// Few enough that what follows the list stays within reach.
const PAGE_SIZE = 4;

type Listed = Pick<GymSummary, "id" | "name" | "area"> & {
  distanceKm?: number | null;
};

interface GymPickerProps {
  value: string | null;
  onChange: (locationId: string) => void;
}

export function GymPicker({ value, onChange }: GymPickerProps) {
  const { t, format } = useI18n();
  const [typed, setTyped] = useState("");
  const q = useDebounced(typed.trim());
  const { position, permission, request } = usePosition();
  const search = useGymsInfiniteQuery({
    query: { q, limit: PAGE_SIZE, ...position },
  });
  const found: Listed[] = itemsOf(search.currentData);

  // The choice stays in view whatever is searched for.
  const { currentData: chosen } = useGymQuery(
    { params: { id: value ?? "" } },
    { skip: !value },
  );
  const gyms: Listed[] =
    chosen?.id === value &&
    !chosen.retired &&
    !found.some(({ id }) => id === value)
      ? [chosen, ...found]
      : found;

  const options = gyms.map(({ id, name, area, distanceKm }) => ({
    value: id,
    label: name,
    hint:
      distanceKm == null
        ? area
        : t("joining.gym.distance", { area, km: format.number(distanceKm, 1) }),
  }));

  return (
    <>
      <SearchField
        label={t("joining.gym.search")}
        value={typed}
        onChangeText={setTyped}
      />
      {permission === "askable" && (
        <Button
          variant="text"
          icon="navigate-outline"
          label={t("joining.gym.nearMe")}
          onPress={() => void request()}
        />
      )}
      {options.length > 0 && (
        <ChoiceGroup
          label={t("account.homeGym")}
          options={options}
          value={value}
          onChange={onChange}
        />
      )}
      <QueryView compact query={search}>
        {() =>
          found.length === 0 && (
            <EmptyBox
              message={t(q ? "joining.gym.noMatch" : "joining.gym.none")}
            />
          )
        }
      </QueryView>
      {search.hasNextPage && (
        <Button
          variant="text"
          label={t("common.showMore")}
          busy={search.isFetchingNextPage}
          onPress={() => void search.fetchNextPage()}
        />
      )}
    </>
  );
}
