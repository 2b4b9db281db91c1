import { MINUTE } from "@gym/contract/platform/durations";
import { useGymPinsQuery } from "@/api/locationService";
import { QueryView, Screen } from "@/components";
import { useOnScreen } from "@/hooks/useOnScreen";
import type { GymViewProps } from "../GymList";
import { GymMap } from "./GymMap";

export function GymMapView({
  frame,
  controls,
  filters,
  noMatch,
}: GymViewProps) {
  const query = useGymPinsQuery(
    { query: filters },
    { pollingInterval: useOnScreen() ? 2 * MINUTE : 0 },
  );
  return (
    <Screen {...frame} scroll={false}>
      {controls}
      <QueryView query={query}>
        {({ items }) =>
          items.length === 0 ? (
            noMatch
          ) : (
            <GymMap key={JSON.stringify(filters)} pins={items} />
          )
        }
      </QueryView>
    </Screen>
  );
}
