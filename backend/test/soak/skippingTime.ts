import { MINUTE } from "@gym/contract/platform/durations";
import { statSync, truncateSync, writeFileSync } from "node:fs";

/** Its source is also run in servers, so it may use nothing from outside itself. */
function addSkippedTime(stat: typeof statSync, file: string) {
  const unskipped = Date.now;
  Date.now = () => unskipped() + stat(file).size * 60_000;
}

/**
 * Lets a test move this process and production servers, which have no movable clock, forward together.
 * The minutes skipped are a file's size, which every process sees change at once and whole.
 */
export function startSkippingTime(file: string) {
  const unskipped = Date.now;
  writeFileSync(file, "");
  addSkippedTime(statSync, file);
  const script = `import { statSync } from "node:fs"; (${addSkippedTime})(statSync, ${JSON.stringify(file)})`;
  return {
    /** For a server. */
    environment: {
      NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(script)}`,
    },
    skipTo(time: number) {
      const minutes = Math.max(0, Math.ceil((time - Date.now()) / MINUTE));
      truncateSync(file, statSync(file).size + minutes);
    },
    stop: () => void (Date.now = unskipped),
  };
}
