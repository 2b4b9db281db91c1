import { useState } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { toFailure, type Failure } from "@/api/failure";

type SchemaForm<Input extends FieldValues, Output> = UseFormReturn<
  Input,
  unknown,
  Output
> & {
  showFieldErrors: (error: unknown) => boolean;
};

/** Runs `action` on a valid form. What it throws goes beside the fields that it names, or else into `error`. */
export function useFormSubmit<Input extends FieldValues, Output>(
  form: SchemaForm<Input, Output>,
  action: (values: Output) => Promise<unknown>,
) {
  const [error, setError] = useState<Failure>();
  const busy = form.formState.isSubmitting;

  const run = form.handleSubmit(async (values) => {
    try {
      await action(values);
    } catch (thrown) {
      if (!form.showFieldErrors(thrown)) setError(toFailure(thrown));
    }
  });

  function submit() {
    if (busy) return;
    setError(undefined);
    void run();
  }

  return { submit, busy, error, clearError: () => setError(undefined) };
}
