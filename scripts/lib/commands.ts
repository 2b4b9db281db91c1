import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { constants } from "node:os";
import { projectRoot } from "./project";

interface RunOptions {
  cwd?: string;
  env?: NodeJS.ProcessEnv;
  /** Keeps the output back: it is returned, or shown in the error. */
  quiet?: boolean;
}

const hasProcessGroups = process.platform !== "win32";
const running = new Set<ChildProcess>();

// Each command leads a process group, so that stopping it also stops all that it started.
process.on("exit", () => {
  for (const { pid } of running) {
    if (pid) process.kill(hasProcessGroups ? -pid : pid, "SIGINT");
  }
});
for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"] as const) {
  process.on(signal, () => process.exit(128 + constants.signals[signal]));
}

export async function run(
  command: string,
  args: string[],
  { cwd = projectRoot, env, quiet }: RunOptions = {},
): Promise<string> {
  const shown = quiet ? "pipe" : "inherit";
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ["ignore", shown, shown],
    detached: hasProcessGroups,
  });
  running.add(child);
  child.on("exit", () => running.delete(child));

  let output = "";
  for (const stream of [child.stdout, child.stderr]) {
    stream?.setEncoding("utf8").on("data", (text) => (output += text));
  }
  const [code] = await once(child, "close");
  if (code === 0) return output;
  throw new Error(`${[command, ...args].join(" ")} failed\n${output}`.trim());
}

/** Runs the npm that started this script. */
export function npm(args: string[], options?: RunOptions): Promise<string> {
  const cli = process.env.npm_execpath;
  if (!cli) throw new Error("Run this through its npm script.");
  return run(process.execPath, [cli, ...args], options);
}

/** Runs an installed package's command. */
export const tool = (name: string, args: string[], options?: RunOptions) =>
  npm(["exec", "--no", "--", name, ...args], options);

export const messageOf = (error: unknown) =>
  error instanceof Error ? error.message : String(error);

export const secondsSince = (start: number) =>
  `${Math.round((performance.now() - start) / 1000)} s`;

/** The items with the given names, or all when none is given. */
export function chooseByName<T extends { name: string }>(
  items: T[],
  names: string[],
): T[] {
  const known = [...new Set(items.map((item) => item.name))];
  const unknown = names.find((name) => !known.includes(name));
  if (unknown !== undefined) {
    console.error(`There is no "${unknown}". Choose from: ${known.join(", ")}`);
    process.exit(2);
  }
  return items.filter((item) => !names.length || names.includes(item.name));
}

export function exitWithError(error: unknown): never {
  console.error(messageOf(error));
  process.exit(1);
}
