import { STATE_RULES } from "@gym/contract/members/membership/state";
import { membershipService } from "@/api/membershipService";
import { useAppSelector, type RootState } from "./store";

/** `joining` has an account but has never paid. A `member` may also be suspended or ended. */
export type Stage = "guest" | "joining" | "member";

const selectMembership = membershipService.endpoints.membership.select();

function selectStage(state: RootState): Stage {
  if (!state.session.memberId) return "guest";
  const membership = selectMembership(state).data;
  return membership && STATE_RULES[membership.state].paysTo === "join"
    ? "joining"
    : "member";
}

export const useStage = () => useAppSelector(selectStage);

export const useMemberId = () =>
  useAppSelector((state) => state.session.memberId);
