import { gymSubject } from "@gym/contract/platform/changes";
import { skipToken } from "@reduxjs/toolkit/query";
import { useGymQuery } from "@/api/locationService";
import { useOpenStateClock } from "./useOpenStateClock";

/** One gym, read again whenever it is edited, opens or closes. */
export function useLiveGym(id: string | undefined) {
  const query = useGymQuery(id ? { params: { id } } : skipToken);
  const subject = id ? gymSubject(id) : undefined;
  const now = useOpenStateClock([query.currentData], query.refetch, subject);
  return { query, now };
}
