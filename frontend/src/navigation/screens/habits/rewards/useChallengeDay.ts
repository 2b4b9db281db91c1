import { MINUTE } from "@gym/contract/platform/durations";
import { useEffect } from "react";
import { api } from "@/api/api";
import { useChallengesQuery } from "@/api/rewardService";
import { useServerNow } from "@/hooks/useServerNow";
import { store } from "@/store/store";

/** Today's challenges. At the chain's midnight they and the board are fetched again, and until then `isOver`. */
export function useChallengeDay() {
  const query = useChallengesQuery();
  const now = useServerNow(MINUTE);
  const isOver =
    query.data !== undefined && now >= Date.parse(query.data.endsAt);
  useEffect(() => {
    if (isOver) store.dispatch(api.util.invalidateTags(["Tickets", "Board"]));
  }, [isOver]);
  return { query, isOver };
}
