import { timeZoneName } from "@gym/contract/gyms/location";
import { parse } from "csv-parse/sync";
import { stringify } from "csv-stringify/sync";
import { DateTime } from "luxon";
import { readFile, writeFile } from "node:fs/promises";
import { parseArgs } from "node:util";
import { calendarOf } from "./calendar";
import { HORIZONS, misses, replay, type Counts, type Miss } from "./replay";

const USAGE = "Usage: npm run backtest -- FILE --zone ZONE --out OUT";

type Row = Partial<Record<"gym" | "timestamp_utc" | "count", string>>;

/** Rows may come in any order. An empty count is a missing hour. */
function readCounts(file: Buffer): Map<string, Counts> {
  const rows = parse<Row>(file, {
    bom: true,
    columns: true,
    skip_empty_lines: true,
    trim: true,
  });
  const gyms = new Map<string, Counts>();
  for (const [index, { gym, timestamp_utc = "", count }] of rows.entries()) {
    if (count === "") continue;
    const at = DateTime.fromISO(timestamp_utc.replace(" ", "T"), {
      zone: "utc",
    });
    const people = Number(count);
    if (!gym || !at.isValid || !Number.isFinite(people) || people < 0)
      throw new Error(
        `Row ${index + 1} needs a gym, an ISO 8601 timestamp_utc and a count of 0 or more.`,
      );
    const counts: Counts = gyms.get(gym) ?? new Map();
    gyms.set(gym, counts.set(at.toMillis(), people));
  }
  return gyms;
}

/** The mean absolute error at each horizon, and its share of the eight-week mean's. */
function score(all: Miss[]): Record<string, string> {
  return Object.fromEntries(
    HORIZONS.map((horizon) => {
      const own = all.filter((miss) => miss.horizon === horizon);
      const error = own.reduce((sum, miss) => sum + miss.error, 0);
      const usual = own.reduce((sum, miss) => sum + miss.usualError, 0);
      const figures = `${(error / own.length).toFixed(2)} (${(error / usual).toFixed(3)})`;
      return [`${horizon} h`, usual > 0 ? figures : "too little data"];
    }),
  );
}

async function backtest(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { zone: { type: "string" }, out: { type: "string" } },
  });
  const [file] = positionals;
  if (!file || !values.zone || !values.out) throw new Error(USAGE);
  if (!timeZoneName.safeParse(values.zone).success)
    throw new Error(`${values.zone} is not an IANA time zone.`);

  const calendar = await calendarOf(values.zone);
  const gyms = [...readCounts(await readFile(file))];
  const replayed = replay(
    gyms.map(([, counts]) => ({ counts })),
    calendar,
  );
  const results = gyms.map(([gym, counts], index) => {
    const predictions = replayed[index]!;
    return { gym, predictions, misses: misses(counts, calendar, predictions) };
  });
  const rows = results.flatMap(({ gym, predictions }) =>
    predictions.map(({ at, horizon, predicted }) => [
      gym,
      new Date(at).toISOString().replace(".000", ""),
      horizon,
      predicted.toFixed(2),
    ]),
  );
  const columns = ["gym", "timestamp_utc", "horizon_h", "predicted"];
  await writeFile(values.out, stringify(rows, { header: true, columns }));

  console.log(
    "Mean absolute error in people (as a share of the eight-week mean's):",
  );
  console.table([
    ...results.map((result) => ({ gym: result.gym, ...score(result.misses) })),
    { gym: "All", ...score(results.flatMap((result) => result.misses)) },
  ]);
}

await backtest().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
