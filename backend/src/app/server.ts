import type { AddressInfo } from "node:net";
import { StartupError } from "../config/startupError";
import { Api } from "../http/api";
import { servePages } from "../http/pages";
import { serveReference } from "../http/reference";
import { createHttpServer, drain } from "../http/server";
import { Sweeper } from "../jobs/sweeper";
import type { Platform } from "./platform";
import { addRoutes, authenticators } from "./routes";
import { createServices, lifecyclesOf, type Services } from "./services";

export interface Server {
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

/** Builds a server that is ready for a mode's own routes, and then for `listen`. */
export async function assembleServer(
  parts: Omit<Platform, "publicUrl">,
): Promise<Server> {
  const { HOST, PORT, PUBLIC_URL } = parts.settings;
  const platform: Platform = { ...parts, publicUrl: () => PUBLIC_URL ?? url() };
  const services = createServices(platform);
  const lifecycles = lifecyclesOf(services);
  const sweeper = new Sweeper(
    lifecycles.flatMap((service) => service.sweeps ?? []),
    platform.clock,
    platform.log,
  );
  const http = createHttpServer(platform);
  const api = new Api(http, authenticators(services));
  await serveReference(http);
  await servePages(http, platform.settings);
  addRoutes(api, platform, services);
  await platform.bus.start();
  for (const service of lifecycles) await service.start?.();

  function url(): string {
    const host = HOST === "0.0.0.0" || HOST === "::" ? "127.0.0.1" : HOST;
    const port = (http.server.address() as AddressInfo | null)?.port ?? PORT;
    return `http://${host.includes(":") ? `[${host}]` : host}:${port}`;
  }

  async function listen(): Promise<void> {
    try {
      await http.listen({ host: HOST, port: PORT, backlog: 4096 });
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== "EADDRINUSE") throw error;
      throw new StartupError(
        `Port ${PORT} is in use. Stop what is using it, or set PORT to another.`,
      );
    }
  }

  async function stop(): Promise<void> {
    await Promise.all([drain(http), sweeper.stop()]);
    for (const service of lifecycles) await service.stop?.();
    await platform.bus.stop();
    await platform.close();
  }

  return { platform, services, api, sweeper, url, listen, stop };
}
