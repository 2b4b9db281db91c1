import { useGymQuery } from "@/api/locationService";
import { QueryView } from "@/components";
import { useLiveCrowding } from "@/hooks/useLiveCrowding";
import { usePosition } from "@/hooks/usePosition";
import { distanceTo } from "../distanceTo";
import { GymRow } from "../GymRow";
import { useOpenStateClock } from "../useOpenStateClock";

export function ChosenGym({ id }: { id: string }) {
  const query = useGymQuery({ params: { id } });
  const { position } = usePosition();
  const occupancyOf = useLiveCrowding([id]);
  const now = useOpenStateClock([query.currentData], query.refetch);
  return (
    <QueryView compact query={query}>
      {(gym) => (
        <GymRow
          gym={{ ...gym, distanceKm: distanceTo(gym, position) }}
          occupancy={occupancyOf(id, gym.occupancy)}
          now={now}
        />
      )}
    </QueryView>
  );
}
