import { npm } from "../lib/commands";
import { expoEnv } from "../lib/project";
import { bundleServer } from "./bundleServer";
import { makeInstallable } from "./makeInstallable";
import { precompress } from "./precompress";

export interface BuildStep {
  /** As given to `npm run build -- <name>`. */
  name: string;
  title: string;
  /** Globs from the project's root. The step runs again when any such file's content changes. */
  inputs: string[];
  /** A folder that this step alone fills. It is emptied first. */
  output: string;
  build(output: string): Promise<unknown>;
}

const shared = ["package-lock.json", "tsconfig.base.json", "contract/src/**"];

const webPage =
  (workspace: string, script: string, finish?: BuildStep["build"]) =>
  async (output: string) => {
    await npm(["run", script, "--workspace", workspace], {
      env: { ...expoEnv, NODE_ENV: "production" },
      quiet: true,
    });
    await finish?.(output);
    await precompress(output);
  };

export const buildSteps: BuildStep[] = [
  {
    name: "server",
    title: "the server",
    inputs: [
      ...shared,
      "scripts/build/bundleServer.ts",
      "backend/{src,db}/**",
      "door/src/**",
    ],
    output: "backend/dist/server",
    build: bundleServer,
  },
  {
    name: "app",
    title: "the member app",
    inputs: [
      ...shared,
      "scripts/build/{makeInstallable,serviceWorker}.ts",
      "frontend/**",
      "!frontend/{ios,android,test}/**",
    ],
    output: "frontend/dist",
    build: webPage("frontend", "build:web", makeInstallable),
  },
  {
    name: "staff",
    title: "the back office",
    inputs: [...shared, "staff/**", "!staff/src/kiosk/**"],
    output: "staff/dist/staff",
    build: webPage("staff", "build:office"),
  },
  {
    name: "gate",
    title: "the door kiosk",
    inputs: [...shared, "staff/**", "!staff/src/office/**"],
    output: "staff/dist/gate",
    build: webPage("staff", "build:kiosk"),
  },
];
