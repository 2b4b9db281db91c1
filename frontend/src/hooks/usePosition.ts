import { useCallback, useEffect } from "react";
import { currentPosition, locationPermission } from "@/device/location";
import type { Position } from "@/device/position";
import { observable } from "@/utils/observable";
import { useOnForeground } from "./useOnForeground";
import { usePermission } from "./usePermission";

const lastFix = observable<Position | "failed" | undefined>(undefined);

/** Where the phone is, once allowed. It never prompts by itself: explain first, then call `request`. */
export function usePosition() {
  const { state: permission, request } = usePermission(locationPermission);
  const fix = lastFix.useValue();
  const granted = permission === "granted";

  const locate = useCallback(() => {
    if (granted)
      currentPosition().then(lastFix.set, () => lastFix.set("failed"));
  }, [granted]);
  useEffect(locate, [locate]);
  useOnForeground(locate);

  return {
    permission,
    request,
    locate,
    position: granted && fix !== "failed" ? fix : undefined,
    locating: granted && fix === undefined,
    failed: granted && fix === "failed",
  };
}
