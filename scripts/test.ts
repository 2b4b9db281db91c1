// `npm test` runs every part; `npm test -- lint types` runs those named.
import { parseArgs } from "node:util";
import {
  findPostgres,
  startPostgresCluster,
} from "../backend/test/postgresCluster";
import { buildStale } from "./build/buildStale";
import {
  chooseByName,
  messageOf,
  npm,
  secondsSince,
  tool,
} from "./lib/commands";
import { ensureChromium } from "./lib/installChromium";
import { expoEnv } from "./lib/project";

interface Part {
  name: string;
  title: string;
  /** Why the part cannot run on this machine, if it cannot. */
  obstacle?(): Promise<string | undefined>;
  run(): Promise<unknown>;
}

const WORKSPACES = ["contract", "backend", "frontend", "staff"];

/** Runs a tool once for each list of arguments, and fails only after all have had their say. */
async function runEach(name: string, argumentLists: string[][]) {
  const failures: string[] = [];
  for (const args of argumentLists) {
    await tool(name, args).catch(() => failures.push(args.join(" ")));
  }
  if (failures.length) throw new Error(`${name}: ${failures.join("; ")}`);
}

// One process a workspace, so that only one workspace's types are in memory at a time.
function lint() {
  const rest = [".", ...WORKSPACES.map((name) => `--ignore-pattern=${name}/`)];
  const targets = [...WORKSPACES.map((name) => [name]), rest];
  return runEach(
    "eslint",
    targets.map((target) => [...target, "--max-warnings=0"]),
  );
}

const vitest = (databaseUrl: string | undefined) =>
  tool("vitest", ["run"], { env: { TEST_DATABASE_URL: databaseUrl } });

async function vitestOnPostgres() {
  if (process.env.TEST_DATABASE_URL) {
    return vitest(process.env.TEST_DATABASE_URL);
  }
  const cluster = await startPostgresCluster({ fsync: "off" });
  return vitest(cluster.url).finally(() => cluster.remove());
}

const parts: Part[] = [
  {
    name: "format",
    title: "Prettier",
    run: () => tool("prettier", ["--check", "--cache", "."]),
  },
  { name: "lint", title: "ESLint", run: lint },
  {
    name: "types",
    title: "TypeScript",
    run: () =>
      runEach(
        "tsc",
        [...WORKSPACES, "."].map((project) => ["--project", project]),
      ),
  },
  {
    name: "server",
    title: "Server tests on the embedded database",
    run: () => buildStale(["server", "detector"]).then(() => vitest(undefined)),
  },
  {
    name: "postgres",
    title: "Server tests on PostgreSQL",
    obstacle: async () =>
      process.env.TEST_DATABASE_URL || findPostgres()
        ? undefined
        : "PostgreSQL is not installed",
    run: () => buildStale(["server", "detector"]).then(vitestOnPostgres),
  },
  {
    name: "app",
    title: "App tests for iOS and Android",
    run: () => npm(["test", "--workspace", "frontend"], { env: expoEnv }),
  },
  {
    name: "browser",
    title: "Browser tests",
    obstacle: async () =>
      (await ensureChromium())
        ? undefined
        : "no Chromium could be installed; set CHROMIUM_PATH",
    run: () => npm(["run", "--silent", "e2e"]),
  },
];

async function runPart(part: Part) {
  console.log(`\n── ${part.title} ──`);
  const start = performance.now();
  const obstacle = await part.obstacle?.();
  if (obstacle) return { outcome: "SKIPPED", detail: obstacle };
  try {
    await part.run();
    return { outcome: "passed", detail: secondsSince(start) };
  } catch (error) {
    console.error(messageOf(error));
    return { outcome: "FAILED", detail: secondsSince(start) };
  }
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { "no-skips": { type: "boolean" } },
});
const accepted = values["no-skips"] ? ["passed"] : ["passed", "SKIPPED"];

const summary = ["\n── Summary ──"];
for (const part of chooseByName(parts, positionals)) {
  const { outcome, detail } = await runPart(part);
  if (!accepted.includes(outcome)) process.exitCode = 1;
  summary.push(
    `${outcome.padEnd(8)} ${part.name.padEnd(9)} ${part.title} (${detail})`,
  );
}
console.log(summary.join("\n"));
