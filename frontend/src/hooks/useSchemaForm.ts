import { fieldMessages } from "@gym/contract/platform/fieldMessages";
import { toNestErrors } from "@hookform/resolvers";
import { useEffect } from "react";
import {
  get,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
} from "react-hook-form";
import type { z } from "zod";
import { toFailure } from "@/api/failure";
import { useI18n } from "@/i18n";

/** A react-hook-form form that is checked by the server's own schema, with the server's messages. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
) {
  // react-hook-form changes `form` in place, so a remembered copy of it would go stale.
  "use no memo";
  const { language } = useI18n();
  const form = useForm<Input, unknown, Output>({
    defaultValues,
    resolver: (values, _context, options) => {
      const result = schema.safeParse(values);
      if (result.success) return { values: result.data, errors: {} };
      const errors = Object.entries(
        fieldMessages(result.error.issues, language),
      ).map(
        ([path, message]) =>
          [path || "root", { type: "schema", message }] as const,
      );
      return {
        values: {},
        errors: toNestErrors<Input>(Object.fromEntries(errors), options),
      };
    },
  });

  // Messages are kept as text, so those in the last language go.
  const { clearErrors } = form;
  useEffect(() => clearErrors(), [language, clearErrors]);

  /** Puts a refusal's `fields` beside this form's fields, and says whether there were any. */
  function showFieldErrors(error: unknown): boolean {
    const own = Object.entries(toFailure(error).fields ?? {}).filter(
      ([path]) => get(form.getValues(), path) !== undefined,
    );
    own.forEach(([path, message], index) =>
      form.setError(
        path as Path<Input>,
        { type: "server", message },
        { shouldFocus: index === 0 },
      ),
    );
    return own.length > 0;
  }

  return { ...form, showFieldErrors };
}
