import {
  membershipErrors,
  verificationSchema,
  type Membership,
} from "@gym/contract/members/membership/membership";
import { useEffect, useEffectEvent, useRef } from "react";
import { isRetryable, toFailure, type Failure } from "@/api/failure";
import { serverUrl } from "@/api/httpClient";
import { confirmPayment } from "@/api/membershipService";
import { retrier } from "@/api/retrier";
import { openBankPage } from "@/device/bankPage";

const UNDECIDED: string[] = [
  membershipErrors.verification_needed.code,
  membershipErrors.payment_pending.code,
];

const isUndecided = (error: unknown) =>
  isRetryable(error) || UNDECIDED.includes(toFailure(error).code);

/**
 * While `failure` asks for 3-D Secure, keeps asking the server how the payment ended, and returns what opens the bank's page.
 * Only the server's answer counts, so it does not matter how the member comes back.
 */
export function useBankCheck(
  failure: Failure | undefined,
  onDecided: (outcome: () => Promise<Membership>) => unknown,
) {
  const { paymentId, verificationUrl } =
    verificationSchema.safeParse(failure?.details).data ?? {};
  const closePage = useRef<() => void>(undefined);
  const report = useEffectEvent(onDecided);

  useEffect(() => {
    if (!paymentId) return;
    const asking = retrier("blocking", async ({ signal, later }) => {
      const outcome = confirmPayment(paymentId);
      const undecided = await outcome.then(() => false, isUndecided);
      if (signal.aborted) return;
      if (undecided) later();
      else report(() => outcome);
    });
    asking.later();
    return () => {
      asking.stop();
      closePage.current?.();
    };
  }, [paymentId]);

  if (!verificationUrl) return null;
  return () => {
    closePage.current = openBankPage(serverUrl(verificationUrl));
  };
}
