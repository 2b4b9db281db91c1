import type { FastifyInstance } from "fastify";
import type { AddressInfo } from "node:net";
import { StartupError } from "../config/startupError";
import { Api } from "../http/api";
import { Overload } from "../http/overload";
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

async function listenOn(
  http: FastifyInstance,
  host: string,
  port: number,
  setting: string,
): Promise<void> {
  try {
    await http.listen({ host, port, backlog: 4096 });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== "EADDRINUSE") throw error;
    throw new StartupError(
      `Port ${port} is in use. Stop what is using it, or set ${setting} to another.`,
    );
  }
}

/** Builds a server that is ready for a mode's own routes, and then for `listen`. */
export async function assembleServer(
  parts: Omit<Platform, "publicUrl">,
): Promise<Server> {
  const { HOST, PORT, PUBLIC_URL, METRICS_HOST, METRICS_PORT } = parts.settings;
  const platform: Platform = { ...parts, publicUrl: () => PUBLIC_URL ?? url() };
  const services = createServices(platform);
  const lifecycles = lifecyclesOf(services);
  const overload = new Overload(platform.log);
  const sweeper = new Sweeper(
    lifecycles.flatMap((service) => service.sweeps ?? []),
    platform.clock,
    platform.log,
    () => overload.isBusy,
  );
  const http = createHttpServer(platform);
  const api = new Api(http, authenticators(services), overload);
  const metrics =
    METRICS_PORT === undefined
      ? undefined
      : (await import("../metrics/server")).createMetricsServer({
          platform,
          http,
          overload,
          sweeper,
          watcherCount: () => services.watches.watcherCount,
        });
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
    if (metrics) {
      await listenOn(metrics, METRICS_HOST, METRICS_PORT!, "METRICS_PORT");
      console.error(`Metrics at ${metrics.listeningOrigin}/metrics`);
    }
    await listenOn(http, HOST, PORT, "PORT");
    platform.watchdog?.start();
    overload.start();
  }

  async function stop(): Promise<void> {
    await Promise.all([drain(http), sweeper.stop(), metrics?.close()]);
    overload.stop();
    for (const service of lifecycles) await service.stop?.();
    await platform.bus.stop();
    await platform.close();
  }

  return { platform, services, api, sweeper, url, listen, stop };
}
