import { stripVTControlCharacters } from "node:util";

/** The closing lines of Vitest ("Tests  1 failed | 9 passed"), Jest ("Tests: 1 failed, 9 passed") and Playwright ("9 passed (2m)"). */
const TOTALS = /^ *(Tests:? +\d.*|\d+ (passed \(.*\)|failed))$/gm;

/** How many tests a part ran. A part that has none, such as a type check, counts as one. */
export function tally(output: string, succeeded: boolean) {
  const totals = stripVTControlCharacters(output).match(TOTALS)?.join() ?? "";
  const count = (word: string) =>
    Number(new RegExp(`(\\d+) ${word}`).exec(totals)?.[1] ?? 0);
  const [passed, failed] = [count("passed"), count("failed")];
  return succeeded
    ? { passed: output.includes("No tests found") ? 0 : passed || 1, failed }
    : { passed, failed: failed || 1 };
}
