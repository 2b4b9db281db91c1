import { buildStale } from "./build/buildStale";
import { exitWithError } from "./lib/commands";

await buildStale(process.argv.slice(2)).catch(exitWithError);
