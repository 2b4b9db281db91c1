import { useRef } from "react";
import { isRetryable } from "@/api/failure";

/**
 * For a change that is refused when repeated, and whose reply may be lost. Once a reply has gone missing, a failure
 * stands only if `check`, a request that works only after the change, fails too.
 */
export function useFindingOut() {
  const isUnsure = useRef(false);
  return async (
    change: () => Promise<unknown>,
    check: () => Promise<unknown>,
  ): Promise<void> => {
    await change().catch(async (error: unknown) => {
      if (isRetryable(error)) isUnsure.current = true;
      if (!isUnsure.current) throw error;
      await check().catch(() => Promise.reject(error as Error));
    });
  };
}
