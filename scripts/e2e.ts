// Builds what is stale, then hands the arguments to Playwright.
// `--build=server,staff` builds only those steps.
import { buildStale } from "./build/buildStale";
import { exitWithError, tool } from "./lib/commands";
import { ensureChromium } from "./lib/installChromium";

const BUILD_FLAG = "--build=";
const args = process.argv.slice(2);
const buildFlag = args.find((arg) => arg.startsWith(BUILD_FLAG));

if (!(await ensureChromium())) {
  exitWithError("No Chromium could be installed. Set CHROMIUM_PATH.");
}
await buildStale(buildFlag?.slice(BUILD_FLAG.length).split(",")).catch(
  exitWithError,
);
await tool("playwright", [
  "test",
  "--config=e2e",
  ...args.filter((arg) => arg !== buildFlag),
]).catch(() => process.exit(1));
