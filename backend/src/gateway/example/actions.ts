import type { Book } from "./book";
import type {
  ChargeRequest,
  Outcome,
  PageRequest,
  Processor,
} from "./protocol";

export type Actions = Record<string, (request: never) => Promise<object>>;
type Keyed = { key: string };
type Customer = { customer: string };

/** The protocol's actions. They make sure that a key takes money at most once, whatever the processor does with a repeat. */
export function actionsFor(
  processor: Processor,
  cancelled: Book<true>,
): Actions {
  const turns = new Map<string, Promise<unknown>>();

  /** Requests for one key wait for each other, or two could both find that it is new. */
  const inTurn =
    <Request extends Keyed>(act: (request: Request) => Promise<object>) =>
    async (request: Request) => {
      const { key } = request;
      const start = () => act(request);
      const turn = (turns.get(key) ?? Promise.resolve()).then(start, start);
      turns.set(key, turn);
      try {
        return { key, ...(await turn) };
      } finally {
        if (turns.get(key) === turn) turns.delete(key);
      }
    };

  const known = async (key: string): Promise<Outcome | null> =>
    (await processor.find(key)) ??
    (cancelled.get(key) ? { status: "cancelled" } : null);

  const { testMode } = processor;
  return {
    "card-page": async (request: PageRequest) => ({
      key: request.key,
      url: await processor.openPage(request),
    }),
    "save-card": async (request: Customer & { cardToken: string }) => ({
      cardToken: request.cardToken,
      card: await processor.cardFor(request.customer, request.cardToken),
    }),
    charge: inTurn(
      async (request: ChargeRequest) =>
        (await known(request.key)) ?? processor.charge(request),
    ),
    "look-up": inTurn(
      async ({ key }) => (await known(key)) ?? { status: "not_found" },
    ),
    cancel: inTurn(async ({ key }) => {
      const outcome = await processor.find(key);
      if (outcome?.status === "verifying" || outcome?.status === "processing")
        return processor.stop(key);
      // The charge may still be on its way here.
      if (!outcome) cancelled.set(key, true);
      return outcome ?? { status: "cancelled" };
    }),
    refund: inTurn(async ({ key }) => {
      await processor.refund(key);
      return { status: "refunded" };
    }),
    async forget({ customer, card }: Customer & { card: string | null }) {
      await processor.forget(customer, card);
      return { customer, status: "forgotten" };
    },
    ...(testMode && {
      "test-card": async ({ customer }: Customer) => ({
        cardToken: await testMode.cardToken(customer),
      }),
      "test-totals": ({ customer }: Customer) => testMode.totals(customer),
    }),
  };
}
