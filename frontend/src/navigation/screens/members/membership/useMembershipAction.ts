import type { Membership } from "@gym/contract/members/membership/membership";
import { useRef, useState } from "react";
import { api } from "@/api/api";
import { toFailure, type Failure } from "@/api/failure";
import { membershipReceived } from "@/api/membershipService";
import { saveCache } from "@/store/savedCache";
import { useAppDispatch } from "@/store/store";

const FOLLOWS_MEMBERSHIP = ["Membership", "Offer", "Payments", "Bookings"];

/** Runs one change of the membership at a time, and shows its result everywhere. */
export function useMembershipAction(onDone?: () => void) {
  const dispatch = useAppDispatch();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<Failure>();

  /** Resolves to the failure, if there was one. */
  async function run(change: () => Promise<Membership>) {
    if (running.current) return undefined;
    running.current = true;
    setBusy(true);
    setError(undefined);
    const failure = await change().then((membership) => {
      onDone?.();
      dispatch(membershipReceived(membership));
      // The next launch picks its first screen from this.
      void saveCache();
      return undefined;
    }, toFailure);
    // After a timeout the change may have been made all the same.
    if (failure?.kind !== "offline")
      dispatch(api.util.invalidateTags(FOLLOWS_MEMBERSHIP));
    running.current = false;
    setBusy(false);
    setError(failure);
    return failure;
  }

  return { run, busy, error, clearError: () => setError(undefined) };
}
