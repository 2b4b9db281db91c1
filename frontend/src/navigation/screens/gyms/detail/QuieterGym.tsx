import {
  isQuieter,
  levelToBeat,
  type CrowdLevel,
} from "@gym/contract/door/crowding/occupancy";
import { gymSubject } from "@gym/contract/platform/changes";
import { MINUTE } from "@gym/contract/platform/durations";
import { useEffect } from "react";
import { useQuieterGymQuery } from "@/api/locationService";
import { useLiveCrowding } from "@/hooks/useLiveCrowding";
import { useOnChange } from "@/hooks/useLiveData";
import { useOnScreen } from "@/hooks/useOnScreen";
import { useI18n } from "@/i18n";
import { GymRow } from "../GymRow";
import { isOpenAt } from "../useOpenStateClock";

interface QuieterGymProps {
  /** The gym on show. The other's distance is from it, not from the phone. */
  id: string;
  open: boolean;
  level: CrowdLevel | null | undefined;
  now: number;
}

function Suggestion({ id, open, level, now }: QuieterGymProps) {
  const { t } = useI18n();
  const { currentData, refetch } = useQuieterGymQuery(
    { params: { id } },
    { pollingInterval: useOnScreen() ? MINUTE : 0 },
  );
  const other = currentData?.gym;
  const occupancyOf = useLiveCrowding(other ? [other.id] : []);
  useOnChange(other ? [gymSubject(other.id)] : [], refetch);
  const occupancy = other ? occupancyOf(other.id, other.occupancy) : undefined;
  const isBetter =
    other &&
    isOpenAt(other, now) &&
    isQuieter(occupancy?.level, levelToBeat(open, level));
  const outdated = other && !isBetter ? other.id : null;
  useEffect(() => {
    if (outdated) void refetch();
  }, [outdated, refetch]);

  if (!isBetter) return null;
  return (
    <GymRow
      gym={other}
      now={now}
      occupancy={occupancy}
      overline={t(open ? "gyms.instead.quieter" : "gyms.instead.open")}
    />
  );
}

/** Offers another gym while this one is busy or closed, for as long as the other is the better choice. */
export function QuieterGym(props: QuieterGymProps) {
  const toBeat = levelToBeat(props.open, props.level);
  return toBeat === "low" ? null : <Suggestion key={toBeat} {...props} />;
}
