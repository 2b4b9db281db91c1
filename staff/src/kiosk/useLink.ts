import { SECOND } from "@gym/contract/platform/durations";
import type { RouteResponse } from "@gym/contract/platform/route";
import { serviceRoutes } from "@gym/contract/platform/service";
import {
  gateRoutes,
  HEARTBEAT_EVERY,
  type GateIdentity,
} from "@gym/contract/door/entry/scan";
import { useEffect, useState } from "react";
import { call, KeyRefused } from "./gateClient";

const RETRY_EVERY = 5 * SECOND;

/** The door program gives only what it has, and no mode. */
type Config = Partial<RouteResponse<typeof serviceRoutes.config>>;

export type LinkState = "up" | "down" | "refused";

export const stateAfter = (error: unknown): LinkState =>
  error instanceof KeyRefused ? "refused" : "down";

/** Sends the heartbeats, and knows from them whether the server can be reached. */
export function useLink(key: string) {
  const [state, setState] = useState<LinkState>("up");
  const [gate, setGate] = useState<GateIdentity>();
  const [config, setConfig] = useState<Config>();

  useEffect(() => {
    if (state === "refused") return;
    const beat = () =>
      Promise.all([
        call(gateRoutes.heartbeat, { key }),
        call(gateRoutes.identity, { key }).then(setGate),
        call(serviceRoutes.config, { key }).then(setConfig),
      ]).then(
        () => setState("up"),
        (error: unknown) => setState(stateAfter(error)),
      );
    void beat();
    const every = state === "up" ? HEARTBEAT_EVERY : RETRY_EVERY;
    const timer = setInterval(beat, every);
    const listening = new AbortController();
    for (const change of ["online", "offline"])
      window.addEventListener(change, beat, { signal: listening.signal });
    return () => {
      clearInterval(timer);
      listening.abort();
    };
  }, [key, state]);

  return { state, setState, gate, config };
}
