import { MINUTE } from "@gym/contract/platform/durations";
import { randomUUID } from "node:crypto";
import {
  SignedEndpoint,
  type EndpointFailure,
} from "#platform/providers/signedEndpoint";
import { after, systemClock } from "#platform/time/clock";
import { testCardToken } from "./testCard";
import { demand, type Trial } from "./trial";

export interface Check {
  promise: string;
  /** The checks after this one mean nothing if it fails. */
  isNeeded?: boolean;
  run(trial: Trial): Promise<unknown>;
}

const RETURN_URL = "https://gym.example/membership/card-return?id=1";
const AT_ONCE = 5;

/** Sends every action with a bad signature. None names a real card or charge. */
async function demandRefusals(
  trial: Trial,
  what: string,
  post: (action: string, request: object) => Promise<unknown>,
) {
  const [key, customer] = [randomUUID(), randomUUID()];
  const requests = {
    "card-page": trial.pageRequest(RETURN_URL),
    "save-card": { customer, cardToken: "unknown" },
    charge: { ...trial.chargeRequest(key), customer, card: "unknown" },
    "look-up": { key },
    cancel: { key },
    refund: { key },
    forget: { customer, card: null },
  };
  const open = [];
  for (const [action, request] of Object.entries(requests)) {
    const status = await post(action, request).then(
      () => 200,
      (error: EndpointFailure) => error.status ?? 0,
    );
    if (status < 400 || status >= 500) open.push(action);
  }
  demand(
    open.length === 0,
    `These did not refuse ${what} with a 401: ${open.join(", ")}.`,
  );
}

function demandOneCharge({ charges }: { charges: number }, what: string) {
  demand(
    charges <= 1,
    `${what} took the money ${charges} times. Members would be charged twice.`,
  );
  demand(
    charges === 1,
    `${what} succeeded, but test-totals does not show its amount.`,
  );
}

export const CHECKS: Check[] = [
  {
    promise: "Answers a signed request",
    isNeeded: true,
    async run({ gateway }) {
      const outcome = await gateway.lookUp(randomUUID());
      demand(
        !outcome,
        `look-up calls an unknown key "${outcome?.status}", not "not_found".`,
      );
    },
  },
  {
    promise: "Refuses a wrong signature",
    run(trial) {
      const stranger = new SignedEndpoint(trial.target.url, randomUUID());
      return demandRefusals(trial, "a wrong signature", (action, request) =>
        stranger.post(action, request),
      );
    },
  },
  {
    promise: "Refuses an old request",
    run: (trial) =>
      demandRefusals(trial, "a request signed ten minutes ago", (...request) =>
        trial.endpoint.post(...request, after(systemClock.now(), -10 * MINUTE)),
      ),
  },
  {
    promise: "Gives a card page",
    async run(trial) {
      const { protocol, hostname } = new URL(
        await trial.gateway.cardPage(trial.pageRequest(RETURN_URL)),
      );
      demand(
        protocol === "https:" || ["127.0.0.1", "localhost"].includes(hostname),
        "The card page is not served over HTTPS.",
      );
    },
  },
  {
    promise: "Is in test mode",
    isNeeded: true,
    run: (trial) =>
      trial
        .totals()
        .catch(({ message }: Error) =>
          demand(
            false,
            `${message}. Without test-totals, real money might move, so nothing was charged.`,
          ),
        ),
  },
  {
    promise: "Saves a test card",
    isNeeded: true,
    async run(trial) {
      trial.cardToken = await testCardToken(trial);
      const card = await trial.gateway.saveCard(
        trial.customer,
        trial.cardToken,
      );
      demand(card, "save-card refused the gateway's own token.");
      trial.card = card.ref;
    },
  },
  {
    promise: "Gives a token's card again, and to its own customer alone",
    async run({ gateway, customer, cardToken, card }) {
      demand(
        (await gateway.saveCard(customer, cardToken))?.ref === card,
        "The same token gave another ref, so a retry would look like a new card.",
      );
      demand(
        !(await gateway.saveCard(randomUUID(), cardToken)),
        "One customer's token was saved for another, who could then pay with that card.",
      );
      demand(
        !(await gateway.saveCard(customer, `unknown_${randomUUID()}`)),
        "A made-up token was accepted. Answer card: null.",
      );
    },
  },
  {
    promise: "Takes a charge",
    isNeeded: true,
    run: async (trial) =>
      demandOneCharge(
        await trial.moneyMovedBy(() => trial.paidKey()),
        "One charge",
      ),
  },
  {
    promise: "Takes a repeated key once",
    async run(trial) {
      const moved = await trial.moneyMovedBy(async () => {
        const status = await trial.charge(await trial.paidKey());
        demand(
          status === "succeeded",
          `The repeat of a paid charge was "${status}".`,
        );
      });
      demandOneCharge(moved, "A charge sent twice with one key");
    },
  },
  {
    promise: "Takes a key once when its repeats arrive together",
    async run(trial) {
      const key = randomUUID();
      const moved = await trial.moneyMovedBy(async () => {
        // Turning some of them away is safe, as the server asks again.
        await Promise.allSettled(
          Array.from({ length: AT_ONCE }, () => trial.charge(key)),
        );
        await trial.charge(key);
      });
      demandOneCharge(moved, `A charge sent ${AT_ONCE} times at once`);
    },
  },
  {
    promise: "Remembers a cancel that comes before its charge",
    async run(trial) {
      const key = randomUUID();
      const { status } = await trial.gateway.cancel(key);
      demand(
        status === "cancelled",
        `cancel calls an unknown key "${status}".`,
      );
      const { charges } = await trial.moneyMovedBy(() => trial.charge(key));
      demand(
        charges === 0,
        "The late charge took money. Members would pay after cancelling.",
      );
      demand(
        (await trial.gateway.lookUp(key))?.status === "cancelled",
        'look-up does not call that key "cancelled".',
      );
    },
  },
  {
    promise: "Keeps a paid charge paid",
    async run(trial) {
      const key = await trial.paidKey();
      for (const action of ["lookUp", "cancel", "lookUp"] as const) {
        const status =
          (await trial.gateway[action](key))?.status ?? "not_found";
        demand(
          status === "succeeded",
          `A paid charge was called "${status}" by look-up or cancel. Members would pay and get nothing.`,
        );
      }
    },
  },
  {
    promise: "Refunds once",
    async run(trial) {
      const key = await trial.paidKey();
      const { charges, refunds } = await trial.moneyMovedBy(async () => {
        await trial.gateway.refund(key);
        await trial.gateway.refund(key);
        await trial.charge(key);
      });
      demand(
        refunds === 1,
        `Two refunds of one key gave its amount back ${refunds} times.`,
      );
      demand(charges === 0, "A refunded key took money again.");
    },
  },
  {
    promise: "Forgets a customer's cards, and then declines them",
    async run(trial) {
      await trial.gateway.forget(randomUUID(), null);
      await trial.gateway.forget(trial.customer, trial.card);
      await trial.gateway.forget(trial.customer, trial.card);
      const status = await trial.charge(randomUUID());
      demand(
        status === "declined",
        `A charge to the forgotten card was "${status}".`,
      );
    },
  },
  {
    promise: "Still refunds a forgotten customer",
    async run(trial) {
      for (const key of trial.paidKeys) await trial.gateway.refund(key);
      const { charged, refunded } = await trial.totals();
      demand(
        charged === refunded,
        `With every key refunded, ${charged} was taken and ${refunded} given back.`,
      );
    },
  },
];
