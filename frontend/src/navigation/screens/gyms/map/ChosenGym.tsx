import { QueryView } from "@/components";
import { useLiveCrowding } from "@/hooks/useLiveCrowding";
import { usePosition } from "@/hooks/usePosition";
import { distanceTo } from "../distanceTo";
import { GymRow } from "../GymRow";
import { useLiveGym } from "../useLiveGym";

export function ChosenGym({ id }: { id: string }) {
  const { query, now } = useLiveGym(id);
  const { position } = usePosition();
  const occupancyOf = useLiveCrowding([id]);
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
