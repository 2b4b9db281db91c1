import { fieldMessages } from "@gym/contract/platform/fieldMessages";
import { set, type FieldValues, type Resolver } from "react-hook-form";
import type { z } from "zod";
import { language } from "../language/text";

/** react-admin gives an emptied field as null, which a schema should see as missing. */
const withoutNulls = (values: FieldValues): unknown =>
  JSON.parse(JSON.stringify(values, (_, value: unknown) => value ?? undefined));

/** Holds a form to the server's own schema, and hands on what that makes of it. */
export const resolverOf =
  (schema: z.ZodType<FieldValues>): Resolver =>
  (values) => {
    const { data, error } = schema.safeParse(withoutNulls(values));
    if (!error) return { values: data, errors: {} };
    const errors = {};
    for (const [path, message] of Object.entries(
      fieldMessages(error.issues, language),
    ))
      set(errors, path, { type: "schema", message });
    return { values: {}, errors };
  };

/** What differs from the record that the form began with. */
export function differences<Values extends object>(
  seen: object,
  values: Values,
) {
  const changed = Object.entries(values).filter(
    ([name, value]) =>
      JSON.stringify(value) !== JSON.stringify((seen as FieldValues)[name]),
  );
  return Object.fromEntries(changed) as Partial<Values>;
}

/** The body of an edit: the differences, and the version of the record that they were made to. */
export const changesTo = <Values extends object>(
  seen: { version: number },
  values: Values,
) => ({ ...differences(seen, values), version: seen.version });
