import { useGymPinsQuery } from "@/api/locationService";
import { QueryView, Screen } from "@/components";
import { useOnChange } from "@/hooks/useLiveData";
import type { GymViewProps } from "../GymList";
import { GymMap } from "./GymMap";

export function GymMapView({
  frame,
  controls,
  filters,
  noMatch,
}: GymViewProps) {
  const query = useGymPinsQuery({ query: filters });
  useOnChange(["gyms"], query.refetch);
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
