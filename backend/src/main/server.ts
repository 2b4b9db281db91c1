import type { FastifyInstance } from "fastify";
import type { AddressInfo } from "node:net";
import { createEvents } from "#events";
import { reportFailingWork } from "#platform/alerts/failingWork";
import { Chain } from "#platform/chain";
import { StartupError } from "#platform/config/startupError";
import { Api } from "#platform/http/api";
import { Overload } from "#platform/http/overload";
import { servePages } from "#platform/http/pages";
import { serveReference } from "#platform/http/reference";
import { createHttpServer, drain } from "#platform/http/server";
import { Sweeper } from "#platform/jobs/sweeper";
import type { Platform } from "#platform/platform";
import type { Server, ServerParts } from "#platform/server";
import { addRoutes, authenticators } from "./routes";
import { createServices, lifecyclesOf, type Services } from "./services";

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
  parts: ServerParts,
): Promise<Server<Services>> {
  const { HOST, PORT, PUBLIC_URL, METRICS_HOST, METRICS_PORT } = parts.settings;
  const platform: Platform = {
    ...parts,
    events: createEvents(),
    chain: new Chain(parts),
    publicUrl: () => PUBLIC_URL ?? url(),
  };
  const services = createServices(platform);
  const lifecycles = lifecyclesOf(services);
  const overload = new Overload(platform.log);
  const sweeper = new Sweeper(
    lifecycles.flatMap((service) => service.sweeps ?? []),
    platform.clock,
    platform.log,
    () => overload.isBusy,
    reportFailingWork(platform),
  );
  const http = createHttpServer(platform);
  const api = new Api(http, authenticators(services), overload);
  const metrics =
    METRICS_PORT === undefined
      ? undefined
      : (await import("#platform/metrics/server")).createMetricsServer({
          platform,
          http,
          overload,
          sweeper,
          watcherCount: () => services.watches.watcherCount,
        });
  await serveReference(http);
  await servePages(http);
  addRoutes(api, platform, services);
  await platform.memory.start();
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
    await platform.memory.stop();
    await platform.close();
  }

  return { platform, services, api, sweeper, url, listen, stop };
}
