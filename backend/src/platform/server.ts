import type { Api } from "./http/api";
import type { Sweeper } from "./jobs/sweeper";
import type { Platform } from "./platform";

/** What a mode brings to a server. */
export type ServerParts = Omit<Platform, "publicUrl" | "events" | "chain">;

export interface Server<Services = object> {
  platform: Platform;
  services: Services;
  api: Api;
  sweeper: Sweeper;
  /** The address that it listens on, once it does. */
  url(): string;
  listen(): Promise<void>;
  /** Answers the requests in flight, then lets go of everything. */
  stop(): Promise<void>;
}
