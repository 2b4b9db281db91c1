import { DateTimeInput } from "@/device/DateTimeInput";
import type { DateTimeInputProps } from "@/device/dateTimeValue";
import { Field, type FieldProps } from "./Field";

export type DateFieldProps = FieldProps &
  Omit<DateTimeInputProps, "mode" | "invalid">;

function PickerField({
  hint,
  error,
  containerStyle,
  ...input
}: DateFieldProps & Pick<DateTimeInputProps, "mode">) {
  return (
    <Field
      label={input.label}
      hint={hint}
      error={error}
      containerStyle={containerStyle}
    >
      <DateTimeInput {...input} invalid={Boolean(error)} />
    </Field>
  );
}

/** Its value is `YYYY-MM-DD`, or empty. */
export const DateField = (props: DateFieldProps) => (
  <PickerField mode="date" {...props} />
);

/** Its value is `HH:MM`, or empty. */
export const TimeField = (props: DateFieldProps) => (
  <PickerField mode="time" {...props} />
);
