import { authErrors } from "@gym/contract/members/accounts/auth";
import type { CodeSent } from "@gym/contract/members/accounts/contact";
import { SECOND } from "@gym/contract/platform/durations";
import { useCallback, useState } from "react";
import { toFailure } from "@/api/failure";
import { serverNow } from "@/api/serverClock";

interface Delivery {
  /** Null when the server sent nothing new, because it had just sent a code. */
  sentTo: string | null;
  resendAt: number;
}

/** Follows whether a one-time code is on its way. */
export function useCodeDelivery() {
  const [sent, setSent] = useState<Delivery | null>(null);

  async function follow(request: { unwrap(): Promise<CodeSent> }) {
    try {
      const { sentTo, resendInSeconds } = await request.unwrap();
      setSent({ sentTo, resendAt: serverNow() + resendInSeconds * SECOND });
    } catch (error) {
      // After a lost reply or a restart the code is there to be typed, so its field must open.
      if (sent || toFailure(error).code !== authErrors.code_sent_recently.code)
        throw error;
      setSent({ sentTo: null, resendAt: 0 });
    }
  }

  const reset = useCallback(() => setSent(null), []);
  return { sent, follow, reset };
}

export type CodeDelivery = ReturnType<typeof useCodeDelivery>;
