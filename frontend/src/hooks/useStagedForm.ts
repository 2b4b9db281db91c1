import { useEffect, useRef } from "react";
import type { DefaultValues, FieldValues } from "react-hook-form";
import type { z } from "zod";
import { useSchemaForm } from "./useSchemaForm";

/** One form that asks for different fields at different stages, and keeps what was typed between them. */
export function useStagedForm<
  Values extends FieldValues,
  Schemas extends Record<string, z.ZodObject>,
>(schemas: Schemas, stage: keyof Schemas, values: Values) {
  // Each schema reads its own fields and drops the rest.
  const schema = schemas[stage] as z.ZodType as z.ZodType<
    z.output<Schemas[keyof Schemas]>,
    Values
  >;
  const form = useSchemaForm(schema, values as DefaultValues<Values>);
  const {
    reset,
    formState: { isSubmitting },
  } = form;

  // A form that has been submitted complains at every keystroke, so each stage starts unsubmitted.
  const started = useRef(stage);
  useEffect(() => {
    if (isSubmitting || started.current === stage) return;
    started.current = stage;
    reset(undefined, { keepValues: true });
  }, [stage, isSubmitting, reset]);

  return form;
}
