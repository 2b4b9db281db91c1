import { MINUTE } from "@gym/contract/core/durations";
import { lazy, Suspense } from "react";
import { useGymPinsQuery } from "../../../../api/locationService";
import { QueryView, Screen, SkeletonCards } from "../../../../components";
import { useOnScreen } from "../../../../hooks/useOnScreen";
import type { GymViewProps } from "../GymList";

// The map's libraries are fetched only by those who open it.
const GymMap = lazy(() => import("./GymMap"));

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
            <Suspense fallback={<SkeletonCards />}>
              <GymMap key={JSON.stringify(filters)} pins={items} />
            </Suspense>
          )
        }
      </QueryView>
    </Screen>
  );
}
