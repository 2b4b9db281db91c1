import { skipToken } from "@reduxjs/toolkit/query";
import { RECENT_WILL_DO } from "@/api/readOptions";
import { useGymQuery } from "@/api/locationService";
import { useMeQuery } from "@/api/memberService";
import { useMemberId } from "@/store/session";

/** The gym named, or else the member's home gym. `isUnknown` once it is certain that there is neither. */
export function useGymOrHome(locationId?: string) {
  const signedIn = Boolean(useMemberId());
  const me = useMeQuery(undefined, { skip: !signedIn, ...RECENT_WILL_DO });
  const id = locationId ?? me.data?.homeLocationId;
  const query = useGymQuery(
    id ? { params: { id } } : skipToken,
    RECENT_WILL_DO,
  );
  return { query, gym: query.currentData, isUnknown: !id && !me.isLoading };
}
