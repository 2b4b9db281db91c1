import {
  useController,
  type Control,
  type FieldValues,
  type Path,
} from "react-hook-form";
import { DateField, TimeField, type DateFieldProps } from "./DateField";
import { TextField, type TextFieldProps } from "./TextField";

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  tidy,
  onTyped,
  ...rest
}: Binding<Values, Output> &
  TextFieldProps & {
    /** Rewrites what is typed, such as spacing a card number. */
    tidy?: (text: string) => string;
    /** Called for typing alone, not when the form sets the value. */
    onTyped?: (text: string) => void;
  }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={String(value ?? "")}
      onChangeText={(text) => {
        onChange(tidy ? tidy(text) : text);
        onTyped?.(text);
      }}
      onBlur={onBlur}
      {...rest}
      error={fieldState.error?.message ?? rest.error}
    />
  );
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  mode = "date",
  ...rest
}: Binding<Values, Output> &
  Omit<DateFieldProps, "value" | "onChange"> & { mode?: "date" | "time" }) {
  const { field, fieldState } = useController({ control, name });
  const Input = mode === "date" ? DateField : TimeField;
  return (
    <Input
      value={String(field.value ?? "")}
      onChange={field.onChange}
      {...rest}
      error={fieldState.error?.message ?? rest.error}
    />
  );
}
