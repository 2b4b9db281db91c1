import { spawn } from "node:child_process";
import { once } from "node:events";
import { packagePath } from "#platform/paths";
import type { Environment } from "#platform/config/settings";
import { TestClient } from "./client";
import { MODEL_DIR } from "./mealModel";
import { sameTimeFlags } from "./testTime";

const FROM_SOURCE = [
  "--import",
  import.meta.resolve("tsx"),
  packagePath("backend/src/main/cli.ts"),
];
const FROM_BUNDLE = [packagePath("backend/dist/server/cli.js")];
const MOST_OUTPUT_KEPT = 2_000_000;

/** Starts the real command and waits until it serves. It rejects, with the output, if the process ends first. */
export async function spawnServer(
  environment: Environment,
  {
    command = "sandbox",
    built = false,
    program = built ? FROM_BUNDLE : FROM_SOURCE,
    node = process.execPath,
  }: {
    command?: string;
    built?: boolean;
    program?: string[];
    node?: string;
  } = {},
) {
  const child = spawn(node, [...sameTimeFlags(), ...program, command], {
    env: {
      PATH: process.env.PATH,
      MODEL_DIR,
      MODEL_DOWNLOAD: "off",
      ...environment,
    },
    stdio: ["ignore", "pipe", "pipe"],
  });
  const exited = once(child, "close").then(([code]) => code as number | null);
  const killOnExit = () => child.kill("SIGKILL");
  process.once("exit", killOnExit);
  void exited.then(() => process.off("exit", killOnExit));
  let output = "";
  const url = await new Promise<string>((resolve, reject) => {
    let address: string | undefined;
    for (const stream of [child.stdout, child.stderr]) {
      stream.on("data", (chunk: Buffer) => {
        if (output.length < MOST_OUTPUT_KEPT) output += chunk.toString();
        address ??= /(http:\/\/127\.0\.0\.1:\d+)\/(app\/|gate\/|graphql)/.exec(
          output,
        )?.[1];
        if (address) resolve(address);
      });
    }
    void exited.then((code) =>
      reject(new Error(`The server exited with ${code}:\n${output}`)),
    );
  });
  return {
    url,
    pid: child.pid!,
    client: new TestClient(url),
    output: () => output,
    /** Returns the exit code. */
    stop(signal: NodeJS.Signals = "SIGTERM") {
      child.kill(signal);
      return exited;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof spawnServer>>;
