import { radius, space, textFace, useTheme } from "@/theme";
import type { DateTimeInputProps } from "./dateTimeValue";

export function DateTimeInput({
  mode,
  label,
  value,
  onChange,
  min,
  max,
  invalid,
}: DateTimeInputProps) {
  const { colors } = useTheme();
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={invalid}
      value={value}
      min={min}
      max={max}
      onChange={(event) => onChange(event.target.value)}
      style={{
        flex: 1,
        alignSelf: "stretch",
        minWidth: 0,
        padding: space.md,
        paddingLeft: space.lg,
        border: "none",
        borderRadius: radius.row,
        background: "none",
        color: value ? colors.ink : colors.secondary,
        fontFamily:
          '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Arial, sans-serif',
        fontSize: textFace("input").fontSize,
      }}
    />
  );
}
