import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer, type IncomingMessage } from "node:http";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import { signatureOf } from "#platform/providers/signedEndpoint";

const SECRET = "a gateway secret of 32 characters or more";

type Action =
  | "card-page"
  | "save-card"
  | "charge"
  | "look-up"
  | "cancel"
  | "refund"
  | "forget";
type Json = Record<string, unknown>;

interface Charge {
  key: string;
  status: string;
  customer?: string;
  amount?: number;
  refunded?: boolean;
}

/** Stands between a request and its answer. `act` does what was asked and returns the honest answer; a throw is a 500. */
type Fault = (act: () => Json, request: Json) => Promise<Json> | Json;

function signal() {
  let fire!: () => void;
  const fired = new Promise<void>((resolve) => (fire = resolve));
  return { fire, fired };
}

/** A payment gateway on loopback that speaks the protocol of docs/members/gateway.md, and misbehaves on request. */
export async function startGatewayServer() {
  const charges = new Map<string, Charge>();
  const declining = new Set<string>();
  const forgotten: Json[] = [];
  const faults = new Map<Action, Fault[]>();
  const answerOn = (key: string) => ({
    key,
    status: charges.get(key)?.status ?? "not_found",
  });

  const actions: Record<Action, (request: Record<string, never>) => Json> = {
    "card-page": ({ key }) => ({ key, url: `${url}/cards/${key}` }),
    forget({ customer, card }) {
      forgotten.push({ customer, card });
      return { customer, status: "forgotten" };
    },
    "save-card": ({ cardToken }) => ({
      cardToken,
      card: String(cardToken).startsWith("token_")
        ? {
            ref: `card_${cardToken}`,
            brand: "Visa",
            last4: "4242",
            expMonth: 12,
            expYear: 2099,
          }
        : null,
    }),
    charge({ key, customer, amount }) {
      const status = declining.has(customer!) ? "declined" : "succeeded";
      if (!charges.has(key!))
        charges.set(key!, { key: key!, customer, amount, status });
      return answerOn(key!);
    },
    "look-up": ({ key }) => answerOn(key!),
    cancel({ key }) {
      if (!charges.has(key!))
        charges.set(key!, { key: key!, status: "cancelled" });
      return answerOn(key!);
    },
    refund({ key }) {
      charges.get(key!)!.refunded = true;
      return { key, status: "refunded" };
    },
  };

  async function answer(request: IncomingMessage): Promise<Json> {
    const action = request.url!.slice(1) as Action;
    const body = await text(request);
    const timestamp = String(request.headers["x-timestamp"]);
    const signature = signatureOf(SECRET, timestamp, action, body);
    if (request.headers["x-signature"] !== signature)
      throw new Error("Wrongly signed");
    const act = () => actions[action](JSON.parse(body));
    const fault = faults.get(action)?.shift();
    return fault ? fault(act, JSON.parse(body)) : act();
  }

  const server = createServer((request, response) => {
    answer(request).then(
      (json) => response.end(JSON.stringify(json)),
      () => response.writeHead(500).end(),
    );
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  const url: string = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  /** Applies to the next request of that action, once. */
  const misbehave = (action: Action, fault: Fault) =>
    void faults.set(action, [...(faults.get(action) ?? []), fault]);

  return {
    settings: {
      PAYMENT_GATEWAY_URL: url,
      PAYMENT_GATEWAY_SECRET: SECRET,
    },
    /** Add a member's id to decline their charges. */
    declining,
    forgotten,
    tokenFor: () => `token_${randomUUID()}`,
    /** The charges that took money, from one member or from all. */
    taken: (customer?: string) =>
      [...charges.values()].filter(
        (charge) =>
          charge.status === "succeeded" &&
          (!customer || charge.customer === customer),
      ),
    misbehave,
    /** Answers the next request with a 500, without acting. */
    fail: (action: Action) =>
      misbehave(action, () => Promise.reject(new Error("Down"))),
    /** Holds the next request until `release`, before or after acting on it. */
    hold(action: Action, when: "before" | "after") {
      const [arrival, release] = [signal(), signal()];
      misbehave(action, async (act) => {
        const early = when === "after" ? act() : undefined;
        arrival.fire();
        await release.fired;
        return early ?? act();
      });
      return { arrived: arrival.fired, release: release.fire };
    },
    async stop() {
      server.closeAllConnections();
      await once(server.close(), "close");
    },
  };
}
