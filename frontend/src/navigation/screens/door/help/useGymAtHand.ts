import { skipToken } from "@reduxjs/toolkit/query";
import { useGymQuery } from "@/api/locationService";
import { useHomeGymId } from "../../gyms/useHomeGym";
import { useOpenVisit } from "../useOpenVisit";

/** The gym that the member most likely stands at: the one they chose, else the one they are inside, else their home gym. */
export function useGymAtHand(chosenId?: string) {
  const insideId = useOpenVisit()?.visit.locationId;
  const homeId = useHomeGymId();
  const id = chosenId ?? insideId ?? homeId;
  const { currentData: gym } = useGymQuery(id ? { params: { id } } : skipToken);
  return { id, gym, isInside: id !== undefined && id === insideId };
}
