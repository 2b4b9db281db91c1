import { z } from "zod";

type Shape = z.core.JSONSchema.JSONSchema;
export type Path = (string | number)[];

/** Good values by field name, for the fields whose schema alone does not say enough. */
export type Known = Record<string, unknown>;

/** A valid value for each alternative of the schema, with every optional field filled in. */
export function samplesOf(schema: z.ZodType | undefined, known: Known) {
  if (!schema) return [undefined];
  const shape = z.toJSONSchema(schema, { io: "input", unrepresentable: "any" });
  return (shape.anyOf ?? [shape]).map((one) => sample(one, "", known));
}

function sample(shape: Shape, name: string, known: Known): unknown {
  if (name in known) return known[name];
  if (shape.anyOf) return sample(shape.anyOf.at(0)!, name, known);
  if (shape.enum) return shape.enum[0];
  if (shape.format) return known[shape.format];
  switch ([shape.type].flat()[0]) {
    case "object":
      return Object.fromEntries(
        Object.entries(shape.properties ?? {}).map(([field, inner]) => [
          field,
          sample(inner as Shape, field, known),
        ]),
      );
    case "array":
      return [sample(shape.items as Shape, "", known)];
    case "integer":
    case "number":
      return Math.min(Math.max(shape.minimum ?? 1, 1), shape.maximum ?? 1e9);
    case "boolean":
      return true;
    default:
      return known.text;
  }
}

/** The place of the value itself and of everything in it. */
export function placesIn(value: unknown, path: Path = []): Path[] {
  if (typeof value !== "object" || value === null) return [path];
  return [
    path,
    ...Object.entries(value).flatMap(([key, inner]) =>
      placesIn(inner, [...path, Array.isArray(value) ? Number(key) : key]),
    ),
  ];
}

export function replaced(value: unknown, path: Path, by: unknown): unknown {
  const [key, ...rest] = path;
  if (key === undefined) return by;
  const copy = Object.assign(Array.isArray(value) ? [] : {}, value) as Known;
  copy[key] = replaced(copy[key], rest, by);
  return copy;
}
