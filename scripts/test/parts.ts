import { readdirSync } from "node:fs";
import {
  findPostgres,
  startPostgresCluster,
} from "../../backend/test/postgresCluster";
import { npm, tool } from "../lib/commands";
import { expoEnv, inProject, workersPerSuite } from "../lib/project";

export interface Part {
  /** As given to `npm test -- <name>`. Several parts may share one. */
  name: string;
  title: string;
  /** A suite has workers of its own; a check is one process. */
  kind: "check" | "suite";
  /** The build steps that it needs. */
  needs?: string[];
  /** Left out of a plain `npm test`. */
  onRequest?: "release" | "area";
  /** Why it cannot run on this machine, if it cannot. */
  obstacle?: string;
  /** Resolves with its output, or rejects with it. */
  run(): Promise<string>;
}

const WORKSPACES = ["contract", "backend", "door", "frontend", "staff"];
const SERVER_BUILD = ["server"];
const WHOLE_BUILD = [...SERVER_BUILD, "app", "staff", "gate"];

const AREAS = readdirSync(inProject("backend/src"), { withFileTypes: true })
  .filter((entry) => entry.isDirectory() && entry.name !== "main")
  .map((entry) => entry.name);

const givenPostgres = process.env.TEST_DATABASE_URL;
const hasPostgres = Boolean(givenPostgres ?? findPostgres());

const captured = (env: NodeJS.ProcessEnv = {}) => ({
  quiet: true,
  env: { ...expoEnv, NO_COLOR: "1", ...env },
});

const check = (name: string, command: string, ...args: string[]): Part => ({
  name,
  title: [command, ...args.slice(0, 2)].join(" "),
  kind: "check",
  run: () => tool(command, args, captured()),
});

// One process a workspace keeps each one's memory small. There is no cache, since ESLint's
// misses a change of types in another file.
const lint = (...target: string[]) =>
  check("lint", "eslint", ...target, "--max-warnings=0");

const vitest = (databaseUrl: string | undefined, filters: string[]) =>
  tool(
    "vitest",
    ["run", `--maxWorkers=${workersPerSuite}`, ...filters],
    captured({ TEST_DATABASE_URL: databaseUrl }),
  );

const onEmbedded = (...filters: string[]) => vitest(undefined, filters);

async function onPostgres(...filters: string[]) {
  if (givenPostgres) return vitest(givenPostgres, filters);
  const cluster = await startPostgresCluster({ fsync: "off" });
  return vitest(cluster.url, filters).finally(() => cluster.remove());
}

const jest = (...args: string[]) =>
  tool("jest", [...args, `--maxWorkers=${workersPerSuite}`], {
    ...captured({ TEST_DATABASE_URL: undefined }),
    cwd: inProject("frontend"),
  });

const script = (...args: string[]) =>
  npm(["run", "--silent", ...args], captured());

const areaParts = (area: string): Part[] => [
  {
    name: area,
    title: `Server tests on ${hasPostgres ? "PostgreSQL" : "the embedded database"}`,
    kind: "suite",
    needs: SERVER_BUILD,
    onRequest: "area",
    run: () => (hasPostgres ? onPostgres : onEmbedded)(`src/${area}/`),
  },
  {
    name: area,
    title: "Screen tests for iOS",
    kind: "suite",
    onRequest: "area",
    run: () =>
      jest(`screens/${area}/`, "--passWithNoTests", "--selectProjects=ios"),
  },
];

/** Within each kind the longest come first, so that no core idles at the end. */
export const parts: Part[] = [
  ...WORKSPACES.map((name) => lint(name)),
  lint(".", ...WORKSPACES.map((name) => `--ignore-pattern=${name}/`)),
  ...[...WORKSPACES, "."].map((name) =>
    check("types", "tsc", "--project", name),
  ),
  check("format", "prettier", "--check", "--cache", "."),
  {
    name: "browser",
    title: "Browser tests",
    kind: "suite",
    needs: WHOLE_BUILD,
    run: () => script("e2e"),
  },
  {
    name: "server",
    title: "Server tests on the embedded database",
    kind: "suite",
    needs: SERVER_BUILD,
    run: onEmbedded,
  },
  {
    name: "postgres",
    title: "Server tests on PostgreSQL, with the races and outages",
    kind: "suite",
    needs: SERVER_BUILD,
    obstacle: hasPostgres ? undefined : "PostgreSQL is not installed",
    run: onPostgres,
  },
  {
    name: "app",
    title: "App tests for iOS and Android",
    kind: "suite",
    run: jest,
  },
  {
    name: "native",
    title: "The iOS and Android bundles",
    kind: "suite",
    onRequest: "release",
    run: () => script("export:native", "--workspace=frontend"),
  },
  {
    name: "package",
    title: "The installed package",
    kind: "suite",
    needs: WHOLE_BUILD,
    onRequest: "release",
    run: () => script("check-package"),
  },
  ...AREAS.flatMap(areaParts),
];
