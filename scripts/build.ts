// `--allow-missing` carries on without a step that the product can run without.
import { parseArgs } from "node:util";
import { buildStale } from "./build/buildStale";
import { exitWithError } from "./lib/commands";

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { "allow-missing": { type: "boolean" } },
});
await buildStale(positionals, { allowMissing: values["allow-missing"] }).catch(
  exitWithError,
);
