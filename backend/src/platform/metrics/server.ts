import { SECOND } from "@gym/contract/platform/durations";
import Fastify, { type FastifyInstance } from "fastify";
import {
  collectDefaultMetrics,
  Counter,
  Gauge,
  Histogram,
  Registry,
} from "prom-client";
import type { Platform } from "../platform";
import type { Overload } from "../http/overload";
import type { Sweeper } from "../jobs/sweeper";

interface Sources {
  platform: Platform;
  http: FastifyInstance;
  overload: Overload;
  sweeper: Sweeper;
  watcherCount(): number;
}

/** Labelled by the route's pattern, so that no id or query is exposed and the series stay few. */
function timeRequests(registry: Registry, http: FastifyInstance): void {
  const durations = new Histogram({
    name: "gym_request_duration_seconds",
    help: "Time to answer a request",
    labelNames: ["method", "route", "status"],
    buckets: [0.005, 0.025, 0.1, 0.25, 1, 5],
    registers: [registry],
  });
  http.addHook("onResponse", (request, reply, done) => {
    const { method, routeOptions } = request;
    durations.observe(
      { method, route: routeOptions.url ?? "other", status: reply.statusCode },
      reply.elapsedTime / SECOND,
    );
    done();
  });
}

/** These are read when scraped, and cost nothing in between. */
function reportState(registry: Registry, sources: Sources): void {
  const { platform, overload, sweeper, watcherCount } = sources;
  const { turns, watchdog } = platform;
  const registers = [registry];
  const gauge = (name: string, help: string, read: () => number) =>
    new Gauge({
      name,
      help,
      registers,
      collect() {
        this.set(read());
      },
    });
  const gaugeBy = <Value>(
    label: string,
    values: () => Iterable<[string, Value]>,
    name: string,
    help: string,
    read: (value: Value) => number,
  ) =>
    new Gauge({
      name,
      help,
      registers,
      labelNames: [label],
      collect() {
        for (const [key, value] of values()) this.labels(key).set(read(value));
      },
    });

  gauge(
    "gym_requests_unfinished",
    "Requests being worked on",
    () => overload.unfinished,
  );
  new Counter({
    name: "gym_requests_shed_total",
    help: "Requests refused for overload",
    registers,
    collect() {
      this.reset();
      this.inc(overload.refused);
    },
  });
  gauge("gym_watchers", "Open crowding streams", watcherCount);
  gauge("gym_database_up", "Whether the database answers", () =>
    watchdog?.isSilent ? 0 : 1,
  );
  gaugeBy(
    "lane",
    () => Object.entries(turns),
    "gym_database_busy",
    "Connections in use",
    (lane) => lane.busy,
  );
  gaugeBy(
    "lane",
    () => Object.entries(turns),
    "gym_database_waiting",
    "Callers waiting for a connection",
    (lane) => lane.waiting(),
  );
  gaugeBy(
    "sweep",
    () => sweeper.health,
    "gym_sweep_late_seconds",
    "How long the oldest due work has waited",
    ({ lateBy }) => lateBy / SECOND,
  );
  gaugeBy(
    "sweep",
    () => sweeper.health,
    "gym_sweep_failures",
    "Failures in a row",
    ({ failures }) => failures,
  );
  gaugeBy(
    "sweep",
    () => sweeper.health,
    "gym_sweep_set_aside",
    "Rows whose work failed and will be tried again",
    ({ setAside }) => setAside,
  );
}

/** A server of its own, so that no mistake in a proxy's paths can make the metrics public. */
export function createMetricsServer(sources: Sources): FastifyInstance {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  timeRequests(registry, sources.http);
  reportState(registry, sources);
  return Fastify({ forceCloseConnections: true }).get(
    "/metrics",
    (_request, reply) => {
      reply.type(registry.contentType);
      return registry.metrics();
    },
  );
}
