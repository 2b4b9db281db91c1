import { MINUTE } from "@gym/contract/platform/durations";
import type { GymDetail } from "@gym/contract/door/search";
import { useQuieterGymQuery } from "@/api/locationService";
import { useLiveCrowding } from "@/hooks/useLiveCrowding";
import { useOnScreen } from "@/hooks/useOnScreen";
import { useI18n } from "@/i18n";
import { GymRow } from "../GymRow";

/** Its distance is from the gym on show, not from the phone. */
export function QuieterGym({ gym, now }: { gym: GymDetail; now: number }) {
  const { t } = useI18n();
  const other = useQuieterGymQuery(
    { params: { id: gym.id } },
    { pollingInterval: useOnScreen() ? MINUTE : 0 },
  ).currentData?.gym;
  const occupancyOf = useLiveCrowding(other ? [other.id] : []);
  if (!other) return null;
  return (
    <GymRow
      gym={other}
      now={now}
      occupancy={occupancyOf(other.id, other.occupancy)}
      overline={t(gym.openNow ? "gyms.instead.quieter" : "gyms.instead.open")}
    />
  );
}
