import { createHash } from "node:crypto";
import { existsSync, readFileSync } from "node:fs";
import { mkdir, rm, writeFile } from "node:fs/promises";
import { globSync } from "tinyglobby";
import { chooseByName, messageOf, secondsSince } from "../lib/commands";
import { inProject, projectRoot } from "../lib/project";
import { buildSteps, type BuildStep } from "./steps";

const NEVER_INPUTS = [
  "**/node_modules/**",
  "*/dist/**",
  "**/*.test.*",
  "**/*.tsbuildinfo",
];
const PROGRESS_EVERY_MS = 10_000;

function hashInputs(step: BuildStep): string {
  const hash = createHash("sha256");
  const files = globSync(step.inputs, {
    cwd: projectRoot,
    ignore: NEVER_INPUTS,
  });
  for (const file of files.sort()) {
    hash.update(`\0${file}\0`).update(readFileSync(inProject(file)));
  }
  return hash.digest("hex");
}

// Progress goes to stderr, which leaves stdout to `npm pack` and to the benchmark's JSON.
async function buildIfStale(step: BuildStep) {
  const output = inProject(step.output);
  const stamp = inProject(step.output, ".build-hash");
  const hash = hashInputs(step);
  if (existsSync(stamp) && readFileSync(stamp, "utf8") === hash) return;

  const start = performance.now();
  console.error(`Building ${step.title}…`);
  const progress = setInterval(
    () =>
      console.error(`  still building ${step.title} (${secondsSince(start)})`),
    PROGRESS_EVERY_MS,
  );
  try {
    await rm(output, { recursive: true, force: true });
    await mkdir(output, { recursive: true });
    await step.build(output);
    await writeFile(stamp, hash);
    console.error(`✓ Built ${step.title} in ${secondsSince(start)}`);
  } catch (error) {
    throw new Error(`✗ Could not build ${step.title}: ${messageOf(error)}`);
  } finally {
    clearInterval(progress);
  }
}

/** Builds the named steps, or all, side by side, skipping those whose inputs have not changed. */
export async function buildStale(names: string[] = []) {
  const results = await Promise.allSettled(
    chooseByName(buildSteps, names).map(buildIfStale),
  );
  const failures = results.flatMap((result) =>
    result.status === "rejected" ? [messageOf(result.reason)] : [],
  );
  if (failures.length) throw new Error(failures.join("\n"));
}
