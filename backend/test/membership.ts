import { MINUTE } from "@gym/contract/platform/durations";
import { TEST_CARDS } from "@gym/contract/members/membership/card";
import { membershipRoutes } from "@gym/contract/members/membership/membership";
import { paymentRoutes } from "@gym/contract/members/membership/payments";
import {
  sandboxBillingRoutes,
  type BillingOutcome,
} from "@gym/contract/sandbox/gateway";
import type { TestClient } from "./client";

export interface Payer {
  id: string;
  accessToken: string;
  refreshToken: string;
}

export async function testCardToken(
  client: TestClient,
  kind: keyof typeof TEST_CARDS = "good",
  expiry = { expMonth: 12, expYear: 2099 },
): Promise<string> {
  const { cardToken } = await client.call(sandboxBillingRoutes.cardTokens, {
    body: { number: TEST_CARDS[kind], cvc: "123", ...expiry },
  });
  return cardToken;
}

/** One membership, as the app and the sandbox's controls see it. */
export function membershipOf(client: TestClient, as: Payer) {
  const payer = {
    membership: () => client.call(membershipRoutes.membership, { as }),
    join: (cardToken?: string) =>
      client.send(membershipRoutes.join, { as, body: { cardToken } }),
    recover: (cardToken?: string) =>
      client.send(membershipRoutes.recover, { as, body: { cardToken } }),
    confirm: (paymentId: string) =>
      client.send(membershipRoutes.confirm, { as, body: { paymentId } }),
    cancel: (reason?: string) =>
      client.send(membershipRoutes.cancel, { as, body: { reason } }),
    resume: () => client.send(membershipRoutes.resume, { as }),
    pause: (months: 1 | 2 | 3) =>
      client.send(membershipRoutes.pause, { as, body: { months } }),
    /** Has the bank take back the newest payment, or say how that ended. */
    async dispute(outcome?: "won" | "lost") {
      const paymentId = (await payer.payments())[0]!.id;
      const body = { paymentId, outcome };
      await client.call(sandboxBillingRoutes.dispute, { body });
    },
    /** Newest first. */
    payments: async () =>
      (await client.call(paymentRoutes.payments, { as })).items,
    charges: async () =>
      (
        await client.call(sandboxBillingRoutes.charges, {
          query: { memberId: as.id },
        })
      ).items,
    setOutcome: (outcome: BillingOutcome) =>
      client.call(sandboxBillingRoutes.billing, {
        body: { memberId: as.id, outcome },
      }),
    /** Moves the clock to just after the period's end. */
    async passPeriodEnd() {
      const { currentPeriodEnd } = await payer.membership();
      const end = Date.parse(currentPeriodEnd!);
      await client.moveClock(new Date(end + MINUTE), as);
    },
    /** Declines the next renewal, moving the clock to it. Charges then work again. */
    async suspend() {
      await payer.setOutcome("decline");
      await payer.passPeriodEnd();
      await payer.setOutcome("succeed");
    },
  };
  return payer;
}
