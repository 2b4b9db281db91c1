import { useCallback, useEffect, useSyncExternalStore } from "react";
import type { Permission, PermissionState } from "@/device/permission";
import { observable } from "@/utils/observable";
import { useOnForeground } from "./useOnForeground";

// Shared, so that a grant on one screen reaches every other user of that permission.
const known = observable(new Map<Permission, PermissionState>());

async function learn(permission: Permission, answer: Promise<PermissionState>) {
  const state = await answer.catch(() => "unavailable" as const);
  known.set(new Map(known.get()).set(permission, state));
  return state;
}

/** `state` is undefined until first read, and is read again on returning from Settings. */
export function usePermission(permission: Permission) {
  const state = useSyncExternalStore(known.subscribe, () =>
    known.get().get(permission),
  );
  const check = useCallback(
    () => void learn(permission, permission.check()),
    [permission],
  );
  const request = useCallback(
    () => learn(permission, permission.request()),
    [permission],
  );

  useEffect(check, [check]);
  useOnForeground(check);
  return { state, request };
}
