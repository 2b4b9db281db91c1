// `npm test` runs the usual parts; `npm test -- lint booking` runs the parts and areas named.
// `--release` adds the phone bundles and the package, and lets no part be left out.
import { totalmem } from "node:os";
import { parseArgs } from "node:util";
import pMap from "p-map";
import { buildStale } from "./build/buildStale";
import { chooseByName, messageOf, secondsSince } from "./lib/commands";
import { cores } from "./lib/project";
import { parts, type Part } from "./test/parts";
import { tally } from "./test/tally";

const MEMORY_PER_CHECK = 2.5 * 2 ** 30;
const AT_ONCE = {
  check: Math.min(cores, Math.ceil(totalmem() / MEMORY_PER_CHECK)),
  suite: cores < 4 ? 1 : 2,
};

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { release: { type: "boolean" } },
});
const chosen = positionals.length
  ? chooseByName(parts, positionals)
  : parts.filter(
      ({ onRequest }) =>
        !onRequest || (values.release && onRequest === "release"),
    );

const total = { passed: 0, failed: 0 };
const summary: string[] = [];

function record(outcome: string, { name, title }: Part, detail: string) {
  const line = `${outcome.padEnd(8)} ${name.padEnd(9)} ${title} (${detail})`;
  summary.push(line);
  console.log(line);
}

async function runPart(part: Part) {
  if (part.obstacle) {
    if (values.release || positionals.length) total.failed++;
    return record("NOT RUN", part, part.obstacle);
  }
  if (part.kind === "suite") console.log(`Running: ${part.title}…`);
  const start = performance.now();
  const [succeeded, output] = await part.run().then(
    (text) => [true, text] as const,
    (error) => [false, messageOf(error)] as const,
  );
  if (!succeeded) console.log(`\n── ${part.title} ──\n${output}\n`);
  const { passed, failed } = tally(output, succeeded);
  total.passed += passed;
  total.failed += failed;
  const counted = part.kind === "suite" ? `${passed} passed in ` : "";
  record(succeeded ? "passed" : "FAILED", part, counted + secondsSince(start));
}

const runAll = (kind: Part["kind"], first: Part[] = []) =>
  pMap([...first, ...chosen.filter((part) => part.kind === kind)], runPart, {
    concurrency: AT_ONCE[kind],
  });

const steps = chosen.flatMap((part) => part.needs ?? []);
const build: Part = {
  name: "build",
  title: "What the tests need",
  kind: "check",
  run: () => buildStale(steps).then(() => ""),
};

await runAll("check", steps.length ? [build] : []);
await runAll("suite");
console.log(`\n── Summary ──\n${summary.join("\n")}\n`);
console.log(`${total.passed} passed, ${total.failed} failed`);
process.exitCode = total.failed ? 1 : 0;
