import { WORLD_SIZE } from "@gym/contract/door/outline";
import { getCountryForTimezone } from "countries-and-timezones";
import { geoMercator, geoPath } from "d3-geo";
import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { feature } from "topojson-client";

const ATLAS = "world-atlas/countries-10m.json";

type Topology = Parameters<typeof feature>[0];
type Countries = Extract<
  Topology["objects"][string],
  { type: "GeometryCollection" }
>;

const toPath = geoPath(
  geoMercator()
    .scale(WORLD_SIZE / (2 * Math.PI))
    .translate([WORLD_SIZE / 2, WORLD_SIZE / 2]),
).digits(1);

/** The atlas numbers its countries, and a locale turns such a number into letters. */
const lettersOf = (number: string | number) =>
  new Intl.Locale(`und-${number}`).region;

async function draw(countries: string[]): Promise<string> {
  const file = createRequire(import.meta.url).resolve(ATLAS);
  const atlas = JSON.parse(await readFile(file, "utf8")) as Topology;
  return (atlas.objects.countries as Countries).geometries
    .filter(({ id }) => id && countries.includes(lettersOf(id) ?? ""))
    .map((country) => toPath(feature(atlas, country)))
    .join("");
}

let latest: { key: string; path: Promise<string> } | undefined;

/** The borders of the countries in which these time zones lie. */
export function outlineOf(zones: Set<string>): Promise<string> {
  const countries = [...zones].flatMap(
    (zone) => getCountryForTimezone(zone)?.id ?? [],
  );
  const key = countries.join();
  if (latest?.key !== key) latest = { key, path: draw(countries) };
  return latest.path;
}
