import {
  doorProgramRoutes,
  STREAM_SPEAKS_EVERY,
  type DoorEvent,
} from "@gym/contract/door/program";
import { SECOND, SERVER_TIME_HEADER } from "@gym/contract/platform/durations";
import type { Route, RouteResponse } from "@gym/contract/platform/route";
import { EventSourceParserStream } from "eventsource-parser/stream";
import type { DoorState } from "./state";

/** How long anyone at the door waits for the server. */
export const ANSWER_WITHIN = 1.5 * SECOND;
const BACKGROUND_ANSWER_WITHIN = 5 * SECOND;
const LONGEST_SILENCE = 2 * STREAM_SPEAKS_EVERY + 5 * SECOND;

/** The server itself answered, with a status that is not a success. */
export class Refusal extends Error {
  constructor(readonly status: number) {
    super(`The server answered ${status}`);
  }
}

export interface LinkOptions {
  serverUrl: string;
  gateKey: string;
  /** For the sandbox, which cuts the link. */
  fetch?: typeof fetch;
}

/** The door's calls to the server. Every answer sets the door's clock, and tells whether its key still holds. */
export class Link {
  keyRefused = false;

  constructor(
    private readonly options: LinkOptions,
    private readonly state: DoorState,
  ) {}

  async call<R extends Route>(
    route: R,
    body?: unknown,
    within = BACKGROUND_ANSWER_WITHIN,
  ): Promise<RouteResponse<R>> {
    // Node's first `fetch` never ends if the other side hangs up at once. `AbortSignal.timeout` would not keep a starting door alive until then.
    const breaker = new AbortController();
    const late = () => breaker.abort(new Error("No answer came in time"));
    const timer = setTimeout(late, within);
    try {
      const response = await this.send(route, breaker.signal, body);
      return route.response?.parse(await response.json()) as RouteResponse<R>;
    } finally {
      clearTimeout(timer);
    }
  }

  async refreshRules(within?: number): Promise<void> {
    const rules = await this.call(doorProgramRoutes.rules, undefined, within);
    await this.state.change({ rules });
  }

  /** Ends or throws when the stream breaks, falls silent or is aborted through `breaker`. */
  async *events(breaker: AbortController): AsyncGenerator<DoorEvent> {
    const silence = setTimeout(() => breaker.abort(), LONGEST_SILENCE);
    try {
      const { body } = await this.send(
        doorProgramRoutes.stream,
        breaker.signal,
      );
      const events = body!
        .pipeThrough(new TextDecoderStream())
        .pipeThrough(new EventSourceParserStream());
      for await (const { data } of events) {
        silence.refresh();
        yield JSON.parse(data) as DoorEvent;
      }
    } finally {
      clearTimeout(silence);
    }
  }

  private async send(route: Route, signal: AbortSignal, body?: unknown) {
    const { serverUrl, gateKey, fetch = globalThis.fetch } = this.options;
    const askedAt = this.state.clock.now();
    const response = await fetch(serverUrl + route.path, {
      method: route.method,
      headers: {
        authorization: `Bearer ${gateKey}`,
        "content-type": "application/json",
      },
      body: JSON.stringify(body),
      redirect: "error",
      signal,
    });
    // A proxy's error page and a router's sign-in page have no such header, and decide nothing.
    const serverTime = Number(response.headers.get(SERVER_TIME_HEADER));
    if (serverTime) this.state.clock.hear(serverTime, askedAt);
    if (serverTime && response.ok) {
      this.keyRefused = false;
      return response;
    }
    await response.body?.cancel();
    if (!serverTime)
      throw new Error(`Something else answered ${response.status}`);
    if (response.status === 401) {
      this.keyRefused = true;
      await this.state.change({ rules: null });
    }
    throw new Refusal(response.status);
  }
}
