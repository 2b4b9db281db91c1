import type { PermissionResponse } from "expo";

/** `denied` means that only the system's settings can change it. */
export type PermissionState = "granted" | "askable" | "denied" | "unavailable";

export interface Permission {
  check(): Promise<PermissionState>;
  request(): Promise<PermissionState>;
}

export function permissionState({
  granted,
  canAskAgain,
}: PermissionResponse): PermissionState {
  if (granted) return "granted";
  return canAskAgain ? "askable" : "denied";
}
