// Measures the built-in recogniser on a folder of photos, sorted into folders that are named for
// a dish (its English name, up to any comma), "other food" (not in the table) or "no food".
import { readFile } from "node:fs/promises";
import { dirname, join, resolve } from "node:path";
import { PHOTO_SIDE } from "@gym/contract/habits/meals/photos";
import { globSync } from "tinyglobby";
import { BuiltInRecogniser } from "../../backend/src/habits/meals/builtInRecogniser";
import { redrawImage } from "../../backend/src/platform/images/redrawImage";
import { MODEL_DIR, needMealModel } from "../../backend/test/mealModel";
import { median } from "../../bench/harness/statistics";
import { buildStale } from "../build/buildStale";

const folder = resolve(process.env.INIT_CWD ?? ".", process.argv[2] ?? ".");
await Promise.all([buildStale(["server"]), needMealModel()]);
const recogniser = new BuiltInRecogniser(MODEL_DIR);

const tallies: Record<string, Record<string, number>> = {};
const times: number[] = [];
for (const file of globSync("*/*", { cwd: folder }).sort()) {
  const label = dirname(file);
  const jpeg = await redrawImage(
    await readFile(join(folder, file)),
    PHOTO_SIDE,
  );
  const start = performance.now();
  const { items, alternatives = [] } = await recogniser.recognise(
    jpeg,
    "en",
    new AbortController().signal,
  );
  times.push(performance.now() - start);

  const isLabel = ({ name }: { name: string }) => name.split(",")[0] === label;
  const isRight = items.some(isLabel);
  const outcomes = {
    photos: true,
    right: isRight,
    wrong: items.length > 0 && !isRight,
    unread: items.length === 0,
    "right or offered": isRight || alternatives.some(isLabel),
    "anything offered": alternatives.length > 0,
  };
  const isDish = !["no food", "other food"].includes(label);
  for (const row of isDish ? [label, "all dishes"] : [label]) {
    const tally = (tallies[row] ??= {});
    for (const [outcome, happened] of Object.entries(outcomes))
      tally[outcome] = (tally[outcome] ?? 0) + Number(happened);
  }
}
recogniser.stop();
console.table(tallies);
console.log(
  `Median ${Math.round(median(times))} ms, slowest ${Math.round(Math.max(...times))} ms`,
);
