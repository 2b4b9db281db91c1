import { execFile, execFileSync } from "node:child_process";
import { once } from "node:events";
import { chownSync, mkdtempSync, realpathSync, rmSync } from "node:fs";
import { createServer, type AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { promisify } from "node:util";
import { globSync } from "tinyglobby";
import which from "which";

export interface PostgresCluster {
  url: string;
  /** `immediate` is a crash: the next start has to recover from the log. */
  stop(mode?: "fast" | "immediate"): Promise<void>;
  /** Starts it again on the same port, with the same data. */
  start(): Promise<void>;
  restart(mode?: "fast" | "immediate"): Promise<void>;
  /** Stops it and deletes its data. This also happens when the process exits. */
  remove(): void;
}

/** The folder of PostgreSQL's server programs: on PATH, or the newest where Debian puts them. */
export function findPostgres(): string | undefined {
  const initdb =
    which.sync("initdb", { nothrow: true }) ??
    globSync("*/bin/initdb", { cwd: "/usr/lib/postgresql", absolute: true })
      .sort()
      .at(-1);
  return initdb && dirname(realpathSync(initdb));
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync("id", [flag, "nobody"]));
  return { uid: id("-u"), gid: id("-g") };
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), "close");
  return port;
}

/** Starts a throwaway PostgreSQL on loopback. `settings` are those of postgresql.conf. */
export async function startPostgresCluster(
  settings: Record<string, string | number> = {},
): Promise<PostgresCluster> {
  const programs = findPostgres();
  if (!programs) throw new Error("PostgreSQL is not installed.");

  const folder = mkdtempSync(join(tmpdir(), "gym-postgres-"));
  const user = unprivilegedUser();
  if (user) chownSync(folder, user.uid, user.gid);
  const options = {
    ...user,
    cwd: folder,
    env: { ...process.env, PGDATA: join(folder, "data") },
  };
  const exec = async (program: string, ...args: string[]) => {
    await promisify(execFile)(join(programs, program), args, options);
  };

  const port = await freePort();
  const flags = Object.entries({
    port,
    listen_addresses: "127.0.0.1",
    unix_socket_directories: "",
    max_connections: 300,
    ...settings,
  }).map(([name, value]) => `-c ${name}=${value}`);

  let isRunning = false;
  const cluster: PostgresCluster = {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    async start() {
      await exec("pg_ctl", "start", "--log=server.log", "-o", flags.join(" "));
      isRunning = true;
    },
    async stop(mode = "fast") {
      isRunning = false;
      await exec("pg_ctl", "stop", `--mode=${mode}`);
    },
    async restart(mode) {
      await cluster.stop(mode);
      await cluster.start();
    },
    remove() {
      process.off("exit", cluster.remove);
      if (isRunning) {
        const args = ["stop", "--mode=immediate"];
        execFileSync(join(programs, "pg_ctl"), args, options);
      }
      isRunning = false;
      rmSync(folder, { recursive: true, force: true });
    },
  };
  process.on("exit", cluster.remove);

  await exec(
    "initdb",
    "--username=postgres",
    "--auth=trust",
    "--encoding=UTF8",
    "--no-locale",
    "--no-sync",
  );
  await cluster.start();
  return cluster;
}
