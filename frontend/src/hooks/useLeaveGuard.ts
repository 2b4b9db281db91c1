import { usePreventRemove } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { askBeforeUnloading } from "@/device/unloading";
import { useGoBack } from "./useGoBack";

/** Holds a screen with unsaved work open while it asks. `leave` goes back without asking. */
export function useLeaveGuard(hasUnsavedWork: boolean) {
  const [stage, setStage] = useState<"open" | "asking" | "leaving">("open");
  const goBack = useEffectEvent(useGoBack());
  const isHeld = hasUnsavedWork && stage !== "leaving";
  usePreventRemove(isHeld, () => setStage("asking"));
  useEffect(() => (isHeld ? askBeforeUnloading() : undefined), [isHeld]);
  useEffect(() => {
    if (stage === "leaving") goBack();
  }, [stage]);

  return {
    isAsking: stage === "asking",
    stay: () => setStage("open"),
    leave: () => setStage("leaving"),
  };
}
