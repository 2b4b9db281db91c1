import { useEffect } from "react";
import { useOpenLink } from "@/hooks/useOpenLink";
import { detailsDraft, joinIntent } from "./draft";

/** Takes a new member back to what they were doing, such as booking a slot. */
export function ReturnAfterJoining() {
  const openLink = useOpenLink();
  useEffect(() => {
    // The navigator takes links only once its own effects have run.
    const timer = setTimeout(() => {
      const { returnTo } = joinIntent.get();
      void joinIntent.clear();
      void detailsDraft.clear();
      if (returnTo?.startsWith("/")) openLink(returnTo);
    });
    return () => clearTimeout(timer);
  }, [openLink]);
  return null;
}
