import type { GymDetail } from "@gym/contract/door/search";
import { HOUR } from "@gym/contract/platform/durations";
import { useEffect } from "react";
import { useCrowdOutlookQuery } from "@/api/locationService";

/** A gym's outlook, read again each hour and after each edit of the gym. */
export function useOutlook({ id, version }: GymDetail, now: number) {
  const query = useCrowdOutlookQuery({ params: { id } });
  const { refetch } = query;
  const hour = Math.floor(now / HOUR);
  useEffect(() => void refetch(), [hour, version, refetch]);
  return query;
}
